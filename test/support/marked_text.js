// Marked text shows a selection in place: "a‸b" is a cursor, "a«b»c" a range.

export function parseMarkedText(markedText) {
  const cursorOffset = markedText.search(/[‸«]/);
  const rangeEnd = markedText.indexOf('»') - 1;
  return {
    text: markedText.replace(/[‸«»]/g, ''),
    cursorOffset,
    selectionEnd: rangeEnd < 0 ? cursorOffset : rangeEnd,
  };
}

export function formatMarkedText({text, cursorOffset, selectionEnd}) {
  const from = Math.min(cursorOffset, selectionEnd);
  const to = Math.max(cursorOffset, selectionEnd);
  const selection = from === to ? '‸' : `«${text.slice(from, to)}»`;
  return text.slice(0, from) + selection + text.slice(to);
}
