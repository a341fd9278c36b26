import {
  ASSETS_DIRECTORY_NAME,
  getExtension,
  getFileName,
  getParentPath,
  joinPath,
} from '../../utils/paths';
import {createDirectories, createNumberedFile} from '../file_names';

const MAX_BASE_NAME_LENGTH = 50;

// Invalid on at least one file system that a library may be synced to.
const UNPORTABLE_CHARACTER_PATTERN = /[\\/:*?"<>|\p{Cc}]/gu;

function getPortableBaseName(fileName) {
  const stem = fileName.slice(
    0,
    fileName.length - getExtension(fileName).length,
  );
  const characters = [
    ...stem.replace(UNPORTABLE_CHARACTER_PATTERN, '-').replace(/^\.+/, ''),
  ];
  return characters.slice(0, MAX_BASE_NAME_LENGTH).join('').trim() || 'picture';
}

export function getAssetsPath(sheetPath) {
  return joinPath(getParentPath(sheetPath), ASSETS_DIRECTORY_NAME);
}

// Copies an image into `assets/` beside the sheet, under a name that is not in
// use. Resolves to {relativePath, alt}.
export async function importImage(
  libraryFiles,
  {sheetPath, fileName, extension, bytes},
) {
  const directoryPath = getAssetsPath(sheetPath);
  const baseName = getPortableBaseName(fileName);
  await createDirectories(libraryFiles, directoryPath);
  const {path} = await createNumberedFile(libraryFiles, {
    directoryPath,
    getFileName: number =>
      number === 1 ? baseName + extension : `${baseName}-${number}${extension}`,
    bytes,
  });
  return {
    relativePath: joinPath(ASSETS_DIRECTORY_NAME, getFileName(path)),
    alt: baseName,
  };
}
