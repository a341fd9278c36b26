// Matches a sticky or global `pattern` from `index`.
export function matchFrom(pattern, text, index) {
  pattern.lastIndex = index;
  return pattern.exec(text);
}

// A line of a markdown-it block state, without container prefix or indentation.
export function getBlockLine(state, lineIndex) {
  return state.src.slice(
    state.bMarks[lineIndex] + state.tShift[lineIndex],
    state.eMarks[lineIndex],
  );
}

export function blockLineStartsWith(state, lineIndex, prefix) {
  const start = state.bMarks[lineIndex] + state.tShift[lineIndex];
  return (
    state.src.startsWith(prefix, start) &&
    state.sCount[lineIndex] - state.blkIndent < 4
  );
}

// Consumes the lines before `endLine` as one markdown-it block token.
export function pushBlockToken(state, type, startLine, endLine) {
  const token = state.push(type, '', 0);
  token.map = [startLine, endLine];
  token.content = state.getLines(startLine, endLine, state.blkIndent, true);
  state.line = endLine;
}

export function pushParagraphTokens(state, content, lineRange) {
  state.push('paragraph_open', 'p', 1).map = lineRange;
  const inlineToken = state.push('inline', '', 0);
  inlineToken.content = content;
  inlineToken.map = lineRange;
  inlineToken.children = [];
  state.push('paragraph_close', 'p', -1);
}
