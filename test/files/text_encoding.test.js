import {ChangeSet} from '@codemirror/state';
import fc from 'fast-check';
import {mapLineEndings} from '../../src/files/line_endings';
import {
  decodeForDisplay,
  decodeSheet,
  encodeSheet,
  InvalidText,
  NEW_SHEET_FORMAT,
} from '../../src/files/text_encoding';

const PROPERTY_OPTIONS = {seed: 5, numRuns: 500};

const ENCODERS = {
  'UTF-8': text => Buffer.from(text),
  'UTF-8 with a BOM': text => Buffer.from(`\uFEFF${text}`),
  'UTF-16LE': text => Buffer.from(`\uFEFF${text}`, 'utf16le'),
  'UTF-16BE': text => Buffer.from(`\uFEFF${text}`, 'utf16le').swap16(),
};

const rawTextArbitrary = fc.string({
  unit: fc.constantFrom(...'a é猫😀\n\r\u2028\uFEFF', '\r\n'),
  maxLength: 40,
});

function createBytes(content) {
  return new Uint8Array(Buffer.from(content));
}

function applyEdit(bytes, change) {
  const {text, format} = decodeSheet(bytes);
  const {from, to = from, insert = ''} = change;
  const editedText = text.slice(0, from) + insert + text.slice(to);
  const changeSet = ChangeSet.of(change, text.length);
  return {
    editedText,
    editedBytes: encodeSheet(editedText, mapLineEndings(format, changeSet)),
  };
}

describe('decodeSheet', () => {
  it.each([
    ['', '', 'LF'],
    ['a\nb', 'a\nb', 'LF'],
    ['a\r\nb\r\n', 'a\nb\n', 'CRLF'],
    ['a\rb\r', 'a\nb\n', 'CR'],
    ['a\r\nb\nc\r\n', 'a\nb\nc\n', 'CRLF'],
    ['a\r\nb\n', 'a\nb\n', 'LF'],
  ])('reads %j as %j with %s endings', (content, text, lineEnding) => {
    expect(decodeSheet(createBytes(content))).toMatchObject({
      text,
      format: {lineEnding, hasBOM: false},
    });
  });

  it.each([
    ['Latin-1', [0x6e, 0x61, 0xef, 0x76, 0x65]],
    ['a truncated UTF-8 sequence', [0x61, 0xe7, 0x8c]],
    ['UTF-16 without a BOM', [0x48, 0, 0x69, 0]],
    ['UTF-16 of an odd length', [0xff, 0xfe, 0x48]],
    ['a lone UTF-16 surrogate', [0xff, 0xfe, 0x3d, 0xd8]],
    ['UTF-32', [0xff, 0xfe, 0, 0, 0x48, 0, 0, 0]],
  ])('refuses %s', (_name, bytes) => {
    expect(() => decodeSheet(createBytes(bytes))).toThrow(InvalidText);
  });
});

describe('encodeSheet', () => {
  it.each(Object.keys(ENCODERS))('reproduces any file in %s', name => {
    fc.assert(
      fc.property(rawTextArbitrary, content => {
        const bytes = createBytes(ENCODERS[name](content));
        const {text, format} = decodeSheet(bytes);

        expect(createBytes(encodeSheet(text, format))).toEqual(bytes);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('writes bytes that read back as the edited text', () => {
    const createTextArbitrary = (...units) =>
      fc.string({unit: fc.constantFrom(...units)});
    const contentArbitrary = createTextArbitrary('a', '\n', '\r', '\r\n');
    const editArbitrary = fc.tuple(
      fc.nat(),
      fc.nat(),
      createTextArbitrary('b', '\n'),
    );
    fc.assert(
      fc.property(
        contentArbitrary,
        editArbitrary,
        (original, [start, length, insert]) => {
          const bytes = createBytes(original);
          const textLength = decodeSheet(bytes).text.length;
          const from = start % (textLength + 1);
          const to = Math.min(textLength, from + (length % 3));

          const {editedText, editedBytes} = applyEdit(bytes, {
            from,
            to,
            insert,
          });

          expect(decodeSheet(editedBytes).text).toBe(editedText);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  it.each([
    ['a new line', {from: 0, insert: 'x\n'}, 'x\r\na\r\nb\nc\r\n'],
    ['typing at the end of a line', {from: 3, insert: 'x'}, 'a\r\nbx\nc\r\n'],
    ['a deleted line', {from: 2, to: 4}, 'a\r\nc\r\n'],
  ])('keeps mixed endings around %s', (_name, change, expected) => {
    const {editedBytes} = applyEdit(createBytes('a\r\nb\nc\r\n'), change);

    expect(Buffer.from(editedBytes).toString()).toBe(expected);
  });

  it('writes a lone surrogate as U+FFFD instead of failing', () => {
    const bytes = encodeSheet('a\ud83d', NEW_SHEET_FORMAT);

    expect(decodeSheet(bytes).text).toBe('a\uFFFD');
  });
});

it('shows invalid bytes as U+FFFD', () => {
  expect(decodeForDisplay(Uint8Array.of(0x6e, 0xef, 0x76))).toBe('n\uFFFDv');
});
