import {launchChromium} from '../support/chromium';
import {runExport} from './support/exports';
import {createPng} from './support/image_files';
import {printPdf} from './support/pdf_printer';
import {readPdfPages} from './support/pdf_reader';

function createSequence(count, createItem) {
  return Array.from({length: count}, (_, index) => createItem(index + 1));
}

async function printPages(text, options) {
  return readPdfPages(
    await printPdf(await runExport(text, {formatId: 'pdf', ...options})),
  );
}

describe('40 paragraphs, a tall image and 120 lines of code', () => {
  const codeLines = createSequence(120, number => `line_${number};`);
  let pages;

  beforeAll(async () => {
    const text = [
      ...createSequence(40, number => `Paragraph ${number}.`),
      '![](tall.png)',
      `\`\`\`\n${codeLines.join('\n')}\n\`\`\``,
    ].join('\n\n');
    pages = await printPages(text, {files: {'tall.png': createPng(100, 3000)}});
  });

  it('keeps the image whole on one page', () => {
    expect(pages.flatMap(page => page.images)).toEqual([
      {width: 100, height: 3000},
    ]);
  });

  it('continues the code across pages', () => {
    const linesByPage = pages
      .map(page => page.text.match(/line_\d+;/g))
      .filter(Boolean);

    expect(linesByPage.length).toBeGreaterThan(1);
    expect(linesByPage.flat()).toEqual(codeLines);
  });
});

it('ends no page with a heading', async () => {
  const sections = createSequence(
    60,
    number => `## Heading\n\n${'Body text. '.repeat(1 + ((number * 7) % 23))}`,
  );

  const pages = await printPages(sections.join('\n\n'));

  expect(pages.map(page => page.text.match(/Heading|Body/g).pop())).toEqual(
    pages.map(() => 'Body'),
  );
});

describe('two chapters of a Book on Letter paper', () => {
  let pages;

  beforeAll(async () => {
    pages = await printPages('# One\n\na\n\n# Two\n\nb', {
      styleId: 'book',
      paperSize: 'letter',
    });
  });

  it('start a page each', () => {
    expect(pages.map(page => page.text.match(/One|Two/g))).toEqual([
      ['One'],
      ['Two'],
    ]);
  });

  it('have pages of 612 by 792 points', () => {
    expect(pages).toMatchObject([
      {width: 612, height: 792},
      {width: 612, height: 792},
    ]);
  });
});

it('has no horizontal overflow', async () => {
  const word = 'w'.repeat(300);
  const text = `# ${word}\n\n${word}\n\n    ${word}\n\n${`|${word}`.repeat(
    12,
  )}|\n${'|-'.repeat(12)}|\n\n<img src="p" width="5000">`;
  const {html} = await runExport(text, {
    formatId: 'pdf',
    files: {p: createPng(9, 3)},
  });
  const browser = await launchChromium();
  try {
    const page = await browser.newPage({viewport: {width: 600, height: 800}});
    await page.setContent(html);

    expect(
      await page.evaluate(() => document.documentElement.scrollWidth),
    ).toBe(600);
  } finally {
    await browser.close();
  }
});
