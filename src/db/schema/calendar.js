export const CALENDAR_SCHEMA = [
  `CREATE TABLE diary_meta (
    noteId TEXT PRIMARY KEY REFERENCES notes (id) ON DELETE CASCADE,
    date TEXT NOT NULL,
    mood TEXT,
    weather TEXT
  ) WITHOUT ROWID`,
  'CREATE INDEX diary_meta_by_date ON diary_meta (date)',

  // remindAt caches the first reminder after plannedAt, because SQL cannot
  // order lunar dates. The reminder planner fills in both wall-clock values.
  `CREATE TABLE anniversaries (
    noteId TEXT PRIMARY KEY REFERENCES notes (id) ON DELETE CASCADE,
    month INTEGER NOT NULL CHECK (month BETWEEN 1 AND 12),
    day INTEGER NOT NULL CHECK (day BETWEEN 1 AND 31),
    isLunar INTEGER NOT NULL,
    isLeapMonth INTEGER NOT NULL,
    remindDaysBefore INTEGER NOT NULL CHECK (remindDaysBefore BETWEEN 0 AND 30),
    plannedAt TEXT,
    remindAt TEXT
  ) WITHOUT ROWID`,
  'CREATE INDEX anniversaries_by_date ON anniversaries (isLunar, month, day)',
  'CREATE INDEX anniversaries_by_planned_at ON anniversaries (plannedAt)',
  'CREATE INDEX anniversaries_by_remind_at ON anniversaries (remindAt)',

  // Both cover the Calendar's queries, so the gate reads no row to skip a note.
  `CREATE INDEX notes_by_due_at ON notes (done, dueAt, deadline, folderId)
   WHERE deleted = 0 AND dueAt IS NOT NULL`,
  `CREATE INDEX notes_by_alarm_at ON notes (done, alarmAt, folderId)
   WHERE deleted = 0 AND alarmAt IS NOT NULL`,
];
