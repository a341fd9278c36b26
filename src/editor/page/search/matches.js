const WORD_CHARACTER = '[\\p{L}\\p{M}\\p{N}_]';
const WORD_END_PATTERN = new RegExp(`${WORD_CHARACTER}$`, 'u');
const WORD_START_PATTERN = new RegExp(`^${WORD_CHARACTER}`, 'u');

function escapePattern(text) {
  return text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
}

// Keyboards type either apostrophe, whichever the text has.
function matchEitherApostrophe(source) {
  return source.replace(/['’]/g, "['’]");
}

// Returns the search for a setSearchQuery payload, or null for an empty query.
// CodeMirror's SearchCursor normalizes one character at a time, which is too
// slow to count the matches of a novel at each keystroke.
export function compileSearch({query, isCaseSensitive, isWholeWord}) {
  if (!query) {
    return null;
  }
  const forms = new Set([
    query,
    query.normalize('NFC'),
    query.normalize('NFD'),
  ]);
  const exactSource = [...forms].map(escapePattern).join('|');
  const source = isCaseSensitive
    ? exactSource
    : matchEitherApostrophe(exactSource);
  // A match never separates a letter from its combining marks.
  const flags = isCaseSensitive ? 'gu' : 'giu';
  return {pattern: new RegExp(`(?:${source})(?!\\p{M})`, flags), isWholeWord};
}

// Two UTF-16 units hold any one character.
function isWordBoundary(text, index) {
  return !(
    WORD_END_PATTERN.test(text.slice(Math.max(0, index - 2), index)) &&
    WORD_START_PATTERN.test(text.slice(index, index + 2))
  );
}

// The {from, to} ranges in `text` that match, in order and without overlap.
export function findMatches(text, {pattern, isWholeWord}) {
  const matches = [];
  for (const {0: matchedText, index: from} of text.matchAll(pattern)) {
    const to = from + matchedText.length;
    if (
      !isWholeWord ||
      (isWordBoundary(text, from) && isWordBoundary(text, to))
    ) {
      matches.push({from, to});
    }
  }
  return matches;
}
