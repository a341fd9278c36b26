const WORD_CHARACTER_PATTERN = /[\p{L}\p{N}]/u;

function listOccurrences(context, label) {
  return Array.from({length: context.length}, (_element, index) => index)
    .filter(index => context.startsWith(label, index))
    .map(from => ({from, to: from + label.length}));
}

function isWholeWord(context, {from, to}) {
  const neighbors = context.charAt(from - 1) + context.charAt(to);
  return !WORD_CHARACTER_PATTERN.test(neighbors);
}

// Returns the {from, to} of a backlink's `label` in its `context`, as a list of at
// most one. A context is cut evenly around its link, so the likeliest occurrence is
// the whole word nearest to the middle.
export function findLabelRanges({context, label}) {
  const occurrences = listOccurrences(context, label);
  const wholeWords = occurrences.filter(range => isWholeWord(context, range));
  const getDistance = ({from, to}) => Math.abs(from + to - context.length);
  return (wholeWords.length > 0 ? wholeWords : occurrences)
    .sort((first, second) => getDistance(first) - getDistance(second))
    .slice(0, 1);
}
