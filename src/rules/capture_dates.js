// chrono reads almost any word as a date ("sun", "May", "night"), so it only
// resolves the phrases that these patterns accept.
import {GB as chrono} from 'chrono-node/en';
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
  const hasUnreadDigits = /\d/.test(phrase.slice(0, result.index));
  return hasUnreadDigits ? null : toWallDate(start.date());
}

/** A time without a date means its next occurrence. */
export function combineDateAndTime(date, time, now) {
  if (!time) {
    return date;
  }
  const dueAt = joinWallClock(getDatePart(date ?? now), getTimePart(time));
  return date || dueAt > now ? dueAt : addWallDays(dueAt, 1);
}
