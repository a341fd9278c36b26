import {StateField} from '@codemirror/state';
import {Decoration, EditorView} from '@codemirror/view';
import {parseTable} from '../../../../markdown/tables';
import {getReparsedRange} from '../../language/syntax_state';
import {getDefinitions} from '../definitions';
import {areRangesTouching, getRevealedRange, hasEndInside} from '../reveal';
import {getLineBlocks, iterateBlocks} from '../syntax';
import {TableWidget} from './table_widget';

const SEGMENT_ROW_COUNT = 40;

// Returns the Table node on the line at `offset`, or null.
export function findTable(state, offset) {
  const block = getLineBlocks(state, state.doc.lineAt(offset)).pop();
  return block?.name === 'Table' ? block : null;
}

function createSegments(state, node) {
  const {doc} = state;
  const headerLine = doc.lineAt(node.from);
  const rowCount = doc.lineAt(node.to).number - headerLine.number;
  const source = doc.sliceString(headerLine.from, node.to);
  // Parsed when first drawn, since most tables of a long sheet never are.
  let table = null;
  const getTable = () => (table ??= parseTable(source));
  const definitions = getDefinitions(state);
  const segments = [];
  for (let startRow = 0; startRow < rowCount; startRow += SEGMENT_ROW_COUNT) {
    const endRow = Math.min(startRow + SEGMENT_ROW_COUNT, rowCount);
    // The delimiter line follows row 0, and is no row.
    const startLine = doc.line(headerLine.number + startRow + 1);
    const from =
      startRow === 0
        ? node.from
        : startLine.from + startLine.text.search(/[^\s>]|$/);
    const widget = new TableWidget({
      getTable,
      startRow,
      endRow,
      source,
      definitions,
    });
    segments.push(
      Decoration.replace({widget}).range(
        from,
        doc.line(headerLine.number + endRow).to,
      ),
    );
  }
  return segments;
}

function replaceSegments(segments, state, range) {
  const addedSegments = [];
  iterateBlocks(state, range, cursor => {
    if (cursor.name === 'Table') {
      addedSegments.push(...createSegments(state, cursor));
    }
  });
  return segments.update({
    filterFrom: range.from,
    filterTo: range.to,
    filter: () => false,
    add: addedSegments,
  });
}

// Cells show reference links and footnote numbers.
function replaceDefinitions(segments, definitions) {
  const newSegments = [];
  for (const cursor = segments.iter(); cursor.value; cursor.next()) {
    const widget = new TableWidget({...cursor.value.spec.widget, definitions});
    newSegments.push(
      Decoration.replace({widget}).range(cursor.from, cursor.to),
    );
  }
  return Decoration.set(newSegments);
}

// A table shows its source while the selection is inside it, as after a search,
// and while it is being typed.
function findSourceTable(transaction, previousRange) {
  const {state} = transaction;
  const selection = getRevealedRange(state);
  const table =
    selection &&
    (findTable(state, selection.from) ?? findTable(state, selection.to));
  if (!table) {
    return null;
  }
  const isBeingTyped =
    transaction.isUserEvent('input.type') ||
    (previousRange !== null && areRangesTouching(previousRange, table));
  return isBeingTyped || hasEndInside(selection, table)
    ? {from: table.from, to: table.to}
    : null;
}

const tableField = StateField.define({
  create(state) {
    const range = {from: 0, to: state.doc.length};
    const segments = replaceSegments(Decoration.none, state, range);
    return {segments, sourceRange: null, decorations: segments};
  },

  update(value, transaction) {
    const {startState, state, changes} = transaction;
    const reparsedRange = getReparsedRange(transaction);
    if (
      !reparsedRange &&
      getRevealedRange(startState) === getRevealedRange(state)
    ) {
      return value;
    }
    let {segments} = value;
    if (reparsedRange) {
      segments = replaceSegments(segments.map(changes), state, reparsedRange);
    }
    if (getDefinitions(startState) !== getDefinitions(state)) {
      segments = replaceDefinitions(segments, getDefinitions(state));
    }
    const sourceRange = findSourceTable(transaction, value.sourceRange);
    const decorations = sourceRange
      ? segments.update({
          filterFrom: sourceRange.from,
          filterTo: sourceRange.to,
          filter: () => false,
        })
      : segments;
    return {segments, sourceRange, decorations};
  },

  provide: field => [
    EditorView.decorations.from(field, value => value.decorations),
    EditorView.atomicRanges.of(view => view.state.field(field).decorations),
  ],
});

export function isTableRendered(state, node) {
  return state.field(tableField).sourceRange?.from !== node.from;
}

function renderTable(node, context) {
  if (!isTableRendered(context.state, node)) {
    context.addBlockClass(node, 'md-table-source');
  }
  return false;
}

export const tableRenderers = {Table: renderTable};
export const tableRendering = tableField;
