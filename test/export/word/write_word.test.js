import {
  exportWord,
  findXmlElements,
  getWordText,
  getXmlValues,
} from '../support/exports';
import {createJpegHeader, createPng} from '../support/image_files';
import {SAMPLE_FILES, SAMPLE_SHEET} from '../support/sample_sheet';

const EMUS_PER_PIXEL = 9525;

// The sequences of ECMA-376's schema, limited to the elements in use.
const CHILD_ORDERS = {
  'w:pPr':
    'pStyle keepNext keepLines pageBreakBefore widowControl numPr pBdr shd bidi spacing ind contextualSpacing jc outlineLvl',
  'w:rPr':
    'rStyle rFonts b bCs i iCs caps strike color spacing sz szCs highlight u vertAlign rtl',
  'w:pBdr': 'top left bottom right',
  'w:tcPr': 'tcW tcBorders shd',
  'w:tcBorders': 'top left bottom right',
  'w:tblPr': 'tblW tblInd tblLayout tblCellMar',
  'w:sectPr': 'headerReference footerReference pgSz pgMar',
};

function parseXmlParts({entries, parsePart}) {
  return Object.keys(entries)
    .filter(name => /^word\/\w+\.xml$/.test(name))
    .map(name => ({name, root: parsePart(name)}));
}

async function getImageSize(text, bytes) {
  const {body} = await exportWord(text, {files: {p: bytes}});
  return ['cx', 'cy'].map(name =>
    Math.round(getXmlValues(body, 'wp:extent', name)[0] / EMUS_PER_PIXEL),
  );
}

describe('the package', () => {
  it('declares a content type for every part', async () => {
    const {entries, parsePart} = await exportWord(SAMPLE_SHEET, {
      files: SAMPLE_FILES,
    });
    const partNames = Object.keys(entries).filter(
      name => !/\.rels$|^\[/.test(name),
    );

    expect(
      getXmlValues(
        parsePart('[Content_Types].xml'),
        'Override',
        'PartName',
      ).sort(),
    ).toEqual(partNames.map(name => `/${name}`).sort());
  });

  describe.each(['document', 'footnotes'])('%s.xml', name => {
    let word;

    // The target of the relationship that the first `tagName` element refers to.
    function getTarget(tagName, attributeName) {
      const [id] = getXmlValues(
        word.parsePart(`word/${name}.xml`),
        tagName,
        attributeName,
      );
      return findXmlElements(
        word.parsePart(`word/_rels/${name}.xml.rels`),
        'Relationship',
      )
        .find(element => element.getAttribute('Id') === id)
        .getAttribute('Target');
    }

    beforeAll(async () => {
      word = await exportWord(
        '[a](https://a.example) ![](p)[^1]\n\n[^1]: [a](https://a.example) ![](p)',
        {files: {p: createPng(1, 1)}},
      );
    });

    it('has a relationship for its link', () => {
      expect(getTarget('w:hyperlink', 'r:id')).toBe('https://a.example');
    });

    it('has a relationship for its image', () => {
      expect(word.entries[`word/${getTarget('a:blip', 'r:embed')}`]).toEqual(
        createPng(1, 1),
      );
    });
  });

  it.each(['report', 'technical', 'manuscript'])(
    'orders properties as the schema does in %s',
    async styleId => {
      const parts = parseXmlParts(
        await exportWord(SAMPLE_SHEET, {files: SAMPLE_FILES, styleId}),
      );

      for (const [tagName, order] of Object.entries(CHILD_ORDERS)) {
        for (const element of parts.flatMap(({root}) =>
          findXmlElements(root, tagName),
        )) {
          const names = Array.from(element.childNodes).map(
            child => child.localName,
          );
          expect(names).toEqual(
            order.split(' ').filter(name => names.includes(name)),
          );
        }
      }
    },
  );

  it('defines every style that it uses', async () => {
    const word = await exportWord(SAMPLE_SHEET, {files: SAMPLE_FILES});
    const usedIds = parseXmlParts(word).flatMap(({root}) => [
      ...getXmlValues(root, 'w:pStyle'),
      ...getXmlValues(root, 'w:rStyle'),
    ]);

    expect(
      getXmlValues(word.parsePart('word/styles.xml'), 'w:style', 'w:styleId'),
    ).toEqual(expect.arrayContaining(usedIds));
  });

  it('drops only the characters that XML forbids', async () => {
    const {body} = await exportWord('a\x01\uffff & \\<b> ]]> 😀');

    expect(getWordText(body)).toBe('a & <b> ]]> 😀');
  });

  it('numbers the pages', async () => {
    const {parsePart} = await exportWord('a');

    expect(
      findXmlElements(parsePart('word/footer.xml'), 'w:instrText')[0]
        .textContent,
    ).toBe(' PAGE ');
  });
});

describe('paragraphs', () => {
  it('uses a named style for each kind of block', async () => {
    const {body} = await exportWord(
      '# a\n\nb\n\nc\n\n###### d\n\n> e\n\n    f\n\n---',
    );

    expect(getXmlValues(body, 'w:pStyle')).toEqual([
      'Heading1',
      'FirstParagraph',
      'BodyText',
      'Heading6',
      'Quote',
      'SourceCode',
      'SceneBreak',
    ]);
  });

  it.each([
    ['**a**', 'w:b'],
    ['*a*', 'w:i'],
    ['~~a~~', 'w:strike'],
    ['==a==', 'w:highlight'],
    ['`a`', 'w:rStyle'],
  ])('formats only the run of %s with %s', async (text, tagName) => {
    const {body} = await exportWord(`x ${text} y`);
    const runs = findXmlElements(body, 'w:r').filter(
      run => findXmlElements(run, tagName).length > 0,
    );

    expect(runs.map(getWordText)).toEqual(['a']);
  });

  it('joins soft line breaks with one space', async () => {
    expect(getWordText((await exportWord('a\n*b* \n c')).body)).toBe('a b c');
  });

  it('keeps the white space of code', async () => {
    const {body} = await exportWord('```\na  b\n\n\tc\n```');

    expect(
      findXmlElements(body, 'w:r').map(
        run => run.lastChild.textContent || run.lastChild.tagName,
      ),
    ).toEqual(['a  b', 'w:br', 'w:br', 'w:tab', 'c']);
  });

  it('sets a Hebrew paragraph right to left', async () => {
    const {paragraphs} = await exportWord('שלום\n\nHello');

    expect(
      paragraphs.map(paragraph => findXmlElements(paragraph, 'w:bidi').length),
    ).toEqual([1, 0]);
  });
});

describe('lists', () => {
  it('nests by level', async () => {
    expect(
      getXmlValues(
        (await exportWord('- a\n  1. b\n     - c\n- d')).body,
        'w:ilvl',
      ),
    ).toEqual(['0', '1', '2', '0']);
  });

  it('restarts each numbered list at its own start', async () => {
    const {body, parsePart} = await exportWord('1. a\n2. b\n\nText\n\n7. c');
    const instances = findXmlElements(parsePart('word/numbering.xml'), 'w:num');
    const getStart = id =>
      getXmlValues(
        instances.find(element => element.getAttribute('w:numId') === id),
        'w:startOverride',
      )[0];

    expect(getXmlValues(body, 'w:numId').map(getStart)).toEqual([
      '1',
      '1',
      '7',
    ]);
  });

  it('numbers an item once, however many paragraphs it has', async () => {
    const {paragraphs} = await exportWord('1. a\n\n   b\n2.');

    expect(
      paragraphs.map(paragraph => findXmlElements(paragraph, 'w:numPr').length),
    ).toEqual([1, 0, 1]);
  });

  it('marks tasks with checkboxes instead of bullets', async () => {
    const {body, parsePart} = await exportWord('- [ ] a\n- [x] b');
    const definitions = findXmlElements(
      parsePart('word/numbering.xml'),
      'w:abstractNum',
    );

    expect(
      getXmlValues(body, 'w:numId').map(
        id => getXmlValues(definitions[id - 1], 'w:lvlText')[0],
      ),
    ).toEqual(['☐', '☒']);
  });

  it('keeps the box of a numbered task as text', async () => {
    expect(getWordText((await exportWord('1. [x] a')).body)).toBe('☒ a');
  });
});

describe('tables', () => {
  it('aligns each column', async () => {
    const {body} = await exportWord('|a|b|c|\n|:-|:-:|-:|');

    expect(getXmlValues(body, 'w:jc')).toEqual(['left', 'center', 'right']);
  });

  it('gives an empty cell a paragraph', async () => {
    const {body} = await exportWord('|a|b|\n|-|-|\n|c|');

    expect(
      findXmlElements(body, 'w:tc').map(cell => cell.lastChild.tagName),
    ).toEqual(['w:p', 'w:p', 'w:p', 'w:p']);
  });

  it('writes the cells of a table with 64 columns as paragraphs', async () => {
    const {body} = await exportWord(`${'|a'.repeat(64)}|\n${'|-'.repeat(64)}|`);

    expect(
      findXmlElements(body, 'w:p').map(
        paragraph => paragraph.parentNode.tagName,
      ),
    ).toEqual(Array(64).fill('w:body'));
  });

  it('follows each table with a paragraph', async () => {
    const {body} = await exportWord('|a|\n|-|\n\n|b|\n|-|');

    expect(
      findXmlElements(body, 'w:tbl').map(table => table.nextSibling.tagName),
    ).toEqual(['w:p', 'w:p']);
  });
});

describe('images', () => {
  it.each([
    ['its natural size', '![](p)', createPng(80, 40), [80, 40]],
    [
      'its set width',
      '<img src="p" width="300">',
      createPng(80, 40),
      [300, 150],
    ],
    [
      'a fractional width',
      '<img src="p" width="299.6">',
      createPng(80, 40),
      [300, 150],
    ],
    ['the text width', '![](p)', createPng(2000, 100), [602, 30]],
    ['the page height', '![](p)', createPng(100, 2000), [40, 791]],
  ])('fits an image to %s', async (description, text, bytes, expectedSize) => {
    expect(await getImageSize(text, bytes)).toEqual(expectedSize);
  });

  it('rotates an image by its EXIF orientation', async () => {
    const {body} = await exportWord('![](p)', {
      files: {p: createJpegHeader(6)},
    });

    expect(getXmlValues(body, 'a:xfrm', 'rot')).toEqual(['5400000']);
  });

  it('keeps the description', async () => {
    const {body} = await exportWord('![A "cat"](p)', {
      files: {p: createPng(1, 1)},
    });

    expect(getXmlValues(body, 'wp:docPr', 'descr')).toEqual(['A "cat"']);
  });
});
