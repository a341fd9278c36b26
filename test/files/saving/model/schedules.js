// Runs a list of commands against the simulated app, and checks the invariants
// after each command and each step of I/O.
import {
  recreateFile,
  resolveConflict,
  restoreText,
} from '../../../../src/files/saving/session_operations';
import {getFileName} from '../../../../src/utils/paths';
import {createSimulatedApp, flushMicrotasks} from './simulated_app';

const AUTOSAVE_DELAY_MS = 1000;
const CHOICES = ['mine', 'theirs', 'both'];

function isWorkingFile(path) {
  return getFileName(path).startsWith('.');
}

export async function runSchedule({createStorage, database, commands}) {
  const storage = createStorage({'Plan.md': 'start ', 'Group/Other.md': ''});
  const {files} = storage;
  const app = createSimulatedApp({storage, database, path: 'Plan.md'});
  // A draft is a run of typing. Once its autosave is due, one of its `texts`, the
  // due one or a continuation, must be stored permanently.
  const drafts = [];
  let typedDrafts = [];
  let idleDuration = 0;
  // The marker of the latest external write, until the user chooses against it.
  let externalMarker = null;
  let markerCount = 0;

  const createMarker = prefix => `${prefix}${++markerCount} `;
  const startOperation = promise => promise.catch(app.reportError);

  function markDraftsDue() {
    for (const draft of typedDrafts.splice(0)) {
      Object.assign(draft, {isDue: true, texts: draft.texts.slice(-1)});
    }
  }

  function appendDraftText({hasLostMessage}) {
    const editor = app.getEditor();
    if (editor === null || app.session.isReadOnly) {
      return;
    }
    let draft = drafts.at(-1);
    if (!draft?.texts.includes(editor.readText())) {
      draft = {isDue: false, texts: []};
      drafts.push(draft);
    }
    if (hasLostMessage) {
      editor.appendText(createMarker('w'), false);
    }
    editor.appendText(createMarker('w'), true);
    draft.texts.push(editor.readText());
    typedDrafts.push(draft);
    idleDuration = 0;
  }

  async function assertInvariants() {
    const rows = await database.execute(
      `SELECT reason, text FROM versions
       UNION ALL SELECT 'pending', text FROM pending_writes`,
      [],
    );
    const paths = files.listFilePaths();
    const storedTexts = [
      ...paths.filter(path => !isWorkingFile(path)).map(files.getFileText),
      ...rows.map(row => row.text),
    ];
    const lostDraft = drafts.find(
      ({isDue, texts}) =>
        isDue && !texts.some(text => storedTexts.includes(text)),
    );
    if (lostDraft) {
      throw new Error(`Typed text is lost: text=${lostDraft.texts[0]}`);
    }
    const keptTexts = [
      ...paths.map(files.getFileText),
      ...rows.filter(row => row.reason === 'restore').map(row => row.text),
    ];
    if (
      externalMarker &&
      !keptTexts.some(text => text.includes(externalMarker))
    ) {
      throw new Error(
        `External change is overwritten: marker=${externalMarker}`,
      );
    }
    if (app.programmingErrors.length > 0) {
      throw app.programmingErrors[0];
    }
  }

  async function releaseSteps(maxCount, stepIndex) {
    for (let count = 0; count < maxCount && app.countWaitingSteps(); count++) {
      await app.releaseStep(stepIndex);
      await assertInvariants();
    }
  }

  const systemCommands = {
    typeText: () => appendDraftText({hasLostMessage: false}),
    typeWithLostMessage: () => appendDraftText({hasLostMessage: true}),
    releaseSteps: seed => releaseSteps(1 + seed, seed),
    finishSteps: () => releaseSteps(Infinity, 0),
    failStep: app.failStep,
    advanceTime(seed) {
      const duration = [400, 1000, 1000, 61000, 600000][seed % 5];
      jest.advanceTimersByTime(duration);
      idleDuration += duration;
      if (idleDuration >= AUTOSAVE_DELAY_MS) {
        markDraftsDue();
      }
    },
    restartProcess() {
      typedDrafts = [];
      app.restartProcess();
    },
    writeExternally(seed) {
      const path = app.getPath();
      const keptText = seed % 2 ? files.getFileText(path) ?? '' : '';
      externalMarker = createMarker('x');
      files.setFile(path, keptText + externalMarker);
    },
    writeSameTextExternally() {
      externalMarker = null;
      files.setFile(app.getPath(), app.getEditor()?.readText() ?? '');
    },
    deleteExternally() {
      externalMarker = null;
      files.removeItem(app.getPath());
    },
    renameExternally() {
      const text = files.getFileText(app.getPath());
      if (text !== null) {
        files.setFile(`${createMarker('Renamed').trim()}.md`, text);
        files.removeItem(app.getPath());
      }
    },
  };

  const tabCommands = {
    pollFile: () => app.session.synchronizeFile(),
    enterBackground() {
      app.registry.saveSessions();
      markDraftsDue();
    },
    reopenTab() {
      app.reopenTab();
      markDraftsDue();
    },
    reopenLibrary() {
      app.reopenLibrary();
      markDraftsDue();
    },
    renameSheet(seed) {
      const toPath = `${seed % 2 ? 'Group/' : ''}Plan${++markerCount}.md`;
      startOperation(app.registry.moveItem(app.getPath(), toPath));
    },
    // Takes the action that the banner offers for fileStatus.
    chooseResolution(seed) {
      const {session} = app;
      if (session.fileStatus === 'conflict') {
        if (session.conflictFile.text.includes(externalMarker)) {
          externalMarker = null;
        }
        startOperation(resolveConflict(session, CHOICES[seed % 3]));
      } else if (session.fileStatus === 'missing' && session.buffer) {
        startOperation(recreateFile(session));
      }
    },
    restoreVersion() {
      if (app.getEditor() !== null) {
        startOperation(restoreText(app.session, createMarker('v')));
      }
    },
  };

  app.restartProcess();
  await flushMicrotasks();
  await releaseSteps(Infinity, 0);
  for (const [name, seed] of commands) {
    if (name in systemCommands) {
      await systemCommands[name](seed);
    } else if (app.session !== null) {
      tabCommands[name](seed);
    }
    await flushMicrotasks();
    await assertInvariants();
  }

  // Once storage works again, a launch settles everything.
  systemCommands.restartProcess();
  await flushMicrotasks();
  await releaseSteps(Infinity, 0);
  const {fileStatus, buffer, path} = app.session;
  return {
    workingFilePaths: files.listFilePaths().filter(isWorkingFile),
    isSettled:
      fileStatus === 'current'
        ? files.getFileText(path) === buffer.getText()
        : ['conflict', 'missing'].includes(fileStatus),
  };
}
