export async function loadTabs({database, libraryId}) {
  const rows = await database.execute(
    'SELECT sheet_path, is_active FROM tabs WHERE library_id = ? ORDER BY tab_index',
    [libraryId],
  );
  return rows.map(row => ({
    sheetPath: row.sheet_path,
    isActive: row.is_active === 1,
  }));
}

export function saveTabs({database, libraryId}, tabs) {
  return database.executeBatch([
    {sql: 'DELETE FROM tabs WHERE library_id = ?', parameters: [libraryId]},
    ...tabs.map(({sheetPath, isActive}, tabIndex) => ({
      sql: `INSERT INTO tabs (library_id, sheet_path, tab_index, is_active)
        VALUES (?, ?, ?, ?)`,
      parameters: [libraryId, sheetPath, tabIndex, Number(isActive)],
    })),
  ]);
}
