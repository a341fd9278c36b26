import {scanTestCatalog} from '../../support/catalog';

async function searchNames(catalog, query, scope) {
  const {results} = await catalog.searchSheets({query, scope});
  return results.map(result => result.sheet.name);
}

async function searchOneSheet(text, query) {
  const {catalog} = await scanTestCatalog({'x.md': text});
  const {results} = await catalog.searchSheets({query});
  const range = await catalog.findMatchRange({path: 'x.md', query});
  return {...results[0], range};
}

function listHighlights({text, ranges}) {
  return ranges.map(({from, to}) => text.slice(from, to));
}

it.each([
  ['"', 'She said "no".', '"'],
  ['#tag', 'A #tag here', '#tag'],
  ['a OR', 'a OR b', 'a OR'],
  ['100%', 'Now 100% sure', '100%'],
  ['a_c', 'See a_c now', 'a_c'],
  ['near(*', 'NEAR(* is text', 'NEAR(*'],
  ['猫', '吾輩は猫である', '猫'],
  ['猫であ', '吾輩は猫である', '猫であ'],
  ['ghtho', 'The lighthouse', 'ghtho'],
  ['CAFE', 'Un café noir', 'café'],
  ['café', 'Un CAFE\u0301 noir', 'CAFE\u0301'],
  ['noir', 'the\u0301\ncafe\u0301 noir\nthe\u0301', 'noir'],
  ['lodz', 'In Łódź', 'Łódź'],
  ['οδος', 'Η ΟΔΌΣ', 'ΟΔΌΣ'],
  ["don't", 'I don’t know', 'don’t'],
  ['한글', '새 한글'.normalize('NFD'), '한글'.normalize('NFD')],
  ['fog', '\u09df\u09df fog here', 'fog'],
  ['\u091c\u093c', 'a \u095b b', '\u095b'],
  ['😀', 'Yes 😀 yes', '😀'],
  ['fog\0', 'In the fog', 'fog'],
])('finds %j in %j', async (query, text, expectedMatch) => {
  const {catalog} = await scanTestCatalog({'x.md': text, 'y.md': '1000 abc'});

  const {from, to} = await catalog.findMatchRange({path: 'x.md', query});

  expect(await searchNames(catalog, query, 'text')).toEqual(['x']);
  expect(text.slice(from, to)).toBe(expectedMatch);
});

it.each([
  ['all', ['Ferry times', 'Tagged', 'Story']],
  ['names', ['Ferry times']],
  ['tags', ['Tagged']],
  ['text', ['Story', 'Tagged']],
])('searches the scope %s', async (scope, expectedNames) => {
  const {catalog} = await scanTestCatalog({
    'Story.md': 'The ferry, the ferry.',
    'Tagged.md': 'Notes on the crossing #travel/ferry',
    'Ferry times.md': 'Twice a day.',
  });

  expect(await searchNames(catalog, 'ferry', scope)).toEqual(expectedNames);
});

it('requires every word', async () => {
  const {catalog} = await scanTestCatalog({
    'Apart.md': 'shore to the north',
    'One.md': 'north wind',
  });

  expect(await searchNames(catalog, 'north shore')).toEqual(['Apart']);
});

it('ranks the phrase first', async () => {
  const {catalog} = await scanTestCatalog({
    'Apart.md': 'shore to the north',
    'Phrase.md': 'to the north shore',
  });

  expect(await searchNames(catalog, 'north shore')).toEqual([
    'Phrase',
    'Apart',
  ]);
});

it('finds one word in the current name and another in the text', async () => {
  const {catalog} = await scanTestCatalog({'Old.md': 'The ferry left.'});

  catalog.recordMove('Old.md', 'Lighthouse.md');

  expect(await searchNames(catalog, 'lighthouse ferry')).toEqual([
    'Lighthouse',
  ]);
});

it('finds nothing for a blank query', async () => {
  const {catalog} = await scanTestCatalog({'a b.md': 'a b'});

  expect(await searchNames(catalog, '  ')).toEqual([]);
});

it('pages through every result once', async () => {
  const {catalog} = await scanTestCatalog(
    Object.fromEntries(
      Array.from({length: 25}, (_, index) => [`${index}.md`, 'ferry']),
    ),
  );

  const first = await catalog.searchSheets({query: 'ferry'});
  const second = await catalog.searchSheets({query: 'ferry', offset: 20});

  const paths = [...first.results, ...second.results].map(
    result => result.sheet.path,
  );
  expect([first.hasMore, second.hasMore]).toEqual([true, false]);
  expect([paths.length, new Set(paths).size]).toEqual([25, 25]);
});

describe('with more matches than are ranked', () => {
  const FILES = Object.fromEntries(
    Array.from({length: 230}, (_, index) => [
      `${index}.md`,
      index === 0 ? 'the north shore' : 'shore to the north',
    ]),
  );

  it('still ranks the phrase first', async () => {
    const {catalog} = await scanTestCatalog(FILES);

    expect((await searchNames(catalog, 'north shore'))[0]).toBe('0');
  });

  it('pages through every result once', async () => {
    const {catalog} = await scanTestCatalog(FILES);
    const paths = [];

    for (const offset of [0, 100, 200]) {
      const query = 'north shore';
      const page = await catalog.searchSheets({query, offset, count: 100});
      paths.push(...page.results.map(result => result.sheet.path));
    }

    expect(paths.sort()).toEqual(Object.keys(FILES).sort());
  });
});

describe('a result', () => {
  it('has a snippet without markup', async () => {
    const {snippet} = await searchOneSheet(
      '# Title\n\nThe **ferry** left [[Oslo|town]].',
      'ferry',
    );

    expect(snippet).toEqual({
      text: 'The ferry left town.',
      ranges: [{from: 4, to: 9}],
    });
  });

  it.each([
    [
      'omits a footnote reference',
      'The ferry.[^1]\n\n[^1]: Late.',
      'The ferry.',
    ],
    ['keeps brackets in code', 'The ferry `[^a-z]`', 'The ferry [^a-z]'],
    ['separates list items', '- The ferry\n- The quay', 'The ferry · The quay'],
    ['joins the lines of a paragraph', 'The ferry\nleft.', 'The ferry left.'],
  ])('has a snippet that %s', async (_behavior, text, expectedText) => {
    const {snippet} = await searchOneSheet(text, 'ferry');

    expect(snippet.text).toBe(expectedText);
  });

  it('shows the source when the match is inside markup', async () => {
    const {snippet} = await searchOneSheet('[a](https://ferry.test)', 'ferry');

    expect(listHighlights(snippet)).toEqual(['ferry']);
  });

  it('counts the matches', async () => {
    const {matchCount} = await searchOneSheet('Ferry, férry, ferry.', 'ferry');

    expect(matchCount).toBe(3);
  });

  it('points at a match after many combining marks and emoji', async () => {
    const {snippet, range} = await searchOneSheet(
      `${'e\u0301😀 '.repeat(1000)}ferry`,
      'ferry',
    );

    expect(listHighlights(snippet)).toEqual(['ferry']);
    expect(range).toEqual({from: 5000, to: 5005});
  });
});
