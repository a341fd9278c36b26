import pLimit from 'p-limit';
import {MAX_SHEET_SIZE} from '../../utils/limits';
import {getContentHashInSlices} from '../content_hash';
import {FileTooLarge, FolderAccess} from '../errors';
import {decodeSheet, InvalidText} from '../text_encoding';
import {sortByDate} from './date_order';
import {describeSheet} from './sheet_content';
import {EMPTY_SHEET_FIELDS} from './sheet_index';

const READ_CONCURRENCY = 6;

function describeFailure(error) {
  if (error instanceof FileTooLarge) {
    return {fields: {status: 'tooLarge', size: error.size}};
  }
  if (error instanceof InvalidText) {
    return {
      fields: {...EMPTY_SHEET_FIELDS, status: 'invalidText'},
      content: null,
    };
  }
  return {fields: {status: 'unreadable'}};
}

// Opening a sheet records it too, and usually finds it unchanged.
async function isIndexed(sheet, {bytes, modifiedAt}, yieldIfDue) {
  return (
    sheet?.status === 'indexed' &&
    sheet.modifiedAt === modifiedAt &&
    sheet.contentHash === (await getContentHashInSlices(bytes, yieldIfDue))
  );
}

// Fills in the rows whose status is pending. The task that indexes a sheet holds
// its claim, and its result applies only if no later change has replaced it.
export function createSheetIndexer({index, files, yieldIfDue, onChange}) {
  const claims = new Map();
  const workers = new Set();
  const limitAnalysis = pLimit(1);
  let queuedIds = [];
  let readCount = 0;
  let finishedCount = 0;

  function claimSheet(id) {
    const claim = {id};
    claims.set(id, claim);
    return claim;
  }

  function isClaimCurrent(claim) {
    return claims.get(claim.id) === claim;
  }

  function releaseClaim(claim) {
    return isClaimCurrent(claim) && claims.delete(claim.id);
  }

  function applyResult(claim, {fields, content}) {
    const sheet = index.getSheetById(claim.id);
    if (releaseClaim(claim) && sheet) {
      index.updateSheet(sheet, fields, content);
    }
  }

  async function readSheet({path, modifiedAt}) {
    const {bytes} = await files.readFile(path, {maxSize: MAX_SHEET_SIZE});
    await yieldIfDue();
    // The listed date is the one that the next listing is compared with.
    return describeSheet(
      {path, bytes, modifiedAt, ...decodeSheet(bytes)},
      yieldIfDue,
    );
  }

  async function indexSheet(sheet) {
    const claim = claimSheet(sheet.id);
    readCount++;
    try {
      applyResult(claim, await readSheet(sheet));
    } catch (error) {
      if (error instanceof FolderAccess || files.isClosed()) {
        releaseClaim(claim);
        throw error;
      }
      if (index.getSheetById(sheet.id)?.path === sheet.path) {
        applyResult(claim, describeFailure(error));
      } else if (releaseClaim(claim)) {
        queuedIds.push(sheet.id);
      }
    } finally {
      readCount--;
      finishedCount++;
    }
  }

  function isUnclaimed(sheet) {
    return sheet?.status === 'pending' && !claims.has(sheet.id);
  }

  // A failure stops all workers. The remaining rows stay pending for the next scan.
  async function drainQueue() {
    try {
      while (queuedIds.length > 0) {
        const sheet = index.getSheetById(queuedIds.pop());
        if (isUnclaimed(sheet)) {
          await indexSheet(sheet);
          await onChange();
        }
      }
    } catch (error) {
      queuedIds = [];
      throw error;
    }
  }

  return {
    // The file has changed since any read that is in flight.
    revokeClaim: id => claims.delete(id),

    getProgress() {
      const remainingCount = queuedIds.length + readCount;
      return remainingCount === 0
        ? null
        : {
            indexedCount: finishedCount,
            totalCount: finishedCount + remainingCount,
          };
    },

    // Reads the newest sheets first, and resolves when none is left.
    async indexPendingSheets() {
      if (workers.size === 0) {
        finishedCount = 0;
      }
      queuedIds = sortByDate(index.listSheets().filter(isUnclaimed))
        .map(sheet => sheet.id)
        .reverse();
      while (workers.size < READ_CONCURRENCY && queuedIds.length > 0) {
        const worker = drainQueue().finally(() => workers.delete(worker));
        workers.add(worker);
      }
      await Promise.all(workers);
    },

    // Indexes content that the app already holds.
    indexContent(id, file) {
      const claim = claimSheet(id);
      return limitAnalysis(async () => {
        try {
          const isSuperseded = !isClaimCurrent(claim) || files.isClosed();
          if (
            !isSuperseded &&
            !(await isIndexed(index.getSheetById(id), file, yieldIfDue))
          ) {
            applyResult(claim, await describeSheet(file, yieldIfDue));
          }
        } finally {
          releaseClaim(claim);
        }
      });
    },
  };
}
