// Changing the zone needs this in the test file's first comment:
// @jest-environment ./test/support/time_zone_environment.js

// Minutes behind UTC on 1 January 2027. Santiago's daylight saving skips
// midnight, and Lord Howe's is half an hour.
const JANUARY_OFFSETS = {
  'America/Los_Angeles': 480,
  'America/New_York': 300,
  'America/Santiago': 180,
  'Europe/London': 0,
  'Asia/Kathmandu': -345,
  'Australia/Lord_Howe': -660,
  'Pacific/Auckland': -780,
};

export const TIME_ZONES = Object.keys(JANUARY_OFFSETS);

/** Changes the process's time zone, and fails unless Date follows it. */
export function setTimeZone(timeZone) {
  global.setProcessTimeZone(timeZone);
  expect(new Date(2027, 0, 1).getTimezoneOffset()).toBe(
    JANUARY_OFFSETS[timeZone],
  );
}
