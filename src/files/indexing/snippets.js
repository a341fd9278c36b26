import {analyzeSheet} from '../../markdown/analysis';
import {findAnchorRange, findTermRanges} from './text_folding';

const LEADING_LENGTH = 36;
const SNIPPET_LENGTH = 160;
const ELLIPSIS = '…';
const LOW_SURROGATE_START_PATTERN = /^[\udc00-\udfff]/;
const HIGH_SURROGATE_END_PATTERN = /[\ud800-\udbff]$/;

function collapseWhitespace(text) {
  return text.replace(/\s+/g, ' ').trim();
}

function getBlockAround(passage, {from, to}) {
  const previousBreak = passage.lastIndexOf('\n\n', from);
  const nextBreak = passage.indexOf('\n\n', to);
  return {
    source: passage.slice(
      previousBreak === -1 ? 0 : previousBreak + 2,
      nextBreak === -1 ? passage.length : nextBreak,
    ),
    hasOwnStart: previousBreak !== -1,
  };
}

// Starts at a word shortly before the match, so that two lines show the match.
function clipAround(text, {from, to}, hasOwnStart) {
  let start = Math.max(0, from - LEADING_LENGTH);
  const isClipped = start > 0 || !hasOwnStart;
  if (isClipped) {
    const spaceIndex = text.indexOf(' ', start);
    start = spaceIndex !== -1 && spaceIndex < from ? spaceIndex + 1 : start;
  }
  const end = Math.max(to, start + SNIPPET_LENGTH);
  const clippedText = text
    .slice(start, end)
    .replace(LOW_SURROGATE_START_PATTERN, '')
    .replace(HIGH_SURROGATE_END_PATTERN, '');
  return (
    (isClipped ? ELLIPSIS : '') +
    clippedText +
    (end < text.length ? ELLIPSIS : '')
  );
}

// `{text, ranges}` for the match in `passage`, a part of a sheet's source, or null.
// The text is without markup unless the match is in the markup, such as in a URL.
export function createSnippet({passage, isSheetStart, terms}) {
  const sourceRange = findAnchorRange(passage, terms);
  if (sourceRange === null) {
    return null;
  }
  const block = getBlockAround(passage, sourceRange);
  let text = collapseWhitespace(analyzeSheet(block.source).plainText);
  let range = findAnchorRange(text, terms);
  if (range === null) {
    text = collapseWhitespace(block.source);
    range = findAnchorRange(text, terms);
  }
  const snippetText = clipAround(
    text,
    range,
    isSheetStart || block.hasOwnStart,
  );
  return {text: snippetText, ranges: findTermRanges(snippetText, terms)};
}
