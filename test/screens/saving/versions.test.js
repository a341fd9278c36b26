import {screen} from '@testing-library/react-native';
import {allowWarnings} from '../../support/console_output';
import {renderWithSheet} from '../../support/failures';
import {
  advanceTime,
  pressButton,
  pressControl,
} from '../../support/interactions';
import {renameItem} from '../../support/organizing';

async function renderEditedSheet() {
  const app = await renderWithSheet({files: {'Plan.md': '# left at dawn'}});
  await app.typeAndWaitForAutosave(' today');
  await app.runShortcut('showVersions');
  return app;
}

describe('taking versions', () => {
  it('keeps the text from before the first edit', async () => {
    const app = await renderWithSheet();

    await app.typeAndWaitForAutosave('!');
    await app.typeAndWaitForAutosave('?');

    expect(await app.listVersions()).toEqual([
      {reason: 'interval', text: 'one'},
    ]);
  });

  it('keeps versions with a renamed sheet', async () => {
    const app = await renderWithSheet();
    await app.runShortcut('saveVersion');

    await renameItem('More', 'Outline');
    await app.runShortcut('showVersions');

    expect(screen.getByText('Saved by you')).toBeOnTheScreen();
  });

  it('takes none of a sheet that is only read', async () => {
    const app = await renderWithSheet();

    await advanceTime(11 * 60 * 1000);

    expect(await app.listVersions()).toEqual([]);
  });

  describe('with the shortcut', () => {
    async function saveTypedText() {
      const app = await renderWithSheet({files: {'Plan.md': ''}});
      await app.typeText('one');
      await app.runShortcut('saveVersion');
      return app;
    }

    it('stores a manual version', async () => {
      const app = await saveTypedText();

      expect(await app.listVersions()).toEqual([
        {reason: 'manual', text: 'one'},
      ]);
    });

    it('writes the file without the autosave delay', async () => {
      const app = await saveTypedText();

      expect(app.getFileText()).toBe('one');
    });

    it('shows a toast', async () => {
      const app = await saveTypedText();

      expect(app.toasts.showToast).toHaveBeenCalledWith('Version saved');
    });
  });

  it('says when a version cannot be saved', async () => {
    allowWarnings();
    const app = await renderWithSheet();
    app.setDatabaseFull(true);

    await app.runShortcut('saveVersion');

    expect(app.toasts.showToast.mock.calls).toEqual([
      ["Couldn't save a version"],
    ]);
  });
});

describe('the screen', () => {
  it('lists a version saved from its empty state', async () => {
    const app = await renderWithSheet();
    await app.runShortcut('showVersions');

    await pressButton('Save a Version');

    expect(
      screen.getByRole('button', {name: /Saved by you, 1 word$/}),
    ).toBeSelected();
  });

  it('counts words without markup', async () => {
    await renderEditedSheet();

    expect(screen.getByText('3 words')).toBeOnTheScreen();
  });

  it('stores the word count', async () => {
    const app = await renderEditedSheet();

    expect(await app.queryDatabase('SELECT word_count FROM versions')).toEqual([
      {word_count: 3},
    ]);
  });

  it('previews the selected version', async () => {
    await renderEditedSheet();

    expect(screen.getByText('# left at dawn')).toBeOnTheScreen();
  });

  it('shows what has changed since', async () => {
    await renderEditedSheet();

    await pressControl('tab', 'Changes since');

    expect(
      screen.getByLabelText('# left at dawn (added: today)'),
    ).toBeOnTheScreen();
  });
});

describe('restoring', () => {
  it('is reverted by Undo', async () => {
    const app = await renderEditedSheet();
    await pressButton('Restore This Version');
    expect(app.getFileText()).toBe('# left at dawn');

    await pressButton('Undo');

    expect(app.getFileText()).toBe('# left at dawn today');
  });

  it('is a step in the undo history of the editor', async () => {
    const app = await renderEditedSheet();

    await pressButton('Restore This Version');

    expect(app.editorPage.getLastMessage('applyChanges').isUndoable).toBe(true);
  });

  it('changes nothing when the current text cannot be kept', async () => {
    allowWarnings();
    const app = await renderEditedSheet();
    app.setDatabaseFull(true);

    await pressButton('Restore This Version');

    expect(app.editorPage.getText()).toBe('# left at dawn today');
  });
});
