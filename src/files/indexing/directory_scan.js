import pLimit from 'p-limit';
import {
  MAX_DIRECTORY_DEPTH,
  MAX_SHEET_COUNT,
  MAX_SHEET_SIZE,
} from '../../utils/limits';
import {isSheetPath, joinPath} from '../../utils/paths';
import {FileNotFound, FolderAccess} from '../errors';
import {isImagePath} from './attachments';

const LISTING_CONCURRENCY = 4;
const ENTRIES_PER_STEP = 200;

function getListedStatus(entry) {
  if (entry.size > MAX_SHEET_SIZE) {
    return 'tooLarge';
  }
  return entry.isDownloaded ? 'pending' : 'notDownloaded';
}

function hasSheetChanged(sheet, entry, retriesUnreadable) {
  return (
    sheet.size !== entry.size ||
    sheet.modifiedAt !== entry.modifiedAt ||
    (sheet.status === 'notDownloaded' && entry.isDownloaded) ||
    (sheet.status === 'unreadable' && retriesUnreadable)
  );
}

// Adds and updates the rows below `rootPath` from directory listings; it reads no
// file. A full scan enters every directory, any other only those that are new.
// Resolves to {listings, listedSheetIds, exceededLimits, errors}; `listings` maps
// each directory that could be listed to the names in it.
export async function scanDirectories(context, {rootPath, isFullScan}) {
  const {index, indexer, files, isRecorded, yieldIfDue, onChange} = context;
  const limitListing = pLimit(LISTING_CONCURRENCY);
  const listings = new Map();
  const listedSheetIds = new Set();
  const exceededLimits = new Set();
  const errors = [];

  function applySheetEntry(path, entry) {
    const sheet = index.getSheet(path);
    if (sheet) {
      listedSheetIds.add(sheet.id);
      if (!hasSheetChanged(sheet, entry, isFullScan)) {
        return;
      }
    }
    const fields = {
      size: entry.size,
      modifiedAt: entry.modifiedAt,
      status: getListedStatus(entry),
    };
    if (sheet) {
      indexer.revokeClaim(sheet.id);
      index.updateSheet(sheet, fields);
    } else if (index.getSheetCount() < MAX_SHEET_COUNT) {
      // Without a creation time, the date at which the file is first seen.
      const createdAt = entry.createdAt ?? entry.modifiedAt;
      index.addSheet({path, createdAt, ...fields});
    } else {
      exceededLimits.add('sheetCount');
    }
  }

  // Returns whether the scan enters `path`.
  function applyEntry(path, entry) {
    if (!entry.isDirectory) {
      if (isSheetPath(path)) {
        applySheetEntry(path, entry);
      } else if (isImagePath(path)) {
        index.setEntry(path, 'image');
      }
      return false;
    }
    if (path.split('/').length > MAX_DIRECTORY_DEPTH) {
      exceededLimits.add('directoryDepth');
      return false;
    }
    const isNew = index.getEntryKind(path) !== 'directory';
    index.setEntry(path, 'directory');
    return isFullScan || isNew;
  }

  async function applyListing(directoryPath, entries) {
    const subdirectoryPaths = [];
    for (let start = 0; start < entries.length; start += ENTRIES_PER_STEP) {
      await yieldIfDue();
      for (const entry of entries.slice(start, start + ENTRIES_PER_STEP)) {
        const path = joinPath(directoryPath, entry.name);
        const isSkipped = entry.name.startsWith('.') || isRecorded(path);
        if (!isSkipped && applyEntry(path, entry)) {
          subdirectoryPaths.push(path);
        }
      }
      await onChange();
    }
    return subdirectoryPaths;
  }

  async function listAndApply(directoryPath) {
    let entries;
    try {
      entries = await files.listDirectory(directoryPath);
    } catch (error) {
      if (error instanceof FolderAccess || directoryPath === rootPath) {
        throw error;
      }
      if (!(error instanceof FileNotFound)) {
        errors.push(error);
      }
      return [];
    }
    listings.set(directoryPath, new Set(entries.map(entry => entry.name)));
    return applyListing(directoryPath, entries);
  }

  async function scanDirectory(directoryPath) {
    const subdirectoryPaths = await limitListing(listAndApply, directoryPath);
    await Promise.all(subdirectoryPaths.map(scanDirectory));
  }

  await scanDirectory(rootPath);
  return {
    listings,
    listedSheetIds,
    exceededLimits: [...exceededLimits],
    errors,
  };
}
