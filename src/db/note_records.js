// A note record is a note's columns together with `bodyHtml`, `diary`,
// `anniversary` and `attachments`.
import {ATTACHMENT_COLUMNS, buildDetailSelect} from './note_children';
import {parseNoteRow} from './note_rows';
import {buildJsonObject} from './statements';

/** Selects a record from a gate view that is aliased as `note`. */
export const RECORD_COLUMNS = `note.*,
  (SELECT bodyHtml FROM note_bodies WHERE noteId = note.id) AS bodyHtml,
  ${buildDetailSelect('diary')} AS diary,
  ${buildDetailSelect('anniversary')} AS anniversary,
  (SELECT json_group_array(${buildJsonObject(ATTACHMENT_COLUMNS)})
   FROM attachments WHERE noteId = note.id) AS attachments`;

export function parseRecordRow(row) {
  return {
    ...parseNoteRow(row),
    diary: JSON.parse(row.diary),
    attachments: JSON.parse(row.attachments),
  };
}

/** Returns the record, or null if the note is locked, trashed or missing. */
export async function getNote(db, noteId) {
  const row = await db.queryFirst(
    `SELECT ${RECORD_COLUMNS} FROM visible_notes AS note WHERE id = ?`,
    [noteId],
  );
  return row && parseRecordRow(row);
}

/** Bypasses the gate to find which folder must be unlocked to open a note. */
export async function getNoteFolderId(db, noteId) {
  const row = await db.queryFirst(
    'SELECT folderId FROM notes WHERE id = ? AND deleted = 0',
    [noteId],
  );
  return row?.folderId ?? null;
}
