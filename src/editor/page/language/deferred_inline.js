import {NodeType, Tree} from '@lezer/common';
import {catchStackOverflow} from './stack_overflow';

// Inline parsing of a longer paragraph would delay every keystroke in it, so
// its markup stays unformatted.
const MAX_INLINE_LENGTH = 30000;
// Text without a match is plain: every inline construct needs one.
const POSSIBLE_MARKUP_PATTERN = /[#%&*:<=@[\\_`~]|www\.| \n/;

// An anonymous node whose children are parsed when a cursor first enters it.
class DeferredTree extends Tree {
  constructor(inlineParser, text) {
    super(NodeType.none, null, null, text.length);
    this.inlineParser = inlineParser;
    this.text = text;
  }

  get children() {
    this.parseChildren();
    return this.parsedChildren;
  }

  set children(children) {
    this.parsedChildren = children;
  }

  get positions() {
    this.parseChildren();
    return this.parsedPositions;
  }

  set positions(positions) {
    this.parsedPositions = positions;
  }

  parseChildren() {
    if (this.parsedChildren === null) {
      const paragraph = catchStackOverflow(
        () => this.inlineParser.parse(this.text).children[0],
        Tree.empty,
      );
      this.children = paragraph.children;
      this.positions = paragraph.positions;
      this.text = null;
    }
  }
}

function parseInputAsParagraph(context, line) {
  let text = line.text;
  while (context.nextLine()) {
    text += `\n${line.text}`;
  }
  const children = context.parser.parseInline(text, 0);
  context.addElement(context.elt('Paragraph', 0, text.length, children));
  return true;
}

function isInBlockquote(context) {
  for (let depth = 1; depth < context.depth; depth++) {
    if (context.parentType(depth).name === 'Blockquote') {
      return true;
    }
  }
  return false;
}

// Returns a parser that reads its whole input as the content of one paragraph.
export function createInlineParser(parser) {
  return parser.configure({
    parseBlock: [
      {name: 'Inline', parse: parseInputAsParagraph, before: 'LinkReference'},
    ],
  });
}

// Returns a function from a paragraph's text to its tree, which pays for the
// inline content only when that content is read.
export function createParagraphBuilder(parser) {
  const inlineParser = createInlineParser(parser);
  const paragraphType = parser.nodeSet.types.find(
    type => type.name === 'Paragraph',
  );

  return function createParagraphTree(text) {
    if (
      text.length > MAX_INLINE_LENGTH ||
      !POSSIBLE_MARKUP_PATTERN.test(text)
    ) {
      return new Tree(paragraphType, [], [], text.length);
    }
    const content = new DeferredTree(inlineParser, text);
    return new Tree(paragraphType, [content], [0], text.length);
  };
}

// Returns a parser that yields the same tree as `parser`, with its paragraphs
// from createParagraphTree.
export function deferInlineParsing(parser, createParagraphTree) {
  const paragraphParser = {
    nextLine: () => false,
    finish(context, leaf) {
      // The QuoteMark nodes of continuation lines belong among the inline nodes.
      if (isInBlockquote(context) && leaf.content.includes('\n')) {
        return false;
      }
      const paragraph = createParagraphTree(leaf.content);
      context.addElement(context.elt(paragraph, leaf.start));
      return true;
    },
  };
  return parser.configure({
    // It claims every leaf block, so it must follow the last leaf parser.
    parseBlock: [
      {
        name: 'DeferredParagraph',
        leaf: () => paragraphParser,
        after: 'TaskList',
      },
    ],
  });
}
