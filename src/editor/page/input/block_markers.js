import {createUnquoteChange} from '../commands/block_formats';
import {outdentSelection} from '../commands/indentation';
import {createPrefixSpec} from '../commands/specs';
import {getLineAt, iterateLines} from '../syntax/line_prefix';
import {
  advanceMarker,
  createMarkerChanges,
  findConsecutiveItems,
  findParentItem,
  findSiblings,
} from '../syntax/list_structure';
import {isInVerbatimBlock} from '../syntax/nodes';

function createLineBreakSpec(state, prefix, otherChanges = []) {
  const {from, to} = state.selection.main;
  const insert = `\n${prefix}`;
  return {
    changes: [{from, to, insert}, otherChanges],
    selection: {anchor: from + insert.length},
  };
}

function continueList(state, item) {
  const {doc} = state;
  // A list numbered "1. 1. 1." stays that way.
  const isNumberRepeated =
    item.itemNumber !== null &&
    [-1, 1].some(
      step => findSiblings(doc, item, step)[0]?.marker === item.marker,
    );
  const marker = advanceMarker(item.marker, isNumberRepeated ? 0 : 1);
  const box = item.box && '[ ] ';
  return createLineBreakSpec(
    state,
    item.quote + item.indent + marker + item.gap + box,
    createMarkerChanges(
      findConsecutiveItems(doc, item),
      advanceMarker(marker, 1),
    ),
  );
}

function createRenumberingAfterRemoval(doc, item) {
  return createMarkerChanges(findConsecutiveItems(doc, item), item.marker);
}

// Leaves a blank line, without which the next text would continue the block.
function endBlock(state, line) {
  const prefix = line.marker
    ? line.quote
    : line.quote.slice(0, line.quote.lastIndexOf('>'));
  const [previousLine] = iterateLines(state.doc, line, -1);
  const needsBlankLine = previousLine && /[^\s>]/.test(previousLine.text);
  const insert = needsBlankLine ? `${prefix.trimEnd()}\n${prefix}` : prefix;
  return {
    changes: [
      {from: line.from, to: line.to, insert},
      createRenumberingAfterRemoval(state.doc, line),
    ],
    selection: {anchor: line.from + insert.length},
  };
}

// Return: continues the list or quote at the cursor, or ends it when empty.
export function insertLineBreak(state) {
  const {from, to} = state.selection.main;
  const line = getLineAt(state.doc, from);
  if (
    line.heading &&
    !line.isEmpty &&
    !line.marker &&
    from === to &&
    to === line.contentFrom
  ) {
    // Before its first character, the heading moves down whole.
    return {changes: {from: line.from, insert: `${line.quote.trimEnd()}\n`}};
  }
  const hasPrefix = line.quote || line.marker || (line.indent && !line.isEmpty);
  if (!hasPrefix || from < line.markerFrom || to > line.to) {
    return createLineBreakSpec(state, '');
  }
  if (from < line.headingFrom || isInVerbatimBlock(state, from)) {
    return createLineBreakSpec(state, line.quote + line.indent);
  }
  if (!line.isEmpty) {
    return line.marker
      ? continueList(state, line)
      : createLineBreakSpec(state, line.quote + line.indent);
  }
  if (line.marker && findParentItem(state.doc, line)) {
    return outdentSelection(state);
  }
  return endBlock(state, line);
}

// Backspace directly after block markup: removes its innermost marker.
export function deleteBlockMarker(state) {
  const {head, empty} = state.selection.main;
  const line = getLineAt(state.doc, head);
  const hasMarker = line.heading || line.marker || (line.quote && !line.indent);
  if (
    !empty ||
    !hasMarker ||
    head !== line.contentFrom ||
    isInVerbatimBlock(state, head)
  ) {
    return null;
  }
  if (line.heading) {
    // Without its space, "##" is still being typed.
    return /\s$/.test(line.heading)
      ? {changes: {from: line.headingFrom, to: head}}
      : null;
  }
  return createPrefixSpec(
    state,
    line.marker
      ? [
          {from: line.markerFrom, to: head},
          createRenumberingAfterRemoval(state.doc, line),
        ]
      : createUnquoteChange(line),
  );
}
