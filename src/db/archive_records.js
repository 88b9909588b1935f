// Reads and writes a library as the plain records that an archive holds.
import {parseFolderRow} from './folders';
import {VERSION_COLUMNS} from './note_children';
import {parseRecordRow, RECORD_COLUMNS} from './note_records';
import {NOTE_COLUMNS} from './note_rows';
import {buildInsert, buildJsonObject, pickColumns} from './statements';

const RECORD_FIELDS = [
  ...NOTE_COLUMNS,
  'bodyHtml',
  'diary',
  'anniversary',
  'attachments',
];

export async function listFolderRecords(db) {
  const rows = await db.query(
    'SELECT * FROM folders ORDER BY position, createdAt',
  );
  return rows.map(({noteCount, ...row}) => parseFolderRow(row));
}

export async function getLockedFolderIds(db) {
  const rows = await db.query('SELECT id FROM locked_folders');
  return new Set(rows.map(row => row.id));
}

/** Lists each unlocked note's `id` and the `size` of its text, oldest first. */
export function listNoteSizes(db) {
  return db.query(
    `SELECT id, folderId,
       (SELECT octet_length(bodyHtml) FROM note_bodies WHERE noteId = note.id)
       + (SELECT total(octet_length(bodyHtml)) FROM note_versions
          WHERE noteId = note.id)
       + (SELECT total(octet_length(strokesJson)) FROM attachments
          WHERE noteId = note.id) AS size
     FROM unlocked_notes AS note ORDER BY searchId`,
  );
}

/** Returns the records of those of `noteIds` that are unlocked, in order. */
export async function listNoteRecords(db, noteIds) {
  const rows = await db.query(
    `SELECT ${RECORD_COLUMNS},
       (SELECT json_group_array(${buildJsonObject(VERSION_COLUMNS)})
        FROM note_versions WHERE noteId = note.id) AS versions
     FROM json_each(?) AS requested
     CROSS JOIN unlocked_notes AS note ON note.id = requested.value`,
    [noteIds],
  );
  return rows.map(row => ({
    ...pickColumns(parseRecordRow(row), RECORD_FIELDS),
    versions: JSON.parse(row.versions),
  }));
}

/** Bypasses the gate, and returns only ids that the caller supplied. */
export async function getLockedNoteIds(db, noteIds) {
  const rows = await db.query(
    `SELECT id FROM notes
     WHERE id IN (SELECT value FROM json_each(?)) AND folderId IN locked_folders`,
    [noteIds],
  );
  return new Set(rows.map(row => row.id));
}

export function buildFolderRecordInsert({hasPasscode, ...row}) {
  return buildInsert('folders', row);
}
