import {WidgetType} from '@codemirror/view';
import {createElement} from '../dom';
import {renderCell} from './table_cells';
import './tables.css';

const ESTIMATED_ROW_HEIGHT = 44;
const MIN_COLUMN_CHARACTERS = 4;
const MAX_COLUMN_CHARACTERS = 28;
const CELL_PADDING_CHARACTERS = 3;

// Segments are separate elements, so their columns line up only at fixed widths.
function createColumnGroup(rows) {
  const columnGroup = document.createElement('colgroup');
  rows[0].forEach((header, columnIndex) => {
    const length = rows.reduce(
      (maxLength, row) => Math.max(maxLength, row[columnIndex].length),
      MIN_COLUMN_CHARACTERS,
    );
    const width =
      Math.min(length, MAX_COLUMN_CHARACTERS) + CELL_PADDING_CHARACTERS;
    columnGroup.append(createElement('col', '', {style: `width: ${width}ch`}));
  });
  return columnGroup;
}

function findSiblingSegment(element, siblingProperty) {
  return element
    .closest('.cm-line')
    ?.[siblingProperty]?.querySelector('.md-table-segment');
}

function synchronizeSegments({currentTarget: element}) {
  for (const property of ['previousElementSibling', 'nextElementSibling']) {
    const sibling = findSiblingSegment(element, property);
    if (sibling && sibling.scrollLeft !== element.scrollLeft) {
      sibling.scrollLeft = element.scrollLeft;
    }
  }
}

// Rows [startRow, endRow) of the table that `getTable` parses. A long table is
// split into several widgets, of which CodeMirror draws only the visible ones.
export class TableWidget extends WidgetType {
  constructor({getTable, startRow, endRow, source, definitions}) {
    super();
    Object.assign(this, {getTable, startRow, endRow, source, definitions});
  }

  eq(other) {
    return (
      this.startRow === other.startRow &&
      this.definitions === other.definitions &&
      this.source === other.source
    );
  }

  get estimatedHeight() {
    return (this.endRow - this.startRow) * ESTIMATED_ROW_HEIGHT;
  }

  createRow(view, rowIndex) {
    const row = createElement('tr', '', {'data-row-index': rowIndex});
    this.getTable().rows[rowIndex].forEach((text, columnIndex) => {
      const cell = document.createElement(rowIndex === 0 ? 'th' : 'td');
      cell.style.textAlign = this.getTable().alignments[columnIndex] ?? '';
      cell.classList.toggle('is-prose', text.length > MAX_COLUMN_CHARACTERS);
      renderCell(view, cell, text);
      row.append(cell);
    });
    return row;
  }

  toDOM(view) {
    const {rows} = this.getTable();
    const element = createElement('div', 'md-table');
    const table = element.appendChild(document.createElement('table'));
    if (this.endRow - this.startRow < rows.length) {
      element.classList.add('md-table-segment');
      element.classList.toggle('is-continuation', this.startRow > 0);
      element.addEventListener('scroll', synchronizeSegments);
      table.append(createColumnGroup(rows));
      requestAnimationFrame(() => {
        const sibling =
          findSiblingSegment(element, 'previousElementSibling') ??
          findSiblingSegment(element, 'nextElementSibling');
        element.scrollLeft = sibling?.scrollLeft ?? 0;
      });
    }
    for (let rowIndex = this.startRow; rowIndex < this.endRow; rowIndex++) {
      table.append(this.createRow(view, rowIndex));
    }
    return element;
  }

  ignoreEvent() {
    return false;
  }
}
