import pLimit from 'p-limit';
import {Platform} from 'react-native';
import {Dirs, FileSystem} from 'react-native-file-access';
import {open} from 'react-native-nitro-sqlite';

// A journal left beside a new database of the same name would be applied to it,
// so the database itself moves last.
const DATABASE_FILE_SUFFIXES = ['-journal', '-wal', '-shm', ''];

// On iOS this follows RNNitroSQLite_DatabaseLocation in Info.plist.
function getDatabaseDirectory() {
  return Platform.OS === 'ios'
    ? `${Dirs.LibraryDir}/Application Support`
    : Dirs.DocumentDir;
}

// nitro-sqlite treats an empty array as a list of parameter lists, and then skips
// the statement.
function createBatchCommand({sql, parameters}) {
  return parameters?.length ? {query: sql, params: parameters} : {query: sql};
}

function createConnection(fileName, onClose) {
  const database = open({name: fileName});
  // nitro-sqlite's close throws while a statement is queued.
  const runInOrder = pLimit(1);

  return {
    execute: (sql, parameters) =>
      runInOrder(async () => {
        const {rows} = await database.executeAsync(sql, parameters);
        return rows._array;
      }),

    executeBatch: statements =>
      runInOrder(async () => {
        if (statements.length > 0) {
          await database.executeBatchAsync(statements.map(createBatchCommand));
        }
      }),

    close: () =>
      runInOrder(() => {
        database.close();
        onClose();
      }),
  };
}

async function renameDamagedDatabase(fileName) {
  const filePath = `${getDatabaseDirectory()}/${fileName}`;
  const damagedPath = `${filePath}.damaged-${Date.now()}`;
  for (const suffix of DATABASE_FILE_SUFFIXES) {
    if (await FileSystem.exists(filePath + suffix)) {
      await FileSystem.mv(filePath + suffix, damagedPath + suffix);
    }
  }
}

export function createSqlite() {
  // nitro-sqlite refuses a second connection. Android mounts the app again in the
  // same JavaScript runtime when it recreates the activity.
  const connectionsByFileName = new Map();

  async function openConnection(fileName) {
    if (!connectionsByFileName.has(fileName)) {
      connectionsByFileName.set(
        fileName,
        createConnection(fileName, () =>
          connectionsByFileName.delete(fileName),
        ),
      );
    }
    return connectionsByFileName.get(fileName);
  }

  return {openConnection, renameDamagedDatabase};
}
