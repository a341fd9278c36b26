import {EditorSelection} from '@codemirror/state';

// A command is a function from an EditorState to a transaction spec, or to null
// when it does not apply. These helpers build the specs.

// Keeps the cursor after markup that `changes` insert at its position.
export function createPrefixSpec(state, changeSpecs) {
  const changes = state.changes(changeSpecs);
  const {anchor, head} = state.selection.main;
  return {
    changes,
    selection: EditorSelection.single(
      changes.mapPos(anchor, 1),
      changes.mapPos(head, 1),
    ),
  };
}

export function createDeletion({from, to}) {
  return {from, to};
}

// The selection without surrounding whitespace, or the word at the cursor.
export function getTargetRange(state) {
  const {main} = state.selection;
  return main.empty
    ? state.wordAt(main.head) ?? main
    : trimRange(state, main.from, main.to);
}

export function trimRange(state, from, to) {
  const text = state.sliceDoc(from, to);
  const trimmedFrom = to - text.trimStart().length;
  return {from: trimmedFrom, to: trimmedFrom + text.trim().length};
}

// The line breaks to add at `offset` so that a new block can start there.
export function getMissingBreaksBefore(doc, offset) {
  const text = doc.sliceString(Math.max(0, offset - 2), offset);
  const [breaks] = /\n*$/.exec(text);
  return breaks.length === offset ? '' : '\n\n'.slice(breaks.length);
}

// Inserts `markdown` at `offset` between blank lines. The cursor gets an empty
// paragraph after it, so that typing does not join the block that follows.
export function createBlockSpec(doc, offset, markdown) {
  const block = getMissingBreaksBefore(doc, offset) + markdown;
  const textAfter = doc.sliceString(offset, offset + 4);
  const [breaks] = /^\n*/.exec(textAfter);
  const expectedBreaks = breaks === textAfter ? '\n\n' : '\n\n\n\n';
  return {
    changes: {
      from: offset,
      insert: block + expectedBreaks.slice(breaks.length),
    },
    selection: {anchor: offset + block.length + 2},
  };
}
