// Search compares folded text: lower case, without accents, with plain quotes.
// Folding keeps the length except where it drops or composes combining characters.

export const MAX_QUERY_LENGTH = 200;

const NON_ASCII_PATTERN = /[\u0080-\uffff]/;
// Latin, Greek and Cyrillic accents, Hebrew and Arabic vowel points, and the Indic
// nukta, which NFC does not recompose and which would lengthen the text. Other
// marks distinguish letters and stay.
const ACCENT_PATTERN =
  /[\u0300-\u036f\u0591-\u05bd\u05c1\u05c2\u064b-\u0652\u093c\u09bc\u0a3c\u0b3c]/g;
// Sequences that folding can shorten: marks with their base, and Hangul jamo.
const CLUSTER_PATTERN = /\P{M}?\p{M}+|[\u1100-\u11ff]+/gu;

// Characters without a canonical decomposition.
const REPLACEMENTS = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '\u00a0': ' ',
};
const REPLACED_PATTERN = new RegExp(
  `[${Object.keys(REPLACEMENTS).join('')}]`,
  'g',
);

export function foldText(text) {
  const lowerCaseText = text.toLowerCase();
  if (!NON_ASCII_PATTERN.test(lowerCaseText)) {
    return lowerCaseText;
  }
  return lowerCaseText
    .normalize('NFD')
    .replace(ACCENT_PATTERN, '')
    .normalize('NFC')
    .replace(REPLACED_PATTERN, character => REPLACEMENTS[character]);
}

// The folded words of `query`, in order. SQLite would cut a term at NUL.
export function parseQueryTerms(query) {
  return foldText(query.slice(0, MAX_QUERY_LENGTH))
    .split(/[\s\0]+/)
    .filter(term => term !== '');
}

function getSourceOffset(text, foldedOffset) {
  let removedLength = 0;
  for (const {0: cluster, index} of text.matchAll(CLUSTER_PATTERN)) {
    if (index - removedLength >= foldedOffset) {
      break;
    }
    removedLength += cluster.length - foldText(cluster).length;
  }
  return foldedOffset + removedLength;
}

// Converts a {from, to} range of `foldedText` to the same range of `text`.
export function getSourceRange(text, foldedText, range) {
  if (text.length === foldedText.length) {
    return range;
  }
  return {
    from: getSourceOffset(text, range.from),
    to: getSourceOffset(text, range.to),
  };
}

// Every occurrence of the terms in `text`, in order, with overlaps merged.
export function findTermRanges(text, terms) {
  const foldedText = foldText(text);
  const ranges = [];
  for (const term of terms) {
    let from = foldedText.indexOf(term);
    while (from !== -1) {
      ranges.push({from, to: from + term.length});
      from = foldedText.indexOf(term, from + term.length);
    }
  }
  ranges.sort((first, second) => first.from - second.from);
  const mergedRanges = [];
  for (const range of ranges) {
    const previousRange = mergedRanges[mergedRanges.length - 1];
    if (previousRange && range.from <= previousRange.to) {
      previousRange.to = Math.max(previousRange.to, range.to);
    } else {
      mergedRanges.push(range);
    }
  }
  return mergedRanges.map(range => getSourceRange(text, foldedText, range));
}

// What a result points at, by preference: the whole phrase, then the longest term.
export function listAnchors(terms) {
  const longestFirst = [...terms].sort(
    (first, second) => second.length - first.length,
  );
  return [...new Set([terms.join(' '), ...longestFirst])];
}

// Folding keeps line breaks, so only the line of the range needs converting.
function getSourceRangeInLine(text, foldedText, {from, to}) {
  let lineStart = 0;
  let foldedLineStart = 0;
  let lineBreak = foldedText.indexOf('\n');
  while (lineBreak !== -1 && lineBreak < from) {
    lineStart = text.indexOf('\n', lineStart) + 1;
    foldedLineStart = lineBreak + 1;
    lineBreak = foldedText.indexOf('\n', foldedLineStart);
  }
  const range = getSourceRange(
    text.slice(lineStart),
    foldedText.slice(foldedLineStart),
    {from: from - foldedLineStart, to: to - foldedLineStart},
  );
  return {from: lineStart + range.from, to: lineStart + range.to};
}

// The range in `text` of the match that a search result shows, or null.
export function findAnchorRange(text, terms) {
  const foldedText = foldText(text);
  for (const anchor of listAnchors(terms)) {
    const from = foldedText.indexOf(anchor);
    if (from !== -1) {
      return getSourceRangeInLine(text, foldedText, {
        from,
        to: from + anchor.length,
      });
    }
  }
  return null;
}
