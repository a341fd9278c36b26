import {
  selectMatchingSheetIds,
  selectMatchPassages,
} from '../../database/index/search';
import {findNamesWithTerms} from './name_matching';
import {createSnippet} from './snippets';
import {
  findTermRanges,
  foldText,
  listAnchors,
  parseQueryTerms,
} from './text_folding';

export const SEARCH_PAGE_SIZE = 20;

const PASSAGE_RADIUS = 200;

// The sheets that have, for each term, a tag that contains it.
function findSheetsWithTags(sheetsByTag, terms) {
  const [firstSheets, ...otherSheets] = terms.map(term => {
    const sheetIds = new Set();
    for (const {foldedLabel, ids} of sheetsByTag) {
      if (foldedLabel.includes(term)) {
        ids.forEach(id => sheetIds.add(id));
      }
    }
    return sheetIds;
  });
  return [...firstSheets].filter(id => otherSheets.every(ids => ids.has(id)));
}

export function createTagTable(sheets) {
  const idsByTag = new Map();
  for (const {id, tags} of sheets) {
    for (const tag of tags) {
      if (!idsByTag.has(tag)) {
        idsByTag.set(tag, []);
      }
      idsByTag.get(tag).push(id);
    }
  }
  return Array.from(idsByTag, ([tag, ids]) => ({
    foldedLabel: foldText(`#${tag}`),
    ids,
  }));
}

// Matches in names come first, then in tags, then in the text by relevance.
async function findSheets({index, nameTable, tagTable, terms, scope, limit}) {
  const ids = new Set();
  if (scope === 'all' || scope === 'names') {
    for (const path of findNamesWithTerms(nameTable, terms, limit)) {
      ids.add(index.getSheet(path)?.id);
    }
  }
  if (ids.size < limit && (scope === 'all' || scope === 'tags')) {
    findSheetsWithTags(tagTable, terms).forEach(id => ids.add(id));
  }
  if (ids.size < limit && (scope === 'all' || scope === 'text')) {
    const textIds = await index.runQuery(selectMatchingSheetIds, {
      terms,
      includesNames: scope === 'all',
      limit,
    });
    textIds.forEach(id => ids.add(id));
  }
  return [...ids].slice(0, limit).map(index.getSheetById).filter(Boolean);
}

async function loadPassages(index, sheets, terms) {
  const rows = await index.runQuery(selectMatchPassages, {
    sheetIds: sheets.map(sheet => sheet.id),
    terms: [...new Set(terms)],
    anchors: listAnchors(terms),
    radius: PASSAGE_RADIUS,
  });
  return new Map(rows.map(row => [row.id, row]));
}

function createResult({sheet, match, terms, scope}) {
  const snippet =
    match?.passage &&
    createSnippet({
      passage: match.passage,
      isSheetStart: match.start === 1,
      terms,
    });
  const searchesNames = scope === 'all' || scope === 'names';
  const searchesTags = scope === 'all' || scope === 'tags';
  return {
    sheet,
    nameRanges: searchesNames ? findTermRanges(sheet.name, terms) : [],
    matchedTags: searchesTags
      ? sheet.tags.filter(tag => findTermRanges(`#${tag}`, terms).length > 0)
      : [],
    // A title that repeats the name says less than the excerpt.
    snippet:
      snippet && snippet.text !== sheet.name
        ? snippet
        : {text: sheet.excerpt, ranges: findTermRanges(sheet.excerpt, terms)},
    matchCount: match?.matchCount ?? 0,
  };
}

// `count` results `{sheet, nameRanges, matchedTags, snippet, matchCount}`, starting
// at `offset`. `scope` is all, names, tags or text.
export async function searchIndex({
  query,
  scope,
  offset = 0,
  count = SEARCH_PAGE_SIZE,
  ...sources
}) {
  const terms = parseQueryTerms(query);
  if (terms.length === 0) {
    return {results: [], hasMore: false};
  }
  const end = offset + count;
  const sheets = await findSheets({...sources, terms, scope, limit: end + 1});
  const page = sheets.slice(offset, end);
  const matches =
    scope === 'names' || page.length === 0
      ? new Map()
      : await loadPassages(sources.index, page, terms);
  return {
    results: page.map(sheet =>
      createResult({sheet, match: matches.get(sheet.id), terms, scope}),
    ),
    hasMore: sheets.length > end,
  };
}
