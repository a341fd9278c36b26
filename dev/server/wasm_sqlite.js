// The `sqlite` service on real SQLite files, for the preview and the tests.
const fs = require('node:fs');
const {Database} = require('node-sqlite3-wasm');
const {joinFileName} = require('./library_paths');

function runTransaction(database, statements) {
  database.exec('BEGIN');
  try {
    for (const {sql, parameters} of statements) {
      database.run(sql, parameters);
    }
    database.exec('COMMIT');
  } finally {
    if (database.inTransaction) {
      database.exec('ROLLBACK');
    }
  }
}

function createConnection(database) {
  return {
    execute: async (sql, parameters) => database.all(sql, parameters),
    executeBatch: async statements => runTransaction(database, statements),
    close: async () => database.close(),
  };
}

function createWasmSqlite(stateDirectory) {
  return {
    async openConnection(fileName) {
      const filePath = joinFileName(stateDirectory, fileName);
      // The library locks with a directory, which a killed process leaves behind.
      fs.rmSync(`${filePath}.lock`, {recursive: true, force: true});
      return createConnection(new Database(filePath));
    },

    async renameDamagedDatabase(fileName) {
      const filePath = joinFileName(stateDirectory, fileName);
      fs.renameSync(filePath, `${filePath}.damaged-${Date.now()}`);
    },
  };
}

module.exports = {createConnection, createWasmSqlite};
