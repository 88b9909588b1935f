import xor from 'lodash/xor';
import {withStore} from '../support/with_store';

// Each query selects the rows that violate one invariant.
const VIOLATION_QUERIES = {
  corruptPages:
    "SELECT * FROM pragma_integrity_check WHERE integrity_check <> 'ok'",
  danglingKeys: 'PRAGMA foreign_key_check',
  wrongCounts: `
    SELECT id FROM folders
    WHERE noteCount <> (SELECT count(*) FROM notes WHERE folderId = folders.id)
       OR noteCount <> (SELECT total(noteCount) FROM tags WHERE folderId = folders.id)`,
  unsearchableNotes: `
    SELECT id FROM notes
    WHERE searchId NOT IN (SELECT rowid FROM text_index(notes.title))`,
  staleIndexRows:
    'SELECT rowid FROM text_index EXCEPT SELECT searchId FROM notes',
};

export async function readNoteStates(db) {
  const rows = await db.query(
    `SELECT id, folderId, title, bodyHtml, done
     FROM notes JOIN note_bodies ON noteId = id`,
  );
  return Object.fromEntries(
    rows.map(row => [row.id, {...row, done: Boolean(row.done)}]),
  );
}

/** Starts the app on `directory`, and returns its notes and any violations. */
export function inspectLibrary(directory) {
  return withStore(directory, async ({db, library, services}) => {
    const violations = [];
    for (const [invariant, sql] of Object.entries(VIOLATION_QUERIES)) {
      violations.push(...(await db.query(sql)).map(row => ({invariant, row})));
    }
    const attachments = await db.query('SELECT fileUri FROM attachments');
    const fileNames = await services.files.list(library.getFilePath('files'));
    const unmatchedFileUris = xor(
      attachments.map(({fileUri}) => fileUri),
      fileNames.map(name => `files/${name}`),
    );
    return {
      notes: await readNoteStates(db),
      violations: [...violations, ...unmatchedFileUris],
    };
  });
}
