import {ViewPlugin} from '@codemirror/view';
import {reportNativeSelection} from '../view/native_selection';
import {getUnparsedRanges, parseText} from './syntax_state';

// The text parsed after each frame. A key waits for at most one slice.
const SLICE_LENGTH = 32000;

// Text on screen comes first, and then the rest in document order.
function findNextSlice({state, viewport}) {
  const ranges = getUnparsedRanges(state);
  const isVisible = ranges.some(
    ({from, to}) => from < viewport.to && to > viewport.from,
  );
  return isVisible
    ? viewport
    : {from: ranges[0].from, to: ranges[0].from + SLICE_LENGTH};
}

// Reading the layout makes CodeMirror carry out a pending scroll.
function completeScroll(view) {
  view.lineBlockAtHeight(0);
}

function parseSlice(view) {
  completeScroll(view);
  const slice = findNextSlice(view);
  // Tables above the viewport change height when they are parsed.
  const scrollEffects =
    slice.from < view.viewport.to ? [view.scrollSnapshot()] : [];
  view.dispatch({effects: [parseText.of(slice), ...scrollEffects]});
  completeScroll(view);
}

// Parses the rest of a long document.
export const backgroundParsing = ViewPlugin.define(view => {
  let isDestroyed = false;
  const hasWork = () =>
    !isDestroyed && getUnparsedRanges(view.state).length > 0;

  function runStep() {
    reportNativeSelection();
    if (hasWork()) {
      parseSlice(view);
      scheduleStep();
    }
  }

  function scheduleStep() {
    if (hasWork()) {
      requestAnimationFrame(() => setTimeout(runStep));
    }
  }

  scheduleStep();
  return {
    destroy() {
      isDestroyed = true;
    },
  };
});
