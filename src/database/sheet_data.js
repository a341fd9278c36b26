// The user data tables that are keyed by sheet_path and follow a sheet.
const SHEET_TABLES = [
  'editor_states',
  'goals',
  'pending_writes',
  'pins',
  'tabs',
  'versions',
];

const DESCENDANT_CONDITION =
  "substr(sheet_path, 1, length(?2) + 1) = ?2 || '/'";

// Re-keys the data of the sheet at fromPath, or of every sheet in that group. A
// deleted sheet follows its group, but not a later sheet that has taken its path.
export function moveSheetData({database, libraryId}, fromPath, toPath) {
  const createMoveStatement = (table, pathCondition) => ({
    sql: `UPDATE OR REPLACE ${table}
      SET sheet_path = ?3 || substr(sheet_path, length(?2) + 1)
      WHERE library_id = ?1 AND (${pathCondition})`,
    parameters: [libraryId, fromPath, toPath],
  });
  return database.executeBatch([
    ...SHEET_TABLES.map(table =>
      createMoveStatement(table, `sheet_path = ?2 OR ${DESCENDANT_CONDITION}`),
    ),
    createMoveStatement('deleted_sheets', DESCENDANT_CONDITION),
  ]);
}

export function deleteSheetData({database, libraryId}, sheetPath) {
  return database.executeBatch(
    SHEET_TABLES.map(table => ({
      sql: `DELETE FROM ${table} WHERE library_id = ? AND sheet_path = ?`,
      parameters: [libraryId, sheetPath],
    })),
  );
}
