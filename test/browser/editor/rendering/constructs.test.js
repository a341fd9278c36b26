import {expectShownText, getStyle, setUpRenderingSuite} from './support';

const {openEditor} = setUpRenderingSuite();
const ACCENT_COLOR = 'rgb(176, 71, 6)';
const SECONDARY_COLOR = 'rgb(98, 104, 115)';

// The left edge of each visual row of the last line's text.
function getRowStarts(editor) {
  return editor.page
    .locator('.cm-line')
    .last()
    .evaluate(line => {
      const range = document.createRange();
      range.selectNodeContents(line.lastChild);
      return [...range.getClientRects()].map(({left}) => Math.round(left));
    });
}

describe('Formatted', () => {
  it.each([
    ['an ATX heading', '## Title ##', 'Title '],
    ['a setext heading', 'Title\n=====', 'Title\n'],
    ['spans', '*a* **b** ~~c~~ ==d== `e`', 'a b c d e'],
    ['an inline link', '[text](https://a.org "title")', 'text'],
    ['a link across lines', '[one\ntwo](\nurl)', 'one\ntwo\n'],
    ['a reference link', '[text][R]\n\n[r]: url', 'text\n\n[r]: url'],
    ['an undefined reference', '[text][r] [sic]', '[text][r] [sic]'],
    ['an autolink', '<https://a.org>', 'https://a.org'],
    ['wiki links', '[[A]] [[B|label]] [[C#H]] [[#H]]', 'A label C › H H'],
    ['escapes and entities', '\\*a\\* &copy; &#35; &x;', '*a* © # &x;'],
    ['a hard break', 'one\\\ntwo', 'one\ntwo'],
    ['nested bullets', '- a\n  - b\n    c', 'a\nb\nc'],
    ['numbers that count up', '3. a\n3. b', '3.a\n4.b'],
    ['nested quotes', '> a\n> > b\nc', 'a\nb\nc'],
    ['a rule', 'a\n\n***', 'a\n\n'],
    ['fenced code', '```js\n  *a*\n```', 'js\n  *a*\n'],
    ['code in a list', '- ```\n    a\n  ```', '\n  a\n'],
    ['indented code', '     a', ' a'],
    ['front matter', '---\nk: *v*\n---\na', '\nk: *v*\n\na'],
    [
      'footnotes by first reference',
      'a[^y][^x][^z]\n\n[^x]: X\n[^y]: Y',
      'a12[^z]\n\n2.X\n1.Y',
    ],
  ])('shows %s', async (name, text, expected) => {
    await expectShownText(await openEditor(text), expected);
  });

  it.each([
    ['# text', 'fontWeight', '700'],
    ['*text*', 'fontStyle', 'italic'],
    ['**text**', 'fontWeight', '700'],
    ['~~text~~', 'textDecorationLine', 'line-through'],
    ['==text==', 'backgroundColor', 'rgb(255, 233, 163)'],
    ['[text](url)', 'color', ACCENT_COLOR],
    ['#text', 'color', ACCENT_COLOR],
    ['> text', 'fontStyle', 'italic'],
    ['- [x] text', 'color', SECONDARY_COLOR],
    ['a %%text%%', 'color', SECONDARY_COLOR],
    ['<!-- text -->', 'color', SECONDARY_COLOR],
    ['```python\nprint("text")\n```', 'color', 'rgb(28, 117, 67)'],
  ])('styles %j with %s', async (text, property, expected) => {
    const {page} = await openEditor(text);

    expect(await getStyle(page.getByText('text'), property)).toBe(expected);
  });

  it('uses a custom element color', async () => {
    const {page} = await openEditor('# text', {
      appearance: {elementColors: {heading: '#010203'}},
    });

    expect(await getStyle(page.getByText('text'), 'color')).toBe(
      'rgb(1, 2, 3)',
    );
  });

  it('shows HTML as source without creating its elements', async () => {
    const text = '<script>alert(1)</script>\n\na <b onclick="x()">b</b>';
    const editor = await openEditor(text);

    await expectShownText(editor, text);
    expect(
      await editor.page.locator('.cm-content :is(script, b)').count(),
    ).toBe(0);
  });

  it('aligns the wrapped rows of a nested item with its first word', async () => {
    const editor = await openEditor(`- a\n  - ${'word '.repeat(20)}`);

    expect(new Set(await getRowStarts(editor))).toEqual(new Set([84]));
  });

  it('puts the task box of a right-to-left item on the right', async () => {
    const {page} = await openEditor('- [ ] שלום');

    expect((await page.getByRole('checkbox').boundingBox()).x).toBeGreaterThan(
      300,
    );
  });

  it('draws a blank line shorter than a line of text', async () => {
    const lines = (await openEditor('a\n\nb')).page.locator('.cm-line');

    expect((await lines.nth(1).boundingBox()).height).toBeLessThan(14);
  });

  it.each(['a\n\n***', '```\na\n```', 'a\n\n## '])(
    'keeps the height of the hidden last line of %j',
    async text => {
      const {page} = await openEditor(text);

      expect(
        (await page.locator('.cm-line').last().boundingBox()).height,
      ).toBeGreaterThan(10);
    },
  );

  it('leaves room for text nested 60 levels deep', async () => {
    const editor = await openEditor(`${'- '.repeat(60)}text`);

    expect((await getRowStarts(editor))[0]).toBeLessThan(240);
  });
});

describe('Raw', () => {
  it('shows every character', async () => {
    const text = '# T\n\n- [ ] **a** [[B]] ![c](d.png)\n\n| a |\n| - |';

    await expectShownText(await openEditor(text, {view: 'raw'}), text);
  });

  it.each([
    ['# text', 'fontWeight', '700'],
    ['*text*', 'fontStyle', 'italic'],
    ['==text==', 'backgroundColor', 'rgb(255, 233, 163)'],
    ['[[text]]', 'color', ACCENT_COLOR],
    ['a[^text]', 'color', ACCENT_COLOR],
    ['[a](text)', 'color', SECONDARY_COLOR],
    ['| text |\n| - |', 'fontWeight', '700'],
    ['```js\nf("text")\n```', 'color', 'rgb(28, 117, 67)'],
  ])('styles %j with %s', async (text, property, expected) => {
    const {page} = await openEditor(text, {view: 'raw'});

    expect(await getStyle(page.getByText('text'), property)).toBe(expected);
  });
});
