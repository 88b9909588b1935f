import {format} from 'date-fns/format';
import {
  countDaysBetween,
  getTimePart,
  parseDatePart,
  toWallDate,
} from './wall_clock';

const RELATIVE_DAY_LABELS = {'-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow'};

/** Formats the date part of `wallClock` with a date-fns `pattern`. */
export function formatWallDate(wallClock, pattern) {
  return format(parseDatePart(wallClock), pattern);
}

function formatRelativeDate(wallClock, now, sameYearPattern) {
  const isSameYear = wallClock.slice(0, 4) === now.slice(0, 4);
  return (
    RELATIVE_DAY_LABELS[countDaysBetween(now, wallClock)] ??
    formatWallDate(wallClock, isSameYear ? sameYearPattern : 'd MMM yyyy')
  );
}

/** Returns "9:00", or null for a value without a time. */
export function formatTime(wallClock) {
  return getTimePart(wallClock)?.replace(/^0/, '') ?? null;
}

/** Returns, for example, "Today, 14:00" or "Tue 12 Jan". */
export function formatWallClock(wallClock, now) {
  return [
    formatRelativeDate(wallClock, now, 'EEE d MMM'),
    formatTime(wallClock),
  ]
    .filter(Boolean)
    .join(', ');
}

/** Returns, for example, "Today", "Mon" or "28 Dec". */
export function formatTimestamp(timestamp, now) {
  const date = toWallDate(timestamp);
  const ageInDays = countDaysBetween(date, now);
  const isInLastWeek = ageInDays > 0 && ageInDays < 7;
  return formatRelativeDate(date, now, isInLastWeek ? 'EEE' : 'd MMM');
}
