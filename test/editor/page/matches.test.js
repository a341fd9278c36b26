import {
  compileSearch,
  findMatches,
} from '../../../src/editor/page/search/matches';

it.each([
  ['ignores case', 'Été été', {query: 'ÉTÉ'}, [0, 4]],
  ['can match case', 'Sea sea', {query: 'sea', isCaseSensitive: true}, [4]],
  ['reads the query literally', 'a.* ab', {query: 'a.*'}, [0]],
  ['matches either normalization form', 'e\u0301 é', {query: 'é'}, [0, 3]],
  ['matches either apostrophe', "it’s it's", {query: "it's"}, [0, 5]],
  [
    'tells apostrophes apart with case',
    "it’s it's",
    {query: "it's", isCaseSensitive: true},
    [5],
  ],
  ['does not split an accent from its letter', 'e\u0301 e', {query: 'e'}, [3]],
  [
    'finds whole words in any script',
    'кот котёл скот',
    {query: 'кот', isWholeWord: true},
    [0],
  ],
  [
    'counts an accented letter as part of a word',
    'café caf',
    {query: 'caf', isWholeWord: true},
    [5],
  ],
  [
    'finds a whole word that starts with a symbol',
    'a #b #bc',
    {query: '#b', isWholeWord: true},
    [2],
  ],
])('a search %s', (_, text, options, expectedOffsets) => {
  const matches = findMatches(text, compileSearch(options));

  expect(matches.map(match => match.from)).toEqual(expectedOffsets);
});
