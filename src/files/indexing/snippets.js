import {
  collapseWhitespace,
  normalizeSourceText,
} from '../../markdown/source_text';
import {parseNextChunk, readBlock} from '../../markdown/text_blocks';
import {findAnchorRange, findTermRanges} from './text_folding';

const LEADING_LENGTH = 36;
const SNIPPET_LENGTH = 160;
const ELLIPSIS = '…';
const BLOCK_SEPARATOR = ' · ';
const LEADING_SEPARATOR_PATTERN = /^· /;
const FOOTNOTE_REFERENCE_PATTERN = /\[\^[^[\]^\s]+\]/g;
const LOW_SURROGATE_START_PATTERN = /^[\udc00-\udfff]/;
const HIGH_SURROGATE_END_PATTERN = /[\ud800-\udbff]$/;

// A footnote reference is markup only if it has a definition, and the sheet's
// definitions are outside `source`.
function createFootnoteEnvironment(source) {
  const environment = {};
  const references = source.match(FOOTNOTE_REFERENCE_PATTERN);
  if (references !== null) {
    const definitions = references.map(label => `${label}:\n`).join('');
    parseNextChunk(definitions, environment, 0, definitions.length);
  }
  return environment;
}

// `source` on one line without markup, with list items and table cells separated.
function getPlainText(source) {
  const text = normalizeSourceText(source);
  const environment = createFootnoteEnvironment(text);
  return parseNextChunk(text, environment, 0, text.length)
    .blocks.map(block => collapseWhitespace(readBlock(block, environment).text))
    .filter(Boolean)
    .join(BLOCK_SEPARATOR);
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
    .replace(LEADING_SEPARATOR_PATTERN, '')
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
  let text = getPlainText(block.source);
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
