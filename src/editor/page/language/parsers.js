import {lezerParser} from '../../../markdown/lezer_parser';
import {
  createInlineParser,
  createParagraphBuilder,
  deferInlineParsing,
} from './deferred_inline';

export const inlineParser = createInlineParser(lezerParser);
export const createParagraphTree = createParagraphBuilder(lezerParser);
export const blockParser = deferInlineParsing(lezerParser, createParagraphTree);
