import {openDatabase} from '../../src/database/open_database';
import {moveSheetData} from '../../src/database/sheet_data';
import {
  addVersion,
  getVersionText,
  listVersions,
} from '../../src/database/versions';
import {createMemorySqlite} from '../fakes/memory_sqlite';

const sqlite = createMemorySqlite();
let scope;

beforeEach(async () => {
  scope = {database: await openDatabase(sqlite), libraryId: 1};
});
afterEach(() => sqlite.releaseDatabases());

// The versions' texts are their indexes in `reasons`.
async function addVersions(reasons, sheetPath = 'Plan.md') {
  for (const [index, reason] of reasons.entries()) {
    await addVersion(scope, {sheetPath, reason, text: String(index)});
  }
}

async function listTexts(sheetPath = 'Plan.md') {
  const versions = await listVersions(scope, sheetPath);
  return Promise.all(versions.map(({id}) => getVersionText(scope, id)));
}

it('lists the newest version first', async () => {
  await addVersions(['manual', 'interval', 'restore']);

  expect(await listTexts()).toEqual(['2', '1', '0']);
});

it.each([
  [
    'the oldest interval version',
    ['manual', 'interval', 'interval', ...Array(98).fill('manual')],
    '1',
  ],
  [
    'the oldest version when none is an interval version',
    ['conflict', ...Array(100).fill('manual')],
    '0',
  ],
  [
    'an older version rather than the one just taken',
    [...Array(100).fill('manual'), 'interval'],
    '0',
  ],
])('prunes %s for the 101st', async (_name, reasons, prunedText) => {
  await addVersions(reasons);

  const texts = await listTexts();
  expect(texts).toHaveLength(100);
  expect(texts).not.toContain(prunedText);
});

it('prunes each sheet on its own', async () => {
  await addVersions(['interval'], 'Notes.md');

  await addVersions(Array(101).fill('manual'));

  expect(await listTexts('Notes.md')).toEqual(['0']);
});

it('skips an interval version whose text another version holds', async () => {
  await addVersions(['manual']);

  await addVersions(['interval']);

  expect(await listTexts()).toEqual(['0']);
});

it('moves versions with their group, and not those of a similar path', async () => {
  await addVersions(['manual'], 'Novel/Plan.md');
  await addVersions(['manual'], 'Novels/Plan.md');

  await moveSheetData(scope, 'Novel', 'Book');

  expect(await listTexts('Book/Plan.md')).toEqual(['0']);
  expect(await listTexts('Novels/Plan.md')).toEqual(['0']);
});
