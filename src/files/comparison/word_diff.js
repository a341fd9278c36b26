import {diffRange} from './line_diff';

const MAX_CHANGED_TOKEN_COUNT = 200;
// A word or any one character. Kana and Han are written without spaces, so each of
// their characters is a token.
const TOKEN_PATTERN =
  /(?:(?![\u3040-\u30ff\u3400-\u9fff])[\p{L}\p{M}\p{N}])+|[^]/gu;

// Returns segments {oldText, newText} that cover both texts. In an unchanged
// segment the two are equal; changes that only spaces separate form one segment.
export function diffWords(oldText, newText) {
  const oldTokens = oldText.match(TOKEN_PATTERN) ?? [];
  const newTokens = newText.match(TOKEN_PATTERN) ?? [];
  const hunks = diffRange(
    oldTokens,
    newTokens,
    {oldFrom: 0, oldTo: oldTokens.length, newFrom: 0, newTo: newTokens.length},
    MAX_CHANGED_TOKEN_COUNT,
  );
  const segments = [];
  let oldIndex = 0;
  for (const {oldFrom, oldTo, newFrom, newTo} of hunks) {
    const sameText = oldTokens.slice(oldIndex, oldFrom).join('');
    const removedText = oldTokens.slice(oldFrom, oldTo).join('');
    const addedText = newTokens.slice(newFrom, newTo).join('');
    const lastSegment = segments[segments.length - 1];
    if (lastSegment !== undefined && /^ +$/.test(sameText)) {
      lastSegment.oldText += sameText + removedText;
      lastSegment.newText += sameText + addedText;
    } else {
      segments.push(
        {oldText: sameText, newText: sameText},
        {oldText: removedText, newText: addedText},
      );
    }
    oldIndex = oldTo;
  }
  const trailingText = oldTokens.slice(oldIndex).join('');
  segments.push({oldText: trailingText, newText: trailingText});
  return segments.filter(segment => segment.oldText + segment.newText !== '');
}
