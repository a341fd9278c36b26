// Whether a sheet or group may take a path. Each function gives the message to
// show, or null.
import {MAX_DIRECTORY_DEPTH} from '../../utils/limits';
import {
  ASSETS_DIRECTORY_NAME,
  getComparisonKey,
  getFileName,
  getMovedPath,
  getParentPath,
  isPathWithin,
  joinPath,
} from '../../utils/paths';
import {FileExists} from '../errors';
import {getNameProblem} from '../file_names';
import {assertSheetNameIsFree} from '../sheet_files';

export const SHEET_EXISTS_MESSAGE = 'A sheet with this name exists';
export const GROUP_EXISTS_MESSAGE = 'A group with this name exists';

export function getGroupNameProblem(name, libraryFiles) {
  // The Library hides an empty directory of this name.
  return getComparisonKey(name) === ASSETS_DIRECTORY_NAME
    ? `“${name}” is where pictures are kept. Choose another name`
    : getNameProblem(name, libraryFiles);
}

export function getDepthProblem(directoryPaths) {
  return directoryPaths.some(
    path => path.split('/').length > MAX_DIRECTORY_DEPTH,
  )
    ? `Groups can't be more than ${MAX_DIRECTORY_DEPTH} levels deep`
    : null;
}

export function getNestingProblem(directoryPaths, fromPath, toPath) {
  if (isPathWithin(getParentPath(toPath), fromPath)) {
    return "A group can't move into itself";
  }
  return getDepthProblem(
    directoryPaths
      .filter(path => isPathWithin(path, fromPath))
      .map(path => getMovedPath(path, fromPath, toPath)),
  );
}

// `ignoredPath` is the item that is being renamed.
export async function findSheetCollision(libraryFiles, path, ignoredPath) {
  try {
    await assertSheetNameIsFree(libraryFiles, path, ignoredPath);
    return null;
  } catch (error) {
    if (error instanceof FileExists) {
      return SHEET_EXISTS_MESSAGE;
    }
    throw error;
  }
}

export async function findGroupCollision(libraryFiles, path, ignoredPath) {
  const parentPath = getParentPath(path);
  const nameKey = getComparisonKey(getFileName(path));
  const entry = (await libraryFiles.listDirectory(parentPath)).find(
    ({name}) =>
      getComparisonKey(name) === nameKey &&
      joinPath(parentPath, name) !== ignoredPath,
  );
  if (entry === undefined) {
    return null;
  }
  return entry.isDirectory
    ? GROUP_EXISTS_MESSAGE
    : 'A file with this name exists';
}
