// Finds and rewrites the sheets that a rename affects.
import {applyChanges} from '../../markdown/rewrites';
import {FileNotFound, FolderAccess} from '../errors';
import {editText} from '../saving/session_operations';
import {readSheetBytes} from '../sheet_files';
import {decodeForDisplay, decodeSheet, InvalidText} from '../text_encoding';
import {createMentionTest, findMentioningIds} from './mentions';

// Invalid text is read lossily: it cannot be edited, but its links are reported.
async function readFileText(libraryFiles, path) {
  const {bytes} = await readSheetBytes(libraryFiles, path);
  try {
    return decodeSheet(bytes).text;
  } catch (error) {
    if (error instanceof InvalidText) {
      return decodeForDisplay(bytes);
    }
    throw error;
  }
}

function isIndexCurrent(row, {size, modifiedAt}) {
  return (
    row?.status === 'indexed' &&
    row.size === size &&
    row.modifiedAt === modifiedAt
  );
}

// A sheet's latest text: unsaved, else indexed if the listing proves the index
// current, else read from the file.
export async function readCurrentText(
  {libraryFiles, sessions, catalog},
  sheet,
) {
  const {path} = sheet;
  const [session] = sessions.listSessions(path);
  if (session?.isDirty) {
    return session.buffer.getText();
  }
  const indexedText = isIndexCurrent(catalog.getSheet(path), sheet)
    ? await catalog.getIndexedText(path)
    : null;
  return indexedText ?? readFileText(libraryFiles, path);
}

// The paths of the closed `sheets` that the index proves to mention none of `names`.
async function findUnrelatedPaths({sessions, catalog}, sheets, names) {
  if (catalog.libraryIndex === null) {
    return new Set();
  }
  const {index} = catalog.libraryIndex;
  const openPaths = new Set(sessions.listSessions().map(({path}) => path));
  // Read before the query, since a row that is indexed later is not in its result.
  const rows = sheets
    .filter(sheet => isIndexCurrent(index.getSheet(sheet.path), sheet))
    .map(sheet => index.getSheet(sheet.path));
  const ids = await findMentioningIds(index, names);
  return new Set(
    rows
      .filter(({id, path}) => !ids.has(id) && !openPaths.has(path))
      .map(({path}) => path),
  );
}

// Calls `inspectText(text, path)` for each sheet of a result of listContents that
// may mention one of `names`, or for whose path `isRequired` is true. Resolves to
// the paths of the sheets and groups that could not be read.
export async function inspectSheets(
  context,
  {contents, names, isRequired = () => false, task, inspectText},
) {
  const mayMentionName = createMentionTest(names);
  const unrelatedPaths = await findUnrelatedPaths(
    context,
    contents.sheets,
    names,
  );
  const sheets = contents.sheets.filter(
    ({path}) => isRequired(path) || !unrelatedPaths.has(path),
  );
  const unreadPaths = [...contents.unlistedPaths];
  await task.runSteps(sheets, async sheet => {
    try {
      const text = await readCurrentText(context, sheet);
      if (isRequired(sheet.path) || mayMentionName(text)) {
        inspectText(text, sheet.path);
      }
    } catch (error) {
      if (error instanceof FolderAccess) {
        throw error;
      }
      if (!(error instanceof FileNotFound)) {
        unreadPaths.push(sheet.path);
      }
    }
  });
  return unreadPaths;
}

// An edit that is safe to repeat. After a failed write the changes are still in
// the sheet's unsaved text, where a second pass would shift relative paths again.
export function createSheetEdit(path, getChanges) {
  let editedText = null;
  return {
    path,
    getChanges(text) {
      const changes = text === editedText ? [] : getChanges(text);
      editedText = applyChanges(text, changes);
      return changes;
    },
  };
}

// Applies each edit to its sheet's text as it is then. Resolves to the edits that
// failed, or that a cancellation left out.
export async function applySheetEdits(
  {sessions, catalog, onError},
  edits,
  task,
) {
  const remainingEdits = new Set(edits);

  async function applyEdit(edit) {
    try {
      await sessions.runWithSession(edit.path, session =>
        editText(session, edit.getChanges),
      );
      remainingEdits.delete(edit);
    } catch (error) {
      onError(error);
    }
  }

  // Without an index the library has closed, and no edit can be applied.
  await catalog.libraryIndex?.runBatch(() => task.runSteps(edits, applyEdit));
  return [...remainingEdits];
}
