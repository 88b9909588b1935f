import {when} from 'mobx';
import {APP_SCOPE} from '../../../src/db/gate';
import {failAllWrites, failNextWrite} from '../../support/faults';
import {PASSCODE} from '../../support/locked_store';
import {createTestFolder} from '../../support/test_database';
import {startStore} from '../../support/test_store';

let store;
let capture;

beforeEach(async () => {
  store = await startStore();
  capture = store.capture;
  capture.open();
});

function listStoredNotes() {
  return store.db.query('SELECT * FROM notes JOIN note_bodies ON noteId = id');
}

test('several saves of one memo store one note', async () => {
  capture.setText('Pay');
  capture.save();
  capture.setText('Pay rent');
  await capture.close();
  expect(await listStoredNotes()).toMatchObject([
    {type: 'quick', plainText: 'Pay rent'},
  ]);
});

test('a pause in typing stores the memo', async () => {
  capture.setText('Pay rent');
  await when(() => capture.stored_note !== null);
  expect(await listStoredNotes()).toMatchObject([{plainText: 'Pay rent'}]);
});

test('an empty memo creates no folder', async () => {
  await capture.close();
  expect(await store.db.query('SELECT * FROM folders')).toEqual([]);
});

test('a memo that is erased after a save is dropped', async () => {
  capture.setText('Pay rent');
  await capture.save();
  capture.setText(' ');
  await capture.close();
  expect(await listStoredNotes()).toEqual([]);
});

test('turning To-do off restores the typed words', async () => {
  capture.toggleTodo();
  capture.setText('Pay rent tomorrow #home');
  await capture.save();
  capture.toggleTodo();
  await capture.close();
  expect(await listStoredNotes()).toMatchObject([
    {
      type: 'quick',
      plainText: 'Pay rent tomorrow #home',
      dueAt: null,
      tags: '[]',
    },
  ]);
});

test.each([
  ['Gym #he', 'he'],
  ['Gym #', ''],
  ['Gym #health ', null],
  ['Learn C#', null],
  ['Gym\n#he', null],
])('the tag being typed in the to-do %j is %j', (text, expectedPrefix) => {
  capture.open({text, isTodo: true});
  expect(capture.tag_prefix).toBe(expectedPrefix);
});

test('a suggested tag replaces the one being typed', () => {
  capture.open({text: 'Gym #He', isTodo: true});
  capture.completeTag('health');
  expect(capture.text).toBe('Gym #health ');
});

test('a memo from the Lock screen is confirmed', async () => {
  await store.locks.setPasscode(APP_SCOPE, PASSCODE);
  await store.locks.endSession();
  capture.setText('Pay rent');
  await capture.close();
  expect(store.toasts.current.message).toBe('Memo saved');
});

test('choosing a locked folder after a save moves the memo there', async () => {
  const folderId = await createTestFolder(store.db, {passcodeHash: 'hash'});
  capture.setText('Pay rent');
  await capture.save();
  capture.setFolder(folderId);
  await capture.close();
  expect(await listStoredNotes()).toMatchObject([{folderId}]);
});

test('text from a link is not stored when the app goes to the background', async () => {
  capture.open({text: 'From a link'});
  store.app.setForeground(false);
  await new Promise(setImmediate);
  expect(await listStoredNotes()).toEqual([]);
});

test('20 MB of text is refused and the typed text stays', () => {
  capture.setText('Pay rent');
  capture.setText('x'.repeat(20e6));
  expect(capture.text).toBe('Pay rent');
  expect(store.toasts.current.message).toContain('1 MB');
});

test('a failed save keeps the text and is retried', async () => {
  capture.setText('Pay rent');
  failNextWrite(store.db);
  expect(await capture.save()).toBe(false);
  await when(() => capture.save_error === null);
  expect(await listStoredNotes()).toMatchObject([{plainText: 'Pay rent'}]);
});

describe('a memo that was closed before it could be stored', () => {
  async function closeUnsavedMemo() {
    capture.setText('Secret');
    failAllWrites(store.db);
    await capture.close();
  }

  test('is shown again', async () => {
    await closeUnsavedMemo();
    capture.open();
    expect(capture).toMatchObject({is_open: true, text: 'Secret'});
  });

  test('is not shown while the app is locked', async () => {
    await store.locks.setPasscode(APP_SCOPE, PASSCODE);
    await store.locks.endSession();
    await closeUnsavedMemo();
    capture.open();
    expect(capture.is_open).toBe(false);
  });

  test('is not shown while its folder is locked', async () => {
    const folderId = await createTestFolder(store.db);
    await store.locks.setPasscode(folderId, PASSCODE);
    capture.setFolder(folderId);
    await closeUnsavedMemo();
    capture.open();
    expect(capture.is_open).toBe(false);
  });

  test('is not shown in another library', async () => {
    await closeUnsavedMemo();
    await store.switchLibrary('other');
    capture.open();
    expect(capture).toMatchObject({is_open: true, text: ''});
  });
});
