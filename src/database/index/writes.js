// Old SQLite builds allow 999 parameters in a statement.
const MAX_PARAMETER_COUNT = 999;

const SHEET_COLUMNS = [
  'id',
  'path',
  'modifiedAt',
  'createdAt',
  'size',
  'contentHash',
  'lineEnding',
  'hasBOM',
  'excerpt',
  'wordCount',
  'charCount',
  'sentenceCount',
  'status',
];

function buildInserts(target, valueRows) {
  if (valueRows.length === 0) {
    return [];
  }
  const placeholders = `(${valueRows[0].map(() => '?').join()})`;
  const chunkSize = Math.floor(MAX_PARAMETER_COUNT / valueRows[0].length);
  const statements = [];
  for (let start = 0; start < valueRows.length; start += chunkSize) {
    const chunk = valueRows.slice(start, start + chunkSize);
    const values = chunk.map(() => placeholders).join();
    statements.push({
      sql: `INSERT OR REPLACE INTO ${target} VALUES ${values}`,
      parameters: chunk.flat(),
    });
  }
  return statements;
}

function buildDeletes(tableName, column, keys) {
  if (keys.length === 0) {
    return [];
  }
  return [
    {
      sql: `DELETE FROM ${tableName} WHERE ${column} IN (SELECT value FROM json_each(?))`,
      parameters: [JSON.stringify(keys)],
    },
  ];
}

// Splits a Map whose value null means deletion.
function splitChanges(changes) {
  const entries = [...changes];
  return {
    saved: entries.filter(([, value]) => value !== null),
    deletedKeys: entries
      .filter(([, value]) => value === null)
      .map(([key]) => key),
  };
}

function buildSheetStatements(sheets) {
  const {saved, deletedKeys} = splitChanges(sheets);
  return [
    ...buildDeletes('index_sheets', 'id', deletedKeys),
    ...buildInserts(
      `index_sheets (${SHEET_COLUMNS.join()})`,
      saved.map(([, sheet]) =>
        SHEET_COLUMNS.map(column =>
          column === 'hasBOM' ? Number(sheet.hasBOM) : sheet[column],
        ),
      ),
    ),
  ];
}

function buildEntryStatements(entries) {
  const {saved, deletedKeys} = splitChanges(entries);
  return [
    ...buildDeletes('index_entries', 'path', deletedKeys),
    ...buildInserts('index_entries', saved),
  ];
}

function buildContentStatements(contents) {
  const {saved, deletedKeys} = splitChanges(contents);
  const changedIds = [...contents.keys()];
  // FTS5 writes a new segment whenever a rowid is lower than the one before.
  saved.sort(([firstId], [secondId]) => firstId - secondId);
  return [
    ...buildDeletes('index_tags', 'sheetId', changedIds),
    ...buildDeletes('index_backlinks', 'sheetId', changedIds),
    ...buildDeletes('index_contents', 'sheetId', deletedKeys),
    ...buildDeletes('index_search', 'rowid', deletedKeys),
    ...buildInserts(
      'index_contents',
      saved.map(([id, {frontMatter, linksOut, text}]) => [
        id,
        frontMatter === null ? null : JSON.stringify(frontMatter),
        JSON.stringify(linksOut),
        text,
      ]),
    ),
    ...buildInserts(
      'index_tags',
      saved.flatMap(([id, {tags}]) =>
        tags.map((tag, position) => [id, position, tag.fullName, tag.parent]),
      ),
    ),
    ...buildInserts(
      'index_backlinks',
      saved.flatMap(([id, {backlinks}]) =>
        backlinks.map(({toName, link, context, label}) => [
          id,
          toName,
          JSON.stringify(link),
          context,
          label,
        ]),
      ),
    ),
    ...buildInserts(
      'index_search (rowid, name, body)',
      saved.map(([id, {foldedName, foldedText}]) => [
        id,
        foldedName,
        foldedText,
      ]),
    ),
  ];
}

// `sheets`, `contents` and `foldedNames` are keyed by sheet id, `entries` by
// path. The value null deletes.
export function createIndexChanges() {
  return {
    sheets: new Map(),
    contents: new Map(),
    foldedNames: new Map(),
    entries: new Map(),
  };
}

export function writeIndexChanges(database, changes) {
  return database.executeBatch([
    ...buildSheetStatements(changes.sheets),
    ...buildEntryStatements(changes.entries),
    ...buildContentStatements(changes.contents),
    ...[...changes.foldedNames].map(([id, foldedName]) => ({
      sql: 'UPDATE index_search SET name = ? WHERE rowid = ?',
      parameters: [foldedName, id],
    })),
  ]);
}
