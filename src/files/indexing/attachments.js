import {
  getComparisonKey,
  getFileName,
  getParentPath,
  getRelativePath,
} from '../../utils/paths';

const IMAGE_EXTENSION_PATTERN = /\.(png|jpe?g|gif|webp|svg|bmp|avif|heic)$/i;

export function isImagePath(path) {
  return IMAGE_EXTENSION_PATTERN.test(path);
}

// Resolves the name in `![[name.png]]`, which may include directories, to the
// image with the shortest relative path from the sheet.
export function createAttachmentFinder(imagePaths) {
  const pathsByName = new Map();
  for (const path of imagePaths) {
    const key = getComparisonKey(getFileName(path));
    if (!pathsByName.has(key)) {
      pathsByName.set(key, []);
    }
    pathsByName.get(key).push(path);
  }

  return function findAttachment(fileName, fromPath) {
    const key = getComparisonKey(fileName);
    const getDistance = path =>
      getRelativePath(getParentPath(fromPath), path).split('/').length;
    const [nearestPath] = (pathsByName.get(getFileName(key)) ?? [])
      .filter(path => `/${getComparisonKey(path)}`.endsWith(`/${key}`))
      .sort((first, second) => getDistance(first) - getDistance(second));
    return nearestPath ?? null;
  };
}
