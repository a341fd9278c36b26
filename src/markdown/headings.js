import {getComparisonKey} from '../utils/paths';

// The anchor that GitHub gives a heading.
function getSlug(text) {
  return getComparisonKey(text.trim())
    .replace(/[^\p{L}\p{M}\p{N}\s_-]/gu, '')
    .replace(/\s/g, '-');
}

// Other apps drop or replace punctuation when they write a link to a heading.
function getLetterKey(text) {
  return getComparisonKey(text).replace(/[^\p{L}\p{M}\p{N}]/gu, '');
}

function filterHeadings(headings, text, getKey) {
  const key = getKey(text);
  return key === '' ? [] : headings.filter(item => getKey(item.text) === key);
}

// Accepts a heading's text, its anchor (`the-plan`, and `the-plan-1` for the
// second of that name), or a `Parent#Child` path. Returns null if none matches.
export function findHeading(headings, headingText) {
  if (!headingText || headingText.startsWith('^')) {
    return null;
  }
  const [, baseSlug = '', repeatIndex] = /^(.*)-(\d+)$/.exec(headingText) ?? [];
  const heading =
    filterHeadings(headings, headingText, getComparisonKey)[0] ??
    filterHeadings(headings, headingText, getSlug)[0] ??
    filterHeadings(headings, baseSlug, getSlug)[repeatIndex] ??
    filterHeadings(headings, headingText, getLetterKey)[0];
  const separatorIndex = headingText.indexOf('#');
  if (heading || separatorIndex < 0) {
    return heading ?? null;
  }
  const parent = findHeading(headings, headingText.slice(0, separatorIndex));
  return findHeading(
    headings.slice(headings.indexOf(parent) + 1),
    headingText.slice(separatorIndex + 1),
  );
}
