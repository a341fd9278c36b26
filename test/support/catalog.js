import {when} from 'mobx';
import {decodeSheet} from '../../src/files/text_encoding';
import Catalog from '../../src/stores/Catalog';
import {createMemoryLibraryFiles} from '../fakes/memory_library_files';
import {createMemorySqlite} from '../fakes/memory_sqlite';

const cleanups = [];

afterEach(() => {
  cleanups
    .splice(0)
    .reverse()
    .forEach(runCleanup => runCleanup());
});

// An open, unscanned catalog over `files`, a map of paths to contents.
export async function openTestCatalog(files) {
  const sqlite = createMemorySqlite();
  const database = await sqlite.openConnection('test.db');
  const libraryFiles = createMemoryLibraryFiles(files);
  const catalog = Catalog.create({}, {libraryFiles});
  const removedSheets = [];
  const errors = [];
  cleanups.push(sqlite.releaseDatabases, catalog.closeCatalog);

  function reopenCatalog(libraryId = 'library') {
    return catalog.openCatalog({
      database,
      libraryId,
      onSheetsRemoved: async sheets => removedSheets.push(...sheets),
      onError: error => errors.push(error),
    });
  }

  // Writes the file and records it, as a save does.
  function saveSheet(path, text) {
    const {bytes, modifiedAt} = libraryFiles.setFile(path, text);
    return catalog.recordSheet({
      path,
      bytes,
      modifiedAt,
      ...decodeSheet(bytes),
    });
  }

  // Blocks the next call of `method` on `path` until `releaseCall` is called. The
  // call resolves to the library's state at the time of the call.
  function blockNextCall(method, path) {
    const callMethod = libraryFiles[method];
    return new Promise(resolveBlocked => {
      libraryFiles[method] = async (calledPath, options) => {
        const result = await callMethod(calledPath, options);
        if (calledPath === path) {
          libraryFiles[method] = callMethod;
          await new Promise(releaseCall => resolveBlocked({releaseCall}));
        }
        return result;
      };
    });
  }

  await reopenCatalog();
  return {
    catalog,
    database,
    libraryFiles,
    removedSheets,
    errors,
    reopenCatalog,
    saveSheet,
    blockNextCall,
    waitUntil: when,
    listPaths: () => catalog.sheets.map(sheet => sheet.path).sort(),
    listCalls: method =>
      libraryFiles.calls
        .filter(call => call.method === method)
        .map(call => call.path),
  };
}

export async function scanTestCatalog(files) {
  const context = await openTestCatalog(files);
  await context.catalog.scanLibrary();
  return context;
}
