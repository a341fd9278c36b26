import dayjs from 'dayjs';

const RECENT_PERIODS = [
  {title: 'Today', dayCount: 0},
  {title: 'Yesterday', dayCount: 1},
  {title: 'Previous 7 days', dayCount: 7},
  {title: 'Previous 30 days', dayCount: 30},
];

function getPeriod(time, today) {
  for (const {title, dayCount} of RECENT_PERIODS) {
    const start = today.subtract(dayCount, 'day').valueOf();
    if (time >= start) {
      return {title, start};
    }
  }
  const date = dayjs(time);
  return date.isSame(today, 'year')
    ? {title: date.format('MMMM'), start: date.startOf('month').valueOf()}
    : {title: date.format('YYYY'), start: date.startOf('year').valueOf()};
}

// `sheets` are in descending order of `dateField`.
function insertDateTitles(sheets, dateField, todayStart) {
  const today = dayjs(todayStart);
  const items = [];
  let periodStart = Infinity;
  for (const sheet of sheets) {
    if (sheet[dateField] < periodStart) {
      const {title, start} = getPeriod(sheet[dateField], today);
      items.push({sectionTitle: title});
      periodStart = start;
    }
    items.push(sheet);
  }
  return items;
}

// The sorted `sheets` with a `{sectionTitle}` before each section: first the pinned
// ones, then the rest, by period when there is a `dateField`.
export function buildListItems({sheets, pinnedPaths, dateField, todayStart}) {
  const isPinned = sheet => pinnedPaths.has(sheet.path);
  const pinnedSheets = pinnedPaths.size > 0 ? sheets.filter(isPinned) : [];
  const otherSheets =
    pinnedSheets.length > 0 ? sheets.filter(sheet => !isPinned(sheet)) : sheets;
  const addTitle = (sectionTitle, items) =>
    items.length > 0 ? [{sectionTitle}].concat(items) : [];
  return addTitle('Pinned', pinnedSheets).concat(
    dateField === null
      ? addTitle('By name', otherSheets)
      : insertDateTitles(otherSheets, dateField, todayStart),
  );
}
