import {Prec} from '@codemirror/state';
import {EditorView, keymap} from '@codemirror/view';
import {documentContext} from '../../context';
import {getContinuationPrefix} from '../syntax';
import {tapTarget} from '../taps';
import {findTable, isTableRendered} from './table_state';

function findRenderedTable(state, offset) {
  const table = findTable(state, offset);
  return table && isTableRendered(state, table) ? table : null;
}

function handleCellTap(view, cell) {
  const {state} = view;
  const {documentId, host, getRevision} = state.facet(documentContext);
  const table = findTable(state, view.posAtDOM(cell.closest('.md-table')));
  host.sendMessage('tableCellTapped', {
    documentId,
    revision: getRevision(),
    from: state.doc.lineAt(table.from).from,
    to: state.doc.lineAt(table.to).to,
    rowIndex: Number(cell.parentElement.dataset.rowIndex),
    columnIndex: cell.cellIndex,
  });
}

// Returns the text to put around input at `offset` so that it starts a paragraph
// rather than joining a table, or null if no table is adjacent.
function getParagraphBreaks(state, offset) {
  const line = state.doc.lineAt(offset);
  const isOnBlankLine = line.from > 0 && !/[^\s>]/.test(line.text);
  const table = findRenderedTable(
    state,
    isOnBlankLine ? line.from - 1 : offset,
  );
  if (!table) {
    return null;
  }
  const prefix = getContinuationPrefix(state, table.from);
  const paragraphBreak = `\n${prefix.trimEnd()}\n${prefix}`;
  if (isOnBlankLine) {
    return {before: `\n${line.text}`, after: ''};
  }
  if (offset === table.to) {
    return {before: paragraphBreak, after: ''};
  }
  return offset === table.from ? {before: '', after: paragraphBreak} : null;
}

// A pipe is taken as the start of another row.
function handleInput(view, from, to, text) {
  const isPlainInput = from === to && text !== '|' && !view.composing;
  const breaks = isPlainInput && getParagraphBreaks(view.state, from);
  if (!breaks) {
    return false;
  }
  view.dispatch({
    changes: {from, insert: breaks.before + text + breaks.after},
    selection: {anchor: from + breaks.before.length + text.length},
    userEvent: 'input.type',
    scrollIntoView: true,
  });
  return true;
}

// Deleting toward a table selects it; deleting again removes it.
function selectAdjacentTable(view, edge) {
  const {empty, head} = view.state.selection.main;
  const table = empty && findRenderedTable(view.state, head);
  if (!table || table[edge] !== head) {
    return false;
  }
  view.dispatch({selection: {anchor: table.from, head: table.to}});
  return true;
}

export const tableEditing = [
  tapTarget.of({selector: '.md-table :is(th, td)', handleTap: handleCellTap}),
  Prec.high(EditorView.inputHandler.of(handleInput)),
  Prec.highest(
    keymap.of([
      {key: 'Backspace', run: view => selectAdjacentTable(view, 'to')},
      {key: 'Delete', run: view => selectAdjacentTable(view, 'from')},
    ]),
  ),
];
