/** @jest-environment ./test/support/time_zone_environment.js */
import {addWallMonths, listMonthWeeks} from '../../../src/rules/months';
import {setTimeZone, TIME_ZONES} from '../../support/time_zones';

describe.each(TIME_ZONES)('in %s', timeZone => {
  beforeEach(() => setTimeZone(timeZone));

  test.each([
    [0, 0, 5],
    [1, 6, 6],
    [6, 1, 5],
  ])(
    'with first weekday %i, August 2027 starts in column %i and has %i weeks',
    (firstWeekday, columnIndex, weekCount) => {
      const weeks = listMonthWeeks('2027-08', firstWeekday);
      expect(weeks[0].indexOf('2027-08-01')).toBe(columnIndex);
      expect(weeks).toHaveLength(weekCount);
    },
  );

  test('adding months crosses the year in both directions', () => {
    expect(addWallMonths('2027-12', 1)).toBe('2028-01');
    expect(addWallMonths('2027-01', -1)).toBe('2026-12');
  });
});
