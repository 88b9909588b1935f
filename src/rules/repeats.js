import {add} from 'date-fns/add';
import {getDaysInMonth} from 'date-fns/getDaysInMonth';
import {setDate} from 'date-fns/setDate';
import {getWallYear, MAX_YEAR} from './months';
import {
  addWallDays,
  countDaysBetween,
  getDatePart,
  parseDatePart,
  toWallDate,
} from './wall_clock';

export const REPEAT_LABELS = {
  none: 'Never',
  daily: 'Daily',
  weekly: 'Weekly',
  monthly: 'Monthly',
  yearly: 'Yearly',
};

const PERIODS = {
  daily: {days: 1},
  weekly: {days: 7},
  monthly: {months: 1},
  yearly: {months: 12},
};

export function isRepeating({repeat, dueAt}) {
  return repeat !== 'none' && dueAt !== null;
}

/** A repeat ends in MAX_YEAR, because no later date is a wall-clock value. */
export function hasNextOccurrence(note) {
  return (
    isRepeating(note) &&
    [note.dueAt, note.alarmAt]
      .filter(Boolean)
      .every(wallClock => getWallYear(wallClock) < MAX_YEAR)
  );
}

/** Returns the day of the month that later occurrences return to. */
export function getRepeatDay(dueAt) {
  return dueAt && parseDatePart(dueAt).getDate();
}

function getNextDueDate({dueAt, repeat, repeatDay}) {
  const period = PERIODS[repeat];
  const date = add(parseDatePart(dueAt), period);
  if (period.days) {
    return toWallDate(date);
  }
  return toWallDate(setDate(date, Math.min(repeatDay, getDaysInMonth(date))));
}

/** Returns the schedule fields of the occurrence that follows `note`. */
export function getNextOccurrence(note) {
  const dueDate = getNextDueDate(note);
  const dayCount = countDaysBetween(note.dueAt, dueDate);
  return {
    dueAt: addWallDays(note.dueAt, dayCount),
    alarmAt: note.alarmAt && addWallDays(note.alarmAt, dayCount),
    repeat: note.repeat,
    repeatDay: PERIODS[note.repeat].days
      ? getRepeatDay(dueDate)
      : note.repeatDay,
  };
}

/** Returns the first occurrence after `note` that is not before `today`. */
export function getCurrentOccurrence(note, today) {
  let occurrence = getNextOccurrence(note);
  while (getDatePart(occurrence.dueAt) < today) {
    occurrence = getNextOccurrence(occurrence);
  }
  return occurrence;
}
