import {getParentPath, isPathWithin} from '../../utils/paths';

// Whether a write to `writtenPath` shows in the item, or the listing, at `path`.
export function isChangedByWrite(path, writtenPath) {
  return isPathWithin(path, writtenPath) || getParentPath(writtenPath) === path;
}

// Hides the intermediate states of writes. Writes run one at a time and exclude
// the listings that they change. Nothing waits for a read, which may never end:
// a read that a write overlaps is repeated.
export function createOperationScheduler() {
  const writes = new Set();
  const listings = new Set();
  const reads = new Set();

  function isOverlapping(write, {path}) {
    return write.paths.some(writtenPath => isChangedByWrite(path, writtenPath));
  }

  function findOverlappingWrites(operation) {
    return [...writes].filter(write => isOverlapping(write, operation));
  }

  function scheduleOperation(
    blockers,
    activeOperations,
    operation,
    performOperation,
  ) {
    operation.result = Promise.allSettled(blockers.map(({result}) => result))
      .then(performOperation)
      .finally(() => activeOperations.delete(operation));
    activeOperations.add(operation);
    return operation.result;
  }

  function runWrite(paths, performWrite) {
    const write = {paths};
    for (const read of reads) {
      read.isStale ||= isOverlapping(write, read);
    }
    const blockers = [
      ...writes,
      ...[...listings].filter(listing => isOverlapping(write, listing)),
    ];
    return scheduleOperation(blockers, writes, write, performWrite);
  }

  function runListing(path, performListing) {
    const listing = {path};
    const blockers = findOverlappingWrites(listing);
    return scheduleOperation(blockers, listings, listing, performListing);
  }

  async function runRead(path, performRead) {
    const read = {path, isStale: false};
    const result = scheduleOperation(
      findOverlappingWrites(read),
      reads,
      read,
      performRead,
    );
    await Promise.allSettled([result]);
    return read.isStale ? runRead(path, performRead) : result;
  }

  return {runWrite, runListing, runRead};
}
