import {getSyntaxTree} from '../language/syntax_state';

const CONTAINER_NAMES = new Set([
  'Document',
  'Blockquote',
  'BulletList',
  'OrderedList',
  'ListItem',
  'FootnoteDefinition',
]);

function isContainer(node) {
  return CONTAINER_NAMES.has(node.name);
}

// Visits the blocks in `range` without triggering any inline parsing.
export function iterateBlocks(state, {from, to}, visitBlock) {
  getSyntaxTree(state).iterate({
    from,
    to,
    enter(cursor) {
      visitBlock(cursor);
      return isContainer(cursor);
    },
  });
}

// Returns the blocks that enclose the end of `line`, outermost first.
export function getLineBlocks(state, line) {
  const blocks = [];
  let node = getSyntaxTree(state).topNode;
  while (isContainer(node)) {
    node = node.childBefore(line.to);
    if (!node || node.to < line.from) {
      break;
    }
    blocks.push(node);
  }
  return blocks;
}

// Returns 1 to 6, or 0 for a node that is not a heading.
export function getHeadingLevel(node) {
  return Number(/^(?:ATX|Setext)Heading(\d)$/.exec(node.name)?.[1] ?? 0);
}

// Returns the prefix that keeps a new line in the containers of `offset`, which
// is the start of a block.
export function getContinuationPrefix(state, offset) {
  const linePrefix = state.sliceDoc(state.doc.lineAt(offset).from, offset);
  return linePrefix.replace(/[^>\t]/g, ' ');
}
