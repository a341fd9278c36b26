import {EditorSelection, EditorState} from '@codemirror/state';
import {Decoration} from '@codemirror/view';
import {createElement, createTextElement, PropsWidget} from '../dom';
import {tapTarget} from '../taps';
import {getLinePrefix} from './line_prefix';
import './containers.css';

// Deeper nesting would leave a phone no room for the text.
const MAX_CELL_COUNT = 7;
const BULLET_STYLE_COUNT = 3;
const PANEL_BLOCK_NAMES = new Set(['FencedCode', 'CodeBlock', 'FrontMatter']);

function createCellElement(cell) {
  const className = `md-prefix-${cell.kind}`;
  switch (cell.kind) {
    case 'bullet':
      return createElement('span', className, {
        'data-style': cell.depth % BULLET_STYLE_COUNT,
      });
    case 'number':
      return createTextElement(cell.text, className);
    case 'task':
      return createElement('span', className, {
        role: 'checkbox',
        'aria-label': 'Task',
        'aria-checked': cell.isChecked,
      });
    case 'note':
      return createTextElement(`${cell.number}.`, className, {
        role: 'link',
        'aria-label': `Back to reference ${cell.number}`,
        'data-footnote-note': cell.label,
      });
    default:
      return createElement('span', className);
  }
}

class PrefixWidget extends PropsWidget {
  toDOM() {
    const element = createElement('span', 'md-prefix');
    for (const cell of this.props) {
      const cellElement = createCellElement(cell);
      cellElement.style.setProperty('--cell-width', cell.width);
      element.append(cellElement);
    }
    return element;
  }
}

function renderPrefix(line, prefix, context) {
  const cells = prefix.cells.slice(-MAX_CELL_COUNT);
  const widget = new PrefixWidget(cells);
  const lineStart = {from: line.from, to: line.from};
  if (prefix.to > line.from) {
    context.addWidget({from: line.from, to: prefix.to}, widget, {
      isAtomic: true,
    });
  } else {
    context.addDecoration(lineStart, Decoration.widget({widget, side: -1}));
  }
  const indent = cells.reduce((sum, cell) => sum + cell.width, 0);
  const attributes = {style: `--indent: ${indent.toFixed(2)}`};
  context.addDecoration(
    lineStart,
    Decoration.line({class: 'md-indented', attributes}),
  );
}

function isCheckedTask(block, context) {
  return block?.name === 'Task' && context.getText(block.firstChild) !== '[ ]';
}

// Renders what depends on a line's containers: its prefix, indent and height.
export function renderLineLayout(line, context) {
  const prefix = getLinePrefix(context.state, line);
  const {blocks, cells} = prefix;
  const leafBlock = blocks[blocks.length - 1];
  const text = {from: prefix.to, to: line.to};

  if (cells.length > 0 || prefix.to > line.from) {
    renderPrefix(line, prefix, context);
  }
  if (cells.some(cell => cell.kind === 'quote')) {
    context.addLineClass(line, 'md-quote');
  }
  if (blocks.some(block => block.name === 'FootnoteDefinition')) {
    context.addMark(text, 'md-note');
  }
  if (isCheckedTask(leafBlock, context)) {
    context.addLineClass(line, 'md-task-done');
  }
  const isBlank =
    !/\S/.test(line.text.slice(prefix.to - line.from)) &&
    cells.every(({kind}) => kind === 'quote' || kind === 'indent') &&
    !PANEL_BLOCK_NAMES.has(leafBlock?.name);
  if (isBlank && !(context.isRevealed(line) && context.revealedRange.empty)) {
    context.addLineClass(line, 'md-blank');
    context.addMark(text, 'md-block-text');
  }
}

function toggleTask(view, element) {
  if (view.state.readOnly) {
    return;
  }
  const line = view.state.doc.lineAt(view.posAtDOM(element));
  const from = getLinePrefix(view.state, line).blocks.pop().from + 1;
  const insert = view.state.sliceDoc(from, from + 1) === ' ' ? 'x' : ' ';
  view.dispatch({changes: {from, to: from + 1, insert}, userEvent: 'toggle'});
}

export const taskTaps = tapTarget.of({
  selector: '.md-prefix-task',
  handleTap: toggleTask,
});

// Text typed before a prefix would break its line out of the container, so the
// cursor skips that position.
export const prefixCursorFilter = EditorState.transactionFilter.of(
  transaction => {
    const {startState, newSelection} = transaction;
    const {empty, head} = newSelection.main;
    if (
      transaction.docChanged ||
      !transaction.isUserEvent('select') ||
      !empty
    ) {
      return transaction;
    }
    const line = startState.doc.lineAt(head);
    const prefixEnd = getLinePrefix(startState, line).to;
    if (head >= prefixEnd) {
      return transaction;
    }
    const isMovingBack =
      startState.selection.main.head === prefixEnd &&
      !transaction.isUserEvent('select.pointer') &&
      line.from > 0;
    const selection = isMovingBack
      ? EditorSelection.cursor(line.from - 1, -1)
      : EditorSelection.cursor(prefixEnd, 1);
    return [transaction, {selection}];
  },
);
