import {NodeType, Parser, Tree} from '@lezer/common';
import {catchStackOverflow} from './stack_overflow';
import {findTypedParagraph} from './typed_paragraph';

const MAX_GROUP_SIZE = 64;
const MIN_WIDER_MARGIN = 1000;
const FRONT_MATTER_FENCE = '---';

// The blocks of a parsed range that starts at `offset`, as {tree, from}.
function listBlocks(tree, offset) {
  const blocks = [];
  for (let node = tree.topNode.firstChild; node; node = node.nextSibling) {
    blocks.push({tree: node.toTree(), from: node.from + offset});
  }
  return blocks;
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

function listChildren({children, positions}, offset = 0) {
  return children.map((tree, index) => ({
    tree,
    from: positions[index] + offset,
  }));
}

function createDocument(type, groups, length) {
  return new Tree(
    type,
    groups.map(group => group.tree),
    groups.map(group => group.from),
    length,
  );
}

// Replaces the blocks of `oldTree` that start in [from, oldTo) with `blocks`.
// Only the groups that held them are rebuilt.
function spliceBlocks(oldTree, {from, oldTo, blocks, length}) {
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
    oldTree.type,
    [
      ...groups.filter(isBefore),
      ...newGroups,
      ...groups.filter(isAfter).map(shiftChild),
    ],
    length,
  );
}

// Front matter depends on a closing fence that may be many blocks below.
function canChangeFrontMatter(doc, oldTree, changeFrom) {
  const firstBlock = oldTree.topNode.firstChild;
  return (
    doc.sliceString(0, FRONT_MATTER_FENCE.length) === FRONT_MATTER_FENCE &&
    !(firstBlock?.name === 'FrontMatter' && changeFrom > firstBlock.to)
  );
}

// A block's first two lines decide where it starts, so parsing restarts at the
// last block whose first two lines precede the change.
function findRestartOffset(doc, oldTree, changeFrom) {
  const previousLine = doc.lineAt(Math.max(0, doc.lineAt(changeFrom).from - 1));
  const block = oldTree.topNode.childBefore(previousLine.from);
  return block ? doc.lineAt(block.from).from : 0;
}

// Parses to the end of the document in one step, so that `syntaxTree` is
// complete in every state. After an edit it parses only the nearby blocks:
// Lezer's own reuse visits a large share of a long document's blocks.
export class DocumentParser extends Parser {
  constructor(parser, createParagraphTree) {
    super();
    this.parser = parser;
    this.createParagraphTree = createParagraphTree;
    this.documentType = parser.parse('').type;
  }

  createParse(input, fragments) {
    return {
      parsedPos: 0,
      stoppedAt: null,
      stopAt() {},
      advance: () =>
        catchStackOverflow(
          () =>
            this.parseEdit(input, fragments) ??
            this.parseDocument(input, fragments),
          createDocument(this.documentType, [], input.length),
        ),
    };
  }

  parseDocument(input, fragments) {
    const tree = this.parser.parse(input, fragments);
    return createDocument(
      tree.type,
      createGroups(listBlocks(tree, 0)),
      input.length,
    );
  }

  // Returns null if the whole document needs parsing.
  parseEdit(input, fragments) {
    if (fragments.length === 0) {
      return null;
    }
    const {doc} = input;
    const first = fragments[0];
    const last = fragments[fragments.length - 1];
    const oldTree = first.tree;
    const lengthChange = doc.length - oldTree.length;
    const changeFrom = first.openStart ? 0 : first.to;
    const changeTo = last.openEnd ? doc.length : last.from;
    if (
      changeFrom > changeTo ||
      canChangeFrontMatter(doc, oldTree, changeFrom)
    ) {
      return null;
    }
    const isOneInsertion = lengthChange === 1 && changeTo === changeFrom + 1;
    const paragraph =
      isOneInsertion && findTypedParagraph(doc, oldTree, changeFrom);
    if (paragraph) {
      const {from, oldTo, text} = paragraph;
      const blocks = [{tree: this.createParagraphTree(text), from}];
      return spliceBlocks(oldTree, {from, oldTo, blocks, length: doc.length});
    }
    return this.parseNearbyBlocks(input, fragments, {changeFrom, changeTo});
  }

  parseNearbyBlocks(input, fragments, {changeFrom, changeTo}) {
    const {doc} = input;
    const oldTree = fragments[0].tree;
    const lengthChange = doc.length - oldTree.length;
    const from = findRestartOffset(doc, oldTree, changeFrom);

    // The old tree is valid again from a block that still starts where it did.
    for (let margin = 0; ; margin = Math.max(margin * 4, MIN_WIDER_MARGIN)) {
      const oldOffset = doc.lineAt(changeTo).to + margin - lengthChange;
      const oldBlock = oldTree.topNode.childBefore(oldOffset + 1)?.nextSibling;
      const blockFrom = oldBlock ? oldBlock.from + lengthChange : Infinity;
      const to = oldBlock
        ? doc.line(Math.min(doc.lineAt(blockFrom).number + 1, doc.lines)).to
        : doc.length;
      const blocks = listBlocks(
        this.parser.parse(input, fragments, [{from, to}]),
        from,
      );
      if (!oldBlock || blocks.some(block => block.from === blockFrom)) {
        return spliceBlocks(oldTree, {
          from,
          oldTo: blockFrom - lengthChange,
          blocks: blocks.filter(block => block.from < blockFrom),
          length: doc.length,
        });
      }
    }
  }
}
