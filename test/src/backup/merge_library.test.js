import {listNoteRecords} from '../../../src/db/archive_records';
import {updateFolder} from '../../../src/db/folders';
import {APP_SCOPE} from '../../../src/db/gate';
import {createNotes} from '../../../src/db/note_inserts';
import {updateNote} from '../../../src/db/note_updates';
import {trashFolder, trashNotes} from '../../../src/db/trash';
import {MAX_VERSIONS_PER_NOTE} from '../../../src/rules/limits';
import {
  dumpLibrary,
  exportZips,
  listVisibleTitles,
  mergeFromZips,
  replaceFromZips,
  startStoreWithPhoto,
  unlockEverything,
} from '../../support/backup';
import {addFolder, createPhoto, readLibraryFile} from '../../support/seeding';
import {restartStore, startStore} from '../../support/test_store';

async function getRecord(store, noteId) {
  return (await listNoteRecords(store.db, [noteId]))[0];
}

async function readFileText(store, fileUri) {
  return String(await readLibraryFile(store, fileUri));
}

/** Starts `store` and `other` with the same folder and note. */
async function startTwoStores() {
  const context = await startStoreWithPhoto();
  const other = await startStore();
  await replaceFromZips(other, await exportZips(context.store));
  const mergeOther = async options =>
    mergeFromZips(context.store, await exportZips(other), options);
  return {...context, other, mergeOther};
}

test('merging twice keeps an edit and a new note, and doubles nothing', async () => {
  const store = await startStore();
  const folderId = await addFolder(store);
  const notes = Array.from({length: 10}, (_, index) => ({
    title: `Note ${index}`,
  }));
  const [editedId] = await createNotes(store.db, folderId, notes);
  const zips = await exportZips(store);
  await updateNote(store.db, editedId, {title: 'Edited'});
  await store.notes.createNote({folderId, title: 'Added'});

  await mergeFromZips(store, zips);
  const counts = await mergeFromZips(store, zips);

  expect(counts).toEqual({added: 0, updated: 0, unchanged: 10, skipped: 0});
  expect(await listVisibleTitles(store)).toHaveLength(11);
  expect(store.folders.all).toHaveLength(1);
  expect(await getRecord(store, editedId)).toMatchObject({
    title: 'Edited',
    versions: [{title: 'Note 0'}],
  });
});

test('merging a library’s own archive changes nothing', async () => {
  const {store} = await startStoreWithPhoto();
  const expected = await dumpLibrary(store);

  await mergeFromZips(store, await exportZips(store));

  expect(await dumpLibrary(store)).toEqual(expected);
});

test('a new note’s picture survives the clean-up of orphan files', async () => {
  const {store: source, noteId} = await startStoreWithPhoto();
  const target = await startStore();

  await mergeFromZips(target, await exportZips(source));
  const store = await restartStore(target);

  const {attachments} = await getRecord(store, noteId);
  expect(await readFileText(store, attachments[0].fileUri)).toBe('photo');
});

test('a newer copy wins, and the older keeps its picture as a version', async () => {
  const {store, other, noteId, photo, mergeOther} = await startTwoStores();
  const newPhoto = await createPhoto(other, Buffer.from('new photo'));
  const bodyHtml = `<img data-attachment-id="${newPhoto.id}">`;
  await updateNote(other.db, noteId, {
    title: 'Lisbon',
    priority: 3,
    bodyHtml,
    newAttachments: [newPhoto],
  });

  await mergeOther();
  await store.library.deleteOrphanFiles();

  const note = await getRecord(store, noteId);
  expect(note).toMatchObject({
    title: 'Lisbon',
    priority: 3,
    bodyHtml,
    versions: [{title: 'Trip', bodyHtml: expect.stringContaining(photo.id)}],
  });
  const contents = await Promise.all(
    note.attachments.map(({fileUri}) => readFileText(store, fileUri)),
  );
  expect(contents).toEqual(['photo', 'new photo']);
});

test('the older copy is kept even when a note has its limit of versions', async () => {
  const {store, noteId, mergeOther} = await startTwoStores();
  const newVersions = Array.from(
    {length: MAX_VERSIONS_PER_NOTE},
    (_, index) => ({
      createdAt: Date.now(),
      title: `Draft ${index}`,
      bodyHtml: '',
    }),
  );
  await updateNote(store.db, noteId, {title: 'Final', newVersions});

  await mergeOther();

  const {versions} = await getRecord(store, noteId);
  expect(versions.map(version => version.title)).toContain('Trip');
});

test('a live note is not moved or trashed by a newer copy', async () => {
  const {store, other, folderId, noteId, mergeOther} = await startTwoStores();
  await updateNote(other.db, noteId, {folderId: await addFolder(other)});
  await trashNotes(other.db, [noteId]);

  await mergeOther();

  expect(await getRecord(store, noteId)).toMatchObject({
    folderId,
    deleted: false,
  });
});

test('a folder that is trashed in the archive stays live, without new notes', async () => {
  const {store, other, folderId, mergeOther} = await startTwoStores();
  await other.notes.createNote({folderId, title: 'Deleted with its folder'});
  await updateFolder(other.db, folderId, {name: 'Old work'});
  await trashFolder(other.db, folderId);

  await mergeOther();

  expect(await listVisibleTitles(store)).toEqual(['Trip']);
});

test('a trashed note and folder return if they are live in the archive', async () => {
  const {store, folderId, noteId, mergeOther} = await startTwoStores();
  await trashNotes(store.db, [noteId]);
  await trashFolder(store.db, folderId);

  await mergeOther();

  expect(await listVisibleTitles(store)).toEqual(['Trip']);
});

test('a note returns from a trashed folder that the archive lacks, alone', async () => {
  const {store, noteId, mergeOther} = await startTwoStores();
  const folderId = await addFolder(store);
  await store.notes.createNote({folderId, title: 'Not in the archive'});
  await updateNote(store.db, noteId, {folderId});
  await trashFolder(store.db, folderId);

  await mergeOther();

  expect(await listVisibleTitles(store)).toEqual(['Trip']);
});

test('a trashed note stays trashed if its folder is trashed in the archive', async () => {
  const {store, other, noteId, mergeOther} = await startTwoStores();
  const folderId = await addFolder(other);
  await updateNote(other.db, noteId, {folderId});
  await trashFolder(other.db, folderId);
  await trashNotes(store.db, [noteId]);

  await mergeOther();

  expect(await listVisibleTitles(store)).toEqual([]);
});

test('a folder takes the newer name and style', async () => {
  const {store, other, folderId, mergeOther} = await startTwoStores();
  await updateFolder(other.db, folderId, {name: 'Office', color: '#123456'});

  await mergeOther();

  expect(store.folders.getFolder(folderId)).toMatchObject({
    name: 'Office',
    color: '#123456',
  });
});

test('a locked folder is not changed', async () => {
  const {store, other, folderId, noteId, mergeOther} = await startTwoStores();
  await store.locks.setPasscode(folderId, '1234');
  await updateFolder(other.db, folderId, {name: 'Renamed'});
  await updateNote(other.db, noteId, {title: 'Overwritten'});
  await other.notes.createNote({folderId, title: 'Added'});
  const expected = await dumpLibrary(store);

  const {skipped} = await mergeOther();

  expect(skipped).toBe(2);
  expect(await dumpLibrary(store)).toEqual(expected);
});

test('an unlocked folder keeps its own passcode', async () => {
  const {store, other, folderId, mergeOther} = await startTwoStores();
  await store.locks.setPasscode(folderId, '1234');
  await unlockEverything(store);
  await updateFolder(other.db, folderId, {name: 'Renamed'});

  await mergeOther({passcodes: new Map([[folderId, '9999']])});

  expect(await store.locks.confirmPasscode(folderId, '1234')).toBe(true);
});

test('a new passcode locks a folder at once', async () => {
  const {store, folderId, mergeOther} = await startTwoStores();

  await mergeOther({passcodes: new Map([[folderId, '9999']])});

  expect(await listVisibleTitles(store)).toEqual([]);
  expect(await store.locks.unlockScope(folderId, '9999')).toBe(true);
});

test('a new app passcode applies from the next launch', async () => {
  const {store, mergeOther} = await startTwoStores();

  await mergeOther({passcodes: new Map([[APP_SCOPE, '9999']])});

  expect(store.locks.is_app_locked).toBe(false);
  const {locks} = await restartStore(store);
  expect(locks.is_app_locked).toBe(true);
  expect(await locks.unlockScope(APP_SCOPE, '9999')).toBe(true);
});
