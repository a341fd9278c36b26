import {createArchiveStatements, SHEET_CONDITION} from './versions';

const EXCERPT_SOURCE_LENGTH = 2000;

// A file that returns may hold other text than its row, so the row is archived.
const EXTERNAL_ROWS = {
  table: 'deleted_sheets',
  dateColumn: 'deleted_at',
  condition: 'is_external = 1',
};

// `sheets` is [{path, text, format}]. isExternal means that another app or device
// removed the files; an earlier such row of the path becomes a version.
export function addDeletedSheets({database, libraryId}, sheets, {isExternal}) {
  return database.executeBatch(
    sheets.flatMap(({path, text, format}) => [
      {
        sql: `DELETE FROM deleted_sheets
          WHERE library_id = ? AND sheet_path = ? AND text = ?`,
        parameters: [libraryId, path, text],
      },
      ...createArchiveStatements(EXTERNAL_ROWS, libraryId, path),
      {
        sql: `INSERT INTO deleted_sheets
            (library_id, sheet_path, deleted_at, is_external, format_json, text)
          VALUES (?, ?, ?, ?, ?, ?)`,
        parameters: [
          libraryId,
          path,
          Date.now(),
          Number(isExternal),
          format ? JSON.stringify(format) : null,
          text,
        ],
      },
    ]),
  );
}

// For a path whose externally removed file has returned.
export function archiveExternalDeletion({database, libraryId}, sheetPath) {
  return database.executeBatch(
    createArchiveStatements(EXTERNAL_ROWS, libraryId, sheetPath),
  );
}

// Newest first, each with only the start of its text.
export async function listDeletedSheets({database, libraryId}) {
  const rows = await database.execute(
    `SELECT id, sheet_path AS path, deleted_at AS deletedAt,
       is_external AS isExternal,
       substr(text, 1, ${EXCERPT_SOURCE_LENGTH}) AS leadingText
     FROM deleted_sheets WHERE library_id = ? ORDER BY deleted_at DESC, id DESC`,
    [libraryId],
  );
  return rows.map(row => ({...row, isExternal: row.isExternal === 1}));
}

// Resolves to {text, format}, where format is null when it was not known.
export async function findDeletedContent({database}, id) {
  const [row] = await database.execute(
    'SELECT text, format_json FROM deleted_sheets WHERE id = ?',
    [id],
  );
  return row ? {text: row.text, format: JSON.parse(row.format_json)} : null;
}

// The path in a listed row is stale once its group has moved.
export async function findDeletedPath({database}, id) {
  const [row] = await database.execute(
    'SELECT sheet_path FROM deleted_sheets WHERE id = ?',
    [id],
  );
  return row?.sheet_path ?? null;
}

export function removeDeletedSheet({database}, id) {
  return database.execute('DELETE FROM deleted_sheets WHERE id = ?', [id]);
}

// Whether a deleted sheet or unsaved text still needs the path's versions.
export async function isPathReferenced({database, libraryId}, sheetPath) {
  const rows = await database.execute(
    `SELECT 1 FROM deleted_sheets WHERE ${SHEET_CONDITION}
     UNION ALL
     SELECT 1 FROM pending_writes WHERE ${SHEET_CONDITION} AND is_written = 0`,
    [libraryId, sheetPath],
  );
  return rows.length > 0;
}
