// The syntax tree of a state. A long document opens with only the text around the
// selection and the reading position parsed; `Unparsed` nodes stand for the rest.
import {StateEffect, StateField} from '@codemirror/state';
import {createUnparsedDocument, listUnparsedRanges} from './block_tree';
import {includeFrontMatter} from './distant_marks';
import {parseEdit} from './edit_parser';
import {parseRange} from './range_parser';

// A document up to this length is parsed whole when it opens.
const MAX_EAGER_LENGTH = 100000;
// The text parsed on each side of a selection or reading position.
const CONTEXT_LENGTH = 8000;

// Parses the unparsed text in its value, a {from, to}.
export const parseText = StateEffect.define();

function applyResult(syntax, {tree, reparsedRange}) {
  const isComplete = syntax.unparsedRanges.length === 0;
  return {
    tree,
    reparsedRange,
    unparsedRanges: isComplete ? [] : listUnparsedRanges(tree),
  };
}

// The span from the first to the last unparsed text that touches `range`, or null.
function findUnparsedSpan({unparsedRanges}, {from, to}) {
  const ranges = unparsedRanges.filter(
    range => range.from <= to && range.to >= from,
  );
  if (ranges.length === 0) {
    return null;
  }
  return {
    from: Math.max(from, ranges[0].from),
    to: Math.min(to, ranges[ranges.length - 1].to),
  };
}

function parseUnparsedText(syntax, doc, range) {
  const span = findUnparsedSpan(syntax, range);
  if (!span) {
    return syntax;
  }
  const {tree} = syntax;
  return applyResult(
    syntax,
    parseRange(doc, tree, includeFrontMatter(doc, tree, span)),
  );
}

function joinRanges(firstRange, secondRange) {
  return {
    from: Math.min(firstRange.from, secondRange.from),
    to: Math.max(firstRange.to, secondRange.to),
  };
}

function addContext({from, to}) {
  return {from: from - CONTEXT_LENGTH, to: to + CONTEXT_LENGTH};
}

function createSyntax(doc, ranges) {
  return ranges.reduce(
    (syntax, range) => parseUnparsedText(syntax, doc, addContext(range)),
    {
      tree: createUnparsedDocument(doc.length),
      unparsedRanges: [{from: 0, to: doc.length}],
      reparsedRange: null,
    },
  );
}

// The selection is always in parsed text, so commands can rely on the tree there.
function findRequestedRange(syntax, {effects, newSelection}) {
  return findUnparsedSpan(syntax, newSelection.main)
    ? addContext(newSelection.main)
    : effects.find(effect => effect.is(parseText))?.value;
}

export const syntaxField = StateField.define({
  create: ({doc}) => createSyntax(doc, [{from: 0, to: doc.length}]),

  update(oldSyntax, transaction) {
    const isComplete = oldSyntax.unparsedRanges.length === 0;
    const editedSyntax = transaction.docChanged
      ? applyResult(
          oldSyntax,
          parseEdit(transaction, oldSyntax.tree, isComplete),
        )
      : oldSyntax;
    const range = !isComplete && findRequestedRange(editedSyntax, transaction);
    if (!range) {
      return editedSyntax;
    }
    const syntax = parseUnparsedText(editedSyntax, transaction.newDoc, range);
    if (!transaction.docChanged) {
      return syntax;
    }
    const reparsedRange = joinRanges(
      editedSyntax.reparsedRange,
      syntax.reparsedRange,
    );
    return {...syntax, reparsedRange};
  },
});

// syntaxField for a document that opens scrolled to `readingOffset`.
export function createDeferredSyntax(readingOffset) {
  return syntaxField.init(({doc, selection}) =>
    createSyntax(
      doc,
      doc.length > MAX_EAGER_LENGTH
        ? [{from: readingOffset, to: readingOffset}, selection.main]
        : [{from: 0, to: doc.length}],
    ),
  );
}

// syntaxField for a second state of the document in `state`.
export function copySyntax(state) {
  return syntaxField.init(() => state.field(syntaxField));
}

// Entering a Paragraph parses its inline content, so a walk of the whole tree
// should skip them.
export function getSyntaxTree(state) {
  return state.field(syntaxField).tree;
}

export function getUnparsedRanges(state) {
  return state.field(syntaxField).unparsedRanges;
}

export function getParsedRanges(state) {
  const ranges = getUnparsedRanges(state);
  return [...ranges, {from: state.doc.length}].map((range, index) => ({
    from: ranges[index - 1]?.to ?? 0,
    to: range.from,
  }));
}

// Returns the whole lines of the new document outside which a transaction, or a
// view update with one transaction, leaves the syntax unchanged; null if all of it is.
export function getReparsedRange({startState, state}) {
  const syntax = state.field(syntaxField);
  return syntax === startState.field(syntaxField) ? null : syntax.reparsedRange;
}
