import {uncheckAllItems} from '../rules/html/checklist';
import {copyNoteRecord} from '../rules/note_copies';
import {getNextOccurrence, hasNextOccurrence} from '../rules/repeats';
import {buildNoteInserts} from './note_inserts';
import {getNote} from './note_records';
import {buildNoteUpdate} from './note_updates';

/**
 * Bypasses the gate, because the next note can be in a locked folder. One in
 * any other folder counts as modified, so that it is never deleted from here.
 */
async function getNextNoteState(db, {folderId, nextNoteId}) {
  const row = await db.queryFirst(
    `SELECT updatedAt = createdAt AND folderId = ? AS isUnmodified FROM notes
     WHERE id = ? AND deleted = 0`,
    [folderId, nextNoteId],
  );
  return {exists: row !== null, isUnmodified: Boolean(row?.isUnmodified)};
}

function buildNextNote(note) {
  const copy = copyNoteRecord(note);
  return {
    ...copy,
    ...getNextOccurrence(note),
    bodyHtml: uncheckAllItems(copy.bodyHtml),
  };
}

async function completeTodo(db, note) {
  if (!hasNextOccurrence(note) || (await getNextNoteState(db, note)).exists) {
    await db.batch(await buildNoteUpdate(db, note.id, {done: true}));
    return null;
  }
  const nextNote = buildNextNote(note);
  const changes = {done: true, nextNoteId: nextNote.id};
  await db.batch([
    ...(await buildNoteUpdate(db, note.id, changes)),
    ...buildNoteInserts(db, [nextNote]),
  ]);
  return nextNote;
}

async function reopenTodo(db, note) {
  const {isUnmodified} = await getNextNoteState(db, note);
  const nextNoteId = isUnmodified ? null : note.nextNoteId;
  await db.batch([
    ...(await buildNoteUpdate(db, note.id, {done: false, nextNoteId})),
    ...(isUnmodified
      ? [['DELETE FROM notes WHERE id = ?', [note.nextNoteId]]]
      : []),
  ]);
  return null;
}

/**
 * Completing a repeating to-do creates and returns its next occurrence.
 * Reopening it deletes that occurrence unless the user has modified it.
 */
export function setTodoDone(db, noteId, done) {
  return db.withWriteLock(async () => {
    const note = await getNote(db, noteId);
    if (!note || note.done === done) {
      return null;
    }
    return done ? completeTodo(db, note) : reopenTodo(db, note);
  });
}
