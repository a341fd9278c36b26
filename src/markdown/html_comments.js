// Both parsers find `<!-- text -->` themselves. These rules adjust their results.

const OPENING_MARK = '<!--';
const CLOSING_MARK = '-->';
const LESS_THAN_SIGN = 60;

// True for `html` that is one comment, closed or not, and nothing else.
function isHtmlComment(html) {
  const text = html.trim();
  const closingIndex = text.indexOf(CLOSING_MARK);
  return (
    text.startsWith(OPENING_MARK) &&
    (closingIndex < 0 || closingIndex + CLOSING_MARK.length === text.length)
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

export function installHtmlComments(markdownIt) {
  markdownIt.core.ruler.after('inline', 'html_comment', state =>
    retypeHtmlComments(state.tokens),
  );
}

const lastClosingIndexes = new WeakMap();

// Lezer's own rule scans to the end of the paragraph for each unclosed `<!--`.
function skipUnclosedComment(context, characterCode, from) {
  const {text, offset} = context;
  if (
    characterCode !== LESS_THAN_SIGN ||
    !text.startsWith(OPENING_MARK, from - offset)
  ) {
    return -1;
  }
  if (!lastClosingIndexes.has(context)) {
    lastClosingIndexes.set(context, text.lastIndexOf(CLOSING_MARK));
  }
  return lastClosingIndexes.get(context) < from - offset
    ? from + OPENING_MARK.length
    : -1;
}

export const HTML_COMMENT_EXTENSION = {
  parseInline: [
    {
      name: 'UnclosedHtmlComment',
      parse: skipUnclosedComment,
      before: 'HTMLTag',
    },
  ],
};
