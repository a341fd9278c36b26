// Parses a range of a document into its existing tree. Lezer's own incremental
// parsing visits a large share of a long document's blocks, and cannot start in
// the middle of one that it has not read.
import {DocInput} from '@codemirror/language';
import {Tree} from '@lezer/common';
import {
  createUnparsedBlock,
  isUnparsed,
  listBlocks,
  spliceBlocks,
} from './block_tree';
import {blockParser} from './parsers';
import {catchStackOverflow} from './stack_overflow';

// The text parsed past the range: at first this share of the range's length, and
// then more on each attempt.
const FIRST_MARGIN_RATIO = 1 / 8;
const MARGIN_GROWTH_FACTOR = 4;
const MIN_WIDER_MARGIN = 1000;
const TOP_LEVEL_LINE_PATTERN = /^[\p{L}#]/u;

// The last line in from..to that starts a top-level block unless a code block,
// HTML block or comment is open there, or `from`.
function guessBlockStart(doc, from, to) {
  let line = doc.lineAt(to);
  while (line.from > from + 1) {
    const previousLine = doc.line(line.number - 1);
    if (previousLine.length === 0 && TOP_LEVEL_LINE_PATTERN.test(line.text)) {
      return line.from;
    }
    line = previousLine;
  }
  return from;
}

// A block's first two lines decide where it starts, so parsing starts at the last
// block whose first two lines precede `offset`. In unparsed text that start is a
// guess, which parsing the text before it later confirms or corrects.
// Returns the start, and the placeholder for the text skipped, if any.
function findStart(doc, oldTree, offset) {
  const previousLine = doc.lineAt(Math.max(0, doc.lineAt(offset).from - 1));
  const block = oldTree.topNode.childBefore(previousLine.from);
  const blockStart = block ? doc.lineAt(block.from).from : 0;
  const start = isUnparsed(block)
    ? guessBlockStart(doc, block.from, Math.min(block.to, previousLine.from))
    : blockStart;
  return isUnparsed(block) && start > block.from
    ? {start, skippedBlocks: [createUnparsedBlock(block.from, start - 1)]}
    : {start: blockStart, skippedBlocks: []};
}

function getSecondLineEnd(doc, offset) {
  return doc.line(Math.min(doc.lineAt(offset).number + 1, doc.lines)).to;
}

// Parses to `offset`, inside unparsed text that ends at `unparsedTo`. The last
// block with a known start may continue past `offset`, so it stays unparsed.
function parseIntoUnparsedText({doc, range, parseBlocks}, offset, unparsedTo) {
  const lastLine = doc.lineAt(offset);
  const blocks = parseBlocks(lastLine.to).filter(
    block => block.from < lastLine.from,
  );
  const lastBlock = blocks.pop();
  if (!lastBlock || lastBlock.from <= range.to) {
    return null;
  }
  return {
    blocks: [...blocks, createUnparsedBlock(lastBlock.from, unparsedTo)],
    end: unparsedTo,
    parsedTo: lastLine.to,
  };
}

// Top-level blocks parse independently of what precedes them, so the old tree is
// valid again from `blockFrom` if a block still starts there.
function parseToOldBlock({doc, parseBlocks}, blockFrom) {
  const blocks = parseBlocks(getSecondLineEnd(doc, blockFrom));
  const blockIndex = blocks.findIndex(block => block.from === blockFrom);
  if (blockIndex === -1) {
    return null;
  }
  return {
    blocks: blocks.slice(0, blockIndex),
    end: blockFrom,
    parsedTo: doc.lineAt(blockFrom).from - 1,
  };
}

// Parses at least to `offset`. Returns the `blocks` that replace those before
// `end`, of which the text to `parsedTo` is parsed, or null if more text is needed.
function parseToOffset(context, offset) {
  const {doc, oldTree, parseBlocks} = context;
  const lengthChange = doc.length - oldTree.length;
  const oldBlock = oldTree.topNode.childBefore(offset - lengthChange + 1);
  if (isUnparsed(oldBlock) && offset < oldBlock.to + lengthChange) {
    return parseIntoUnparsedText(context, offset, oldBlock.to + lengthChange);
  }
  const nextBlock = oldBlock
    ? oldBlock.nextSibling
    : oldTree.topNode.firstChild;
  return nextBlock
    ? parseToOldBlock(context, nextBlock.from + lengthChange)
    : {blocks: parseBlocks(doc.length), end: Infinity, parsedTo: doc.length};
}

// Returns the new `tree`, and as `reparsedRange` the whole lines outside which its
// syntax is unchanged. Outside `range`, `doc` has the text of `oldTree`. Lezer
// reuses nested blocks from `fragments`.
export function parseRange(doc, oldTree, range, fragments = []) {
  const {start, skippedBlocks} = findStart(doc, oldTree, range.from);

  function parseBlocks(to) {
    const tree = catchStackOverflow(
      () =>
        blockParser.parse(new DocInput(doc), fragments, [{from: start, to}]),
      Tree.empty,
    );
    return listBlocks(tree, start);
  }

  const context = {doc, oldTree, range, parseBlocks};
  let margin = Math.floor((range.to - range.from) * FIRST_MARGIN_RATIO);
  let result = null;
  while (!result) {
    result = parseToOffset(context, doc.lineAt(range.to).to + margin);
    margin = Math.max(margin * MARGIN_GROWTH_FACTOR, MIN_WIDER_MARGIN);
  }
  return {
    tree: spliceBlocks(oldTree, {
      from: skippedBlocks[0]?.from ?? start,
      oldTo: result.end - (doc.length - oldTree.length),
      blocks: [...skippedBlocks, ...result.blocks],
      length: doc.length,
    }),
    reparsedRange: {from: start, to: Math.max(start, result.parsedTo)},
  };
}
