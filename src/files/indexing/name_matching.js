import UFuzzy from '@leeoniya/ufuzzy';
import {getSheetName} from '../../utils/paths';
import {findIndexesWithCharacters, findIndexesWithTerm} from './name_table';
import {
  findTermRanges,
  foldText,
  getSourceRange,
  parseQueryTerms,
} from './text_folding';

const MAX_NAME_MATCH_COUNT = 20;
const MAX_TYPO_QUERY_LENGTH = 40;
// Nearly every name contains a part of a shorter word.
const MIN_SPLIT_WORD_LENGTH = 5;
const MAX_TYPO_CANDIDATE_COUNT = 100;
// File systems allow 255 characters in a name.
const NAME_LENGTH_BOUND = 256;
const SEPARATOR = '[ -/:-@\\[-`{-~]';
const SEPARATOR_PATTERN = new RegExp(SEPARATOR);
const SEPARATORS_PATTERN = new RegExp(`${SEPARATOR}+`, 'g');
const WORD_OR_NUMBER_PATTERN = /\d+|[^\d ]+/g;

// One wrong, missing, extra or swapped character in each word, in any script.
const typoMatcher = new UFuzzy({
  intraMode: 1,
  intraSlice: [0, Infinity],
  interSplit: `${SEPARATOR}+`,
  interBound: SEPARATOR,
  intraChars: '[^ ]',
});

// Lower is better: a match that starts a word, then an early one, then a short name.
function getNameCost(foldedName, position) {
  const startsWord =
    position === 0 || SEPARATOR_PATTERN.test(foldedName[position - 1]);
  const positionCost = startsWord ? position : NAME_LENGTH_BOUND + position;
  return positionCost * NAME_LENGTH_BOUND + foldedName.length;
}

function hasEveryTerm(foldedName, terms) {
  return terms.every(term => foldedName.includes(term));
}

// The paths of the `limit` best names that contain every term.
export function findNamesWithTerms({paths, foldedNames}, terms, limit) {
  const [firstTerm] = terms;
  const sortKeys = [];
  let prefixMatchCount = 0;
  for (let index = 0; index < foldedNames.length; index++) {
    const foldedName = foldedNames[index];
    const position = foldedName.indexOf(firstTerm);
    // Once `limit` names start with the term, no other name can be among the best.
    const canRank =
      position === 0 || (position > 0 && prefixMatchCount < limit);
    if (canRank && (terms.length === 1 || hasEveryTerm(foldedName, terms))) {
      prefixMatchCount += position === 0 ? 1 : 0;
      sortKeys.push(getNameCost(foldedName, position) * paths.length + index);
    }
  }
  // A typed array sorts natively; a comparator costs a call per comparison.
  const bestKeys = new Float64Array(sortKeys).sort().subarray(0, limit);
  return Array.from(bestKeys, sortKey => paths[sortKey % paths.length]);
}

// One typo changes at most two adjacent characters of a word, so the part before or
// after its middle character is intact. Returns null for all names.
function findTypoCandidates(nameTable, needle) {
  const [word] = needle
    .match(WORD_OR_NUMBER_PATTERN)
    .sort((first, second) => second.length - first.length);
  if (word.length < MIN_SPLIT_WORD_LENGTH) {
    return null;
  }
  const middleIndex = Math.floor(word.length / 2);
  const parts = [word.slice(0, middleIndex), word.slice(middleIndex + 1)];
  return [
    ...new Set(parts.flatMap(part => findIndexesWithTerm(nameTable, part))),
  ];
}

function findNamesWithTypos(nameTable, terms) {
  const {paths, foldedNames} = nameTable;
  // uFuzzy reads quotes and a leading hyphen as operators.
  const needle = terms.join(' ').replace(SEPARATORS_PATTERN, ' ').trim();
  if (needle === '' || needle.length > MAX_TYPO_QUERY_LENGTH) {
    return [];
  }
  const candidates = typoMatcher
    .filter(foldedNames, needle, findTypoCandidates(nameTable, needle))
    .slice(0, MAX_TYPO_CANDIDATE_COUNT);
  const info = typoMatcher.info(candidates, foldedNames, needle);
  return typoMatcher.sort(info, foldedNames, needle).map(infoIndex => {
    const offsets = info.ranges[infoIndex];
    const foldedRanges = [];
    for (let index = 0; index < offsets.length; index += 2) {
      foldedRanges.push({from: offsets[index], to: offsets[index + 1]});
    }
    return {path: paths[info.idx[infoIndex]], foldedRanges};
  });
}

function findSubsequenceRanges(foldedName, characters) {
  const ranges = [];
  let to = 0;
  for (let index = 0; index < characters.length; index++) {
    const from = foldedName.indexOf(characters[index], to);
    if (from === -1) {
      return null;
    }
    to = from + characters[index].length;
    ranges.push({from, to});
  }
  return ranges;
}

function getSpanLength({foldedRanges}) {
  return foldedRanges[foldedRanges.length - 1].to - foldedRanges[0].from;
}

// Abbreviations: "lhr" finds "Lighthouse Road".
function findNamesWithSubsequence(nameTable, terms) {
  const {paths, foldedNames} = nameTable;
  const characters = [...terms.join('')];
  const matches = [];
  for (const index of findIndexesWithCharacters(nameTable, terms.join(''))) {
    const foldedRanges = findSubsequenceRanges(foldedNames[index], characters);
    if (foldedRanges) {
      matches.push({path: paths[index], foldedRanges});
    }
  }
  return matches.sort(
    (first, second) => getSpanLength(first) - getSpanLength(second),
  );
}

function toSourceMatch({path, foldedRanges}) {
  const name = getSheetName(path);
  return {
    path,
    ranges: foldedRanges.map(range =>
      getSourceRange(name, foldText(name), range),
    ),
  };
}

// The best `{path, ranges}` for `query`: literal matches, or else fuzzy ones.
export function matchNames(nameTable, query) {
  const terms = parseQueryTerms(query);
  if (terms.length === 0) {
    return [];
  }
  const paths = findNamesWithTerms(nameTable, terms, MAX_NAME_MATCH_COUNT);
  if (paths.length > 0) {
    return paths.map(path => ({
      path,
      ranges: findTermRanges(getSheetName(path), terms),
    }));
  }
  const typoMatches = findNamesWithTypos(nameTable, terms);
  const fuzzyMatches =
    typoMatches.length > 0
      ? typoMatches
      : findNamesWithSubsequence(nameTable, terms);
  return fuzzyMatches.slice(0, MAX_NAME_MATCH_COUNT).map(toSourceMatch);
}
