const TRIGRAM_LENGTH = 3;
const MAX_RANKED_COUNT = 200;
// Added to each length, so that a sheet of one line does not outrank all others.
const LENGTH_BIAS = 2000;

function hasTrigram(term) {
  return [...term].length >= TRIGRAM_LENGTH;
}

// Inside an FTS5 string nothing is syntax except the quote itself.
function quoteTerm(term) {
  return `"${term.replace(/"/g, '""')}"`;
}

// The clauses that select the sheets with every term, the last added first. Terms
// too short for the trigram index are found by scanning.
function buildMatchClauses({terms, includesNames, limit}) {
  const shortTerms = terms.filter(term => !hasTrigram(term));
  const searchedText = includesNames ? "name || ' ' || body" : 'body';
  const conditions = shortTerms.map(() => `instr(${searchedText}, ?)`);
  const parameters = [...shortTerms];
  if (terms.some(hasTrigram)) {
    const expression = terms.filter(hasTrigram).map(quoteTerm).join(' AND ');
    conditions.push('index_search MATCH ?');
    parameters.push(includesNames ? expression : `body: (${expression})`);
  }
  return {
    sql: `FROM index_search WHERE ${conditions.join(' AND ')}
      ORDER BY rowid DESC LIMIT ?`,
    parameters: [...parameters, limit],
  };
}

// The expression for how often the terms occur in `body`.
function buildMatchCount(terms) {
  const termCount =
    "(octet_length(body) - octet_length(replace(body, ?, ''))) / octet_length(?)";
  return {
    sql: terms.map(() => termCount).join(' + '),
    parameters: terms.flatMap(term => [term, term]),
  };
}

// The ids of the sheets that contain every folded term, unranked.
export async function selectSheetIdsWithTerms(database, query) {
  const {sql, parameters} = buildMatchClauses(query);
  const rows = await database.execute(`SELECT rowid AS id ${sql}`, parameters);
  return rows.map(row => row.id);
}

// The same ids: those with the whole phrase first, then by matches per byte.
async function selectRankedSheetIds(database, query) {
  const clauses = buildMatchClauses(query);
  const matchCount = buildMatchCount(query.terms);
  const rows = await database.execute(
    `SELECT id FROM (SELECT rowid AS id, body ${clauses.sql})
    ORDER BY instr(body, ?) = 0,
      1.0 * (${matchCount.sql}) / (octet_length(body) + ${LENGTH_BIAS}) DESC, id DESC`,
    [...clauses.parameters, query.terms.join(' '), ...matchCount.parameters],
  );
  return rows.map(row => row.id);
}

// The ids of the sheets that contain every folded term, best first. Only
// MAX_RANKED_COUNT are ranked: FTS5's bm25 would read every occurrence of a common
// word in the library.
export async function selectMatchingSheetIds(database, query) {
  const {terms, limit} = query;
  const rankedIds = await selectRankedSheetIds(database, {
    ...query,
    limit: MAX_RANKED_COUNT,
  });
  if (rankedIds.length < MAX_RANKED_COUNT) {
    return rankedIds.slice(0, limit);
  }
  const phraseQuery = {...query, terms: [terms.join(' ')]};
  const phraseIds =
    terms.length > 1
      ? await selectSheetIdsWithTerms(database, phraseQuery)
      : [];
  const laterIds =
    limit > MAX_RANKED_COUNT
      ? await selectSheetIdsWithTerms(database, query)
      : [];
  return [...new Set([...phraseIds, ...rankedIds, ...laterIds])].slice(
    0,
    limit,
  );
}

// For each sheet: how often the terms occur, and its source text within `radius`
// code points of the first of `anchors` that it contains (null for none). Folding
// only shortens text, so the source position is at most the difference of the two
// lengths past the folded position.
export function selectMatchPassages(
  database,
  {sheetIds, terms, anchors, radius},
) {
  const matchCount = buildMatchCount(terms);
  const positions = anchors.map(() => 'nullif(instr(body, ?), 0)').join();
  return database.execute(
    `WITH matches AS MATERIALIZED (
      SELECT rowid AS id, length(body) AS foldedLength,
        ${matchCount.sql} AS matchCount,
        max(1, coalesce(${positions}, NULL) - ?) AS start
      FROM index_search WHERE rowid IN (SELECT value FROM json_each(?))
    )
    SELECT id, matchCount, start,
      substr(text, start, ? + max(0, length(text) - foldedLength)) AS passage
    FROM matches JOIN index_contents ON sheetId = id`,
    [
      ...matchCount.parameters,
      ...anchors,
      radius,
      JSON.stringify(sheetIds),
      2 * radius + anchors[0].length,
    ],
  );
}
