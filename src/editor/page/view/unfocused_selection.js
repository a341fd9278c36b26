import {Prec} from '@codemirror/state';
import {Decoration, EditorView} from '@codemirror/view';
import {hasPaneFocus} from '../rendering/reveal';

const SELECTION_MARK = Decoration.mark({class: 'unfocused-selection'});

function markUnfocusedSelection({state}) {
  const {from, to, empty} = state.selection.main;
  return empty || hasPaneFocus(state)
    ? Decoration.none
    : Decoration.set(SELECTION_MARK.range(from, to));
}

// A page has one native selection, so a Dual pane without the focus draws a mark.
// The high precedence nests it inside other marks, leaving them whole.
export const unfocusedSelection = Prec.high(
  EditorView.decorations.of(markUnfocusedSelection),
);
