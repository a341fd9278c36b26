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

// Returns a function from a text to the headings that have the same key.
function createHeadingLookup(headings, getKey) {
  const headingsByKey = new Map();
  for (const heading of headings) {
    const key = getKey(heading.text);
    if (!headingsByKey.has(key)) {
      headingsByKey.set(key, []);
    }
    headingsByKey.get(key).push(heading);
  }
  headingsByKey.delete('');
  return text => headingsByKey.get(getKey(text)) ?? [];
}

// Returns a function that finds the element of `headings`, or null, for a heading's
// text or its anchor: `the-plan`, and `the-plan-1` for the second of that name.
export function createHeadingFinder(headings) {
  const listByText = createHeadingLookup(headings, getComparisonKey);
  const listBySlug = createHeadingLookup(headings, getSlug);
  const listByLetters = createHeadingLookup(headings, getLetterKey);

  return function findByText(text) {
    const [, baseSlug = '', repeatIndex] = /^(.*)-(\d+)$/.exec(text) ?? [];
    return (
      listByText(text)[0] ??
      listBySlug(text)[0] ??
      listBySlug(baseSlug)[repeatIndex] ??
      listByLetters(text)[0] ??
      null
    );
  };
}

// Also accepts a `Parent#Child` path. A `^id` names a block, which is no heading.
export function findHeading(headings, headingText) {
  if (!headingText || headingText.startsWith('^')) {
    return null;
  }
  const heading = createHeadingFinder(headings)(headingText);
  const separatorIndex = headingText.indexOf('#');
  if (heading || separatorIndex < 0) {
    return heading;
  }
  const parent = findHeading(headings, headingText.slice(0, separatorIndex));
  return findHeading(
    headings.slice(headings.indexOf(parent) + 1),
    headingText.slice(separatorIndex + 1),
  );
}
