export const SYNC_SCHEMA = [
  // Queued server actions. `argument` is the recipient's handle for a transfer,
  // the new status for a status change, and the target for a sync.
  `CREATE TABLE outbox (
    serial INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    userId TEXT NOT NULL,
    kind TEXT NOT NULL CHECK (kind IN ('transfer', 'status', 'sync')),
    argument TEXT NOT NULL,
    noteId TEXT,
    failure TEXT,
    title TEXT,
    payloadJson TEXT
  )`,

  // replicaId lets the server tell this library's writes from another phone's.
  `CREATE TABLE sync_accounts (
    target TEXT PRIMARY KEY,
    userId TEXT NOT NULL,
    accountId TEXT NOT NULL,
    accountName TEXT NOT NULL,
    replicaId TEXT NOT NULL,
    lastResult TEXT
  ) WITHOUT ROWID`,

  `CREATE TABLE sync_folders (
    target TEXT NOT NULL REFERENCES sync_accounts ON DELETE CASCADE,
    folderId TEXT NOT NULL REFERENCES folders ON DELETE CASCADE,
    PRIMARY KEY (target, folderId)
  ) WITHOUT ROWID`,

  // syncedUpdatedAt is the note's updatedAt as of its last successful sync.
  `CREATE TABLE sync_links (
    serial INTEGER PRIMARY KEY,
    noteId TEXT NOT NULL REFERENCES notes (id) ON DELETE CASCADE,
    target TEXT NOT NULL REFERENCES sync_accounts ON DELETE CASCADE,
    remoteId TEXT,
    remoteUpdatedAt INTEGER,
    state TEXT NOT NULL
      CHECK (state IN ('pending', 'synced', 'conflict', 'error')),
    syncedUpdatedAt INTEGER,
    attemptedAt INTEGER,
    failure TEXT,
    UNIQUE (noteId, target)
  )`,
];
