// The save core with one open tab. Every storage step, database result and editor
// request waits until the schedule releases it.
import {ChangeSet, Text} from '@codemirror/state';
import {SessionRegistry} from '../../../../src/files/saving/session_registry';
import {bindToProcess} from './storages';

const PROGRAMMING_ERRORS = [TypeError, RangeError, ReferenceError];

export function flushMicrotasks() {
  return new Promise(resolve => setImmediate(resolve));
}

function createEditor(buffer, waitForStep) {
  let pageText = Text.of(buffer.getText().split('\n'));
  let {revision} = buffer;

  function dispatchChanges(changes, isDelivered = true) {
    const changeSet = ChangeSet.of(changes, pageText.length);
    const baseRevision = revision++;
    pageText = changeSet.apply(pageText);
    if (isDelivered) {
      buffer.receiveChanges({baseRevision, changes: changeSet.toJSON()});
    }
  }

  const editor = {
    getText: async () => ({text: pageText.toString(), revision}),
    async applyChanges({changes, expectedRevision}) {
      await waitForStep();
      if (buffer.editor !== editor) {
        throw new Error('The document is closed');
      }
      const isApplied = expectedRevision === revision;
      if (isApplied) {
        dispatchChanges(changes);
      }
      return {isApplied};
    },
    readText: () => pageText.toString(),
    appendText: (insert, isDelivered) =>
      dispatchChanges({from: pageText.length, insert}, isDelivered),
  };
  return editor;
}

export function createSimulatedApp({storage, database, path}) {
  const app = {session: null, registry: null, programmingErrors: []};
  let waitingSteps = [];
  let processId = 0;
  let libraryFiles;
  let scope;

  function waitForStep({canFail = false} = {}) {
    return new Promise((resolve, reject) =>
      waitingSteps.push({resolve, reject, canFail}),
    );
  }

  // A statement takes effect when it is issued; only its result is delayed.
  function delayResult(runStatement) {
    return async (...parameters) => {
      const result = await runStatement(...parameters);
      await waitForStep();
      return result;
    };
  }

  function reportError(error) {
    if (PROGRAMMING_ERRORS.some(errorClass => error instanceof errorClass)) {
      app.programmingErrors.push(error);
    }
  }

  function openTab() {
    app.session = app.registry.acquireSession(path);
    app.session.synchronizeFile();
  }

  function detachTab() {
    const {session} = app;
    path = session?.path ?? path;
    session?.buffer?.setEditor(null);
    app.session = null;
    return session;
  }

  function openLibrary() {
    app.registry = new SessionRegistry({
      libraryFiles,
      scope,
      onFileChange: () => {},
      onError: reportError,
    });
    openTab();
    app.registry.recoverPendingWrites().catch(reportError);
  }

  storage.setInterceptor(() => waitForStep({canFail: true}));

  return Object.assign(app, {
    reportError,
    getPath: () => app.session?.path ?? path,
    countWaitingSteps: () => waitingSteps.length,

    // Null until the sheet is on screen.
    getEditor() {
      const buffer = app.session?.buffer;
      if (buffer && buffer.editor === null) {
        buffer.setEditor(createEditor(buffer, waitForStep));
      }
      return buffer?.editor ?? null;
    },

    releaseStep(stepIndex) {
      waitingSteps.splice(stepIndex % waitingSteps.length, 1)[0].resolve();
      return flushMicrotasks();
    },

    failStep() {
      const step = waitingSteps.find(({canFail}) => canFail);
      waitingSteps = waitingSteps.filter(candidate => candidate !== step);
      step?.reject(new Error('Injected I/O failure'));
    },

    restartProcess() {
      detachTab();
      jest.clearAllTimers();
      waitingSteps = [];
      const ownerProcessId = ++processId;
      const delayedDatabase = {
        execute: delayResult(database.execute),
        executeBatch: delayResult(database.executeBatch),
      };
      scope = {
        database: bindToProcess(
          delayedDatabase,
          () => ownerProcessId === processId,
        ),
        libraryId: 1,
      };
      libraryFiles = storage.startProcess();
      libraryFiles.openLibrary(storage.location).then(openLibrary, reportError);
    },

    reopenTab() {
      const {registry} = app;
      registry.releaseSession(detachTab()).catch(reportError);
      openTab();
    },

    // As after lost access: work in flight goes on beside the new sessions.
    reopenLibrary() {
      detachTab();
      app.registry.closeSessions().catch(reportError);
      openLibrary();
    },
  });
}
