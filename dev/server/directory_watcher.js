const fs = require('node:fs');
const path = require('node:path');
const {readIfAvailable} = require('./read_if_available');

const NOTIFICATION_DELAY_MS = 100;

function getSignature(absolutePath) {
  const stats = readIfAvailable(() => fs.lstatSync(absolutePath));
  if (!stats) {
    return 'missing';
  }
  // A directory's times change with its entries, which are reported separately.
  return stats.isDirectory()
    ? `${stats.ino}`
    : `${stats.ino}:${stats.size}:${stats.ctimeMs}`;
}

// Calls `listener` after changes under `rootDirectory` other than those passed to
// `ignoreChange`. It watches each directory, because on Linux Node's recursive
// mode takes one watch per file.
function createDirectoryWatcher(rootDirectory, listener) {
  const ignoredSignatures = new Map();
  const changedPaths = new Set();
  const watchers = new Map();
  let timer = null;

  function closeWatchers(directory) {
    for (const [watchedDirectory, watcher] of watchers) {
      if (`${watchedDirectory}${path.sep}`.startsWith(directory + path.sep)) {
        watcher.close();
        watchers.delete(watchedDirectory);
      }
    }
  }

  function isExternalChange(absolutePath) {
    if (ignoredSignatures.get(absolutePath) === getSignature(absolutePath)) {
      return false;
    }
    const parentDirectory = path.dirname(absolutePath);
    return fs.existsSync(parentDirectory) || isExternalChange(parentDirectory);
  }

  function processChanges() {
    const absolutePaths = [...changedPaths];
    changedPaths.clear();
    timer = null;
    for (const absolutePath of absolutePaths) {
      if (watchers.has(absolutePath)) {
        closeWatchers(absolutePath);
      }
      if (readIfAvailable(() => fs.lstatSync(absolutePath).isDirectory())) {
        watchDirectory(absolutePath);
      }
    }
    if (absolutePaths.some(isExternalChange)) {
      listener();
    }
  }

  function recordChange(directory, name) {
    if (!name?.startsWith('.')) {
      // A moved or deleted directory reports its own name.
      const isPresent = name && fs.existsSync(directory);
      changedPaths.add(isPresent ? path.join(directory, name) : directory);
      timer ??= setTimeout(processChanges, NOTIFICATION_DELAY_MS);
    }
  }

  function watchDirectory(directory) {
    readIfAvailable(() => {
      const watcher = fs.watch(directory, {persistent: false});
      watchers.set(directory, watcher);
      watcher.on('change', (eventType, name) => recordChange(directory, name));
      watcher.on('error', () => recordChange(directory, null));
      fs.readdirSync(directory, {withFileTypes: true})
        .filter(entry => entry.isDirectory() && !entry.name.startsWith('.'))
        .forEach(entry => watchDirectory(path.join(directory, entry.name)));
    });
  }

  watchDirectory(rootDirectory);

  return {
    ignoreChange(absolutePath) {
      ignoredSignatures.set(absolutePath, getSignature(absolutePath));
    },

    close() {
      clearTimeout(timer);
      closeWatchers(rootDirectory);
    },
  };
}

module.exports = {createDirectoryWatcher};
