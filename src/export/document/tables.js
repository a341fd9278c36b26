import {DomUtils} from 'htmlparser2';
import {createElement, getContentChildren, parseBoundedInteger} from './dom';

const ROW_GROUP_TAGS = ['thead', 'tbody', 'tfoot'];
const CELL_TAGS = ['td', 'th'];
const MAX_SPAN = 63;

// Column widths are estimated in characters.
const LINE_LENGTH = 70;
const PADDING_LENGTH = 3;
const MAX_UNBROKEN_LENGTH = 20;
const IMAGE_LENGTH = 20;

function sumValues(values) {
  return values.reduce((sum, value) => sum + value, 0);
}

// Returns the children of `parent` that have one of `tagNames`, and moves any other
// content, such as a caption, before `table`.
function extractChildren(parent, tagNames, table) {
  return getContentChildren(parent).flatMap(child => {
    if (tagNames.includes(child.name)) {
      return [child];
    }
    if (ROW_GROUP_TAGS.includes(child.name)) {
      return extractChildren(child, tagNames, table);
    }
    if (child.name === 'caption') {
      child.name = 'figcaption';
    }
    DomUtils.prepend(table, child);
    return [];
  });
}

// A cell that spans rows or columns is followed by empty cells instead.
function buildGrid(table) {
  const rows = extractChildren(table, ['tr'], table);
  const grid = rows.map(() => []);
  rows.forEach((row, rowIndex) => {
    let columnIndex = 0;
    for (const cell of extractChildren(row, CELL_TAGS, table)) {
      const {colspan, rowspan, ...attributes} = cell.attribs;
      const columnSpan = parseBoundedInteger(colspan, 1, MAX_SPAN) ?? 1;
      const rowSpan = parseBoundedInteger(rowspan, 1, MAX_SPAN) ?? 1;
      while (grid[rowIndex][columnIndex]) {
        columnIndex++;
      }
      for (const cells of grid.slice(rowIndex, rowIndex + rowSpan)) {
        for (let offset = 0; offset < columnSpan; offset++) {
          cells[columnIndex + offset] ??= createElement(cell.name);
        }
      }
      cell.attribs = attributes;
      grid[rowIndex][columnIndex] = cell;
    }
  });
  const columnCount = grid.reduce(
    (count, cells) => Math.max(count, cells.length),
    0,
  );
  return grid
    .filter(cells => cells.length > 0)
    .map(cells =>
      Array.from(
        {length: columnCount},
        (_, columnIndex) => cells[columnIndex] ?? createElement('td'),
      ),
    );
}

function measureColumn(grid, columnIndex) {
  let wordLength = 1;
  let textLength = 1;
  for (const cells of grid) {
    const cell = cells[columnIndex];
    const text = DomUtils.textContent(cell);
    const hasImage = DomUtils.existsOne(
      element => element.name === 'img',
      cell.children,
    );
    textLength = Math.max(textLength, text.length, hasImage ? IMAGE_LENGTH : 0);
    for (const word of text.split(/\s/)) {
      wordLength = Math.max(wordLength, word.length);
    }
  }
  const unbrokenLength = Math.min(wordLength, MAX_UNBROKEN_LENGTH);
  return {
    minLength: unbrokenLength + PADDING_LENGTH,
    wrappableLength: textLength - unbrokenLength,
  };
}

// Each column gets the length of its longest word, and a share of the remaining line.
function getColumnPercentages(grid) {
  const columns = grid[0].map((_, index) => measureColumn(grid, index));
  const spareLength = Math.max(
    LINE_LENGTH - sumValues(columns.map(column => column.minLength)),
    0,
  );
  const wrappableLength = sumValues(
    columns.map(column => column.wrappableLength),
  );
  const growthRatio = Math.min(spareLength / (wrappableLength || 1), 1);
  const lengths = columns.map(
    column => column.minLength + column.wrappableLength * growthRatio,
  );
  const totalLength = sumValues(lengths);
  return lengths.map(length => (100 * length) / totalLength);
}

// Rebuilds `table` as <colgroup>, <thead> and <tbody> with rows of equal length.
export function normalizeTable(table) {
  const grid = buildGrid(table);
  if (grid.length === 0) {
    DomUtils.removeElement(table);
    return;
  }
  const headerRowCount = grid[0].every(cell => cell.name === 'th') ? 1 : 0;
  const columns = getColumnPercentages(grid).map(percentage =>
    createElement('col', {width: `${percentage.toFixed(2)}%`}),
  );
  const rows = grid.map(cells => createElement('tr', {}, cells));
  DomUtils.replaceElement(
    table,
    createElement('table', {}, [
      createElement('colgroup', {}, columns),
      createElement('thead', {}, rows.slice(0, headerRowCount)),
      createElement('tbody', {}, rows.slice(headerRowCount)),
    ]),
  );
}

// Reads a table that normalizeTable has built.
export function getTableParts(table) {
  const [columnGroup, head, body] = table.children;
  return {
    widthRatios: columnGroup.children.map(
      column => parseFloat(column.attribs.width) / 100,
    ),
    headerRowCount: head.children.length,
    rows: [...head.children, ...body.children],
  };
}
