const LEADING_LETTER_PATTERN = /^\p{L}/u;
const PLAIN_PAIR_PATTERN = /^[\p{L} ]{2}$/u;

// Returns {from, oldTo, text} of the top-level paragraph in which one character was
// inserted at `offset`, if that cannot have changed any block, and otherwise null.
// A line that starts with a letter has no block marker, a letter or space after
// another splits no delimiter, and a table needs a pipe.
export function findTypedParagraph(doc, oldTree, offset) {
  const block = oldTree.topNode.childBefore(offset);
  if (block?.name !== 'Paragraph' || offset > block.to) {
    return null;
  }
  const text = doc.sliceString(block.from, block.to + 1);
  const index = offset - block.from;
  const isPlainEdit =
    PLAIN_PAIR_PATTERN.test(text.slice(index - 1, index + 1)) &&
    LEADING_LETTER_PATTERN.test(text) &&
    LEADING_LETTER_PATTERN.test(doc.lineAt(offset).text) &&
    !text.includes('|');
  return isPlainEdit ? {from: block.from, oldTo: block.to, text} : null;
}
