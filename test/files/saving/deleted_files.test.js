import {
  addDeletedSheets,
  listDeletedSheets,
} from '../../../src/database/deleted_sheets';
import {openDatabase} from '../../../src/database/open_database';
import {moveSheetData} from '../../../src/database/sheet_data';
import {addVersion, listVersions} from '../../../src/database/versions';
import {
  purgeDeletedFile,
  restoreDeletedFile,
} from '../../../src/files/saving/deleted_files';
import {createMemoryLibraryFiles} from '../../fakes/memory_library_files';
import {createMemorySqlite} from '../../fakes/memory_sqlite';

const sqlite = createMemorySqlite();
let scope;
let context;
let deletedSheet;

beforeEach(async () => {
  scope = {database: await openDatabase(sqlite), libraryId: 1};
  context = {scope, libraryFiles: createMemoryLibraryFiles()};
  const path = 'Novel/Plan.md';
  await addVersion(scope, {sheetPath: path, reason: 'manual', text: 'draft'});
  await addDeletedSheets(scope, [{path, text: 'one'}], {isExternal: false});
  [deletedSheet] = await listDeletedSheets(scope);
});
afterEach(() => sqlite.releaseDatabases());

describe('a deleted sheet whose group has been renamed', () => {
  beforeEach(() => moveSheetData(scope, 'Novel', 'Book'));

  it('is restored to the path that has its versions', async () => {
    const {path} = await restoreDeletedFile(context, deletedSheet);

    expect(path).toBe('Book/Plan.md');
    expect(await listVersions(scope, path)).toHaveLength(1);
  });

  it('is purged with its versions', async () => {
    await purgeDeletedFile(context, deletedSheet);

    expect(await listVersions(scope, 'Book/Plan.md')).toEqual([]);
  });
});

it('restores the original name when a later sheet at its path is renamed', async () => {
  await moveSheetData(scope, 'Novel/Plan.md', 'Novel/Outline.md');

  const {path} = await restoreDeletedFile(context, deletedSheet);

  expect(path).toBe('Novel/Plan.md');
});

it('purges nothing for a sheet that has been restored meanwhile', async () => {
  await restoreDeletedFile(context, deletedSheet);

  await purgeDeletedFile(context, deletedSheet);

  expect(await listVersions(scope, 'Novel/Plan.md')).toHaveLength(1);
});
