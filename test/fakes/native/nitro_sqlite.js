import {Database} from 'node-sqlite3-wasm';

function convertParameter(value) {
  if (typeof value === 'string') {
    return value.split('\0')[0];
  }
  if (value === null || ['number', 'boolean'].includes(typeof value)) {
    return value;
  }
  throw new Error(`Cannot convert "${value}" to any type in variant`);
}

// react-native-nitro-sqlite on real SQLite. A database belongs to its file in
// `tree`, so it survives closing and follows a rename.
export function createFakeNitroSqlite({tree, directoryPath}) {
  const databasesByFile = new Map();
  const openNames = new Set();

  function getDatabase(name) {
    const path = `${directoryPath}/${name}`;
    const file = tree.getItem(path) ?? tree.setFile(path, '');
    if (!databasesByFile.has(file)) {
      databasesByFile.set(file, new Database());
    }
    return databasesByFile.get(file);
  }

  function open({name}) {
    if (openNames.has(name)) {
      throw new Error(`Database ${name} is already open.`);
    }
    openNames.add(name);
    const database = getDatabase(name);
    database.exec('PRAGMA foreign_keys = OFF');
    let queuedCount = 0;

    async function queueOperation(performOperation) {
      if (!openNames.has(name)) {
        throw new Error(`Database ${name} is not open.`);
      }
      queuedCount += 1;
      await Promise.resolve();
      queuedCount -= 1;
      return performOperation();
    }

    // Like sqlite3_prepare, this runs only the first statement of `query`.
    function runQuery(query, params = []) {
      return database.all(query, params.map(convertParameter));
    }

    function runCommand({query, params}) {
      // An array of arrays, even an empty one, runs the query once for each.
      const parameterLists = params?.every(Array.isArray) ? params : [params];
      parameterLists.forEach(parameters => runQuery(query, parameters));
    }

    return {
      executeAsync: (query, params) =>
        queueOperation(() => {
          const results = runQuery(query, params);
          return {results, rows: {_array: results, length: results.length}};
        }),

      executeBatchAsync: commands =>
        queueOperation(() => {
          if (commands.length === 0) {
            throw new Error('No SQL batch commands provided');
          }
          database.exec('BEGIN EXCLUSIVE TRANSACTION');
          try {
            commands.forEach(runCommand);
            database.exec('COMMIT');
          } finally {
            if (database.inTransaction) {
              database.exec('ROLLBACK');
            }
          }
        }),

      close() {
        if (queuedCount > 0) {
          throw new Error(`Database ${name} is busy with another operation.`);
        }
        openNames.delete(name);
      },
    };
  }

  function releaseDatabases() {
    databasesByFile.forEach(database => database.close());
    databasesByFile.clear();
    openNames.clear();
  }

  return {open, releaseDatabases};
}
