// The steps around the choice of another library directory.
import {getEnv} from 'mobx-state-tree';
import {findLibraryId, updateRootUri} from '../database/libraries';
import {listPendingPaths} from '../database/pending_writes';
import {formatPathList} from '../utils/formatting';
import {confirmAction} from './confirmation';

// Saves every sheet, and resolves to whether the open library may close. Closing
// discards text that neither its file nor the database could store.
export async function confirmLibraryChange(root) {
  const {sessions} = root.library;
  await sessions.saveSessions();
  const unstoredPaths = sessions
    .listSessions()
    .filter(session => session.journal.isTextOnlyInMemory())
    .map(session => session.path);
  if (unstoredPaths.length === 0) {
    return true;
  }
  return confirmAction(root, {
    title: "Some text couldn't be saved",
    message: `Free some space on this device first, or changing the folder loses the latest changes to:\n${formatPathList(
      unstoredPaths,
    )}`,
    label: 'Change Anyway',
    style: 'destructive',
  });
}

async function confirmSameDirectory(root, previousScope) {
  const unsavedPaths = await listPendingPaths(previousScope, {
    isWritten: false,
  });
  const keptData =
    unsavedPaths.length > 0 ? 'unsaved text, versions' : 'versions';
  const answer = await getEnv(root).dialogs.showDialog({
    title: `Is this the folder that was called “${root.library.name}”?`,
    message: `If so, its ${keptData} and goals come with it.`,
    buttons: [
      {id: 'different', label: 'A Different Folder', style: 'cancel'},
      {id: 'same', label: 'The Same Folder', style: 'default'},
    ],
  });
  return answer === 'same';
}

// Gives the inaccessible library's data to the chosen directory, if that is the
// same directory after a move or a rename, which changes its rootUri.
export async function reconnectMovedLibrary(root, {rootUri, name}) {
  const {database, library} = root;
  const libraryId = await findLibraryId(database, library.location.rootUri);
  if (libraryId === null || (await findLibraryId(database, rootUri)) !== null) {
    return;
  }
  const previousScope = {database, libraryId};
  if (
    name === library.name ||
    (await confirmSameDirectory(root, previousScope))
  ) {
    await updateRootUri(previousScope, rootUri);
  }
}
