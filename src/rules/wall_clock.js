// A wall-clock value is 'YYYY-MM-DD' or 'YYYY-MM-DDTHH:mm' with no time zone,
// so it keeps its day and time on any device. Values compare as strings.
import {addDays} from 'date-fns/addDays';
import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {lightFormat} from 'date-fns/lightFormat';
import {parseISO} from 'date-fns/parseISO';

export function toWallDate(date) {
  return lightFormat(date, 'yyyy-MM-dd');
}

export function toWallDateTime(date) {
  return lightFormat(date, "yyyy-MM-dd'T'HH:mm");
}

/** Returns the Date of `wallClock` in the device's current time zone. */
export function parseWallClock(wallClock) {
  return parseISO(wallClock);
}

export function getDatePart(wallClock) {
  return wallClock.slice(0, 10);
}

/** Returns 'HH:mm', or null for a value without a time. */
export function getTimePart(wallClock) {
  return wallClock.slice(11) || null;
}

export function joinWallClock(datePart, timePart) {
  return timePart ? `${datePart}T${timePart}` : datePart;
}

export function parseDatePart(wallClock) {
  return parseISO(getDatePart(wallClock));
}

export function addWallDays(wallClock, dayCount) {
  const date = addDays(parseDatePart(wallClock), dayCount);
  return joinWallClock(toWallDate(date), getTimePart(wallClock));
}

export function countDaysBetween(startWallClock, endWallClock) {
  return differenceInCalendarDays(
    parseDatePart(endWallClock),
    parseDatePart(startWallClock),
  );
}

/** Returns a value that sorts after every time of the same day. */
export function getEndOfDay(wallClock) {
  return joinWallClock(getDatePart(wallClock), '24:00');
}
