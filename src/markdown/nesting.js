// Past MAX_NESTING levels, each line is a paragraph. markdown-it would discard it,
// and Lezer's time grows with the cube of a list's depth.
import {getBlockLine, pushParagraphTokens} from './scanning';

// markdown-it's own limit.
const MAX_NESTING = 100;
// A list and its item add one level each.
const MAX_LEVELS_PER_BLOCK = 2;

function isTooDeep(level) {
  return level + MAX_LEVELS_PER_BLOCK >= MAX_NESTING;
}

function tokenizeDeepLine(state, startLine) {
  if (!isTooDeep(state.level)) {
    return false;
  }
  state.line = startLine + 1;
  pushParagraphTokens(state, getBlockLine(state, startLine).trim(), [
    startLine,
    state.line,
  ]);
  return true;
}

export function installNestingLimit(markdownIt) {
  markdownIt.block.ruler.before('table', 'too_deep', tokenizeDeepLine);
}

function parseDeepLineNode(context, line) {
  // `depth` counts the document too.
  if (!isTooDeep(context.depth - 1) || line.pos === line.text.length) {
    return false;
  }
  const from = context.lineStart + line.pos;
  const text = line.text.slice(line.pos);
  const children = context.parser.parseInline(text, from);
  context.addElement(
    context.elt('Paragraph', from, from + text.length, children),
  );
  context.nextLine();
  return true;
}

export const NESTING_LIMIT_EXTENSION = {
  parseBlock: [
    {name: 'DeepLine', parse: parseDeepLineNode, before: 'LinkReference'},
  ],
};
