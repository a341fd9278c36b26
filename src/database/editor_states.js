export async function findEditorState({database, libraryId}, sheetPath) {
  const [row] = await database.execute(
    'SELECT state_json FROM editor_states WHERE library_id = ? AND sheet_path = ?',
    [libraryId, sheetPath],
  );
  return row ? JSON.parse(row.state_json) : null;
}

export function saveEditorState(
  {database, libraryId},
  {sheetPath, openedAt, editorState},
) {
  return database.execute(
    `INSERT OR REPLACE INTO editor_states
       (library_id, sheet_path, opened_at, state_json) VALUES (?, ?, ?, ?)`,
    [libraryId, sheetPath, openedAt, JSON.stringify(editorState)],
  );
}

export async function listRecentPaths({database, libraryId}, maxCount) {
  const rows = await database.execute(
    `SELECT sheet_path FROM editor_states WHERE library_id = ?
     ORDER BY opened_at DESC LIMIT ?`,
    [libraryId, maxCount],
  );
  return rows.map(row => row.sheet_path);
}
