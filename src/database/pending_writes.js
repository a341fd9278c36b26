// One row per edited sheet holds the writer's latest text. While is_written is 0
// the file lacks that text. Afterwards the row stays until a version takes it over,
// because a sync tool may overwrite the file while the app is not running.
import {createPruneStatement} from './versions';

const SHEET_CONDITION = 'library_id = ?1 AND sheet_path = ?2';

// Turns the sheet's written row, if it has one, into an interval version.
function createArchiveStatements(libraryId, sheetPath) {
  const parameters = [libraryId, sheetPath];
  return [
    {
      sql: `INSERT INTO versions (library_id, sheet_path, created_at, reason, text)
        SELECT library_id, sheet_path, edited_at, 'interval', text
        FROM pending_writes
        WHERE ${SHEET_CONDITION} AND is_written = 1 AND NOT EXISTS (
          SELECT 1 FROM versions
          WHERE ${SHEET_CONDITION} AND versions.text = pending_writes.text)`,
      parameters,
    },
    createPruneStatement(libraryId, sheetPath),
    {
      sql: `DELETE FROM pending_writes WHERE ${SHEET_CONDITION} AND is_written = 1`,
      parameters,
    },
  ];
}

// A session's first row may replace one that an earlier session left unarchived.
export function savePendingWrite(
  {database, libraryId},
  {sheetPath, baseHash, isWritten, editedAt, text, isFirstRow},
) {
  return database.executeBatch([
    ...(isFirstRow ? createArchiveStatements(libraryId, sheetPath) : []),
    {
      sql: `INSERT OR REPLACE INTO pending_writes
          (library_id, sheet_path, base_hash, is_written, edited_at, text)
        VALUES (?, ?, ?, ?, ?, ?)`,
      parameters: [
        libraryId,
        sheetPath,
        baseHash,
        Number(isWritten),
        editedAt,
        text,
      ],
    },
  ]);
}

export async function findUnwrittenText({database, libraryId}, sheetPath) {
  const [row] = await database.execute(
    `SELECT base_hash AS baseHash, edited_at AS editedAt, text
     FROM pending_writes WHERE ${SHEET_CONDITION} AND is_written = 0`,
    [libraryId, sheetPath],
  );
  return row ?? null;
}

export async function listPendingPaths({database, libraryId}, {isWritten}) {
  const rows = await database.execute(
    'SELECT sheet_path FROM pending_writes WHERE library_id = ? AND is_written = ?',
    [libraryId, Number(isWritten)],
  );
  return rows.map(row => row.sheet_path);
}

export function archiveWrittenText({database, libraryId}, sheetPath) {
  return database.executeBatch(createArchiveStatements(libraryId, sheetPath));
}
