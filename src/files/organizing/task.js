import {action, makeObservable, observable, when} from 'mobx';
import pLimit from 'p-limit';
import {createDebouncer} from '../../utils/debounce';
import {createTimeSlicer} from '../indexing/time_slicer';

const STEP_CONCURRENCY = 4;
// A render for each step would take longer than a quick step itself.
const PROGRESS_DELAYS = {delay: 100, maxDelay: 100};

export class TaskCancelled extends Error {
  name = 'TaskCancelled';
}

// Work on many files, with observable progress and cancellation.
export class Task {
  completedCount = 0;
  // Null until the number of steps is known.
  totalCount = null;
  isCancelled = false;

  constructor(title, {hasCancelButton = true} = {}) {
    this.title = title;
    this.hasCancelButton = hasCancelButton;
    makeObservable(this, {
      completedCount: observable,
      totalCount: observable,
      isCancelled: observable,
      setProgress: action,
      cancelTask: action.bound,
    });
  }

  setProgress(completedCount, totalCount) {
    this.completedCount = completedCount;
    this.totalCount = totalCount;
  }

  cancelTask() {
    this.isCancelled = true;
  }

  // Rejects with TaskCancelled without waiting for `promise`, so that a read
  // that hangs cannot delay a cancellation. Only for work that changes nothing.
  async waitUnlessCancelled(promise) {
    const result = await Promise.race([promise, when(() => this.isCancelled)]);
    if (this.isCancelled) {
      throw new TaskCancelled(`Task was cancelled: title=${this.title}`);
    }
    return result;
  }

  // Runs `runStep(item)` on each item, and starts none after a cancellation.
  async runSteps(items, runStep) {
    const yieldIfDue = createTimeSlicer();
    let completedCount = 0;
    const progress = createDebouncer(
      () => this.setProgress(completedCount, items.length),
      PROGRESS_DELAYS,
    );
    this.setProgress(0, items.length);
    await pLimit(STEP_CONCURRENCY).map(items, async item => {
      await yieldIfDue();
      if (!this.isCancelled) {
        await runStep(item);
        completedCount++;
        progress.scheduleCall();
      }
    });
    progress.flushCall();
  }
}
