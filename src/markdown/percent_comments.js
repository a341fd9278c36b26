import {parseNestedDocument} from './nested_document';
import {getParseInput} from './parse_input';
import {
  blockLineStartsWith,
  getBlockLine,
  pushBlockToken,
  pushParagraphTokens,
} from './scanning';

export const COMMENT_MARK = '%%';
// Has the length of COMMENT_MARK, and is no markup.
const MASKED_MARK = ',,';
const PERCENT_SIGN = 37;
const SEARCH_CHUNK_LENGTH = 4096;
// Bounds a scan of the paragraph that repeats for each of its `%%` lines.
const MAX_INTERRUPTED_PARAGRAPH_LENGTH = 10000;

// The index after the first `%%` at or after `index`, or -1.
function findMarkEnd(text, index) {
  const markIndex = text.indexOf(COMMENT_MARK, index);
  return markIndex < 0 ? -1 : markIndex + COMMENT_MARK.length;
}

// The index after the inline comment that starts at `index`, or -1.
function findInlineCommentEnd(text, index) {
  return text.startsWith(COMMENT_MARK, index)
    ? findMarkEnd(text, index + COMMENT_MARK.length)
    : -1;
}

// The block runs to the next `%%` in its container. If there is none, the opening
// mark is text.
function opensCommentBlock(lineText) {
  return (
    lineText.startsWith(COMMENT_MARK) && findInlineCommentEnd(lineText, 0) < 0
  );
}

// A line that closes a comment of the paragraph before it opens no block.
function canInterruptParagraph(paragraphText) {
  return (
    paragraphText.length <= MAX_INTERRUPTED_PARAGRAPH_LENGTH &&
    paragraphText.split(COMMENT_MARK).length % 2 === 1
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

// The index of the first line from `startLine` that has a `%%`, or -1 if the
// container ends first.
function findClosingLine(state, startLine, endLine) {
  for (
    let lineIndex = startLine;
    lineIndex < endLine &&
    (state.isEmpty(lineIndex) || state.sCount[lineIndex] >= state.blkIndent);
    lineIndex++
  ) {
    if (getBlockLine(state, lineIndex).includes(COMMENT_MARK)) {
      return lineIndex;
    }
  }
  return -1;
}

function tokenizeCommentBlock(state, startLine, endLine, isSilent) {
  if (
    !blockLineStartsWith(state, startLine, COMMENT_MARK) ||
    !opensCommentBlock(getBlockLine(state, startLine))
  ) {
    return false;
  }
  if (isSilent) {
    return canInterruptParagraph(
      state.src.slice(state.bMarks[state.line], state.bMarks[startLine]),
    );
  }
  const closingLine = findClosingLine(state, startLine + 1, endLine);
  if (closingLine < 0) {
    // The closing mark may be in the text that follows a partial source.
    if (state.env.isPartialSource && state.level === 0) {
      pushBlockToken(state, 'comment', startLine, endLine);
      return true;
    }
    return false;
  }
  const lineText = getBlockLine(state, closingLine);
  const trailingText = lineText.slice(findMarkEnd(lineText, 0)).trim();
  pushBlockToken(state, 'comment', startLine, closingLine + 1);
  if (trailingText !== '') {
    pushParagraphTokens(state, trailingText, [startLine, closingLine + 1]);
  }
  return true;
}

export function installPercentComments(markdownIt) {
  markdownIt.inline.ruler.before('link', 'comment', tokenizeInlineComment);
  markdownIt.block.ruler.before('table', 'comment', tokenizeCommentBlock, {
    alt: ['paragraph', 'reference', 'blockquote'],
  });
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

function isCommentBlockStart(line) {
  return (
    line.next === PERCENT_SIGN && opensCommentBlock(line.text.slice(line.pos))
  );
}

function hasMarkAfter(input, offset) {
  for (let from = offset; from < input.length; from += SEARCH_CHUNK_LENGTH) {
    const to = Math.min(from + SEARCH_CHUNK_LENGTH + 1, input.length);
    if (input.read(from, to).includes(COMMENT_MARK)) {
      return true;
    }
  }
  return false;
}

// Only at the top level does any later mark close the comment.
function isUnclosedAtTopLevel(context, line) {
  return (
    context.depth === 1 &&
    !hasMarkAfter(getParseInput(), context.lineStart + line.text.length)
  );
}

function parseCommentBlockNode(context, line) {
  if (!isCommentBlockStart(line) || isUnclosedAtTopLevel(context, line)) {
    return false;
  }
  const from = context.lineStart + line.pos;
  const firstLineText =
    MASKED_MARK + line.text.slice(line.pos + COMMENT_MARK.length);
  const lines = [{text: firstLineText, prefixLength: 0}];
  const markers = [];
  let endIndex = -1;
  // `line.depth` counts the containers that the line continues.
  while (endIndex < 0 && context.nextLine() && line.depth >= context.depth) {
    lines.push({text: line.text, prefixLength: line.basePos});
    markers.push(...line.markers);
    endIndex = findMarkEnd(line.text, line.pos);
  }
  if (endIndex < 0) {
    // Lezer cannot return to the lines that it has consumed. As one node, they are
    // all parsed again when an edit closes the comment.
    context.addElement(parseNestedDocument(context, from, lines));
    return true;
  }
  const trailingText = line.text.slice(endIndex);
  const commentTo = context.lineStart + endIndex;
  context.nextLine();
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

export const PERCENT_COMMENT_EXTENSION = {
  defineNodes: ['PercentComment', {name: 'PercentCommentBlock', block: true}],
  parseBlock: [
    {
      name: 'PercentCommentBlock',
      parse: parseCommentBlockNode,
      endLeaf: (context, line, leaf) =>
        isCommentBlockStart(line) && canInterruptParagraph(leaf.content),
    },
  ],
  parseInline: [{name: 'PercentComment', parse: parseInlineCommentNode}],
};
