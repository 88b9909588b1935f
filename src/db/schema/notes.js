// Each sort has an index. `done` precedes the sort key so that the To-do view
// reads one range and the other views merge two.
const SORT_INDEXES = Object.entries({
  name: 'sortName',
  created: 'createdAt',
  modified: 'updatedAt',
  due: "coalesce(deadline, '~'), createdAt",
  due_reversed: "coalesce(deadline, ''), createdAt",
  priority: 'priority, createdAt',
  position: 'position',
  diary_date: 'diaryDate, createdAt',
}).map(
  ([name, columns]) =>
    `CREATE INDEX notes_by_${name} ON notes (folderId, done, ${columns})
     WHERE deleted = 0`,
);

export const NOTE_SCHEMA = [
  // A null color, icon, font, fontSize or themeId is inherited from the folder.
  // The columns from `preview` on are derived on each save.
  `CREATE TABLE notes (
    serial INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    folderId TEXT NOT NULL REFERENCES folders ON DELETE CASCADE,
    type TEXT NOT NULL,
    title TEXT NOT NULL,
    color TEXT,
    icon TEXT,
    font TEXT,
    fontSize INTEGER CHECK (fontSize BETWEEN 10 AND 36),
    themeId TEXT,
    tags TEXT NOT NULL,
    priority INTEGER NOT NULL CHECK (priority BETWEEN 0 AND 3),
    dueAt TEXT,
    repeat TEXT NOT NULL,
    repeatDay INTEGER,
    nextNoteId TEXT,
    alarmAt TEXT,
    done INTEGER NOT NULL CHECK (done IN (0, 1)),
    position INTEGER NOT NULL,
    readOnly INTEGER NOT NULL,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    deleted INTEGER NOT NULL CHECK (deleted = (deletedAt IS NOT NULL)),
    deletedAt INTEGER,
    preview TEXT NOT NULL,
    itemCount INTEGER NOT NULL,
    checkedCount INTEGER NOT NULL,
    coverAttachmentId TEXT,
    sortName TEXT NOT NULL,
    deadline TEXT,
    diaryDate TEXT NOT NULL,
    searchId INTEGER NOT NULL UNIQUE,
    isIndexed INTEGER NOT NULL
  )`,
  ...SORT_INDEXES,
  'CREATE INDEX notes_by_folder ON notes (folderId, deleted)',
  'CREATE INDEX trashed_notes_by_date ON notes (deletedAt) WHERE deleted = 1',
  `CREATE INDEX open_todos_by_deadline ON notes (deadline)
   WHERE deleted = 0 AND done = 0 AND deadline IS NOT NULL`,
  `CREATE INDEX notes_by_photo_theme ON notes (themeId)
   WHERE themeId GLOB 'photo:*'`,

  `CREATE TABLE note_bodies (
    noteId TEXT PRIMARY KEY REFERENCES notes (id) ON DELETE CASCADE,
    plainText TEXT NOT NULL,
    bodyHtml TEXT NOT NULL
  )`,

  `CREATE TABLE list_items (
    id TEXT NOT NULL,
    noteId TEXT NOT NULL REFERENCES notes (id) ON DELETE CASCADE,
    text TEXT NOT NULL,
    checked INTEGER NOT NULL,
    position INTEGER NOT NULL,
    PRIMARY KEY (noteId, position)
  ) WITHOUT ROWID`,

  `CREATE TABLE note_versions (
    id TEXT PRIMARY KEY,
    noteId TEXT NOT NULL REFERENCES notes (id) ON DELETE CASCADE,
    createdAt INTEGER NOT NULL,
    title TEXT NOT NULL,
    bodyHtml TEXT NOT NULL
  )`,
  'CREATE INDEX note_versions_by_note ON note_versions (noteId, createdAt)',
];
