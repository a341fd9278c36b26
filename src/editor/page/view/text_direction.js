import {Decoration, EditorView, ViewPlugin} from '@codemirror/view';
import {getLineAt} from '../syntax/line_prefix';

// The Unicode blocks of Hebrew, Arabic and the other right-to-left scripts.
const RTL_PATTERN =
  /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC\u{10800}-\u{10FFF}\u{1E800}-\u{1EFFF}]/u;
const SAMPLE_LENGTH = 200;
const RTL_LINE = Decoration.line({attributes: {dir: 'rtl'}});

// dir="auto" would take the "x" of a checked task box as the first letter.
function isRightToLeft(doc, {from, to}) {
  const sample = doc.sliceString(from, Math.min(to, from + SAMPLE_LENGTH));
  if (!RTL_PATTERN.test(sample)) {
    return false;
  }
  const content = sample.slice(getLineAt(doc, from).contentFrom - from);
  const [firstLetter] = /\p{L}/u.exec(content) ?? [''];
  return RTL_PATTERN.test(firstLetter);
}

function markRightToLeftLines({state, viewportLineBlocks}) {
  return Decoration.set(
    viewportLineBlocks
      .filter(block => isRightToLeft(state.doc, block))
      .map(block => RTL_LINE.range(block.from)),
  );
}

// Lays out each line in the direction of its first letter.
export const textDirection = [
  EditorView.perLineTextDirection.of(true),
  ViewPlugin.define(
    view => ({
      decorations: markRightToLeftLines(view),
      update({docChanged, viewportChanged}) {
        if (docChanged || viewportChanged) {
          this.decorations = markRightToLeftLines(view);
        }
      },
    }),
    {decorations: plugin => plugin.decorations},
  ),
];
