import {duplicateNote} from '../../../src/db/note_inserts';
import {updateNote} from '../../../src/db/note_updates';
import {trashNotes} from '../../../src/db/trash';
import {createTestFolder} from '../../support/test_database';
import {restartStore, startStore} from '../../support/test_store';

const PICTURE_HTML = '<img data-attachment-id="photo-1">';

let store;
let fileUri;
let folderId;

beforeEach(async () => {
  store = await startStore();
  folderId = await createTestFolder(store.db);
  fileUri = await store.library.allocateFileUri('jpg');
  await store.services.files.writeBytes(
    store.library.getFilePath(fileUri),
    Buffer.from('photo'),
  );
});

function createNoteWithPhoto() {
  return store.notes.createNote({
    folderId,
    bodyHtml: PICTURE_HTML,
    attachments: [
      {
        id: 'photo-1',
        kind: 'photo',
        fileUri,
        thumbnailUri: fileUri,
        width: 4,
        height: 3,
      },
    ],
  });
}

async function isFileKeptAfterRestart() {
  store = await restartStore(store);
  return store.services.files.exists(store.library.getFilePath(fileUri));
}

test('a file whose row was never written is deleted', async () => {
  expect(await isFileKeptAfterRestart()).toBe(false);
});

test('the file of a deleted picture is deleted', async () => {
  await updateNote(store.db, await createNoteWithPhoto(), {bodyHtml: ''});
  expect(await isFileKeptAfterRestart()).toBe(false);
});

test('a file that an earlier version shows is kept', async () => {
  await updateNote(store.db, await createNoteWithPhoto(), {
    bodyHtml: '',
    newVersions: [{title: '', bodyHtml: PICTURE_HTML, createdAt: 1}],
  });
  expect(await isFileKeptAfterRestart()).toBe(true);
});

test('a file that a copy shares is kept when the original is purged', async () => {
  const noteId = await createNoteWithPhoto();
  await duplicateNote(store.db, noteId);
  await trashNotes(store.db, [noteId]);
  await store.trash.emptyTrash();
  expect(await isFileKeptAfterRestart()).toBe(true);
});

test('a photo background is kept', async () => {
  await store.notes.createNote({folderId, themeId: `photo:${fileUri}`});
  expect(await isFileKeptAfterRestart()).toBe(true);
});

test('a replaced photo background is deleted', async () => {
  const noteId = await store.notes.createNote({
    folderId,
    themeId: `photo:${fileUri}`,
  });
  await store.library.deleteOrphanFiles();
  await updateNote(store.db, noteId, {themeId: null});
  expect(await isFileKeptAfterRestart()).toBe(false);
});
