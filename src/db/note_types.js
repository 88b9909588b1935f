import {convertLinesToItems} from '../rules/html/lines_to_items';
import {buildTypeFields} from '../rules/note_types';
import {getNote} from './note_records';
import {getDiaryDate} from './note_rows';
import {buildNoteUpdate} from './note_updates';

// A to-do is not among them, because its text can be a description.
const ITEM_LIST_TYPES = ['checklist', 'shopping'];

function buildBodyChanges({title, bodyHtml, updatedAt}) {
  const listHtml = convertLinesToItems(bodyHtml);
  if (listHtml === bodyHtml) {
    return {};
  }
  return {
    bodyHtml: listHtml,
    newVersions: [{title, bodyHtml, createdAt: updatedAt}],
  };
}

/** A list gets the note's lines as items; the old text becomes a version. */
export function changeNoteType(db, noteId, type) {
  return db.withWriteLock(async () => {
    const note = await getNote(db, noteId);
    if (!note) {
      return;
    }
    const changes = {
      ...buildTypeFields(type, getDiaryDate(note)),
      ...(ITEM_LIST_TYPES.includes(type) && buildBodyChanges(note)),
    };
    await db.batch(await buildNoteUpdate(db, noteId, changes));
  });
}
