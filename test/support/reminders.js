import {toWallDateTime} from '../../src/rules/wall_clock';
import {setClock} from './clock';
import {createTestFolder} from './test_database';
import {startStore} from './test_store';

/** Starts the stores at the wall-clock time `now`, with one folder. */
export async function startStoreAt(now) {
  setClock(now);
  const store = await startStore();
  const folderId = await createTestFolder(store.db);
  async function addNote(fields) {
    return {id: await store.notes.createNote({folderId, ...fields}), folderId};
  }
  return {store, folderId, addNote, notifier: store.services.notifier};
}

/** Waits for the planner, and returns "time title" for what is still to ring. */
export async function listPendingReminders(store) {
  await store.reminders.refresh();
  expect(store.reminders.has_failed).toBe(false);
  return store.services.notifier
    .listPending()
    .map(({at, title}) => `${toWallDateTime(at)} ${title}`);
}
