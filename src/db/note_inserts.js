import {assertBodySize} from '../rules/body_size';
import {parseBody} from '../rules/html/parse_body';
import {copyNoteRecord} from '../rules/note_copies';
import {normalizeTags} from '../rules/tags';
import {createId} from '../utils/ids';
import {
  buildAttachmentInsert,
  buildDetailInserts,
  buildItemUpserts,
  buildVersionInserts,
} from './note_children';
import {getNextPosition, POSITION_GAP} from './note_positions';
import {getNote} from './note_records';
import {
  deriveBodyColumns,
  deriveFieldColumns,
  getDiaryDate,
  NOTE_COLUMNS,
  NOTE_DEFAULTS,
} from './note_rows';
import {buildIndexInserts} from './search_index';
import {buildInsert} from './statements';

// Every row is a copy of this one, so that all share a shape and a statement.
// Building each from scratch takes a tenth of the time of a large import.
const NOTE_ROW_TEMPLATE = {
  ...NOTE_DEFAULTS,
  ...deriveBodyColumns({blocks: [], items: [], attachmentIds: []}),
  id: null,
  folderId: null,
  createdAt: null,
  updatedAt: null,
  sortName: null,
  deadline: null,
  diaryDate: null,
  searchId: null,
  isIndexed: true,
};
const [NOTE_INSERT_SQL] = buildInsert('notes', NOTE_ROW_TEMPLATE);

function buildNoteRow(record, body, searchId) {
  const row = {...NOTE_ROW_TEMPLATE};
  for (const column of NOTE_COLUMNS) {
    row[column] = record[column] ?? row[column];
  }
  Object.assign(row, deriveBodyColumns(body));
  return Object.assign(row, deriveFieldColumns(row), {
    tags: normalizeTags(row.tags),
    diaryDate: getDiaryDate(record),
    searchId,
  });
}

function buildNoteStatements(record, searchId) {
  const {id: noteId, bodyHtml = '', attachments = [], versions = []} = record;
  assertBodySize(bodyHtml);
  const body = parseBody(bodyHtml);
  const {plainText, items, attachmentIds} = body;
  const row = buildNoteRow(record, body, searchId);
  return {
    tableStatements: [
      [NOTE_INSERT_SQL, Object.values(row)],
      buildInsert('note_bodies', {noteId, bodyHtml, plainText}),
      ...buildItemUpserts(noteId, items),
      ...buildDetailInserts(noteId, record),
      ...buildVersionInserts(noteId, versions),
      ...attachments.map(attachment =>
        buildAttachmentInsert(
          noteId,
          attachment,
          attachmentIds.includes(attachment.id),
        ),
      ),
    ],
    indexStatements: buildIndexInserts(row, plainText),
  };
}

/**
 * Returns the statements that insert complete note records. Search treats the
 * last record as the newest.
 */
export function buildNoteInserts(db, records) {
  const notes = records.map(record =>
    buildNoteStatements(record, db.allocateSearchId()),
  );
  // FTS5 writes a segment before each statement that has a trigger, so the
  // index statements are kept together.
  return [
    ...notes.flatMap(note => note.tableStatements),
    ...notes.flatMap(note => note.indexStatements),
  ];
}

/** Appends notes to a folder in one transaction, and returns their ids. */
export function createNotes(db, folderId, notes) {
  return db.withWriteLock(async () => {
    const firstPosition = await getNextPosition(db, folderId);
    const createdAt = Date.now();
    const records = notes.map((fields, index) => ({
      id: createId(),
      position: firstPosition + index * POSITION_GAP,
      createdAt,
      updatedAt: createdAt,
      ...fields,
      folderId,
    }));
    await db.batch(buildNoteInserts(db, records));
    return records.map(record => record.id);
  });
}

export async function createNote(db, fields) {
  const [noteId] = await createNotes(db, fields.folderId, [fields]);
  return noteId;
}

export async function duplicateNote(db, noteId) {
  return createNote(db, copyNoteRecord(await getNote(db, noteId)));
}
