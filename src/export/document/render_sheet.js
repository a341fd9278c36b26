import {Parser} from 'htmlparser2';
import {createMarkdownIt} from '../../markdown/markdown_it';
import {normalizeSourceText} from '../../markdown/source_text';
import {removeIllegalCharacters} from '../characters';
import {createElement} from './dom';
import {sanitizeBlockHtml, sanitizeInlineHtml} from './sanitizer';
import {DepthLimitedHandler} from './tree_handler';

const BLOCK_RULE_NAMES = ['normalize', 'block', 'table_rows'];
const SLICE_LENGTH = 4000;
// What a token and an image count as, in characters of text.
const TOKEN_LENGTH = 10;
const IMAGE_LENGTH = 1500;
const IMAGE_START_PATTERN = /!\[|<img/g;

// Blocks are parsed at once, because any of them may define a link or a note.
// Inline content, which is most of the work, is then parsed a slice at a time.
const blockParser = createMarkdownIt();
blockParser.core.ruler.enableOnly(BLOCK_RULE_NAMES);
const inlineParser = createMarkdownIt();
inlineParser.core.ruler.disable([...BLOCK_RULE_NAMES, 'footnote_tail']);

const {escapeHtml} = inlineParser.utils;

function renderCellStart(tokens, index) {
  const token = tokens[index];
  const alignment = token.attrGet('style')?.replace('text-align:', '');
  return alignment ? `<${token.tag} align="${alignment}">` : `<${token.tag}>`;
}

Object.assign(inlineParser.renderer.rules, {
  html_block: (tokens, index) => sanitizeBlockHtml(tokens[index].content),
  html_inline: (tokens, index) => sanitizeInlineHtml(tokens[index].content),
  th_open: renderCellStart,
  td_open: renderCellStart,
  footnote_ref: (tokens, index) =>
    `<sup data-note="${escapeHtml(tokens[index].meta.label)}"></sup>`,
  wiki_image(tokens, index) {
    const {source, width} = tokens[index].meta;
    return `<img data-wiki src="${escapeHtml(source)}" width="${width ?? ''}">`;
  },
  task_box: (tokens, index) =>
    tokens[index].meta.isChecked
      ? '<span class="task-box" data-checked>☒ </span>'
      : '<span class="task-box">☐ </span>',
});

export function normalizeUrl(url) {
  return inlineParser.normalizeLink(url);
}

function separateNotes(tokens) {
  const bodyTokens = [];
  const noteTokensByLabel = new Map();
  const targets = [bodyTokens];
  for (const token of tokens) {
    if (token.type === 'footnote_reference_open') {
      targets.unshift([]);
      noteTokensByLabel.set(token.meta.label, targets[0]);
    } else if (token.type === 'footnote_reference_close') {
      targets.shift();
    } else {
      targets[0].push(token);
    }
  }
  return {bodyTokens, noteTokensByLabel};
}

// A task's box is found by looking back from its paragraph to its list item.
function canStartSlice({type, level, nesting}) {
  return (
    (level === 0 && nesting !== -1) ||
    type === 'list_item_open' ||
    type === 'tr_open'
  );
}

function measureToken({content}) {
  const imageCount = content.match(IMAGE_START_PATTERN)?.length ?? 0;
  return TOKEN_LENGTH + content.length + imageCount * IMAGE_LENGTH;
}

function splitTokens(tokens, maxLength) {
  const slices = [[]];
  let length = 0;
  let sliceEnd = SLICE_LENGTH;
  for (const token of tokens) {
    if (length >= sliceEnd && canStartSlice(token)) {
      if (length >= maxLength) {
        return {slices, length, isTruncated: true};
      }
      slices.push([]);
      sliceEnd = length + SLICE_LENGTH;
    }
    slices[slices.length - 1].push(token);
    length += measureToken(token);
  }
  return {slices, length, isTruncated: false};
}

function renderTokens(tokens, environment) {
  const state = new inlineParser.core.State('', inlineParser, environment);
  state.tokens = tokens;
  inlineParser.core.process(state);
  return inlineParser.renderer.render(
    state.tokens,
    inlineParser.options,
    environment,
  );
}

// Parsing the HTML again closes every element that a sheet leaves open.
async function buildTree(slices, environment, task) {
  const handler = new DepthLimitedHandler();
  const htmlParser = new Parser(handler);
  await task.visitItems(slices, tokens =>
    htmlParser.write(
      removeIllegalCharacters(renderTokens(tokens, environment)),
    ),
  );
  htmlParser.end();
  return handler.root;
}

// Renders `text`, or about its first `maxLength` characters, as a sanitized tree.
// Resolves to {root, noteElements, length, isTruncated}; `noteElements` maps each
// footnote label to an <li>.
export async function renderSheet({text, maxLength = Infinity, task}) {
  const environment = {};
  const {bodyTokens, noteTokensByLabel} = separateNotes(
    blockParser.parse(normalizeSourceText(text), environment),
  );
  const {slices, length, isTruncated} = splitTokens(bodyTokens, maxLength);
  const root = await buildTree(slices, environment, task);

  const noteElements = new Map();
  for (const [label, tokens] of noteTokensByLabel) {
    const noteRoot = await buildTree(
      [tokens],
      environment,
      task.createSubtask(1, 1),
    );
    noteElements.set(label, createElement('li', {}, [...noteRoot.children]));
  }
  return {root, noteElements, length, isTruncated};
}
