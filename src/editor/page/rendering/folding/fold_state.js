import {StateEffect, StateField} from '@codemirror/state';
import {getReparsedRange, getSyntaxTree} from '../../language/syntax_state';
import {areRangesTouching, hasEndInside} from '../reveal';
import {getHeadingLevel} from '../syntax';

// Its value is {headingOffset, isFolded}.
const setFolded = StateEffect.define({
  map: (value, changes) => ({
    ...value,
    headingOffset: changes.mapPos(value.headingOffset, 1),
  }),
});

function isInSection(block, level) {
  const blockLevel = block ? getHeadingLevel(block) : level;
  return blockLevel === 0 || blockLevel > level;
}

export function hasSectionContent(heading) {
  return isInSection(heading.nextSibling, getHeadingLevel(heading));
}

// Returns the fold of the top-level heading on the line at `offset`, or null.
// A fold runs from the end of the heading to the end of its section's last block.
function createFold(state, offset) {
  const line = state.doc.lineAt(
    Math.max(0, Math.min(offset, state.doc.length)),
  );
  const heading = getSyntaxTree(state).topNode.childAfter(line.from);
  const level = heading ? getHeadingLevel(heading) : 0;
  if (level === 0 || heading.from > line.to || !hasSectionContent(heading)) {
    return null;
  }
  let lastBlock = heading;
  while (isInSection(lastBlock.nextSibling, level)) {
    lastBlock = lastBlock.nextSibling;
  }
  return {
    headingOffset: state.doc.lineAt(heading.from).from,
    from: heading.to,
    to: state.doc.lineAt(lastBlock.to).to,
  };
}

function updateFold(fold, transaction) {
  const {changes, state} = transaction;
  if (changes.touchesRange(fold.headingOffset + 1, fold.from) === 'cover') {
    return null;
  }
  const mappedFold = {
    headingOffset: changes.mapPos(fold.headingOffset, 1),
    from: changes.mapPos(fold.from),
    to: changes.mapPos(fold.to),
  };
  // The section also depends on the block after it, which ends it.
  const nextBlock = getSyntaxTree(state).topNode.childAfter(mappedFold.to);
  const extent = {
    from: mappedFold.headingOffset,
    to: nextBlock?.to ?? state.doc.length,
  };
  return areRangesTouching(getReparsedRange(transaction), extent)
    ? createFold(state, mappedFold.headingOffset)
    : mappedFold;
}

function isSelectionInFold(selectionRange, fold) {
  const endsInFold =
    selectionRange.to === fold.to && selectionRange.from > fold.from;
  return endsInFold || hasEndInside(selectionRange, fold);
}

// The folds, ordered by offset. One fold may lie inside another.
export const foldField = StateField.define({
  create: () => [],

  update(value, transaction) {
    let folds = value;
    if (folds.length > 0 && getReparsedRange(transaction)) {
      folds = folds.map(fold => updateFold(fold, transaction)).filter(Boolean);
    }
    if (folds.length > 0 && (transaction.docChanged || transaction.selection)) {
      const {main} = transaction.newSelection;
      const closedFolds = folds.filter(fold => !isSelectionInFold(main, fold));
      folds = closedFolds.length < folds.length ? closedFolds : folds;
    }
    for (const effect of transaction.effects.filter(isFoldEffect)) {
      const fold = createFold(transaction.state, effect.value.headingOffset);
      folds = folds.filter(
        other => other.headingOffset !== fold?.headingOffset,
      );
      if (fold && effect.value.isFolded) {
        folds = [...folds, fold].sort(
          (first, second) => first.from - second.from,
        );
      }
    }
    return folds;
  },
});

export function isFoldEffect(effect) {
  return effect.is(setFolded);
}

export function getFoldedHeadingOffsets(state) {
  return state.field(foldField).map(fold => fold.headingOffset);
}

// Offsets that are not on a heading with a section are ignored.
export function createFoldEffects(state, headingOffsets) {
  return headingOffsets
    .filter(headingOffset => headingOffset <= state.doc.length)
    .map(headingOffset => setFolded.of({headingOffset, isFolded: true}));
}

// Opens the folds that hide `offset`.
export function createUnfoldEffects(state, offset) {
  return state
    .field(foldField)
    .filter(fold => fold.from < offset && offset <= fold.to)
    .map(({headingOffset}) => setFolded.of({headingOffset, isFolded: false}));
}

// Folding moves the selection out of the section, to the end of its heading.
export function toggleFold(view, offset) {
  const {state} = view;
  const fold = createFold(state, offset);
  const {headingOffset} = fold;
  const isFolded = !getFoldedHeadingOffsets(state).includes(headingOffset);
  const hidesSelection =
    isFolded && isSelectionInFold(state.selection.main, fold);
  view.dispatch({
    effects: setFolded.of({headingOffset, isFolded}),
    selection: hidesSelection ? {anchor: fold.from} : undefined,
  });
}
