import {createAndroidDevice} from '../../fakes/native/android_device';
import {allowWarnings} from '../../support/console_output';
import {renderWithSheet} from '../../support/failures';
import {
  delayFileCalls,
  failFileCalls,
  restoreFileCalls,
} from '../../support/fault_injection';
import {
  advanceTime,
  performAction,
  pressButton,
  setAppState,
  TABLET_WINDOW,
} from '../../support/interactions';

describe('a killed web view', () => {
  it('returns with the unsaved text and the cursor', async () => {
    const app = await renderWithSheet({files: {'Plan.md': ''}});
    await app.typeText('abc');
    await performAction(() =>
      app.editorPage.sendDocumentMessage('editorStateChanged', {
        cursorOffset: 2,
        selectionEnd: 2,
      }),
    );

    await app.killWebView();

    expect(app.editorPage.getLastMessage('openDocument')).toMatchObject({
      text: 'abc',
      editorState: {cursorOffset: 2},
    });
  });

  it('continues to save the whole text', async () => {
    const app = await renderWithSheet();
    await app.typeText('!');

    await app.killWebView();
    await app.typeAndWaitForAutosave('?');

    expect(app.getFileText()).toBe('one!?');
  });
});

describe('a killed app', () => {
  it('writes at launch the text that a pending read blocked', async () => {
    const app = await renderWithSheet();
    delayFileCalls(app, 'readFile', 50000);
    await app.typeText('!');
    await setAppState('background');

    restoreFileCalls(app);
    await app.killAndRelaunchApp();

    expect(app.getFileText()).toBe('one!');
  });

  it('keeps saved text that a sync tool overwrites before the next launch', async () => {
    const app = await renderWithSheet();
    await app.typeAndWaitForAutosave('!');

    app.libraryFiles.setFile('Plan.md', 'two');
    await app.killAndRelaunchApp();

    expect(await app.listVersions()).toContainEqual({
      reason: 'interval',
      text: 'one!',
    });
  });

  it('has the text and no temporary file after a crash at each step of an Android save', async () => {
    const device = createAndroidDevice({'Plan.md': 'start'});
    let services;
    const app = await renderWithSheet({
      windowSize: TABLET_WINDOW,
      prepareServices(launchServices) {
        services = launchServices;
        services.libraryFiles = device.createLibraryFiles();
        services.directoryPicker.pickDirectory = async () => ({
          ...device.library,
          name: 'Notes',
        });
      },
    });
    let expectedText = 'start';
    let crashIndex = 0;

    for (let hasCrashed = true; hasCrashed; crashIndex++) {
      await app.typeText(` ${crashIndex}`);
      expectedText += ` ${crashIndex}`;
      let remainingStepCount = crashIndex;
      device.setInterceptor(() => {
        if (remainingStepCount-- === 0) {
          device.crashProcess();
          app.disconnectDatabase();
        }
      });
      await advanceTime(1000);
      hasCrashed = remainingStepCount < 0;
      device.setInterceptor(null);
      device.crashProcess();
      services.libraryFiles = device.createLibraryFiles();
      await app.killAndRelaunchApp();

      expect(device.files.listFilePaths()).toEqual(['Plan.md']);
      expect(device.files.getFileText('Plan.md')).toBe(expectedText);
      expect(app.editorPage.getText()).toBe(expectedText);
    }
    expect(crashIndex).toBeGreaterThan(15);
  }, 180000);
});

describe('a full disk', () => {
  beforeEach(allowWarnings);

  it('recovers from the database the text whose file write failed', async () => {
    const app = await renderWithSheet();
    failFileCalls(app, 'replaceFile');
    await app.typeAndWaitForAutosave('!');

    restoreFileCalls(app);
    await app.killAndRelaunchApp();

    expect(app.getFileText()).toBe('one!');
  });

  it('writes the file when only the database is full', async () => {
    const app = await renderWithSheet();
    app.setDatabaseFull(true);

    await app.typeAndWaitForAutosave('!');

    expect(app.getFileText()).toBe('one!');
  });

  it('saves once there is space, after both writes failed', async () => {
    const app = await renderWithSheet();
    app.setDatabaseFull(true);
    failFileCalls(app, 'replaceFile');
    await app.typeAndWaitForAutosave('!');

    app.setDatabaseFull(false);
    restoreFileCalls(app);
    await advanceTime(5000);

    expect(app.getFileText()).toBe('one!');
  });

  it('keeps the text of a tab that is closed while both writes fail', async () => {
    const app = await renderWithSheet({
      files: {'Plan.md': 'one', 'Notes.md': ''},
      sheetName: 'Notes',
      windowSize: TABLET_WINDOW,
    });
    await app.openSheet('Plan');
    app.setDatabaseFull(true);
    failFileCalls(app, 'replaceFile');
    await app.typeText('!');

    await pressButton('Close Plan');
    await app.openSheet('Plan');

    expect(app.editorPage.getText()).toBe('one!');
  });
});

describe('changing the library while the text is only in memory', () => {
  async function chooseDirectoryOnFullDisk() {
    allowWarnings();
    const app = await renderWithSheet();
    app.setDatabaseFull(true);
    failFileCalls(app, 'replaceFile');
    await app.typeAndWaitForAutosave('!');
    await pressButton('Back');
    await pressButton('Settings');
    app.directoryPicker.pickDirectory.mockClear();
    await pressButton(/^Folder/);
    return app;
  }

  it('names the sheet whose text would be lost', async () => {
    const app = await chooseDirectoryOnFullDisk();

    expect(app.dialogs.getOpenDialog().message).toMatch(/\n• Plan$/);
  });

  it('keeps the text on Cancel', async () => {
    const app = await chooseDirectoryOnFullDisk();

    await app.answerDialog('Cancel');
    restoreFileCalls(app);
    await advanceTime(5000);

    expect(app.getFileText()).toBe('one!');
  });

  it('shows the picker on Change Anyway', async () => {
    const app = await chooseDirectoryOnFullDisk();

    await app.answerDialog('Change Anyway');

    expect(app.directoryPicker.pickDirectory).toHaveBeenCalledTimes(1);
  });
});

describe('lost directory access', () => {
  async function renderLostAccess() {
    const app = await renderWithSheet();
    app.libraryFiles.setAccessible(false);
    await app.typeAndWaitForAutosave('!');
    return app;
  }

  it('writes the unsaved text when the directory is chosen again', async () => {
    const app = await renderLostAccess();
    await app.killAndRelaunchApp();

    app.libraryFiles.setAccessible(true);
    await pressButton('Choose a Folder');

    expect(app.getFileText()).toBe('one!');
  });

  it('writes the unsaved text when access has returned on resume', async () => {
    const app = await renderLostAccess();
    await setAppState('background');

    app.libraryFiles.setAccessible(true);
    await setAppState('active');

    expect(app.getFileText()).toBe('one!');
  });
});

describe('a damaged database', () => {
  async function renderDamagedDatabase() {
    const app = await renderWithSheet({sheetName: null});
    jest
      .spyOn(app.sqlite, 'openConnection')
      .mockRejectedValueOnce(new Error('file is not a database'));
    await app.killAndRelaunchApp();
    return app;
  }

  it('is renamed', async () => {
    const app = await renderDamagedDatabase();

    expect(app.sqlite.renamedFileNames).toEqual(['deckle.sqlite']);
  });

  it('is reported to the user', async () => {
    const app = await renderDamagedDatabase();

    expect(app.dialogs.getOpenDialog().title).toBe(
      'Deckle had to start a new database',
    );
  });

  it('still lets the sheets open', async () => {
    const app = await renderDamagedDatabase();
    await app.answerDialog('OK');

    await app.openSheet('Plan');

    expect(app.editorPage.getText()).toBe('one');
  });
});
