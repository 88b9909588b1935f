// Bypasses the gate: the files of locked notes are in use too.
const IS_REFERENCED = `(
  EXISTS (SELECT 1 FROM attachments WHERE fileUri = candidate.fileUri)
  OR EXISTS (SELECT 1 FROM attachments WHERE thumbnailUri = candidate.fileUri)
  OR EXISTS (SELECT 1 FROM folders WHERE themeId = 'photo:' || candidate.fileUri)
  OR EXISTS (
    SELECT 1 FROM notes
    WHERE themeId GLOB 'photo:*' AND themeId = 'photo:' || candidate.fileUri
  )
)`;

/** Records files before they are written, so that a crash cannot leak them. */
export function addOrphanCandidates(db, fileUris) {
  return db.query(
    'INSERT OR IGNORE INTO orphan_candidates SELECT value FROM json_each(?)',
    [fileUris],
  );
}

export function removeOrphanCandidate(db, fileUri) {
  return db.query('DELETE FROM orphan_candidates WHERE fileUri = ?', [fileUri]);
}

/** Deletes the attachments that only a closed note's undo history could use. */
export function deleteDetachedAttachments(db, openNoteIds) {
  return db.query(
    `DELETE FROM attachments WHERE isInBody = 0
       AND noteId NOT IN (SELECT value FROM json_each(?))
       AND NOT EXISTS (
         SELECT 1 FROM note_versions
         WHERE noteId = attachments.noteId AND instr(bodyHtml, attachments.id)
       )`,
    [openNoteIds],
  );
}

/** Returns the URIs of the files that no note, version or folder references. */
export async function listOrphanFiles(db) {
  await db.query(
    `DELETE FROM orphan_candidates AS candidate WHERE ${IS_REFERENCED}`,
  );
  const rows = await db.query(
    `SELECT fileUri FROM orphan_candidates AS candidate
     WHERE NOT ${IS_REFERENCED}`,
  );
  return rows.map(row => row.fileUri);
}
