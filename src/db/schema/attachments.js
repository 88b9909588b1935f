function buildPhotoThemeTriggers(tableName) {
  const body = `WHEN old.themeId GLOB 'photo:*' BEGIN
    INSERT INTO orphan_candidates VALUES (substr(old.themeId, 7))
    ON CONFLICT DO NOTHING;
  END`;
  return [
    `CREATE TRIGGER ${tableName}_theme_updated
     AFTER UPDATE OF themeId ON ${tableName} ${body}`,
    `CREATE TRIGGER ${tableName}_theme_deleted
     AFTER DELETE ON ${tableName} ${body}`,
  ];
}

export const ATTACHMENT_SCHEMA = [
  // File URIs are relative to the library, because iOS moves the app's
  // directory on update. A row with isInBody = 0 serves Undo or a version.
  `CREATE TABLE attachments (
    id TEXT PRIMARY KEY,
    noteId TEXT NOT NULL REFERENCES notes (id) ON DELETE CASCADE,
    isInBody INTEGER NOT NULL,
    kind TEXT NOT NULL CHECK (kind IN ('photo', 'drawing', 'map')),
    fileUri TEXT NOT NULL,
    thumbnailUri TEXT NOT NULL,
    width INTEGER NOT NULL,
    height INTEGER NOT NULL,
    mapLat REAL,
    mapLng REAL,
    mapZoom REAL,
    pinLat REAL,
    pinLng REAL,
    pinLabel TEXT,
    strokesJson TEXT
  )`,
  'CREATE INDEX attachments_by_note ON attachments (noteId)',
  'CREATE INDEX attachments_by_file ON attachments (fileUri)',
  'CREATE INDEX attachments_by_thumbnail ON attachments (thumbnailUri)',
  'CREATE INDEX detached_attachments ON attachments (id) WHERE isInBody = 0',
  `CREATE INDEX pinned_attachments ON attachments (noteId)
   WHERE pinLat IS NOT NULL`,

  // Files that may have no reference, so that clean-up never lists a directory.
  'CREATE TABLE orphan_candidates (fileUri TEXT PRIMARY KEY) WITHOUT ROWID',
  `CREATE TRIGGER attachment_deleted AFTER DELETE ON attachments BEGIN
    INSERT INTO orphan_candidates VALUES (old.fileUri), (old.thumbnailUri)
    ON CONFLICT DO NOTHING;
  END`,
  ...buildPhotoThemeTriggers('folders'),
  ...buildPhotoThemeTriggers('notes'),
];
