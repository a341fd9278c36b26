import {screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {
  enterText,
  performAction,
  pressButton,
  selectMenuItem,
} from '../../support/interactions';
import {renderApp} from '../../support/render_app';

async function startTyping() {
  const app = await renderApp({files: {'Notes.md': 'text'}});
  await app.openSheet('Notes');
  await performAction(() =>
    app.editorPage.sendMessage('focusChanged', {hasFocus: true}),
  );
  return app;
}

describe('formatting', () => {
  it('is hidden on a phone while the text has no focus', async () => {
    const app = await startTyping();

    await performAction(() =>
      app.editorPage.sendMessage('focusChanged', {hasFocus: false}),
    );

    expect(screen.queryByRole('button', {name: 'Bold'})).toBeNull();
  });

  it('runs a command in the page', async () => {
    const app = await startTyping();

    await pressButton('Bold');

    expect(app.editorPage.getMessages('runCommand')).toEqual([
      {commandId: 'bold'},
    ]);
  });

  it('offers the heading levels', async () => {
    const app = await startTyping();

    await pressButton('Heading');
    await pressButton('Heading 6');

    expect(app.editorPage.getMessages('runCommand')).toEqual([
      {commandId: 'heading6'},
    ]);
  });

  it('marks an active command as selected', async () => {
    const app = await startTyping();

    await performAction(() =>
      app.editorPage.sendMessage('commandStateChanged', {
        activeCommandIds: ['italic'],
        disabledCommandIds: [],
      }),
    );

    expect(screen.getByRole('button', {name: 'Italic'})).toBeSelected();
  });

  it('disables a command that the page cannot run', async () => {
    const app = await startTyping();

    await performAction(() =>
      app.editorPage.sendMessage('commandStateChanged', {
        activeCommandIds: [],
        disabledCommandIds: ['redo'],
      }),
    );

    expect(screen.getByRole('button', {name: 'Redo'})).toBeDisabled();
  });
});

describe('writing modes', () => {
  it('combines focus, typewriter and composition', async () => {
    const app = await startTyping();

    await selectMenuItem('More', 'Focus on Sentence');
    await selectMenuItem('More', 'Typewriter');
    await selectMenuItem('More', 'Composition');

    expect(app.editorPage.getLastMessage('setViewOptions')).toMatchObject({
      focusMode: 'sentence',
      typewriter: true,
      composition: true,
    });
  });

  it('shows only the exit button in Composition', async () => {
    await startTyping();

    await selectMenuItem('More', 'Composition');

    expect(screen.getAllByRole('button')).toEqual([
      screen.getByRole('button', {name: 'Leave Composition'}),
    ]);
  });
});

describe('Find and Replace', () => {
  async function findText(query) {
    const app = await startTyping();
    await app.runShortcut('find');
    await enterText('Find', query);
    await performAction(() =>
      app.editorPage.sendMessage('searchStateChanged', {
        matchCount: 3,
        matchIndex: 1,
      }),
    );
    return app;
  }

  it('sends the query with its options', async () => {
    const app = await findText('ferry');

    await pressButton('Whole words');

    expect(app.editorPage.getLastMessage('setSearchQuery')).toEqual({
      query: 'ferry',
      isCaseSensitive: false,
      isWholeWord: true,
    });
  });

  it('shows and announces the match count', async () => {
    await findText('ferry');

    expect(screen.getByText('2 of 3')).toBeOnTheScreen();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      '2 of 3',
    );
  });

  it('replaces all matches', async () => {
    const app = await findText('ferry');
    await pressButton('Show replace');
    await enterText('Replace with', 'boat');

    await pressButton('Replace all');

    expect(app.editorPage.getMessages('replaceAllMatches')).toEqual([
      {replacement: 'boat'},
    ]);
  });

  it('clears the marks when it closes', async () => {
    const app = await findText('ferry');

    await pressButton('Done');

    expect(app.editorPage.getLastMessage('setSearchQuery').query).toBe('');
  });
});
