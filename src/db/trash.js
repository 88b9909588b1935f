// A trashed folder hides its notes without updating them, so deleting and
// restoring a folder of any size updates one row.
import {subDays} from 'date-fns/subDays';
import {TRASH_RETENTION_DAYS} from '../rules/limits';
import {PAGE_SIZE} from './note_lists';
import {parseSummaryRow, SUMMARY_COLUMNS} from './note_rows';
import {buildUpdate} from './statements';

const IS_IN_TRASH = `(deleted = 1
  OR folderId IN (SELECT id FROM folders WHERE deletedAt IS NOT NULL))`;

function buildFolderRestore(folderId) {
  return buildUpdate('folders', folderId, {
    deletedAt: null,
    neverExpires: false,
  });
}

/** Restores a folder if it is trashed, leaving its notes in the trash. */
export function buildEmptyFolderRestore(folderId) {
  return [
    [
      `UPDATE notes SET deleted = 1, deletedAt = folders.deletedAt FROM folders
       WHERE folders.id = ? AND folders.deletedAt IS NOT NULL
         AND folderId = folders.id AND deleted = 0`,
      [folderId],
    ],
    // neverExpires stays set, to protect the notes that remain in the trash.
    buildUpdate('folders', folderId, {deletedAt: null}),
  ];
}

export function trashNotes(db, noteIds) {
  const changes = {deleted: true, deletedAt: Date.now()};
  return db.withWriteLock(() =>
    db.batch(noteIds.map(noteId => buildUpdate('notes', noteId, changes))),
  );
}

/** Restores `{id, folderId}` notes, and their folders if those are trashed. */
export function restoreNotes(db, notes) {
  const folderIds = new Set(notes.map(note => note.folderId));
  return db.batch([
    ...[...folderIds].flatMap(buildEmptyFolderRestore),
    ...notes.map(note =>
      buildUpdate('notes', note.id, {deleted: false, deletedAt: null}),
    ),
  ]);
}

export function trashFolder(db, folderId) {
  return db.batch([buildUpdate('folders', folderId, {deletedAt: Date.now()})]);
}

export function restoreFolder(db, folderId) {
  return db.batch([buildFolderRestore(folderId)]);
}

/** Lists the notes that were trashed on their own, most recent first. */
export async function listTrashedNotes(db, {after, limit = PAGE_SIZE} = {}) {
  const rows = await db.query(
    `SELECT ${SUMMARY_COLUMNS} FROM unlocked_notes AS note
     WHERE deleted = 1 AND (deletedAt, serial) < (?, ?)
     ORDER BY deletedAt DESC, serial DESC LIMIT ?`,
    [after?.deletedAt ?? Number.MAX_SAFE_INTEGER, after?.serial ?? 0, limit],
  );
  return rows.map(parseSummaryRow);
}

/** Lists the notes that were trashed together with `folderId`. */
export async function listTrashedFolderNotes(
  db,
  folderId,
  {after, limit = PAGE_SIZE} = {},
) {
  const rows = await db.query(
    `SELECT ${SUMMARY_COLUMNS} FROM unlocked_notes AS note
     WHERE folderId = ? AND deleted = 0 AND serial < ?
     ORDER BY serial DESC LIMIT ?`,
    [folderId, after?.serial ?? Number.MAX_SAFE_INTEGER, limit],
  );
  return rows.map(parseSummaryRow);
}

/** Returns `{folderId, noteCount}` for each folder with notes in the trash. */
export function countTrashedNotes(db) {
  // Bypasses the gate: a locked folder still shows its counts.
  return db.query(
    `SELECT * FROM (
       SELECT id AS folderId,
         (SELECT count(*) FROM notes WHERE folderId = folders.id AND deleted = 1)
           + iif(deletedAt IS NULL, 0, noteCount) AS noteCount
       FROM folders
     ) WHERE noteCount > 0`,
  );
}

/** Deletes a new note that was left empty, without using the trash. */
export function discardNote(db, noteId) {
  return db.withWriteLock(() =>
    db.batch([['DELETE FROM notes WHERE id = ?', [noteId]]]),
  );
}

export function purgeNote(db, noteId) {
  return db.batch([
    [
      `DELETE FROM notes
       WHERE id = ? AND ${IS_IN_TRASH} AND folderId NOT IN locked_folders`,
      [noteId],
    ],
  ]);
}

export function purgeFolder(db, folderId) {
  return db.batch([
    [
      `DELETE FROM folders
       WHERE id = ? AND deletedAt IS NOT NULL AND id NOT IN locked_folders`,
      [folderId],
    ],
  ]);
}

/** Permanently deletes everything in the trash that is not locked. */
export function emptyTrash(db) {
  return db.batch([
    ['DELETE FROM notes WHERE deleted = 1 AND folderId NOT IN locked_folders'],
    [
      `DELETE FROM folders
       WHERE deletedAt IS NOT NULL AND id NOT IN locked_folders`,
    ],
  ]);
}

export function purgeExpiredTrash(db) {
  const cutoff = subDays(Date.now(), TRASH_RETENTION_DAYS).getTime();
  return db.batch([
    [
      `DELETE FROM notes WHERE deleted = 1 AND deletedAt <= ?
         AND folderId NOT IN (SELECT id FROM folders WHERE neverExpires)`,
      [cutoff],
    ],
    ['DELETE FROM folders WHERE deletedAt <= ? AND NOT neverExpires', [cutoff]],
  ]);
}
