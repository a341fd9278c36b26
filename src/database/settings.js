export async function loadSettings(database) {
  const rows = await database.execute(
    'SELECT name, value_json FROM settings',
    [],
  );
  return Object.fromEntries(
    rows.map(row => [row.name, JSON.parse(row.value_json)]),
  );
}

export function saveSettings(database, settings) {
  return database.executeBatch(
    Object.entries(settings).map(([name, value]) => ({
      sql: 'INSERT OR REPLACE INTO settings (name, value_json) VALUES (?, ?)',
      parameters: [name, JSON.stringify(value)],
    })),
  );
}
