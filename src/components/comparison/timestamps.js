import {formatDay, formatTime} from '../../utils/formatting';

// "Today 9:41".
export function formatTimestamp(time) {
  return `${formatDay(time)} ${formatTime(time)}`;
}
