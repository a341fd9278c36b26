import {FolderAccess} from '../../../src/files/errors';
import {openTestCatalog, scanTestCatalog} from '../../support/catalog';

function failCalls(libraryFiles, failingMethod, failingPath) {
  libraryFiles.setInterceptor(({method, path}) => {
    if (method === failingMethod && path === failingPath) {
      throw new Error('EIO');
    }
  });
}

describe('a relaunch', () => {
  it('shows the stored rows and groups before any scan', async () => {
    const {catalog, reopenCatalog} = await scanTestCatalog({
      'Novel/a.md': 'One. #zebra #apple/pie',
    });
    const {sheets, groups} = catalog;

    await reopenCatalog();

    expect([catalog.sheets, catalog.groups]).toEqual([sheets, groups]);
  });

  it('reads only the changed file', async () => {
    const {catalog, libraryFiles, reopenCatalog, listCalls} =
      await scanTestCatalog({'a.md': 'one', 'b.md': 'two'});
    libraryFiles.setFile('b.md', 'three words now');
    libraryFiles.calls.length = 0;

    await reopenCatalog();
    await catalog.scanLibrary();

    expect(listCalls('readFile')).toEqual(['b.md']);
    expect(catalog.getSheet('b.md').wordCount).toBe(3);
  });

  it('empties the index for another library', async () => {
    const {catalog, reopenCatalog} = await scanTestCatalog({'a.md': ''});

    await reopenCatalog('another library');

    expect(catalog.sheets).toEqual([]);
  });

  it('keeps user data when it rebuilds the index', async () => {
    const {database, reopenCatalog} = await scanTestCatalog({'a.md': ''});
    await database.execute('CREATE TABLE goals AS SELECT 7 AS target', []);

    await reopenCatalog('another library');

    expect(await database.execute('SELECT * FROM goals', [])).toEqual([
      {target: 7},
    ]);
  });
});

describe('a rescan', () => {
  it('passes the text of removed sheets to onSheetsRemoved', async () => {
    const {catalog, libraryFiles, removedSheets} = await scanTestCatalog({
      'Old/a.md': '# Gone',
      'b.md': '',
    });
    libraryFiles.removeItem('Old');

    await catalog.scanLibrary();

    expect(removedSheets).toEqual([{path: 'Old/a.md', text: '# Gone'}]);
  });

  it('prunes a removed group with its sheets', async () => {
    const {catalog, libraryFiles, listPaths} = await scanTestCatalog({
      'Old/a.md': '',
      'b.md': '',
    });
    libraryFiles.removeItem('Old');

    await catalog.scanLibrary();

    expect([listPaths(), catalog.groups]).toEqual([['b.md'], []]);
  });

  it('keeps a sheet that is absent from only one listing', async () => {
    const {catalog, libraryFiles, blockNextCall, listPaths} =
      await scanTestCatalog({'a.md': 'one'});
    libraryFiles.removeItem('a.md');
    const heldListing = blockNextCall('listDirectory', '');
    const scan = catalog.scanLibrary();

    const {releaseCall} = await heldListing;
    libraryFiles.setFile('a.md', 'two');
    releaseCall();
    await scan;

    expect(listPaths()).toEqual(['a.md']);
  });

  it('prunes nothing in a directory that fails to list', async () => {
    const {catalog, libraryFiles, listPaths} = await scanTestCatalog({
      'Novel/Part/a.md': '',
    });
    failCalls(libraryFiles, 'listDirectory', 'Novel');

    await catalog.scanLibrary();

    expect(listPaths()).toEqual(['Novel/Part/a.md']);
  });

  it('reports a directory that fails to list', async () => {
    const {catalog, libraryFiles, errors} = await scanTestCatalog({
      'Novel/a.md': '',
    });
    failCalls(libraryFiles, 'listDirectory', 'Novel');

    await catalog.scanLibrary();

    expect([catalog.scanStatus, errors]).toEqual([
      'failed',
      [new Error('EIO')],
    ]);
  });

  it('completes when a directory is removed between its two listings', async () => {
    const {catalog, libraryFiles, blockNextCall, errors} =
      await scanTestCatalog({'Novel/a.md': ''});
    libraryFiles.removeItem('Novel/a.md');
    const heldListing = blockNextCall('listDirectory', 'Novel');
    const scan = catalog.scanLibrary();

    const {releaseCall} = await heldListing;
    libraryFiles.removeItem('Novel');
    releaseCall();
    await scan;

    expect([catalog.scanStatus, errors]).toEqual(['idle', []]);
  });

  it('reports lost access and keeps the rows', async () => {
    const {catalog, libraryFiles, listPaths, errors} = await scanTestCatalog({
      'a.md': '',
    });
    libraryFiles.setAccessible(false);

    await catalog.scanLibrary();

    expect(errors).toEqual([expect.any(FolderAccess)]);
    expect(listPaths()).toEqual(['a.md']);
  });

  it('retries a sheet that was unreadable', async () => {
    const {catalog, libraryFiles} = await openTestCatalog({'a.md': 'one'});
    failCalls(libraryFiles, 'readFile', 'a.md');
    await catalog.scanLibrary();
    const firstStatus = catalog.getSheet('a.md').status;
    libraryFiles.setInterceptor(null);

    await catalog.scanLibrary();

    expect([firstStatus, catalog.getSheet('a.md').status]).toEqual([
      'unreadable',
      'indexed',
    ]);
  });

  it('keeps the first seen date where the system has no creation time', async () => {
    const {catalog, libraryFiles} = await openTestCatalog({});
    const file = libraryFiles.setFile('a.md', 'one');
    Object.assign(file, {createdAt: null, modifiedAt: 1000});
    await catalog.scanLibrary();
    file.modifiedAt = 2000;

    await catalog.scanLibrary();

    expect(catalog.getSheet('a.md')).toMatchObject({
      createdAt: 1000,
      modifiedAt: 2000,
    });
  });
});

describe('scanGroup', () => {
  it('lists the group and only its new subgroups', async () => {
    const {catalog, libraryFiles, listCalls, listPaths} = await scanTestCatalog(
      {'Novel/Old/a.md': ''},
    );
    libraryFiles.setFile('Novel/New/b.md', '');
    libraryFiles.calls.length = 0;

    await catalog.scanGroup('Novel');

    expect(listCalls('listDirectory')).toEqual(['Novel', 'Novel/New']);
    expect(listPaths()).toEqual(['Novel/New/b.md', 'Novel/Old/a.md']);
  });

  it('removes a group that is gone', async () => {
    const {catalog, libraryFiles} = await scanTestCatalog({'Novel/a.md': ''});
    libraryFiles.removeItem('Novel');

    await catalog.scanGroup('Novel');

    expect([catalog.groups, catalog.sheets]).toEqual([[], []]);
  });
});
