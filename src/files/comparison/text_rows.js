// Splits texts into rows that are short enough for a virtualized list. A row is
// {key, kind, oldText, newText}, where kind is 'same', 'changed' or 'collapsed'.
// Joined, the rows' texts are the two whole texts.
import {diffLines, splitLines} from './line_diff';

const TARGET_ROW_LENGTH = 1000;
const MAX_ROW_LENGTH = 4000;
const MIN_COLLAPSED_LINE_COUNT = 4;
const MIN_COLLAPSED_LENGTH = 300;
// A longer line is a paragraph of its own, and no context for its neighbor.
const MAX_CONTEXT_LINE_LENGTH = 160;

// Prefers the end of a line, then of a word, and never splits a surrogate pair.
function findRowLength(remainingText) {
  const lineEnd = remainingText.indexOf('\n', TARGET_ROW_LENGTH) + 1;
  if (lineEnd > 0) {
    return lineEnd;
  }
  if (remainingText.length < MAX_ROW_LENGTH) {
    return remainingText.length;
  }
  return (
    remainingText.lastIndexOf(' ') + 1 ||
    remainingText.replace(/[\ud800-\udbff]$/, '').length
  );
}

function splitText(text) {
  const chunks = [];
  let offset = 0;
  while (offset < text.length) {
    const length = findRowLength(text.slice(offset, offset + MAX_ROW_LENGTH));
    chunks.push(text.slice(offset, offset + length));
    offset += length;
  }
  return chunks;
}

function createRows(oldText, newText, keyPrefix) {
  const oldChunks = splitText(oldText);
  const newChunks = splitText(newText);
  const length = Math.max(oldChunks.length, newChunks.length);
  return Array.from({length}, (_value, index) => ({
    key: `${keyPrefix}:${index}`,
    kind: oldChunks[index] === newChunks[index] ? 'same' : 'changed',
    oldText: oldChunks[index] ?? '',
    newText: newChunks[index] ?? '',
  }));
}

export function listTextRows(text, keyPrefix = 'text') {
  return createRows(text, text, keyPrefix);
}

function isContextLine(line) {
  return line.trim() !== '' && line.length <= MAX_CONTEXT_LINE_LENGTH;
}

// Collapses a long run of lines, except for a line of context beside each change.
function createSameRows(lines, from, to) {
  if (from === to) {
    return [];
  }
  const collapsedFrom = from + Number(from > 0 && isContextLine(lines[from]));
  const collapsedTo =
    to - Number(to < lines.length && isContextLine(lines[to - 1]));
  const lineCount = collapsedTo - collapsedFrom;
  const joinLines = (start, end) => lines.slice(start, end).join('');
  const text = joinLines(collapsedFrom, collapsedTo);
  if (
    lineCount < MIN_COLLAPSED_LINE_COUNT &&
    text.length < MIN_COLLAPSED_LENGTH
  ) {
    return listTextRows(joinLines(from, to), `same:${from}`);
  }
  const key = `collapsed:${collapsedFrom}:${collapsedTo}`;
  return [
    ...listTextRows(joinLines(from, collapsedFrom), `same:${from}`),
    {key, kind: 'collapsed', oldText: text, newText: text, lineCount},
    ...listTextRows(joinLines(collapsedTo, to), `same:${collapsedTo}`),
  ];
}

export function listComparisonRows(oldText, newText) {
  const oldLines = splitLines(oldText);
  const newLines = splitLines(newText);
  const rowGroups = [];
  let lineIndex = 0;
  for (const hunk of diffLines(oldLines, newLines)) {
    rowGroups.push(
      createSameRows(oldLines, lineIndex, hunk.oldFrom),
      createRows(
        oldLines.slice(hunk.oldFrom, hunk.oldTo).join(''),
        newLines.slice(hunk.newFrom, hunk.newTo).join(''),
        `changed:${hunk.oldFrom}`,
      ),
    );
    lineIndex = hunk.oldTo;
  }
  rowGroups.push(createSameRows(oldLines, lineIndex, oldLines.length));
  return rowGroups.flat();
}

export function expandRows(rows, expandedKeys) {
  return rows.flatMap(row =>
    expandedKeys.includes(row.key) ? listTextRows(row.oldText, row.key) : row,
  );
}
