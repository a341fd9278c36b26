import {EditorState} from '@codemirror/state';
import {syntaxField} from '../../src/editor/page/language/syntax_state';
import {formatMarkedText, parseMarkedText} from './marked_text';

export function createMarkedState(markedText, extensions = []) {
  const {text, cursorOffset, selectionEnd} = parseMarkedText(markedText);
  return EditorState.create({
    doc: text,
    selection: {anchor: cursorOffset, head: selectionEnd},
    extensions: [syntaxField, extensions],
  });
}

export function formatMarkedState({doc, selection}) {
  return formatMarkedText({
    text: doc.toString(),
    cursorOffset: selection.main.anchor,
    selectionEnd: selection.main.head,
  });
}

// Returns the marked text after `command`, or null when it does not apply.
export function applyCommand(command, markedText) {
  const state = createMarkedState(markedText);
  const spec = command(state);
  return spec && formatMarkedState(state.update(spec).state);
}
