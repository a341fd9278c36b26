import {matchFrom} from './scanning';

// Closing punctuation with the quotes, brackets, emphasis marks and footnote
// references that follow it. Focus mode passes text that still has its markup.
const TERMINATOR_PATTERN =
  /[.!?…。！？｡؟।](?:[.!?…。！？｡؟।"'”’»)\]」』）】》*_~=`]|\[\^[^[\]\s]+\])*/g;
// These scripts put no space between sentences.
const CJK_TERMINATOR_PATTERN = /[。！？｡]/;
const ABBREVIATION_PATTERN =
  /\b(?:Mrs?|Ms|Messrs|Dr|Prof|Rev|St|Mt|Capt|Col|Gen|Lt|Sgt|vs|cf|[Ee]\.g|[Ii]\.e)$/;
const MAX_ABBREVIATION_LENGTH = 7;
const NON_WHITESPACE_PATTERN = /\S/g;

function findNonWhitespace(text, index) {
  return matchFrom(NON_WHITESPACE_PATTERN, text, index)?.index ?? text.length;
}

// text[from, to) is a terminator, and `nextIndex` is the next non-space index.
function endsSentence(text, from, to, nextIndex) {
  const terminator = text.slice(from, to);
  if (nextIndex === to) {
    return CJK_TERMINATOR_PATTERN.test(terminator);
  }
  if (terminator === '.') {
    const wordFrom = Math.max(from - MAX_ABBREVIATION_LENGTH, 0);
    return !ABBREVIATION_PATTERN.test(text.slice(wordFrom, from));
  }
  // `"Stop!" she said.` is one sentence.
  const nextCharacter = text.charAt(nextIndex);
  return (
    !/["'”’»)]/.test(terminator) ||
    nextCharacter === nextCharacter.toUpperCase()
  );
}

// The sentences of one block as {from, to}, without the space between them.
export function findSentenceRanges(blockText) {
  const ranges = [];
  let from = findNonWhitespace(blockText, 0);
  let match = matchFrom(TERMINATOR_PATTERN, blockText, from);
  while (match) {
    const to = match.index + match[0].length;
    const nextIndex = findNonWhitespace(blockText, to);
    if (endsSentence(blockText, match.index, to, nextIndex)) {
      ranges.push({from, to});
      from = nextIndex;
    }
    match = matchFrom(TERMINATOR_PATTERN, blockText, nextIndex);
  }
  if (from < blockText.length) {
    ranges.push({from, to: blockText.trimEnd().length});
  }
  return ranges;
}
