import {EditorState} from '@codemirror/state';
import {isInCode} from '../syntax/nodes';

const SMART_DASH_PATTERN = /[–—]/g;
const DASH_TRIGGER_PATTERN = /^[-–—|:>]$/;
const MAX_MARKUP_LINE_LENGTH = 1000;

function appendChanges(transaction, changes) {
  return changes.length > 0
    ? [transaction, {changes, sequential: true}]
    : transaction;
}

function createReplacements(text, offset, pattern, insert) {
  return [...text.matchAll(pattern)].map(({index}) => ({
    from: offset + index,
    to: offset + index + 1,
    insert,
  }));
}

// SQLite cuts text at a NUL, and Markdown reads one as U+FFFD.
export const nulFilter = EditorState.transactionFilter.of(transaction => {
  const changes = [];
  transaction.changes.iterChanges((fromA, toA, fromB, toB, inserted) => {
    changes.push(
      createReplacements(inserted.toString(), fromB, /\0/g, '\uFFFD'),
    );
  });
  return appendChanges(transaction, changes.flat());
});

// A dash alone at the start of a line may open dialogue, so it is not a rule.
function isRuleLine({text}) {
  return /^[\s>]*[-–—]{2,}$/.test(text);
}

// Only a table's second row is its delimiter row; others may hold real dashes.
function isDelimiterRow(doc, {text, number}) {
  const hasPipe = lineNumber =>
    lineNumber >= 1 && doc.line(lineNumber).text.includes('|');
  return (
    /^[-–—|:\s>]+$/.test(text) && hasPipe(number - 1) && !hasPipe(number - 2)
  );
}

function findDashRepairs({newDoc, startState}, edit) {
  const line = newDoc.lineAt(edit.to);
  const isMarkupLine =
    line.length <= MAX_MARKUP_LINE_LENGTH &&
    (isRuleLine(line) || isDelimiterRow(newDoc, line));
  if (isMarkupLine) {
    return createReplacements(line.text, line.from, SMART_DASH_PATTERN, '--');
  }
  const textBefore = newDoc.sliceString(Math.max(0, edit.to - 3), edit.to);
  const isSubstitutedInCode =
    edit.deletedText === '-' && isInCode(startState, edit.from);
  const [markup] =
    /<![–—]$|[–—]>$/.exec(textBefore) ??
    (isSubstitutedInCode ? [edit.insertedText] : ['']);
  return createReplacements(
    markup,
    edit.to - markup.length,
    SMART_DASH_PATTERN,
    '--',
  );
}

// iOS Smart Punctuation replaces a typed "--" with a dash. This restores the
// hyphens in rules, front matter fences, delimiter rows, comments and code.
export const smartDashFilter = EditorState.transactionFilter.of(transaction => {
  if (!transaction.isUserEvent('input.type')) {
    return transaction;
  }
  let changes = [];
  transaction.changes.iterChanges((fromA, toA, from, to, inserted) => {
    const insertedText = inserted.toString();
    if (DASH_TRIGGER_PATTERN.test(insertedText)) {
      const deletedText = transaction.startState.sliceDoc(fromA, toA);
      changes = findDashRepairs(transaction, {
        from,
        to,
        insertedText,
        deletedText,
      });
    }
  });
  return appendChanges(transaction, changes);
});
