import {FilterXSS} from 'xss';

const TAGS_WITHOUT_ATTRIBUTES = `
  abbr b big blockquote br caption center cite code dd del details dfn dl dt em
  figcaption figure font hr i ins kbd li mark pre q s samp section small span
  strike strong sub summary sup table tbody tfoot thead tr tt u ul var wbr
`;
const ALIGNABLE_TAGS = 'div h1 h2 h3 h4 h5 h6 p';
const CELL_ATTRIBUTES = ['align', 'colspan', 'rowspan'];

function createAllowListEntries(tagNames, attributeNames) {
  return tagNames
    .trim()
    .split(/\s+/)
    .map(tagName => [tagName, attributeNames]);
}

// No class, id, style or data attribute is allowed, so a sheet cannot imitate
// the markup that the renderer adds for footnotes, tasks and images.
const FILTER_OPTIONS = {
  allowList: Object.fromEntries([
    ...createAllowListEntries(TAGS_WITHOUT_ATTRIBUTES, []),
    ...createAllowListEntries(ALIGNABLE_TAGS, ['align']),
    ['a', ['href', 'title']],
    ['img', ['src', 'alt', 'title', 'width']],
    ['ol', ['start']],
    ['td', CELL_ATTRIBUTES],
    ['th', CELL_ATTRIBUTES],
  ]),
  // The library's default empties relative URLs. links.js and images.js check
  // every href and src afterwards, those from Markdown syntax included.
  safeAttrValue: (tagName, attributeName, value) =>
    value.replace(/"/g, '&quot;'),
};
const inlineFilter = new FilterXSS(FILTER_OPTIONS);
const blockFilter = new FilterXSS({
  ...FILTER_OPTIONS,
  stripIgnoreTagBody: ['script', 'style'],
});

// A tag outside the allow list becomes visible text, so `Vec<T>` loses nothing.
export function sanitizeInlineHtml(html) {
  return inlineFilter.process(html);
}

// Also drops scripts and style sheets, which are not prose. `blockFilter` would
// replace the tag of an unclosed one with "[removed]".
export function sanitizeBlockHtml(html) {
  const filter = /<\/(?:script|style)\b/i.test(html)
    ? blockFilter
    : inlineFilter;
  return filter.process(html);
}
