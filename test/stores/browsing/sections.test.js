import {buildListItems} from '../../../src/stores/browsing/sections';

it('starts a section for each period that has sheets', () => {
  const sheets = [
    new Date(2027, 2, 20, 0, 0),
    new Date(2027, 2, 19, 23, 59),
    new Date(2027, 2, 18),
    new Date(2027, 2, 13),
    new Date(2027, 2, 12),
    new Date(2027, 0, 31),
    new Date(2026, 11, 31),
    new Date(2026, 0, 1),
  ].map((date, index) => ({path: index, modifiedAt: date.valueOf()}));

  const items = buildListItems({
    sheets,
    pinnedPaths: new Set(),
    dateField: 'modifiedAt',
    todayStart: new Date(2027, 2, 20).valueOf(),
  });

  expect(items.map(item => item.sectionTitle ?? item.path).join()).toBe(
    'Today,0,Yesterday,1,Previous 7 days,2,3,Previous 30 days,4,January,5,2026,6,7',
  );
});
