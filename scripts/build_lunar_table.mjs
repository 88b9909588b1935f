// Writes src/rules/lunar_years.json, in the layout that rules/lunar.js decodes.
import {writeFile} from 'node:fs/promises';
import {format} from 'prettier';
import {LunarYear} from 'tyme4ts';

const FIRST_YEAR = 1900;
const LAST_YEAR = 2100;
const DAY_MS = 86400000;

// This new moon is within a minute of midnight, and the Hong Kong Observatory
// puts it on the other day than tyme4ts does.
const FIRST_DAY_OVERRIDES = {'2057/9': Date.UTC(2057, 8, 28)};

function getFirstDayTimestamp(month) {
  const day = month.getFirstJulianDay().getSolarDay();
  return (
    FIRST_DAY_OVERRIDES[`${month.getYear()}/${month.getMonthWithLeap()}`] ??
    Date.UTC(day.getYear(), day.getMonth() - 1, day.getDay())
  );
}

function isLongMonth(month) {
  const duration =
    getFirstDayTimestamp(month.next(1)) - getFirstDayTimestamp(month);
  return duration === 30 * DAY_MS;
}

function encodeYear(year) {
  const lunarYear = LunarYear.fromYear(year);
  const months = lunarYear.getMonths();
  const newYearOffset =
    (getFirstDayTimestamp(months[0]) - Date.UTC(year, 0, 1)) / DAY_MS;
  const longMonthBits = months.reduce(
    (bits, month, index) => bits + (isLongMonth(month) ? 2 ** index : 0),
    0,
  );
  return (
    newYearOffset * 2 ** 17 + lunarYear.getLeapMonth() * 2 ** 13 + longMonthBits
  );
}

const table = Array.from({length: LAST_YEAR - FIRST_YEAR + 1}, (_, index) =>
  encodeYear(FIRST_YEAR + index),
);
await writeFile(
  new URL('../src/rules/lunar_years.json', import.meta.url),
  await format(JSON.stringify(table), {parser: 'json'}),
);
