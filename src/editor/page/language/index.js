import {markdownLanguage} from '@codemirror/lang-markdown';
import {Language, languageDataProp} from '@codemirror/language';
import {lezerParser} from '../../../markdown/lezer_parser';
import {DocumentParser} from './document_parser';
import {
  createInlineParser,
  createParagraphBuilder,
  deferInlineParsing,
} from './deferred_inline';

// lang-markdown's commands recognize a Markdown document by this facet.
const {data} = markdownLanguage;
const dialectParser = lezerParser.configure({
  props: [languageDataProp.add({Document: data})],
});

const createParagraphTree = createParagraphBuilder(dialectParser);
const blockParser = deferInlineParsing(dialectParser, createParagraphTree);

export const inlineParser = createInlineParser(dialectParser);

// Code blocks are highlighted outside the tree. Saying so keeps each lookup of
// language data, which happens on every key, from parsing the paragraph.
class FlatLanguage extends Language {
  get allowsNesting() {
    return false;
  }
}

// `syntaxTree(state)` always spans the whole document. Entering a Paragraph
// parses its inline content, so a walk of the whole tree should skip them.
export const markdownSupport = new FlatLanguage(
  data,
  new DocumentParser(blockParser, createParagraphTree),
  [],
  'markdown',
);
