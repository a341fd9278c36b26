import {fromBase64} from '@exodus/bytes/base64.js';
import {resolveImageSource} from '../../markdown/images';
import {MAX_IMAGE_SIZE} from '../../utils/limits';
import {getParentPath, resolveRelativePath} from '../../utils/paths';
import {FileNotFound, FileTooLarge} from '../errors';
import {detectImageType} from './image_type';

function describeImageBytes(bytes) {
  const size = bytes.length;
  const imageType = detectImageType(bytes);
  return imageType
    ? {status: 'loaded', bytes, mimeType: imageType.mimeType, size}
    : {status: 'unsupported', size};
}

function decodeEmbeddedImage(base64) {
  try {
    return describeImageBytes(fromBase64(base64));
  } catch (error) {
    if (error instanceof SyntaxError) {
      return {status: 'unsupported'};
    }
    throw error;
  }
}

async function readImageFile(libraryFiles, path) {
  try {
    const file = await libraryFiles.readFile(path, {maxSize: MAX_IMAGE_SIZE});
    return describeImageBytes(file.bytes);
  } catch (error) {
    if (error instanceof FileTooLarge) {
      return {status: 'tooLarge', size: error.size};
    }
    if (error instanceof FileNotFound) {
      return {status: 'missing'};
    }
    throw error;
  }
}

// A link may be typed in another normalization form than the name on disk.
async function readFirstExistingImage(libraryFiles, paths) {
  const spellings = paths
    .filter(Boolean)
    .flatMap(path => [path, path.normalize('NFC'), path.normalize('NFD')]);
  for (const path of new Set(spellings)) {
    const image = await readImageFile(libraryFiles, path);
    if (image.status !== 'missing') {
      return image;
    }
  }
  return {status: 'missing'};
}

// Resolves to {status, bytes, mimeType, size}. `status` is loaded, missing,
// remote, tooLarge or unsupported; a path outside the library is missing.
export async function loadImage({
  libraryFiles,
  sheetPath,
  source,
  isWikiEmbed,
  findAttachment,
}) {
  if (isWikiEmbed) {
    return readFirstExistingImage(libraryFiles, [
      resolveRelativePath(getParentPath(sheetPath), source),
      findAttachment(source, sheetPath),
    ]);
  }
  const target = resolveImageSource(source, sheetPath);
  switch (target.kind) {
    case 'local':
      return readFirstExistingImage(libraryFiles, [target.path]);
    case 'data':
      return decodeEmbeddedImage(target.base64);
    case 'remote':
      return {status: 'remote'};
    default:
      return {status: 'missing'};
  }
}
