import {eastAsianWidth} from 'get-east-asian-width';
import {BODY_ROW_PREFIX_PATTERN, splitTableRow} from './table_rows';

// The header row can share its line with list markers or a footnote label.
const HEADER_PREFIX_PATTERN =
  /^(?:[ \t>]|(?:[-+*]|\d{1,9}[.)])[ \t]|\[\^[^\]\s]+\]:)*/;
const DELIMITER_CELL_PATTERN = /^(:?)-+(:?)$/;
const ZERO_WIDTH_PATTERN = /[\p{Mn}\p{Me}\p{Cf}]/gu;
const MIN_COLUMN_WIDTH = 3;

function parseAlignment(delimiterCell = '') {
  const [, leftColon, rightColon] =
    DELIMITER_CELL_PATTERN.exec(delimiterCell) ?? [];
  if (rightColon) {
    return leftColon ? 'center' : 'right';
  }
  return leftColon ? 'left' : null;
}

function getColumnCount(rows) {
  return rows.reduce((count, row) => Math.max(count, row.length), 1);
}

function createArray(length, getElement) {
  return Array.from({length}, (element, index) => getElement(index));
}

// `linesText` is the table's whole lines. Every row is padded to the longest, so
// cells beyond the header's count become columns. An alignment is 'left',
// 'center', 'right' or null. `prefixes` has the container prefix of each line.
export function parseTable(linesText) {
  const lines = linesText.replace(/\n$/, '').split('\n');
  const prefixes = lines.map(
    (line, index) =>
      (index === 0 ? HEADER_PREFIX_PATTERN : BODY_ROW_PREFIX_PATTERN).exec(
        line,
      )[0],
  );
  const [header, delimiterCells = [], ...bodyRows] = lines.map((line, index) =>
    splitTableRow(line.slice(prefixes[index].length)),
  );
  const rows = [header, ...bodyRows];
  const columnCount = getColumnCount(rows);
  return {
    rows: rows.map(row => createArray(columnCount, index => row[index] ?? '')),
    alignments: createArray(columnCount, index =>
      parseAlignment(delimiterCells[index]),
    ),
    prefixes,
  };
}

// The number of columns that `text` takes in a monospaced font.
function getDisplayWidth(text) {
  let width = 0;
  for (const character of text.replace(ZERO_WIDTH_PATTERN, '')) {
    width += eastAsianWidth(character.codePointAt(0));
  }
  return width;
}

function escapeCell(cell = '') {
  return cell.trim().replace(/\|/g, '\\|').replace(/\r?\n/g, '<br>');
}

function padCell(cell, width, alignment) {
  const padding = width - getDisplayWidth(cell);
  const leftPadding =
    {right: padding, center: Math.floor(padding / 2)}[alignment] ?? 0;
  return ' '.repeat(leftPadding) + cell + ' '.repeat(padding - leftPadding);
}

function formatDelimiterCell(width, alignment) {
  const left = alignment === 'left' || alignment === 'center' ? ':' : '-';
  const right = alignment === 'right' || alignment === 'center' ? ':' : '-';
  return left + '-'.repeat(width - 2) + right;
}

// Every line after the header takes the delimiter row's prefix, so rows can be
// added and removed without updating `prefixes`. No trailing line break.
export function formatTable({rows, alignments = [], prefixes = []}) {
  const columnCount = getColumnCount(rows);
  const escapedRows = rows.map(row =>
    createArray(columnCount, index => escapeCell(row[index])),
  );
  const widths = createArray(columnCount, index =>
    escapedRows.reduce(
      (width, row) => Math.max(width, getDisplayWidth(row[index])),
      MIN_COLUMN_WIDTH,
    ),
  );
  const [header, ...bodyRows] = escapedRows.map(row =>
    row.map((cell, index) => padCell(cell, widths[index], alignments[index])),
  );
  const delimiterCells = widths.map((width, index) =>
    formatDelimiterCell(width, alignments[index]),
  );
  const [headerPrefix = '', bodyPrefix = ''] = prefixes;
  return [header, delimiterCells, ...bodyRows]
    .map(
      (cells, index) =>
        `${index === 0 ? headerPrefix : bodyPrefix}| ${cells.join(' | ')} |`,
    )
    .join('\n');
}
