import {EditorState} from '@codemirror/state';
import {EditorView} from '@codemirror/view';

// EditContext misplaces the cursor and drops text with several Android
// keyboards. CodeMirror reads this switch when it creates a view.
EditorView.EDIT_CONTEXT = false;

export const inputExtensions = [
  EditorView.contentAttributes.of({
    'aria-label': 'Sheet text',
    autocapitalize: 'sentences',
    autocorrect: 'on',
    spellcheck: 'true',
    writingsuggestions: 'true',
  }),
];

export const readOnlyExtensions = [
  EditorState.readOnly.of(true),
  EditorState.changeFilter.of(() => false),
  // No keyboard appears, but the text still takes focus for shortcuts.
  EditorView.editable.of(false),
  EditorView.contentAttributes.of({tabindex: '0'}),
];
