import {addHours} from 'date-fns/addHours';
import {duplicateNote} from '../../../src/db/note_inserts';
import {getNote} from '../../../src/db/note_records';
import {updateNote} from '../../../src/db/note_updates';
import {trashNotes} from '../../../src/db/trash';
import {installFakeClock} from '../../support/clock';
import {failAllWrites} from '../../support/faults';
import {buildAttachment} from '../../support/records';
import {addFile} from '../../support/seeding';
import {createTestFolder} from '../../support/test_database';
import {restartStore, startStore} from '../../support/test_store';

const PICTURE_HTML = '<img data-attachment-id="photo-1">';

let store;
let fileUri;
let folderId;

beforeEach(async () => {
  installFakeClock();
  store = await startStore();
  folderId = await createTestFolder(store.db);
  fileUri = await addFile(store, Buffer.from('photo'));
  // A new file is exempt from clean-up for a few minutes.
  jest.setSystemTime(addHours(Date.now(), 1));
});

function buildPhoto() {
  return buildAttachment('photo-1', {fileUri, thumbnailUri: fileUri});
}

function createNoteWithPhoto() {
  return store.notes.createNote({
    folderId,
    bodyHtml: PICTURE_HTML,
    attachments: [buildPhoto()],
  });
}

function isFileKept() {
  return store.services.files.exists(store.library.getFilePath(fileUri));
}

async function isFileKeptAfterRestart() {
  store = await restartStore(store);
  return isFileKept();
}

test('a file whose row was never written is deleted', async () => {
  expect(await isFileKeptAfterRestart()).toBe(false);
});

test('emptying the trash keeps a file whose row is about to be written', async () => {
  fileUri = await addFile(store, Buffer.from('new photo'));
  await store.trash.emptyTrash();
  expect(await isFileKept()).toBe(true);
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

describe('emptying the trash while a failed save is being retried', () => {
  async function emptyTrashAfterFailedEdit(noteId, editSession) {
    await store.editor.open({noteId});
    const {session} = store.editor;
    editSession(session);
    const restoreWrites = failAllWrites(store.db);
    await store.editor.close();
    restoreWrites();
    await store.trash.emptyTrash();
    await session.save();
  }

  test('keeps the file of a new picture', async () => {
    const noteId = await store.notes.createNote({folderId});
    await emptyTrashAfterFailedEdit(noteId, session => {
      session.addAttachments([buildPhoto()]);
      session.changeText({title: '', bodyHtml: PICTURE_HTML});
    });
    expect(await isFileKept()).toBe(true);
  });

  test('keeps the file of a new photo background', async () => {
    const noteId = await store.notes.createNote({folderId});
    await emptyTrashAfterFailedEdit(noteId, session =>
      session.changeFields({themeId: `photo:${fileUri}`}),
    );
    expect(await isFileKept()).toBe(true);
  });

  test('keeps a deleted picture that Undo restored', async () => {
    const noteId = await createNoteWithPhoto();
    await updateNote(store.db, noteId, {bodyHtml: ''});
    await emptyTrashAfterFailedEdit(noteId, session =>
      session.changeText({title: '', bodyHtml: PICTURE_HTML}),
    );
    expect((await getNote(store.db, noteId)).attachments).toHaveLength(1);
  });
});
