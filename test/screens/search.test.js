import {screen} from '@testing-library/react-native';
import {
  advanceTime,
  enterText,
  pressButton,
  pressControl,
  submitField,
} from '../support/interactions';
import {listSheetNames} from '../support/library_pane';
import {renderApp} from '../support/render_app';

const FILES = {
  'Ferry timetable.md': 'Twice a day.',
  'Novel/Road.md': '# One\n\nThe **ferry** left. No ferry came.',
  'Ideas.md': 'Lenses.',
};

describe('Search', () => {
  it('shows a snippet, the group and the number of matches', async () => {
    await renderApp({files: FILES});

    await enterText('Search', 'ferry');

    expect(listSheetNames()).toEqual(['Ferry timetable', 'Road']);
    expect(screen.getByText('The ferry left. No ferry came.')).toBeVisible();
    expect(screen.getByText('Novel · 2 matches')).toBeVisible();
  });

  it('narrows to a scope', async () => {
    await renderApp({files: FILES});
    await enterText('Search', 'ferry');

    await pressControl('tab', 'Text');

    expect(listSheetNames()).toEqual(['Road']);
  });

  it('opens the editor with the match selected', async () => {
    const app = await renderApp({files: FILES});
    await enterText('Search', 'ferry');

    await pressButton('Road');

    expect(app.editorPage.getLastMessage('revealRange')).toMatchObject({
      from: 13,
      to: 18,
    });
  });

  it('has current results after going back from the editor', async () => {
    const app = await renderApp({files: FILES});
    await enterText('Search', 'ferry');
    await pressButton('Road');
    await app.typeText(' Ferry!');

    await pressButton('Back');

    expect(screen.getByText('Novel · 3 matches')).toBeVisible();
  });

  it('offers the other scopes when one has no results', async () => {
    await renderApp({files: FILES});
    await enterText('Search', 'lenses');
    await pressControl('tab', 'Names');

    await pressButton('Search All');

    expect(listSheetNames()).toEqual(['Ideas']);
  });

  it('returns to the list on Cancel', async () => {
    await renderApp({files: FILES});
    await enterText('Search', 'lenses');

    await pressButton('Cancel');

    expect(listSheetNames()).toHaveLength(3);
  });
});

describe('Quick Open', () => {
  it('offers the previous sheet first when opened from the editor', async () => {
    const app = await renderApp({files: FILES});
    await app.openSheet('Ferry timetable');
    await pressButton('Back');
    await app.openSheet('Road');
    await app.runShortcut('quickOpen');

    await submitField('Sheet name');

    expect(app.editorPage.getText()).toBe('Twice a day.');
  });

  it('remembers recent sheets across a relaunch', async () => {
    const app = await renderApp({files: FILES});
    await app.openSheet('Ferry timetable');
    await advanceTime(1000);
    await app.relaunchApp();

    await pressButton('Quick Open');

    expect(screen.getByLabelText('Ferry timetable, Writing')).toBeSelected();
  });

  it('stays open on Enter when nothing matches', async () => {
    await renderApp({files: FILES});
    await pressButton('Quick Open');
    await enterText('Sheet name', 'zzz');

    await submitField('Sheet name');

    expect(screen.getByText(/No sheet has a name like “zzz”/)).toBeVisible();
  });
});
