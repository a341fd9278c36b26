import {iterateLines} from './line_prefix';

// These read lists by indentation, so they need no syntax tree.

// Yields the non-blank lines that lead away from `item` within its quote.
function* iterateContentLines(doc, item, step) {
  for (const line of iterateLines(doc, item, step)) {
    if (line.quoteDepth !== item.quoteDepth) {
      return;
    }
    if (!line.isBlank) {
      yield line;
    }
  }
}

// The items at the level of `item`, nearest first, in the direction of `step`.
export function findSiblings(doc, item, step) {
  const siblings = [];
  for (const line of iterateContentLines(doc, item, step)) {
    if (line.indentWidth === item.indentWidth && line.marker) {
      siblings.push(line);
    } else if (line.indentWidth <= item.indentWidth) {
      break;
    }
  }
  return siblings;
}

export function findParentItem(doc, item) {
  if (item.indentWidth === 0) {
    return null;
  }
  for (const line of iterateContentLines(doc, item, -1)) {
    if (line.marker && line.indentWidth < item.indentWidth) {
      return line;
    }
    if (line.indentWidth === 0) {
      break;
    }
  }
  return null;
}

// The non-blank lines after `line` that are indented more than `indentWidth`.
export function findNestedLines(doc, line, indentWidth) {
  const nestedLines = [];
  for (const nextLine of iterateContentLines(doc, line, 1)) {
    if (nextLine.indentWidth <= indentWidth) {
      break;
    }
    nestedLines.push(nextLine);
  }
  return nestedLines;
}

// The following siblings whose numbers count on from `item`. Only these are
// ever renumbered: any other numbering is the writer's choice.
export function findConsecutiveItems(doc, item) {
  if (item.itemNumber === null) {
    return [];
  }
  const siblings = findSiblings(doc, item, 1);
  const breakIndex = siblings.findIndex(
    (sibling, index) => sibling.itemNumber !== item.itemNumber + index + 1,
  );
  return breakIndex < 0 ? siblings : siblings.slice(0, breakIndex);
}

// Returns `marker` with its number raised by `increment`. A bullet is unchanged.
export function advanceMarker(marker, increment) {
  return marker.replace(/\d+/, digits => Number(digits) + increment);
}

export function restartMarker(marker) {
  return marker.replace(/\d+/, '1');
}

// Changes that give `items` consecutive markers, starting with `firstMarker`.
export function createMarkerChanges(items, firstMarker) {
  return items.flatMap((item, index) => {
    const insert = advanceMarker(firstMarker, index);
    const to = item.markerFrom + item.marker.length;
    return insert === item.marker ? [] : {from: item.markerFrom, to, insert};
  });
}
