import {utf16fromStringLoose, utf16toString} from '@exodus/bytes/utf16.js';
import {
  utf8fromStringLoose,
  utf8toString,
  utf8toStringLoose,
} from '@exodus/bytes/utf8.js';
import {normalizeLineEndings, restoreLineEndings} from './line_endings';

const BOM = '\uFEFF';

// The encoders are loose so that a lone surrogate cannot block a save.
const CODECS = {
  'UTF-8': {decodeBytes: utf8toString, encodeText: utf8fromStringLoose},
  'UTF-16LE': {
    decodeBytes: bytes => utf16toString(bytes, 'uint8-le'),
    encodeText: text => utf16fromStringLoose(text, 'uint8-le'),
  },
  'UTF-16BE': {
    decodeBytes: bytes => utf16toString(bytes, 'uint8-be'),
    encodeText: text => utf16fromStringLoose(text, 'uint8-be'),
  },
};

export const NEW_SHEET_FORMAT = Object.freeze({
  encoding: 'UTF-8',
  hasBOM: false,
  lineEnding: 'LF',
  otherLineEndings: [],
});

export class InvalidText extends Error {
  name = 'InvalidText';

  constructor({bytes, encoding, reason, hasNul = false}) {
    super(`decodeSheet failed: encoding=${encoding} reason=${reason}`);
    this.bytes = bytes;
    this.encoding = encoding;
    this.hasNul = hasNul;
  }
}

function getDeclaredEncoding([firstByte, secondByte]) {
  if (firstByte === 0xff && secondByte === 0xfe) {
    return 'UTF-16LE';
  }
  return firstByte === 0xfe && secondByte === 0xff ? 'UTF-16BE' : 'UTF-8';
}

// Returns the text with LF endings and no BOM, and the `format` with which
// encodeSheet reproduces the bytes.
export function decodeSheet(bytes) {
  const encoding = getDeclaredEncoding(bytes);
  let rawText;
  try {
    rawText = CODECS[encoding].decodeBytes(bytes);
  } catch (error) {
    throw new InvalidText({bytes, encoding, reason: error.message});
  }
  // NUL marks binary data or UTF-16 without a BOM, and SQLite cuts text at it.
  if (rawText.includes('\0')) {
    throw new InvalidText({
      bytes,
      encoding,
      reason: 'text contains NUL',
      hasNul: true,
    });
  }
  const hasBOM = rawText.startsWith(BOM);
  const {text, ...endings} = normalizeLineEndings(
    hasBOM ? rawText.slice(BOM.length) : rawText,
  );
  return {text, format: {encoding, hasBOM, ...endings}};
}

// A lossy reading of bytes that decodeSheet refuses, for display only.
export function decodeForDisplay(bytes) {
  return normalizeLineEndings(utf8toStringLoose(bytes).replace(/\0/g, '')).text;
}

export function encodeSheet(text, format) {
  const prefix = format.hasBOM ? BOM : '';
  return CODECS[format.encoding].encodeText(
    prefix + restoreLineEndings(text, format),
  );
}
