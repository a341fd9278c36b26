const {MAIN_SHEET_NAME} = require('../app_driver');
const {
  LONG_GROUP_NAME,
  createHugeSheet,
  createLongNameFiles,
  createNumberedSheets,
  createProblemFiles,
} = require('./files');

async function selectSheetMenuItem(app, itemName) {
  await app.waitForLibrary();
  await app.openSheetMenu(MAIN_SHEET_NAME);
  await app.tapControl('menuitem', itemName);
}

module.exports = [
  {name: 'library', checksLayout: true, runSteps: app => app.waitForLibrary()},
  {
    name: 'library_empty',
    isLibraryEmpty: true,
    checksLayout: true,
    runSteps: app => app.waitForText('No sheets yet'),
  },
  {
    name: 'library_loading',
    faults: ['stalledList'],
    runSteps: app => app.waitForText('Looking for sheets'),
  },
  {
    name: 'library_list_failure',
    faults: ['listFailure'],
    runSteps: app => app.waitForText("Couldn't read this folder"),
  },
  {
    name: 'library_indexing',
    faults: ['stalledReads'],
    createFiles: () => createNumberedSheets(40),
    runSteps: app => app.waitForText('Reading sheets'),
  },
  {
    name: 'library_trees',
    checksLayout: true,
    async runSteps(app) {
      await app.waitForLibrary();
      await app.openCollections();
    },
  },
  {
    name: 'library_group',
    async runSteps(app) {
      await app.waitForLibrary();
      await app.selectCollection('Novel');
    },
  },
  {
    name: 'library_pinned',
    runSteps: app => selectSheetMenuItem(app, 'Pin'),
  },
  {
    name: 'library_pinned_empty',
    async runSteps(app) {
      await app.waitForLibrary();
      await app.selectCollection('Pinned');
      await app.waitForText('No pinned sheets');
    },
  },
  {
    name: 'library_long_names',
    createFiles: createLongNameFiles,
    runSteps: app => app.waitForLibrary(),
  },
  {
    name: 'library_long_group',
    createFiles: createLongNameFiles,
    async runSteps(app) {
      await app.waitForLibrary();
      await app.selectCollection(LONG_GROUP_NAME);
    },
  },
  {
    name: 'library_huge_counts',
    createFiles: () => ({
      ...createNumberedSheets(1200),
      ...createLongNameFiles(),
      ...createHugeSheet(),
    }),
    async runSteps(app) {
      await app.waitForLibrary();
      await app.openCollections();
    },
  },
  {
    name: 'library_problem_files',
    faults: ['cloudPlaceholders'],
    createFiles: createProblemFiles,
    runSteps: app => app.waitForLibrary(),
  },
  {
    name: 'library_sheet_menu',
    hasSystemOverlay: true,
    async runSteps(app) {
      await app.waitForLibrary();
      await app.openSheetMenu(MAIN_SHEET_NAME);
    },
  },
  {
    name: 'library_swipe',
    async runSteps(app) {
      await app.waitForLibrary();
      await app.swipeSheetLeft(MAIN_SHEET_NAME);
      await app.getControl('button', 'Delete').tap({trial: true});
    },
  },
  {
    name: 'new_sheet_name_taken',
    checksLayout: true,
    async runSteps(app) {
      await app.waitForLibrary();
      await app.tapButton('New sheet');
      await app.fillField('Name', 'Ideas');
      await app.tapButton('Create');
      await app.page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'move',
    checksLayout: true,
    async runSteps(app) {
      await selectSheetMenuItem(app, 'Move');
      await app.tapControl('radio', 'Journal');
    },
  },
  {
    name: 'delete_progress',
    async runSteps(app) {
      await app.waitForLibrary();
      await app.selectCollection('Novel');
      await app.addFault('stalledList');
      await app.selectMenuItem('Group actions', 'Delete');
      await app.waitForText('Checking the group');
    },
  },
  {
    name: 'delete_confirmation',
    hasSystemOverlay: true,
    async runSteps(app) {
      await selectSheetMenuItem(app, 'Delete');
      await app.page.getByRole('alertdialog').waitFor();
    },
  },
];
