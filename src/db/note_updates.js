import isEqual from 'lodash/isEqual';
import pickBy from 'lodash/pickBy';
import {assertBodySize} from '../rules/body_size';
import {parseBody} from '../rules/html/parse_body';
import {normalizeTags} from '../rules/tags';
import {UserError} from '../rules/user_error';
import {getDatePart} from '../rules/wall_clock';
import {
  buildAttachmentInsert,
  buildBodyUpdate,
  buildDetailUpdates,
  buildVersionInserts,
} from './note_children';
import {
  deriveBodyColumns,
  deriveFieldColumns,
  getDiaryDate,
  NOTE_COLUMNS,
  parseNoteRow,
} from './note_rows';
import {
  buildIndexDeletes,
  buildIndexInserts,
  canIndexSynchronously,
} from './search_index';
import {buildUpdate, pickColumns} from './statements';

// Bypasses the gate, so that text typed just before a lock is stored. No
// function of this module returns the content.
async function getStoredNote(db, noteId) {
  const row = await db.queryFirst(
    `SELECT notes.*, bodyHtml, plainText FROM notes
     JOIN note_bodies ON noteId = notes.id WHERE id = ?`,
    [noteId],
  );
  if (!row) {
    throw new UserError('This note no longer exists.');
  }
  return parseNoteRow(row);
}

function applyChanges(storedNote, changes, body) {
  const hasNewDueDate =
    changes.dueAt !== undefined &&
    getDatePart(changes.dueAt ?? '') !== getDatePart(storedNote.dueAt ?? '');
  const note = {
    ...storedNote,
    ...(hasNewDueDate && {repeatDay: null}),
    ...pickColumns(changes, NOTE_COLUMNS),
    ...(body && deriveBodyColumns(body)),
  };
  if (changes.diary !== undefined) {
    note.diaryDate = getDiaryDate({...note, diary: changes.diary});
  }
  return {...note, ...deriveFieldColumns(note), tags: normalizeTags(note.tags)};
}

/** Returns the search columns and statements that a change of text needs. */
function planReindex(db, storedNote, note, body) {
  const isTextUnchanged =
    !body &&
    note.title === storedNote.title &&
    isEqual(note.tags, storedNote.tags);
  if (isTextUnchanged) {
    return {columns: {}, statements: []};
  }
  const {plainText} = body ?? storedNote;
  const searchId = db.allocateSearchId();
  const isIndexed = canIndexSynchronously(plainText);
  return {
    columns: {searchId, isIndexed},
    statements: [
      ...buildIndexDeletes(storedNote.searchId),
      ...(isIndexed ? buildIndexInserts({...note, searchId}, plainText) : []),
    ],
  };
}

function parseChangedBody(storedNote, bodyHtml = storedNote.bodyHtml) {
  if (bodyHtml === storedNote.bodyHtml) {
    return null;
  }
  assertBodySize(bodyHtml);
  return parseBody(bodyHtml);
}

/**
 * Returns the statements that apply `changes`, or none if nothing differs.
 * `changes` has record fields, plus `newAttachments` and `newVersions` to add.
 * The caller must hold the write lock.
 */
export async function buildNoteUpdate(db, noteId, changes) {
  const {newAttachments = [], newVersions = []} = changes;
  const storedNote = await getStoredNote(db, noteId);
  const body = parseChangedBody(storedNote, changes.bodyHtml);
  const note = applyChanges(storedNote, changes, body);
  const changedColumns = pickBy(
    note,
    (value, column) => !isEqual(value, storedNote[column]),
  );
  const childStatements = [
    ...newAttachments.map(attachment =>
      buildAttachmentInsert(
        noteId,
        attachment,
        storedNote.bodyHtml.includes(attachment.id),
      ),
    ),
    ...buildVersionInserts(noteId, newVersions),
    ...buildDetailUpdates(noteId, changes),
    ...(body ? buildBodyUpdate(noteId, changes.bodyHtml, body) : []),
  ];
  if (Object.keys(changedColumns).length + childStatements.length === 0) {
    return [];
  }
  const reindex = planReindex(db, storedNote, note, body);
  return [
    buildUpdate('notes', noteId, {
      ...changedColumns,
      ...reindex.columns,
      // Strictly increasing, because sync and merge detect changes by it.
      updatedAt:
        changes.updatedAt ?? Math.max(Date.now(), storedNote.updatedAt + 1),
    }),
    ...childStatements,
    ...reindex.statements,
  ];
}

/** Applies the same `changes` to several notes in one transaction. */
export function updateNotes(db, noteIds, changes) {
  return db.withWriteLock(async () => {
    const statementLists = await Promise.all(
      noteIds.map(noteId => buildNoteUpdate(db, noteId, changes)),
    );
    await db.batch(statementLists.flat());
  });
}

export function updateNote(db, noteId, changes) {
  return updateNotes(db, [noteId], changes);
}
