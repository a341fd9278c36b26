import {getSelectedLines} from '../syntax/line_prefix';
import {
  advanceMarker,
  createMarkerChanges,
  findConsecutiveItems,
  findNestedLines,
  findParentItem,
  findSiblings,
  restartMarker,
} from '../syntax/list_structure';
import {isInVerbatimBlock} from '../syntax/nodes';
import {createPrefixSpec} from './specs';

const PLAIN_INDENT = '  ';

// The selected list items at the level of the first, and all the lines that
// move with them. Null when the selection does not start in a list item.
function getSelectedItems(state) {
  const selectedLines = getSelectedLines(state);
  const [firstItem] = selectedLines;
  if (!firstItem.marker || isInVerbatimBlock(state, firstItem.contentFrom)) {
    return null;
  }
  const lastLineNumber = selectedLines[selectedLines.length - 1].number;
  const items = [firstItem, ...findSiblings(state.doc, firstItem, 1)].filter(
    item => item.number <= lastLineNumber,
  );
  return {
    items,
    firstItem,
    lastItem: items[items.length - 1],
    lines: items.flatMap(item => [
      item,
      ...findNestedLines(state.doc, item, item.indentWidth),
    ]),
  };
}

function createIndentChanges({firstItem, lines}, indent) {
  return lines.map(line => ({
    from: line.indentFrom,
    to: line.markerFrom,
    insert:
      indent +
      (line.indent.startsWith(firstItem.indent)
        ? line.indent.slice(firstItem.indent.length)
        : ' '.repeat(line.indentWidth - firstItem.indentWidth)),
  }));
}

// Makes the items children of the item before them.
function indentItems(state, selectedItems) {
  const {doc} = state;
  const {items, firstItem, lastItem} = selectedItems;
  const [newParent] = findSiblings(doc, firstItem, -1);
  if (!newParent) {
    return null;
  }
  const nestedItems = findNestedLines(
    doc,
    newParent,
    newParent.indentWidth,
  ).filter(line => line.marker);
  const lastChild = nestedItems
    .filter(line => line.indentWidth === nestedItems[0].indentWidth)
    .pop();
  const indent =
    lastChild?.indent ??
    newParent.indent + ' '.repeat(newParent.marker.length) + newParent.gap;
  const firstMarker = lastChild
    ? advanceMarker(lastChild.marker, 1)
    : restartMarker(firstItem.marker);
  return createPrefixSpec(state, [
    createIndentChanges(selectedItems, indent),
    createMarkerChanges(items, firstMarker),
    createMarkerChanges(findConsecutiveItems(doc, lastItem), firstItem.marker),
  ]);
}

// Makes the items siblings of their parent. Items after them become children.
function outdentItems(state, selectedItems) {
  const {doc} = state;
  const {items, firstItem, lastItem} = selectedItems;
  const parent = findParentItem(doc, firstItem);
  if (!parent) {
    return firstItem.indent
      ? createPrefixSpec(state, createIndentChanges(selectedItems, ''))
      : null;
  }
  return createPrefixSpec(state, [
    createIndentChanges(selectedItems, parent.indent),
    createMarkerChanges(
      [...items, ...findConsecutiveItems(doc, parent)],
      advanceMarker(parent.marker, 1),
    ),
    createMarkerChanges(
      findConsecutiveItems(doc, lastItem),
      restartMarker(lastItem.marker),
    ),
  ]);
}

export function indentSelection(state) {
  const selectedItems = getSelectedItems(state);
  if (selectedItems) {
    return indentItems(state, selectedItems);
  }
  const lines = getSelectedLines(state);
  return createPrefixSpec(
    state,
    lines
      .filter(line => !line.isBlank || lines.length === 1)
      .map(line => ({from: line.indentFrom, insert: PLAIN_INDENT})),
  );
}

export function outdentSelection(state) {
  const selectedItems = getSelectedItems(state);
  if (selectedItems) {
    return outdentItems(state, selectedItems);
  }
  const changes = getSelectedLines(state)
    .filter(line => line.indent)
    .map(({indent, indentFrom}) => ({
      from: indentFrom,
      to:
        indentFrom +
        (indent.startsWith(PLAIN_INDENT) ? PLAIN_INDENT.length : 1),
    }));
  return changes.length > 0 ? createPrefixSpec(state, changes) : null;
}
