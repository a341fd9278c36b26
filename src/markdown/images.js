import {Parser} from 'htmlparser2';
import {getParentPath, resolveRelativePath} from '../utils/paths';
import {decodeUrlPart, encodeUrlPath, isAbsoluteUrl, splitUrl} from './urls';

const DATA_URL_PREFIX_PATTERN = /^data:(image\/[\w.+-]+)(?:;[^;,]+)*;base64,/i;
const REMOTE_URL_PATTERN = /^(?:https?:|ftp:|\/\/)/i;
const PIXEL_WIDTH_PATTERN = /^\s*(\d+(?:\.\d+)?)(?:px)?\s*$/;
const ATTRIBUTE_PREFIX_PATTERN = /^[^=]*=\s*["']?/;

// The pixels of a `width` attribute, or null for another unit.
export function parseImageWidth(value = '') {
  return Math.round(Number(PIXEL_WIDTH_PATTERN.exec(value)?.[1])) || null;
}

// Each `<img>` of `html` that has a source, outside comments. html[from, to) is
// the tag and html[sourceFrom, sourceTo) the value of `src` without quotes.
// `width` is in pixels, or null.
export function findImageTags(html) {
  const imageTags = [];
  let tagFrom = 0;
  let sourceRange = null;
  const parser = new Parser({
    onopentagname() {
      tagFrom = parser.startIndex;
      sourceRange = null;
    },
    onattribute(name, value, quote) {
      if (name === 'src' && value !== '' && !sourceRange) {
        const {startIndex, endIndex} = parser;
        const attributeText = html.slice(startIndex, endIndex);
        const [prefix] = ATTRIBUTE_PREFIX_PATTERN.exec(attributeText);
        sourceRange = {
          sourceFrom: startIndex + prefix.length,
          sourceTo: quote ? endIndex - 1 : endIndex,
        };
      }
    },
    onopentag(name, {src: source, alt = '', width}) {
      if (name === 'img' && source) {
        imageTags.push({
          source,
          alt,
          width: parseImageWidth(width),
          from: tagFrom,
          to: parser.endIndex + 1,
          ...sourceRange,
        });
      }
    },
  });
  parser.end(html);
  return imageTags;
}

// A pipe would end a table cell, and a line break could end the block.
function escapeAttribute(value) {
  return value
    .replace(/&/g, '&amp;')
    .replace(/"/g, '&quot;')
    .replace(/[<>|\n]/g, character => `&#${character.charCodeAt(0)};`);
}

// `source` is a URL, written as given.
export function formatImageTag({source, alt, width}) {
  const attributes = [
    `src="${escapeAttribute(source)}"`,
    `alt="${escapeAttribute(alt ?? '')}"`,
    ...(width ? [`width="${Math.round(width)}"`] : []),
  ];
  return `<img ${attributes.join(' ')}>`;
}

export function escapeLinkText(text) {
  return text.replace(/[\\[\]`<|]/g, '\\$&').replace(/\s+/g, ' ');
}

export function formatImageLink({alt, relativePath}) {
  return `![${escapeLinkText(alt ?? '')}](${encodeUrlPath(relativePath)})`;
}

export function resolveImageSource(source, sheetPath) {
  const url = source.trim().replace(/^<(.*)>$/, '$1');
  const dataPrefix = DATA_URL_PREFIX_PATTERN.exec(url);
  if (dataPrefix) {
    return {
      kind: 'data',
      mimeType: dataPrefix[1].toLowerCase(),
      base64: decodeUrlPart(url.slice(dataPrefix[0].length)).replace(/\s/g, ''),
    };
  }
  if (isAbsoluteUrl(url)) {
    return {kind: REMOTE_URL_PATTERN.test(url) ? 'remote' : 'outside'};
  }
  // Windows editors separate directories with backslashes.
  const relativePath = decodeUrlPart(splitUrl(url).path).replace(/\\/g, '/');
  const path = resolveRelativePath(getParentPath(sheetPath), relativePath);
  return path === null ? {kind: 'outside'} : {kind: 'local', path};
}
