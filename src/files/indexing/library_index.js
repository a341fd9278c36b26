import {getMovedPath, getParentPath, isPathWithin} from '../../utils/paths';
import {FileNotFound} from '../errors';
import {createChangeLog} from './change_log';
import {scanDirectories} from './directory_scan';
import {pruneMissingPaths} from './pruning';
import {createSheetIndex} from './sheet_index';
import {createSheetIndexer} from './sheet_indexer';
import {createTimeSlicer} from './time_slicer';
import {createTimedFiles} from './timed_files';

// Each publication re-sorts the visible list, so a scan publishes at intervals.
// They grow with the library, which keeps the time of a scan linear in its size.
const MIN_PUBLISH_INTERVAL_MS = 500;
const PUBLISH_INTERVAL_MS_PER_SHEET = 0.2;

function getPublishInterval(sheetCount) {
  return Math.max(
    MIN_PUBLISH_INTERVAL_MS,
    sheetCount * PUBLISH_INTERVAL_MS_PER_SHEET,
  );
}

// Keeps the index of one library in sync with its files. `onPublish(state)` is
// called when rows or the scan's state have changed. Its own failures go to
// `onError` and reject nothing.
export function createLibraryIndex({
  database,
  libraryFiles,
  onSheetsRemoved,
  onPublish,
  onError,
}) {
  const index = createSheetIndex(database);
  const files = createTimedFiles(libraryFiles);
  const changeLog = createChangeLog();
  const yieldIfDue = createTimeSlicer();
  const indexer = createSheetIndexer({index, files, yieldIfDue, onChange});
  const scanState = {
    isListing: false,
    hasListed: false,
    hasFailed: false,
    exceededLimits: [],
  };
  let publishTimer = null;
  let activeListing = null;
  let nextListing = null;
  let batchCount = 0;

  function reportError(error) {
    if (!files.isClosed()) {
      onError(error);
    }
  }

  async function publishChanges() {
    clearTimeout(publishTimer);
    publishTimer = null;
    if (!files.isClosed()) {
      onPublish({...scanState, indexProgress: indexer.getProgress()});
      await index.flushChanges().catch(reportError);
    }
  }

  async function onChange() {
    if (!files.isClosed()) {
      publishTimer ??= setTimeout(
        publishChanges,
        getPublishInterval(index.getSheetCount()),
      );
      if (index.isFlushDue()) {
        await index.flushChanges();
      }
    }
  }

  function listDirectories(options) {
    return changeLog.trackChanges(async isRecorded => {
      const context = {
        index,
        indexer,
        files,
        isRecorded,
        yieldIfDue,
        onChange,
        onSheetsRemoved,
      };
      const result = await scanDirectories(context, options);
      await pruneMissingPaths(context, result);
      if (result.errors.length > 0) {
        reportError(result.errors[0]);
      }
      return result;
    });
  }

  async function indexPendingSheets() {
    const indexing = indexer.indexPendingSheets().catch(reportError);
    await publishChanges();
    await indexing;
    await publishChanges();
  }

  async function listLibrary() {
    scanState.isListing = true;
    publishChanges();
    try {
      const {exceededLimits, errors} = await listDirectories({
        rootPath: '',
        isFullScan: true,
      });
      const hasFailed = errors.length > 0;
      Object.assign(scanState, {hasListed: true, hasFailed, exceededLimits});
      return true;
    } catch (error) {
      scanState.hasFailed = true;
      reportError(error);
      return false;
    } finally {
      scanState.isListing = false;
      activeListing = null;
    }
  }

  // The listing in flight may have passed a change already, so calls made
  // meanwhile share one further listing.
  function requestListing() {
    if (activeListing === null) {
      activeListing = listLibrary();
      return activeListing;
    }
    nextListing ??= activeListing.then(() => {
      nextListing = null;
      return requestListing();
    });
    return nextListing;
  }

  async function scanGroup(groupPath) {
    try {
      await listDirectories({rootPath: groupPath, isFullScan: false});
    } catch (error) {
      if (error instanceof FileNotFound && groupPath !== '') {
        await scanGroup(getParentPath(groupPath));
      } else {
        reportError(error);
      }
      return;
    }
    await indexPendingSheets();
  }

  function listSheetsWithin(path) {
    const sheet = index.getSheet(path);
    return sheet
      ? [sheet]
      : index.listSheets().filter(row => isPathWithin(row.path, path));
  }

  function listEntriesWithin(path) {
    return index.listEntryPaths().filter(entry => isPathWithin(entry, path));
  }

  return {
    index,
    scanGroup,
    publishChanges,

    closeIndex() {
      files.closeFiles();
      clearTimeout(publishTimer);
    },

    async scanLibrary() {
      const isListed = await requestListing();
      await (isListed ? indexPendingSheets() : publishChanges());
    },

    async recordSheet(file) {
      const {path, bytes, modifiedAt} = file;
      changeLog.recordPath(path);
      let sheet = index.getSheet(path);
      if (!sheet) {
        sheet = index.addSheet({
          path,
          modifiedAt,
          createdAt: modifiedAt,
          size: bytes.length,
          status: 'pending',
        });
        publishChanges();
      }
      await indexer.indexContent(sheet.id, file).catch(reportError);
      await (batchCount > 0 ? onChange().catch(reportError) : publishChanges());
    },

    // While `editSheets` runs, saved sheets are published at intervals, as in a scan.
    async runBatch(editSheets) {
      batchCount++;
      try {
        await editSheets();
      } finally {
        batchCount--;
        await publishChanges();
      }
    },

    recordGroup(path) {
      changeLog.recordPath(path);
      index.setEntry(path, 'directory');
      return publishChanges();
    },

    recordMove(fromPath, toPath) {
      changeLog.recordPath(fromPath);
      changeLog.recordPath(toPath);
      for (const path of listEntriesWithin(fromPath)) {
        const kind = index.getEntryKind(path);
        index.removeEntry(path);
        index.setEntry(getMovedPath(path, fromPath, toPath), kind);
      }
      for (const sheet of listSheetsWithin(fromPath)) {
        index.moveSheet(sheet, getMovedPath(sheet.path, fromPath, toPath));
      }
      return publishChanges();
    },

    recordRemoval(path) {
      changeLog.recordPath(path);
      listSheetsWithin(path).forEach(index.removeSheet);
      listEntriesWithin(path).forEach(index.removeEntry);
      return publishChanges();
    },
  };
}
