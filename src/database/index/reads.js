export async function selectSheets(database, {afterId, limit}) {
  const rows = await database.execute(
    `SELECT *, (
      SELECT json_group_array(fullName) FROM index_tags WHERE sheetId = id
    ) AS tags
    FROM index_sheets WHERE id > ? ORDER BY id LIMIT ?`,
    [afterId, limit],
  );
  return rows.map(row => ({
    ...row,
    hasBOM: row.hasBOM === 1,
    tags: JSON.parse(row.tags),
  }));
}

export function selectEntries(database) {
  return database.execute('SELECT path, kind FROM index_entries', []);
}

export async function selectText(database, sheetId) {
  const [row] = await database.execute(
    'SELECT text FROM index_contents WHERE sheetId = ?',
    [sheetId],
  );
  return row?.text ?? null;
}

export async function selectBacklinks(database, toName) {
  const rows = await database.execute(
    `SELECT sheetId, link, context, label FROM index_backlinks
    WHERE toName = ? ORDER BY rowid`,
    [toName],
  );
  return rows.map(row => ({...row, link: JSON.parse(row.link)}));
}
