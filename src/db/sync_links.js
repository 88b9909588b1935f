// A `scope` is `{target, maxNoteCount}`: the unlocked notes of the picked
// folders, of which only the first maxNoteCount that were linked can sync.
import {parseRecordRow, RECORD_COLUMNS} from './note_records';

const MAX_LISTED_PROBLEMS = 20;

const IS_PICKED =
  'note.folderId IN (SELECT folderId FROM sync_folders WHERE target = ?)';

const IS_DUE = `(link.state IN ('pending', 'error')
  OR link.syncedUpdatedAt <> note.updatedAt)`;

const SCOPED_NOTES = `visible_notes AS note
  LEFT JOIN sync_links AS link ON link.noteId = note.id AND +link.serial IN (
    SELECT serial FROM sync_links WHERE target = ? ORDER BY serial LIMIT ?
  )
  WHERE ${IS_PICKED}`;

// SQLite reads a negative LIMIT as no limit.
const toLimit = count => (Number.isFinite(count) ? count : -1);

const toScopeParameters = ({target, maxNoteCount}) => [
  target,
  toLimit(maxNoteCount),
  target,
];

/** Bypasses the gate: a locked note's link still counts towards the limit. */
async function countFreeLinks(db, {target, maxNoteCount}) {
  const {linkCount} = await db.queryFirst(
    'SELECT count(*) AS linkCount FROM sync_links WHERE target = ?',
    [target],
  );
  return Math.max(0, maxNoteCount - linkCount);
}

/** Gives the notes without a link a pending one, oldest first. */
export async function linkNewNotes(db, scope) {
  const {target} = scope;
  const limit = toLimit(await countFreeLinks(db, scope));
  await db.batch([
    [
      `INSERT INTO sync_links (noteId, target, state)
       SELECT id, ?, 'pending' FROM visible_notes AS note
       WHERE ${IS_PICKED}
         AND id NOT IN (SELECT noteId FROM sync_links WHERE target = ?)
       ORDER BY createdAt, serial LIMIT ?`,
      [target, target, target, limit],
    ],
  ]);
}

/** The latest attempt comes last, so a note that always fails blocks no other. */
export async function listDueNoteIds(db, scope) {
  const rows = await db.query(
    `SELECT note.id FROM ${SCOPED_NOTES} AND ${IS_DUE}
     ORDER BY link.attemptedAt, link.serial`,
    toScopeParameters(scope),
  );
  return rows.map(row => row.id);
}

/** Returns the record, or null if it is locked, trashed or no longer picked. */
export async function getPickedNote(db, target, noteId) {
  const row = await db.queryFirst(
    `SELECT ${RECORD_COLUMNS} FROM visible_notes AS note
     WHERE id = ? AND ${IS_PICKED}`,
    [noteId, target],
  );
  return row && parseRecordRow(row);
}

/** Counts the notes that the next run sends, and those that it leaves out. */
export async function countSyncNotes(db, scope) {
  const {dueCount, unlinkedCount} = await db.queryFirst(
    `SELECT count(*) FILTER (WHERE ${IS_DUE}) AS dueCount,
       count(*) FILTER (WHERE link.serial IS NULL) AS unlinkedCount
     FROM ${SCOPED_NOTES}`,
    toScopeParameters(scope),
  );
  const newCount = Math.min(unlinkedCount, await countFreeLinks(db, scope));
  return {
    dueCount: dueCount + newCount,
    excludedCount: unlinkedCount - newCount,
  };
}

/** Lists the notes whose last sync was an error or a conflict, newest first. */
export function listSyncProblems(db, scope) {
  return db.query(
    `SELECT note.id, note.title, note.preview, note.type, link.state, link.failure,
       count(*) OVER () AS totalCount
     FROM ${SCOPED_NOTES} AND link.state IN ('error', 'conflict')
     ORDER BY link.attemptedAt DESC LIMIT ${MAX_LISTED_PROBLEMS}`,
    toScopeParameters(scope),
  );
}

/** Makes a note due again if its document is not among `remoteIds`. */
export function markMissingDocuments(db, target, remoteIds) {
  return db.batch([
    [
      `UPDATE sync_links SET state = 'pending'
       WHERE target = ? AND state IN ('synced', 'conflict')
         AND remoteId NOT IN (SELECT value FROM json_each(?))`,
      [target, remoteIds],
    ],
  ]);
}

/** Sets the error state of notes that a failed run did not reach. */
export function markUnsentNotes(db, target, noteIds, failure) {
  return db.batch([
    [
      `UPDATE sync_links SET state = 'error', failure = ?
       WHERE target = ? AND noteId IN (SELECT value FROM json_each(?))`,
      [failure, target, noteIds],
    ],
  ]);
}

/** An outcome with the state 'error' has only `noteId` and `failure` besides. */
export function saveSyncOutcomes(db, target, outcomes) {
  return db.batch(
    outcomes.map(outcome => [
      `UPDATE sync_links SET state = ?, failure = ?, attemptedAt = ?,
         remoteId = coalesce(?, remoteId),
         remoteUpdatedAt = coalesce(?, remoteUpdatedAt),
         syncedUpdatedAt = coalesce(?, syncedUpdatedAt)
       WHERE target = ? AND noteId = ?`,
      [
        outcome.state,
        outcome.failure,
        Date.now(),
        outcome.remoteId,
        outcome.remoteUpdatedAt,
        outcome.syncedUpdatedAt,
        target,
        outcome.noteId,
      ],
    ]),
  );
}
