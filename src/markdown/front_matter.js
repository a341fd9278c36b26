import {matchFrom, pushBlockToken} from './scanning';

// Bounds the search for the closing fence, which runs on every keystroke.
const MAX_FRONT_MATTER_LENGTH = 100000;
const FENCE = '---';
const OPENING_FENCE_PATTERN = /^---[ \t]*\n/;
const CLOSING_FENCE_PATTERN = /\n---[ \t]*(?=\n|$)/g;

// The YAML is text[contentFrom, contentTo); `to` ends the closing fence's line.
export function findFrontMatter(text) {
  const leadingText = text.slice(0, MAX_FRONT_MATTER_LENGTH);
  const contentFrom = OPENING_FENCE_PATTERN.exec(leadingText)?.[0].length;
  const closingFence =
    contentFrom &&
    matchFrom(CLOSING_FENCE_PATTERN, leadingText, contentFrom - 1);
  if (!closingFence) {
    return null;
  }
  return {
    contentFrom,
    contentTo: closingFence.index + 1,
    to: closingFence.index + closingFence[0].length,
  };
}

function tokenizeFrontMatter(state, startLine) {
  const range =
    startLine === 0 && state.level === 0 && findFrontMatter(state.src);
  if (!range) {
    return false;
  }
  const lineCount = state.src.slice(0, range.to).split('\n').length;
  pushBlockToken(state, 'front_matter', 0, lineCount);
  return true;
}

export function installFrontMatter(markdownIt) {
  markdownIt.block.ruler.before('table', 'front_matter', tokenizeFrontMatter);
}

// Lezer gives a block parser one line of lookahead and a parse wrapper the whole
// input. These two variables carry data between them.
let activeRange = null;
const parsersByDocumentType = new WeakMap();

function parseFrontMatterNode(context) {
  if (context.lineStart !== 0) {
    return false;
  }
  parsersByDocumentType.set(context.parentType(0), context.parser);
  if (!activeRange) {
    return false;
  }
  const {contentTo, to} = activeRange;
  let hasNextLine = true;
  while (hasNextLine && context.lineStart < to) {
    hasNextLine = context.nextLine();
  }
  context.addElement(
    context.elt('FrontMatter', 0, to, [
      context.elt('FrontMatterMark', 0, FENCE.length),
      context.elt('FrontMatterMark', contentTo, contentTo + FENCE.length),
    ]),
  );
  return true;
}

// True if Lezer could reuse, at offset 0, a `---` that it parsed as a rule.
function isStaleFragment(fragment) {
  return (
    fragment?.from === 0 &&
    (fragment.offset !== 0 ||
      fragment.tree.topNode.firstChild?.name !== 'FrontMatter')
  );
}

function wrapParse(parse, input, fragments, ranges) {
  const leadingLength = Math.min(ranges[0].to, MAX_FRONT_MATTER_LENGTH);
  const range =
    ranges[0].from === 0 &&
    input.read(0, Math.min(leadingLength, FENCE.length)) === FENCE &&
    findFrontMatter(input.read(0, leadingLength));
  if (range && isStaleFragment(fragments[0])) {
    const parser = parsersByDocumentType.get(fragments[0].tree.type);
    if (parser) {
      return parser.startParse(input, fragments.slice(1), ranges);
    }
  }
  return {
    advance() {
      activeRange = range;
      return parse.advance();
    },
    stopAt: position => parse.stopAt(position),
    get parsedPos() {
      return parse.parsedPos;
    },
    get stoppedAt() {
      return parse.stoppedAt;
    },
  };
}

export const FRONT_MATTER_EXTENSION = {
  defineNodes: [{name: 'FrontMatter', block: true}, 'FrontMatterMark'],
  parseBlock: [
    {name: 'FrontMatter', parse: parseFrontMatterNode, before: 'IndentedCode'},
  ],
  wrap: wrapParse,
};
