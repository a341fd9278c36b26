import {
  applyChanges,
  createMoveRewriter,
  findImageSources,
  getImageSourceChanges,
  getTagRenameChanges,
} from '../../src/markdown/rewrites';

const sheetPaths = [
  'Old.md',
  'Older.md',
  'X.md',
  'a/N.md',
  'a/Map.md',
  'b/Map.md',
];

function rewriteLinks(text, sheetPath, fromPath, toPath) {
  const rewriter = createMoveRewriter({sheetPaths, fromPath, toPath});
  return applyChanges(text, rewriter.getLinkChanges(text, sheetPath));
}

describe('links', () => {
  it('changes only the target of a link to the renamed sheet', () => {
    const text = '[[old#H|x]] [[Older]] `[[Old]]` %%[[Old]]%% [[#H]]';

    expect(rewriteLinks(text, 'Old.md', 'Old.md', 'New.md')).toBe(
      '[[New#H|x]] [[Older]] `[[Old]]` %%[[Old]]%% [[#H]]',
    );
  });

  it.each([
    ['[[ Old.md ]] ![[Old]]', '[[ Né w.md ]] ![[Né w]]'],
    ['[Old.md](./Old.md#h "t")', '[Old.md](./Né%20w.md#h "t")'],
    ['[a](<Old.md>)', '[a](<Né w.md>)'],
    ['[a][r]\n\n[r]: /Old.md', '[a][r]\n\n[r]: /Né%20w.md'],
    [
      '|a|b|\n|-|-|\n|[[Old\\|x]]|[[Old|y]]|',
      '|a|b|\n|-|-|\n|[[Né w\\|x]]|[[Né w|y]]|',
    ],
  ])('keeps the form of %j', (text, expectedText) => {
    expect(rewriteLinks(text, 'X.md', 'Old.md', 'Né w.md')).toBe(expectedText);
  });

  it('leaves a wiki link that still resolves after a move', () => {
    expect(
      rewriteLinks('[[Old]] [a](Old.md)', 'X.md', 'Old.md', 'b/Old.md'),
    ).toBe('[[Old]] [a](b/Old.md)');
  });

  it('qualifies a wiki link that the new name would capture', () => {
    expect(rewriteLinks('[[N]]', 'X.md', 'Old.md', 'N.md')).toBe('[[a/N]]');
  });

  it('follows a renamed group', () => {
    expect(
      rewriteLinks('[[a/N]] [x](a/N.md) [y](a/f.pdf)', 'X.md', 'a', 'c'),
    ).toBe('[[c/N]] [x](c/N.md) [y](c/f.pdf)');
  });

  it('leaves relative links inside a moved group', () => {
    expect(rewriteLinks('[x](Map.md) [y](../X.md)', 'a/N.md', 'a', 'b/a')).toBe(
      '[x](Map.md) [y](../../X.md)',
    );
  });

  it('keeps the targets of the moved sheet', () => {
    const text = '[[Map]] [x](Map.md) [y](#h) [z](https://example.org/a.md)';

    expect(rewriteLinks(text, 'a/N.md', 'a/N.md', 'b/N.md')).toBe(
      '[[a/Map]] [x](../a/Map.md) [y](#h) [z](https://example.org/a.md)',
    );
  });

  it('writes a Markdown link for a name that a wiki link cannot hold', () => {
    expect(rewriteLinks('[[Old|x]]', 'X.md', 'Old.md', 'C# [1].md')).toBe(
      '[x](C%23%20%5B1%5D.md)',
    );
  });
});

describe('images', () => {
  const text =
    '![a](<p 1.png>) <img alt="b" src=\'p%202.png\'> ![[p 3.png|9]] ![c][R] `![d](e.png)`\n\n[r]: %C3%A9.png';

  it('lists each source with its offsets', () => {
    expect(
      findImageSources(text).map(({syntax, from, to}) => [
        syntax,
        text.slice(from, to),
      ]),
    ).toEqual([
      ['markdown', 'p 1.png'],
      ['html', 'p%202.png'],
      ['wiki', 'p 3.png'],
      ['markdown', '%C3%A9.png'],
    ]);
  });

  it('finds an <img> in a paragraph without other markup', () => {
    expect(findImageSources('a <img src="p.png">')).toMatchObject([
      {source: 'p.png'},
    ]);
  });

  it('writes a new source in the style of the old one', () => {
    const changes = getImageSourceChanges(text, () => 'é (1).png');

    expect(changes.map(change => change.insert)).toEqual([
      'é (1).png',
      'é%20%281%29.png',
      'é (1).png',
      '%C3%A9%20%281%29.png',
    ]);
  });

  it('keeps a moved sheet on its original images', () => {
    const rewriter = createMoveRewriter({
      sheetPaths,
      fromPath: 'a/N.md',
      toPath: 'b/N.md',
    });
    const sheetText =
      '![](assets/p.png) <img src="assets/p.png"> ![](https://example.org/p.png)';

    expect(
      applyChanges(sheetText, rewriter.getImageChanges(sheetText, 'a/N.md')),
    ).toBe(
      '![](../a/assets/p.png) <img src="../a/assets/p.png"> ![](https://example.org/p.png)',
    );
  });
});

describe('tags', () => {
  it.each([
    [
      '#Café #cafe\u0301/Menu #cafés #a/café `#café`',
      '#x/y #x/y/Menu #cafés #a/café `#café`',
    ],
    [
      '---\ntitle: café\ntags: [café, "#café/a"] # café\n---',
      '---\ntitle: café\ntags: [x/y, "#x/y/a"] # café\n---',
    ],
    [
      '---\ntags:\n  - b\n  - café\n---\n#café',
      '---\ntags:\n  - b\n  - x/y\n---\n#x/y',
    ],
  ])('renames a tag and its descendants in %j', (text, expectedText) => {
    expect(applyChanges(text, getTagRenameChanges(text, 'café', 'x/y'))).toBe(
      expectedText,
    );
  });

  it('renames a nested tag without its siblings', () => {
    expect(getTagRenameChanges('#a/b/c #a/d', 'a/b', 'e')).toEqual([
      {from: 1, to: 4, insert: 'e'},
    ]);
  });
});
