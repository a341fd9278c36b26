// What the writer can ask of an open sheet besides typing. Each operation runs in
// the session's queue, and rejects when it fails.
import {getParentPath} from '../../utils/paths';
import {createDirectories} from '../file_names';
import {createSheetCopy, createSheetFile} from '../sheet_files';
import {encodeSheet, NEW_SHEET_FORMAT} from '../text_encoding';

async function runOperation(session, operation) {
  try {
    return await session.enqueueTask(operation);
  } finally {
    await session.saveText();
  }
}

// Keeps the current text as a version, then replaces it.
async function replaceText(session, text, {reason, isUndoable}) {
  const {buffer, journal, path} = session;
  await buffer.closeRevisionGap();
  const expectedRevision = buffer.revision;
  await journal.addVersion(reason);
  if (!(await buffer.requestText(text, {expectedRevision, isUndoable}))) {
    throw new Error(
      `Text changed during replaceText: path=${path} expectedRevision=${expectedRevision}`,
    );
  }
}

// `choice` is 'mine', 'theirs' or 'both'. Resolves to {isResolved, copyFile}.
// isResolved is false when the file is no longer the one that the writer saw.
export function resolveConflict(session, choice) {
  const shownFile = session.conflictFile;
  return runOperation(session, async () => {
    const theirFile = await session.readFile();
    if (
      session.fileStatus !== 'conflict' ||
      theirFile.text !== shownFile.text
    ) {
      return {isResolved: false, copyFile: null};
    }
    await session.journal.addVersion('conflict', theirFile.text);
    if (choice === 'theirs') {
      await replaceText(session, theirFile.text, {
        reason: 'conflict',
        isUndoable: true,
      });
    } else {
      await session.journal.addVersion('conflict');
    }
    const copyFile =
      choice === 'both'
        ? await createSheetCopy(session.libraryFiles, {
            ...theirFile,
            path: session.path,
            label: 'conflict',
          })
        : null;
    session.adoptFile(theirFile);
    return {isResolved: true, copyFile};
  });
}

export function restoreText(session, text) {
  return runOperation(session, () =>
    replaceText(session, text, {reason: 'restore', isUndoable: true}),
  );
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
  const assertFileIsCurrent = () => {
    const {error, fileStatus, path} = session;
    if (fileStatus !== 'current') {
      throw (
        error ??
        new Error(`editText failed: path=${path} fileStatus=${fileStatus}`)
      );
    }
  };
  await session.saveText();
  assertFileIsCurrent();
  const changeCount = await runOperation(session, async () => {
    const {buffer, path} = session;
    const expectedRevision = buffer.revision;
    const changes = getChanges(buffer.getText());
    if (
      !(await buffer.requestChanges({
        changes,
        expectedRevision,
        isUndoable: true,
      }))
    ) {
      throw new Error(
        `Text changed during editText: path=${path} expectedRevision=${expectedRevision}`,
      );
    }
    return changes.length;
  });
  assertFileIsCurrent();
  return changeCount;
}

// Writes the buffer to the path of a missing file.
export function recreateFile(session) {
  return runOperation(session, async () => {
    const {libraryFiles, path, baseFile, buffer} = session;
    await createDirectories(libraryFiles, getParentPath(path));
    const text = buffer.getText();
    // The offsets of otherLineEndings are valid only for the base text.
    const format =
      text === baseFile?.text
        ? baseFile.format
        : {...(baseFile?.format ?? NEW_SHEET_FORMAT), otherLineEndings: []};
    session.adoptFile(
      await createSheetFile(libraryFiles, {path, text, format}),
    );
  });
}

// Writes the buffer beside a file that must not be written, and resolves to the
// new sheet file.
export function saveTextAsCopy(session) {
  return session.enqueueTask(() => {
    const text = session.buffer.getText();
    return createSheetCopy(session.libraryFiles, {
      path: session.path,
      label: 'unsaved',
      bytes: encodeSheet(text, NEW_SHEET_FORMAT),
      text,
      format: NEW_SHEET_FORMAT,
    });
  });
}

// Closes the session for good; its unsaved text is kept only as a version.
export function abandonText(session) {
  return session.enqueueTask(async () => {
    if (session.isDirty) {
      await session.journal.addVersion('interval');
      session.buffer.setBaseText(session.buffer.getText());
    }
    await session.closeSession();
  });
}
