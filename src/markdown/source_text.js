// The text with LF line endings and no leading BOM. Decoding a file removes one BOM;
// a second would hide a heading or the front matter's opening fence.
export function normalizeSourceText(sourceText) {
  return sourceText.replace(/^\ufeff/, '').replace(/\r\n?/g, '\n');
}

export function collapseWhitespace(text) {
  return text.replace(/\s+/g, ' ').trim();
}
