export const FOLDER_SCHEMA = [
  `CREATE TABLE metadata (
    key TEXT PRIMARY KEY,
    value TEXT NOT NULL
  ) WITHOUT ROWID`,

  // A null font, themeId or sort selects the default.
  `CREATE TABLE folders (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (name <> ''),
    color TEXT NOT NULL,
    icon TEXT NOT NULL,
    font TEXT,
    themeId TEXT,
    view TEXT NOT NULL DEFAULT 'list',
    sort TEXT,
    sortReversed INTEGER NOT NULL DEFAULT 0,
    passcodeHash TEXT,
    position INTEGER NOT NULL,
    noteCount INTEGER NOT NULL DEFAULT 0,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    deletedAt INTEGER,
    neverExpires INTEGER NOT NULL DEFAULT 0
  ) WITHOUT ROWID`,
];
