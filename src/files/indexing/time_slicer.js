import {yieldToEventLoop} from '../../utils/scheduling';

const SLICE_DURATION_MS = 25;

// Concurrent tasks await the returned function between steps. It yields to the
// event loop only once they have together run for SLICE_DURATION_MS.
export function createTimeSlicer() {
  let sliceStart = Date.now();
  let pendingYield = null;

  return async function yieldIfDue() {
    if (Date.now() - sliceStart < SLICE_DURATION_MS) {
      return;
    }
    pendingYield ??= yieldToEventLoop().then(() => {
      sliceStart = Date.now();
      pendingYield = null;
    });
    await pendingYield;
  };
}
