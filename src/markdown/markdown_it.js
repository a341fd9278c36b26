import MarkdownIt from 'markdown-it';
import installFootnotes from 'markdown-it-footnote';
import installHighlights from 'markdown-it-mark';
import {installBlockState} from './block_state';
import {installFrontMatter} from './front_matter';
import {installHtmlComments} from './html_comments';
import {installImageLines} from './image_lines';
import {installNestingLimit} from './nesting';
import {installPercentComments} from './percent_comments';
import {matchFrom} from './scanning';
import {installTableRows} from './table_rows';
import {installTags} from './tags';
import {installTaskBoxes} from './task_boxes';
import {installWikiLinks} from './wiki_links';

// Every position at which an inline rule of the dialect can match.
const INLINE_RULE_START_PATTERN = /[\n!#%&*:<=[\\\]_`~]/g;
// `text_special` is an escape or a character reference.
const DESCRIPTION_TEXT_TYPES = [
  'code_inline',
  'tag',
  'text_special',
  'wiki_link',
];

// Replaces markdown-it's `text` rule, which calls a function for each character
// and takes a quarter of the parse time without a JIT.
function tokenizeText(state, isSilent) {
  const match = matchFrom(INLINE_RULE_START_PATTERN, state.src, state.pos);
  const endIndex = Math.min(match?.index ?? state.posMax, state.posMax);
  if (endIndex === state.pos) {
    return false;
  }
  if (!isSilent) {
    state.pending += state.src.slice(state.pos, endIndex);
  }
  state.pos = endIndex;
  return true;
}

// GFM links `www.` addresses but no bare domain, which `notes.md` would be.
function installWebAutolinks({linkify}) {
  linkify.set({fuzzyLink: false}).add('www.', {
    validate(text, index) {
      const prefix = 'http://www.';
      const match = linkify.matchAtStart(prefix + text.slice(index));
      return match ? Math.max(match.lastIndex - prefix.length, 0) : 0;
    },
    normalize(match) {
      match.url = `http://${match.url}`;
    },
  });
}

// markdown-it builds alternative text without tokens of DESCRIPTION_TEXT_TYPES.
function flattenImageDescriptions(state) {
  const descriptionTokens = state.tokens
    .flatMap(token => token.children ?? [])
    .flatMap(token => token.children ?? []);
  for (const token of descriptionTokens) {
    if (DESCRIPTION_TEXT_TYPES.includes(token.type)) {
      token.type = 'text';
    }
  }
}

function installDefaultRenderers({core, renderer, utils: {escapeHtml}}) {
  const renderNothing = () => '';
  const renderContent = (tokens, index) => escapeHtml(tokens[index].content);
  core.ruler.after('inline', 'image_description', flattenImageDescriptions);
  Object.assign(renderer.rules, {
    comment: renderNothing,
    front_matter: renderNothing,
    tag: renderContent,
    wiki_link: renderContent,
    wiki_image(tokens, index) {
      const {source, width} = tokens[index].meta;
      const widthAttribute = width ? ` width="${width}"` : '';
      return `<img src="${escapeHtml(source)}" alt=""${widthAttribute}>`;
    },
    task_box: (tokens, index) => (tokens[index].meta.isChecked ? '☑ ' : '☐ '),
  });
}

export function createMarkdownIt() {
  const markdownIt = new MarkdownIt({html: true, linkify: true});
  markdownIt.inline.ruler.at('text', tokenizeText);
  return markdownIt
    .use(installBlockState)
    .use(installNestingLimit)
    .use(installFootnotes)
    .disable('footnote_inline')
    .use(installHighlights)
    .use(installPercentComments)
    .use(installHtmlComments)
    .use(installFrontMatter)
    .use(installImageLines)
    .use(installTableRows)
    .use(installTags)
    .use(installTaskBoxes)
    .use(installWebAutolinks)
    .use(installWikiLinks)
    .use(installDefaultRenderers);
}
