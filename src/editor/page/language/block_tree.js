// A document's tree as a list of top-level blocks, each a {tree, from}.
import {NodeType, Tree} from '@lezer/common';
import {blockParser} from './parsers';

const MAX_GROUP_SIZE = 64;
const DOCUMENT_TYPE = blockParser.parse('').type;
const UNPARSED_TYPE = NodeType.define({
  id: blockParser.nodeSet.types.length,
  name: 'Unparsed',
});

// A placeholder for the blocks in from..to.
export function createUnparsedBlock(from, to) {
  return {tree: new Tree(UNPARSED_TYPE, [], [], to - from), from};
}

export function isUnparsed(node) {
  return node?.type === UNPARSED_TYPE;
}

// The blocks of a parsed range that starts at `offset`.
export function listBlocks(tree, offset) {
  const blocks = [];
  for (let node = tree.topNode.firstChild; node; node = node.nextSibling) {
    blocks.push({tree: node.toTree(), from: node.from + offset});
  }
  return blocks;
}

function listChildren({children, positions}, offset = 0) {
  return children.map((tree, index) => ({
    tree,
    from: positions[index] + offset,
  }));
}

// Packs blocks into anonymous nodes of equal size, which cursors see through.
function createGroups(blocks) {
  const groupSize = Math.ceil(
    blocks.length / Math.ceil(blocks.length / MAX_GROUP_SIZE),
  );
  const groups = [];
  for (let index = 0; index < blocks.length; index += groupSize) {
    const members = blocks.slice(index, index + groupSize);
    const {from} = members[0];
    const last = members[members.length - 1];
    const tree = new Tree(
      NodeType.none,
      members.map(block => block.tree),
      members.map(block => block.from - from),
      last.from + last.tree.length - from,
    );
    groups.push({tree, from});
  }
  return groups;
}

function createDocument(groups, length) {
  return new Tree(
    DOCUMENT_TYPE,
    groups.map(group => group.tree),
    groups.map(group => group.from),
    length,
  );
}

export function createUnparsedDocument(length) {
  return createDocument(createGroups([createUnparsedBlock(0, length)]), length);
}

export function listUnparsedRanges(documentTree) {
  return listChildren(documentTree)
    .filter(group => group.tree.children.some(isUnparsed))
    .flatMap(group => listChildren(group.tree, group.from))
    .filter(block => isUnparsed(block.tree))
    .map(({tree, from}) => ({from, to: from + tree.length}));
}

// Replaces the blocks of `oldTree` that start in [from, oldTo) with `blocks`, for
// a document of `length`. Only the groups that held them are rebuilt.
export function spliceBlocks(oldTree, {from, oldTo, blocks, length}) {
  const shiftChild = child => ({
    tree: child.tree,
    from: child.from + length - oldTree.length,
  });
  const groups = listChildren(oldTree);
  const isBefore = group => group.from + group.tree.length < from;
  const isAfter = group => group.from > oldTo;
  const oldBlocks = groups
    .filter(group => !isBefore(group) && !isAfter(group))
    .flatMap(group => listChildren(group.tree, group.from));
  const newGroups = createGroups([
    ...oldBlocks.filter(block => block.from < from),
    ...blocks,
    ...oldBlocks.filter(block => block.from >= oldTo).map(shiftChild),
  ]);
  return createDocument(
    [
      ...groups.filter(isBefore),
      ...newGroups,
      ...groups.filter(isAfter).map(shiftChild),
    ],
    length,
  );
}
