/** @jest-environment ./test/support/time_zone_environment.js */
import {
  formatAnniversaryCountdown,
  getNextAnniversaryDate,
  normalizeAnniversary,
} from '../../../src/rules/anniversaries';
import {addWallDays} from '../../../src/rules/wall_clock';
import {buildAnniversary} from '../../support/records';
import {setTimeZone, TIME_ZONES} from '../../support/time_zones';

function listDates(fields, startDate, dateCount) {
  if (dateCount === 0) {
    return [];
  }
  const date = getNextAnniversaryDate(buildAnniversary(fields), startDate);
  return [date, ...listDates(fields, addWallDays(date, 1), dateCount - 1)];
}

describe.each(TIME_ZONES)('in %s', timeZone => {
  beforeEach(() => setTimeZone(timeZone));

  test.each([
    [
      'lunar 8/15 moves with the lunar year',
      {isLunar: true, month: 8, day: 15},
      ['2026-09-25', '2027-09-15', '2028-10-03'],
    ],
    [
      'a missing leap month falls back to the regular month',
      {isLunar: true, isLeapMonth: true, month: 6, day: 10},
      ['2025-08-03', '2026-07-23'],
    ],
    [
      'a regular month does not recur in its leap month',
      {isLunar: true, month: 6, day: 10},
      ['2025-07-04', '2026-07-23'],
    ],
    [
      'lunar day 30 falls on day 29 of a short month',
      {isLunar: true, month: 12, day: 30},
      ['2024-02-09', '2025-01-28', '2026-02-16'],
    ],
    [
      'lunar 1/1 is 6 February in 2027',
      {isLunar: true, month: 1, day: 1},
      ['2027-02-06'],
    ],
    [
      'a lunar date can fall twice in one year and skip the next',
      {isLunar: true, month: 12, day: 8},
      ['2022-01-10', '2022-12-30', '2024-01-18'],
    ],
    [
      '29 February falls on the 28th in a common year',
      {month: 2, day: 29},
      ['2027-02-28', '2028-02-29'],
    ],
  ])('%s', (title, fields, expectedDates) => {
    const startDate = `${expectedDates[0].slice(0, 4)}-01-01`;
    expect(listDates(fields, startDate, expectedDates.length)).toEqual(
      expectedDates,
    );
  });

  test.each([
    ['2027-09-15', 'Today'],
    ['2027-09-14', 'Tomorrow'],
    ['2027-01-08', 'In 250 days'],
  ])('on %s the countdown says "%s"', (today, expectedLabel) => {
    const anniversary = buildAnniversary({month: 9, day: 15});
    expect(formatAnniversaryCountdown(anniversary, today)).toBe(
      `15 September · ${expectedLabel}`,
    );
  });
});

test('a lunar anniversary has no next date after the table ends', () => {
  const anniversary = buildAnniversary({isLunar: true, month: 8, day: 15});
  expect(getNextAnniversaryDate(anniversary, '2100-12-01')).toBeNull();
});

test.each([
  [{month: 2, day: 31}, {day: 29}],
  [{isLunar: true, month: 1, day: 31}, {day: 30}],
  [{isLeapMonth: true, month: 6, day: 1}, {isLeapMonth: false}],
])('normalizing %j gives %j', (fields, expected) => {
  expect(normalizeAnniversary(buildAnniversary(fields))).toMatchObject(
    expected,
  );
});
