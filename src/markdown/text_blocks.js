// Reads a sheet as plain-text blocks, in steps that are short enough to
// interleave with other work.
import {Parser} from 'htmlparser2';
import {createMarkdownIt} from './markdown_it';
import {repairTableRows} from './table_rows';
import {extractTaskBox} from './task_boxes';

const CHUNK_LENGTH = 16000;
// Text without any of these is its own plain text and needs no inline parsing.
const INLINE_MARKUP_PATTERN = /[\\`*_[<&#]|~~|==|%%| \n|\n[ \t]/;
const TEXT_BLOCK_TYPES = new Set([
  'inline',
  'fence',
  'code_block',
  'html_block',
]);
const HIDDEN_HTML_ELEMENTS = new Set(['script', 'style']);
const SEPARATING_HTML_ELEMENT_PATTERN =
  /^(?:br|p|div|li|d[dt]|t[dh]|h[1-6]|summary|(?:fig)?caption)$/;

// A chunk starts mid-sheet, where `---` opens no front matter.
const markdownIt = createMarkdownIt().disable('front_matter');
// Sheet links keep their spelling, and no URL is rendered from these tokens.
markdownIt.normalizeLink = url => url;

function getHtmlText(html) {
  let text = '';
  let isHidden = false;
  function handleTag(name, isOpening) {
    isHidden = isOpening && HIDDEN_HTML_ELEMENTS.has(name);
    text += SEPARATING_HTML_ELEMENT_PATTERN.test(name) ? '\n' : '';
  }
  new Parser({
    onopentagname: name => handleTag(name, true),
    onclosetag: name => handleTag(name, false),
    ontext(nodeText) {
      text += isHidden ? '' : nodeText;
    },
  }).end(html);
  return text
    .split('\n')
    .map(line => line.trim())
    .filter(Boolean)
    .join('\n');
}

// A link's `from` and `to` delimit its label in `text`.
function readInlineContent(content, environment) {
  const tokens = [];
  markdownIt.inline.parse(content, markdownIt, environment, tokens);
  const tags = [];
  const links = [];
  let text = '';
  let openLink = null;
  for (const token of tokens) {
    switch (token.type) {
      case 'text':
      case 'text_special':
      case 'code_inline':
        text += token.content;
        break;
      case 'softbreak':
      case 'hardbreak':
        text += '\n';
        break;
      case 'html_inline':
        text += /^<br\b/i.test(token.content) ? '\n' : '';
        break;
      case 'tag':
        tags.push(token.meta.name);
        text += token.content;
        break;
      case 'wiki_link': {
        const {name, heading} = token.meta;
        const from = text.length;
        text += token.content;
        links.push({
          link: {kind: 'wiki', name, heading},
          from,
          to: text.length,
        });
        break;
      }
      case 'link_open':
        openLink = {
          link: {kind: 'url', url: token.attrGet('href')},
          from: text.length,
          to: text.length,
        };
        links.push(openLink);
        break;
      case 'link_close':
        openLink.to = text.length;
        break;
    }
  }
  return {text, tags, links};
}

// The plain text of a block from `parseNextChunk`, with its tags and links.
export function readBlock({type, content}, environment) {
  if (type === 'inline' && INLINE_MARKUP_PATTERN.test(content)) {
    return readInlineContent(content, environment);
  }
  const text = type === 'html_block' ? getHtmlText(content) : content;
  return {text, tags: [], links: []};
}

// Maps ascending line indexes to offsets; line 0 starts at `from`.
function createLineLocator(text, from) {
  let offset = from;
  let currentLine = 0;
  return function getLineOffset(lineIndex) {
    for (; currentLine < lineIndex; currentLine++) {
      offset = text.indexOf('\n', offset) + 1;
    }
    return offset;
  };
}

// The index of the last token at which parsing can restart without context: a
// top-level block or an item of a top-level list. -1 if only line 0 has one.
function findRestartIndex(tokens) {
  for (let index = tokens.length - 1; index >= 0; index--) {
    const {level, type, map} = tokens[index];
    if (map?.[0] > 0 && level === (type === 'list_item_open' ? 1 : 0)) {
      return index;
    }
  }
  return -1;
}

function collectBlocks(tokens, tokenCount, getLineOffset) {
  const blocks = [];
  for (let index = 0; index < tokenCount; index++) {
    const token = tokens[index];
    if (TEXT_BLOCK_TYPES.has(token.type)) {
      extractTaskBox(tokens, index);
      const parent = tokens[index - 1];
      const heading =
        parent?.type === 'heading_open'
          ? {level: Number(parent.tag[1]), offset: getLineOffset(parent.map[0])}
          : null;
      blocks.push({type: token.type, content: token.content, heading});
    }
  }
  return blocks;
}

// Parses about `length` characters from `from` and returns the complete blocks
// with the `from` and `length` of the next call. The last block of a chunk may
// continue past it and is left to the next; a chunk of one block is retried
// longer. Link and footnote definitions accumulate in `environment`.
export function parseNextChunk(text, environment, from, length = CHUNK_LENGTH) {
  const to = text.indexOf('\n', from + length) + 1 || text.length;
  const tokens = [];
  const source = text.slice(from, to);
  environment.isPartialSource = to < text.length;
  markdownIt.block.parse(source, markdownIt, environment, tokens);
  repairTableRows(tokens, source);
  const getLineOffset = createLineLocator(text, from);
  if (!environment.isPartialSource) {
    return {
      blocks: collectBlocks(tokens, tokens.length, getLineOffset),
      from: to,
    };
  }
  const restartIndex = findRestartIndex(tokens);
  if (restartIndex < 0) {
    return {blocks: [], from, length: (to - from) * 2};
  }
  return {
    blocks: collectBlocks(tokens, restartIndex, getLineOffset),
    from: getLineOffset(tokens[restartIndex].map[0]),
  };
}
