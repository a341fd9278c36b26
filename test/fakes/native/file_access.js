import {createNativeError} from './native_error';

export const APP_DIRECTORIES = {
  CacheDir: '/app/cache',
  DocumentDir: '/app/files',
  LibraryDir: '/app/Library',
};

// A URI's path is decoded; anything else is taken as it is.
export function getTreePath(pathOrUri) {
  const path = pathOrUri.includes('://')
    ? decodeURIComponent(new URL(pathOrUri).pathname)
    : pathOrUri;
  return path.slice(1);
}

// react-native-file-access over `tree`, the app's private storage.
export function createFakeFileSystem(tree) {
  function requirePath(pathOrUri) {
    const path = getTreePath(pathOrUri);
    if (!tree.getItem(path)) {
      throw createNativeError('ERR', `No such file: ${pathOrUri}`);
    }
    return path;
  }

  function requireParent(path) {
    requirePath(path.slice(0, path.lastIndexOf('/')));
    return getTreePath(path);
  }

  return {
    exists: async path => Boolean(tree.getItem(getTreePath(path))),
    unlink: async path => tree.removeItem(requirePath(path)),
    mv: async (source, target) =>
      tree.moveItem(requirePath(source), requireParent(target)),
    readFile: async (path, encoding = 'utf8') =>
      Buffer.from(tree.getFileBytes(requirePath(path))).toString(encoding),

    async writeFile(path, data, encoding = 'utf8') {
      tree.setFile(requireParent(path), Buffer.from(data, encoding));
    },

    // Only Android rejects an existing directory.
    async mkdir(path) {
      if (tree.getItem(getTreePath(path))) {
        throw createNativeError('EEXIST', `'${path}' already exists.`);
      }
      tree.setDirectory(getTreePath(path));
      return path;
    },
  };
}
