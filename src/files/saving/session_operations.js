// The operations on an open sheet other than typing. Each of them runs in
// the session's queue, and rejects when it fails.
import {getParentPath} from '../../utils/paths';
import {createDirectories} from '../file_names';
import {createSheetCopy, createSheetFile} from '../sheet_files';
import {encodeSheet} from '../text_encoding';

async function runOperation(session, operation) {
  try {
    return await session.enqueueTask(operation);
  } finally {
    await session.saveText();
  }
}

// Keeps the current text as a version, replaces it, and resolves to it.
async function replaceText(session, text, reason) {
  const {buffer, journal, path} = session;
  await buffer.closeRevisionGap();
  const expectedRevision = buffer.revision;
  const previousText = buffer.getText();
  await journal.addVersion(reason, previousText);
  if (!(await buffer.requestText(text, {expectedRevision, isUndoable: true}))) {
    throw new Error(
      `Text changed during replaceText: path=${path} expectedRevision=${expectedRevision}`,
    );
  }
  return previousText;
}

// Loads or saves the sheet, and rejects unless its file is then current.
export async function requireCurrentFile(session) {
  if (!(await session.saveText())) {
    const {error, fileStatus, path} = session;
    throw (
      error ??
      new Error(`File is not current: path=${path} fileStatus=${fileStatus}`)
    );
  }
}

// Keeps both texts as versions, then applies `choice`: 'mine', 'theirs' or 'both'.
// Resolves to the sheet file that 'both' creates, or null. Call it in the queue.
export async function applyChoice(session, theirFile, choice) {
  await session.journal.addVersion('conflict', theirFile.text);
  if (choice === 'theirs') {
    await replaceText(session, theirFile.text, 'conflict');
    return null;
  }
  await session.journal.addVersion('conflict');
  return choice === 'both'
    ? createSheetCopy(session.libraryFiles, {
        ...theirFile,
        path: session.path,
        label: 'conflict',
      })
    : null;
}

// Resolves to {isResolved, copyFile}. isResolved is false when the file is no
// longer the one that the user saw.
export function resolveConflict(session, choice) {
  const shownText = session.conflictFile?.text;
  return runOperation(session, async () => {
    const theirFile = await session.readFile();
    if (session.fileStatus !== 'conflict' || theirFile.text !== shownText) {
      return {isResolved: false, copyFile: null};
    }
    const copyFile = await applyChoice(session, theirFile, choice);
    session.adoptFile(theirFile);
    return {isResolved: true, copyFile};
  });
}

// Resolves to the text that was replaced.
export function restoreText(session, text) {
  return runOperation(session, () => replaceText(session, text, 'restore'));
}

export function saveManualVersion(session) {
  return runOperation(session, async () => {
    await session.buffer.closeRevisionGap();
    await session.journal.addVersion('manual');
  });
}

// Applies `getChanges(text)` and saves. Resolves to the number of changes, and
// rejects unless they reached the file.
export async function editText(session, getChanges) {
  await requireCurrentFile(session);
  const changeCount = await session.enqueueTask(async () => {
    const {buffer, path} = session;
    const expectedRevision = buffer.revision;
    const changes = getChanges(buffer.getText());
    // Undo could revert a link rewrite, but not the move that caused it.
    const request = {changes, expectedRevision, isUndoable: false};
    if (!(await buffer.requestChanges(request))) {
      throw new Error(
        `Text changed during editText: path=${path} expectedRevision=${expectedRevision}`,
      );
    }
    return changes.length;
  });
  await requireCurrentFile(session);
  return changeCount;
}

// Writes the buffer to the path of a missing file.
export function recreateFile(session) {
  return runOperation(session, async () => {
    const {libraryFiles, path} = session;
    await createDirectories(libraryFiles, getParentPath(path));
    const {text, format} = session.takeSnapshot();
    await session.recordText();
    session.adoptFile(
      await createSheetFile(libraryFiles, {path, text, format}),
    );
  });
}

// Writes the buffer beside a file that must not be written, and resolves to the
// new sheet file.
export function saveTextAsCopy(session) {
  return session.enqueueTask(() => {
    const {text, format} = session.takeSnapshot();
    return createSheetCopy(session.libraryFiles, {
      path: session.path,
      label: 'unsaved',
      bytes: encodeSheet(text, format),
      text,
      format,
    });
  });
}

// Closes the session permanently; its unsaved text is kept only as a version.
export function abandonText(session) {
  return session.enqueueTask(async () => {
    if (session.isDirty) {
      await session.journal.addVersion('interval');
      session.buffer.setBaseText(session.buffer.getText());
    }
    await session.closeSession();
  });
}
