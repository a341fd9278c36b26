import dayjs from 'dayjs';
import {removeSheetExtension} from './paths';

const MAX_LISTED_PATH_COUNT = 5;

const numberFormat = new Intl.NumberFormat('en');

export function formatNumber(number) {
  return numberFormat.format(number);
}

// formatCount(1284, 'word') is "1,284 words".
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

// Local calendar days from `time` to today.
export function getDaysAgo(time) {
  return dayjs().startOf('day').diff(dayjs(time).startOf('day'), 'day');
}

export function formatTime(time) {
  return dayjs(time).format('H:mm');
}

// The year is omitted when it is the current one.
export function formatDate(time) {
  const date = dayjs(time);
  return date.format(date.isSame(dayjs(), 'year') ? 'D MMMM' : 'D MMMM YYYY');
}

// "Today", "Yesterday", a weekday within a week, and otherwise a date.
export function formatDay(time) {
  const date = dayjs(time);
  const daysAgo = getDaysAgo(time);
  if (daysAgo === 0) {
    return 'Today';
  }
  if (daysAgo === 1) {
    return 'Yesterday';
  }
  if (daysAgo > 1 && daysAgo < 7) {
    return date.format('dddd');
  }
  return formatDate(time);
}

// "Today 9:41".
export function formatTimestamp(time) {
  return `${formatDay(time)} ${formatTime(time)}`;
}

// "Novel › Part One"; the root group has the library's name.
export function formatGroupPath(groupPath, libraryName) {
  return groupPath === '' ? libraryName : groupPath.split('/').join(' › ');
}

// A bulleted list of the first sheet paths, for the message of a dialog.
export function formatPathList(paths) {
  const lines = [...paths]
    .sort()
    .slice(0, MAX_LISTED_PATH_COUNT)
    .map(path => `• ${removeSheetExtension(path)}`);
  const otherCount = paths.length - lines.length;
  return [
    ...lines,
    ...(otherCount > 0 ? [`and ${formatNumber(otherCount)} more`] : []),
  ].join('\n');
}
