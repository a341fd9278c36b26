import {isolateHistory} from '@codemirror/commands';
import {Annotation, Transaction} from '@codemirror/state';

const mirrorAnnotation = Annotation.define();

// The undo history groups and skips transactions by these.
const HISTORY_ANNOTATION_TYPES = [
  Transaction.userEvent,
  Transaction.addToHistory,
  isolateHistory,
];

// CodeMirror moves the native selection, and with it the focus, to any view that
// gets a `select.pointer` transaction.
function getMirroredValue(transaction, annotationType) {
  const value = transaction.annotation(annotationType);
  return value === 'select.pointer' ? 'select' : value;
}

// Repeats a transaction of one Dual pane in the other pane, `targetView`.
export function mirrorTransaction(
  transaction,
  targetView,
  {isEffectShared, canScroll},
) {
  const effects = transaction.effects.filter(isEffectShared);
  const hasSharedContent =
    transaction.docChanged || transaction.selection || effects.length > 0;
  if (transaction.annotation(mirrorAnnotation) || !hasSharedContent) {
    return;
  }
  const historyAnnotations = HISTORY_ANNOTATION_TYPES.filter(
    type => transaction.annotation(type) !== undefined,
  ).map(type => type.of(getMirroredValue(transaction, type)));
  targetView.dispatch({
    changes: transaction.changes,
    selection: transaction.selection,
    effects,
    annotations: [mirrorAnnotation.of(true), ...historyAnnotations],
    scrollIntoView: canScroll && transaction.scrollIntoView,
    filter: false,
  });
}

// The vertical extent of a range of text, in the pane's scroll coordinates.
function getExtent(view, from, to) {
  const {top} = view.lineBlockAt(from);
  const {bottom} = view.lineBlockAt(to);
  return {top: top + view.documentPadding.top, height: bottom - top};
}

// The panes are aligned at their top edges. Over the last screenful the point
// of alignment moves to the bottom edge, so that both reach their end together.
function getAlignmentOffset({scrollDOM, documentPadding}) {
  const {scrollTop, scrollHeight, clientHeight} = scrollDOM;
  const textEndScrollTop = scrollHeight - clientHeight - documentPadding.bottom;
  const transitionLength = Math.max(
    1,
    Math.min(clientHeight, textEndScrollTop),
  );
  const progress = 1 - (textEndScrollTop - scrollTop) / transitionLength;
  return clientHeight * Math.max(0, Math.min(progress, 1));
}

function getAlignedScrollTop(sourceView, targetView) {
  if (sourceView.scrollDOM.scrollTop <= 0) {
    return 0;
  }
  const alignmentOffset = getAlignmentOffset(sourceView);
  const sourceY = sourceView.scrollDOM.scrollTop + alignmentOffset;
  const block = sourceView.lineBlockAtHeight(
    sourceY - sourceView.documentPadding.top,
  );
  // A table is one block in Formatted and several lines in Raw.
  const {from} = targetView.lineBlockAt(block.from);
  const {to} = targetView.lineBlockAt(block.to);
  const source = getExtent(sourceView, from, to);
  const target = getExtent(targetView, from, to);

  const distance = sourceY - source.top;
  const distanceInBlock = Math.max(0, Math.min(distance, source.height));
  const distanceInPadding = distance - distanceInBlock;
  const scale = source.height > 0 ? target.height / source.height : 0;
  return (
    target.top + distanceInBlock * scale + distanceInPadding - alignmentOffset
  );
}

// Scrolls `targetView` to the text that `sourceView` shows.
export function synchronizeScroll(sourceView, targetView) {
  const scrollTop = getAlignedScrollTop(sourceView, targetView);
  if (Math.abs(targetView.scrollDOM.scrollTop - scrollTop) >= 1) {
    targetView.scrollDOM.scrollTop = scrollTop;
  }
}
