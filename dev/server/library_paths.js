const fs = require('node:fs');
const path = require('node:path');

function isInsideDirectory(directory, absolutePath) {
  return `${absolutePath}${path.sep}`.startsWith(
    path.join(directory, path.sep),
  );
}

function createOutsideRootError(relativePath) {
  return new Error(`Path is outside the library: path=${relativePath}`);
}

// Resolves every segment but the last, which may be missing or a symbolic link.
// `rootDirectory` is a real path.
function resolveEntryPath(rootDirectory, relativePath) {
  const segments = relativePath.split('/');
  if (segments.some(segment => ['', '.', '..'].includes(segment))) {
    throw createOutsideRootError(relativePath);
  }
  const absolutePath = path.join(rootDirectory, ...segments);
  const parentDirectory = fs.realpathSync.native(path.dirname(absolutePath));
  if (!isInsideDirectory(rootDirectory, parentDirectory)) {
    throw createOutsideRootError(relativePath);
  }
  return path.join(parentDirectory, path.basename(absolutePath));
}

// Resolves every segment, so the path must exist.
function resolveTargetPath(rootDirectory, relativePath) {
  if (relativePath === '') {
    return rootDirectory;
  }
  const targetPath = fs.realpathSync.native(
    resolveEntryPath(rootDirectory, relativePath),
  );
  if (!isInsideDirectory(rootDirectory, targetPath)) {
    throw createOutsideRootError(relativePath);
  }
  return targetPath;
}

function joinFileName(directory, fileName) {
  if (
    ['', '.', '..'].includes(fileName) ||
    path.basename(fileName) !== fileName
  ) {
    throw new Error(
      `Expected a name without directories: fileName=${fileName}`,
    );
  }
  return path.join(directory, fileName);
}

module.exports = {
  isInsideDirectory,
  joinFileName,
  resolveEntryPath,
  resolveTargetPath,
};
