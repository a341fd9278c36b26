import dayjs from 'dayjs';
import {
  findDeletedContent,
  findDeletedPath,
  isPathReferenced,
  removeDeletedSheet,
} from '../../database/deleted_sheets';
import {deleteSheetData} from '../../database/sheet_data';
import {getFileName, getParentPath} from '../../utils/paths';
import {FileExists, FileNotFound} from '../errors';
import {createDirectories} from '../file_names';
import {createSheetCopy, createSheetFile} from '../sheet_files';
import {encodeSheet, NEW_SHEET_FORMAT} from '../text_encoding';

export const RETENTION_DAY_COUNT = 30;

// Rounded up, so that 0 means expired.
export function getRemainingDayCount({deletedAt}) {
  const expiry = dayjs(deletedAt).add(RETENTION_DAY_COUNT, 'day');
  return Math.max(0, Math.ceil(expiry.diff(dayjs(), 'day', true)));
}

export async function isFilePresent(libraryFiles, path) {
  try {
    const entries = await libraryFiles.listDirectory(getParentPath(path));
    return entries.some(({name}) => name === getFileName(path));
  } catch (error) {
    if (error instanceof FileNotFound) {
      return false;
    }
    throw error;
  }
}

// Recreates the file and its groups, as "name (restored).md" when the name is in
// use. Resolves to the sheet file.
export async function restoreDeletedFile({libraryFiles, scope}, {id}) {
  const path = await findDeletedPath(scope, id);
  if (path === null) {
    throw new Error(`Deleted sheet does not exist: id=${id}`);
  }
  const content = await findDeletedContent(scope, id);
  const {text} = content;
  const format = content.format ?? NEW_SHEET_FORMAT;
  await createDirectories(libraryFiles, getParentPath(path));
  const sheetFile = await createSheetFile(libraryFiles, {
    path,
    text,
    format,
  }).catch(error => {
    if (!(error instanceof FileExists)) {
      throw error;
    }
    const bytes = encodeSheet(text, format);
    const label = 'restored';
    return createSheetCopy(libraryFiles, {path, label, bytes, text, format});
  });
  await removeDeletedSheet(scope, id);
  return sheetFile;
}

// Also deletes the path's versions and goal, unless a file or another row uses them.
export async function purgeDeletedFile({libraryFiles, scope}, {id}) {
  const path = await findDeletedPath(scope, id);
  if (path === null) {
    return;
  }
  const hasFile = await isFilePresent(libraryFiles, path);
  await removeDeletedSheet(scope, id);
  if (!hasFile && !(await isPathReferenced(scope, path))) {
    await deleteSheetData(scope, path);
  }
}
