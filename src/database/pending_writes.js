// One row per edited sheet holds the user's latest text. While is_written is 0
// the file lacks that text. Afterwards the row stays until it is archived as a
// version, because a sync tool may overwrite the file while the app is not running.
import {createArchiveStatements, SHEET_CONDITION} from './versions';

const WRITTEN_ROWS = {
  table: 'pending_writes',
  dateColumn: 'edited_at',
  condition: 'is_written = 1',
};

// A session's first row may replace one that an earlier session left unarchived.
export function savePendingWrite(
  {database, libraryId},
  {sheetPath, baseHash, isWritten, editedAt, text, isFirstRow},
) {
  return database.executeBatch([
    ...(isFirstRow
      ? createArchiveStatements(WRITTEN_ROWS, libraryId, sheetPath)
      : []),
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
  return database.executeBatch(
    createArchiveStatements(WRITTEN_ROWS, libraryId, sheetPath),
  );
}
