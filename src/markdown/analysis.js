import {getComparisonKey} from '../utils/paths';
import {yieldToEventLoop} from '../utils/scheduling';
import {findFrontMatter} from './front_matter';
import {findFrontMatterTags, parseFrontMatter} from './front_matter_data';
import {isSheetLink} from './link_resolution';
import {findSentenceRanges} from './sentences';
import {collapseWhitespace, normalizeSourceText} from './source_text';
import {parseNextChunk, readBlock} from './text_blocks';

const EXCERPT_LENGTH = 160;
const CONTEXT_MARGIN = 70;
const SLICE_DURATION_MS = 12;
const WORD_PATTERN = /\S+/g;
// A line break is no character, and a surrogate pair is one.
const UNCOUNTED_UNIT_PATTERN = /[\n\udc00-\udfff]/g;

function countMatches(text, pattern) {
  return text.match(pattern)?.length ?? 0;
}

// text[from, to) on one line. A cut end loses its partial word, if that word is
// short, or its half of a surrogate pair, and gains an ellipsis.
function getSnippet(text, from, to) {
  let snippet = text.slice(Math.max(from, 0), to);
  if (from > 0) {
    snippet = `…${snippet.replace(/^\S{0,20}\s+|^[\udc00-\udfff]/, '')}`;
  }
  if (to < text.length) {
    snippet = `${snippet.replace(/\s+\S{0,20}$|[\ud800-\udbff]$/, '')}…`;
  }
  return collapseWhitespace(snippet);
}

// Omits trailing tags, which a card shows on a line of their own.
function getExcerptText(blockText, tags) {
  const leadingText = blockText.slice(0, 4 * EXCERPT_LENGTH);
  const words = collapseWhitespace(leadingText).split(' ');
  while (tags.some(tag => words[words.length - 1] === `#${tag}`)) {
    words.pop();
  }
  return words.join(' ');
}

// List items and table cells have no closing punctuation to separate them.
function extendExcerpt(excerpt, text) {
  const separator = /\p{P}$/u.test(excerpt) ? ' ' : ' · ';
  return [excerpt, text].filter(Boolean).join(separator);
}

// Keeps the first spelling of each tag.
function removeDuplicateTags(tags) {
  const tagsByKey = new Map();
  for (const tag of tags) {
    const key = getComparisonKey(tag);
    tagsByKey.set(key, tagsByKey.get(key) ?? tag);
  }
  return [...tagsByKey.values()];
}

function addBlock(totals, {heading}, {text, tags, links}) {
  tags.forEach(tag => totals.tags.push(tag));
  for (const {link, from, to} of links) {
    if (isSheetLink(link)) {
      totals.links.push({
        ...link,
        label: collapseWhitespace(text.slice(from, to)),
        context: getSnippet(text, from - CONTEXT_MARGIN, to + CONTEXT_MARGIN),
      });
    }
  }
  if (heading) {
    totals.headings.push({...heading, text: collapseWhitespace(text)});
  }
  const blockText = text.trim();
  if (blockText === '') {
    return;
  }
  if (!heading && totals.excerpt.length <= EXCERPT_LENGTH) {
    totals.excerpt = extendExcerpt(
      totals.excerpt,
      getExcerptText(blockText, tags),
    );
  }
  totals.blockTexts.push(blockText);
  totals.wordCount += countMatches(blockText, WORD_PATTERN);
  totals.charCount +=
    blockText.length - countMatches(blockText, UNCOUNTED_UNIT_PATTERN);
  totals.sentenceCount += findSentenceRanges(blockText).length;
}

// Yields wherever the work can pause, and returns the analysis.
function* runAnalysis(sourceText) {
  const text = normalizeSourceText(sourceText);
  const range = findFrontMatter(text);
  const yamlText = range ? text.slice(range.contentFrom, range.contentTo) : '';

  // Inline parsing needs the definitions of the whole sheet.
  const environment = {};
  const chunks = [];
  let chunk = {from: range?.to ?? 0};
  while (chunk.from < text.length) {
    chunk = parseNextChunk(text, environment, chunk.from, chunk.length);
    chunks.push(chunk);
    yield;
  }

  const totals = {
    tags: findFrontMatterTags(yamlText).map(tag => tag.name),
    links: [],
    headings: [],
    blockTexts: [],
    excerpt: '',
    wordCount: 0,
    charCount: 0,
    sentenceCount: 0,
  };
  for (const {blocks} of chunks) {
    for (const block of blocks) {
      addBlock(totals, block, readBlock(block, environment));
      yield;
    }
  }

  const {blockTexts, excerpt, tags, ...otherTotals} = totals;
  return {
    ...otherTotals,
    frontMatter: yamlText === '' ? null : parseFrontMatter(yamlText),
    tags: removeDuplicateTags(tags),
    excerpt: getSnippet(excerpt, 0, EXCERPT_LENGTH),
    plainText: blockTexts.join('\n'),
  };
}

// A heading's `offset` is the start of its first line.
export function analyzeSheet(text) {
  const steps = runAnalysis(text);
  let step = steps.next();
  while (!step.done) {
    step = steps.next();
  }
  return step.value;
}

export async function analyzeSheetInSlices(text) {
  const steps = runAnalysis(text);
  let sliceStartTime = Date.now();
  let step = steps.next();
  while (!step.done) {
    if (Date.now() - sliceStartTime >= SLICE_DURATION_MS) {
      await yieldToEventLoop();
      sliceStartTime = Date.now();
    }
    step = steps.next();
  }
  return step.value;
}
