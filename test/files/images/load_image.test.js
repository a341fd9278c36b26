import {FolderAccess} from '../../../src/files/errors';
import {loadImage} from '../../../src/files/images/load_image';
import {createPng} from '../../export/support/image_files';
import {createMemoryLibraryFiles} from '../../fakes/memory_library_files';

const PNG = createPng(2, 2);

function loadSource(source, files = {}, options = {}) {
  return loadImage({
    libraryFiles: createMemoryLibraryFiles(files),
    sheetPath: 'a/Sheet.md',
    source,
    ...options,
  });
}

it('loads a percent-encoded path from the directory of the sheet', async () => {
  expect(await loadSource('my%20cat.png', {'a/my cat.png': PNG})).toEqual({
    status: 'loaded',
    bytes: PNG,
    mimeType: 'image/png',
    size: PNG.length,
  });
});

it('takes the type from the bytes, not the name', async () => {
  expect((await loadSource('p.jpg', {'a/p.jpg': PNG})).mimeType).toBe(
    'image/png',
  );
});

it('finds a name in another normalization form', async () => {
  const image = await loadSource('caf\u00e9.png', {'a/cafe\u0301.png': PNG});

  expect(image.status).toBe('loaded');
});

it('finds a wiki embed elsewhere in the library', async () => {
  const image = await loadSource(
    'p.png',
    {'media/p.png': PNG},
    {isWikiEmbed: true, findAttachment: () => 'media/p.png'},
  );

  expect(image.status).toBe('loaded');
});

it('decodes a data URI', async () => {
  const image = await loadSource(
    `data:image/png;base64,${Buffer.from(PNG).toString('base64')}`,
  );

  expect([...image.bytes]).toEqual([...PNG]);
});

it.each([
  ['gone.png', 'missing'],
  ['https://example.org/p.png', 'remote'],
  ['notes.txt', 'unsupported'],
  ['data:image/png;base64,!!!', 'unsupported'],
])('reports %s as %s', async (source, status) => {
  expect((await loadSource(source, {'a/notes.txt': 'text'})).status).toBe(
    status,
  );
});

it('gives the size of an image past the limit', async () => {
  const files = {'a/p.png': new Uint8Array(25000001)};

  expect(await loadSource('p.png', files)).toEqual({
    status: 'tooLarge',
    size: 25000001,
  });
});

it.each([false, true])(
  'reads nothing outside the library when isWikiEmbed=%s',
  async isWikiEmbed => {
    const libraryFiles = createMemoryLibraryFiles();

    await loadSource(
      '../../outside.png',
      {},
      {libraryFiles, isWikiEmbed, findAttachment: () => null},
    );

    expect(libraryFiles.calls).toEqual([]);
  },
);

it('rejects when the library is inaccessible', async () => {
  const libraryFiles = createMemoryLibraryFiles();
  libraryFiles.setAccessible(false);

  await expect(loadSource('p.png', {}, {libraryFiles})).rejects.toThrow(
    FolderAccess,
  );
});
