import {TreeFragment} from '@lezer/common';
import {spliceBlocks} from './block_tree';
import {includeFrontMatter, includeOpeningCommentMark} from './distant_marks';
import {createParagraphTree} from './parsers';
import {parseRange} from './range_parser';

// A word, perhaps in emphasis or dialogue.
const LEADING_WORD_PATTERN = /^[*_"'\p{Pi}(—]*\p{L}/u;
const PLAIN_PAIR_PATTERN = /^[\p{L} ]{2}$/u;

function listChangedRanges(changes) {
  const ranges = [];
  changes.iterChangedRanges((fromA, toA, fromB, toB) =>
    ranges.push({fromA, toA, fromB, toB}),
  );
  return ranges;
}

// Returns the offset of the one character that `changes` inserts, or null if they
// do anything else.
export function findInsertedCharacter(changes) {
  const [range, otherRange] = listChangedRanges(changes);
  const isOneInsertion =
    range &&
    !otherRange &&
    range.fromA === range.toA &&
    range.toB === range.fromB + 1;
  return isOneInsertion ? range.fromB : null;
}

// Rebuilds only the top-level paragraph that gained a character at `offset`, or
// returns null if that can have changed a block. A line that starts with a word
// has no block marker, a letter or space after another splits no delimiter, and a
// table needs a pipe.
function parseTypedParagraph(doc, oldTree, offset) {
  const block = oldTree.topNode.childBefore(offset);
  if (block?.name !== 'Paragraph' || offset > block.to) {
    return null;
  }
  const {from, to: oldTo} = block;
  const text = doc.sliceString(from, oldTo + 1);
  const isPlainEdit =
    PLAIN_PAIR_PATTERN.test(text.slice(offset - from - 1, offset - from + 1)) &&
    LEADING_WORD_PATTERN.test(text) &&
    LEADING_WORD_PATTERN.test(doc.lineAt(offset).text) &&
    !text.includes('|');
  if (!isPlainEdit) {
    return null;
  }
  const blocks = [{tree: createParagraphTree(text), from}];
  return {
    tree: spliceBlocks(oldTree, {from, oldTo, blocks, length: doc.length}),
    reparsedRange: {from: doc.lineAt(from).from, to: doc.lineAt(oldTo + 1).to},
  };
}

// Returns the result of parseRange for the text that `transaction` changes.
export function parseEdit({newDoc, changes}, oldTree, isComplete) {
  const offset = findInsertedCharacter(changes);
  const result =
    offset !== null && parseTypedParagraph(newDoc, oldTree, offset);
  if (result) {
    return result;
  }
  const ranges = listChangedRanges(changes);
  const changedRange = {
    from: ranges[0].fromB,
    to: ranges[ranges.length - 1].toB,
  };
  const range = includeFrontMatter(
    newDoc,
    oldTree,
    includeOpeningCommentMark(newDoc, changedRange),
  );
  // Lezer would also reuse placeholders, blocks that a distant mark has changed,
  // and a first block whose start was deleted.
  const canReuse = isComplete && range === changedRange && range.from > 0;
  const fragments = canReuse
    ? TreeFragment.applyChanges(TreeFragment.addTree(oldTree), ranges)
    : [];
  return parseRange(newDoc, oldTree, range, fragments);
}
