import {runExport} from '../support/exports';
import {SAMPLE_FILES, SAMPLE_SHEET} from '../support/sample_sheet';

async function exportPage(formatId, options) {
  const output = await runExport(SAMPLE_SHEET, {
    formatId,
    files: SAMPLE_FILES,
    ...options,
  });
  return output.html ?? output.text;
}

describe.each(['html', 'pdf'])('formatId=%s', formatId => {
  it('forbids every load but embedded images and fonts', async () => {
    expect(await exportPage(formatId)).toContain(
      `content="default-src 'none'; img-src data:; font-src data:; style-src 'unsafe-inline'; base-uri 'none'; form-action 'none'"`,
    );
  });

  it('embeds the fonts of the style and no others', async () => {
    const matches = (await exportPage(formatId, {styleId: 'book'})).matchAll(
      /@font-face\{font-family:'([^']+)/g,
    );

    expect(new Set([...matches].map(match => match[1]))).toEqual(
      new Set(['Literata', 'JetBrains Mono']),
    );
  });

  it('drops control characters from the text', async () => {
    const {html, text} = await runExport('a\x01b\x1ac', {formatId});

    expect(html ?? text).toContain('<p>abc</p>');
  });

  it('separates words at a vertical tab or form feed', async () => {
    const {html, text} = await runExport('a\vb\fc', {formatId});

    expect(html ?? text).toContain('<p>a b c</p>');
  });

  it('escapes an ampersand in the title', async () => {
    expect(await exportPage(formatId, {title: 'Cut&copy'})).toContain(
      '<title>Cut&amp;copy</title>',
    );
  });

  it('keeps the title as text in the head and the running header', async () => {
    const html = await exportPage(formatId, {
      styleId: 'manuscript',
      title: '"</style></title><script>',
    });

    expect(html).not.toContain('<script>');
  });
});
