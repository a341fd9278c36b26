import {isInLinkText} from './link_text';
import {matchFrom} from './scanning';

// Combining marks and zero-width joiners are parts of words in many scripts. A
// mark directly after `#` forms the keycap emoji instead.
const TAG_PATTERN = /#[\p{L}\p{N}_/-](?:[\p{L}\p{M}\p{N}_/-]|\u200c|\u200d)*/uy;
const NUMBER_SIGN = 35;

// Drops empty segments: `a//b/` is `a/b`.
export function normalizeTagName(name) {
  return name.split('/').filter(Boolean).join('/');
}

// The tag whose `#` is at `index` as {name, length}, or null.
export function matchTag(text, index) {
  if (index > 0 && !/\s/.test(text[index - 1])) {
    return null;
  }
  const source = matchFrom(TAG_PATTERN, text, index)?.[0] ?? '';
  const name = normalizeTagName(source.slice(1));
  return name === '' ? null : {name, length: source.length};
}

export function isValidTagName(name) {
  return matchTag(`#${name}`, 0)?.name === name;
}

function tokenizeTag(state, isSilent) {
  if (state.src.charCodeAt(state.pos) !== NUMBER_SIGN || state.linkLevel > 0) {
    return false;
  }
  const tag = matchTag(state.src, state.pos);
  if (!tag) {
    return false;
  }
  if (!isSilent) {
    const token = state.push('tag', '', 0);
    token.content = state.src.slice(state.pos, state.pos + tag.length);
    token.meta = {name: tag.name};
  }
  state.pos += tag.length;
  return true;
}

export function installTags(markdownIt) {
  markdownIt.inline.ruler.before('link', 'tag', tokenizeTag);
}

function parseTagNode(context, characterCode, from) {
  const index = from - context.offset;
  const tag = characterCode === NUMBER_SIGN && matchTag(context.text, index);
  if (!tag || isInLinkText(context, index)) {
    return -1;
  }
  return context.addElement(context.elt('Tag', from, from + tag.length));
}

export const TAG_EXTENSION = {
  defineNodes: ['Tag'],
  parseInline: [{name: 'Tag', parse: parseTagNode}],
};
