import {EditorState} from '@codemirror/state';
import {EditorView} from '@codemirror/view';

// Scrolling would move the text under a finger, or the IME's candidate window.
function shouldCenterCursor(transaction) {
  return (
    transaction.scrollIntoView &&
    !transaction.isUserEvent('select.pointer') &&
    !transaction.isUserEvent('input.type.compose')
  );
}

function centerCursor(view) {
  if (view.hasFocus && !view.composing) {
    view.dispatch({scrollIntoView: true});
  }
}

// Holds the typing line at the middle of the viewport.
export const typewriterExtensions = [
  EditorView.editorAttributes.of({class: 'mode-typewriter'}),
  EditorState.transactionExtender.of(transaction =>
    shouldCenterCursor(transaction)
      ? {
          effects: EditorView.scrollIntoView(
            transaction.newSelection.main.head,
            {
              y: 'center',
            },
          ),
        }
      : null,
  ),
  EditorView.domEventObservers({
    compositionend(event, view) {
      // CodeMirror reads the committed text before it measures, and accepts
      // no transaction until the measurement is over.
      view.requestMeasure({
        read: () => queueMicrotask(() => centerCursor(view)),
      });
    },
  }),
];
