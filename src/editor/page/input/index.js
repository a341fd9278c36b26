import {insertNewline, standardKeymap} from '@codemirror/commands';
import {EditorState} from '@codemirror/state';
import {EditorView, keymap} from '@codemirror/view';
import {linkSelectionToUrl} from '../commands/links';
import {deleteBlockMarker, insertLineBreak} from './block_markers';
import {insertAfterFence, leaveMarkupEdge} from './markup_edges';
import {completionExtensions} from './completion';
import {nulFilter, smartDashFilter} from './text_filters';

// EditContext misplaces the cursor and drops text with several Android
// keyboards. CodeMirror reads this switch when it creates a view.
EditorView.EDIT_CONTEXT = false;

// Returns false when `spec` is null, so that the default behavior runs.
function dispatchInput(view, spec, userEvent) {
  if (spec) {
    view.dispatch({...spec, userEvent, scrollIntoView: true});
  }
  return spec !== null;
}

export const editingExtensions = [
  EditorView.editorAttributes.of(({state}) =>
    state.doc.length === 0 ? {class: 'is-empty'} : null,
  ),
  EditorView.contentAttributes.of({
    autocapitalize: 'sentences',
    autocorrect: 'on',
    spellcheck: 'true',
    writingsuggestions: 'true',
  }),
  keymap.of([
    {
      key: 'Enter',
      run(view) {
        dispatchInput(view, leaveMarkupEdge(view.state), 'input');
        return dispatchInput(view, insertLineBreak(view.state), 'input');
      },
      shift: insertNewline,
    },
    {
      key: 'Backspace',
      run: view => dispatchInput(view, deleteBlockMarker(view.state), 'delete'),
    },
    ...standardKeymap,
  ]),
  EditorView.domEventHandlers({
    paste({clipboardData}, view) {
      const text =
        clipboardData.getData('text/plain') ||
        clipboardData.getData('text/uri-list');
      const spec = linkSelectionToUrl(view.state, text);
      return dispatchInput(view, spec, 'input.paste');
    },
  }),
  EditorView.inputHandler.of(
    (view, from, to, text) =>
      from === to &&
      !view.composing &&
      dispatchInput(view, insertAfterFence(view.state, text), 'input.type'),
  ),
  nulFilter,
  smartDashFilter,
  completionExtensions,
];

export const readOnlyExtensions = [
  EditorState.readOnly.of(true),
  EditorState.changeFilter.of(() => false),
  // No keyboard appears, but the text still takes focus for shortcuts.
  EditorView.editable.of(false),
  EditorView.contentAttributes.of({tabindex: '0'}),
  keymap.of(standardKeymap),
];
