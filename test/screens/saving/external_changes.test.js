import {screen} from '@testing-library/react-native';
import {allowWarnings} from '../../support/console_output';
import {renderWithSheet} from '../../support/failures';
import {
  advanceTime,
  performAction,
  pressButton,
  setAppState,
} from '../../support/interactions';

const MISSING_TITLE = 'This sheet is no longer in the folder';

describe('a sheet without unsaved edits', () => {
  it('reloads at the next poll, though the modified time is the same', async () => {
    const app = await renderWithSheet();
    const {modifiedAt} = await app.libraryFiles.readFile('Plan.md');

    app.libraryFiles.setFile('Plan.md', 'two', {modifiedAt});
    await advanceTime(5000);

    expect(app.editorPage.getText()).toBe('two');
    expect(app.countWrites()).toBe(0);
  });

  it('reloads at once when the directory watch fires', async () => {
    const app = await renderWithSheet();

    app.libraryFiles.setFile('Plan.md', 'two');
    await performAction(app.libraryFiles.emitChange);

    expect(app.editorPage.getText()).toBe('two');
  });

  it('reloads on resume', async () => {
    const app = await renderWithSheet();
    await setAppState('background');

    app.libraryFiles.setFile('Plan.md', 'two');
    await setAppState('active');

    expect(app.editorPage.getText()).toBe('two');
  });

  it('reloads by small changes outside the undo history', async () => {
    const app = await renderWithSheet({files: {'Plan.md': 'a\nb\nc\n'}});

    app.libraryFiles.setFile('Plan.md', 'A\nb\nC\n');
    await advanceTime(5000);

    expect(app.editorPage.getLastMessage('applyChanges')).toMatchObject({
      changes: [
        {from: 0, to: 1, insert: 'A'},
        {from: 4, to: 5, insert: 'C'},
      ],
      isUndoable: false,
    });
  });

  it('does not write over the change on backgrounding', async () => {
    const app = await renderWithSheet();

    app.libraryFiles.setFile('Plan.md', 'two');
    await setAppState('background');

    expect(app.getFileText()).toBe('two');
    expect(app.countWrites()).toBe(0);
  });

  it('keeps the text written here as a version before reloading', async () => {
    const app = await renderWithSheet();
    await app.typeAndWaitForAutosave('!');

    app.libraryFiles.setFile('Plan.md', 'two');
    await advanceTime(5000);

    expect(await app.listVersions()).toEqual([
      {reason: 'interval', text: 'one'},
      {reason: 'interval', text: 'one!'},
    ]);
  });

  it('reloads when its edits cancel each other out', async () => {
    const app = await renderWithSheet();
    await app.typeText('!');
    await performAction(() => app.editorPage.editText({from: 3, to: 4}));

    app.libraryFiles.setFile('Plan.md', 'two');
    await advanceTime(1000);

    expect(app.editorPage.getText()).toBe('two');
    expect(screen.queryByRole('button', {name: 'Keep Both'})).toBeNull();
  });
});

describe('a missing file', () => {
  async function renderMissingSheet(content = 'one') {
    const app = await renderWithSheet({files: {'Novel/Plan.md': content}});
    app.libraryFiles.removeItem('Novel');
    await app.typeAndWaitForAutosave('!');
    return app;
  }

  it('is reported, and not recreated by autosave', async () => {
    const app = await renderMissingSheet();

    expect(screen.getByText(MISSING_TITLE)).toBeOnTheScreen();
    expect(app.libraryFiles.listFilePaths()).toEqual([]);
  });

  it('gets the unsaved text when it returns', async () => {
    const app = await renderMissingSheet();

    app.libraryFiles.setFile('Novel/Plan.md', 'one');
    await advanceTime(5000);

    expect(app.getFileText('Novel/Plan.md')).toBe('one!');
    expect(screen.queryByText(MISSING_TITLE)).toBeNull();
  });

  it('is recreated with its group and line endings by Save Again', async () => {
    const app = await renderMissingSheet('a\r\nb\r\nc\nd');

    await pressButton('Save Again');

    expect(app.getFileText('Novel/Plan.md')).toBe('a\r\nb\r\nc\nd!');
  });

  it('keeps text that Save Again wrote before its autosave, once overwritten', async () => {
    const app = await renderWithSheet();
    app.libraryFiles.removeItem('Plan.md');
    await advanceTime(5000);
    await app.typeText('!');
    await pressButton('Save Again');

    app.libraryFiles.setFile('Plan.md', 'two');
    await advanceTime(5000);

    expect(await app.listVersions()).toContainEqual({
      reason: 'interval',
      text: 'one!',
    });
  });

  it('is saved as a copy when another sheet has taken its name', async () => {
    const app = await renderMissingSheet();
    app.libraryFiles.setFile('Novel/Plan.markdown', 'other');

    await pressButton('Save Again');

    expect(app.getFileText('Novel/Plan (unsaved).md')).toBe('one!');
  });

  it('moves its latest text to Recently Deleted on Close Sheet', async () => {
    const app = await renderMissingSheet();

    await pressButton('Close Sheet');

    expect(await app.queryDatabase('SELECT text FROM deleted_sheets')).toEqual([
      {text: 'one!'},
    ]);
    expect(await app.queryDatabase('SELECT 1 FROM pending_writes')).toEqual([]);
  });

  it('stays open when its text cannot be kept', async () => {
    allowWarnings();
    const app = await renderMissingSheet();
    app.setDatabaseFull(true);

    await pressButton('Close Sheet');

    expect(screen.getByText(MISSING_TITLE)).toBeOnTheScreen();
  });
});

it('downloads a cloud placeholder when it is opened', async () => {
  const app = await renderWithSheet({
    files: {},
    prepareServices: ({libraryFiles}) =>
      libraryFiles.setPlaceholder('Plan.md', 'one'),
  });

  expect(app.editorPage.getText()).toBe('one');
});
