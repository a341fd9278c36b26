import {getFileName, getParentPath, joinPath} from '../../../src/utils/paths';
import {createDocumentsProvider} from './documents_provider';
import {createNativeError} from './native_error';

export const ANDROID_ROOT_URI =
  'content://com.android.externalstorage.documents/tree/primary%3ANotes';
const DOCUMENT_URI_PREFIX = `${ANDROID_ROOT_URI}/document/primary%3ANotes`;

function parseUri(uri) {
  if (uri.startsWith(DOCUMENT_URI_PREFIX)) {
    const path = decodeURIComponent(uri.slice(DOCUMENT_URI_PREFIX.length));
    return {isDocumentUri: true, path: path.slice(1)};
  }
  // UriHelper.normalize drops everything from a colon on.
  const [path] = decodeURIComponent(uri.slice(ANDROID_ROOT_URI.length)).split(
    ':',
  );
  return {isDocumentUri: false, path: path.slice(1)};
}

// react-native-saf-x as patched, after EfficientDocumentHelper.java.
// `runStep(method, path)` is awaited before each effect.
export function createFakeSafX({tree, runStep}) {
  const provider = createDocumentsProvider(tree);
  const state = {
    grantedUris: [ANDROID_ROOT_URI],
    isRootPresent: true,
    hasOpaqueIds: false,
    // How many of the next reads return half the file, or listings nothing.
    shortReadCount: 0,
    emptyListingCount: 0,
    // Directory entries that the provider has enumerated.
    listedEntryCount: 0,
  };

  function isGranted() {
    return state.grantedUris.includes(ANDROID_ROOT_URI);
  }

  function listNames(path) {
    const names = tree.listChildren(path).map(item => item.name);
    state.listedEntryCount += names.length;
    return names;
  }

  // Lists every ancestor and compares names exactly.
  function traversePath(path, {createsDirectories}) {
    if (!isGranted()) {
      throw createNativeError('EPERM', 'Permission Denial');
    }
    if (!state.isRootPresent) {
      throw createNativeError('ENOENT', 'Missing root');
    }
    if (path === '') {
      return '';
    }
    const parentPath = traversePath(getParentPath(path), {createsDirectories});
    const name = getFileName(path);
    if (listNames(parentPath).includes(name)) {
      return joinPath(parentPath, name);
    }
    if (createsDirectories) {
      return provider.createDocument(parentPath, name, {isDirectory: true});
    }
    throw createNativeError('ENOENT', `Cannot traverse to ${path}`);
  }

  function resolveUri(uri, {createsDirectories = false} = {}) {
    const {isDocumentUri, path} = parseUri(uri);
    if (!isDocumentUri) {
      return traversePath(path, {createsDirectories});
    }
    const isAddressable = path === '' || !state.hasOpaqueIds;
    const isAccessible = isGranted() && state.isRootPresent && isAddressable;
    if (isAccessible && tree.getItem(path)) {
      return path;
    }
    throw createNativeError('ENOENT', `file does not exist at: ${uri}`);
  }

  function findPath(uri) {
    try {
      return resolveUri(uri);
    } catch (error) {
      if (error.code === 'ENOENT') {
        return null;
      }
      throw error;
    }
  }

  function createFile(uri, mimeType) {
    const {isDocumentUri, path} = parseUri(uri);
    if (findPath(uri) !== null) {
      throw createNativeError('EEXIST', 'a file or directory already exist');
    }
    if (isDocumentUri) {
      throw createNativeError('ENOENT', `file does not exist at: ${uri}`);
    }
    const parentPath = traversePath(getParentPath(path), {
      createsDirectories: true,
    });
    const name = getFileName(path);
    const createdPath = provider.createDocument(
      parentPath,
      mimeType ? name.split('.')[0] : name,
      {isDirectory: false},
    );
    if (state.hasOpaqueIds || getFileName(createdPath) !== name) {
      tree.removeItem(createdPath);
      throw createNativeError('EUNSPECIFIED', 'Name was not as expected');
    }
    return createdPath;
  }

  function readBytes(path) {
    if (tree.getItem(path).isDirectory) {
      throw createNativeError('ENOENT', 'open failed: EISDIR');
    }
    return Buffer.from(tree.getFileBytes(path));
  }

  // Truncates in place, so an interruption leaves part of the content. The open
  // file receives the rest even if it has been renamed or deleted since.
  async function writeBytes(path, bytes) {
    const file = tree.setFile(path, bytes.subarray(0, bytes.length / 2));
    await runStep('finishWrite', path);
    file.bytes = new Uint8Array(bytes);
  }

  async function transferFile(fromUri, toUri, options) {
    const fromPath = resolveUri(fromUri);
    const existingPath = findPath(toUri);
    if (existingPath !== null && !options?.replaceIfDestinationExists) {
      throw createNativeError('EEXIST', 'a document already exists');
    }
    const toPath = existingPath ?? createFile(toUri);
    await writeBytes(toPath, readBytes(fromPath));
    return provider.queryDocument(toPath);
  }

  const methods = {
    getPersistedUriPermissions: () => [...state.grantedUris],
    stat: uri => provider.queryDocument(resolveUri(uri)),
    createFile: (uri, options) =>
      provider.queryDocument(createFile(uri, options?.mimeType)),
    mkdir: uri =>
      provider.queryDocument(resolveUri(uri, {createsDirectories: true})),
    copyFile: transferFile,

    listFiles(uri) {
      const path = resolveUri(uri);
      if (state.emptyListingCount > 0) {
        state.emptyListingCount -= 1;
        return [];
      }
      return listNames(path).map(name =>
        provider.queryDocument(joinPath(path, name)),
      );
    },

    readFile(uri, {encoding = 'utf8'} = {}) {
      const bytes = readBytes(resolveUri(uri));
      if (state.shortReadCount > 0) {
        state.shortReadCount -= 1;
        return bytes.toString(encoding, 0, Math.floor(bytes.length / 2));
      }
      return bytes.toString(encoding);
    },

    async writeFile(uri, data, {encoding = 'utf8', mimeType} = {}) {
      const path = findPath(uri) ?? createFile(uri, mimeType);
      await writeBytes(path, Buffer.from(data, encoding));
    },

    rename(uri, name) {
      const newPath = provider.renameDocument(resolveUri(uri), name);
      if (getFileName(newPath) !== name) {
        throw createNativeError('EUNSPECIFIED', 'Failed to rename');
      }
      return provider.queryDocument(newPath);
    },

    unlink(uri) {
      const path = findPath(uri);
      if (path !== null) {
        tree.removeItem(path);
      }
      return true;
    },
  };

  const safX = Object.fromEntries(
    Object.entries(methods).map(([method, performMethod]) => [
      method,
      async (uri = ANDROID_ROOT_URI, ...parameters) => {
        await runStep(method, parseUri(uri).path);
        return performMethod(uri, ...parameters);
      },
    ]),
  );
  return {safX, state};
}
