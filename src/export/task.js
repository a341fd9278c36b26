import {yieldToEventLoop} from '../utils/scheduling';

const SLICE_DURATION_MS = 25;

export class ExportCancelled extends Error {
  name = 'ExportCancelled';
}

// A task reports progress from 0 to 1, and stops when `signal` aborts.
export function createTask({signal, onProgress} = {}) {
  let sliceStartTime = Date.now();

  function throwIfCancelled() {
    if (signal?.aborted) {
      throw new ExportCancelled('export cancelled: signal.aborted=true');
    }
  }

  function createRange(start, end) {
    const getProgress = fraction => start + (end - start) * fraction;

    async function reportProgress(fraction) {
      if (Date.now() - sliceStartTime >= SLICE_DURATION_MS) {
        onProgress?.(getProgress(fraction));
        await yieldToEventLoop();
        sliceStartTime = Date.now();
      }
      throwIfCancelled();
    }

    return {
      throwIfCancelled,
      createSubtask: (startFraction, endFraction) =>
        createRange(getProgress(startFraction), getProgress(endFraction)),
      async visitItems(items, visitItem) {
        for (let index = 0; index < items.length; index++) {
          await visitItem(items[index], index);
          await reportProgress((index + 1) / items.length);
        }
      },
    };
  }

  return createRange(0, 1);
}
