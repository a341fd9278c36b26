// Paths are relative to the library root, which is '', and separated by '/'.

// Where the images of a directory's sheets are kept.
export const ASSETS_DIRECTORY_NAME = 'assets';

const SHEET_EXTENSION_PATTERN = /\.(md|markdown)$/i;

export function joinPath(directoryPath, name) {
  return directoryPath === '' ? name : `${directoryPath}/${name}`;
}

export function getParentPath(path) {
  return path.slice(0, Math.max(path.lastIndexOf('/'), 0));
}

export function getFileName(path) {
  return path.slice(path.lastIndexOf('/') + 1);
}

// Includes the dot; '' for a name without an extension.
export function getExtension(path) {
  const fileName = getFileName(path);
  const dotIndex = fileName.lastIndexOf('.');
  return dotIndex > 0 ? fileName.slice(dotIndex) : '';
}

export function isSheetPath(path) {
  return SHEET_EXTENSION_PATTERN.test(path);
}

export function removeSheetExtension(path) {
  return path.replace(SHEET_EXTENSION_PATTERN, '');
}

export function getSheetName(path) {
  return removeSheetExtension(getFileName(path));
}

export function isPathWithin(path, ancestorPath) {
  return (
    ancestorPath === '' ||
    path === ancestorPath ||
    path.startsWith(`${ancestorPath}/`)
  );
}

// Where `path` is after the item at `fromPath` has moved to `toPath`.
export function getMovedPath(path, fromPath, toPath) {
  return isPathWithin(path, fromPath)
    ? toPath + path.slice(fromPath.length)
    : path;
}

// A leading '/' starts at the library root. Returns null for a path outside it.
export function resolveRelativePath(directoryPath, relativePath) {
  const startsAtRoot = directoryPath === '' || relativePath.startsWith('/');
  const segments = startsAtRoot ? [] : directoryPath.split('/');
  for (const segment of relativePath.split('/')) {
    if (segment === '..') {
      if (segments.length === 0) {
        return null;
      }
      segments.pop();
    } else if (segment !== '' && segment !== '.') {
      segments.push(segment);
    }
  }
  return segments.join('/');
}

export function getRelativePath(directoryPath, targetPath) {
  const fromSegments = directoryPath === '' ? [] : directoryPath.split('/');
  const toSegments = targetPath.split('/');
  while (toSegments.length > 1 && fromSegments[0] === toSegments[0]) {
    fromSegments.shift();
    toSegments.shift();
  }
  return [...fromSegments.map(() => '..'), ...toSegments].join('/');
}

// Names, paths and tags are equal regardless of case and normalization form.
export function getComparisonKey(text) {
  return text.normalize('NFC').toLowerCase();
}
