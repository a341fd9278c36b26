import {EXPORT_STYLES} from '../../../src/export/styles/export_styles';
import {
  exportRtf,
  exportWord,
  findXmlElements,
  getXmlValues,
  runExport,
} from '../support/exports';

const CHAPTERS = '# A\n\na\n\n# B\n\nb';

async function findWordStyle(styleId, wordStyleId) {
  const {parsePart} = await exportWord('a', {styleId});
  return findXmlElements(parsePart('word/styles.xml'), 'w:style').find(
    element => element.getAttribute('w:styleId') === wordStyleId,
  );
}

it('offers the eight styles in order', () => {
  expect(Object.values(EXPORT_STYLES).map(style => style.label)).toEqual([
    'Clean',
    'Classic',
    'Modern',
    'Book',
    'Report',
    'Academic',
    'Technical',
    'Manuscript',
  ]);
});

describe('Manuscript', () => {
  it('is 12 pt Courier, double-spaced, with half-inch indents in Word', async () => {
    const style = await findWordStyle('manuscript', 'BodyText');

    expect([
      getXmlValues(style, 'w:rFonts', 'w:ascii'),
      getXmlValues(style, 'w:sz'),
      getXmlValues(style, 'w:spacing', 'w:line'),
      getXmlValues(style, 'w:ind', 'w:firstLine'),
    ]).toEqual([['Courier New'], ['24'], ['480'], ['720']]);
  });

  it('has one-inch margins on Letter paper in RTF', async () => {
    expect(
      await exportRtf('a', {styleId: 'manuscript', paperSize: 'letter'}),
    ).toContain(
      '\\paperw12240\\paperh15840\\margl1440\\margr1440\\margt1440\\margb1440',
    );
  });

  it('gives the PDF engine the same page', async () => {
    const {page} = await runExport('a', {
      formatId: 'pdf',
      styleId: 'manuscript',
      paperSize: 'letter',
    });

    expect(page).toEqual({
      width: 612,
      height: 792,
      margins: {top: 72, right: 72, bottom: 72, left: 72},
    });
  });
});

describe('Book', () => {
  it('justifies body text in Word', async () => {
    expect(
      getXmlValues(await findWordStyle('book', 'BodyText'), 'w:jc'),
    ).toEqual(['both']);
  });
});

describe.each([
  ['book', 1],
  ['clean', 0],
])('two chapters with styleId=%s', (styleId, expectedCount) => {
  it(`have ${expectedCount} page breaks in Word`, async () => {
    const {body} = await exportWord(CHAPTERS, {styleId});

    expect(findXmlElements(body, 'w:pageBreakBefore')).toHaveLength(
      expectedCount,
    );
  });

  it(`have ${expectedCount} page breaks in RTF`, async () => {
    const rtf = await exportRtf(CHAPTERS, {styleId});

    expect(rtf.match(/\\pagebb/g) ?? []).toHaveLength(expectedCount);
  });
});
