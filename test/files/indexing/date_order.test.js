import {sortByDate} from '../../../src/files/indexing/date_order';

const SHEETS = [
  {name: 'A', modifiedAt: 9, createdAt: 3},
  {name: 'B', modifiedAt: 100.5, createdAt: 1},
  {name: 'C', modifiedAt: 9, createdAt: 2},
];

it.each([
  ['modifiedAt', ['B', 'A', 'C']],
  ['createdAt', ['A', 'C', 'B']],
])('sorts by %s, newest first and stably', (dateField, expectedNames) => {
  const names = sortByDate(SHEETS, dateField).map(sheet => sheet.name);

  expect(names).toEqual(expectedNames);
});
