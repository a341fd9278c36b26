const {MAIN_SHEET_NAME, MAIN_SHEET_PATH} = require('../app_driver');
const {createProblemFiles} = require('./files');

function reviseMainSheet(app) {
  const text = app
    .readLibraryFile(MAIN_SHEET_PATH)
    .replace('left at six', 'left at half past five')
    .replace('nineteen years', 'half her life');
  app.writeLibraryFiles({[MAIN_SHEET_PATH]: text});
}

async function typeUnsavableText(app) {
  await app.openSheet();
  await app.addFault('writeFailure');
  await app.focusText();
  await app.page.keyboard.insertText('That Tuesday. ');
  await app.waitForText('Deckle keeps trying');
}

async function openVersions(app) {
  await app.openSheet();
  await app.selectMenuItem('More', 'Save Version');
  await app.page.getByRole('status').waitFor();
  reviseMainSheet(app);
  await app.editorFrame.getByText('half past five').waitFor();
  await app.selectMenuItem('More', 'Versions');
  await app.tapButton(/Saved by you/);
  await app.page.getByRole('status').waitFor({state: 'hidden'});
}

async function openDeletedSheets(app) {
  await app.waitForLibrary();
  app.removeLibraryFile('Ideas.md');
  app.removeLibraryFile(MAIN_SHEET_PATH);
  for (const name of ['Ideas', MAIN_SHEET_NAME]) {
    await app.getControl('button', name).waitFor({state: 'hidden'});
  }
  await app.selectCollection('Recently Deleted');
  await app.waitForText('days left');
}

module.exports = [
  {
    name: 'editor_save_failure',
    checksLayout: true,
    runSteps: typeUnsavableText,
  },
  {
    name: 'editor_missing_file',
    async runSteps(app) {
      await app.openSheet();
      app.removeLibraryFile(MAIN_SHEET_PATH);
      await app.waitForText('no longer in the folder');
    },
  },
  {
    name: 'resolver',
    checksLayout: true,
    async runSteps(app) {
      await typeUnsavableText(app);
      reviseMainSheet(app);
      await app.waitForText('Keep Both');
    },
  },
  {
    name: 'resolver_conflict_copy',
    createFiles: createProblemFiles,
    async runSteps(app) {
      await app.tapButton(/conflicted copy/);
      await app.waitForText('Keep Both');
    },
  },
  {
    name: 'versions_empty',
    async runSteps(app) {
      await app.openSheet();
      await app.selectMenuItem('More', 'Versions');
      await app.waitForText('No versions yet');
    },
  },
  {
    name: 'versions_failure',
    async runSteps(app) {
      await app.openSheet();
      await app.addFault('queryFailure');
      await app.selectMenuItem('More', 'Versions');
      await app.waitForText("Couldn't load the versions");
    },
  },
  {
    name: 'versions_changes',
    checksLayout: true,
    async runSteps(app) {
      await openVersions(app);
      await app.tapControl('tab', 'Changes since');
    },
  },
  {
    name: 'versions_restored',
    async runSteps(app) {
      await openVersions(app);
      await app.tapButton('Restore This Version');
      await app.waitForText('Version restored');
    },
  },
  {
    name: 'deleted_sheets_empty',
    async runSteps(app) {
      await app.waitForLibrary();
      await app.selectCollection('Recently Deleted');
      await app.waitForText('Nothing deleted');
    },
  },
  {name: 'deleted_sheets', runSteps: openDeletedSheets},
  {
    name: 'deleted_sheet_preview',
    checksLayout: true,
    async runSteps(app) {
      await openDeletedSheets(app);
      await app.tapButton(MAIN_SHEET_NAME);
      await app.waitForText('No one arrives here');
    },
  },
];
