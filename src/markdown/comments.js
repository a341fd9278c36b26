import {
  blockLineStartsWith,
  getBlockLine,
  pushBlockToken,
  pushParagraphTokens,
} from './scanning';

const MARK = '%%';
const PERCENT_SIGN = 37;
const LESS_THAN_SIGN = 60;
const HTML_OPENING_MARK = '<!--';
const HTML_CLOSING_MARK = '-->';
// Bounds a scan of the paragraph that repeats for each of its `%%` lines.
const MAX_INTERRUPTED_PARAGRAPH_LENGTH = 10000;

// The index after the first `%%` at or after `index`, or -1.
function findMarkEnd(text, index) {
  const markIndex = text.indexOf(MARK, index);
  return markIndex < 0 ? -1 : markIndex + MARK.length;
}

// The index after the inline comment that starts at `index`, or -1.
function findInlineCommentEnd(text, index) {
  return text.startsWith(MARK, index)
    ? findMarkEnd(text, index + MARK.length)
    : -1;
}

// Like `<!--`, a block runs to its closing mark or to the end of its container.
// That needs no lookahead, which incremental parsing could not track.
function opensCommentBlock(lineText) {
  return lineText.startsWith(MARK) && findInlineCommentEnd(lineText, 0) < 0;
}

// A line that closes a comment of the paragraph before it opens no block.
function canInterruptParagraph(paragraphText) {
  return (
    paragraphText.length <= MAX_INTERRUPTED_PARAGRAPH_LENGTH &&
    paragraphText.split(MARK).length % 2 === 1
  );
}

function tokenizeInlineComment(state, isSilent) {
  if (state.src.charCodeAt(state.pos) !== PERCENT_SIGN) {
    return false;
  }
  const endIndex = findInlineCommentEnd(state.src, state.pos);
  if (endIndex < 0 || endIndex > state.posMax) {
    return false;
  }
  if (!isSilent) {
    state.push('comment', '', 0).content = state.src.slice(state.pos, endIndex);
  }
  state.pos = endIndex;
  return true;
}

function tokenizeCommentBlock(state, startLine, endLine, isSilent) {
  if (
    !blockLineStartsWith(state, startLine, MARK) ||
    !opensCommentBlock(getBlockLine(state, startLine))
  ) {
    return false;
  }
  if (isSilent) {
    return canInterruptParagraph(
      state.src.slice(state.bMarks[state.line], state.bMarks[startLine]),
    );
  }
  let nextLine = startLine + 1;
  let trailingText = '';
  while (
    nextLine < endLine &&
    (state.isEmpty(nextLine) || state.sCount[nextLine] >= state.blkIndent)
  ) {
    const lineText = getBlockLine(state, nextLine++);
    const endIndex = findMarkEnd(lineText, 0);
    if (endIndex >= 0) {
      trailingText = lineText.slice(endIndex).trim();
      break;
    }
  }
  pushBlockToken(state, 'comment', startLine, nextLine);
  if (trailingText !== '') {
    pushParagraphTokens(state, trailingText, [startLine, nextLine]);
  }
  return true;
}

// True for `html` that is one comment, closed or not, and nothing else.
function isHtmlComment(html) {
  const text = html.trim();
  const closingIndex = text.indexOf(HTML_CLOSING_MARK);
  return (
    text.startsWith(HTML_OPENING_MARK) &&
    (closingIndex < 0 ||
      closingIndex + HTML_CLOSING_MARK.length === text.length)
  );
}

function retypeHtmlComments(tokens) {
  for (const token of tokens) {
    if (token.children) {
      retypeHtmlComments(token.children);
    } else if (token.type.startsWith('html_') && isHtmlComment(token.content)) {
      token.type = 'comment';
    }
  }
}

export function installComments(markdownIt) {
  markdownIt.inline.ruler.before('link', 'comment', tokenizeInlineComment);
  markdownIt.block.ruler.before('table', 'comment', tokenizeCommentBlock, {
    alt: ['paragraph', 'reference', 'blockquote'],
  });
  markdownIt.core.ruler.after('inline', 'html_comment', state =>
    retypeHtmlComments(state.tokens),
  );
}

function parseInlineCommentNode(context, characterCode, from) {
  const endIndex =
    characterCode === PERCENT_SIGN
      ? findInlineCommentEnd(context.text, from - context.offset)
      : -1;
  return endIndex < 0
    ? -1
    : context.addElement(
        context.elt('PercentComment', from, context.offset + endIndex),
      );
}

const lastHtmlClosingIndexes = new WeakMap();

// Lezer's own rule scans to the end of the paragraph for each unclosed `<!--`.
function skipUnclosedHtmlComment(context, characterCode, from) {
  const {text, offset} = context;
  if (
    characterCode !== LESS_THAN_SIGN ||
    !text.startsWith(HTML_OPENING_MARK, from - offset)
  ) {
    return -1;
  }
  if (!lastHtmlClosingIndexes.has(context)) {
    lastHtmlClosingIndexes.set(context, text.lastIndexOf(HTML_CLOSING_MARK));
  }
  return lastHtmlClosingIndexes.get(context) < from - offset
    ? from + HTML_OPENING_MARK.length
    : -1;
}

function isCommentBlockStart(line) {
  return (
    line.next === PERCENT_SIGN && opensCommentBlock(line.text.slice(line.pos))
  );
}

function parseCommentBlockNode(context, line) {
  if (!isCommentBlockStart(line)) {
    return false;
  }
  const from = context.lineStart + line.pos;
  const markers = [];
  let endIndex = -1;
  // `line.depth` counts the containers that the line continues.
  while (endIndex < 0 && context.nextLine() && line.depth >= context.depth) {
    markers.push(...line.markers);
    endIndex = findMarkEnd(line.text, line.pos);
  }
  const trailingText = endIndex < 0 ? '' : line.text.slice(endIndex);
  const commentTo = context.lineStart + endIndex;
  if (endIndex >= 0) {
    context.nextLine();
  }
  const to = context.prevLineEnd();
  // Incremental parsing requires that two blocks never share a line.
  context.addElement(
    trailingText.trim() === ''
      ? context.elt('PercentCommentBlock', from, to, markers)
      : context.elt('Paragraph', from, to, [
          context.elt('PercentComment', from, commentTo, markers),
          ...context.parser.parseInline(trailingText, commentTo),
        ]),
  );
  return true;
}

export const COMMENT_EXTENSION = {
  defineNodes: ['PercentComment', {name: 'PercentCommentBlock', block: true}],
  parseBlock: [
    {
      name: 'PercentCommentBlock',
      parse: parseCommentBlockNode,
      endLeaf: (context, line, leaf) =>
        isCommentBlockStart(line) && canInterruptParagraph(leaf.content),
    },
  ],
  parseInline: [
    {name: 'PercentComment', parse: parseInlineCommentNode},
    {
      name: 'UnclosedHtmlComment',
      parse: skipUnclosedHtmlComment,
      before: 'HTMLTag',
    },
  ],
};
