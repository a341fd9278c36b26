import {ChangeSet} from '@codemirror/state';
import {findEnclosingNode} from '../syntax/nodes';
import {
  createBlockSpec,
  createDeletion,
  getMissingBreaksBefore,
  getTargetRange,
} from './specs';

const TABLE_TEMPLATE = [
  '| Column 1 | Column 2 |',
  '| -------- | -------- |',
  '|          |          |',
  '|          |          |',
].join('\n');

const INDIVISIBLE_BLOCK_NAMES = ['FencedCode', 'FrontMatter', 'Table'];

// Inserts `markdown` as a block of its own, without splitting the cursor's line.
export function insertBlock(state, markdown) {
  const {to} = state.selection.main;
  const node = findEnclosingNode(state, INDIVISIBLE_BLOCK_NAMES, to);
  const line = state.doc.lineAt(node?.to ?? to);
  const offset = !node && to === line.from ? line.from : line.to;
  return createBlockSpec(state.doc, offset, markdown);
}

export function insertTable(state) {
  return insertBlock(state, TABLE_TEMPLATE);
}

function getNextFootnoteNumber(doc) {
  const labels = [...doc.toString().matchAll(/\[\^(\d{1,9})\]/g)];
  return labels.reduce((max, [, label]) => Math.max(max, Number(label)), 0) + 1;
}

// The end of the first reference to the note at the cursor, or null.
function findReferenceEnd(state) {
  const {head} = state.selection.main;
  const note = findEnclosingNode(state, ['FootnoteDefinition'], head);
  if (!note) {
    return null;
  }
  const {from, to} = note.getChild('FootnoteLabel');
  const reference = `[^${state.sliceDoc(from, to)}]`;
  const offset = state.sliceDoc(0, note.from).indexOf(reference);
  return offset === -1 ? null : offset + reference.length;
}

// Adds a reference and moves to its note, at the end of the document; in a note,
// moves back to its reference. Removing a reference keeps the note's text.
export function toggleFootnote(state) {
  const {from, to} = state.selection.main;
  const node = findEnclosingNode(state, ['FootnoteReference'], from, to);
  if (node) {
    return {changes: createDeletion(node)};
  }
  const referenceEnd = findReferenceEnd(state);
  if (referenceEnd !== null) {
    return {selection: {anchor: referenceEnd}};
  }
  const reference = `[^${getNextFootnoteNumber(state.doc)}]`;
  const citation = state.changes({
    from: getTargetRange(state).to,
    insert: reference,
  });
  const doc = citation.apply(state.doc);
  const note = `${getMissingBreaksBefore(doc, doc.length)}${reference}: `;
  return {
    changes: citation.compose(
      ChangeSet.of({from: doc.length, insert: note}, doc.length),
    ),
    selection: {anchor: doc.length + note.length},
  };
}

// Makes the word at the cursor a tag, or starts a new tag.
export function toggleTag(state) {
  const {main} = state.selection;
  const node = findEnclosingNode(state, ['Tag'], main.from, main.to);
  if (node) {
    return {changes: {from: node.from, to: node.from + '#'.length}};
  }
  const {from, to} = getTargetRange(state);
  const previousCharacter = state.sliceDoc(Math.max(0, from - 1), from);
  const insert = /\S/.test(previousCharacter) ? ' #' : '#';
  return {changes: {from, insert}, selection: {anchor: to + insert.length}};
}
