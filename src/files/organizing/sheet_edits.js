// Finds and rewrites the sheets that a rename affects.
import {applyChanges} from '../../markdown/rewrites';
import {decodeUrlPart} from '../../markdown/urls';
import {FileNotFound, FolderAccess} from '../errors';
import {foldText} from '../indexing/text_folding';
import {editText} from '../saving/session_operations';
import {readSheetBytes} from '../sheet_files';
import {decodeForDisplay, decodeSheet, InvalidText} from '../text_encoding';

const WORD_PATTERN = /[\p{L}\p{N}]+/gu;

// Returns a quick test of whether a text may mention one of `names`, which spares
// most sheets a parse. It compares words, as a link may escape anything else.
export function createMentionTest(names) {
  const wordLists = names.map(name => foldText(name).match(WORD_PATTERN) ?? []);
  return function mayMentionName(text) {
    const foldedText = foldText(decodeUrlPart(text));
    return wordLists.some(words =>
      words.every(word => foldedText.includes(word)),
    );
  };
}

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

// A sheet's latest text: unsaved, else indexed if the listing proves the index
// current, else read from the file.
export async function readCurrentText(
  {libraryFiles, sessions, catalog},
  {path, size, modifiedAt},
) {
  const [session] = sessions.listSessions(path);
  if (session?.isDirty) {
    return session.buffer.getText();
  }
  const row = catalog.getSheet(path);
  const isIndexCurrent =
    row?.status === 'indexed' &&
    row.size === size &&
    row.modifiedAt === modifiedAt;
  const indexedText = isIndexCurrent
    ? await catalog.getIndexedText(path)
    : null;
  return indexedText ?? readFileText(libraryFiles, path);
}

// Calls `inspectText(text, path)` for each sheet of a result of listContents.
// Resolves to the paths of the sheets and groups that could not be read.
export async function inspectSheets(context, {contents, task, inspectText}) {
  const unreadPaths = [...contents.unlistedPaths];
  await task.runSteps(contents.sheets, async sheet => {
    try {
      inspectText(await readCurrentText(context, sheet), sheet.path);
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
export async function applySheetEdits({sessions, onError}, edits, task) {
  const remainingEdits = new Set(edits);
  await task.runSteps(edits, async edit => {
    try {
      await sessions.runWithSession(edit.path, session =>
        editText(session, edit.getChanges),
      );
      remainingEdits.delete(edit);
    } catch (error) {
      onError(error);
    }
  });
  return [...remainingEdits];
}
