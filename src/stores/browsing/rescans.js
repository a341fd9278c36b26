import {reaction} from 'mobx';
import {getEnv} from 'mobx-state-tree';
import {updateLastScan} from '../../database/libraries';
import {createDebouncer} from '../../utils/debounce';

const POLL_INTERVAL_MS = 10 * 1000;
const MAX_POLL_INTERVAL_MS = 5 * 60 * 1000;
const IDLE_TO_LISTING_RATIO = 20;
// A sync tool reports many changes in a row.
const WATCH_DELAYS = {delay: 500, maxDelay: 4000};

// Slow storage is listed less often, so that it stays free for reads and saves.
export function getPollInterval(listingDuration) {
  return Math.min(
    Math.max(POLL_INTERVAL_MS, listingDuration * IDLE_TO_LISTING_RATIO),
    MAX_POLL_INTERVAL_MS,
  );
}

function startPolling(root) {
  const {browser, catalog, layout} = root;
  let isStopped = false;
  let timer = setTimeout(pollGroup, POLL_INTERVAL_MS);

  async function pollGroup() {
    const startTime = Date.now();
    const isScanning = ['listing', 'indexing'].includes(catalog.scanStatus);
    if (root.isInForeground && layout.isLibraryVisible && !isScanning) {
      browser.updateToday();
      await catalog.scanGroup(browser.currentGroupPath);
    }
    if (!isStopped) {
      timer = setTimeout(pollGroup, getPollInterval(Date.now() - startTime));
    }
  }

  return () => {
    isStopped = true;
    clearTimeout(timer);
  };
}

// Scans now, on resume and after watch events, and polls the visible group.
// Returns the functions that stop this.
export function startRescans(root) {
  const {browser, catalog, library} = root;
  const {scope} = library;

  async function scanLibrary() {
    if (!root.isInForeground) {
      return;
    }
    browser.updateToday();
    await catalog.scanLibrary();
    if (catalog.hasListed && catalog.scanStatus === 'idle') {
      await updateLastScan(scope, Date.now()).catch(root.reportError);
    }
  }

  const watchDebouncer = createDebouncer(scanLibrary, WATCH_DELAYS);
  return [
    reaction(() => root.isInForeground, scanLibrary, {fireImmediately: true}),
    getEnv(root).libraryFiles.watchLibrary(watchDebouncer.scheduleCall),
    watchDebouncer.cancelCall,
    startPolling(root),
  ];
}
