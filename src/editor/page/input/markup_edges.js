// Keeps typed text and line breaks out of the markup around a construct.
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

function isSpanOrLink({name}) {
  return name === 'Link' || SPAN_NAMES.includes(name);
}

function isAtClosingMarkup(node, offset) {
  if (node.name === 'Link') {
    const [, labelEnd, , addressEnd] = node.getChildren('LinkMark');
    return offset === labelEnd.from || offset === addressEnd?.from;
  }
  return SPAN_NAMES.includes(node.name) && offset === node.lastChild.from;
}

function isAtOpeningMarkup(node, offset) {
  return isSpanOrLink(node) && offset === node.firstChild.to;
}

// The offset outside the inline nodes that have only markup between `offset` and
// their end or their start. Null when there is no such node.
function findOuterOffset(state, offset) {
  const nodes = getEnclosingNodes(state, offset);
  const to = nodes.reduceRight(
    (end, node) => (isAtClosingMarkup(node, end) ? node.to : end),
    offset,
  );
  const from = nodes.reduceRight(
    (start, node) => (isAtOpeningMarkup(node, start) ? node.from : start),
    offset,
  );
  return [to, from].find(outerOffset => outerOffset !== offset) ?? null;
}

// The step before Return: moves the cursor out of the spans whose edge it is at.
export function leaveMarkupEdge(state) {
  const {empty, head} = state.selection.main;
  if (!empty || isInVerbatimBlock(state, head)) {
    return null;
  }
  const anchor = findOuterOffset(state, head);
  if (anchor !== null) {
    return {selection: {anchor}};
  }
  const specs = FORMATS.map(format => closeAfterSpace(state, format));
  return specs.find(Boolean) ?? null;
}

// A tap beside a line that starts or ends in hidden markup lands inside that markup,
// where typing would change a link's target. This moves the cursor outside it.
export const lineEdgeCursorFilter = EditorState.transactionFilter.of(
  transaction => {
    const {startState, newSelection, docChanged} = transaction;
    const {empty, head} = newSelection.main;
    if (docChanged || !empty || !transaction.isUserEvent('select')) {
      return transaction;
    }
    const anchor = findOuterOffset(startState, head);
    const line = getLineAt(startState.doc, head);
    if (anchor !== line.contentFrom && anchor !== line.to) {
      return transaction;
    }
    const revealedRange = getRevealedRange(startState);
    const span = getEnclosingNodes(startState, head).find(isSpanOrLink);
    return revealedRange && areRangesTouching(revealedRange, span)
      ? transaction
      : [transaction, {selection: {anchor}}];
  },
);

// Text after a closing fence would reopen the block, so it starts a new line.
// Null when `text` is not typed there, or only lengthens the fence.
export function insertAfterFence(state, text) {
  const {empty, head} = state.selection.main;
  // Checked first, because finding the node parses the cursor's paragraph.
  const followsFenceCharacter = /[`~.-]/.test(
    state.sliceDoc(Math.max(head - 1, 0), head),
  );
  const node =
    empty &&
    followsFenceCharacter &&
    findEnclosingNode(state, Object.keys(FENCE_MARK_NAMES), head);
  const closingMark = node && node.getChildren(FENCE_MARK_NAMES[node.name])[1];
  if (closingMark?.to !== head || /^[\s`~.\-–—]/.test(text)) {
    return null;
  }
  const {quote, indent} = getLineAt(state.doc, head);
  return state.replaceSelection(`\n${quote}${indent}${text}`);
}
