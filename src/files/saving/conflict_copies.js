// The files that sync tools leave beside a sheet when two devices changed it.
import {getExtension, removeSheetExtension} from '../../utils/paths';
import {applyChoice, requireCurrentFile} from './session_operations';

const COPY_SUFFIX_PATTERNS = [
  // Syncthing: Plan.sync-conflict-20270102-030405-AAAAAAA
  /\.sync-conflict-\d{8}-\d{6}(-[A-Z0-9]{7})?$/,
  // Nextcloud: Plan (conflicted copy 2027-01-02 030405)
  // Dropbox: Plan (Ann's conflicted copy 2027-01-02), then "… 2027-01-02 (1))"
  / \([^()/]*conflicted copy(?: [^()/]*(?:\(\d+\))?)?\)$/i,
];

// The path of the sheet that `path` is named as a conflict copy of, or null.
export function parseConflictCopyPath(path) {
  const stem = removeSheetExtension(path);
  const pattern = COPY_SUFFIX_PATTERNS.find(candidate => candidate.test(stem));
  return pattern ? stem.replace(pattern, '') + getExtension(path) : null;
}

// Resolves to {mine, theirs}: the sheet files of the original and of the copy.
export async function readConflictCopy({session, copySession}) {
  await requireCurrentFile(session);
  await requireCurrentFile(copySession);
  return {mine: session.baseFile, theirs: copySession.baseFile};
}

// Applies `choice` to the original and deletes the copy. Resolves to {isResolved,
// copyFile}; isResolved is false when a text differs from the one in `shownFiles`.
export async function resolveConflictCopy(sessions, shownFiles, choice) {
  const {session, copySession} = sessions;
  const {mine, theirs} = await readConflictCopy(sessions);
  if (
    mine.text !== shownFiles.mine.text ||
    theirs.text !== shownFiles.theirs.text
  ) {
    return {isResolved: false, copyFile: null};
  }
  const copyFile = await session.enqueueTask(() =>
    applyChoice(session, theirs, choice),
  );
  await requireCurrentFile(session);
  return copySession.enqueueTask(async () => {
    const {text} = await copySession.readFile();
    const isResolved = text === theirs.text && !copySession.isDirty;
    if (isResolved) {
      await copySession.libraryFiles.deleteItem(copySession.path);
    }
    return {isResolved, copyFile};
  });
}
