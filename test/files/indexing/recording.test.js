import {decodeSheet} from '../../../src/files/text_encoding';
import {openTestCatalog, scanTestCatalog} from '../../support/catalog';

afterEach(() => jest.useRealTimers());

describe('recordSheet', () => {
  it('lists a new sheet at once', async () => {
    const {saveSheet, listPaths} = await scanTestCatalog({});

    saveSheet('Ideas.md', '');

    expect(listPaths()).toEqual(['Ideas.md']);
  });

  it('keeps the newer of two saves', async () => {
    const {catalog, saveSheet} = await scanTestCatalog({'a.md': ''});

    await Promise.all([saveSheet('a.md', 'older'), saveSheet('a.md', 'newer')]);

    expect(await catalog.getIndexedText('a.md')).toBe('newer');
  });

  it('keeps the next scan from reading the file', async () => {
    const {catalog, saveSheet, listCalls} = await scanTestCatalog({});
    await saveSheet('a.md', 'text');

    await catalog.scanLibrary();

    expect(listCalls('readFile')).toEqual([]);
  });

  it('rebuilds neither the link resolver nor the tag tree for an edit', async () => {
    const {catalog, saveSheet} = await scanTestCatalog({'a.md': '#tag'});
    const {linkResolver, tagTree} = catalog;

    await saveSheet('a.md', '#tag and more');

    expect(catalog.linkResolver).toBe(linkResolver);
    expect(catalog.tagTree).toBe(tagTree);
  });

  it('leaves the row of an unchanged sheet as it is', async () => {
    const {catalog, libraryFiles} = await scanTestCatalog({'a.md': 'text'});
    const {sheets} = catalog;
    const file = await libraryFiles.readFile('a.md');

    await catalog.recordSheet({
      path: 'a.md',
      ...file,
      ...decodeSheet(file.bytes),
    });

    expect(catalog.sheets).toBe(sheets);
  });

  it('is repaired by the next scan when the database refused it', async () => {
    const {catalog, database, saveSheet, errors} = await scanTestCatalog({
      'a.md': 'older',
    });
    jest
      .spyOn(database, 'executeBatch')
      .mockRejectedValueOnce(new Error('SQLITE_FULL'));
    await saveSheet('a.md', 'newer');

    await catalog.scanLibrary();

    expect(errors).toEqual([new Error('SQLITE_FULL')]);
    expect(await catalog.getIndexedText('a.md')).toBe('newer');
  });

  it('supersedes a read that began before it', async () => {
    const {catalog, saveSheet, blockNextCall} = await openTestCatalog({
      'a.md': 'older',
    });
    const heldRead = blockNextCall('readFile', 'a.md');
    const scan = catalog.scanLibrary();
    const {releaseCall} = await heldRead;

    await saveSheet('a.md', 'newer');
    releaseCall();
    await scan;

    expect(await catalog.getIndexedText('a.md')).toBe('newer');
  });
});

describe('recordMove', () => {
  it('moves a group with its sheets and images, across a relaunch', async () => {
    const {catalog, reopenCatalog, listPaths} = await scanTestCatalog({
      'Old/Part/a.md': 'text',
      'Old/cat.png': '',
      'Older/b.md': '',
    });

    await catalog.recordMove('Old', 'New');
    await reopenCatalog();

    expect(listPaths()).toEqual(['New/Part/a.md', 'Older/b.md']);
    expect(catalog.groups.map(group => group.path)).toEqual([
      'New',
      'New/Part',
      'Older',
    ]);
    expect(catalog.findAttachment('cat.png', 'Older/b.md')).toBe('New/cat.png');
  });

  it('is not undone by a listing that began before it', async () => {
    const {catalog, libraryFiles, blockNextCall, listPaths, removedSheets} =
      await scanTestCatalog({'Old.md': 'text'});
    const heldListing = blockNextCall('listDirectory', '');
    const scan = catalog.scanLibrary();
    const {releaseCall} = await heldListing;

    await libraryFiles.moveItem('Old.md', 'New.md');
    catalog.recordMove('Old.md', 'New.md');
    releaseCall();
    await scan;

    expect([listPaths(), removedSheets]).toEqual([['New.md'], []]);
  });

  it('applies to a save that is still being analyzed', async () => {
    const {catalog, saveSheet} = await scanTestCatalog({'Old.md': ''});

    const save = saveSheet('Old.md', 'text');
    catalog.recordMove('Old.md', 'New.md');
    await save;

    expect(await catalog.getIndexedText('New.md')).toBe('text');
  });
});

describe('recordRemoval', () => {
  it('removes a group with its sheets, tags and text', async () => {
    const {catalog, listPaths} = await scanTestCatalog({
      'Old/a.md': 'ferry #tag',
      'Older/b.md': '',
    });

    catalog.recordRemoval('Old');

    expect([listPaths(), catalog.tagTree]).toEqual([['Older/b.md'], []]);
    expect((await catalog.searchSheets({query: 'ferry'})).results).toEqual([]);
  });

  it('is not undone by a listing that began before it', async () => {
    const {catalog, libraryFiles, blockNextCall, listPaths} =
      await scanTestCatalog({'a.md': 'text'});
    const heldListing = blockNextCall('listDirectory', '');
    const scan = catalog.scanLibrary();
    const {releaseCall} = await heldListing;

    libraryFiles.removeItem('a.md');
    catalog.recordRemoval('a.md');
    releaseCall();
    await scan;

    expect(listPaths()).toEqual([]);
  });
});

it('shows a recorded group at once', async () => {
  const {catalog} = await scanTestCatalog({});

  catalog.recordGroup('Novel');

  expect(catalog.groups).toMatchObject([{path: 'Novel', parentPath: null}]);
});

it('publishes the sheets saved in a batch together', async () => {
  // A stopped clock never reaches the interval between publications.
  jest.useFakeTimers({doNotFake: ['nextTick', 'queueMicrotask']});
  const {catalog, saveSheet} = await scanTestCatalog({'A.md': '', 'B.md': ''});
  const listExcerpts = () => catalog.sheets.map(sheet => sheet.excerpt);
  let excerptsInBatch;

  await catalog.libraryIndex.runBatch(async () => {
    await saveSheet('A.md', 'one');
    await saveSheet('B.md', 'two');
    excerptsInBatch = listExcerpts();
  });

  expect([excerptsInBatch, listExcerpts()]).toEqual([
    ['', ''],
    ['one', 'two'],
  ]);
});
