import {getListKind, getSelectedLines} from '../syntax/line_prefix';
import {advanceMarker, findSiblings} from '../syntax/list_structure';
import {findEnclosingNode} from '../syntax/nodes';
import {createPrefixSpec} from './specs';

const SETEXT_HEADING_NAMES = ['SetextHeading1', 'SetextHeading2'];

// The selected lines that have text, or else the line of the cursor.
function getTargetLines(state) {
  const lines = getSelectedLines(state);
  const textLines = lines.filter(line => !line.isBlank);
  return textLines.length > 0 ? textLines : lines.slice(0, 1);
}

function toggleSetextHeading(state, node, level) {
  const underline = state.doc.lineAt(node.to);
  const isSameLevel = node.name === SETEXT_HEADING_NAMES[level - 1];
  return createPrefixSpec(state, [
    {from: node.from, insert: isSameLevel ? '' : `${'#'.repeat(level)} `},
    {from: underline.from - 1, to: underline.to},
  ]);
}

export function toggleHeading(state, level) {
  const {from, to} = state.selection.main;
  const setextNode = findEnclosingNode(state, SETEXT_HEADING_NAMES, from, to);
  if (setextNode) {
    return toggleSetextHeading(state, setextNode, level);
  }
  const lines = getTargetLines(state);
  const isActive = lines.every(line => line.headingLevel === level);
  return createPrefixSpec(
    state,
    lines.map(line => ({
      from: line.headingFrom,
      to: line.contentFrom,
      insert: isActive ? '' : `${'#'.repeat(level)} `,
    })),
  );
}

// Numbers `lines` at each indentation, following on from the item before them.
function createNumberedMarkers(doc, lines) {
  const [previousItem] = findSiblings(doc, lines[0], -1);
  const lastMarkers = [];
  if (previousItem && previousItem.itemNumber !== null) {
    lastMarkers[previousItem.indentWidth] = previousItem.marker;
  }
  return lines.map(({indentWidth}) => {
    lastMarkers.length = indentWidth + 1;
    lastMarkers[indentWidth] = advanceMarker(
      lastMarkers[indentWidth] ?? '0.',
      1,
    );
    return `${lastMarkers[indentWidth]} `;
  });
}

function createListMarkers(doc, lines, kind) {
  if (kind === 'orderedList') {
    return createNumberedMarkers(doc, lines);
  }
  return lines.map(({marker, gap, box, itemNumber}) => {
    if (kind === 'task') {
      return (marker + gap || '- ') + (box || '[ ] ');
    }
    return marker && itemNumber === null ? marker + gap : '- ';
  });
}

// `kind` is bulletList, orderedList or task.
export function toggleList(state, kind) {
  const lines = getTargetLines(state);
  const isActive = lines.every(line => getListKind(line) === kind);
  const markers = createListMarkers(state.doc, lines, kind);
  return createPrefixSpec(
    state,
    lines.map((line, index) => ({
      from: line.markerFrom,
      to: line.headingFrom,
      insert: isActive ? '' : markers[index],
    })),
  );
}

// Deletes the innermost quote marker of `line`.
export function createUnquoteChange(line) {
  return {from: line.from + line.quote.lastIndexOf('>'), to: line.indentFrom};
}

export function toggleQuote(state) {
  const lines = getSelectedLines(state);
  if (getTargetLines(state).every(line => line.quote)) {
    const quotedLines = lines.filter(line => line.quote);
    return createPrefixSpec(state, quotedLines.map(createUnquoteChange));
  }
  return createPrefixSpec(
    state,
    lines
      .filter(line => !line.quote)
      .map(line => ({
        from: line.from,
        insert: line.isBlank && lines.length > 1 ? '>' : '> ',
      })),
  );
}
