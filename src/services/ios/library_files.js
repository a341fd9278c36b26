import {fromBase64, toBase64} from '@exodus/bytes/base64.js';
import {
  FileExists,
  FileNotFound,
  FileTooLarge,
  FolderAccess,
  WriteConflict,
} from '../../files/errors';

const CHANGE_EVENT = 'libraryChange';
const PLACEHOLDER_PATTERN = /^\.(.+)\.icloud$/;
const ERROR_CLASSES_BY_CODE = {
  FOLDER_ACCESS: FolderAccess,
  FILE_NOT_FOUND: FileNotFound,
  FILE_EXISTS: FileExists,
  WRITE_CONFLICT: WriteConflict,
};

// Foundation decomposes the names that it creates, and the file system finds
// either form. Composing them makes a new file list under the name it was given.
function describeEntry(entry) {
  const name = entry.name.normalize('NFC');
  const logicalName = PLACEHOLDER_PATTERN.exec(name)?.[1];
  return {
    name: logicalName ?? name,
    isDirectory: entry.isDirectory,
    size: logicalName || entry.isDirectory ? 0 : entry.size,
    modifiedAt: entry.modifiedAt,
    createdAt: entry.createdAt,
    isDownloaded: !logicalName && entry.isDownloaded,
  };
}

// A file and its placeholder coexist briefly at the end of a download.
function removeStalePlaceholders(entries) {
  const downloadedNames = new Set(
    entries.filter(entry => entry.isDownloaded).map(entry => entry.name),
  );
  return entries.filter(
    entry => entry.isDownloaded || !downloadedNames.has(entry.name),
  );
}

// `nativeModule` is ios/Deckle/LibraryDirectory.m and `eventEmitter` its events.
export function createIosLibraryFiles({nativeModule, eventEmitter}) {
  async function callNative(method, path, ...parameters) {
    try {
      return await nativeModule[method](path, ...parameters);
    } catch (error) {
      const ErrorClass = ERROR_CLASSES_BY_CODE[error.code];
      throw ErrorClass
        ? new ErrorClass(`${method} failed: ${error.message}`)
        : error;
    }
  }

  return {
    hasTrash: true,
    forbiddenNameCharacters: '',

    openLibrary: async ({bookmark}) => ({
      bookmark: await callNative('openLibrary', bookmark),
    }),

    async closeLibrary() {
      await nativeModule.closeLibrary();
    },

    async listDirectory(path) {
      const entries = await callNative('listDirectory', path);
      return removeStalePlaceholders(entries.map(describeEntry));
    },

    async readFile(path, {maxSize = Number.MAX_SAFE_INTEGER} = {}) {
      const {base64, size, modifiedAt} = await callNative(
        'readFile',
        path,
        maxSize,
      );
      if (size > maxSize) {
        throw new FileTooLarge({path, size, maxSize});
      }
      return {bytes: fromBase64(base64), modifiedAt};
    },

    createFile: (path, bytes) =>
      callNative('createFile', path, toBase64(bytes)),

    // Compares content, because sync tools preserve modification dates.
    replaceFile: (path, bytes, previousFile) =>
      callNative(
        'replaceFile',
        path,
        toBase64(bytes),
        toBase64(previousFile.bytes),
      ),

    async createDirectory(path) {
      await callNative('createDirectory', path);
    },

    async moveItem(fromPath, toPath) {
      await callNative('moveItem', fromPath, toPath);
    },

    async deleteItem(path) {
      if (path === '') {
        throw new Error('deleteItem refused: path is the library root');
      }
      await callNative('trashItem', path);
    },

    watchLibrary(listener) {
      const subscription = eventEmitter.addListener(CHANGE_EVENT, () =>
        listener(),
      );
      return () => subscription.remove();
    },
  };
}
