// Newest first, and stable. A typed array sorts natively; a comparator costs a call
// per comparison, which is slow without a JIT.
export function sortByDate(sheets, dateField = 'modifiedAt') {
  const sheetsByDate = new Map();
  for (const sheet of sheets) {
    const date = sheet[dateField];
    if (sheetsByDate.has(date)) {
      sheetsByDate.get(date).push(sheet);
    } else {
      sheetsByDate.set(date, [sheet]);
    }
  }
  const dates = new Float64Array([...sheetsByDate.keys()]).sort().reverse();
  return Array.from(dates).flatMap(date => sheetsByDate.get(date));
}
