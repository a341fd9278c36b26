import {findInsertedCharacter} from '../language/edit_parser';

const CONTEXT_LENGTH = 40;
// A word of letters and sentence punctuation, after a space that follows text.
const PLAIN_WORD_START_PATTERN = /[\p{L}.,;?] [\p{L}'’]*$/u;
const PLAIN_WORD_END_PATTERN = /^[\p{L}'’]*[.,;?]?(\s|$)/u;
const PLAIN_KEY_PATTERN = /^[\p{L} ]$/u;

// A link, footnote or HTML tag can start or stop being one with the words in it.
function isInBrackets(textBefore) {
  return ['[]', '()', '<>'].some(
    ([opening, closing]) =>
      textBefore.lastIndexOf(opening) > textBefore.lastIndexOf(closing),
  );
}

function isDecorated(decorations, from, to) {
  let isFound = false;
  decorations.between(from, to, () => {
    isFound = true;
    return false;
  });
  return isFound;
}

// Whether `update` types one letter or space into an undecorated plain word. That
// is most keystrokes, and it can neither create markup nor reveal any.
export function isPlainTyping(update, decorations) {
  const {startState, state, changes, transactions} = update;
  const {from, empty} = startState.selection.main;
  const isOneKey =
    empty &&
    transactions.length === 1 &&
    transactions[0].isUserEvent('input.type') &&
    findInsertedCharacter(changes) === from;
  if (!isOneKey) {
    return false;
  }
  const line = state.doc.lineAt(from);
  const textBefore = line.text.slice(0, from - line.from);
  const textAfter = line.text.slice(from + 1 - line.from);
  return (
    PLAIN_KEY_PATTERN.test(line.text[from - line.from]) &&
    PLAIN_WORD_START_PATTERN.test(textBefore.slice(-CONTEXT_LENGTH)) &&
    PLAIN_WORD_END_PATTERN.test(textAfter) &&
    !isDecorated(decorations, from - 1, from + 2) &&
    !isInBrackets(textBefore)
  );
}
