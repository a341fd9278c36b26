// Lezer tries every inline rule at every character. This rule goes first, and
// steps over whole words in which none of them can match.
import {matchFrom} from './scanning';

// A period inside a word may belong to `www.`, and two spaces to a line break.
const PLAIN_WORDS_PATTERN = /(?:[^\s.!#%&*:<=@[\\\]_`~]+\.? (?! )){1,100}/y;

function skipPlainWords({text, offset}, characterCode, from) {
  const index = from - offset;
  const match =
    (index === 0 || text[index - 1] === ' ' || text[index - 1] === '\n') &&
    matchFrom(PLAIN_WORDS_PATTERN, text, index);
  return match ? from + match[0].length : -1;
}

export const PLAIN_WORDS_EXTENSION = {
  parseInline: [{name: 'PlainWords', parse: skipPlainWords, before: 'Escape'}],
};
