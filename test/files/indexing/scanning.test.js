import {FILE_CALL_TIMEOUT_MS} from '../../../src/files/indexing/timed_files';
import {MAX_SHEET_SIZE} from '../../../src/utils/limits';
import {openTestCatalog, scanTestCatalog} from '../../support/catalog';

afterEach(() => jest.useRealTimers());

describe('a first scan', () => {
  it('describes each sheet', async () => {
    const {catalog} = await scanTestCatalog({
      'Novel/One.md': '\ufeffThe **ferry** left. It was six. #draft\r\n',
    });

    expect(catalog.getSheet('Novel/One.md')).toMatchObject({
      name: 'One',
      groupPath: 'Novel',
      status: 'indexed',
      lineEnding: 'CRLF',
      hasBOM: true,
      tags: ['draft'],
      wordCount: 7,
    });
  });

  it('lists both extensions in any case, and nothing hidden', async () => {
    const {listPaths} = await scanTestCatalog({
      'NOTES.MD': '',
      'draft.markdown': '',
      'todo.txt': '',
      '.hidden.md': '',
      '.git/README.md': '',
    });

    expect(listPaths()).toEqual(['NOTES.MD', 'draft.markdown']);
  });

  it('reads the newest sheet first', async () => {
    const {catalog, libraryFiles, listCalls} = await openTestCatalog({});
    libraryFiles.setFile('a.md', '').modifiedAt = 2000;
    libraryFiles.setFile('b.md', '').modifiedAt = 3000;
    libraryFiles.setFile('c.md', '').modifiedAt = 1000;

    await catalog.scanLibrary();

    expect(listCalls('readFile')).toEqual(['b.md', 'a.md', 'c.md']);
  });

  it('indexes 499 sheets while one never finishes reading', async () => {
    const paths = Array.from({length: 500}, (_, index) => `${index}.md`);
    const {catalog, blockNextCall, waitUntil} = await openTestCatalog(
      Object.fromEntries(paths.map(path => [path, 'text'])),
    );
    blockNextCall('readFile', '250.md');

    catalog.scanLibrary();
    await waitUntil(() => catalog.indexProgress?.indexedCount === 499);

    expect(catalog.sheets).toHaveLength(500);
    expect(catalog.sheets.filter(row => row.status !== 'indexed')).toEqual([
      expect.objectContaining({path: '250.md', status: 'pending'}),
    ]);
  });

  it('marks a sheet unreadable when its read times out', async () => {
    const {catalog, blockNextCall} = await openTestCatalog({'a.md': 'text'});
    blockNextCall('readFile', 'a.md');
    jest.useFakeTimers();

    catalog.scanLibrary();
    await jest.advanceTimersByTimeAsync(FILE_CALL_TIMEOUT_MS + 1000);

    expect(catalog.getSheet('a.md').status).toBe('unreadable');
    expect(catalog.scanStatus).toBe('idle');
  });

  it('stops indexing when the database refuses a batch', async () => {
    const paths = Array.from({length: 1100}, (_, index) => `${index}.md`);
    const {catalog, database, libraryFiles, errors, waitUntil} =
      await openTestCatalog(Object.fromEntries(paths.map(path => [path, ''])));
    const executeBatch = jest.spyOn(database, 'executeBatch');
    libraryFiles.setInterceptor(({method}) => {
      if (method === 'readFile') {
        executeBatch.mockRejectedValue(new Error('SQLITE_FULL'));
      }
    });

    await catalog.scanLibrary();
    await waitUntil(() => catalog.scanStatus !== 'indexing');

    expect(errors).toContainEqual(new Error('SQLITE_FULL'));
  });

  it('marks bytes that are not text', async () => {
    const {catalog} = await scanTestCatalog({
      'a.md': Uint8Array.of(0x6e, 0x61, 0xef, 0x76, 0x65),
    });

    expect(catalog.getSheet('a.md').status).toBe('invalidText');
  });

  it('lists a sheet past the size limit without reading it', async () => {
    const {catalog, listCalls} = await scanTestCatalog({
      'a.md': new Uint8Array(MAX_SHEET_SIZE + 1),
    });

    expect(catalog.getSheet('a.md').status).toBe('tooLarge');
    expect(listCalls('readFile')).toEqual([]);
  });

  it('does not download a placeholder', async () => {
    const {catalog, libraryFiles, listCalls} = await openTestCatalog({});
    libraryFiles.setPlaceholder('Plan.md', 'text');

    await catalog.scanLibrary();

    expect(catalog.getSheet('Plan.md').status).toBe('notDownloaded');
    expect(listCalls('readFile')).toEqual([]);
  });

  it('names the depth limit', async () => {
    const {catalog, listPaths} = await scanTestCatalog({
      [`${'d/'.repeat(32)}a.md`]: '',
      [`${'d/'.repeat(33)}b.md`]: '',
    });

    expect(listPaths()).toEqual([`${'d/'.repeat(32)}a.md`]);
    expect(catalog.limitMessage).toBe(
      "Groups more than 32 levels deep aren't shown.",
    );
  });

  it('names the limit on the number of sheets', async () => {
    const {catalog, libraryFiles} = await openTestCatalog({});
    libraryFiles.listDirectory = async () =>
      Array.from({length: 50001}, (_, index) => ({
        name: `${index}.md`,
        size: 1,
        modifiedAt: 1,
        createdAt: null,
        isDownloaded: false,
      }));

    await catalog.scanLibrary();

    expect(catalog.sheets.length).toBe(50000);
    expect(catalog.limitMessage).toContain('more than 50,000 sheets');
  });

  it('coalesces concurrent calls into two listings', async () => {
    const {catalog, listCalls} = await openTestCatalog({'a.md': ''});

    await Promise.all([1, 2, 3, 4].map(() => catalog.scanLibrary()));

    expect(listCalls('listDirectory')).toEqual(['', '']);
    expect(listCalls('readFile')).toEqual(['a.md']);
  });

  it('stops when the catalog closes', async () => {
    const {catalog, blockNextCall, listCalls, errors} = await openTestCatalog({
      'a.md': '',
    });
    const heldListing = blockNextCall('listDirectory', '');
    const scan = catalog.scanLibrary();
    const {releaseCall} = await heldListing;

    catalog.closeCatalog();
    releaseCall();
    await scan;

    expect([catalog.sheets, listCalls('readFile'), errors]).toEqual([
      [],
      [],
      [],
    ]);
  });
});
