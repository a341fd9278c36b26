import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {createDiskLibraryFiles} from '../../dev/server/disk_library_files';

const NEW_BYTES = Buffer.from('New');

let temporaryDirectory;
let libraryFiles;

function getAbsolutePath(relativePath) {
  return path.join(temporaryDirectory, relativePath);
}

beforeEach(async () => {
  temporaryDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'deckle-'));
  fs.mkdirSync(getAbsolutePath('library/Novel'), {recursive: true});
  fs.mkdirSync(getAbsolutePath('library2'));
  fs.writeFileSync(getAbsolutePath('library/Ideas.md'), 'Ideas');
  fs.writeFileSync(getAbsolutePath('library2/Private.md'), 'Private');
  fs.symlinkSync('../library2', getAbsolutePath('library/Linked'));
  fs.symlinkSync('../library2/Private.md', getAbsolutePath('library/Link.md'));
  libraryFiles = createDiskLibraryFiles();
  await libraryFiles.openLibrary({rootUri: getAbsolutePath('library')});
});

afterEach(async () => {
  await libraryFiles.closeLibrary();
  fs.rmSync(temporaryDirectory, {recursive: true});
});

it.each([
  ['readFile', ['../library2/Private.md']],
  ['readFile', ['/Ideas.md']],
  ['readFile', ['Link.md']],
  ['listDirectory', ['Linked']],
  ['createFile', ['Linked/New.md', NEW_BYTES]],
  ['createDirectory', ['../New']],
  ['replaceFile', ['Link.md', NEW_BYTES, {bytes: Buffer.from('Private')}]],
  ['moveItem', ['Ideas.md', 'Linked/Ideas.md']],
  ['deleteItem', ['Linked/Private.md']],
  ['deleteItem', ['']],
])('refuses %s(%j) as outside the library', async (method, parameters) => {
  await expect(libraryFiles[method](...parameters)).rejects.toThrow(
    'Path is outside the library',
  );
});

it('omits symbolic links that leave the library', async () => {
  const entries = await libraryFiles.listDirectory('');

  expect(entries.map(({name}) => name).sort()).toEqual(['Ideas.md', 'Novel']);
});

it('keeps the permissions of a replaced file', async () => {
  fs.chmodSync(getAbsolutePath('library/Ideas.md'), 0o600);
  const previousFile = await libraryFiles.readFile('Ideas.md');
  await libraryFiles.replaceFile('Ideas.md', NEW_BYTES, previousFile);

  expect(
    fs.statSync(getAbsolutePath('library/Ideas.md')).mode.toString(8),
  ).toBe('100600');
});

it('reports a change by another process in a subdirectory', async () => {
  const notification = new Promise(resolve =>
    libraryFiles.watchLibrary(() => resolve('changed')),
  );
  fs.writeFileSync(getAbsolutePath('library/Novel/Outline.md'), 'Outline');

  await expect(notification).resolves.toBe('changed');
});
