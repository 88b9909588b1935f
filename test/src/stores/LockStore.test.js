import {APP_SCOPE} from '../../../src/db/gate';
import {getNote} from '../../../src/db/note_records';
import {updateNote} from '../../../src/db/note_updates';
import {
  suspendAndResumeApp,
  PASSCODE,
  startLockedStore,
  startStoreWithNote,
  startUnlockedStore,
  WRONG_PASSCODE,
} from '../../support/locked_store';
import {restartStore} from '../../support/test_store';

const TestSheet = () => null;

async function searchForSecret(store) {
  store.search.setText('secret');
  await store.search.reload();
  expect(store.search.rows).toHaveLength(1);
}

describe('unlocking', () => {
  test('the correct passcode opens the gate', async () => {
    const {isNoteReadable} = await startUnlockedStore();
    expect(await isNoteReadable()).toBe(true);
  });

  test('a wrong passcode leaves the gate closed', async () => {
    const {locks, folderId, isNoteReadable} = await startLockedStore();
    expect(await locks.unlockScope(folderId, WRONG_PASSCODE)).toBe(false);
    expect(await isNoteReadable()).toBe(false);
  });

  test('confirming a passcode does not unlock', async () => {
    const {locks, folderId, isNoteReadable} = await startLockedStore();
    expect(await locks.confirmPasscode(folderId, PASSCODE)).toBe(true);
    expect(await isNoteReadable()).toBe(false);
  });

  test('the app passcode does not open a folder with the same one', async () => {
    const {store, locks, isNoteReadable} = await startLockedStore();
    await locks.setPasscode(APP_SCOPE, PASSCODE);
    suspendAndResumeApp(store);
    await locks.unlockScope(APP_SCOPE, PASSCODE);
    expect(await isNoteReadable()).toBe(false);
  });

  test('a check that finishes after the user left unlocks nothing', async () => {
    const {store, locks, folderId, isNoteReadable} = await startLockedStore();
    const unlocking = locks.unlockScope(folderId, PASSCODE);
    store.app.setForeground(false);
    expect(await unlocking).toBe(false);
    expect(await isNoteReadable()).toBe(false);
  });

  test('the app starts locked if it has a passcode', async () => {
    const {store, locks, noteId} = await startStoreWithNote();
    await locks.setPasscode(APP_SCOPE, PASSCODE);
    const restarted = await restartStore(store);
    expect(restarted.locks.is_app_locked).toBe(true);
    expect(await getNote(restarted.db, noteId)).toBeNull();
  });
});

describe('setting a passcode', () => {
  test('the app stays unlocked', async () => {
    const {locks, isNoteReadable} = await startStoreWithNote();
    await locks.setPasscode(APP_SCOPE, PASSCODE);
    expect(await isNoteReadable()).toBe(true);
  });

  test('the folder on screen stays unlocked', async () => {
    const {locks, folderId, isNoteReadable} = await startStoreWithNote();
    locks.focusFolder(folderId);
    await locks.setPasscode(folderId, PASSCODE);
    expect(await isNoteReadable()).toBe(true);
  });

  test('a folder off screen loses its loaded content at once', async () => {
    const {store, locks, folderId} = await startStoreWithNote();
    await searchForSecret(store);
    await locks.setPasscode(folderId, PASSCODE);
    expect(store.search.rows).toEqual([]);
  });

  test('the folder on screen loses its loaded content when it locks', async () => {
    const {store, locks, folderId} = await startStoreWithNote();
    await searchForSecret(store);
    locks.focusFolder(folderId);
    await locks.setPasscode(folderId, PASSCODE);
    suspendAndResumeApp(store);
    expect(store.search.rows).toEqual([]);
  });

  test('a failure leaves no unlocked scope behind', async () => {
    const {store, locks} = await startStoreWithNote();
    store.services.crypto.deriveKey = () => Promise.reject(new Error('scrypt'));
    await expect(locks.setPasscode(APP_SCOPE, PASSCODE)).rejects.toThrow(
      'scrypt',
    );
    expect(store.library.unlocked_scopes).toEqual([]);
  });

  test('removing it unlocks the folder permanently', async () => {
    const {store, locks, folderId, isNoteReadable} = await startLockedStore();
    await locks.setPasscode(folderId, null);
    suspendAndResumeApp(store);
    expect(await isNoteReadable()).toBe(true);
  });
});

describe('locking', () => {
  test('dismisses sheets and toasts', async () => {
    const {store} = await startUnlockedStore();
    store.sheets.open(TestSheet, {title: 'Secret'});
    store.toasts.show('Secret');
    suspendAndResumeApp(store);
    expect([store.sheets.stack, store.toasts.current]).toEqual([[], null]);
  });

  test('dismisses a sheet that a confirmed passcode opened', async () => {
    const {store, locks, folderId} = await startLockedStore();
    await locks.confirmPasscode(folderId, PASSCODE);
    store.sheets.open(TestSheet);
    suspendAndResumeApp(store);
    expect(store.sheets.stack).toEqual([]);
  });

  test('after a confirmation, increments lock_revision', async () => {
    const {store, locks, folderId} = await startLockedStore();
    await locks.confirmPasscode(folderId, PASSCODE);
    const previousRevision = store.library.lock_revision;
    suspendAndResumeApp(store);
    expect(store.library.lock_revision).toBeGreaterThan(previousRevision);
  });

  test('with nothing to lock, leaving changes nothing', async () => {
    const {store} = await startLockedStore();
    store.sheets.open(TestSheet);
    store.toasts.show('Moved');
    store.search.setText('milk');
    suspendAndResumeApp(store);
    expect(store.sheets.stack).toHaveLength(1);
    expect(store.toasts.current.message).toBe('Moved');
    expect(store.search.text).toBe('milk');
  });

  test('keeps a Quick Memo open if no passcode protects it', async () => {
    const {store} = await startUnlockedStore();
    store.capture.open();
    store.sheets.open(TestSheet);
    suspendAndResumeApp(store);
    expect(store.sheets.stack).toHaveLength(1);
  });

  test('dismisses a Quick Memo that writes to a locked folder', async () => {
    const {store, folderId} = await startLockedStore();
    store.capture.open();
    store.capture.setFolder(folderId);
    store.sheets.open(TestSheet);
    suspendAndResumeApp(store);
    expect(store.sheets.stack).toEqual([]);
  });

  test('a save that arrives after the lock is stored', async () => {
    const {store, locks, folderId, noteId} = await startUnlockedStore();
    suspendAndResumeApp(store);
    await updateNote(store.db, noteId, {title: 'Last words'});
    await locks.unlockScope(folderId, PASSCODE);
    expect((await getNote(store.db, noteId)).title).toBe('Last words');
  });

  test('an unlocked folder locks when it is trashed, and Undo stays', async () => {
    const {store, locks, folderId} = await startUnlockedStore();
    await store.folders.getFolder(folderId).moveToTrash();
    await store.folders.reload();
    expect(locks.isLocked(folderId)).toBe(true);
    expect(store.toasts.current.action.label).toBe('Undo');
  });
});
