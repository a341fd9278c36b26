const MAX_VERSION_COUNT = 100;

// Takes the library id as ?1 and the sheet path as ?2.
export const SHEET_CONDITION = 'library_id = ?1 AND sheet_path = ?2';

// Removes interval versions first, oldest first, and never the newest row.
function createPruneStatement(libraryId, sheetPath) {
  return {
    sql: `DELETE FROM versions WHERE id IN (
      SELECT id FROM versions
      WHERE ${SHEET_CONDITION}
        AND id < (SELECT max(id) FROM versions WHERE ${SHEET_CONDITION})
      ORDER BY reason != 'interval', created_at, id
      LIMIT (SELECT max(0, count(*) - ${MAX_VERSION_COUNT})
             FROM versions WHERE ${SHEET_CONDITION}))`,
    parameters: [libraryId, sheetPath],
  };
}

// Deletes the sheet's rows of `table` that meet `condition`, and keeps each text
// that no version holds yet as an interval version, dated by `dateColumn`.
export function createArchiveStatements(
  {table, dateColumn, condition},
  libraryId,
  sheetPath,
) {
  const rows = `FROM ${table} WHERE ${SHEET_CONDITION} AND ${condition}`;
  const parameters = [libraryId, sheetPath];
  return [
    {
      sql: `INSERT INTO versions (library_id, sheet_path, created_at, reason, text)
        SELECT library_id, sheet_path, ${dateColumn}, 'interval', text
        ${rows} AND NOT EXISTS (
          SELECT 1 FROM versions
          WHERE ${SHEET_CONDITION} AND versions.text = ${table}.text)`,
      parameters,
    },
    createPruneStatement(libraryId, sheetPath),
    {sql: `DELETE ${rows}`, parameters},
  ];
}

// An interval version is skipped when another version holds the same text.
// word_count starts as NULL, because counting a long text would delay its save.
export function addVersion({database, libraryId}, {sheetPath, reason, text}) {
  return database.executeBatch([
    {
      sql: `INSERT INTO versions (library_id, sheet_path, created_at, reason, text)
        SELECT ?1, ?2, ?3, ?4, ?5
        WHERE ?4 != 'interval' OR NOT EXISTS (
          SELECT 1 FROM versions WHERE ${SHEET_CONDITION} AND text = ?5)`,
      parameters: [libraryId, sheetPath, Date.now(), reason, text],
    },
    createPruneStatement(libraryId, sheetPath),
  ]);
}

// Newest first, without the texts.
export function listVersions({database, libraryId}, sheetPath) {
  return database.execute(
    `SELECT CAST(id AS TEXT) AS id, sheet_path AS sheetPath,
       created_at AS createdAt, reason, word_count AS wordCount
     FROM versions WHERE ${SHEET_CONDITION}
     ORDER BY created_at DESC, versions.id DESC`,
    [libraryId, sheetPath],
  );
}

export async function getVersionText({database}, versionId) {
  const [row] = await database.execute(
    'SELECT text FROM versions WHERE id = ?',
    [Number(versionId)],
  );
  return row?.text ?? null;
}

export function saveWordCount({database}, versionId, wordCount) {
  return database.execute('UPDATE versions SET word_count = ? WHERE id = ?', [
    wordCount,
    Number(versionId),
  ]);
}
