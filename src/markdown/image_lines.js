// In CommonMark an `<img>` alone on a line starts an HTML block that runs to the
// next blank line. Here the block is that line only, so resizing an image leaves
// the text below it as Markdown.
import {blockLineStartsWith, getBlockLine, pushBlockToken} from './scanning';

const IMAGE_LINE_PATTERN = /^<img\s(?:[^"'<>]|"[^"]*"|'[^']*')*>\s*$/i;
const LESS_THAN_SIGN = 60;

function tokenizeImageLine(state, startLine) {
  if (
    !blockLineStartsWith(state, startLine, '<') ||
    !IMAGE_LINE_PATTERN.test(getBlockLine(state, startLine))
  ) {
    return false;
  }
  pushBlockToken(state, 'html_block', startLine, startLine + 1);
  return true;
}

export function installImageLines(markdownIt) {
  markdownIt.block.ruler.before('html_block', 'image_line', tokenizeImageLine);
}

function parseImageLineNode(context, line) {
  if (
    line.next !== LESS_THAN_SIGN ||
    !IMAGE_LINE_PATTERN.test(line.text.slice(line.pos))
  ) {
    return false;
  }
  const from = context.lineStart + line.pos;
  context.nextLine();
  context.addElement(context.elt('HTMLBlock', from, context.prevLineEnd()));
  return true;
}

export const IMAGE_LINE_EXTENSION = {
  parseBlock: [
    {name: 'ImageLine', parse: parseImageLineNode, before: 'HTMLBlock'},
  ],
};
