import fastCheck from 'fast-check';
import {analyzeSheet, analyzeSheetInSlices} from '../../src/markdown/analysis';
import {createMarkdownIt} from '../../src/markdown/markdown_it';

describe('counts', () => {
  it.each([
    ['', 0, 0, 0],
    ['# Title\n\nOne **two**. Three!', 4, 20, 3],
    ['a\nb  \nc', 3, 3, 1],
    ['😀 猫', 2, 3, 1],
    ['- [x] done\n- [ ] open', 2, 8, 2],
    ['[a b](https://example.org "t") ![alt](c.png)', 2, 3, 1],
    ['[[Plan|my plan]]', 2, 7, 1],
    ['&amp; \\*', 2, 3, 1],
    ['---\na: b\n---\nc%%d%%<!-- e -->', 1, 1, 1],
    ['| a | b |\n|---|---|\n| c | d |', 4, 4, 4],
    ['```js\nlet a\n```', 2, 5, 1],
    ['a[^n]\n\n[^n]: b', 2, 2, 2],
    ['<p>a <b>b</b></p><p>c</p><script>d</script>', 3, 4, 1],
  ])('counts %j', (text, wordCount, charCount, sentenceCount) => {
    expect(analyzeSheet(text)).toMatchObject({
      wordCount,
      charCount,
      sentenceCount,
    });
  });

  it('reads a byte order mark and CRLF like a clean text', () => {
    expect(analyzeSheet('\ufeff# A\r\n\r\nb\r\nc')).toEqual(
      analyzeSheet('# A\n\nb\nc'),
    );
  });
});

describe('front matter', () => {
  it('is only the first fenced block', () => {
    const text = '---\r\nk: v\r\n---\r\nA\r\n\r\n---\r\nB\r\n---';

    expect(analyzeSheet(text)).toMatchObject({
      frontMatter: {k: 'v'},
      plainText: 'A\nB',
    });
  });

  it.each(['k: [', 'text', '- a', '# comment', 'a: &x [*x]'])(
    'has no data for %j',
    yamlText => {
      expect(analyzeSheet(`---\n${yamlText}\n---\nA`)).toMatchObject({
        frontMatter: null,
        plainText: 'A',
      });
    },
  );

  it.each([
    ['tags: [a, "#b/c", 2027]', ['a', 'b/c', '2027']],
    ['tags:\n  - a\n  - two words\nnext: b', ['a', 'two words']],
    ['Tags: a, b c', ['a', 'b', 'c']],
    ['tags:', []],
    ['tags: null', []],
    ['title: tags\nother:\n  tags: [a]', []],
  ])('gives the tags of %j', (yamlText, expectedTags) => {
    expect(analyzeSheet(`---\n${yamlText}\n---\n`).tags).toEqual(expectedTags);
  });
});

it('lists a tag once across case and normalization forms', () => {
  const text = '#Project/Draft #project/draft #projects #café #cafe\u0301';

  expect(analyzeSheet(text).tags).toEqual([
    'Project/Draft',
    'projects',
    'café',
  ]);
});

it('gives a link its label and context', () => {
  expect(
    analyzeSheet('Intro\n\nSee *the*\n[[Plan#Budget|costs]].').links,
  ).toEqual([
    {
      kind: 'wiki',
      name: 'Plan',
      heading: 'Budget',
      label: 'costs',
      context: 'See the costs.',
    },
  ]);
});

it('cuts a long context at words around the link', () => {
  const text = `${'before '.repeat(50)}[[Plan]]${' after'.repeat(50)}`;

  expect(analyzeSheet(text).links[0].context).toMatch(
    /^…(before ){9}Plan( after){11}…$/,
  );
});

it.each([
  ['# Title\n\nOne *two*\n\n## Three\n\nFour', 'One two · Four'],
  ['A #b story. #c #d\n\n#e\n\nEnd', 'A #b story. End'],
  ['word '.repeat(100), `${'word '.repeat(31)}word…`],
  ['One.\n\n- Two\n- Three', 'One. Two · Three'],
  [`a${'😀'.repeat(100)}`, `a${'😀'.repeat(79)}…`],
])('takes the excerpt of text %#', (text, expectedExcerpt) => {
  expect(analyzeSheet(text).excerpt).toBe(expectedExcerpt);
});

describe('a long sheet', () => {
  const filler = 'word '.repeat(600);

  it('resolves a reference that is defined far below', () => {
    const text = `[a][r]\n\n${`${filler}\n\n`.repeat(20)}[r]: b.md`;

    expect(analyzeSheet(text).links).toMatchObject([{url: 'b.md'}]);
  });

  it('hides a comment that closes many chunks later', () => {
    const text = `a\n\n%%\n${`${filler}\n\n`.repeat(20)}%%\nb`;

    expect(analyzeSheet(text).plainText).toBe('a\nb');
  });

  it('counts the text after a comment mark that never closes', () => {
    const text = `%%\n${`${filler}\n\n`.repeat(20)}`;

    expect(analyzeSheet(text).wordCount).toBe(12001);
  });

  it('has the tags and headings of a single markdown-it pass', () => {
    const markdownIt = createMarkdownIt();
    const line = fastCheck.constantFrom(
      ...['', '', '```', '%%', '<!--', '-->', '---', '# h', '- #t', '> #t'],
      ...['2. #t', '    #t', '|#t|b|', '|-|-|', filler, `  ${filler}`],
    );

    fastCheck.assert(
      fastCheck.property(
        fastCheck.array(line, {minLength: 150, maxLength: 200}),
        lines => {
          const text = lines
            .map((value, index) => value.replace('#t', `#t${index}`))
            .join('\n');
          const tokens = markdownIt.parse(text, {});

          const {tags, headings} = analyzeSheet(text);

          expect(tags).toEqual(
            tokens
              .flatMap(token => token.children ?? [])
              .filter(token => token.type === 'tag')
              .map(token => token.meta.name),
          );
          expect(
            headings.map(
              ({offset}) => text.slice(0, offset).split('\n').length - 1,
            ),
          ).toEqual(
            tokens
              .filter(token => token.type === 'heading_open')
              .map(token => token.map[0]),
          );
        },
      ),
      {seed: 1, numRuns: 40},
    );
  });

  describe('analyzed in slices', () => {
    const longText = `${filler}\n\n`.repeat(20);

    beforeEach(() => {
      let time = 0;
      jest.spyOn(Date, 'now').mockImplementation(() => (time += 5));
    });

    afterEach(() => jest.restoreAllMocks());

    it('has all its words counted', async () => {
      expect((await analyzeSheetInSlices(longText)).wordCount).toBe(12000);
    });

    it('lets a timer run before the analysis ends', async () => {
      const handleTimeout = jest.fn();
      setTimeout(handleTimeout, 0);

      await analyzeSheetInSlices(longText);

      expect(handleTimeout).toHaveBeenCalled();
    });
  });

  it.each(['[[', '<!--', '=='])('keeps 5,000 unclosed %s as text', mark => {
    expect(analyzeSheet(`a ${mark}b `.repeat(5000)).wordCount).toBe(10000);
  });
});
