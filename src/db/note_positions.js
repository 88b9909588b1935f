// Manual order. Positions are sparse, so a drag usually updates one row.
import {buildOrderBy, getNoteOrder} from './note_order';
import {buildUpdate} from './statements';

export const POSITION_GAP = 2 ** 20;

// Bypasses the gate: a locked folder still takes new memos.
function buildMaxPositionSelect(done) {
  return `SELECT coalesce(max(position), 0) FROM notes
          WHERE folderId = ?1 AND deleted = 0 AND done = ${done}`;
}

export async function getNextPosition(db, folderId) {
  const {position} = await db.queryFirst(
    `SELECT max((${buildMaxPositionSelect(0)}), (${buildMaxPositionSelect(1)}))
       AS position`,
    [folderId],
  );
  return position + POSITION_GAP;
}

/** Appends the notes to `folderId`, in the order of `noteIds`. */
export function moveNotes(db, noteIds, folderId) {
  return db.withWriteLock(async () => {
    const firstPosition = await getNextPosition(db, folderId);
    await db.batch(
      noteIds.map((noteId, index) => [
        `UPDATE notes
         SET folderId = ?, position = ?, updatedAt = max(?, updatedAt + 1)
         WHERE id = ? AND folderId NOT IN locked_folders`,
        [folderId, firstPosition + index * POSITION_GAP, Date.now(), noteId],
      ]),
    );
  });
}

/** Renumbers a folder in its displayed order and selects the manual sort. */
function adoptDisplayedOrder(db, listing) {
  return db.batch([
    [
      `UPDATE notes SET position = ranked.rank * ${POSITION_GAP}
       FROM (
         SELECT serial,
           row_number() OVER (ORDER BY ${buildOrderBy(getNoteOrder(listing))})
             AS rank
         FROM visible_notes WHERE folderId = ?
       ) AS ranked
       WHERE notes.serial = ranked.serial`,
      [listing.folderId],
    ],
    buildUpdate('folders', listing.folderId, {
      sort: 'manual',
      sortReversed: false,
    }),
  ]);
}

/** Returns an unused position right after the note, or null if none is left. */
async function findPositionAfter(db, folderId, previousNoteId) {
  const [first, second] = await db.query(
    `SELECT position FROM visible_notes
     WHERE folderId = ? AND done = 0 AND position >= coalesce(
       (SELECT position FROM visible_notes WHERE id = ?), ?
     )
     ORDER BY position LIMIT 2`,
    [folderId, previousNoteId, Number.MIN_SAFE_INTEGER],
  );
  if (previousNoteId === null) {
    return first.position - POSITION_GAP;
  }
  const gap = second ? second.position - first.position : 2 * POSITION_GAP;
  return gap > 1 ? first.position + Math.floor(gap / 2) : null;
}

/**
 * Moves an open note after `previousNoteId`, or to the top if that is null.
 * `listing` is the displayed `{folderId, sort, sortReversed}`.
 */
export function reorderNote(db, listing, noteId, previousNoteId) {
  return db.withWriteLock(async () => {
    const findPosition = () =>
      findPositionAfter(db, listing.folderId, previousNoteId);
    const isManualOrder = listing.sort === 'manual' && !listing.sortReversed;
    let position = isManualOrder ? await findPosition() : null;
    if (position === null) {
      await adoptDisplayedOrder(db, listing);
      position = await findPosition();
    }
    await db.batch([buildUpdate('notes', noteId, {position})]);
  });
}
