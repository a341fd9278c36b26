import {Parser} from '@lezer/common';

// Parses incrementally, but always to the end of the document in one step, so
// that `syntaxTree` is complete in every state.
export class CompleteParser extends Parser {
  constructor(parser) {
    super();
    this.parser = parser;
  }

  createParse(input, fragments) {
    return {
      parsedPos: 0,
      stoppedAt: null,
      stopAt() {},
      advance: () => this.parser.parse(input, fragments),
    };
  }
}
