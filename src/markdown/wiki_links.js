import {matchFrom} from './scanning';

// `[[1]](url)` is a Markdown link whose text has brackets.
const WIKI_LINK_PATTERN = /(!?\[\[)([^[\]\n]+)\]\](?!\()/y;
// In a table row, a pipe before a space separates the cells `[[` and `]]`.
export const LABELED_WIKI_LINK_PATTERN = /\[\[[^[\]|\n]*\|(?! )[^[\]|\n]*\]\]/;
// In a table the separator is escaped.
const LABEL_SEPARATOR_PATTERN = /\\?\|/;
const IMAGE_EXTENSION_PATTERN =
  /\.(avif|bmp|gif|hei[cf]|jpe?g|png|svg|tiff?|webp)$/i;
const IMAGE_SIZE_PATTERN = /(?:^|\|)\s*(\d+)(?:x\d+)?$/;
const CLOSING_MARK_LENGTH = 2;
const EXCLAMATION_MARK = 33;
const LEFT_BRACKET = 91;

function splitLabel(innerText) {
  const separator = LABEL_SEPARATOR_PATTERN.exec(innerText);
  return separator
    ? [
        innerText.slice(0, separator.index),
        innerText.slice(separator.index + separator[0].length),
      ]
    : [innerText, ''];
}

// `name` is '' in a link to a heading of the same sheet.
export function parseWikiLink(innerText) {
  const [target, label] = splitLabel(innerText);
  const [name, ...headingParts] = target.split('#');
  return {
    name: name.trim(),
    heading: headingParts.join('#').trim() || null,
    label: label.trim() || null,
  };
}

export function getWikiLinkText({name, heading, label}) {
  return label ?? [name, heading].filter(Boolean).join(' › ');
}

// The pixel width in the label of `![[name.png|300]]`, or null.
export function getWikiImageWidth({label}) {
  return Number(IMAGE_SIZE_PATTERN.exec(label ?? '')?.[1]) || null;
}

// False if `name` has a character that delimits the parts of a wiki link.
export function isValidWikiName(name) {
  return !/[[\]|#]/.test(name) && name === name.trim();
}

// `![[Name]]` without an image extension is a link to that sheet.
export function matchWikiLink(text, index) {
  const match = matchFrom(WIKI_LINK_PATTERN, text, index);
  if (!match) {
    return null;
  }
  const [source, openingMark, innerText] = match;
  const parsed = parseWikiLink(innerText);
  if (parsed.name === '' && parsed.heading === null) {
    return null;
  }
  const isImage =
    openingMark === '![[' && IMAGE_EXTENSION_PATTERN.test(parsed.name);
  return {length: source.length, openingMark, innerText, parsed, isImage};
}

function isOpeningCharacter(characterCode) {
  return characterCode === LEFT_BRACKET || characterCode === EXCLAMATION_MARK;
}

function tokenizeWikiLink(state, isSilent) {
  const match =
    isOpeningCharacter(state.src.charCodeAt(state.pos)) &&
    matchWikiLink(state.src, state.pos);
  if (!match || state.pos + match.length > state.posMax) {
    return false;
  }
  if (!isSilent) {
    const {parsed, isImage} = match;
    const token = state.push(isImage ? 'wiki_image' : 'wiki_link', '', 0);
    token.content = isImage ? '' : getWikiLinkText(parsed);
    token.meta = isImage
      ? {source: parsed.name, width: getWikiImageWidth(parsed)}
      : parsed;
  }
  state.pos += match.length;
  return true;
}

export function installWikiLinks(markdownIt) {
  markdownIt.inline.ruler.before('link', 'wiki_link', tokenizeWikiLink);
}

function parseWikiLinkNode(context, characterCode, from) {
  const match =
    isOpeningCharacter(characterCode) &&
    matchWikiLink(context.text, from - context.offset);
  if (!match) {
    return -1;
  }
  const [target, label] = splitLabel(match.innerText);
  const to = from + match.length;
  const targetFrom = from + match.openingMark.length;
  const targetTo = targetFrom + target.length;
  const innerTo = to - CLOSING_MARK_LENGTH;
  // A blank label belongs to the separator, so that the target is displayed.
  const labelFrom = label.trim() === '' ? innerTo : innerTo - label.length;
  const children = [
    context.elt('WikiLinkMark', from, targetFrom),
    context.elt('WikiLinkTarget', targetFrom, targetTo),
    context.elt('WikiLinkMark', targetTo, labelFrom),
    context.elt('WikiLinkLabel', labelFrom, innerTo),
    context.elt('WikiLinkMark', innerTo, to),
  ].filter(child => child.from < child.to);
  const type = match.isImage ? 'WikiImage' : 'WikiLink';
  return context.addElement(context.elt(type, from, to, children));
}

export const WIKI_LINK_EXTENSION = {
  defineNodes: [
    'WikiLink',
    'WikiImage',
    'WikiLinkMark',
    'WikiLinkTarget',
    'WikiLinkLabel',
  ],
  parseInline: [{name: 'WikiLink', parse: parseWikiLinkNode, before: 'Link'}],
};
