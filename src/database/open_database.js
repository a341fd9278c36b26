import {MIGRATIONS} from './migrations';

export const DATABASE_FILE_NAME = 'deckle.sqlite';

const CORRUPTION_MESSAGE_PATTERN = /not a database|malformed|corrupt/i;

// Other failures, such as a full disk, leave the stored data intact.
export function isCorruptionError(error) {
  return CORRUPTION_MESSAGE_PATTERN.test(error.message);
}

async function migrateDatabase(database) {
  const [{user_version: storedVersion}] = await database.execute(
    'PRAGMA user_version',
    [],
  );
  if (storedVersion > MIGRATIONS.length) {
    throw new Error(
      `Database is from a later release: user_version=${storedVersion} supported=${MIGRATIONS.length}`,
    );
  }
  for (let version = storedVersion; version < MIGRATIONS.length; version++) {
    const statements = [
      ...MIGRATIONS[version],
      `PRAGMA user_version = ${version + 1}`,
    ];
    await database.executeBatch(statements.map(sql => ({sql, parameters: []})));
  }
}

export async function openDatabase(sqlite) {
  const database = await sqlite.openConnection(DATABASE_FILE_NAME);
  try {
    await migrateDatabase(database);
  } catch (error) {
    await database.close();
    throw error;
  }
  return database;
}
