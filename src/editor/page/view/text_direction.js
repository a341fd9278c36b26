import {Decoration, EditorView, ViewPlugin} from '@codemirror/view';
import {hasRightToLeftText, isRightToLeft} from '../../../utils/text_direction';
import {getLineAt} from '../syntax/line_prefix';

const SAMPLE_LENGTH = 200;
const RTL_LINE = Decoration.line({attributes: {dir: 'rtl'}});

// dir="auto" would take the "x" of a checked task box as the first letter.
function isLineRightToLeft(doc, {from, to}) {
  const sample = doc.sliceString(from, Math.min(to, from + SAMPLE_LENGTH));
  if (!hasRightToLeftText(sample)) {
    return false;
  }
  const content = sample.slice(getLineAt(doc, from).contentFrom - from);
  return isRightToLeft(content);
}

function markRightToLeftLines({state, viewportLineBlocks}) {
  return Decoration.set(
    viewportLineBlocks
      .filter(block => isLineRightToLeft(state.doc, block))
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
