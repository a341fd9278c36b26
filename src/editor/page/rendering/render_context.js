import {Decoration} from '@codemirror/view';
import {getSyntaxTree} from '../language/syntax_state';
import {areRangesTouching} from './reveal';

const HIDDEN = Decoration.replace({});

function createDecorationCache(createDecoration) {
  const decorations = new Map();
  return className => {
    if (!decorations.has(className)) {
      decorations.set(className, createDecoration({class: className}));
    }
    return decorations.get(className);
  };
}

const getMarkDecoration = createDecorationCache(Decoration.mark);
const getLineDecoration = createDecorationCache(Decoration.line);

// Collects the decorations that renderers give to `range` of a document.
// `cell` is the {doc, tree} of a table cell, rendered in place of the state's.
// Every `range` parameter is a syntax node or any other `{from, to}`.
export class RenderContext {
  constructor({state, range, revealedRange = null, cell = null}) {
    this.state = state;
    this.doc = cell?.doc ?? state.doc;
    this.tree = cell?.tree ?? getSyntaxTree(state);
    this.range = range;
    this.revealedRange = revealedRange;
    this.isInTable = cell !== null;
    this.decorations = [];
  }

  // `renderers` maps a node name to a function of (node, context), which
  // returns false to skip the node's children.
  renderNodes(renderers) {
    this.tree.iterate({
      from: this.range.from,
      to: this.range.to,
      enter: cursor => renderers[cursor.name]?.(cursor.node, this),
    });
  }

  getText({from, to}) {
    return this.doc.sliceString(from, to);
  }

  // Returns the lines of `range` that lie in the rendered range.
  getLines(range) {
    const lines = [];
    const end = Math.min(range.to, this.range.to);
    let offset = Math.max(range.from, this.range.from);
    while (offset <= end) {
      const line = this.doc.lineAt(offset);
      lines.push(line);
      offset = line.to + 1;
    }
    return lines;
  }

  isRevealed(range) {
    return (
      this.revealedRange !== null &&
      areRangesTouching(this.revealedRange, range)
    );
  }

  addDecoration({from, to}, decoration) {
    if (areRangesTouching({from, to}, this.range)) {
      this.decorations.push(decoration.range(from, to));
    }
  }

  addMark(range, className, attributes) {
    const from = Math.max(range.from, this.range.from);
    const to = Math.min(range.to, this.range.to);
    if (from < to) {
      const decoration = attributes
        ? Decoration.mark({class: className, attributes})
        : getMarkDecoration(className);
      this.addDecoration({from, to}, decoration);
    }
  }

  addLineClass(line, className) {
    const lineStart = {from: line.from, to: line.from};
    this.addDecoration(lineStart, getLineDecoration(className));
  }

  // Styles whole lines. CodeMirror estimates line heights from any line of
  // unmarked text, so the text is marked to keep it from being sampled.
  addBlockClass(range, className) {
    for (const line of this.getLines(range)) {
      this.addLineClass(line, className);
    }
    this.addMark(range, 'md-block-text');
  }

  // The cursor steps over an atomic widget, and deletion removes it whole.
  addWidget(range, widget, {isAtomic = false} = {}) {
    this.addDecoration(range, Decoration.replace({widget, isAtomic}));
  }

  // A view plugin may not replace line breaks, so each line is hidden singly.
  hideRange(range) {
    for (const line of this.getLines(range)) {
      const from = Math.max(range.from, line.from);
      const to = Math.min(range.to, line.to);
      if (from < to) {
        this.addDecoration({from, to}, HIDDEN);
      }
    }
  }

  // Dims `range` while the selection touches `span`, and hides it otherwise.
  addMarker(range, span) {
    if (this.isRevealed(span)) {
      this.addMark(range, 'md-marker');
    } else {
      this.hideRange(range);
    }
  }
}
