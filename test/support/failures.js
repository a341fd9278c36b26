// The rendered app with one open sheet, and the ways in which its device fails.
import {advanceTime, pressButton} from './interactions';
import {renderApp} from './render_app';

function waitForever() {
  return new Promise(() => {});
}

// Returns the state that controls the failures.
function injectDatabaseFailures({sqlite}) {
  const state = {isFull: false, processId: 0, connection: null};
  const {openConnection} = sqlite;
  sqlite.openConnection = async fileName => {
    const connection = await openConnection(fileName);
    const {processId} = state;
    const wrapMethod = method => async (statements, parameters) => {
      if (processId !== state.processId) {
        return waitForever();
      }
      if (state.isFull && !/^\s*(SELECT|PRAGMA)/.test(statements)) {
        throw new Error('database or disk is full');
      }
      return connection[method](statements, parameters);
    };
    state.connection = connection;
    return {
      ...connection,
      execute: wrapMethod('execute'),
      executeBatch: wrapMethod('executeBatch'),
    };
  };
  return state;
}

// Opens `sheetName`, unless it is null. Other options go to renderApp.
export async function renderWithSheet({
  files = {'Plan.md': 'one'},
  sheetName = 'Plan',
  prepareServices,
  ...options
} = {}) {
  let databaseState;
  const app = await renderApp({
    ...options,
    files,
    prepareServices(services) {
      databaseState = injectDatabaseFailures(services);
      return prepareServices?.(services);
    },
  });
  if (sheetName !== null) {
    await pressButton(sheetName);
  }
  const {libraryFiles} = app;
  const queryDatabase = sql => databaseState.connection.execute(sql, []);

  // Nothing that the running app does from now on reaches the database.
  function disconnectDatabase() {
    databaseState.processId++;
  }

  return {
    ...app,
    queryDatabase,
    getFileText: (path = 'Plan.md') => libraryFiles.getFileText(path),
    countWrites: () =>
      libraryFiles.calls.filter(({method}) => method === 'replaceFile').length,
    listVersions: () =>
      queryDatabase('SELECT reason, text FROM versions ORDER BY id'),

    async typeAndWaitForAutosave(text) {
      await app.typeText(text);
      await advanceTime(1000);
    },

    setDatabaseFull(isFull) {
      databaseState.isFull = isFull;
    },

    disconnectDatabase,

    async killAndRelaunchApp() {
      disconnectDatabase();
      jest.clearAllTimers();
      await app.relaunchApp();
    },
  };
}
