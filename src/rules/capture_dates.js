// chrono reads almost any word as a date ("sun", "May", "night"), so it only
// resolves the phrases that these patterns accept.
import {casual as chrono} from 'chrono-node/en';
import range from 'lodash/range';
import {
  addWallDays,
  getDatePart,
  getTimePart,
  joinWallClock,
  parseWallClock,
  toWallDate,
  toWallDateTime,
} from './wall_clock';

export const WEEKDAY = '(?:mon|tues|wednes|thurs|fri|satur|sun)day';
export const SHORT_WEEKDAY = '(?:mon|tues?|wed|thu(?:rs)?|fri|sat|sun)';
const MONTH =
  '(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t(?:ember)?)?|oct(?:ober)?|(?:nov|dec)(?:ember)?)';
const MONTH_PATTERN = new RegExp(`\\b${MONTH}\\b`, 'i');
const DAY = '\\d{1,2}(?:st|nd|rd|th)?';
const CLOCK_TIME =
  '(?:\\d{1,2}(?:[:.]\\d\\d)? ?[ap](?:m|\\.m\\.?)|\\d{1,2}:\\d\\d)';
const ANY_WEEKDAY = `(?:${WEEKDAY}|${SHORT_WEEKDAY})`;
const WEEKDAY_PATTERN = new RegExp(
  `^(?:(?:on|by|next|this) )*${ANY_WEEKDAY}$`,
  'i',
);
const MONTH_DATE = `(?:${DAY} (?:of )?${MONTH}|${MONTH} ${DAY}(?! ?[ap]\\.?m))(?:,? 20\\d\\d)?`;
// "sun" and "sat" are weekdays only if no ordinary word follows.
const FINAL_SHORT_WEEKDAY = `${SHORT_WEEKDAY}(?= *(?:$|[#!]|at |\\d))`;
// In "on the 3rd floor", an ordinary word follows, so it is not a date.
const FINAL_ORDINAL =
  '\\d{1,2}(?:st|nd|rd|th)(?=[,.]? *(?:$|[#!]|at |every |\\d))';
const ORDINAL_PHRASE_PATTERN = /^(?:on|by) the (\d+)[a-z]+$/i;
// The longest gap between two 31sts.
const MAX_DAYS_TO_ORDINAL = 61;

const TWELVE_HOUR_PATTERN = /\b([1-9]|1[01]):\d\d$/;
const AFTERNOON_PATTERN = /\b(?:afternoon|evening)\b/i;
const NIGHT_PATTERN = /\btonight\b|(?:\bat|day|tomorrow) night\b/i;
// Earlier hours of a night are after midnight.
const FIRST_NIGHT_PM_HOUR = 5;
// Earlier hours are in the afternoon, unless the text has one of these words.
const FIRST_DEFAULT_AM_HOUR = 7;
const EARLY_HOURS_PATTERN = /\b(?:morning|(?:to)?night)\b/i;

// Each `[pattern, replacement]` gives a form that chrono parses as a whole.
const PHRASE_REWRITES = [
  [/\.m\.?$/i, 'm'],
  [/.*day after tomorrow/i, 'in 2 days'],
  [/next week (?:on )?(\w+)/i, '$1 next week'],
  [new RegExp(`.*?\\b(${MONTH_DATE})\\b.*`, 'i'), '$1'],
];

export const TIME_RANGE = `${CLOCK_TIME} ?(?:[-–]|to|till|until) ?${CLOCK_TIME}`;

export const WEEKDAY_LIST_REPEAT = `every ${ANY_WEEKDAY}(?:(?:,? (?:and|or|to|&) | ?[,/–-] ?)(?:every )?${ANY_WEEKDAY})+`;

export const TIME_PHRASE = `(?:(?:at|by) )?${CLOCK_TIME}|(?:at|by) (?:noon|midday)`;

export const DATE_PHRASE = [
  '(?:by )?(?:today|tonight|(?:(?:the )?day after )?tomorrow)',
  `(?:(?:on|by) (?:the )?)?(?:${ANY_WEEKDAY},? )?${MONTH_DATE}(?:,? (?:${WEEKDAY}|${FINAL_SHORT_WEEKDAY}))?`,
  `(?:(?:on|by) )?${WEEKDAY} next week|next week (?:on )?${WEEKDAY}`,
  `(?:(?:on|by) )?(?:(?:next|this) )?${WEEKDAY}`,
  `(?:on|next|this) ${FINAL_SHORT_WEEKDAY}`,
  `${SHORT_WEEKDAY}(?= (?:${TIME_PHRASE}))`,
  `(?:on|by) the ${FINAL_ORDINAL}`,
  'next (?:week|month|year)',
  'in (?:\\d{1,3}|an?|one|two|three) (?:min(?:ute)?|hour|day|week|month|year)s?',
  '(?:(?:on|by) )?20\\d\\d-\\d\\d-\\d\\d',
].join('|');

/** chrono does not parse a day without its month. */
function findNextDayOfMonth(day, now) {
  const dates = range(MAX_DAYS_TO_ORDINAL).map(dayCount =>
    addWallDays(getDatePart(now), dayCount),
  );
  return dates.find(date => parseWallClock(date).getDate() === day) ?? null;
}

/** Returns the wall-clock value of a phrase, or null if it is no real date. */
export function resolvePhrase(typedPhrase, now) {
  const ordinalMatch = typedPhrase.match(ORDINAL_PHRASE_PATTERN);
  if (ordinalMatch) {
    return findNextDayOfMonth(Number(ordinalMatch[1]), now);
  }
  const phrase = PHRASE_REWRITES.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    typedPhrase,
  );
  const [result] = chrono.parse(phrase, parseWallClock(now), {
    forwardDate: true,
  });
  if (!result || !phrase.endsWith(result.text)) {
    return null;
  }
  const {start} = result;
  if (start.isCertain('hour')) {
    return toWallDateTime(start.date());
  }
  // chrono implies noon, so in the afternoon it would skip today's date.
  if (getTimePart(now)) {
    return resolvePhrase(phrase, getDatePart(now));
  }
  // chrono reads an impossible date, such as "31 February", as a bare month.
  const isBareMonth = MONTH_PATTERN.test(phrase) && !start.isCertain('day');
  return isBareMonth ? null : toWallDate(start.date());
}

/** Appends "pm" to a time such as "3:30" if its hour or `text` implies that. */
export function addMeridiem(timePhrase, text) {
  const hour = Number(timePhrase.match(TWELVE_HOUR_PATTERN)?.[1] ?? 0);
  const isDefaultPm =
    hour < FIRST_DEFAULT_AM_HOUR && !EARLY_HOURS_PATTERN.test(text);
  const isPm =
    (hour > 0 && (isDefaultPm || AFTERNOON_PATTERN.test(text))) ||
    (hour >= FIRST_NIGHT_PM_HOUR && NIGHT_PATTERN.test(text));
  return isPm ? `${timePhrase}pm` : timePhrase;
}

/** A time, or a weekday and time, that has passed means its next occurrence. */
export function resolveDueAt(datePhrase, timePhrase, now) {
  const date = datePhrase ? resolvePhrase(datePhrase, now) : null;
  if (!timePhrase) {
    return date;
  }
  const time = getTimePart(resolvePhrase(timePhrase, now));
  const dueAt = joinWallClock(getDatePart(date ?? now), time);
  if (dueAt > now) {
    return dueAt;
  }
  const isAfterMidnight =
    NIGHT_PATTERN.test(datePhrase) &&
    Number(time.slice(0, 2)) < FIRST_NIGHT_PM_HOUR;
  if (!date || isAfterMidnight) {
    return addWallDays(dueAt, 1);
  }
  return WEEKDAY_PATTERN.test(datePhrase) ? addWallDays(dueAt, 7) : dueAt;
}
