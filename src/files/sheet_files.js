import pTimeout from 'p-timeout';
import {MAX_SHEET_SIZE} from '../utils/limits';
import {
  getComparisonKey,
  getExtension,
  getParentPath,
  getSheetName,
  isSheetPath,
  joinPath,
} from '../utils/paths';
import {FileExists} from './errors';
import {createNumberedFile} from './file_names';
import {encodeSheet, NEW_SHEET_FORMAT} from './text_encoding';

// A "sheet file" is {path, bytes, modifiedAt, text, format}.

// Long enough for a cloud download, and keeps a hung read from blocking saves.
const READ_TIMEOUT_MS = 60000;

export function readSheetBytes(libraryFiles, path) {
  return pTimeout(libraryFiles.readFile(path, {maxSize: MAX_SHEET_SIZE}), {
    milliseconds: READ_TIMEOUT_MS,
    message: `readFile timed out: path=${path} timeout=${READ_TIMEOUT_MS}`,
  });
}

// Throws FileExists when a sheet in the directory, other than `ignoredPath`, has
// the name in any letter case, normalization form or sheet extension.
export async function assertSheetNameIsFree(libraryFiles, path, ignoredPath) {
  const directoryPath = getParentPath(path);
  const nameKey = getComparisonKey(getSheetName(path));
  const entries = await libraryFiles.listDirectory(directoryPath);
  const isUsed = entries.some(
    ({name}) =>
      isSheetPath(name) &&
      getComparisonKey(getSheetName(name)) === nameKey &&
      joinPath(directoryPath, name) !== ignoredPath,
  );
  if (isUsed) {
    throw new FileExists(`Sheet name is in use: path=${path}`);
  }
}

export async function createSheetFile(
  libraryFiles,
  {path, text = '', format = NEW_SHEET_FORMAT},
) {
  await assertSheetNameIsFree(libraryFiles, path);
  const bytes = encodeSheet(text, format);
  const {modifiedAt} = await libraryFiles.createFile(path, bytes);
  return {path, bytes, modifiedAt, text, format};
}

// Writes the content beside `path` as "name (label).md", or "name (label 2).md"
// and so on when that exists.
export async function createSheetCopy(
  libraryFiles,
  {path, label, bytes, text, format},
) {
  const getFileName = number => {
    const suffix = number === 1 ? label : `${label} ${number}`;
    return `${getSheetName(path)} (${suffix})${getExtension(path)}`;
  };
  const createdFile = await createNumberedFile(libraryFiles, {
    directoryPath: getParentPath(path),
    getFileName,
    bytes,
  });
  return {...createdFile, bytes, text, format};
}
