// chrono reads almost any word as a date ("sun", "May", "night"), so it only
// resolves the phrases that these patterns accept.
import {casual as chrono} from 'chrono-node/en';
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
const WEEKDAY_PATTERN = new RegExp(`(?:${WEEKDAY}|${SHORT_WEEKDAY})$`, 'i');
const MONTH =
  '(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t(?:ember)?)?|oct(?:ober)?|(?:nov|dec)(?:ember)?)';
const MONTH_PATTERN = new RegExp(`\\b${MONTH}\\b`, 'i');
const DAY = '\\d{1,2}(?:st|nd|rd|th)?';
const CLOCK_TIME = '(?:\\d{1,2}(?:[:.]\\d\\d)? ?[ap]m|\\d{1,2}:\\d\\d)';

export const TIME_PHRASE = `(?:(?:at|by) )?${CLOCK_TIME}|(?:at|by) (?:noon|midday)`;

export const DATE_PHRASE = [
  '(?:by )?(?:today|tonight|tomorrow)',
  `(?:(?:on|by) )?(?:(?:next|this) )?${WEEKDAY}`,
  `(?:on|next|this) ${SHORT_WEEKDAY}(?= *(?:$|[#!]|at |\\d))`,
  `${SHORT_WEEKDAY}(?= (?:${TIME_PHRASE}))`,
  'next (?:week|month|year)',
  'in (?:\\d{1,3}|an?|one|two|three) (?:min(?:ute)?|hour|day|week|month|year)s?',
  `(?:(?:on|by) )?(?:${DAY} (?:of )?${MONTH}|${MONTH} ${DAY}(?! ?[ap]m))(?:,? 20\\d\\d)?`,
  '(?:(?:on|by) )?20\\d\\d-\\d\\d-\\d\\d',
].join('|');

/** Returns the wall-clock value of `phrase`, or null if it is no real date. */
export function resolvePhrase(phrase, now) {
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
  if (!date) {
    return addWallDays(dueAt, 1);
  }
  return WEEKDAY_PATTERN.test(datePhrase) ? addWallDays(dueAt, 7) : dueAt;
}
