// How a note's due date, repetition and alarm affect each other when edited.
import {addHours} from 'date-fns/addHours';
import {startOfHour} from 'date-fns/startOfHour';
import {formatTime, formatWallClock} from './date_labels';
import {MORNING_TIME} from './reminders';
import {
  getDatePart,
  getTimePart,
  joinWallClock,
  parseWallClock,
  toWallDateTime,
} from './wall_clock';

/** An alarm at the due time moves with it; a repetition needs a due date. */
export function buildDueChanges(note, dueAt) {
  if (dueAt === null) {
    return {dueAt, repeat: 'none'};
  }
  if (note.alarmAt === null || note.alarmAt !== note.dueAt) {
    return {dueAt};
  }
  const alarmTime = getTimePart(dueAt) ?? getTimePart(note.alarmAt);
  return {dueAt, alarmAt: joinWallClock(getDatePart(dueAt), alarmTime)};
}

/** Returns the time to offer for `wallClock`: its own, 9:00, or the next hour. */
export function suggestDateTime(wallClock, now) {
  const dateTime = joinWallClock(
    getDatePart(wallClock),
    getTimePart(wallClock) ?? MORNING_TIME,
  );
  if (dateTime > now) {
    return dateTime;
  }
  return toWallDateTime(startOfHour(addHours(parseWallClock(now), 1)));
}

/** Returns only the time if `wallClock` is on the day of `reference`. */
export function formatRelativeToDay(wallClock, reference, now) {
  return reference?.startsWith(getDatePart(wallClock))
    ? formatTime(wallClock)
    : formatWallClock(wallClock, now);
}
