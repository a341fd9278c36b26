import {FolderAccess} from '../files/errors';
import {sortByName} from '../files/indexing/name_order';
import {readSheetBytes} from '../files/sheet_files';
import {
  decodeSheet,
  encodeSheet,
  NEW_SHEET_FORMAT,
} from '../files/text_encoding';
import {isPathWithin, removeSheetExtension} from '../utils/paths';

// Sorts before any character of a name, which keeps a subgroup's sheets together.
const SEGMENT_SEPARATOR = '\x01';

export class SheetUnreadable extends Error {
  name = 'SheetUnreadable';

  constructor(path, cause) {
    super(`readSheetText failed: path=${path} cause=${cause.message}`);
    this.path = path;
    this.cause = cause;
  }
}

// The sheets of a group and its subgroups, in natural name order.
export function listGroupSheetPaths(sheetPaths, groupPath) {
  return sortByName(
    sheetPaths.filter(path => isPathWithin(path, groupPath)),
    path => removeSheetExtension(path).replace(/\//g, SEGMENT_SEPARATOR),
  );
}

// The session of a sheet that is open for editing, whose text may be unsaved.
function findEditingSession(sessions, path) {
  return sessions.listSessions(path).find(session => !session.isReadOnly);
}

async function readBufferText({buffer}) {
  await buffer.closeRevisionGap();
  return buffer.getText();
}

export async function readSheetText({libraryFiles, sessions}, path) {
  const session = findEditingSession(sessions, path);
  if (session) {
    return readBufferText(session);
  }
  try {
    return decodeSheet((await readSheetBytes(libraryFiles, path)).bytes).text;
  } catch (error) {
    throw error instanceof FolderAccess
      ? error
      : new SheetUnreadable(path, error);
  }
}

// The file as it is, or the writer's text while that cannot be saved.
export async function readCurrentBytes({libraryFiles, sessions}, path) {
  const session = findEditingSession(sessions, path);
  await session?.saveText();
  if (session?.isDirty) {
    return encodeSheet(await readBufferText(session), NEW_SHEET_FORMAT);
  }
  return (await readSheetBytes(libraryFiles, path)).bytes;
}
