import {selectText} from '../../database/index/reads';
import {getFileName, getParentPath} from '../../utils/paths';
import {FileNotFound} from '../errors';

const REMOVAL_BATCH_SIZE = 50;
const PATHS_PER_STEP = 1000;

// The nearest listed ancestor of `path`, if its listing lacks the next segment.
function findAncestorOfMissingPath(listings, path) {
  let childPath = path;
  while (childPath !== '') {
    const directoryPath = getParentPath(childPath);
    const names = listings.get(directoryPath);
    if (names) {
      return names.has(getFileName(childPath)) ? null : directoryPath;
    }
    childPath = directoryPath;
  }
  return null;
}

// Resolves to null for a directory that is gone: its parent's next listing prunes it.
async function listNames(files, directoryPath) {
  try {
    const entries = await files.listDirectory(directoryPath);
    return new Set(entries.map(entry => entry.name));
  } catch (error) {
    if (error instanceof FileNotFound) {
      return null;
    }
    throw error;
  }
}

// A file is briefly absent while a sync tool or a rename replaces it, so only
// what a second listing also lacks is missing.
async function findMissingPaths(
  {index, files, yieldIfDue},
  {listings, listedSheetIds},
) {
  const paths = [
    ...index
      .listSheets()
      .filter(sheet => !listedSheetIds.has(sheet.id))
      .map(sheet => sheet.path),
    ...index.listEntryPaths(),
  ];
  const secondListings = new Map();
  const missingPaths = [];
  for (const [pathIndex, path] of paths.entries()) {
    if (pathIndex % PATHS_PER_STEP === 0) {
      await yieldIfDue();
    }
    const directoryPath = findAncestorOfMissingPath(listings, path);
    if (directoryPath === null) {
      continue;
    }
    if (!secondListings.has(directoryPath)) {
      secondListings.set(directoryPath, await listNames(files, directoryPath));
    }
    if (findAncestorOfMissingPath(secondListings, path) !== null) {
      missingPaths.push(path);
    }
  }
  return missingPaths;
}

async function removeSheets(context, paths) {
  const {index, files, isRecorded, onSheetsRemoved} = context;
  const isRemovable = path => !isRecorded(path) && index.getSheet(path);
  const sheets = await Promise.all(
    paths.filter(isRemovable).map(async path => ({
      path,
      text: await index.runQuery(selectText, index.getSheet(path).id),
    })),
  );
  const sheetsWithText = sheets.filter(
    ({path, text}) => text !== null && isRemovable(path),
  );
  if (files.isClosed()) {
    return;
  }
  if (sheetsWithText.length > 0) {
    await onSheetsRemoved(sheetsWithText);
  }
  for (const path of paths.filter(isRemovable)) {
    index.removeSheet(index.getSheet(path));
  }
}

// Deletes the rows that `scanResult`, from scanDirectories, proves to be missing.
export async function pruneMissingPaths(context, scanResult) {
  const {index, files, isRecorded, yieldIfDue, onChange} = context;
  const missingPaths = await findMissingPaths(context, scanResult);
  const sheetPaths = missingPaths.filter(index.getSheet);
  for (
    let start = 0;
    start < sheetPaths.length && !files.isClosed();
    start += REMOVAL_BATCH_SIZE
  ) {
    await removeSheets(
      context,
      sheetPaths.slice(start, start + REMOVAL_BATCH_SIZE),
    );
    await onChange();
    await yieldIfDue();
  }
  for (const path of missingPaths) {
    if (index.getEntryKind(path) && !isRecorded(path)) {
      index.removeEntry(path);
    }
  }
}
