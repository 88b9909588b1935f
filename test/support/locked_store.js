import {getNote} from '../../src/db/note_records';
import {addFolder} from './seeding';
import {startStore} from './test_store';

export const PASSCODE = '1234';
export const WRONG_PASSCODE = '1111';

/** Starts a store with a folder that has one note, titled "Secret". */
export async function startStoreWithNote() {
  const store = await startStore();
  const folderId = await addFolder(store, {name: 'Diary'});
  const noteId = await store.notes.createNote({folderId, title: 'Secret'});
  const isNoteReadable = async () => (await getNote(store.db, noteId)) !== null;
  return {store, locks: store.locks, folderId, noteId, isNoteReadable};
}

export async function startLockedStore() {
  const context = await startStoreWithNote();
  await context.locks.setPasscode(context.folderId, PASSCODE);
  return context;
}

export async function startUnlockedStore() {
  const context = await startLockedStore();
  await context.locks.unlockScope(context.folderId, PASSCODE);
  return context;
}

export async function failAttempts(store, scope, attemptCount) {
  for (let index = 0; index < attemptCount; index++) {
    await store.locks.unlockScope(scope, WRONG_PASSCODE);
  }
}

export function suspendAndResumeApp(store) {
  store.app.setForeground(false);
  store.app.setForeground(true);
}
