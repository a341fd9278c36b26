import {EditorSelection} from '@codemirror/state';
import {getLineAt, getSelectedLines} from '../syntax/line_prefix';
import {
  findEnclosingNode,
  findOverlappingNodes,
  getEnclosingNodes,
} from '../syntax/nodes';
import {createDeletion, getTargetRange, trimRange} from './specs';

export const INLINE_FORMATS = {
  bold: {nodeName: 'StrongEmphasis', marker: '**'},
  italic: {nodeName: 'Emphasis', marker: '*'},
  highlight: {nodeName: 'Highlight', marker: '=='},
  strikethrough: {nodeName: 'Strikethrough', marker: '~~'},
  code: {nodeName: 'InlineCode', marker: '`'},
};

const MAX_RUN_LENGTH = 3;

function countLeadingRun(characters, runCharacter) {
  const index = characters.findIndex(character => character !== runCharacter);
  return index < 0 ? characters.length : index;
}

function createMarkerDeletions(node) {
  return [node.firstChild, node.lastChild].map(createDeletion);
}

// Whether the cursor is between two markers with no text, which is not yet a
// syntax node. Bold and italic share a character: "***|***" is both.
export function isInEmptyPair(state, {marker}) {
  const {head, empty} = state.selection.main;
  const before = state.sliceDoc(Math.max(0, head - MAX_RUN_LENGTH), head);
  const after = state.sliceDoc(head, head + MAX_RUN_LENGTH);
  const runLength = countLeadingRun([...after], marker[0]);
  if (
    !empty ||
    runLength !== countLeadingRun([...before].reverse(), marker[0])
  ) {
    return false;
  }
  return marker.length === 1 ? runLength % 2 === 1 : runLength >= 2;
}

// "**word |**" is not bold, because a closing marker cannot follow a space.
export function closeAfterSpace(state, {marker}) {
  const {head} = state.selection.main;
  const {contentFrom} = getLineAt(state.doc, head);
  const textBefore = state.sliceDoc(Math.min(contentFrom, head), head);
  const spaces = textBefore.slice(textBefore.trimEnd().length);
  const isOpen = textBefore.split(marker).length % 2 === 0;
  const to = head + marker.length;
  if (!spaces || !isOpen || state.sliceDoc(head, to) !== marker) {
    return null;
  }
  return {
    changes: {from: head - spaces.length, to, insert: marker + spaces},
    selection: {anchor: to},
  };
}

function wrapRanges(state, ranges, {nodeName, marker}) {
  return ranges.flatMap(range => {
    const nodes = findOverlappingNodes(state, nodeName, range.from, range.to);
    const from = Math.min(range.from, ...nodes.map(node => node.from));
    const to = Math.max(range.to, ...nodes.map(node => node.to));
    const [opening, closing] =
      nodes.length === 0 && marker === '`'
        ? getCodeDelimiters(state.sliceDoc(from, to))
        : [marker, marker];
    return [
      {from, insert: opening},
      ...nodes.flatMap(createMarkerDeletions),
      {from: to, insert: closing},
    ];
  });
}

// A run of at least `minLength` backticks that does not occur in `text`.
export function createBacktickFence(text, minLength) {
  let fence = '`'.repeat(minLength);
  while (text.includes(fence)) {
    fence += '`';
  }
  return fence;
}

function getCodeDelimiters(text) {
  const fence = createBacktickFence(text, 1);
  const padding = fence.length > 1 ? ' ' : '';
  return [fence + padding, padding + fence];
}

// Removes the format from `range` and keeps it on the rest of `node`.
function splitNode(state, node, range) {
  const {firstChild: opening, lastChild: closing} = node;
  const marker = state.sliceDoc(opening.from, opening.to);
  const before = state.sliceDoc(opening.to, range.from).trimEnd();
  const after = state.sliceDoc(range.to, closing.from).trimStart();
  return [
    before
      ? {from: opening.to + before.length, insert: marker}
      : createDeletion(opening),
    after
      ? {from: closing.from - after.length, insert: marker}
      : createDeletion(closing),
  ];
}

function unwrapRanges(state, ranges, nodes) {
  const [range] = ranges;
  const [node] = nodes;
  const isPlainPart =
    ranges.length === 1 &&
    range.from >= node.firstChild.to &&
    range.to <= node.lastChild.from &&
    getEnclosingNodes(state, range.from, range.to).pop().name === node.name;
  // ChangeSet merges the repeated deletions of a node that spans several lines.
  return isPlainPart
    ? splitNode(state, node, range)
    : nodes.flatMap(createMarkerDeletions);
}

function toggleAtCursor(state, format) {
  const {head} = state.selection.main;
  const {nodeName, marker} = format;
  const node = findEnclosingNode(state, [nodeName], head);
  if (node) {
    // At the end of the span, the writer is done typing in this format.
    return head === node.lastChild.from
      ? {selection: {anchor: node.to}}
      : {changes: createMarkerDeletions(node)};
  }
  if (isInEmptyPair(state, format)) {
    return {changes: {from: head - marker.length, to: head + marker.length}};
  }
  return (
    closeAfterSpace(state, format) ?? {
      changes: wrapRanges(state, [getTargetRange(state)], format),
      selection: {anchor: head + marker.length},
    }
  );
}

// Inline markup cannot cross blocks or include a line's block markup.
function getSelectedTextRanges(state) {
  const {from, to} = state.selection.main;
  return getSelectedLines(state)
    .filter(line => line.contentFrom < to)
    .map(line =>
      trimRange(state, Math.max(from, line.contentFrom), Math.min(to, line.to)),
    )
    .filter(range => range.from < range.to);
}

export function toggleInlineFormat(state, format) {
  const {main} = state.selection;
  if (main.empty) {
    return toggleAtCursor(state, format);
  }
  const ranges = getSelectedTextRanges(state);
  if (ranges.length === 0) {
    return null;
  }
  const nodes = ranges.map(({from, to}) =>
    findEnclosingNode(state, [format.nodeName], from, to),
  );
  const changes = state.changes(
    nodes.every(Boolean)
      ? unwrapRanges(state, ranges, nodes)
      : wrapRanges(state, ranges, format),
  );
  return {
    changes,
    selection: EditorSelection.single(
      changes.mapPos(ranges[0].from, 1),
      changes.mapPos(ranges[ranges.length - 1].to, -1),
    ),
  };
}
