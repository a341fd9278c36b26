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
  // due one or a continuation, must be stored for good.
  const drafts = [];
  let typedDrafts = [];
  let idleDuration = 0;
  // The mark of the latest external write, until the writer chooses against it.
  let externalMark = null;
  let markCount = 0;

  const createMark = prefix => `${prefix}${++markCount} `;
  const startOperation = promise => promise.catch(app.reportError);

  function markDraftsDue() {
    for (const draft of typedDrafts.splice(0)) {
      Object.assign(draft, {isDue: true, texts: draft.texts.slice(-1)});
    }
  }

  function typeText({hasLostMessage}) {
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
      editor.appendText(createMark('w'), false);
    }
    editor.appendText(createMark('w'), true);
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
    if (externalMark && !keptTexts.some(text => text.includes(externalMark))) {
      throw new Error(`External change is overwritten: mark=${externalMark}`);
    }
    if (app.programmingErrors.length > 0) {
      throw app.programmingErrors[0];
    }
  }

  async function releaseSteps(maxCount, choice) {
    for (let count = 0; count < maxCount && app.countWaitingSteps(); count++) {
      await app.releaseStep(choice);
      await assertInvariants();
    }
  }

  const systemCommands = {
    type: () => typeText({hasLostMessage: false}),
    typeWithLostMessage: () => typeText({hasLostMessage: true}),
    releaseSteps: number => releaseSteps(1 + number, number),
    finishSteps: () => releaseSteps(Infinity, 0),
    failStep: app.failStep,
    advanceTime(number) {
      const duration = [400, 1000, 1000, 61000, 600000][number % 5];
      jest.advanceTimersByTime(duration);
      idleDuration += duration;
      if (idleDuration >= AUTOSAVE_DELAY_MS) {
        markDraftsDue();
      }
    },
    restart() {
      typedDrafts = [];
      app.restartProcess();
    },
    writeExternally(number) {
      const path = app.getPath();
      const keptText = number % 2 ? files.getFileText(path) ?? '' : '';
      externalMark = createMark('x');
      files.setFile(path, keptText + externalMark);
    },
    writeSameTextExternally() {
      externalMark = null;
      files.setFile(app.getPath(), app.getEditor()?.readText() ?? '');
    },
    deleteExternally() {
      externalMark = null;
      files.removeItem(app.getPath());
    },
    renameExternally() {
      const text = files.getFileText(app.getPath());
      if (text !== null) {
        files.setFile(`${createMark('Renamed').trim()}.md`, text);
        files.removeItem(app.getPath());
      }
    },
  };

  const tabCommands = {
    poll: () => app.session.synchronizeFile(),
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
    rename(number) {
      const toPath = `${number % 2 ? 'Group/' : ''}Plan${++markCount}.md`;
      startOperation(app.registry.moveItem(app.getPath(), toPath));
    },
    // Answers whatever the banner offers.
    choose(number) {
      const {session} = app;
      if (session.fileStatus === 'conflict') {
        if (session.conflictFile.text.includes(externalMark)) {
          externalMark = null;
        }
        startOperation(resolveConflict(session, CHOICES[number % 3]));
      } else if (session.fileStatus === 'missing' && session.buffer) {
        startOperation(recreateFile(session));
      }
    },
    restore() {
      if (app.getEditor() !== null) {
        startOperation(restoreText(app.session, createMark('v')));
      }
    },
  };

  app.restartProcess();
  await flushMicrotasks();
  await releaseSteps(Infinity, 0);
  for (const [name, number] of commands) {
    if (name in systemCommands) {
      await systemCommands[name](number);
    } else if (app.session !== null) {
      tabCommands[name](number);
    }
    await flushMicrotasks();
    await assertInvariants();
  }

  // Once storage works again, a launch settles everything.
  systemCommands.restart();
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
