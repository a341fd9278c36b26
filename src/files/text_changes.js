import {diffLines} from 'diff';

// The line diff costs the square of the number of changed lines. Past this many,
// the changed region is replaced as a whole.
const MAX_CHANGED_LINE_COUNT = 600;
const COMPARISON_BLOCK_LENGTH = 1024;

function isLowSurrogate(text, index) {
  const codeUnit = text.charCodeAt(index);
  return codeUnit >= 0xdc00 && codeUnit <= 0xdfff;
}

// Compares whole blocks first, since Hermes compares strings natively.
function getCommonLength(maxLength, areRangesEqual) {
  let length = 0;
  for (const step of [COMPARISON_BLOCK_LENGTH, 1]) {
    while (
      length + step <= maxLength &&
      areRangesEqual(length, length + step)
    ) {
      length += step;
    }
  }
  return length;
}

// The single change from oldText to newText, without their common ends.
function getEnclosingChange(oldText, newText) {
  const shorterLength = Math.min(oldText.length, newText.length);
  let prefixLength = getCommonLength(
    shorterLength,
    (start, end) => oldText.slice(start, end) === newText.slice(start, end),
  );
  if (prefixLength > 0 && isLowSurrogate(oldText, prefixLength)) {
    prefixLength--;
  }
  const sliceFromEnd = (text, start, end) =>
    text.slice(text.length - end, text.length - start);
  let suffixLength = getCommonLength(
    shorterLength - prefixLength,
    (start, end) =>
      sliceFromEnd(oldText, start, end) === sliceFromEnd(newText, start, end),
  );
  if (isLowSurrogate(oldText, oldText.length - suffixLength)) {
    suffixLength--;
  }
  return {
    from: prefixLength,
    to: oldText.length - suffixLength,
    insert: newText.slice(prefixLength, newText.length - suffixLength),
  };
}

function groupHunks(parts, startOffset) {
  const hunks = [];
  let offset = startOffset;
  for (const {added, removed, value} of parts) {
    if ((added || removed) && hunks[hunks.length - 1]?.to !== offset) {
      hunks.push({from: offset, to: offset, insert: ''});
    }
    if (added) {
      hunks[hunks.length - 1].insert += value;
    } else {
      offset += value.length;
    }
    if (removed) {
      hunks[hunks.length - 1].to = offset;
    }
  }
  return hunks;
}

// Small `{from, to, insert}` changes from oldText to newText, so that cursors,
// folds and line endings outside them are kept.
export function computeChanges(oldText, newText) {
  if (oldText === newText) {
    return [];
  }
  const region = getEnclosingChange(oldText, newText);
  const parts = diffLines(
    oldText.slice(region.from, region.to),
    region.insert,
    {
      maxEditLength: MAX_CHANGED_LINE_COUNT,
    },
  );
  if (parts === undefined) {
    return [region];
  }
  return groupHunks(parts, region.from).map(hunk => {
    const {from, to, insert} = getEnclosingChange(
      oldText.slice(hunk.from, hunk.to),
      hunk.insert,
    );
    return {from: hunk.from + from, to: hunk.from + to, insert};
  });
}
