// A reminder is `{id, at, title, isProtected}`. Its id encodes what a tap and
// a later plan need to know, so only ids are stored, never titles.
import sortBy from 'lodash/sortBy';
import {formatDaysLeft, getNextAnniversaryDate} from './anniversaries';
import {getDisplayTitle} from './note_preview';
import {
  addWallDays,
  getDatePart,
  getTimePart,
  joinWallClock,
  parseWallClock,
  toWallDateTime,
} from './wall_clock';

// iOS silently drops pending notifications beyond the 64th.
export const MAX_SCHEDULED_REMINDERS = 50;
export const MAX_OVERDUE_COUNT = 9;
export const MORNING_TIME = '09:00';

const NEUTRAL_TITLE = 'You have a reminder';

/** `noteId` is null for a reminder of several to-dos. */
export function parseReminderId(id) {
  const [kind, wallClock, noteId] = id.split('/');
  return {kind, wallClock, noteId: decodeURIComponent(noteId) || null};
}

function buildReminder({kind, wallClock, title, noteId, isProtected}) {
  return {
    id: [kind, wallClock, encodeURIComponent(noteId ?? '')].join('/'),
    at: parseWallClock(wallClock).getTime(),
    title,
    isProtected: Boolean(isProtected),
  };
}

/** Returns the date of the first MORNING_TIME after `now`. */
export function getNextMorningDate(now) {
  return addWallDays(getDatePart(now), getTimePart(now) < MORNING_TIME ? 0 : 1);
}

/** Returns the first reminder after `now`, or null outside the lunar table. */
export function getAnniversaryReminderTime(anniversary, now) {
  const {remindDaysBefore} = anniversary;
  const date = getNextAnniversaryDate(
    anniversary,
    addWallDays(getNextMorningDate(now), remindDaysBefore),
  );
  return (
    date && joinWallClock(addWallDays(date, -remindDaysBefore), MORNING_TIME)
  );
}

function buildAlarmReminder(note) {
  return buildReminder({
    ...note,
    kind: 'alarm',
    wallClock: note.alarmAt,
    title: note.isProtected ? NEUTRAL_TITLE : getDisplayTitle(note),
  });
}

function buildAnniversaryReminder(note) {
  return buildReminder({
    ...note,
    kind: 'anniversary',
    wallClock: note.remindAt,
    title: note.isProtected
      ? NEUTRAL_TITLE
      : `${formatDaysLeft(note.remindDaysBefore)}: ${getDisplayTitle(note)}`,
  });
}

function getOverdueTitle({todoCount, ...note}) {
  if (todoCount > MAX_OVERDUE_COUNT) {
    return `More than ${MAX_OVERDUE_COUNT} to-dos from yesterday are overdue`;
  }
  if (todoCount > 1) {
    return `${todoCount} to-dos from yesterday are overdue`;
  }
  return note.isProtected
    ? 'A to-do from yesterday is overdue'
    : `Overdue: ${getDisplayTitle(note)}`;
}

function buildOverdueReminder(firstTodo) {
  return buildReminder({
    ...firstTodo,
    kind: 'overdue',
    wallClock: joinWallClock(addWallDays(firstTodo.dueDate, 1), MORNING_TIME),
    title: getOverdueTitle(firstTodo),
    noteId: firstTodo.todoCount === 1 ? firstTodo.noteId : null,
  });
}

/** Merges the rows of db/reminders.js into the soonest reminders. */
export function selectSoonestReminders(
  {alarms, anniversaries, dueDates},
  timestamp,
) {
  const reminders = [
    ...alarms.map(buildAlarmReminder),
    ...anniversaries.map(buildAnniversaryReminder),
    ...dueDates.map(buildOverdueReminder),
  ];
  // When the clocks go back, a later wall-clock time can have fired already.
  return sortBy(reminders, 'at')
    .filter(reminder => reminder.at > timestamp)
    .slice(0, MAX_SCHEDULED_REMINDERS);
}

/**
 * The two times differ after the clocks go forward or the phone travels east:
 * the wall-clock time is skipped, while the notification is still pending.
 */
export function hasElapsed({id, at}, timestamp) {
  return (
    at <= timestamp ||
    parseReminderId(id).wallClock <= toWallDateTime(timestamp)
  );
}

/** Returns whether an elapsed reminder is still valid for its row in `notes`. */
export function isStillValid(reminder, notes) {
  const {kind, wallClock, noteId} = parseReminderId(reminder.id);
  if (noteId === null) {
    return true;
  }
  const note = notes.find(row => row.noteId === noteId);
  if (!note || (note.isProtected && !reminder.isProtected)) {
    return false;
  }
  return {
    alarm: !note.done && note.alarmAt === wallClock,
    anniversary: true,
    overdue: !note.done,
  }[kind];
}
