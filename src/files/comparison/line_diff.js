// A line diff whose cost stays near linear on a long text: lines that occur once in
// each text align the two, and only the ranges between them are diffed.
import {diffArrays} from 'diff';

// diffArrays costs the square of the number of changed lines. Past this many, a
// range between two anchors counts as changed as a whole.
const MAX_CHANGED_LINE_COUNT = 100;
const REPEATED_LINE = -1;

// Each line keeps its LF.
export function splitLines(text) {
  return text.match(/[^\n]*\n|[^\n]+/g) ?? [];
}

function indexUniqueLines(lines) {
  const indexesByLine = new Map();
  lines.forEach((line, index) =>
    indexesByLine.set(line, indexesByLine.has(line) ? REPEATED_LINE : index),
  );
  return indexesByLine;
}

// `anchors` ascend by newIndex.
function findInsertionIndex(anchors, newIndex) {
  let lowIndex = 0;
  let highIndex = anchors.length;
  if (highIndex > 0 && anchors[highIndex - 1].newIndex < newIndex) {
    return highIndex;
  }
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (anchors[middleIndex].newIndex < newIndex) {
      lowIndex = middleIndex + 1;
    } else {
      highIndex = middleIndex;
    }
  }
  return lowIndex;
}

// The longest sequence of unique lines that both texts have in the same order.
function findAnchors(oldLines, newLines) {
  const newIndexesByLine = indexUniqueLines(newLines);
  // tails[n] ends the best sequence of n + 1 anchors.
  const tails = [];
  indexUniqueLines(oldLines).forEach((oldIndex, line) => {
    const newIndex = newIndexesByLine.get(line) ?? REPEATED_LINE;
    if (oldIndex !== REPEATED_LINE && newIndex !== REPEATED_LINE) {
      const tailIndex = findInsertionIndex(tails, newIndex);
      tails[tailIndex] = {oldIndex, newIndex, previous: tails[tailIndex - 1]};
    }
  });
  const anchors = [];
  for (let anchor = tails[tails.length - 1]; anchor; anchor = anchor.previous) {
    anchors.push(anchor);
  }
  return anchors.reverse();
}

// Returns the ordered hunks {oldFrom, oldTo, newFrom, newTo} of a range of tokens,
// or the range itself when they differ in more than maxEditLength tokens.
export function diffRange(oldTokens, newTokens, range, maxEditLength) {
  let {oldFrom, oldTo, newFrom, newTo} = range;
  const areBothNonEmpty = () => oldFrom < oldTo && newFrom < newTo;
  while (areBothNonEmpty() && oldTokens[oldFrom] === newTokens[newFrom]) {
    oldFrom++;
    newFrom++;
  }
  while (areBothNonEmpty() && oldTokens[oldTo - 1] === newTokens[newTo - 1]) {
    oldTo--;
    newTo--;
  }
  if (oldFrom === oldTo && newFrom === newTo) {
    return [];
  }
  const parts =
    areBothNonEmpty() &&
    diffArrays(
      oldTokens.slice(oldFrom, oldTo),
      newTokens.slice(newFrom, newTo),
      {maxEditLength},
    );
  if (!parts) {
    return [{oldFrom, oldTo, newFrom, newTo}];
  }
  const hunks = [];
  let hunk = null;
  for (const {added, removed, count} of parts) {
    if (!added && !removed) {
      hunk = null;
    } else if (hunk === null) {
      hunk = {oldFrom, newFrom};
      hunks.push(hunk);
    }
    oldFrom += added ? 0 : count;
    newFrom += removed ? 0 : count;
    if (hunk !== null) {
      Object.assign(hunk, {oldTo: oldFrom, newTo: newFrom});
    }
  }
  return hunks;
}

// Returns the ordered hunks {oldFrom, oldTo, newFrom, newTo}, as line indexes.
export function diffLines(oldLines, newLines) {
  const end = {oldIndex: oldLines.length, newIndex: newLines.length};
  const hunks = [];
  let oldFrom = 0;
  let newFrom = 0;
  for (const {oldIndex, newIndex} of [
    ...findAnchors(oldLines, newLines),
    end,
  ]) {
    if (oldFrom < oldIndex || newFrom < newIndex) {
      const range = {oldFrom, oldTo: oldIndex, newFrom, newTo: newIndex};
      hunks.push(
        ...diffRange(oldLines, newLines, range, MAX_CHANGED_LINE_COUNT),
      );
    }
    oldFrom = oldIndex + 1;
    newFrom = newIndex + 1;
  }
  return hunks;
}
