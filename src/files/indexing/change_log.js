import {getParentPath} from '../../utils/paths';

// A listing may predate a change that the app made while the scan ran, so each
// scan skips the paths that were recorded since it began.
export function createChangeLog() {
  const activeLogs = new Set();

  return {
    recordPath(path) {
      activeLogs.forEach(recordedPaths => recordedPaths.add(path));
    },

    // Calls `runScan(isRecorded)`; a path is recorded also when an ancestor is.
    async trackChanges(runScan) {
      const recordedPaths = new Set();

      function isRecorded(path) {
        return (
          recordedPaths.size > 0 &&
          path !== '' &&
          (recordedPaths.has(path) || isRecorded(getParentPath(path)))
        );
      }

      activeLogs.add(recordedPaths);
      try {
        return await runScan(isRecorded);
      } finally {
        activeLogs.delete(recordedPaths);
      }
    },
  };
}
