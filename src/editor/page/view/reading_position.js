import {EditorView} from '@codemirror/view';

// A reading position is {offset, top}: the text at `offset` is drawn `top`
// pixels below the top edge of the viewport. Without `top` it is at that edge,
// except that offset 0 is the top of the page, padding included.

// An offset stays the anchor while it is this close to the top edge, so that
// rewrapping the text repeatedly does not walk the anchor backward.
const ANCHOR_TOLERANCE = 14;

export function measureReadingPosition(view, previousPosition) {
  if (view.scrollDOM.scrollTop <= 0) {
    return {offset: 0};
  }
  const viewport = view.scrollDOM.getBoundingClientRect();
  const measurePosition = offset => ({
    offset,
    top: (view.coordsAtPos(offset)?.top ?? Infinity) - viewport.top,
  });

  const retainedPosition = measurePosition(previousPosition.offset);
  if (Math.abs(retainedPosition.top) <= ANCHOR_TOLERANCE) {
    return retainedPosition;
  }
  const point = {x: viewport.left, y: viewport.top + ANCHOR_TOLERANCE};
  const position = measurePosition(view.posAtCoords(point, false));
  return Number.isFinite(position.top) ? position : {offset: position.offset};
}

export function restoreReadingPosition(view, {offset, top}) {
  const defaultMargin = offset === 0 ? window.innerHeight : 0;
  const effects = EditorView.scrollIntoView(offset, {
    y: 'start',
    yMargin: top ?? defaultMargin,
  });
  view.dispatch({effects});
  // CodeMirror can scroll on as it replaces estimated heights with measured ones,
  // which reading the layout makes it do now. The second scroll is exact.
  view.coordsAtPos(offset);
  view.dispatch({effects});
}

// Reads the layout, which also completes a pending scroll.
export function isCursorVisible(view) {
  const cursor = view.coordsAtPos(view.state.selection.main.head);
  const viewport = view.scrollDOM.getBoundingClientRect();
  return (
    cursor !== null &&
    cursor.top >= viewport.top - 1 &&
    cursor.bottom <= viewport.bottom + 1
  );
}
