// Raise this when the tables or the analysis of a sheet change: the index is
// derived from the library's files, so it is rebuilt instead of migrated.
const SCHEMA_VERSION = 2;

const TABLE_NAMES = [
  'index_sheets',
  'index_contents',
  'index_tags',
  'index_backlinks',
  'index_entries',
  'index_search',
];

const SCHEMA_STATEMENTS = [
  `CREATE TABLE index_sheets (
    id INTEGER PRIMARY KEY,
    path TEXT NOT NULL UNIQUE,
    modifiedAt REAL NOT NULL,
    createdAt REAL NOT NULL,
    size INTEGER NOT NULL,
    contentHash TEXT,
    lineEnding TEXT NOT NULL,
    hasBOM INTEGER NOT NULL,
    excerpt TEXT NOT NULL,
    wordCount INTEGER NOT NULL,
    charCount INTEGER NOT NULL,
    sentenceCount INTEGER NOT NULL,
    status TEXT NOT NULL
  )`,
  `CREATE TABLE index_contents (
    sheetId INTEGER PRIMARY KEY,
    frontMatter TEXT,
    linksOut TEXT NOT NULL,
    text TEXT NOT NULL
  )`,
  `CREATE TABLE index_tags (
    sheetId INTEGER NOT NULL,
    position INTEGER NOT NULL,
    fullName TEXT NOT NULL,
    parent TEXT,
    PRIMARY KEY (sheetId, position)
  ) WITHOUT ROWID`,
  `CREATE TABLE index_backlinks (
    sheetId INTEGER NOT NULL,
    toName TEXT NOT NULL,
    link TEXT NOT NULL,
    context TEXT NOT NULL,
    label TEXT
  )`,
  'CREATE INDEX index_backlinks_by_sheet ON index_backlinks (sheetId)',
  'CREATE INDEX index_backlinks_by_name ON index_backlinks (toName)',
  // Directories and image files.
  `CREATE TABLE index_entries (
    path TEXT PRIMARY KEY,
    kind TEXT NOT NULL
  ) WITHOUT ROWID`,
  // Both columns hold folded text; the rowid is the sheet's id.
  `CREATE VIRTUAL TABLE index_search
    USING fts5(name, body, tokenize = 'trigram case_sensitive 1')`,
  // Fewer segment writes and merges than the defaults shorten the first index.
  "INSERT INTO index_search (index_search, rank) VALUES ('hashsize', 8000000)",
  "INSERT INTO index_search (index_search, rank) VALUES ('automerge', 16)",
  "INSERT INTO index_search (index_search, rank) VALUES ('crisismerge', 32)",
];

export async function prepareIndexSchema(database, libraryId) {
  const indexKey = `${SCHEMA_VERSION}:${libraryId}`;
  await database.execute(
    'CREATE TABLE IF NOT EXISTS index_state (indexKey TEXT NOT NULL)',
    [],
  );
  const [state] = await database.execute(
    'SELECT indexKey FROM index_state',
    [],
  );
  if (state?.indexKey === indexKey) {
    return;
  }
  await database.executeBatch([
    ...[
      ...TABLE_NAMES.map(tableName => `DROP TABLE IF EXISTS ${tableName}`),
      ...SCHEMA_STATEMENTS,
      'DELETE FROM index_state',
    ].map(sql => ({sql, parameters: []})),
    {sql: 'INSERT INTO index_state VALUES (?)', parameters: [indexKey]},
  ]);
}
