import {EditorView} from '@codemirror/view';
import {documentContext} from '../context';
import {copySyntax} from '../language/syntax_state';
import {createPaneState} from '../pane_state';
import {getFoldedHeadingOffsets, isMirroredEffect} from '../rendering';
import {mirrorTransaction, synchronizeScroll} from './dual_panes';
import {unfocusedSelection} from './unfocused_selection';

const ACTIVATION_EVENT_TYPES = [
  'pointerdown',
  'wheel',
  'focusin',
  'keydown',
  'beforeinput',
];

// The views on screen. The primary view holds the document's state, with its
// undo history. Dual adds a Raw secondary view that mirrors it. The active view
// is the one last touched: it takes commands and drives the scrolling.
export function createPanes({parent, onScroll}) {
  let primaryView = null;
  let secondaryView = null;
  let activeView = null;
  let isSynchronizationScheduled = false;

  function getOtherView(view) {
    return view === primaryView ? secondaryView : primaryView;
  }

  function synchronizePanes() {
    if (secondaryView) {
      synchronizeScroll(activeView, getOtherView(activeView));
    }
  }

  function scheduleSynchronization() {
    if (isSynchronizationScheduled) {
      return;
    }
    isSynchronizationScheduled = true;
    requestAnimationFrame(() => {
      isSynchronizationScheduled = false;
      synchronizePanes();
    });
  }

  function createView(state) {
    const view = new EditorView({state, parent});
    for (const eventType of ACTIVATION_EVENT_TYPES) {
      view.dom.addEventListener(eventType, () => (activeView = view), {
        capture: true,
        passive: true,
      });
    }
    view.scrollDOM.addEventListener('scroll', () => {
      if (view === activeView) {
        synchronizePanes();
        onScroll();
      }
    });
    return view;
  }

  function closeSecondaryView() {
    if (secondaryView?.hasFocus) {
      primaryView.focus();
    }
    secondaryView?.destroy();
    secondaryView = null;
    activeView = primaryView;
  }

  return {
    getPrimaryView: () => primaryView,
    getActiveView: () => activeView,
    getViews: () => [primaryView, secondaryView].filter(Boolean),
    closeSecondaryView,

    // Reuses the primary view, so that the keyboard stays up.
    showState(state) {
      closeSecondaryView();
      if (primaryView) {
        primaryView.setState(state);
      } else {
        primaryView = createView(state);
        activeView = primaryView;
      }
    },

    openSecondaryView(viewOptions, extensions) {
      const {state} = primaryView;
      secondaryView = createView(
        createPaneState({
          context: state.facet(documentContext),
          text: state.doc,
          syntax: copySyntax(state),
          selection: state.selection,
          foldedHeadingOffsets: getFoldedHeadingOffsets(state),
          isReadOnly: state.readOnly,
          viewOptions: {...viewOptions, view: 'raw'},
          extensions: [extensions, unfocusedSelection],
        }),
      );
      primaryView.dom.before(secondaryView.dom);
      scheduleSynchronization();
    },

    closeViews() {
      closeSecondaryView();
      primaryView.destroy();
      primaryView = null;
      activeView = null;
    },

    mirrorUpdate(update) {
      if (!secondaryView) {
        return;
      }
      const otherView = getOtherView(update.view);
      for (const transaction of update.transactions) {
        mirrorTransaction(transaction, otherView, {
          isEffectShared: isMirroredEffect,
          canScroll: otherView === activeView,
        });
      }
      if (update.heightChanged) {
        scheduleSynchronization();
      }
    },
  };
}
