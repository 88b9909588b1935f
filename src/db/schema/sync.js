export const SYNC_SCHEMA = [
  `CREATE TABLE sync_links (
    noteId TEXT NOT NULL REFERENCES notes (id) ON DELETE CASCADE,
    target TEXT NOT NULL,
    remoteId TEXT,
    remoteUpdatedAt INTEGER,
    state TEXT NOT NULL
      CHECK (state IN ('pending', 'synced', 'conflict', 'error')),
    PRIMARY KEY (noteId, target)
  )`,
];
