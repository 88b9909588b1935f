import {buildNoteInserts} from './note_inserts';
import {getNextPosition} from './note_positions';
import {buildInsert, buildJsonObject, buildUpdate} from './statements';

/** Lists entries without their content. `note` is null if locked or deleted. */
export async function listOutbox(db, userId) {
  const rows = await db.query(
    `SELECT id, kind, argument, failure,
       (SELECT ${buildJsonObject(['title', 'preview', 'type'])}
        FROM visible_notes WHERE id = outbox.noteId) AS note
     FROM outbox WHERE userId = ? ORDER BY serial`,
    [userId],
  );
  return rows.map(row => ({...row, note: JSON.parse(row.note)}));
}

/** Bypasses the gate: the user sent the content while its folder was open. */
export function getOutboxEntry(db, userId, entryId) {
  return db.queryFirst('SELECT * FROM outbox WHERE userId = ? AND id = ?', [
    userId,
    entryId,
  ]);
}

/** Does nothing if an entry with the same id is already queued. */
export function insertOutboxEntry(db, entry) {
  const [sql, parameters] = buildInsert('outbox', entry);
  return db.batch([[`${sql} ON CONFLICT DO NOTHING`, parameters]]);
}

export function setOutboxFailure(db, entryId, failure) {
  return db.batch([buildUpdate('outbox', entryId, {failure})]);
}

export function deleteOutboxEntry(db, entryId) {
  return db.batch([['DELETE FROM outbox WHERE id = ?', [entryId]]]);
}

/**
 * Stores a received note and queues its "imported" status in one transaction,
 * so that a crash can neither lose the note nor offer it again.
 */
export function insertReceivedNote(db, record, statusEntry) {
  return db.withWriteLock(async () => {
    const position = await getNextPosition(db, record.folderId);
    await db.batch([
      buildInsert('outbox', statusEntry),
      ...buildNoteInserts(db, [{...record, position}]),
    ]);
  });
}
