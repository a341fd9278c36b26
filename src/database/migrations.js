// Migration N takes `PRAGMA user_version` from N to N + 1. A released migration
// never changes. Each string is one statement, as nitro-sqlite runs only the first.
export const MIGRATIONS = [
  [
    `CREATE TABLE libraries (
      id INTEGER PRIMARY KEY,
      root_uri TEXT NOT NULL UNIQUE,
      bookmark TEXT NOT NULL,
      name TEXT NOT NULL,
      last_scan INTEGER
    )`,
    `CREATE TABLE settings (
      name TEXT PRIMARY KEY,
      value_json TEXT NOT NULL
    )`,
    `CREATE TABLE pending_writes (
      library_id INTEGER NOT NULL,
      sheet_path TEXT NOT NULL,
      base_hash TEXT NOT NULL,
      is_written INTEGER NOT NULL,
      edited_at INTEGER NOT NULL,
      text TEXT NOT NULL,
      PRIMARY KEY (library_id, sheet_path)
    )`,
    `CREATE TABLE versions (
      id INTEGER PRIMARY KEY AUTOINCREMENT,
      library_id INTEGER NOT NULL,
      sheet_path TEXT NOT NULL,
      created_at INTEGER NOT NULL,
      reason TEXT NOT NULL,
      word_count INTEGER,
      text TEXT NOT NULL
    )`,
    'CREATE INDEX versions_by_sheet ON versions (library_id, sheet_path)',
    `CREATE TABLE editor_states (
      library_id INTEGER NOT NULL,
      sheet_path TEXT NOT NULL,
      opened_at INTEGER NOT NULL,
      state_json TEXT NOT NULL,
      PRIMARY KEY (library_id, sheet_path)
    )`,
    `CREATE TABLE tabs (
      library_id INTEGER NOT NULL,
      sheet_path TEXT NOT NULL,
      tab_index INTEGER NOT NULL,
      is_active INTEGER NOT NULL,
      PRIMARY KEY (library_id, sheet_path)
    )`,
    `CREATE TABLE goals (
      library_id INTEGER NOT NULL,
      sheet_path TEXT NOT NULL,
      kind TEXT NOT NULL,
      mode TEXT NOT NULL,
      target INTEGER NOT NULL,
      deadline TEXT,
      PRIMARY KEY (library_id, sheet_path)
    )`,
    `CREATE TABLE pins (
      library_id INTEGER NOT NULL,
      sheet_path TEXT NOT NULL,
      PRIMARY KEY (library_id, sheet_path)
    )`,
    `CREATE TABLE deleted_sheets (
      id INTEGER PRIMARY KEY AUTOINCREMENT,
      library_id INTEGER NOT NULL,
      sheet_path TEXT NOT NULL,
      deleted_at INTEGER NOT NULL,
      is_external INTEGER NOT NULL,
      format_json TEXT,
      text TEXT NOT NULL
    )`,
  ],
];
