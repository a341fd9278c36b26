// Runs `callback` once `delay` ms have passed without a call to scheduleCall,
// and at most `maxDelay` ms after the first such call.
export function createDebouncer(callback, {delay, maxDelay}) {
  let delayTimer = null;
  let maxDelayTimer = null;

  function cancelCall() {
    clearTimeout(delayTimer);
    clearTimeout(maxDelayTimer);
    delayTimer = null;
    maxDelayTimer = null;
  }

  function flushCall() {
    if (delayTimer !== null) {
      cancelCall();
      callback();
    }
  }

  function scheduleCall() {
    clearTimeout(delayTimer);
    delayTimer = setTimeout(flushCall, delay);
    maxDelayTimer ??= setTimeout(flushCall, maxDelay);
  }

  return {scheduleCall, flushCall, cancelCall};
}
