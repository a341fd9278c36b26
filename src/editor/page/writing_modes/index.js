import {EditorView} from '@codemirror/view';
import {FOCUS_EXTENSIONS} from './focus';
import {typewriterExtensions} from './typewriter';
import './writing_modes.css';

const COMPOSITION_CLASS = EditorView.editorAttributes.of({
  class: 'mode-composition',
});

export function getWritingModeExtensions({focusMode, typewriter, composition}) {
  return [
    FOCUS_EXTENSIONS[focusMode],
    typewriter ? typewriterExtensions : [],
    composition ? COMPOSITION_CLASS : [],
  ];
}
