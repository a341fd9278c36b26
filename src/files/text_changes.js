import {diffLines, splitLines} from './comparison/line_diff';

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

// Small `{from, to, insert}` changes from oldText to newText, so that cursors,
// folds and line endings outside them are kept.
export function computeChanges(oldText, newText) {
  if (oldText === newText) {
    return [];
  }
  const region = getEnclosingChange(oldText, newText);
  const oldLines = splitLines(oldText.slice(region.from, region.to));
  const newLines = splitLines(region.insert);
  let lineIndex = 0;
  let offset = region.from;
  return diffLines(oldLines, newLines).map(hunk => {
    while (lineIndex < hunk.oldFrom) {
      offset += oldLines[lineIndex++].length;
    }
    const {from, to, insert} = getEnclosingChange(
      oldLines.slice(hunk.oldFrom, hunk.oldTo).join(''),
      newLines.slice(hunk.newFrom, hunk.newTo).join(''),
    );
    return {from: offset + from, to: offset + to, insert};
  });
}
