// The Lezer counterpart of markdown-it-mark.

const HIGHLIGHT_DELIMITER = {resolve: 'Highlight', mark: 'HighlightMark'};
const PUNCTUATION_PATTERN = /[\p{P}\p{S}]/u;
const EQUALS_SIGN = 61;

// CommonMark's flanking rule. A character is '' at the edge of the block.
function isFlanking(innerCharacter, outerCharacter) {
  return (
    innerCharacter.trim() !== '' &&
    (!PUNCTUATION_PATTERN.test(innerCharacter) ||
      outerCharacter.trim() === '' ||
      PUNCTUATION_PATTERN.test(outerCharacter))
  );
}

function parseHighlightDelimiter(context, characterCode, from) {
  if (characterCode !== EQUALS_SIGN || context.char(from + 1) !== EQUALS_SIGN) {
    return -1;
  }
  let to = from;
  while (context.char(to) === EQUALS_SIGN) {
    to++;
  }
  const previousCharacter =
    from > context.offset ? context.slice(from - 1, from) : '';
  const nextCharacter = context.slice(to, to + 1);
  const canOpen = isFlanking(nextCharacter, previousCharacter);
  // Lezer searches all earlier delimiters for each closer that has no opener.
  const canClose =
    isFlanking(previousCharacter, nextCharacter) &&
    context.findOpeningDelimiter(HIGHLIGHT_DELIMITER) !== null;
  if (canOpen || canClose) {
    const markFrom = canClose ? from : to - 2;
    context.addDelimiter(
      HIGHLIGHT_DELIMITER,
      markFrom,
      markFrom + 2,
      canOpen,
      canClose,
    );
  }
  return to;
}

export const HIGHLIGHT_EXTENSION = {
  defineNodes: ['Highlight', 'HighlightMark'],
  parseInline: [
    {name: 'Highlight', parse: parseHighlightDelimiter, after: 'Emphasis'},
  ],
};
