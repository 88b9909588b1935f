const EXCERPT_LENGTH = 1000;

/** Lists a note's earlier versions, newest first, with the start of each body. */
export function listVersions(db, noteId) {
  return db.query(
    `SELECT version.id, version.createdAt, version.title,
       substr(bodyHtml, 1, ${EXCERPT_LENGTH}) AS excerptHtml
     FROM note_versions AS version JOIN visible_notes AS note ON note.id = noteId
     WHERE noteId = ? ORDER BY version.createdAt DESC, version.rowid DESC`,
    [noteId],
  );
}

/** Returns the version, or null if its note is locked, trashed or missing. */
export function getVersion(db, versionId) {
  return db.queryFirst(
    `SELECT version.createdAt, version.title, bodyHtml
     FROM note_versions AS version JOIN visible_notes AS note ON note.id = noteId
     WHERE version.id = ?`,
    [versionId],
  );
}
