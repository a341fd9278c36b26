import {resolveImageSource} from '../../markdown/images';
import {findImageSources} from '../../markdown/rewrites';
import {areBytesEqual} from '../../utils/bytes';
import {MAX_IMAGE_SIZE} from '../../utils/limits';
import {
  getExtension,
  getFileName,
  getParentPath,
  joinPath,
} from '../../utils/paths';
import {FileNotFound, FileTooLarge} from '../errors';
import {getAssetsPath, importImage} from '../images/import_image';

// Resolves to null for an image that is missing or too large.
async function readImageBytes(libraryFiles, path) {
  try {
    return (await libraryFiles.readFile(path, {maxSize: MAX_IMAGE_SIZE})).bytes;
  } catch (error) {
    if (error instanceof FileNotFound || error instanceof FileTooLarge) {
      return null;
    }
    throw error;
  }
}

// Resolves to the path of the copy. An identical file of that name is reused.
async function copyImage(libraryFiles, {fileName, bytes, sheetPath}) {
  const path = joinPath(getAssetsPath(sheetPath), fileName);
  const existingBytes = await readImageBytes(libraryFiles, path);
  if (existingBytes !== null && areBytesEqual(existingBytes, bytes)) {
    return path;
  }
  const {relativePath} = await importImage(libraryFiles, {
    sheetPath,
    fileName,
    extension: getExtension(fileName),
    bytes,
  });
  return joinPath(getParentPath(sheetPath), relativePath);
}

// Copies the images that `text` shows from the assets directory beside fromPath
// to the one beside toPath, so that deleting the former group leaves them. The
// originals stay, as other sheets may show them. Resolves to a Map from each
// copied image's source to the path of its copy.
export async function copySheetImages(
  libraryFiles,
  {text, fromPath, toPath, task},
) {
  const copyPaths = new Map();
  for (const {syntax, source} of findImageSources(text)) {
    const {path = ''} = resolveImageSource(source, fromPath);
    const shouldCopy =
      syntax !== 'wiki' &&
      getParentPath(path) === getAssetsPath(fromPath) &&
      !copyPaths.has(source) &&
      !task.isCancelled;
    const bytes = shouldCopy ? await readImageBytes(libraryFiles, path) : null;
    if (bytes !== null) {
      const copyPath = await copyImage(libraryFiles, {
        fileName: getFileName(path),
        bytes,
        sheetPath: toPath,
      });
      copyPaths.set(source, copyPath);
    }
  }
  return copyPaths;
}
