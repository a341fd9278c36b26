import {Platform} from 'react-native';
import {installNativeFakes} from '../fakes/native/install';

const INSERT_SQL = 'INSERT INTO notes VALUES (?)';

let phone, sqlite, connection;

function selectNotes() {
  return connection.execute('SELECT body FROM notes');
}

beforeEach(async () => {
  phone = installNativeFakes();
  sqlite = require('../../src/services/sqlite').createSqlite();
  connection = await sqlite.openConnection('deckle.db');
  await connection.execute('CREATE TABLE notes (body TEXT UNIQUE)');
});

it('returns rows as an array', async () => {
  await connection.execute(INSERT_SQL, ['one']);

  expect(await selectNotes()).toEqual([{body: 'one'}]);
});

it('runs a batch statement whose parameters are an empty array', async () => {
  await connection.executeBatch([
    {sql: "INSERT INTO notes VALUES ('one')", parameters: []},
  ]);

  expect(await selectNotes()).toEqual([{body: 'one'}]);
});

it('shares the connection of a database that is already open', async () => {
  expect(await sqlite.openConnection('deckle.db')).toBe(connection);
});

it('accepts an empty batch', async () => {
  await expect(connection.executeBatch([])).resolves.toBeUndefined();
});

it('rolls back a batch that fails', async () => {
  const statement = {sql: INSERT_SQL, parameters: ['one']};

  await expect(connection.executeBatch([statement, statement])).rejects.toThrow(
    'UNIQUE',
  );
  expect(await selectNotes()).toEqual([]);
});

it('closes only after earlier statements have run', async () => {
  connection.execute(INSERT_SQL, ['one']);
  await connection.close();

  connection = await sqlite.openConnection('deckle.db');
  expect(await selectNotes()).toEqual([{body: 'one'}]);
});

it('opens a new database after one is renamed', async () => {
  await connection.close();
  await sqlite.renameDamagedDatabase('deckle.db');

  connection = await sqlite.openConnection('deckle.db');
  await expect(selectNotes()).rejects.toThrow('no such table');
});

it('renames the write-ahead log with its database', async () => {
  const directoryPath =
    Platform.OS === 'ios' ? 'app/Library/Application Support' : 'app/files';
  phone.appFiles.setFile(`${directoryPath}/deckle.db-wal`, 'log');
  await connection.close();

  await sqlite.renameDamagedDatabase('deckle.db');

  expect(phone.appFiles.listFilePaths()).toEqual([
    expect.stringMatching(/deckle\.db\.damaged-\d+$/),
    expect.stringMatching(/deckle\.db\.damaged-\d+-wal$/),
  ]);
});
