import {exportHtmlBody} from '../support/exports';

describe('the dialect', () => {
  it.each([
    ['front matter', '---\nsecret: 1\n---\nText'],
    ['front matter after a second BOM', '\ufeff---\nsecret: 1\n---\nText'],
    ['an HTML comment', '<!-- secret -->\n\nText'],
    ['a percent comment', '%%secret%%\n\nText'],
    ['an inline comment', 'Te%%secret%%xt'],
    ['an uncited footnote', 'Text\n\n[^1]: secret'],
  ])('leaves out %s', async (description, text) => {
    expect(await exportHtmlBody(text)).toBe('<p>Text</p>');
  });

  it('keeps the text after a comment mark that never closes', async () => {
    expect(await exportHtmlBody('%% a\n\n> b')).toBe(
      '<p>%% a</p><blockquote><p>b</p></blockquote>',
    );
  });

  it('keeps a paragraph of one no-break space', async () => {
    expect(await exportHtmlBody('&nbsp;')).toBe('<p>&nbsp;</p>');
  });

  it('turns a wiki link into its label', async () => {
    expect(await exportHtmlBody('[[Plan|the plan]], [[Map]]')).toBe(
      '<p>the plan, Map</p>',
    );
  });

  it('resolves a link defined many slices later', async () => {
    const html = await exportHtmlBody(
      `[a][r]\n\n${'Filler.\n\n'.repeat(500)}[r]: https://example.org`,
    );

    expect(html).toContain('<a href="https://example.org">a</a>');
  });

  it('keeps every task box of a list that spans slices', async () => {
    const html = await exportHtmlBody('- [x] Done\n'.repeat(400));

    expect(html.match(/<li class="task">/g)).toHaveLength(400);
  });
});

describe('raw HTML', () => {
  it.each([
    ['<script>alert(1)</script>', ''],
    ['<style>p{color:red}</style>', ''],
    [
      'a <script>alert(1)</script>',
      '<p>a &lt;script&gt;alert(1)&lt;/script&gt;</p>',
    ],
    ['a <b onclick="alert(1)" style="color:red">b</b>', '<p>a <b>b</b></p>'],
    ['<iframe src="x"></iframe>', '&lt;iframe src="x"&gt;&lt;/iframe&gt;'],
    [
      'a <sup data-note="1" class="note-reference">b</sup>',
      '<p>a <sup>b</sup></p>',
    ],
    ['<script>\na', '&lt;script&gt;\na'],
    ['<font color="red">a</font>', '<p><font>a</font></p>'],
    ['a Vec<T>', '<p>a Vec&lt;T&gt;</p>'],
  ])('sanitizes %s', async (text, expectedHtml) => {
    expect(await exportHtmlBody(text)).toBe(expectedHtml);
  });

  it('opens a <details> element, so that its content is printed', async () => {
    expect(await exportHtmlBody('<details>a</details>')).toBe(
      '<details open>a</details>',
    );
  });

  it('closes an open element before the next sheet', async () => {
    expect(await exportHtmlBody({'A.md': '<div>a', 'B.md': 'b'})).toBe(
      '<div>a</div><p>b</p>',
    );
  });

  it('fills the cells that a spanning cell covers', async () => {
    const html = await exportHtmlBody(
      '<table><tr><td rowspan="2">a<td>b<tr><td>c</table>',
    );

    expect(html).toContain(
      '<tr><td>a</td><td>b</td></tr><tr><td></td><td>c</td></tr>',
    );
  });
});

describe('links', () => {
  it.each(['https://example.org/a?b=1', 'mailto:a@example.org', 'tel:123'])(
    'keeps %s',
    async url => {
      expect(await exportHtmlBody(`[a](${url})`)).toBe(
        `<p><a href="${url}">a</a></p>`,
      );
    },
  );

  it.each([
    '<a href="javascript:alert(1)">a</a>',
    '<a href=" jav&#x09;ascript:alert(1)">a</a>',
    '<a href="file:///notes">a</a>',
    '[a](Other.md)',
    '[a](#nowhere)',
  ])('keeps only the text of %s', async text => {
    expect(await exportHtmlBody(text)).toBe('<p><span>a</span></p>');
  });

  it('points a fragment at its heading', async () => {
    expect(await exportHtmlBody('# Café Notes\n[a](#café-notes)')).toBe(
      '<h1 id="heading_1">Café Notes</h1><p><a href="#heading_1">a</a></p>',
    );
  });

  it.each([
    ['a repeated name', '# Notes\n# Notes\n[a](#notes-1)'],
    ['a footnote', '# One\n# Two[^1]\n[a](#two)\n\n[^1]: b'],
    ['a vowel sign that tells it from another', '# कल\n# काल\n[a](#काल)'],
  ])('points a fragment at a heading with %s', async (description, text) => {
    expect(await exportHtmlBody(text)).toContain('<a href="#heading_2">a</a>');
  });
});

describe('chapters', () => {
  it.each([
    ['# A\na\n# B\nb\n## C\nc\n## D', ['B']],
    ['# Title\n## A\na\n## B\nb', ['B']],
    ['# Title\na\n## A\nb', []],
  ])('in %j start a page at %j', async (text, expectedHeadings) => {
    const matches = (await exportHtmlBody(text)).matchAll(
      /class="chapter">(\w+)/g,
    );

    expect([...matches].map(match => match[1])).toEqual(expectedHeadings);
  });
});
