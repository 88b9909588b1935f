// Runs in a child process until it is killed. It prints each change's expected
// result before making the change, and "ack" once the app reports it stored.
import {writeSync} from 'node:fs';
import fc from 'fast-check';
import {moveNotes} from '../../src/db/note_positions';
import {updateNote} from '../../src/db/note_updates';
import {setTodoDone} from '../../src/db/todos';
import {createId} from '../../src/utils/ids';
import {readNoteStates, withStore} from './library_state';

export {inspectLibrary} from './library_state';
export const BUNDLE_URL = import.meta.url;

const STEP_COUNT = 5000;
const STDOUT = 1;

const createWord = () => `w${createId().replaceAll('-', '')}`;

/** Each returns the note's expected `changes` and the function that applies them. */
const OPERATIONS = {
  create(store) {
    const changes = {
      id: createId(),
      folderId: store.folders.active[0].id,
      title: createWord(),
      bodyHtml: '',
      done: false,
    };
    return {
      changes,
      apply: () =>
        store.notes.createNote({...changes, type: 'todo', tags: ['tag']}),
    };
  },
  save({db}, note) {
    const changes = {
      title: createWord(),
      bodyHtml: `${note.bodyHtml}<p>${createWord()}</p>`,
    };
    return {changes, apply: () => updateNote(db, note.id, changes)};
  },
  move({db, folders}, note) {
    const folderId = folders.active.find(({id}) => id !== note.folderId).id;
    return {
      changes: {folderId},
      apply: () => moveNotes(db, [note.id], folderId),
    };
  },
  toggleDone({db}, note) {
    return {
      changes: {done: !note.done},
      apply: () => setTodoDone(db, note.id, !note.done),
    };
  },
  attach({db, library, services}, note) {
    const id = createId();
    const bodyHtml = `${note.bodyHtml}<img data-attachment-id="${id}">`;
    async function apply() {
      const fileUri = await library.allocateFileUri('jpg');
      await services.files.writeBytes(
        library.getFilePath(fileUri),
        Buffer.alloc(4096),
      );
      const attachment = {
        id,
        kind: 'photo',
        fileUri,
        thumbnailUri: fileUri,
        width: 1,
        height: 1,
      };
      await updateNote(db, note.id, {bodyHtml, newAttachments: [attachment]});
    }
    return {changes: {bodyHtml}, apply};
  },
};

export function runWorkload(directory, seed) {
  return withStore(directory, async store => {
    while (store.folders.active.length < 2) {
      await store.folders.createFolder({
        name: 'Work',
        color: '#2F6BD0',
        icon: 'folder',
      });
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
      const {changes, apply} = (note ? operation : OPERATIONS.create)(
        store,
        note,
      );
      const expectedNote = {...note, ...changes};
      writeSync(STDOUT, `${JSON.stringify(expectedNote)}\n`);
      await apply();
      writeSync(STDOUT, 'ack\n');
      notes[expectedNote.id] = expectedNote;
    }
  });
}
