// The Chinese lunisolar calendar. A lunar date is `{year, month, day,
// isLeapMonth}`. The arithmetic is in UTC, where every day has 24 hours.
import memoize from 'lodash/memoize';
import LUNAR_YEARS from './lunar_years.json';

export const FIRST_LUNAR_YEAR = 1900;
export const LAST_LUNAR_YEAR = FIRST_LUNAR_YEAR + LUNAR_YEARS.length - 1;
export const LUNAR_RANGE_MESSAGE = `Lunar dates are available from ${FIRST_LUNAR_YEAR} to ${LAST_LUNAR_YEAR}.`;

const DAY_MS = 86400000;

function readBits(value, offset, bitCount) {
  return Math.floor(value / 2 ** offset) % 2 ** bitCount;
}

/**
 * Returns the months of `year` in order, or none outside the table. In an
 * entry, bits 0-12 mark the 30-day months, bits 13-16 hold the leap month's
 * number or 0, and bits 17-22 count the days from 1 January to the new year.
 */
export const getLunarMonths = memoize(year => {
  const entry = LUNAR_YEARS[year - FIRST_LUNAR_YEAR];
  if (entry === undefined) {
    return [];
  }
  const leapMonth = readBits(entry, 13, 4);
  const months = [];
  let startTime = Date.UTC(year, 0, 1 + readBits(entry, 17, 6));
  for (let month = 1; month <= 12; month += 1) {
    for (const isLeapMonth of month === leapMonth ? [false, true] : [false]) {
      const dayCount = 29 + readBits(entry, months.length, 1);
      months.push({year, month, isLeapMonth, startTime, dayCount});
      startTime += dayCount * DAY_MS;
    }
  }
  return months;
});

export function findLunarMonth({year, month, isLeapMonth}) {
  return getLunarMonths(year).find(
    entry =>
      entry.month === month && entry.isLeapMonth === Boolean(isLeapMonth),
  );
}

/** Returns null if `wallDate` is outside the table. */
export function convertSolarToLunar(wallDate) {
  const time = Date.parse(wallDate);
  const solarYear = new Date(time).getUTCFullYear();
  const lunarMonth = [solarYear - 1, solarYear]
    .flatMap(year => getLunarMonths(year))
    .find(
      ({startTime, dayCount}) =>
        time >= startTime && time < startTime + dayCount * DAY_MS,
    );
  if (!lunarMonth) {
    return null;
  }
  const {year, month, isLeapMonth, startTime} = lunarMonth;
  return {year, month, day: (time - startTime) / DAY_MS + 1, isLeapMonth};
}

/**
 * A missing leap month falls back to the regular month, and a missing day 30
 * to day 29. Returns null if the year is outside the table.
 */
export function convertLunarToSolar(lunarDate) {
  const lunarMonth =
    findLunarMonth(lunarDate) ??
    findLunarMonth({...lunarDate, isLeapMonth: false});
  if (!lunarMonth) {
    return null;
  }
  const dayIndex = Math.min(lunarDate.day, lunarMonth.dayCount) - 1;
  return new Date(lunarMonth.startTime + dayIndex * DAY_MS)
    .toISOString()
    .slice(0, 10);
}

/** Returns, for example, "Lunar 8/15" or "Lunar leap 6/10". */
export function formatLunarDate({month, day, isLeapMonth}) {
  return `Lunar ${isLeapMonth ? 'leap ' : ''}${month}/${day}`;
}
