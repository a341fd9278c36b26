// Lezer gives a block parser one line of lookahead, and a parse wrapper the whole
// input. Blocks that depend on a distant closing mark read the input from here.
let activeInput = null;

// The Input of the parse that is running.
export function getParseInput() {
  return activeInput;
}

function wrapParse(parse, input) {
  return {
    advance() {
      const outerInput = activeInput;
      activeInput = input;
      const tree = parse.advance();
      activeInput = outerInput;
      return tree;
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

export const PARSE_INPUT_EXTENSION = {wrap: wrapParse};
