import {INITIAL_FILES, STORAGES} from './storages';

const INITIAL_PATHS = Object.keys(INITIAL_FILES).sort();
const UNUSUAL_NAMES = [
  'C# notes.md',
  '100% done.md',
  'a%20b + c&d.md',
  'v1.2.final.md',
  'Caf\u00e9 \u732b \u{1F600}.md',
];

function encodeText(text) {
  return new Uint8Array(Buffer.from(text));
}

function expectRejection(result, name) {
  return expect(result).rejects.toMatchObject({name});
}

describe.each(STORAGES)('LibraryFiles on %s', (storageName, createStorage) => {
  let libraryFiles, library, files, removeRoot;
  const bytes = encodeText('hi');
  const callsOnMissingPath = {
    listDirectory: () => libraryFiles.listDirectory('Missing'),
    readFile: () => libraryFiles.readFile('Missing.md'),
    createFile: () => libraryFiles.createFile('Missing/New.md', bytes),
    replaceFile: () => libraryFiles.replaceFile('Missing.md', bytes, {bytes}),
    createDirectory: () => libraryFiles.createDirectory('Missing/New'),
    'moveItem from': () => libraryFiles.moveItem('Missing.md', 'New.md'),
    'moveItem to': () => libraryFiles.moveItem('Plan.md', 'Missing/Plan.md'),
    deleteItem: () => libraryFiles.deleteItem('Missing.md'),
  };

  async function listNames(path) {
    const entries = await libraryFiles.listDirectory(path);
    return entries.map(entry => entry.name).sort();
  }

  beforeEach(async () => {
    ({libraryFiles, library, files, removeRoot} = createStorage());
    await libraryFiles.openLibrary(library);
  });

  afterEach(async () => {
    await libraryFiles.closeLibrary();
    removeRoot();
  });

  it('returns a bookmark when it opens a library', async () => {
    expect(await libraryFiles.openLibrary(library)).toEqual({
      bookmark: library.bookmark,
    });
  });

  it('lists names that start with a dot', async () => {
    expect(await listNames('')).toEqual([
      '.hidden',
      'Journal',
      'Novel',
      'Plan.md',
    ]);
  });

  it('describes files and directories', async () => {
    const entries = await libraryFiles.listDirectory('Novel');

    expect(entries).toMatchObject([
      {name: 'One.md', isDirectory: false, size: 3, isDownloaded: true},
      {name: 'Part', isDirectory: true, size: 0, isDownloaded: true},
    ]);
  });

  it('reports one modifiedAt for a write, a read and a listing', async () => {
    const previousFile = await libraryFiles.readFile('Journal/Day.md');
    const {modifiedAt} = await libraryFiles.replaceFile(
      'Journal/Day.md',
      bytes,
      previousFile,
    );

    expect(await libraryFiles.readFile('Journal/Day.md')).toMatchObject({
      modifiedAt,
    });
    expect(await libraryFiles.listDirectory('Journal')).toMatchObject([
      {modifiedAt},
    ]);
  });

  it.each([
    [
      'every byte value',
      Uint8Array.from({length: 256}, (value, index) => index),
    ],
    ['no bytes', new Uint8Array()],
  ])('reads back a file of %s', async (description, content) => {
    await libraryFiles.createFile('Novel/data.bin', content);

    const file = await libraryFiles.readFile('Novel/data.bin');
    expect([...file.bytes]).toEqual([...content]);
  });

  it.each(UNUSUAL_NAMES)('keeps the name %s', async name => {
    await libraryFiles.createDirectory('New');
    await libraryFiles.createFile(`New/${name}`, bytes);
    await libraryFiles.replaceFile(`New/${name}`, encodeText('new'), {bytes});

    expect(await listNames('New')).toEqual([name]);
  });

  it('reads a file of exactly maxSize', async () => {
    const file = await libraryFiles.readFile('Novel/One.md', {maxSize: 3});

    expect(file.bytes).toHaveLength(3);
  });

  it('refuses a file past maxSize with its size', async () => {
    await expect(
      libraryFiles.readFile('Novel/One.md', {maxSize: 2}),
    ).rejects.toMatchObject({name: 'FileTooLarge', size: 3, maxSize: 2});
  });

  it('replaces long content with short and leaves no other file', async () => {
    const previousFile = await libraryFiles.readFile('Plan.md');
    await libraryFiles.replaceFile('Plan.md', bytes, previousFile);

    expect(files.getFileText('Plan.md')).toBe('hi');
    expect(files.listFilePaths()).toEqual(INITIAL_PATHS);
  });

  it('never replaces a change of equal size and date', async () => {
    const previousFile = await libraryFiles.readFile('Plan.md');
    files.setFile('Plan.md', 'LONG SENTENCE', previousFile);

    await expectRejection(
      libraryFiles.replaceFile('Plan.md', bytes, previousFile),
      'WriteConflict',
    );
    expect(files.getFileText('Plan.md')).toBe('LONG SENTENCE');
    expect(files.listFilePaths()).toEqual(INITIAL_PATHS);
  });

  it('accepts only the first of two concurrent replacements', async () => {
    const previousFile = await libraryFiles.readFile('Plan.md');

    const results = await Promise.allSettled([
      libraryFiles.replaceFile('Plan.md', bytes, previousFile),
      libraryFiles.replaceFile('Plan.md', encodeText('other'), previousFile),
    ]);

    expect(results[1].reason.name).toBe('WriteConflict');
    expect(files.getFileText('Plan.md')).toBe('hi');
  });

  it.each([
    ['createFile', 'Plan.md', bytes],
    ['createFile', 'Novel', bytes],
    ['createDirectory', 'Novel'],
    ['createDirectory', 'Plan.md'],
    ['moveItem', 'Novel/One.md', 'Plan.md'],
    ['moveItem', '.hidden', 'Plan.md'],
    ['moveItem', 'Journal', 'Novel'],
  ])('%s of %s never overwrites', async (method, ...parameters) => {
    await expectRejection(libraryFiles[method](...parameters), 'FileExists');

    expect(files.getFileText('Plan.md')).toBe('long sentence');
    expect(files.listFilePaths()).toEqual(INITIAL_PATHS);
  });

  it.each([
    ['Plan.md', 'Idea.md'],
    ['Plan.md', 'plan.md'],
    ['Plan.md', 'Novel/Part/v1.2.md'],
    ['Novel', 'Book'],
    ['Novel', 'NOVEL'],
    ['Novel', 'Journal/Novel'],
  ])('moves %s to %s with its content', async (fromPath, toPath) => {
    await libraryFiles.moveItem(fromPath, toPath);

    const expectedFiles = Object.entries(INITIAL_FILES).map(([path, text]) => [
      path.replace(fromPath, toPath),
      text,
    ]);
    expect(
      files.listFilePaths().map(path => [path, files.getFileText(path)]),
    ).toEqual(expectedFiles.sort());
  });

  it('refuses to move a directory into itself', async () => {
    await expect(
      libraryFiles.moveItem('Novel', 'Novel/Part/Novel'),
    ).rejects.toMatchObject({message: expect.any(String)});

    expect(files.listFilePaths()).toEqual(INITIAL_PATHS);
  });

  it.each([
    ['Plan.md', ['.hidden', 'Journal', 'Novel']],
    ['Novel', ['.hidden', 'Journal', 'Plan.md']],
  ])('deletes %s', async (path, expectedNames) => {
    await libraryFiles.deleteItem(path);

    expect(await listNames('')).toEqual(expectedNames);
  });

  it('refuses to delete the root', async () => {
    await expect(libraryFiles.deleteItem('')).rejects.toThrow('library');

    expect(files.listFilePaths()).toEqual(INITIAL_PATHS);
  });

  describe.each(Object.entries(callsOnMissingPath))(
    '%s',
    (name, callMethod) => {
      it('throws FileNotFound for a missing path', async () => {
        await expectRejection(callMethod(), 'FileNotFound');

        expect(files.listFilePaths()).toEqual(INITIAL_PATHS);
      });

      it('throws FolderAccess when the root is missing', async () => {
        removeRoot();

        await expectRejection(callMethod(), 'FolderAccess');
      });

      it('throws FolderAccess after closeLibrary', async () => {
        await libraryFiles.closeLibrary();

        await expectRejection(callMethod(), 'FolderAccess');
      });
    },
  );

  it('refuses to open a root that is missing', async () => {
    removeRoot();

    await expectRejection(libraryFiles.openLibrary(library), 'FolderAccess');
  });
});
