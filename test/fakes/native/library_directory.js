import {areBytesEqual} from '../../../src/utils/bytes';
import {getFileName, getParentPath, joinPath} from '../../../src/utils/paths';
import {createNativeError} from './native_error';

export const IOS_ROOT_URI = 'file:///private/var/mobile/Library/Notes/';
export const IOS_BOOKMARK = 'Ym9va21hcms=';
export const RENEWED_IOS_BOOKMARK = 'cmVuZXdlZA==';

// Foundation decomposes the names that it hands to the file system.
function decomposeName(path) {
  return joinPath(getParentPath(path), getFileName(path).normalize('NFD'));
}

// Files that are not downloaded appear as `.Name.icloud`.
function describeItem(item) {
  return {
    name: item.isDownloaded ? item.name : `.${item.name}.icloud`,
    isDirectory: item.isDirectory,
    size: item.isDirectory ? 0 : item.bytes.length,
    modifiedAt: item.modifiedAt,
    createdAt: item.createdAt,
    isDownloaded: true,
  };
}

// ios/Deckle/LibraryDirectory.m, method for method.
export function createFakeLibraryDirectory(tree) {
  const state = {
    isOpen: false,
    isRootPresent: true,
    isBookmarkStale: false,
    trashedPaths: [],
  };

  function requireItem(path) {
    if (!state.isOpen || !state.isRootPresent) {
      throw createNativeError('FOLDER_ACCESS', `path=${path}`);
    }
    const item = tree.getItem(path);
    if (!item) {
      throw createNativeError('FILE_NOT_FOUND', `path=${path}`);
    }
    return item;
  }

  function requireFreePath(path) {
    requireItem(getParentPath(path));
    if (tree.getItem(path)) {
      throw createNativeError('FILE_EXISTS', `path=${path}`);
    }
  }

  function writeFile(path, base64) {
    const {modifiedAt} = tree.setFile(
      decomposeName(path),
      Buffer.from(base64, 'base64'),
    );
    return {modifiedAt};
  }

  const nativeModule = {
    addListener() {},
    removeListeners() {},

    async openLibrary(bookmark) {
      state.isOpen =
        state.isRootPresent &&
        [IOS_BOOKMARK, RENEWED_IOS_BOOKMARK].includes(bookmark);
      requireItem('');
      return state.isBookmarkStale ? RENEWED_IOS_BOOKMARK : bookmark;
    },

    async closeLibrary() {
      state.isOpen = false;
    },

    async listDirectory(path) {
      requireItem(path);
      return tree.listChildren(path).map(describeItem);
    },

    async readFile(path, maxSize) {
      if (!Number.isFinite(maxSize)) {
        throw new TypeError(`The bridge takes finite numbers: ${maxSize}`);
      }
      const file = requireItem(path);
      const size = file.bytes.length;
      file.isDownloaded = true;
      return size > maxSize
        ? {size}
        : {
            size,
            modifiedAt: file.modifiedAt,
            base64: Buffer.from(file.bytes).toString('base64'),
          };
    },

    async createFile(path, base64) {
      requireFreePath(path);
      return writeFile(path, base64);
    },

    async replaceFile(path, base64, expectedBase64) {
      const expectedBytes = Buffer.from(expectedBase64, 'base64');
      if (!areBytesEqual(requireItem(path).bytes, expectedBytes)) {
        throw createNativeError('WRITE_CONFLICT', `path=${path}`);
      }
      return writeFile(path, base64);
    },

    async createDirectory(path) {
      requireFreePath(path);
      tree.setDirectory(decomposeName(path));
    },

    async moveItem(fromPath, toPath) {
      if (requireItem(fromPath) !== tree.getItem(toPath)) {
        requireFreePath(toPath);
      }
      if (toPath.startsWith(`${fromPath}/`)) {
        throw createNativeError('IO_ERROR', `path=${fromPath}`);
      }
      tree.moveItem(fromPath, decomposeName(toPath));
    },

    async trashItem(path) {
      requireItem(path);
      tree.removeItem(path);
      state.trashedPaths.push(path);
    },
  };
  return {nativeModule, state};
}
