import range from 'lodash/range';
import {
  convertLunarToSolar,
  convertSolarToLunar,
  getLunarMonths,
} from '../../../src/rules/lunar';

const DAY_MS = 86400000;
const ALL_MONTHS = range(1900, 2101).flatMap(year => getLunarMonths(year));

test('the table has 2,486 months, of which 74 are leap months', () => {
  expect(ALL_MONTHS).toHaveLength(2486);
  expect(ALL_MONTHS.filter(month => month.isLeapMonth)).toHaveLength(74);
});

test('each month starts the day after the previous one ends', () => {
  const endTimes = ALL_MONTHS.map(
    month => month.startTime + month.dayCount * DAY_MS,
  );
  const startTimes = ALL_MONTHS.map(month => month.startTime);
  expect(startTimes.slice(1)).toEqual(endTimes.slice(0, -1));
});

test('every day of the range converts to a lunar date and back', () => {
  const dates = range(Date.UTC(1900, 0, 31), Date.UTC(2101, 0, 29), DAY_MS).map(
    time => new Date(time).toISOString().slice(0, 10),
  );
  expect(dates).toHaveLength(73412);
  expect(
    dates.filter(
      date => convertLunarToSolar(convertSolarToLunar(date)) !== date,
    ),
  ).toEqual([]);
});

test.each([
  ['1900-01-31', 1900, 1, 1, false],
  ['2025-08-03', 2025, 6, 10, true],
  ['2027-02-06', 2027, 1, 1, false],
  ['2033-12-22', 2033, 11, 1, true],
  ['2057-09-28', 2057, 9, 1, false],
  ['2101-01-28', 2100, 12, 29, false],
])('%s is lunar %i/%i/%i', (date, year, month, day, isLeapMonth) => {
  expect(convertSolarToLunar(date)).toEqual({year, month, day, isLeapMonth});
});

test.each(['1900-01-30', '2101-01-29'])('%s is outside the table', date => {
  expect(convertSolarToLunar(date)).toBeNull();
});
