import {
  FileExists,
  FileNotFound,
  FileTooLarge,
  FolderAccess,
  WriteConflict,
} from '../../src/files/errors';
import {areBytesEqual} from '../../src/utils/bytes';
import {getParentPath} from '../../src/utils/paths';
import {createMemoryFileTree} from './memory_file_tree';

// `initialFiles` maps paths to strings or bytes. The library is initially open.
export function createMemoryLibraryFiles(initialFiles = {}) {
  const tree = createMemoryFileTree(initialFiles);
  const listeners = new Set();
  const calls = [];
  let isAccessible = true;
  let isOpen = true;
  let interceptor = null;

  async function startCall(method, path) {
    calls.push({method, path});
    await interceptor?.({method, path});
    if (!isAccessible || (!isOpen && method !== 'openLibrary')) {
      throw new FolderAccess(`${method} failed: path=${path}`);
    }
  }

  function requireItem(path) {
    const item = tree.getItem(path);
    if (!item) {
      throw new FileNotFound(`No item at path=${path}`);
    }
    return item;
  }

  function requireFile(path) {
    const item = requireItem(path);
    if (item.isDirectory) {
      throw new Error(`Expected a file at path=${path}`);
    }
    return item;
  }

  function requireDirectory(path) {
    if (!requireItem(path).isDirectory) {
      throw new FileNotFound(`No directory at path=${path}`);
    }
  }

  function requireFreePath(path) {
    requireDirectory(getParentPath(path));
    if (tree.getItem(path)) {
      throw new FileExists(`An item exists at path=${path}`);
    }
  }

  return {
    hasTrash: false,
    forbiddenNameCharacters: '',

    async openLibrary({bookmark}) {
      await startCall('openLibrary', '');
      isOpen = true;
      return {bookmark};
    },

    async closeLibrary() {
      isOpen = false;
    },

    async listDirectory(path) {
      await startCall('listDirectory', path);
      requireDirectory(path);
      return tree.listChildren(path).map(item => ({
        name: item.name,
        isDirectory: item.isDirectory,
        size: item.isDirectory ? 0 : item.bytes.length,
        modifiedAt: item.modifiedAt,
        createdAt: item.createdAt,
        isDownloaded: item.isDownloaded,
      }));
    },

    async readFile(path, {maxSize = Infinity} = {}) {
      await startCall('readFile', path);
      const file = requireFile(path);
      if (file.bytes.length > maxSize) {
        throw new FileTooLarge({path, size: file.bytes.length, maxSize});
      }
      file.isDownloaded = true;
      return {bytes: file.bytes.slice(), modifiedAt: file.modifiedAt};
    },

    async createFile(path, bytes) {
      await startCall('createFile', path);
      requireFreePath(path);
      return {modifiedAt: tree.setFile(path, bytes).modifiedAt};
    },

    async replaceFile(path, bytes, previousFile) {
      await startCall('replaceFile', path);
      if (!areBytesEqual(requireFile(path).bytes, previousFile.bytes)) {
        throw new WriteConflict(`replaceFile refused: path=${path}`);
      }
      return {modifiedAt: tree.setFile(path, bytes).modifiedAt};
    },

    async createDirectory(path) {
      await startCall('createDirectory', path);
      requireFreePath(path);
      tree.setDirectory(path);
    },

    async moveItem(fromPath, toPath) {
      await startCall('moveItem', fromPath);
      if (requireItem(fromPath) !== tree.getItem(toPath)) {
        requireFreePath(toPath);
      }
      if (toPath.startsWith(`${fromPath}/`)) {
        throw new Error(`toPath=${toPath} is inside fromPath=${fromPath}`);
      }
      tree.moveItem(fromPath, toPath);
    },

    async deleteItem(path) {
      await startCall('deleteItem', path);
      if (path === '') {
        throw new Error('deleteItem refused: path is the library root');
      }
      requireItem(path);
      tree.removeItem(path);
    },

    watchLibrary(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    // Synchronous controls, which stand for other apps and for the system.
    calls,
    setFile: tree.setFile,
    setDirectory: tree.setDirectory,
    removeItem: tree.removeItem,
    getFileText: tree.getFileText,
    getFileBytes: tree.getFileBytes,
    listFilePaths: tree.listFilePaths,

    setPlaceholder(path, content) {
      tree.setFile(path, content).isDownloaded = false;
    },

    setAccessible(nextIsAccessible) {
      isAccessible = nextIsAccessible;
    },

    emitChange() {
      listeners.forEach(listener => listener());
    },

    setInterceptor(nextInterceptor) {
      interceptor = nextInterceptor;
    },
  };
}
