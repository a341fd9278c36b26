import {countColumn, findColumn} from '@codemirror/state';
import {TAB_SIZE} from '../../syntax/line_prefix';
import {getFootnoteNumber} from '../definitions';
import {getLineBlocks} from '../syntax';

// Five spaces or more after a marker start indented code.
const MARKER_SPACING_PATTERN = /^(?: {1,4}(?=\S)|[ \t])/;
const NOTE_INDENT_COLUMNS = 4;
// Widths are in units of the text size.
const QUOTE_WIDTH = 1;
const LIST_WIDTH = 1.65;
const DIGIT_WIDTH = 0.55;

// Maps the Tree of an ordered list to the index of each item by relative offset.
const itemIndexesByList = new WeakMap();

function getItemIndexes(list) {
  if (!itemIndexesByList.has(list.tree)) {
    const items = list.getChildren('ListItem');
    const entries = items.map((item, index) => [item.from - list.from, index]);
    itemIndexesByList.set(list.tree, new Map(entries));
  }
  return itemIndexesByList.get(list.tree);
}

// Items count up from the first one's number, as they do in an export.
function createNumberCell(state, item) {
  const list = item.parent;
  const {from, to} = list.getChild('ListItem').firstChild;
  const firstMarker = state.sliceDoc(from, to);
  const firstNumber = parseInt(firstMarker, 10);
  const indexes = getItemIndexes(list);
  const digitCount = String(firstNumber + indexes.size - 1).length;
  return {
    kind: 'number',
    text:
      firstNumber + indexes.get(item.from - list.from) + firstMarker.slice(-1),
    width: LIST_WIDTH + (digitCount - 1) * DIGIT_WIDTH,
  };
}

// Reads the container markup of a line from left to right.
class PrefixReader {
  constructor(state, line) {
    this.state = state;
    this.line = line;
    this.index = 0;
    this.cells = [];
    this.listDepth = 0;
  }

  skipPattern(pattern) {
    const match = pattern.exec(this.line.text.slice(this.index));
    this.index += match?.[0].length ?? 0;
  }

  skipIndent(columnCount) {
    const [spaces] = /^[ \t]*/.exec(this.line.text.slice(this.index));
    this.index += findColumn(spaces, columnCount, TAB_SIZE);
  }

  skipMarker(marker) {
    this.index = marker.to - this.line.from;
    this.skipPattern(MARKER_SPACING_PATTERN);
  }

  readQuote() {
    this.skipPattern(/^[ \t]*>[ \t]?/);
    this.cells.push({kind: 'quote', width: QUOTE_WIDTH});
  }

  readListItem(item) {
    const marker = item.firstChild;
    const isOrdered = item.parent.name === 'OrderedList';
    const cell = isOrdered
      ? createNumberCell(this.state, item)
      : {kind: 'bullet', depth: this.listDepth, width: LIST_WIDTH};
    const taskMarker = marker.nextSibling?.getChild('TaskMarker');
    const isFirstLine = marker.from >= this.line.from;
    this.listDepth++;

    // Until its space is typed, a marker may be the start of other text.
    if (isFirstLine && marker.to === this.line.to) {
      return;
    }
    if (isFirstLine) {
      this.skipMarker(marker);
    } else {
      const [spacing = ' '] =
        MARKER_SPACING_PATTERN.exec(
          this.state.sliceDoc(marker.to, marker.to + 5),
        ) ?? [];
      const itemStart = this.state.sliceDoc(item.from, marker.to) + spacing;
      this.skipIndent(countColumn(itemStart, TAB_SIZE));
    }
    if (isOrdered || !taskMarker) {
      this.cells.push(isFirstLine ? cell : {kind: 'indent', width: cell.width});
    }
    if (taskMarker) {
      this.readTask(taskMarker);
    }
  }

  readTask(marker) {
    if (marker.from < this.line.from || marker.from > this.line.to) {
      this.cells.push({kind: 'indent', width: LIST_WIDTH});
      return;
    }
    this.skipMarker(marker);
    const isChecked = this.state.sliceDoc(marker.from, marker.to) !== '[ ]';
    this.cells.push({kind: 'task', isChecked, width: LIST_WIDTH});
  }

  readNote(note) {
    if (note.from < this.line.from) {
      this.skipIndent(NOTE_INDENT_COLUMNS);
      this.cells.push({kind: 'indent', width: LIST_WIDTH});
      return;
    }
    const {from, to} = note.getChild('FootnoteLabel');
    const label = this.state.sliceDoc(from, to);
    const number = getFootnoteNumber(this.state, label);
    // A note that nothing refers to has no number, and shows its label.
    if (number !== undefined) {
      this.skipMarker(note.getChildren('FootnoteMark').pop());
      this.cells.push({kind: 'note', label, number, width: LIST_WIDTH});
    }
  }
}

// Returns the markup that nests `line` in quotes, lists and footnotes: `to` is
// its end, `cells` what is drawn for it, and `blocks` the enclosing nodes.
export function getLinePrefix(state, line) {
  const reader = new PrefixReader(state, line);
  const blocks = getLineBlocks(state, line);
  for (const block of blocks) {
    if (block.name === 'Blockquote') {
      reader.readQuote();
    } else if (block.name === 'ListItem') {
      reader.readListItem(block);
    } else if (block.name === 'FootnoteDefinition') {
      reader.readNote(block);
    } else if (block.name === 'CodeBlock') {
      reader.skipIndent(TAB_SIZE);
    }
  }
  return {to: line.from + reader.index, cells: reader.cells, blocks};
}
