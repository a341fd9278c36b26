import {getLineAt, getSelectedLines, iterateLines} from '../syntax/line_prefix';
import {findEnclosingNode} from '../syntax/nodes';
import {
  createBacktickFence,
  INLINE_FORMATS,
  toggleInlineFormat,
} from './inline_formats';

const MIN_FENCE_LENGTH = 3;

// The language name goes with the opening fence; a list marker before it stays.
function removeFences({doc}, node) {
  const [opening, closing] = node
    .getChildren('CodeMark')
    .map(mark => getLineAt(doc, mark.from));
  const [firstLine] = iterateLines(doc, opening, 1);
  const changes = [
    opening.marker && firstLine
      ? {from: node.from, to: firstLine.markerFrom}
      : {from: opening.from, to: firstLine?.from ?? opening.to},
  ];
  if (closing) {
    changes.push({from: closing.from - 1, to: closing.to});
  }
  return {changes};
}

function addFences(state, lines) {
  const [{from, quote, indent}] = lines;
  const {to} = lines[lines.length - 1];
  const fence = createBacktickFence(state.sliceDoc(from, to), MIN_FENCE_LENGTH);
  const fenceLine = quote + indent + fence;
  const {anchor, head} = state.selection.main;
  const shiftOffset = offset => Math.min(offset, to) + fenceLine.length + 1;
  return {
    changes: [
      {from, insert: `${fenceLine}\n`},
      {from: to, insert: `\n${fenceLine}`},
    ],
    selection: {anchor: shiftOffset(anchor), head: shiftOffset(head)},
  };
}

// Makes a code block of several lines or a blank one, and a code span otherwise.
export function toggleCode(state) {
  const {from, to} = state.selection.main;
  const fencedNode = findEnclosingNode(state, ['FencedCode'], from, to);
  if (fencedNode) {
    return removeFences(state, fencedNode);
  }
  const lines = getSelectedLines(state);
  return lines.length > 1 || lines[0].isBlank
    ? addFences(state, lines)
    : toggleInlineFormat(state, INLINE_FORMATS.code);
}
