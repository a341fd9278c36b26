import {getParseInput} from './parse_input';
import {matchFrom, pushBlockToken} from './scanning';

// Bounds the search for the closing fence, which can run on every keystroke.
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

// findFrontMatter for a Lezer Input.
export function readFrontMatter(input) {
  const readStart = length => input.read(0, Math.min(length, input.length));
  return readStart(FENCE.length) === FENCE
    ? findFrontMatter(readStart(MAX_FRONT_MATTER_LENGTH))
    : null;
}

function parseFrontMatterNode(context) {
  const range = context.lineStart === 0 && readFrontMatter(getParseInput());
  if (!range) {
    return false;
  }
  const {contentTo, to} = range;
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

export const FRONT_MATTER_EXTENSION = {
  defineNodes: [{name: 'FrontMatter', block: true}, 'FrontMatterMark'],
  parseBlock: [
    {name: 'FrontMatter', parse: parseFrontMatterNode, before: 'IndentedCode'},
  ],
};
