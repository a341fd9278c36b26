import {screen} from '@testing-library/react-native';
import {DATABASE_FILE_NAME} from '../../../src/database/open_database';
import {allowWarnings} from '../../support/console_output';
import {
  delayFileCalls,
  failFileCalls,
  injectSqlFailures,
} from '../../support/fault_injection';
import {
  advanceTime,
  pressButton,
  selectMenuItem,
} from '../../support/interactions';
import {getLastToast, readLibrary} from '../../support/organizing';
import {renderApp} from '../../support/render_app';

const GROUP_FILES = {
  'a/One.md': 'one',
  'a/b/Two.md': 'two',
  'a/assets/p.png': 'p',
  'a/.git/HEAD': 'ref',
};

async function listDeletedTexts({sqlite}) {
  const connection = await sqlite.openConnection(DATABASE_FILE_NAME);
  const rows = await connection.execute(
    'SELECT text FROM deleted_sheets ORDER BY text',
    [],
  );
  return rows.map(row => row.text);
}

async function askToDeleteGroup({files = GROUP_FILES, hasTrash = false} = {}) {
  const app = await renderApp({files});
  app.libraryFiles.hasTrash = hasTrash;
  await pressButton('a');
  await selectMenuItem('Group actions', 'Delete');
  return app;
}

describe('deleting a sheet', () => {
  it.each([
    [
      true,
      'The file goes to the trash. You can also restore it from Recently Deleted.',
    ],
    [
      false,
      'There is no trash here, but you can restore it from Recently Deleted.',
    ],
  ])('with hasTrash=%s says "%s"', async (hasTrash, message) => {
    const app = await renderApp({files: {'Plan.md': ''}});
    app.libraryFiles.hasTrash = hasTrash;

    await selectMenuItem('Plan', 'Delete');

    expect(app.dialogs.getOpenDialog()).toMatchObject({
      title: 'Delete “Plan”?',
      message,
    });
  });

  it('does nothing on Cancel', async () => {
    const app = await renderApp({files: {'Plan.md': 'text'}});
    await selectMenuItem('Plan', 'Delete');

    await app.answerDialog('Cancel');

    expect(readLibrary(app)).toEqual({'Plan.md': 'text'});
  });

  it('keeps the text on disk, not the indexed one', async () => {
    const app = await renderApp({files: {'Plan.md': 'old'}});
    await selectMenuItem('Plan', 'Delete');
    app.libraryFiles.setFile('Plan.md', 'new');

    await app.answerDialog('Delete');

    expect(await listDeletedTexts(app)).toEqual(['new']);
  });

  it('keeps the file when its text cannot be stored', async () => {
    allowWarnings();
    const app = await renderApp({
      files: {'Plan.md': 'text'},
      prepareServices: services =>
        injectSqlFailures(services, {pattern: /INTO deleted_sheets/}),
    });
    await selectMenuItem('Plan', 'Delete');

    await app.answerDialog('Delete');

    expect(getLastToast(app)).toMatch(/^Couldn't delete “Plan”/);
    expect(readLibrary(app)).toEqual({'Plan.md': 'text'});
  });

  it('asks again when its text cannot be read', async () => {
    const app = await renderApp({
      files: {'Plan.md': Uint8Array.of(0xef, 0x76)},
    });
    await selectMenuItem('Plan', 'Delete');

    await app.answerDialog('Delete');

    expect(app.dialogs.getOpenDialog().message).toMatch(/Gone for good/);
    expect(app.libraryFiles.listFilePaths()).toEqual(['Plan.md']);
  });
});

describe('deleting an open sheet', () => {
  async function askToDeleteEditedSheet() {
    const app = await renderApp({files: {'Plan.md': 'one'}});
    await app.openSheet('Plan');
    await app.typeText(' two');
    await selectMenuItem('More', 'Delete');
    return app;
  }

  it('closes its tab and never writes it again', async () => {
    const app = await askToDeleteEditedSheet();

    await app.answerDialog('Delete');
    await advanceTime(6000);
    await app.relaunchApp();

    expect(readLibrary(app)).toEqual({});
    expect(screen.getByText('No sheets yet')).toBeOnTheScreen();
  });

  it('keeps edits that could not be saved', async () => {
    allowWarnings();
    const app = await askToDeleteEditedSheet();
    failFileCalls(app, 'replaceFile');

    await app.answerDialog('Delete');

    expect(await listDeletedTexts(app)).toEqual(['one two']);
  });

  it('keeps both texts when another device changed it too', async () => {
    const app = await askToDeleteEditedSheet();
    app.libraryFiles.setFile('Plan.md', 'theirs');

    await app.answerDialog('Delete');

    expect(await listDeletedTexts(app)).toEqual(['one two', 'theirs']);
    expect(screen.getByText('No sheets yet')).toBeOnTheScreen();
  });

  it('stays editable when the file cannot be deleted', async () => {
    allowWarnings();
    const app = await askToDeleteEditedSheet();
    failFileCalls(app, 'deleteItem');

    await app.answerDialog('Delete');
    await app.typeText(' three');
    await advanceTime(1000);

    expect(readLibrary(app)).toEqual({'Plan.md': 'one two three'});
  });
});

describe('deleting a group', () => {
  it.each([
    [
      false,
      'There is no trash here. You can restore its 2 sheets from Recently Deleted. Its 1 other file and 1 hidden folder will be gone for good.',
    ],
    [
      true,
      'The group goes to the trash. You can restore its 2 sheets from Recently Deleted. Its 1 other file and 1 hidden folder can be restored only from the trash.',
    ],
  ])(
    'with hasTrash=%s says what happens to other files',
    async (hasTrash, message) => {
      const app = await askToDeleteGroup({hasTrash});

      expect(app.dialogs.getOpenDialog().message).toBe(message);
    },
  );

  it('keeps every sheet, also one that arrives while the dialog is open', async () => {
    const app = await askToDeleteGroup();
    app.libraryFiles.setFile('a/Three.md', 'three');

    await app.answerDialog('Delete');

    expect(await listDeletedTexts(app)).toEqual(['one', 'three', 'two']);
    expect(readLibrary(app)).toEqual({});
  });

  it('keeps a change that arrives while it asks about an unreadable sheet', async () => {
    const app = await askToDeleteGroup({
      files: {'a/One.md': 'old', 'a/Two.md': Uint8Array.of(0xef, 0x76)},
    });
    await app.answerDialog('Delete');
    app.libraryFiles.setFile('a/One.md', 'new');

    await app.answerDialog('Delete Anyway');

    expect(await listDeletedTexts(app)).toEqual(['new']);
  });

  it('asks again when another file arrives while the dialog is open', async () => {
    const app = await askToDeleteGroup({files: {'a/One.md': ''}});
    app.libraryFiles.setFile('a/scan.pdf', 'pdf');

    await app.answerDialog('Delete');

    expect(app.dialogs.getOpenDialog().message).toMatch(
      /1 other file will be gone for good/,
    );
  });

  it('calls a group with only a hidden file empty', async () => {
    const app = await askToDeleteGroup({
      files: {'a/.DS_Store': '', 'B.md': ''},
    });

    expect(app.dialogs.getOpenDialog().message).toBe('This group is empty.');
  });

  it('removes an empty group from the Library', async () => {
    const app = await askToDeleteGroup({
      files: {'a/.DS_Store': '', 'B.md': ''},
    });

    await app.answerDialog('Delete');

    expect(screen.queryByRole('button', {name: 'a'})).toBeNull();
  });

  it('shows that a slow deletion is in progress', async () => {
    const app = await askToDeleteGroup();
    delayFileCalls(app, 'deleteItem', 2000);

    await app.answerDialog('Delete');
    await advanceTime(500);

    expect(screen.getByText('Deleting “a”')).toBeOnTheScreen();
  });

  it('deletes nothing when cancelled while keeping copies', async () => {
    const app = await askToDeleteGroup();
    delayFileCalls(app, 'readFile', 2000);
    await app.answerDialog('Delete');
    await advanceTime(500);

    await pressButton('Cancel');
    await advanceTime(3000);

    expect(readLibrary(app)).toEqual(GROUP_FILES);
  });
});
