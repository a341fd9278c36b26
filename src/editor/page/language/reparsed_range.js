import {syntaxTree} from '@codemirror/language';

function getPrecedingBlockStart(tree, offset) {
  return tree.topNode.childBefore(offset)?.from ?? 0;
}

// Top-level blocks parse independently of what precedes them, so two trees
// agree from the first block that starts at the same text in both.
function findCommonBlockStart(oldTree, newTree, offset) {
  const lengthChange = newTree.length - oldTree.length;
  let block = newTree.topNode.childAfter(offset);
  for (; block; block = block.nextSibling) {
    const oldFrom = block.from - lengthChange;
    const oldBlock = oldTree.topNode.childAfter(oldFrom);
    if (
      block.from > offset &&
      oldBlock?.from === oldFrom &&
      oldBlock.to === block.to - lengthChange &&
      oldBlock.type === block.type
    ) {
      return block.from;
    }
  }
  return null;
}

function findReparsedRange({changes, startState, state}) {
  let changeFrom = Infinity;
  let changeTo = 0;
  changes.iterChangedRanges((oldFrom, oldTo, newFrom, newTo) => {
    changeFrom = Math.min(changeFrom, newFrom);
    changeTo = newTo;
  });
  const oldTree = syntaxTree(startState);
  const newTree = syntaxTree(state);
  const from = Math.min(
    getPrecedingBlockStart(oldTree, changeFrom),
    getPrecedingBlockStart(newTree, changeFrom),
  );
  const lineEnd = state.doc.lineAt(changeTo).to;
  const blockStart = findCommonBlockStart(oldTree, newTree, lineEnd);
  return {
    from: state.doc.lineAt(from).from,
    to:
      blockStart === null
        ? state.doc.length
        : state.doc.lineAt(blockStart).from - 1,
  };
}

const rangesByChanges = new WeakMap();

// Returns the whole lines of the new document outside which the syntax is unchanged.
// `update` is a transaction or view update that changes the document.
export function getReparsedRange(update) {
  if (!rangesByChanges.has(update.changes)) {
    rangesByChanges.set(update.changes, findReparsedRange(update));
  }
  return rangesByChanges.get(update.changes);
}
