// Keeps typed text and line breaks out of the markup that closes a construct.
import {EditorState} from '@codemirror/state';
import {closeAfterSpace, INLINE_FORMATS} from '../commands/inline_formats';
import {areRangesTouching, getRevealedRange} from '../rendering/reveal';
import {getLineAt} from '../syntax/line_prefix';
import {
  findEnclosingNode,
  getEnclosingNodes,
  isInVerbatimBlock,
} from '../syntax/nodes';

const FORMATS = Object.values(INLINE_FORMATS);
const SPAN_NAMES = [...FORMATS.map(format => format.nodeName), 'WikiLink'];
const FENCE_MARK_NAMES = {
  FencedCode: 'CodeMark',
  FrontMatter: 'FrontMatterMark',
};

function isAtClosingMarkup(node, offset) {
  if (node.name === 'Link') {
    const [, labelEnd, , addressEnd] = node.getChildren('LinkMark');
    return offset === labelEnd.from || offset === addressEnd?.from;
  }
  return SPAN_NAMES.includes(node.name) && offset === node.lastChild.from;
}

// The outermost inline node that has only closing markup after `offset`, or null.
function findClosingNode(state, offset) {
  return getEnclosingNodes(state, offset).reduceRight(
    (closingNode, node) =>
      isAtClosingMarkup(node, closingNode?.to ?? offset) ? node : closingNode,
    null,
  );
}

// The step before Return: moves the cursor out of the spans that end at it.
export function leaveClosingMarkup(state) {
  const {empty, head} = state.selection.main;
  if (!empty || isInVerbatimBlock(state, head)) {
    return null;
  }
  const node = findClosingNode(state, head);
  return node
    ? {selection: {anchor: node.to}}
    : FORMATS.map(format => closeAfterSpace(state, format)).find(Boolean) ??
        null;
}

// A tap beside a line that ends in hidden markup lands before that markup, where
// typing would change a link's target. This moves the cursor to the line's end.
export const lineEndCursorFilter = EditorState.transactionFilter.of(
  transaction => {
    const {startState, newSelection, docChanged} = transaction;
    const {empty, head} = newSelection.main;
    if (docChanged || !empty || !transaction.isUserEvent('select')) {
      return transaction;
    }
    const node = findClosingNode(startState, head);
    const revealedRange = getRevealedRange(startState);
    const endsInHiddenMarkup =
      node?.to === startState.doc.lineAt(head).to &&
      !(revealedRange && areRangesTouching(revealedRange, node));
    return endsInHiddenMarkup
      ? [transaction, {selection: {anchor: node.to}}]
      : transaction;
  },
);

// Text after a closing fence would reopen the block, so it starts a new line.
// Null when `text` is not typed there, or only lengthens the fence.
export function insertAfterFence(state, text) {
  const {empty, head} = state.selection.main;
  const node =
    empty && findEnclosingNode(state, Object.keys(FENCE_MARK_NAMES), head);
  const closingMark = node && node.getChildren(FENCE_MARK_NAMES[node.name])[1];
  if (closingMark?.to !== head || /^[\s`~.\-–—]/.test(text)) {
    return null;
  }
  const {quote, indent} = getLineAt(state.doc, head);
  return state.replaceSelection(`\n${quote}${indent}${text}`);
}
