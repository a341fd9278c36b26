import pTimeout from 'p-timeout';

export const FILE_CALL_TIMEOUT_MS = 30 * 1000;

// The calls that a scan makes on `libraryFiles`. Each rejects after
// FILE_CALL_TIMEOUT_MS, and all of them reject once `closeFiles` is called.
export function createTimedFiles(libraryFiles) {
  const cancellations = new Set();
  let isClosed = false;

  function callWithTimeout(methodName, path, options) {
    return new Promise((resolve, reject) => {
      const rejectAsClosed = () =>
        reject(new Error(`${methodName} cancelled: path=${path}`));
      if (isClosed) {
        rejectAsClosed();
        return;
      }
      const call = pTimeout(libraryFiles[methodName](path, options), {
        milliseconds: FILE_CALL_TIMEOUT_MS,
        message: `${methodName} timed out: path=${path} timeout=${FILE_CALL_TIMEOUT_MS}`,
      });
      const cancelCall = () => {
        call.clear();
        rejectAsClosed();
      };
      cancellations.add(cancelCall);
      call.then(resolve, reject).then(() => cancellations.delete(cancelCall));
    });
  }

  return {
    listDirectory: path => callWithTimeout('listDirectory', path),
    readFile: (path, options) => callWithTimeout('readFile', path, options),
    isClosed: () => isClosed,

    closeFiles() {
      isClosed = true;
      cancellations.forEach(cancelCall => cancelCall());
    },
  };
}
