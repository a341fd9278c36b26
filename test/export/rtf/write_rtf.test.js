import {escapeRtf} from '../../../src/export/rtf/formatting';
import {exportRtf} from '../support/exports';
import {createPng} from '../support/image_files';

it.each([
  ['{a\\b}', '\\{a\\\\b\\}'],
  ['é', "\\u233\\'3f"],
  ['猫', "\\u29483\\'3f"],
  ['한', "\\u-10916\\'3f"],
  ['😀', "\\u-10179\\'3f\\u-8704\\'3f"],
  ['a\x01', 'a'],
])('escapes %j', (text, expectedRtf) => {
  expect(escapeRtf(text)).toBe(expectedRtf);
});

it('escapes the title', async () => {
  expect(await exportRtf('a', {title: '}\\par'})).toContain(
    '{\\title \\}\\\\par}',
  );
});

it('writes a link as a field', async () => {
  expect(await exportRtf('[a](https://example.org)')).toContain(
    '{\\*\\fldinst{HYPERLINK "https://example.org"}}',
  );
});

it('keeps a URL from ending its field argument', async () => {
  expect(
    await exportRtf("<a href='https://example.org/\" \\o {x}'>a</a>"),
  ).toContain('HYPERLINK "https://example.org/%22%20%5Co%20%7Bx%7D"');
});

it('embeds an image at its set width and true aspect ratio', async () => {
  const png = createPng(80, 40);

  expect(
    await exportRtf('<img src="p" width="200">', {files: {p: png}}),
  ).toContain(
    `\\pngblip\\picw80\\pich40\\picwgoal3000\\pichgoal1500\n${Buffer.from(
      png,
    ).toString('hex')}}`,
  );
});

it('gives list markers as text for readers without lists', async () => {
  const matches = (await exportRtf('7. a\n8. b')).matchAll(
    /\\listtext (.*?)\\tab/g,
  );

  expect([...matches].map(match => match[1])).toEqual(['7.', '8.']);
});

it('aligns table cells', async () => {
  const matches = (await exportRtf('|a|b|\n|:-:|-:|')).matchAll(
    /\\intbl\\s\d+(\\q\w)/g,
  );

  expect([...matches].map(match => match[1])).toEqual(['\\qc', '\\qr']);
});
