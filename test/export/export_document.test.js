import fastCheck from 'fast-check';
import {buildExcerpt} from '../../src/export/export_document';
import {ExportCancelled} from '../../src/export/task';
import {
  createSource,
  exportHtmlBody,
  exportRtf,
  exportWord,
  getWordText,
  runExport,
} from './support/exports';
import {createPng} from './support/image_files';

const LONG_SHEET = 'A paragraph of a long novel.\n\n'.repeat(2000);

// Makes every step of an export outlast its time slice.
function accelerateClock() {
  let time = Date.now();
  jest.spyOn(Date, 'now').mockImplementation(() => (time += 100));
}

afterEach(() => jest.restoreAllMocks());

it.each([
  ['pdf', '/cache/My Book.pdf'],
  ['html', '/cache/My Book.html'],
  ['word', '/cache/My Book.docx'],
  ['rtf', '/cache/My Book.rtf'],
])(
  'names the %s file of an empty sheet after the title',
  async (formatId, expectedPath) => {
    expect((await runExport('', {formatId, title: 'My Book'})).filePath).toBe(
      expectedPath,
    );
  },
);

describe('a long export', () => {
  const text = 'Text.\n\n'.repeat(20);

  async function listProgressFractions() {
    const fractions = [];
    await runExport(text, {
      formatId: 'word',
      onProgress: fraction => fractions.push(fraction),
    });
    return fractions;
  }

  beforeEach(accelerateClock);

  it('reports progress that never decreases', async () => {
    const fractions = await listProgressFractions();

    expect(fractions).toEqual(
      [...fractions].sort((first, second) => first - second),
    );
  });

  it('ends with progress near 1', async () => {
    expect((await listProgressFractions()).pop()).toBeGreaterThan(0.95);
  });

  it('lets a timer run before it ends', async () => {
    const events = [];
    setTimeout(() => events.push('timer'), 0);

    await runExport(text, {formatId: 'rtf'});
    events.push('export');

    expect(events).toEqual(['timer', 'export']);
  });

  it('stops at the first step after a cancellation', async () => {
    const controller = new AbortController();
    const onProgress = jest.fn(() => controller.abort());

    await expect(
      runExport(text, {
        formatId: 'word',
        signal: controller.signal,
        onProgress,
      }),
    ).rejects.toThrow(ExportCancelled);
    expect(onProgress).toHaveBeenCalledTimes(1);
  });
});

describe('buildExcerpt', () => {
  it('renders only the opening of a long sheet', async () => {
    const excerpt = await buildExcerpt({
      source: createSource(`${LONG_SHEET}The end.`),
      formatId: 'pdf',
    });

    expect(excerpt.isTruncated).toBe(true);
    expect(excerpt.html).not.toContain('The end.');
  });

  it('finds a note defined past the opening', async () => {
    const source = createSource(`a[^1]\n\n${LONG_SHEET}[^1]: The note.`);

    expect((await buildExcerpt({source, formatId: 'pdf'})).html).toContain(
      'The note.',
    );
  });

  it('does not read the sheets past the opening', async () => {
    const source = createSource({'A.md': LONG_SHEET, 'B.md': 'b'});
    const readText = jest.spyOn(source.sheets[1], 'readText');

    await buildExcerpt({source, formatId: 'pdf'});

    expect(readText).not.toHaveBeenCalled();
  });

  it('reports a sheet of only comments as empty', async () => {
    expect(
      (await buildExcerpt({source: createSource('%%a%%'), formatId: 'pdf'}))
        .isEmpty,
    ).toBe(true);
  });
});

describe('any mix of Markdown and unbalanced HTML', () => {
  const fragments = [
    ...[
      '\n',
      '\n\n',
      ' ',
      '# ',
      '- ',
      '1. ',
      '> ',
      '- [x] ',
      '**',
      '`',
      '{',
      '|',
      '\n|-|\n',
      '\n---\n',
    ],
    ...[
      '![](p)',
      '![](missing)',
      '<img src="p">',
      '[^n]',
      '<a href="https://a.example">',
      '<br>',
      '<hr>',
    ],
    ...'table tr td th caption ul ol li p div pre b h2 blockquote'
      .split(' ')
      .flatMap(tag => [`<${tag}>`, `</${tag}>`]),
  ];
  const sheetArbitrary = fastCheck
    .array(fastCheck.constantFrom(...fragments), {maxLength: 30, size: 'max'})
    .map(parts => `Q\n\n${parts.join(' Q')}\n\n[^n]: note`);
  const options = {files: {p: createPng(1, 1)}};
  const countMarkers = text => text.split('Q').length - 1;

  it('has the same text in HTML, Word and RTF', () =>
    fastCheck.assert(
      fastCheck.asyncProperty(sheetArbitrary, async text => {
        const markerCount = countMarkers(await exportHtmlBody(text, options));
        const rtf = await exportRtf(text, options);

        expect(
          countMarkers(getWordText((await exportWord(text, options)).body)),
        ).toBe(markerCount);
        expect(countMarkers(rtf.slice(rtf.indexOf('{\\info')))).toBe(
          markerCount,
        );
      }),
      {seed: 6, numRuns: 100},
    ));
});
