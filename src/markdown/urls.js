const ABSOLUTE_URL_PATTERN = /^(?:[a-z][a-z\d+.-]*:|\/\/)/i;
// Non-ASCII letters are legal in a Markdown destination and stay readable.
const RESERVED_CHARACTER_PATTERN = /[\s"#%&'():<>?[\\\]^`{|}]/g;

export function isAbsoluteUrl(url) {
  return ABSOLUTE_URL_PATTERN.test(url);
}

// Splits off `suffix`, the query and the fragment with their delimiters.
export function splitUrl(url) {
  const suffixIndex = url.search(/[?#]|$/);
  return {path: url.slice(0, suffixIndex), suffix: url.slice(suffixIndex)};
}

// A sequence that is not percent-encoded UTF-8, as in `100%`, is literal text.
export function decodeUrlPart(text) {
  return text.replace(/(?:%[\da-f]{2})+/gi, sequence => {
    try {
      return decodeURIComponent(sequence);
    } catch (error) {
      if (error instanceof URIError) {
        return sequence;
      }
      throw error;
    }
  });
}

function encodeCharacter(character) {
  // encodeURIComponent leaves these three unchanged.
  return "'()".includes(character)
    ? `%${character.charCodeAt(0).toString(16)}`
    : encodeURIComponent(character);
}

export function encodeUrlPath(path) {
  return path.replace(RESERVED_CHARACTER_PATTERN, encodeCharacter);
}

// The URL that the source text of a link destination denotes.
export function parseDestination(sourceText) {
  return sourceText
    .replace(/^<(.*)>$/, '$1')
    .replace(/\\([!-/:-@[-`{-~])/g, '$1')
    .replace(/&amp;/g, '&');
}
