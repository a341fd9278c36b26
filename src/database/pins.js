export async function listPinnedPaths({database, libraryId}) {
  const rows = await database.execute(
    'SELECT sheet_path FROM pins WHERE library_id = ?',
    [libraryId],
  );
  return rows.map(row => row.sheet_path);
}

export function savePin({database, libraryId}, sheetPath, isPinned) {
  return database.execute(
    isPinned
      ? 'INSERT OR IGNORE INTO pins (library_id, sheet_path) VALUES (?, ?)'
      : 'DELETE FROM pins WHERE library_id = ? AND sheet_path = ?',
    [libraryId, sheetPath],
  );
}
