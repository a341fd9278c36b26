// XML 1.0 cannot hold these control characters and noncharacters, and a PDF shows
// them as boxes. A lone surrogate needs no filter: UTF-8 encoding replaces it.
// eslint-disable-next-line no-control-regex
const ILLEGAL_CHARACTER_PATTERN = /[\x00-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]/g;

// A vertical tab or form feed separates words, and leaves a space.
export function removeIllegalCharacters(text) {
  return text.replace(ILLEGAL_CHARACTER_PATTERN, character =>
    /\s/.test(character) ? ' ' : '',
  );
}
