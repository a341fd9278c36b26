import {screen} from '@testing-library/react-native';
import {allowWarnings} from '../../support/console_output';
import {renderWithSheet} from '../../support/failures';
import {delayFileCalls} from '../../support/fault_injection';
import {
  advanceTime,
  pressButton,
  TABLET_WINDOW,
} from '../../support/interactions';
import {openCollections} from '../../support/library_pane';

function queryResolver() {
  return screen.queryByRole('button', {name: 'Keep Both'});
}

async function renderConflict({files, theirText = 'two'} = {}) {
  const app = await renderWithSheet({files});
  app.libraryFiles.setFile('Plan.md', theirText, {
    modifiedAt: new Date(2020, 0, 2, 9, 39).getTime(),
  });
  await app.typeAndWaitForAutosave('!');
  return app;
}

describe('the comparison', () => {
  it('shows both texts instead of overwriting an unseen change', async () => {
    const app = await renderConflict();

    expect(app.getFileText()).toBe('two');
    expect(screen.getByLabelText(/^Mine:/)).toHaveTextContent('one!');
    expect(screen.getByLabelText(/^Theirs:/)).toHaveTextContent('two');
  });

  it('shows when their text was modified', async () => {
    await renderConflict();

    expect(screen.getByText('2 January 2020 9:39')).toBeOnTheScreen();
  });

  it('marks only the words that differ', async () => {
    await renderConflict({
      files: {'Plan.md': 'left at six'},
      theirText: 'left at half past five!',
    });

    expect(
      screen.getByLabelText('Theirs: left at (differing: half past five) !'),
    ).toBeOnTheScreen();
  });

  it('collapses identical lines until they are tapped', async () => {
    const sameText = 'a\nb\nc\nd\ne\n\n';
    await renderConflict({
      files: {'Plan.md': `${sameText}one`},
      theirText: `${sameText}two`,
    });
    expect(screen.queryByText('a b c d e')).toBeNull();

    await pressButton('6 lines are the same');

    expect(screen.getAllByText('a b c d e')).toHaveLength(2);
  });

  it('follows a further change of the file', async () => {
    const app = await renderConflict();

    app.libraryFiles.setFile('Plan.md', 'three');
    await advanceTime(5000);

    expect(screen.getByLabelText(/^Theirs:/)).toHaveTextContent('three');
  });
});

describe('choosing', () => {
  it.each([
    ['Keep Mine', 'one!'],
    ['Keep Theirs', 'two'],
    ['Keep Both', 'one!'],
  ])('%s leaves "%s" in the file and the editor', async (label, expected) => {
    const app = await renderConflict();

    await pressButton(label);

    expect(app.getFileText()).toBe(expected);
    expect(app.editorPage.getText()).toBe(expected);
    expect(queryResolver()).toBeNull();
  });

  it.each(['Keep Mine', 'Keep Theirs', 'Keep Both'])(
    '%s keeps both texts as conflict versions',
    async label => {
      const app = await renderConflict();

      await pressButton(label);

      expect((await app.listVersions()).slice(-2)).toEqual([
        {reason: 'conflict', text: 'two'},
        {reason: 'conflict', text: 'one!'},
      ]);
    },
  );

  it('numbers the copy when "Plan (conflict).md" exists', async () => {
    const app = await renderConflict({
      files: {'Plan.md': 'one', 'Plan (conflict).md': 'earlier'},
    });

    await pressButton('Keep Both');

    expect(app.getFileText('Plan (conflict).md')).toBe('earlier');
    expect(app.getFileText('Plan (conflict 2).md')).toBe('two');
  });

  it('asks again when the file has changed since it was shown', async () => {
    const app = await renderConflict();
    app.libraryFiles.setFile('Plan.md', 'three');

    await pressButton('Keep Mine');

    expect(app.getFileText()).toBe('three');
    expect(screen.getByLabelText(/^Theirs:/)).toHaveTextContent('three');
  });

  it('overwrites nothing when the versions cannot be stored', async () => {
    allowWarnings();
    const app = await renderConflict();
    app.setDatabaseFull(true);

    await pressButton('Keep Mine');

    expect(app.getFileText()).toBe('two');
    expect(queryResolver()).toBeOnTheScreen();
  });
});

describe('opening and leaving', () => {
  it('stays closed after Later, while typing continues', async () => {
    const app = await renderConflict();

    await pressButton('Later');
    await app.typeAndWaitForAutosave('?');
    await advanceTime(5000);

    expect(queryResolver()).toBeNull();
    expect(app.getFileText()).toBe('two');
  });

  it('reopens from the banner with the latest text', async () => {
    const app = await renderConflict();
    await pressButton('Later');
    await app.typeText('?');

    await pressButton('Compare');

    expect(screen.getByLabelText(/^Mine:/)).toHaveTextContent('one!?');
  });

  it('opens again for the next conflict', async () => {
    const app = await renderConflict();
    await pressButton('Keep Mine');

    app.libraryFiles.setFile('Plan.md', 'three');
    await app.typeAndWaitForAutosave('?');

    expect(queryResolver()).toBeOnTheScreen();
  });

  it('waits until another modal screen has closed', async () => {
    const app = await renderWithSheet();
    app.libraryFiles.setFile('Plan.md', 'two');
    await app.typeText('!');
    await app.runShortcut('showVersions');

    await advanceTime(1000);
    expect(queryResolver()).toBeNull();
    await pressButton('Close');
    expect(queryResolver()).toBeOnTheScreen();
  });

  it('closes an action sheet before it opens', async () => {
    const app = await renderWithSheet({windowSize: TABLET_WINDOW});
    delayFileCalls(app, 'readFile', 3000);
    app.libraryFiles.setFile('Plan.md', 'two');
    await app.typeText('!');
    await openCollections();
    expect(screen.getByText('Done')).toBeOnTheScreen();

    await advanceTime(5000);

    expect(queryResolver()).toBeOnTheScreen();
    expect(
      screen.queryByText('Done', {includeHiddenElements: true}),
    ).toBeNull();
  });

  it('closes by itself when the other change is reverted', async () => {
    const app = await renderConflict();

    app.libraryFiles.setFile('Plan.md', 'one');
    await advanceTime(5000);

    expect(queryResolver()).toBeNull();
    expect(app.getFileText()).toBe('one!');
  });

  it('returns with both texts after the app is killed', async () => {
    const app = await renderConflict();

    await app.killAndRelaunchApp();

    expect(screen.getByLabelText(/^Mine:/)).toHaveTextContent('one!');
    expect(screen.getByLabelText(/^Theirs:/)).toHaveTextContent('two');
  });
});
