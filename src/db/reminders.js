import {
  MAX_OVERDUE_COUNT,
  getAnniversaryReminderTime,
} from '../rules/reminders';
import {APP_PASSCODE_KEY} from './gate';

// Bypasses the gate, because a locked note's alarm fires. It selects no text
// that has a passcode, even while unlocked: a notification outlives the unlock.
const REMINDER_NOTES = `(
  SELECT id AS noteId, type, done, deadline, alarmAt, nextNoteId, isProtected,
    iif(isProtected, NULL, title) AS title,
    iif(isProtected, NULL, preview) AS preview
  FROM (
    SELECT notes.*,
      passcodeHash IS NOT NULL
        OR EXISTS (SELECT 1 FROM metadata WHERE key = '${APP_PASSCODE_KEY}')
        AS isProtected
    FROM notes CROSS JOIN folders ON folders.id = folderId
    WHERE deleted = 0 AND folders.deletedAt IS NULL
  )
)`;

export function listUpcomingAlarms(db, now, limit) {
  return db.query(
    `SELECT * FROM ${REMINDER_NOTES} WHERE done = 0 AND alarmAt > ?
     ORDER BY alarmAt LIMIT ?`,
    [now, limit],
  );
}

/**
 * Bypasses the gate for dates only. A note that has a next occurrence has
 * passed its anniversary on to it.
 */
export function listUpcomingAnniversaries(db, now, limit) {
  return db.query(
    `SELECT * FROM anniversaries CROSS JOIN ${REMINDER_NOTES} USING (noteId)
     WHERE remindAt > ? AND nextNoteId IS NULL ORDER BY remindAt LIMIT ?`,
    [now, limit],
  );
}

/**
 * Lists the dates from `startDate` on that have open to-dos, each with its
 * first to-do and a `todoCount` that stops one above MAX_OVERDUE_COUNT.
 */
export function listUpcomingDueDates(db, startDate, limit) {
  const selectFirstTodoAfter = wallClock =>
    `SELECT noteId FROM ${REMINDER_NOTES}
     WHERE done = 0 AND deadline > ${wallClock} ORDER BY deadline LIMIT 1`;
  // The recursion seeks from date to date, without reading the to-dos between.
  return db.query(
    `WITH RECURSIVE first_todo AS (
       SELECT *, substr(deadline, 1, 10) AS dueDate FROM ${REMINDER_NOTES}
       WHERE noteId = (${selectFirstTodoAfter('?1')})
       UNION ALL
       SELECT note.*, substr(note.deadline, 1, 10)
       FROM first_todo CROSS JOIN ${REMINDER_NOTES} AS note
       WHERE note.noteId = (${selectFirstTodoAfter("dueDate || '~'")})
       LIMIT ?2
     )
     SELECT *, (
       SELECT count(*) FROM (
         SELECT 1 FROM ${REMINDER_NOTES}
         WHERE done = 0 AND deadline BETWEEN dueDate AND dueDate || '~'
         LIMIT ${MAX_OVERDUE_COUNT + 1}
       )
     ) AS todoCount FROM first_todo`,
    [startDate, limit],
  );
}

/** Lists those of `noteIds` that are not in the trash. */
export function listReminderNotes(db, noteIds) {
  return db.query(
    `SELECT note.* FROM json_each(?)
     CROSS JOIN ${REMINDER_NOTES} AS note ON noteId = value`,
    [noteIds],
  );
}

/**
 * Updates remindAt where it is unset, has passed, or the clock moved back.
 * Bypasses the gate, and returns nothing.
 */
export function refreshAnniversaryReminders(db, now) {
  return db.withWriteLock(async () => {
    const rows = await db.query(
      `SELECT * FROM anniversaries WHERE plannedAt IS NULL
       UNION ALL SELECT * FROM anniversaries WHERE plannedAt > ?1
       UNION ALL SELECT * FROM anniversaries WHERE remindAt <= ?1`,
      [now],
    );
    await db.batch(
      rows.map(row => [
        'UPDATE anniversaries SET plannedAt = ?, remindAt = ? WHERE noteId = ?',
        [now, getAnniversaryReminderTime(row, now), row.noteId],
      ]),
    );
  });
}
