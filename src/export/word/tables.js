import {convertToTwips} from '../styles/page_layout';
import {CELL_PADDING, getCellBorders} from '../styles/paragraph_styles';
import {createBorder, createShading} from './properties';
import {createOptionalXml, createXml, serializeXml, wrapWriters} from './xml';

function createWidth(tagName, points) {
  return createXml(tagName, {'w:w': convertToTwips(points), 'w:type': 'dxa'});
}

function createTableProperties({indent, columnWidths}) {
  return createXml('w:tblPr', {}, [
    createWidth(
      'w:tblW',
      columnWidths.reduce((sum, width) => sum + width),
    ),
    createWidth('w:tblInd', indent),
    createXml('w:tblLayout', {'w:type': 'fixed'}),
    createXml('w:tblCellMar', {}, [
      createWidth('w:top', CELL_PADDING.vertical),
      createWidth('w:left', CELL_PADDING.horizontal),
      createWidth('w:bottom', CELL_PADDING.vertical),
      createWidth('w:right', CELL_PADDING.horizontal),
    ]),
  ]);
}

export function listTableWriters(table, style, createParagraph) {
  function createCell(row, paragraphs, columnIndex) {
    const background = row.isHeader && style.tableHeader.background;
    return createXml('w:tc', {}, [
      createXml('w:tcPr', {}, [
        createWidth('w:tcW', table.columnWidths[columnIndex]),
        createOptionalXml(
          'w:tcBorders',
          getCellBorders(style, row).map(createBorder),
        ),
        background && createShading(background),
      ]),
      ...paragraphs.map(paragraph => createParagraph(paragraph)),
    ]);
  }

  function createRow(row) {
    return createXml('w:tr', {}, [
      createOptionalXml('w:trPr', [row.isHeader && createXml('w:tblHeader')]),
      ...row.cells.map((paragraphs, index) =>
        createCell(row, paragraphs, index),
      ),
    ]);
  }

  const columns = table.columnWidths.map(width =>
    createXml('w:gridCol', {'w:w': convertToTwips(width)}),
  );
  return wrapWriters(
    rows =>
      createXml('w:tbl', {}, [
        createTableProperties(table),
        createXml('w:tblGrid', {}, columns),
        ...rows,
      ]),
    table.rows.map(row => () => serializeXml(createRow(row))),
  );
}
