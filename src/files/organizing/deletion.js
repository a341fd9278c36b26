// Deletes sheets only after their latest text is stored.
import {listPendingPaths} from '../../database/pending_writes';
import {isPathWithin} from '../../utils/paths';
import {FileNotFound, FolderAccess} from '../errors';
import {abandonText} from '../saving/session_operations';
import {readSheetBytes} from '../sheet_files';
import {decodeSheet} from '../text_encoding';

// Resolves to {sheets: {path, text, format}[], unreadPaths}. A file that is
// already gone is in neither.
export async function readSheetFiles(libraryFiles, paths, task) {
  const sheets = [];
  const unreadPaths = [];
  await task.runSteps(paths, async path => {
    try {
      const {bytes} = await readSheetBytes(libraryFiles, path);
      sheets.push({path, ...decodeSheet(bytes)});
    } catch (error) {
      if (error instanceof FolderAccess) {
        throw error;
      }
      if (!(error instanceof FileNotFound)) {
        unreadPaths.push(path);
      }
    }
  });
  return {sheets, unreadPaths};
}

// An open sheet's text supersedes its file's, unless another app has changed the
// file too: then both are kept.
function addOpenSheets(fileSheets, sessions) {
  let sheets = fileSheets;
  for (const session of sessions.filter(({isReadOnly}) => !isReadOnly)) {
    const {path, baseFile} = session;
    const {text, format} = session.takeSnapshot();
    const isSuperseded = sheet =>
      sheet.path === path && [text, baseFile?.text].includes(sheet.text);
    sheets = [
      ...sheets.filter(sheet => !isSuperseded(sheet)),
      {path, text, format},
    ];
  }
  return sheets;
}

async function deleteIfPresent(libraryFiles, path) {
  try {
    await libraryFiles.deleteItem(path);
  } catch (error) {
    if (!(error instanceof FileNotFound)) {
      throw error;
    }
  }
}

// Passes `sheets`, the result of readSheetFiles, and all unsaved text at or below
// `path` to keepSheets, then deletes the item and closes its sessions.
export async function deleteItem(
  {libraryFiles, sessions, scope},
  {path, sheets, keepSheets},
) {
  const unsavedPaths = await listPendingPaths(scope, {isWritten: false});
  const unsavedSessions = unsavedPaths
    .filter(sheetPath => isPathWithin(sheetPath, path))
    .map(sheetPath => sessions.acquireSession(sheetPath));
  try {
    // A dirty session is left as it is: a save could start a conflict.
    await Promise.all(
      sessions
        .listSessions(path)
        .filter(session => !session.isDirty)
        .map(session => session.synchronizeFile()),
    );
    await sessions.runExclusively(path, async openSessions => {
      await keepSheets(addOpenSheets(sheets, openSessions));
      await deleteIfPresent(libraryFiles, path);
    });
    await Promise.all(sessions.listSessions(path).map(abandonText));
  } finally {
    await Promise.all(
      unsavedSessions.map(session => sessions.releaseSession(session)),
    );
  }
}
