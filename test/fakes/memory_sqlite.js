import {Database} from 'node-sqlite3-wasm';
import {createConnection} from '../../dev/server/wasm_sqlite';

// Real SQLite in memory. A database outlives its connections, as a file does.
export function createMemorySqlite() {
  const databases = new Map();
  const renamedFileNames = [];

  return {
    renamedFileNames,

    async openConnection(fileName) {
      if (!databases.has(fileName)) {
        databases.set(fileName, new Database());
      }
      return {
        ...createConnection(databases.get(fileName)),
        close: async () => {},
      };
    },

    async renameDamagedDatabase(fileName) {
      databases.delete(fileName);
      renamedFileNames.push(fileName);
    },

    releaseDatabases() {
      databases.forEach(database => database.close());
      databases.clear();
    },
  };
}
