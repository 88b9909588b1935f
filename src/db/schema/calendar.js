export const CALENDAR_SCHEMA = [
  `CREATE TABLE diary_meta (
    noteId TEXT PRIMARY KEY REFERENCES notes (id) ON DELETE CASCADE,
    date TEXT NOT NULL,
    mood TEXT,
    weather TEXT
  ) WITHOUT ROWID`,

  `CREATE TABLE anniversaries (
    noteId TEXT PRIMARY KEY REFERENCES notes (id) ON DELETE CASCADE,
    month INTEGER NOT NULL CHECK (month BETWEEN 1 AND 12),
    day INTEGER NOT NULL CHECK (day BETWEEN 1 AND 31),
    isLunar INTEGER NOT NULL,
    isLeapMonth INTEGER NOT NULL,
    remindDaysBefore INTEGER NOT NULL CHECK (remindDaysBefore BETWEEN 0 AND 30)
  ) WITHOUT ROWID`,
];
