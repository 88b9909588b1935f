// Runs in a child process until it is killed. It prints each change's expected
// result before making the change, and "ack" once the app reports it stored.
import {writeSync} from 'node:fs';
import fc from 'fast-check';
import {moveNotes} from '../../src/db/note_positions';
import {updateNote} from '../../src/db/note_updates';
import {setTodoDone} from '../../src/db/todos';
import {createId} from '../../src/utils/ids';
import {buildAttachment, buildImageHtml} from '../support/records';
import {addFile, addFolder} from '../support/seeding';
import {withStore} from '../support/with_store';
import {readNoteStates} from './library_state';

export {inspectLibrary} from './library_state';
export const BUNDLE_URL = import.meta.url;

const STEP_COUNT = 5000;
const STDOUT = 1;

const createWord = () => `w${createId().replaceAll('-', '')}`;

/** Each returns the note's expected `changes` and the function that applies them. */
const OPERATIONS = {
  createTodo(store) {
    const changes = {
      id: createId(),
      folderId: store.folders.active[0].id,
      title: createWord(),
      bodyHtml: '',
      done: false,
    };
    return {
      changes,
      applyChanges: () =>
        store.notes.createNote({...changes, type: 'todo', tags: ['tag']}),
    };
  },
  saveText({db}, note) {
    const changes = {
      title: createWord(),
      bodyHtml: `${note.bodyHtml}<p>${createWord()}</p>`,
    };
    return {changes, applyChanges: () => updateNote(db, note.id, changes)};
  },
  moveNote({db, folders}, note) {
    const folderId = folders.active.find(({id}) => id !== note.folderId).id;
    return {
      changes: {folderId},
      applyChanges: () => moveNotes(db, [note.id], folderId),
    };
  },
  toggleDone({db}, note) {
    return {
      changes: {done: !note.done},
      applyChanges: () => setTodoDone(db, note.id, !note.done),
    };
  },
  attachPhoto(store, note) {
    const id = createId();
    const bodyHtml = note.bodyHtml + buildImageHtml(id);
    async function applyChanges() {
      const fileUri = await addFile(store, Buffer.alloc(4096));
      const attachment = buildAttachment(id, {fileUri, thumbnailUri: fileUri});
      await updateNote(store.db, note.id, {
        bodyHtml,
        newAttachments: [attachment],
      });
    }
    return {changes: {bodyHtml}, applyChanges};
  },
};

export function runWorkload(directory, seed) {
  return withStore(directory, async store => {
    while (store.folders.active.length < 2) {
      await addFolder(store);
    }
    const notes = await readNoteStates(store.db);
    const stepArbitrary = fc.tuple(
      fc.constantFrom(...Object.values(OPERATIONS)),
      fc.nat(),
    );
    for (const [operation, noteNumber] of fc.sample(stepArbitrary, {
      seed,
      numRuns: STEP_COUNT,
    })) {
      const noteIds = Object.keys(notes);
      const note = notes[noteIds[noteNumber % noteIds.length]];
      const {changes, applyChanges} = (
        note ? operation : OPERATIONS.createTodo
      )(store, note);
      const expectedNote = {...note, ...changes};
      writeSync(STDOUT, `${JSON.stringify(expectedNote)}\n`);
      await applyChanges();
      writeSync(STDOUT, 'ack\n');
      notes[expectedNote.id] = expectedNote;
    }
  });
}
