import {Compartment, EditorState} from '@codemirror/state';
import {EditorView} from '@codemirror/view';
import {documentContext} from './context';
import {editingExtensions, readOnlyExtensions} from './input';
import {lineEdgeCursorFilter} from './input/markup_edges';
import {backgroundParsing} from './language/background_parsing';
import {
  createFoldEffects,
  formattedExtensions,
  rawExtensions,
  sharedExtensions,
} from './rendering';
import {searchExtensions} from './search/highlighting';
import {textDirection} from './view/text_direction';
import {unfocusedSelection} from './view/unfocused_selection';
import {getWritingModeExtensions} from './writing_modes';

// Keeps the typing line clear of the toolbar.
const CURSOR_SCROLL_MARGIN = 32;

const viewCompartment = new Compartment();

function createClassExtension(className) {
  return EditorView.editorAttributes.of({class: className});
}

const RAW_PANE = [rawExtensions, createClassExtension('pane-raw')];
const FORMATTED_PANE = [
  formattedExtensions,
  lineEdgeCursorFilter,
  createClassExtension('pane-formatted'),
];

function getViewExtensions(viewOptions) {
  return [
    viewOptions.view === 'raw' ? RAW_PANE : FORMATTED_PANE,
    viewOptions.view === 'dual' ? unfocusedSelection : [],
    getWritingModeExtensions(viewOptions),
  ];
}

export function createViewOptionsEffect(viewOptions) {
  return viewCompartment.reconfigure(getViewExtensions(viewOptions));
}

// Creates the state of one pane. `context` is the value of documentContext, and
// `syntax` an extension that provides syntaxField.
export function createPaneState({
  context,
  text,
  syntax,
  selection,
  foldedHeadingOffsets,
  isReadOnly,
  viewOptions,
  extensions,
}) {
  const state = EditorState.create({
    doc: text,
    selection,
    extensions: [
      documentContext.of(context),
      extensions,
      isReadOnly ? readOnlyExtensions : editingExtensions,
      syntax,
      backgroundParsing,
      sharedExtensions,
      viewCompartment.of(getViewExtensions(viewOptions)),
      searchExtensions,
      textDirection,
      EditorView.lineWrapping,
      EditorView.cursorScrollMargin.of({x: 0, y: CURSOR_SCROLL_MARGIN}),
      EditorView.contentAttributes.of({'aria-label': 'Sheet text'}),
    ],
  });
  return state.update({effects: createFoldEffects(state, foldedHeadingOffsets)})
    .state;
}
