// A wall month is 'YYYY-MM'.
import {addMonths} from 'date-fns/addMonths';
import {getDaysInMonth} from 'date-fns/getDaysInMonth';
import chunk from 'lodash/chunk';
import range from 'lodash/range';
import {formatWallDate} from './date_labels';
import {parseDatePart, toWallDate} from './wall_clock';

// Wall-clock values compare as strings, which needs four-digit years.
export const MIN_YEAR = 1000;
export const MAX_YEAR = 9999;
export const FIRST_MONTH = `${MIN_YEAR}-01`;
export const LAST_MONTH = `${MAX_YEAR}-12`;
export const MONTH_NUMBERS = range(1, 13);

const WEEK_LENGTH = 7;

const padNumber = number => String(number).padStart(2, '0');

export function getWallYear(wallClock) {
  return Number(wallClock.slice(0, 4));
}

export function getWallMonth(wallClock) {
  return wallClock.slice(0, 7);
}

export function buildWallMonth(year, monthNumber) {
  return `${year}-${padNumber(monthNumber)}`;
}

export function addWallMonths(wallMonth, monthCount) {
  return getWallMonth(
    toWallDate(addMonths(parseDatePart(wallMonth), monthCount)),
  );
}

export function getMonthName(monthNumber) {
  return formatWallDate(buildWallMonth(MAX_YEAR, monthNumber), 'MMMM');
}

export function countMonthDays(wallMonth) {
  return getDaysInMonth(parseDatePart(wallMonth));
}

/** Returns the date of `day` in `wallMonth`, or its last day if it is shorter. */
export function getClampedDate(wallMonth, day) {
  return `${wallMonth}-${padNumber(Math.min(day, countMonthDays(wallMonth)))}`;
}

export function listMonthDates(wallMonth) {
  return range(countMonthDays(wallMonth)).map(
    index => `${wallMonth}-${padNumber(index + 1)}`,
  );
}

/** Returns rows of seven dates, padded with null. `firstWeekday` 0 is Sunday. */
export function listMonthWeeks(wallMonth, firstWeekday) {
  const dates = listMonthDates(wallMonth);
  const offset =
    (parseDatePart(wallMonth).getDay() - firstWeekday + WEEK_LENGTH) %
    WEEK_LENGTH;
  const weekCount = Math.ceil((offset + dates.length) / WEEK_LENGTH);
  return chunk(
    range(weekCount * WEEK_LENGTH).map(index => dates[index - offset] ?? null),
    WEEK_LENGTH,
  );
}
