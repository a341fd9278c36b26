import {listGroupSheetPaths} from '../../src/export/sheet_sources';

it('lists the sheets of a group in natural name order', () => {
  const paths = [
    'Novel/Chapter 10.md',
    'Novel/chapter 2.md',
    'Novel/Chapter 2 notes.md',
    'Novella/A.md',
  ];

  expect(listGroupSheetPaths(paths, 'Novel')).toEqual([
    'Novel/chapter 2.md',
    'Novel/Chapter 2 notes.md',
    'Novel/Chapter 10.md',
  ]);
});

it('keeps the sheets of a subgroup together', () => {
  const paths = ['Part 1 notes.md', 'Part 1/B.md', 'Part 1/A.md', 'Part 1.md'];

  expect(listGroupSheetPaths(paths, '')).toEqual([
    'Part 1.md',
    'Part 1/A.md',
    'Part 1/B.md',
    'Part 1 notes.md',
  ]);
});
