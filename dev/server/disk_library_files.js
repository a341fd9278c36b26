// The `libraryFiles` service on a directory of this computer. File calls are
// synchronous, so no other request runs between a check and its write.
const crypto = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');
const {createDirectoryWatcher} = require('./directory_watcher');
const {
  isInsideDirectory,
  resolveEntryPath,
  resolveTargetPath,
} = require('./library_paths');
const {readIfAvailable} = require('./read_if_available');
const {createServiceError} = require('./service_error');

const ERROR_NAMES_BY_CODE = {
  EEXIST: 'FileExists',
  ENOENT: 'FileNotFound',
  ENOTDIR: 'FileNotFound',
};

function isDirectoryAccessible(directory) {
  return Boolean(
    readIfAvailable(() => {
      fs.accessSync(directory, fs.constants.R_OK);
      return fs.statSync(directory).isDirectory();
    }),
  );
}

function getModifiedAt(absolutePath) {
  return Math.round(fs.statSync(absolutePath).mtimeMs);
}

// A symbolic link is listed only if its target is a file in the library; a link
// to a directory could form a cycle.
function getEntryStats(rootDirectory, absolutePath) {
  const stats = fs.lstatSync(absolutePath);
  if (!stats.isSymbolicLink()) {
    return stats.isFile() || stats.isDirectory() ? stats : undefined;
  }
  const targetPath = fs.realpathSync.native(absolutePath);
  const targetStats = fs.statSync(targetPath);
  return isInsideDirectory(rootDirectory, targetPath) && targetStats.isFile()
    ? targetStats
    : undefined;
}

function describeEntry(name, stats) {
  return {
    name,
    isDirectory: stats.isDirectory(),
    size: stats.isDirectory() ? 0 : stats.size,
    modifiedAt: Math.round(stats.mtimeMs),
    // A copy keeps its modification time and gets a later birth time.
    createdAt: Math.round(Math.min(stats.birthtimeMs, stats.mtimeMs)) || null,
    isDownloaded: true,
  };
}

function replaceAtomically(filePath, bytes) {
  const temporaryPath = path.join(
    path.dirname(filePath),
    `.${crypto.randomUUID()}.tmp`,
  );
  try {
    fs.accessSync(filePath, fs.constants.W_OK);
    fs.writeFileSync(temporaryPath, bytes, {flag: 'wx', flush: true});
    fs.chmodSync(temporaryPath, fs.statSync(filePath).mode);
    fs.renameSync(temporaryPath, filePath);
  } finally {
    fs.rmSync(temporaryPath, {force: true});
  }
}

// On a case-insensitive disk, the destination of a case-only rename is the source.
function isDestinationOccupied(sourcePath, destinationPath) {
  const sourceStats = fs.lstatSync(sourcePath);
  const destinationStats = fs.lstatSync(destinationPath, {
    throwIfNoEntry: false,
  });
  const isCaseOnlyRename =
    destinationStats?.ino === sourceStats.ino &&
    sourcePath.toLowerCase() === destinationPath.toLowerCase();
  return Boolean(destinationStats) && !isCaseOnlyRename;
}

function createDiskLibraryFiles() {
  const listeners = new Set();
  let rootDirectory = null;
  let watcher = null;

  function restartWatcher() {
    watcher?.close();
    watcher =
      rootDirectory && listeners.size > 0
        ? createDirectoryWatcher(rootDirectory, () =>
            listeners.forEach(listener => listener()),
          )
        : null;
  }

  async function runOperation(operationName, relativePath, performOperation) {
    const context = `${operationName} failed: path=${relativePath}`;
    if (!rootDirectory || !isDirectoryAccessible(rootDirectory)) {
      throw createServiceError(
        'FolderAccess',
        `${context} rootUri=${rootDirectory}`,
      );
    }
    try {
      return performOperation();
    } catch (error) {
      const name = ERROR_NAMES_BY_CODE[error.code];
      throw name
        ? createServiceError(name, `${context} code=${error.code}`)
        : error;
    }
  }

  return {
    hasTrash: false,
    forbiddenNameCharacters: '',

    async openLibrary({rootUri, bookmark}) {
      const isAccessible =
        path.isAbsolute(rootUri) && isDirectoryAccessible(rootUri);
      rootDirectory = isAccessible ? fs.realpathSync.native(rootUri) : null;
      restartWatcher();
      if (!isAccessible) {
        throw createServiceError(
          'FolderAccess',
          `openLibrary failed: rootUri=${rootUri}`,
        );
      }
      return {bookmark};
    },

    async closeLibrary() {
      rootDirectory = null;
      restartWatcher();
    },

    listDirectory: relativePath =>
      runOperation('listDirectory', relativePath, () => {
        const directory = resolveTargetPath(rootDirectory, relativePath);
        return fs.readdirSync(directory).flatMap(name => {
          const stats = readIfAvailable(() =>
            getEntryStats(rootDirectory, path.join(directory, name)),
          );
          return stats ? [describeEntry(name, stats)] : [];
        });
      }),

    readFile: (relativePath, {maxSize = Infinity} = {}) =>
      runOperation('readFile', relativePath, () => {
        const filePath = resolveTargetPath(rootDirectory, relativePath);
        const {size, mtimeMs} = fs.statSync(filePath);
        if (size > maxSize) {
          throw createServiceError(
            'FileTooLarge',
            `readFile refused: path=${relativePath} size=${size} maxSize=${maxSize}`,
            {path: relativePath, size, maxSize},
          );
        }
        return {
          bytes: new Uint8Array(fs.readFileSync(filePath)),
          modifiedAt: Math.round(mtimeMs),
        };
      }),

    createFile: (relativePath, bytes) =>
      runOperation('createFile', relativePath, () => {
        const filePath = resolveEntryPath(rootDirectory, relativePath);
        fs.writeFileSync(filePath, bytes, {flag: 'wx'});
        watcher?.ignoreChange(filePath);
        return {modifiedAt: getModifiedAt(filePath)};
      }),

    replaceFile: (relativePath, bytes, previousFile) =>
      runOperation('replaceFile', relativePath, () => {
        const filePath = resolveTargetPath(rootDirectory, relativePath);
        if (!fs.readFileSync(filePath).equals(previousFile.bytes)) {
          throw createServiceError(
            'WriteConflict',
            `replaceFile refused: path=${relativePath} differs from previousFile`,
          );
        }
        replaceAtomically(filePath, bytes);
        watcher?.ignoreChange(filePath);
        return {modifiedAt: getModifiedAt(filePath)};
      }),

    createDirectory: relativePath =>
      runOperation('createDirectory', relativePath, () => {
        const directory = resolveEntryPath(rootDirectory, relativePath);
        fs.mkdirSync(directory);
        watcher?.ignoreChange(directory);
      }),

    moveItem: (fromPath, toPath) =>
      runOperation('moveItem', fromPath, () => {
        const sourcePath = resolveEntryPath(rootDirectory, fromPath);
        const destinationPath = resolveEntryPath(rootDirectory, toPath);
        if (isDestinationOccupied(sourcePath, destinationPath)) {
          throw createServiceError(
            'FileExists',
            `moveItem refused: toPath=${toPath} exists`,
          );
        }
        fs.renameSync(sourcePath, destinationPath);
        watcher?.ignoreChange(sourcePath);
        watcher?.ignoreChange(destinationPath);
      }),

    deleteItem: relativePath =>
      runOperation('deleteItem', relativePath, () => {
        const absolutePath = resolveEntryPath(rootDirectory, relativePath);
        fs.rmSync(absolutePath, {recursive: true});
        watcher?.ignoreChange(absolutePath);
      }),

    watchLibrary(listener) {
      listeners.add(listener);
      restartWatcher();
      return () => {
        listeners.delete(listener);
        restartWatcher();
      };
    },
  };
}

module.exports = {createDiskLibraryFiles};
