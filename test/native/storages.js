import fs from 'node:fs';
import os from 'node:os';
import nodePath from 'node:path';
import {createDiskLibraryFiles} from '../../dev/server/disk_library_files';
import {restoreErrorClass} from '../../dev/stand_ins/error_classes';
import {createMemoryLibraryFiles} from '../fakes/memory_library_files';
import {createAndroidDevice} from '../fakes/native/android_device';
import {createIosDevice} from '../fakes/native/ios_device';

export const INITIAL_FILES = {
  'Plan.md': 'long sentence',
  'Novel/One.md': 'one',
  'Novel/Part/Two.md': 'two',
  'Journal/Day.md': 'day',
  '.hidden': '',
};

function createMemoryStorage() {
  const libraryFiles = createMemoryLibraryFiles(INITIAL_FILES);
  return {
    libraryFiles,
    library: {rootUri: 'memory', bookmark: 'bookmark'},
    files: libraryFiles,
    removeRoot: () => libraryFiles.setAccessible(false),
  };
}

function createDeviceStorage(createDevice) {
  const {createLibraryFiles, library, files, state} =
    createDevice(INITIAL_FILES);
  return {
    libraryFiles: createLibraryFiles(),
    library,
    files,
    removeRoot: () => Object.assign(state, {isRootPresent: false}),
  };
}

// The preview restores the server's errors on the browser's side.
function createPreviewLibraryFiles() {
  const diskFiles = createDiskLibraryFiles();
  return new Proxy(diskFiles, {
    get:
      (target, method) =>
      (...parameters) =>
        diskFiles[method](...parameters).catch(error => {
          throw restoreErrorClass(error);
        }),
  });
}

function createDiskStorage() {
  const rootUri = fs.mkdtempSync(nodePath.join(os.tmpdir(), 'deckle-'));
  const resolvePath = path => nodePath.join(rootUri, path);
  const files = {
    setFile(path, content, {modifiedAt = Date.now()} = {}) {
      fs.mkdirSync(nodePath.dirname(resolvePath(path)), {recursive: true});
      fs.writeFileSync(resolvePath(path), content);
      fs.utimesSync(resolvePath(path), new Date(), new Date(modifiedAt));
    },
    getFileText: path => fs.readFileSync(resolvePath(path), 'utf8'),
    listFilePaths: () =>
      fs
        .readdirSync(rootUri, {recursive: true})
        .filter(path => fs.statSync(resolvePath(path)).isFile())
        .sort(),
  };
  Object.entries(INITIAL_FILES).forEach(entry => files.setFile(...entry));
  return {
    libraryFiles: createPreviewLibraryFiles(),
    library: {rootUri, bookmark: 'bookmark'},
    files,
    removeRoot: () => fs.rmSync(rootUri, {recursive: true, force: true}),
  };
}

// Each implementation of LibraryFiles as [name, createStorage]. A storage is
// {libraryFiles, library, files, removeRoot}, and starts with INITIAL_FILES.
export const STORAGES = [
  ['memory', createMemoryStorage],
  ['iOS', () => createDeviceStorage(createIosDevice)],
  ['Android', () => createDeviceStorage(createAndroidDevice)],
  ['disk', createDiskStorage],
];
