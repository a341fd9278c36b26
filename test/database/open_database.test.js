import {MIGRATIONS} from '../../src/database/migrations';
import {
  DATABASE_FILE_NAME,
  openDatabase,
} from '../../src/database/open_database';
import {loadSettings, saveSettings} from '../../src/database/settings';
import {createMemorySqlite} from '../fakes/memory_sqlite';

it('migrates a new database to the latest version', async () => {
  const database = await openDatabase(createMemorySqlite());

  expect(await database.execute('PRAGMA user_version', [])).toEqual([
    {user_version: MIGRATIONS.length},
  ]);
});

it('keeps stored data when it opens again', async () => {
  const sqlite = createMemorySqlite();
  await saveSettings(await openDatabase(sqlite), {theme: 'sepia'});

  expect(await loadSettings(await openDatabase(sqlite))).toEqual({
    theme: 'sepia',
  });
});

it('refuses a database from a later release', async () => {
  const sqlite = createMemorySqlite();
  const connection = await sqlite.openConnection(DATABASE_FILE_NAME);
  await connection.execute('PRAGMA user_version = 999', []);

  await expect(openDatabase(sqlite)).rejects.toThrow('user_version=999');
});
