import {DOMParser} from '@xmldom/xmldom';
import {
  findXmlElements,
  getXmlValues,
  runExport,
} from '../export/support/exports';
import {SAMPLE_FILES, SAMPLE_SHEET} from '../export/support/sample_sheet';
import {createReaders} from './programs';

const readers = createReaders();

afterAll(readers.removeDirectory);

describe.each([
  ['word', 'sample_word.docx'],
  ['rtf', 'sample_rtf.rtf'],
])('formatId=%s', (formatId, fileName) => {
  beforeAll(async () => {
    const {bytes} = await runExport(`${SAMPLE_SHEET}\nAstral 😀𝄞.`, {
      formatId,
      styleId: 'report',
      files: SAMPLE_FILES,
    });
    readers.writeFile(fileName, bytes);
  });

  describe('in LibreOffice', () => {
    let body;

    function getTexts(tagName) {
      return findXmlElements(body, tagName).map(element =>
        element.textContent.trim(),
      );
    }

    beforeAll(() => {
      const xml = readers.readWithLibreOffice(fileName);
      [body] = findXmlElements(
        new DOMParser().parseFromString(xml, 'text/xml'),
        'office:text',
      );
    });

    it.each([
      'She wrote Zurich Zürich, 東京, {braces} and a\\b.',
      'Astral 😀𝄞.',
      'const tide = getTide(port);',
    ])('has the paragraph %s', text => {
      expect(getTexts('text:p')).toContain(text);
    });

    it('has no front matter or comment', () => {
      expect(body.textContent).not.toContain('secret');
    });

    it('has real headings', () => {
      expect(getTexts('text:h')).toEqual([
        'The Lighthouse Road',
        'The Second Night',
      ]);
    });

    it('has real footnotes', () => {
      expect(getTexts('text:note-body')).toEqual([
        'Her father was a pilot.',
        'Whale oil, at first.',
      ]);
    });

    it('has the link', () => {
      expect(getXmlValues(body, 'text:a', 'xlink:href')).toEqual([
        'https://example.org/chart',
      ]);
    });

    it('has the image at its true aspect ratio', () => {
      const sizes = ['svg:width', 'svg:height'].map(name =>
        parseFloat(getXmlValues(body, 'draw:frame', name)[0]),
      );

      expect(sizes[0] / sizes[1]).toBeCloseTo(2);
    });

    it('has the table', () => {
      expect(getTexts('table:table-cell')).toEqual([
        'Port',
        'Height',
        'Oslo',
        '0.7 m',
      ]);
    });
  });

  describe('in pandoc', () => {
    it.each([
      ['a heading', /^# .*The Second Night/m],
      ['bold text', /\*\*six\*\*/],
      ['Unicode text', /\*Zürich\*, 東京/],
      ['the link', /\]\(https:\/\/example\.org\/chart\)/],
      [
        'the image',
        /<img src="[^"]+\.png" style="width:2\.5in;height:1\.25in"/,
      ],
      [
        'the footnotes',
        /\[\^1\]: Her father was a pilot\.\s+\[\^2\]: Whale oil, at first\./,
      ],
      ['the nested list', /^ +1\. +Hemp\s+2\. +Manila/m],
      ['the list that starts at 5', /^5\. +Fifth\s+6\. +Sixth/m],
      ['the table', /\| Oslo +\| +0\.7 m +\|/],
    ])('has %s', (description, pattern) => {
      expect(
        readers.runProgram('pandoc', fileName, '--to=gfm', '--wrap=none'),
      ).toMatch(pattern);
    });
  });
});
