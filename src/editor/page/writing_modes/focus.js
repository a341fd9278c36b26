import {Decoration, EditorView, ViewPlugin} from '@codemirror/view';
import {findSentenceRanges} from '../../../markdown/sentences';
import {getLineAt, iterateLines} from '../syntax/line_prefix';

// Bounds the work per keystroke in a paragraph of any length.
const MAX_FOCUS_DISTANCE = 4000;

const FOCUSED_LINE = Decoration.line({class: 'focused-line'});
const DIMMED_TEXT = Decoration.mark({class: 'dimmed-text'});

function isSameParagraph(upperLine, lowerLine) {
  return (
    !upperLine.isBlank &&
    !upperLine.heading &&
    !lowerLine.isBlank &&
    !lowerLine.heading &&
    !lowerLine.marker
  );
}

function findParagraphLines(doc, offset) {
  const lines = [getLineAt(doc, offset)];
  for (const line of iterateLines(doc, lines[0], -1)) {
    if (
      !isSameParagraph(line, lines[0]) ||
      offset - line.to > MAX_FOCUS_DISTANCE
    ) {
      break;
    }
    lines.unshift(line);
  }
  for (const line of iterateLines(doc, lines[lines.length - 1], 1)) {
    if (
      !isSameParagraph(lines[lines.length - 1], line) ||
      line.from - offset > MAX_FOCUS_DISTANCE
    ) {
      break;
    }
    lines.push(line);
  }
  return lines;
}

// The space after a sentence belongs to it until the next one has begun.
function findSentence(doc, paragraph, offset) {
  const from = Math.max(paragraph.from, offset - MAX_FOCUS_DISTANCE);
  const to = Math.min(paragraph.to, offset + MAX_FOCUS_DISTANCE);
  const starts = findSentenceRanges(doc.sliceString(from, to))
    .slice(1)
    .map(range => from + range.from);
  return {
    from: starts.filter(start => start <= offset).pop(),
    to: starts.find(start => start > offset),
  };
}

function createSentenceMarks(doc, lines, offset) {
  const from = lines[0].contentFrom;
  const {to} = lines[lines.length - 1];
  const sentence = findSentence(doc, {from, to}, offset);
  return [
    sentence.from && DIMMED_TEXT.range(from, sentence.from),
    sentence.to && DIMMED_TEXT.range(sentence.to, to),
  ].filter(Boolean);
}

function createFocusExtension(isSentenceMode) {
  function createDecorations({doc, selection}) {
    const {head} = selection.main;
    const lines = findParagraphLines(doc, head);
    return Decoration.set(
      [
        ...lines.map(line => FOCUSED_LINE.range(line.from)),
        ...(isSentenceMode ? createSentenceMarks(doc, lines, head) : []),
      ],
      true,
    );
  }

  const focusPlugin = ViewPlugin.define(view => ({
    decorations: createDecorations(view.state),
    isStale: false,
    update({state, changes, docChanged, selectionSet}) {
      this.isStale ||= docChanged || selectionSet;
      if (view.composing) {
        this.decorations = this.decorations.map(changes);
      } else if (this.isStale) {
        this.decorations = createDecorations(state);
        this.isStale = false;
      }
    },
  }));
  return [
    focusPlugin,
    // As outer decorations they dim links and tags too, without splitting them.
    EditorView.outerDecorations.of(
      view => view.plugin(focusPlugin)?.decorations ?? Decoration.none,
    ),
    EditorView.editorAttributes.of({class: 'mode-focus'}),
  ];
}

// Keyed by `focusMode`.
export const FOCUS_EXTENSIONS = {
  off: [],
  paragraph: createFocusExtension(false),
  sentence: createFocusExtension(true),
};
