import fc from 'fast-check';
import {matchNames} from '../../../src/files/indexing/name_matching';
import {createNameTable} from '../../../src/files/indexing/name_table';

function matchPaths(paths, query) {
  return matchNames(createNameTable(paths), query).map(match => match.path);
}

it('ranks a start of the name, then of a word, then the rest', () => {
  const paths = ['The far side.md', 'Tide.md', 'Old ideas.md', 'Ideas.md'];

  expect(matchPaths(paths, 'ide')).toEqual([
    'Ideas.md',
    'Old ideas.md',
    'Tide.md',
    'The far side.md',
  ]);
});

it.each([
  ['road light', 'The Lighthouse Road.md'],
  ['lihgthouse', 'The Lighthouse Road.md'],
  ['lizhthouse', 'The Lighthouse Road.md'],
  ['lizhthouse roqad', 'The Lighthouse Road.md'],
  ['kighthouse', 'The Lighthouse Road.md'],
  ['tlr', 'The Lighthouse Road.md'],
  ['cafe', 'Cafe\u0301.md'],
  ['猫', '吾輩は猫.md'],
  ['c++', 'C++ notes.md'],
  ['маяак', 'Маяк.md'],
])('finds %j as %j', (query, expectedPath) => {
  expect(matchPaths(['Budget.md', expectedPath], query)).toEqual([
    expectedPath,
  ]);
});

it.each([1, 2, 3, 4, 5, 6, 7, 8])(
  'finds a name with the characters at index %i and the next swapped',
  index => {
    const word = 'lighthouse';
    const query =
      word.slice(0, index) +
      word[index + 1] +
      word[index] +
      word.slice(index + 2);

    expect(matchPaths(['Budget.md', 'Lighthouse.md'], query)).toEqual([
      'Lighthouse.md',
    ]);
  },
);

it('gives the matched ranges of the name', () => {
  expect(matchNames(createNameTable(['a/Tide.md']), 'ide')).toEqual([
    {path: 'a/Tide.md', ranges: [{from: 1, to: 4}]},
  ]);
});

it('keeps the 20 best', () => {
  const paths = Array.from({length: 30}, (_, index) => `Note ${index}.md`);

  const matchedPaths = matchPaths([...paths, 'Note.md'], 'note');

  expect([matchedPaths.length, matchedPaths[0]]).toEqual([20, 'Note.md']);
});

it('accepts any query', () => {
  const nameTable = createNameTable(['The Lighthouse Road.md', '猫.md']);
  const queries = fc.oneof(fc.string(), fc.string({unit: 'binary'}));

  fc.assert(
    fc.property(queries, query => {
      expect(() => matchNames(nameTable, query)).not.toThrow();
    }),
    {seed: 1, numRuns: 1000},
  );
});

it('finds any name by itself', () => {
  const names = fc
    .string({unit: 'grapheme', minLength: 1})
    .map(name => `n${name.replaceAll('/', '')}`);

  fc.assert(
    fc.property(names, name => {
      expect(matchPaths([`${name}.md`], name)).toEqual([`${name}.md`]);
    }),
    {seed: 1, numRuns: 300},
  );
});
