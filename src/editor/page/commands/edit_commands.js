import {toggleHeading, toggleList, toggleQuote} from './block_formats';
import {toggleCode} from './code';
import {indentSelection, outdentSelection} from './indentation';
import {INLINE_FORMATS, toggleInlineFormat} from './inline_formats';
import {insertTable, toggleFootnote, toggleTag} from './insertions';
import {toggleLink} from './links';

// Each page command but undo and redo: EditorState -> transaction spec or null.
export const EDIT_COMMANDS = {
  bold: state => toggleInlineFormat(state, INLINE_FORMATS.bold),
  italic: state => toggleInlineFormat(state, INLINE_FORMATS.italic),
  highlight: state => toggleInlineFormat(state, INLINE_FORMATS.highlight),
  strikethrough: state =>
    toggleInlineFormat(state, INLINE_FORMATS.strikethrough),
  link: toggleLink,
  ...Object.fromEntries(
    [1, 2, 3, 4, 5, 6].map(level => [
      `heading${level}`,
      state => toggleHeading(state, level),
    ]),
  ),
  bulletList: state => toggleList(state, 'bulletList'),
  orderedList: state => toggleList(state, 'orderedList'),
  task: state => toggleList(state, 'task'),
  quote: toggleQuote,
  code: toggleCode,
  table: insertTable,
  footnote: toggleFootnote,
  tag: toggleTag,
  indent: indentSelection,
  outdent: outdentSelection,
};
