import {Prec} from '@codemirror/state';
import {EditorView} from '@codemirror/view';
import {createViewOptionsEffect} from '../pane_state';
import {createPanes} from './panes';
import {
  isCursorVisible,
  measureReadingPosition,
  restoreReadingPosition,
} from './reading_position';

const SCROLL_SETTLE_DELAY_MS = 100;

// Shows one document of `documents` and keeps its reading position.
// Each pane gets `extensions`. `onUpdate` follows each update of a pane, and
// `onScroll` each new reading position.
export function createWorkspace({
  parent,
  documents,
  extensions,
  onUpdate,
  onScroll,
}) {
  const panes = createPanes({parent, onScroll: scheduleScrollCapture});
  let shownRecord = null;
  let scrollTimer = null;
  let viewportWidth = window.innerWidth;
  // False once the writer has scrolled away from the cursor to read.
  let isFollowingCursor = false;

  // Runs before any other listener can dispatch, which keeps revisions in order.
  const updateListener = Prec.highest(
    EditorView.updateListener.of(update => {
      if (update.view === panes.getPrimaryView()) {
        for (const transaction of update.transactions) {
          documents.commitTransaction(shownRecord, transaction);
        }
      }
      isFollowingCursor ||= update.selectionSet;
      panes.mirrorUpdate(update);
      onUpdate(update);
    }),
  );
  const paneExtensions = [updateListener, extensions];

  function cancelScrollCapture() {
    clearTimeout(scrollTimer);
    scrollTimer = null;
  }

  function captureReadingPosition() {
    cancelScrollCapture();
    // A hidden web view has no layout to measure.
    if (shownRecord && window.innerHeight > 0) {
      isFollowingCursor = isCursorVisible(panes.getActiveView());
      shownRecord.readingPosition = measureReadingPosition(
        panes.getActiveView(),
        shownRecord.readingPosition,
      );
    }
  }

  function scheduleScrollCapture() {
    scrollTimer ??= setTimeout(() => {
      captureReadingPosition();
      onScroll();
    }, SCROLL_SETTLE_DELAY_MS);
  }

  function restoreScroll() {
    cancelScrollCapture();
    restoreReadingPosition(panes.getActiveView(), shownRecord.readingPosition);
  }

  function revealCursor() {
    const view = panes.getActiveView();
    // Reading the layout first completes a pending restoreScroll.
    if (!isCursorVisible(view) || shownRecord.viewOptions.typewriter) {
      view.dispatch({scrollIntoView: true});
    }
  }

  function openDualPane() {
    if (shownRecord.viewOptions.view === 'dual') {
      panes.openSecondaryView(shownRecord.viewOptions, paneExtensions);
    }
  }

  // Runs `changeLayout`, keeping the reading position, and the cursor in view
  // if it was.
  function preservePosition(changeLayout) {
    if (!shownRecord) {
      changeLayout();
      return;
    }
    captureReadingPosition();
    changeLayout();
    restoreScroll();
    if (isFollowingCursor) {
      revealCursor();
    }
  }

  // A font face loads at its first use, and then wraps the text differently.
  document.fonts.addEventListener('loadingdone', () =>
    panes.getViews().forEach(view => view.requestMeasure()),
  );

  // A rotation changes the width; the keyboard changes only the height.
  window.addEventListener('resize', () => {
    const hasWidthChanged = window.innerWidth !== viewportWidth;
    viewportWidth = window.innerWidth;
    if (shownRecord && hasWidthChanged) {
      restoreScroll();
    }
    if (isFollowingCursor && panes.getActiveView()?.hasFocus) {
      revealCursor();
    }
  });

  return {
    paneExtensions,
    captureReadingPosition,
    preservePosition,
    getShownRecord: () => shownRecord,
    getPrimaryView: panes.getPrimaryView,
    getActiveView: panes.getActiveView,
    getViews: panes.getViews,

    showRecord(record) {
      shownRecord = record;
      panes.showState(record.state);
      openDualPane();
      restoreScroll();
      isFollowingCursor = isCursorVisible(panes.getActiveView());
    },

    hideRecord() {
      panes.closeViews();
      shownRecord = null;
    },

    // Applies a transaction spec to `record`, whether or not it is shown.
    updateRecord(record, spec) {
      if (record === shownRecord) {
        panes.getPrimaryView().dispatch(spec);
      } else {
        documents.commitTransaction(record, record.state.update(spec));
      }
    },

    // CodeMirror anchors the scroll position only while it has the focus.
    updateRecordKeepingPosition(record, spec) {
      if (record === shownRecord) {
        preservePosition(() => this.updateRecord(record, spec));
      } else {
        this.updateRecord(record, spec);
      }
    },

    setViewOptions(record, viewOptions) {
      const isTypewriterStarting =
        viewOptions.typewriter && !record.viewOptions.typewriter;
      const spec = {effects: createViewOptionsEffect(viewOptions)};
      record.viewOptions = viewOptions;
      if (record !== shownRecord) {
        this.updateRecord(record, spec);
        return;
      }
      preservePosition(() => {
        panes.closeSecondaryView();
        this.updateRecord(record, spec);
        openDualPane();
      });
      if (isTypewriterStarting) {
        revealCursor();
      }
    },
  };
}
