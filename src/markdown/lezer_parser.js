// The editor page bundles this module: keep markdown-it and js-yaml out of its
// import graph.
import {Autolink, parser, Strikethrough, TaskList} from '@lezer/markdown';
import {FOOTNOTE_EXTENSION} from './footnotes';
import {FRONT_MATTER_EXTENSION} from './front_matter';
import {HIGHLIGHT_EXTENSION} from './highlights';
import {HTML_COMMENT_EXTENSION} from './html_comments';
import {IMAGE_LINE_EXTENSION} from './image_lines';
import {LINK_TEXT_EXTENSION} from './link_text';
import {NESTING_LIMIT_EXTENSION} from './nesting';
import {PARSE_INPUT_EXTENSION} from './parse_input';
import {PERCENT_COMMENT_EXTENSION} from './percent_comments';
import {PLAIN_WORDS_EXTENSION} from './plain_words';
import {TABLE_EXTENSION} from './table_blocks';
import {TAG_EXTENSION} from './tags';
import {WIKI_LINK_EXTENSION} from './wiki_links';

export const DIALECT_EXTENSIONS = [
  PARSE_INPUT_EXTENSION,
  TABLE_EXTENSION,
  TaskList,
  Strikethrough,
  Autolink,
  PERCENT_COMMENT_EXTENSION,
  HTML_COMMENT_EXTENSION,
  FOOTNOTE_EXTENSION,
  FRONT_MATTER_EXTENSION,
  HIGHLIGHT_EXTENSION,
  IMAGE_LINE_EXTENSION,
  NESTING_LIMIT_EXTENSION,
  PLAIN_WORDS_EXTENSION,
  TAG_EXTENSION,
  WIKI_LINK_EXTENSION,
  // Last, so that footnote references and wiki links take their brackets first.
  LINK_TEXT_EXTENSION,
];

export const lezerParser = parser.configure(DIALECT_EXTENSIONS);
