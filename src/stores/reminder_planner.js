// Computes the scheduled notifications from the database.
import differenceBy from 'lodash/differenceBy';
import isEqual from 'lodash/isEqual';
import {
  listReminderNotes,
  listUpcomingAlarms,
  listUpcomingAnniversaries,
  listUpcomingDueDates,
  refreshAnniversaryReminders,
} from '../db/reminders';
import {
  getNextMorningDate,
  hasElapsed,
  isStillValid,
  MAX_SCHEDULED_REMINDERS,
  parseReminderId,
  selectSoonestReminders,
} from '../rules/reminders';
import {addWallDays, toWallDateTime} from '../rules/wall_clock';

const STORAGE_KEY = 'scheduledReminders';

/** Reads a bounded number of rows, whatever the size of the library. */
export async function planReminders(db, {timestamp, overdueAlarm}) {
  const now = toWallDateTime(timestamp);
  const firstDueDate = addWallDays(getNextMorningDate(now), -1);
  await refreshAnniversaryReminders(db, now);
  const [alarms, anniversaries, dueDates] = await Promise.all([
    listUpcomingAlarms(db, now, MAX_SCHEDULED_REMINDERS),
    listUpcomingAnniversaries(db, now, MAX_SCHEDULED_REMINDERS),
    overdueAlarm
      ? listUpcomingDueDates(db, firstDueDate, MAX_SCHEDULED_REMINDERS)
      : [],
  ]);
  return selectSoonestReminders({alarms, anniversaries, dueDates}, timestamp);
}

/**
 * An elapsed reminder is in the notification tray, or is an inexact alarm that
 * is running late. It is cancelled only when its note no longer warrants it.
 */
async function listRetainedEntries(db, entries, timestamp) {
  const elapsedEntries = entries.filter(entry => hasElapsed(entry, timestamp));
  const notes = await listReminderNotes(
    db,
    elapsedEntries.map(entry => parseReminderId(entry.id).noteId),
  );
  return elapsedEntries
    .filter(entry => isStillValid(entry, notes))
    .slice(-MAX_SCHEDULED_REMINDERS);
}

/** Returns a function that makes the notifier hold exactly `reminders`. */
export function createReminderScheduler({notifier, settings}) {
  // Starts empty, so a launch schedules everything: a force stop clears alarms.
  const scheduledReminders = new Map();
  let storedEntries = null;

  return async function scheduleReminders(db, reminders, timestamp) {
    storedEntries ??= JSON.parse(await settings.getItem(STORAGE_KEY)) ?? [];
    const entries = [
      ...(await listRetainedEntries(db, storedEntries, timestamp)),
      ...reminders.map(({title, ...entry}) => entry),
    ];
    for (const {id} of differenceBy(storedEntries, entries, 'id')) {
      await notifier.cancel(id);
      scheduledReminders.delete(id);
    }
    // Stored first, so that a crash leaves no notification with an unknown id.
    if (!isEqual(entries, storedEntries)) {
      await settings.setItem(STORAGE_KEY, JSON.stringify(entries));
      storedEntries = entries;
    }
    for (const reminder of reminders) {
      if (!isEqual(reminder, scheduledReminders.get(reminder.id))) {
        await notifier.schedule(reminder.id, reminder.at, reminder.title);
        scheduledReminders.set(reminder.id, reminder);
      }
    }
  };
}
