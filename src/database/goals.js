// Resolves to a Map from each sheet path to its goal.
export async function loadGoals({database, libraryId}) {
  const rows = await database.execute(
    'SELECT sheet_path, kind, mode, target, deadline FROM goals WHERE library_id = ?',
    [libraryId],
  );
  return new Map(rows.map(({sheet_path: path, ...goal}) => [path, goal]));
}

export function saveGoal(
  {database, libraryId},
  sheetPath,
  {kind, mode, target, deadline},
) {
  return database.execute(
    `INSERT OR REPLACE INTO goals
       (library_id, sheet_path, kind, mode, target, deadline)
     VALUES (?, ?, ?, ?, ?, ?)`,
    [libraryId, sheetPath, kind, mode, target, deadline],
  );
}

export function deleteGoal({database, libraryId}, sheetPath) {
  return database.execute(
    'DELETE FROM goals WHERE library_id = ? AND sheet_path = ?',
    [libraryId, sheetPath],
  );
}
