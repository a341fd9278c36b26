const TRIGRAM_LENGTH = 3;

function hasTrigram(term) {
  return [...term].length >= TRIGRAM_LENGTH;
}

// Inside an FTS5 string nothing is syntax except the quote itself.
function quoteTerm(term) {
  return `"${term.replace(/"/g, '""')}"`;
}

function buildMatchExpression(terms, includesNames) {
  const everyTerm = terms.filter(hasTrigram).map(quoteTerm).join(' AND ');
  // The phrase adds no rows; it raises the rank of those that contain it.
  const expression =
    terms.length > 1
      ? `(${everyTerm}) OR ${quoteTerm(terms.join(' '))}`
      : everyTerm;
  return includesNames ? expression : `body: (${expression})`;
}

// The ids of the sheets that contain every folded term, best first. Terms too
// short for the trigram index are found by scanning, which gives no rank.
export async function selectMatchingSheetIds(
  database,
  {terms, includesNames, limit},
) {
  const isRanked = terms.some(hasTrigram);
  const shortTerms = terms.filter(term => !hasTrigram(term));
  const searchedText = includesNames ? "name || ' ' || body" : 'body';
  const conditions = shortTerms.map(() => `instr(${searchedText}, ?)`);
  const parameters = [...shortTerms];
  if (isRanked) {
    conditions.push('index_search MATCH ?');
    parameters.push(buildMatchExpression(terms, includesNames));
  }
  const rows = await database.execute(
    `SELECT rowid AS id FROM index_search WHERE ${conditions.join(' AND ')}
    ORDER BY ${isRanked ? 'bm25(index_search)' : 'rowid DESC'} LIMIT ?`,
    [...parameters, limit],
  );
  return rows.map(row => row.id);
}

// For each sheet: how often the terms occur, and its source text within `radius`
// code points of the first of `anchors` that it contains (null for none). Folding
// only shortens text, so the source position is at most the difference of the two
// lengths past the folded position.
export function selectMatchPassages(
  database,
  {sheetIds, terms, anchors, radius},
) {
  const matchCount = terms
    .map(
      () =>
        "(octet_length(body) - octet_length(replace(body, ?, ''))) / octet_length(?)",
    )
    .join(' + ');
  const positions = anchors.map(() => 'nullif(instr(body, ?), 0)').join();
  return database.execute(
    `WITH matches AS MATERIALIZED (
      SELECT rowid AS id, length(body) AS foldedLength,
        ${matchCount} AS matchCount,
        max(1, coalesce(${positions}, NULL) - ?) AS start
      FROM index_search WHERE rowid IN (SELECT value FROM json_each(?))
    )
    SELECT id, matchCount, start,
      substr(text, start, ? + max(0, length(text) - foldedLength)) AS passage
    FROM matches JOIN index_contents ON sheetId = id`,
    [
      ...terms.flatMap(term => [term, term]),
      ...anchors,
      radius,
      JSON.stringify(sheetIds),
      2 * radius + anchors[0].length,
    ],
  );
}
