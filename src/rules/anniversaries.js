// An anniversary is `{month, day, isLunar, isLeapMonth, remindDaysBefore}`.
import {formatCount} from '../utils/format_count';
import {
  convertLunarToSolar,
  convertSolarToLunar,
  findLunarMonth,
  formatLunarDate,
} from './lunar';
import {
  buildWallMonth,
  countMonthDays,
  getClampedDate,
  getMonthName,
  getWallMonth,
  getWallYear,
} from './months';
import {countDaysBetween} from './wall_clock';

const SOLAR_LEAP_YEAR = 2000;
const MAX_LUNAR_DAY = 30;
const MAX_DAY = 31;

/** Returns, for example, "15 September" or "Lunar 8/15". */
export function formatAnniversary(anniversary) {
  return anniversary.isLunar
    ? formatLunarDate(anniversary)
    : `${anniversary.day} ${getMonthName(anniversary.month)}`;
}

export function formatDaysLeft(dayCount) {
  return (
    ['Today', 'Tomorrow'][dayCount] ?? `In ${formatCount(dayCount, 'day')}`
  );
}

function getDateInYear(anniversary, year) {
  return anniversary.isLunar
    ? convertLunarToSolar({...anniversary, year})
    : getClampedDate(buildWallMonth(year, anniversary.month), anniversary.day);
}

/** Returns the first date from `startDate` on, or null outside the lunar table. */
export function getNextAnniversaryDate(anniversary, startDate) {
  const startYear = getWallYear(startDate);
  // The previous lunar year runs on into January and February.
  return (
    [startYear - 1, startYear, startYear + 1]
      .map(year => getDateInYear(anniversary, year))
      .find(date => date !== null && date >= startDate) ?? null
  );
}

/** Returns, for example, "Lunar 8/15 · In 12 days". */
export function formatAnniversaryCountdown(anniversary, today) {
  const nextDate = getNextAnniversaryDate(anniversary, today);
  const label = formatAnniversary(anniversary);
  return nextDate
    ? `${label} · ${formatDaysLeft(countDaysBetween(today, nextDate))}`
    : label;
}

export function getMaxAnniversaryDay({isLunar, month}) {
  return isLunar
    ? MAX_LUNAR_DAY
    : countMonthDays(buildWallMonth(SOLAR_LEAP_YEAR, month));
}

/** Makes `day` and `isLeapMonth` valid after a change of month or calendar. */
export function normalizeAnniversary(anniversary) {
  return {
    ...anniversary,
    day: Math.min(anniversary.day, getMaxAnniversaryDay(anniversary)),
    isLeapMonth: anniversary.isLunar && anniversary.isLeapMonth,
  };
}

/** The last day of a month also stands for the days that the month lacks. */
function getDayRange(day, dayCount) {
  return {minDay: day, maxDay: day === dayCount ? MAX_DAY : day};
}

function getSolarFilter(date) {
  const [, month, day] = date.split('-').map(Number);
  return {
    isLunar: false,
    month,
    ...getDayRange(day, countMonthDays(getWallMonth(date))),
    isLeapMonth: null,
  };
}

function getLunarFilter(lunarDate) {
  const hasLeapMonth = findLunarMonth({...lunarDate, isLeapMonth: true});
  return {
    isLunar: true,
    month: lunarDate.month,
    ...getDayRange(lunarDate.day, findLunarMonth(lunarDate).dayCount),
    isLeapMonth: hasLeapMonth ? lunarDate.isLeapMonth : null,
  };
}

/**
 * Returns the filters that select the anniversaries falling on `date`, each
 * `{isLunar, month, minDay, maxDay, isLeapMonth}`. A null matches any value.
 */
export function getAnniversaryFilters(date) {
  const lunarDate = convertSolarToLunar(date);
  return [
    getSolarFilter(date),
    ...(lunarDate ? [getLunarFilter(lunarDate)] : []),
  ];
}
