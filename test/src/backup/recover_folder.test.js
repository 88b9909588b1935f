import {listNoteRecords} from '../../../src/db/archive_records';
import {ensureQuickMemosFolder} from '../../../src/db/folders';
import {restoreFolder} from '../../../src/db/trash';
import {QUICK_MEMOS_FOLDER} from '../../../src/rules/folders';
import {
  exportZips,
  listVisibleTitles,
  recoverFromZips,
  startStoreWithPhoto,
} from '../../support/backup';
import {failAttempts} from '../../support/locked_store';
import {addFolder} from '../../support/seeding';
import {startStore} from '../../support/test_store';

/** Exports, then adds the note "Later" to the folder and locks it. */
async function exportAndLock(store, folderId) {
  const zips = await exportZips(store);
  await store.notes.createNote({folderId, title: 'Later'});
  await store.locks.setPasscode(folderId, '1234');
  return zips;
}

async function startWithLockedQuickMemos() {
  const store = await startStore();
  await ensureQuickMemosFolder(store.db);
  return {store, zips: await exportAndLock(store, QUICK_MEMOS_FOLDER.id)};
}

test('the copy has new ids and its own pictures', async () => {
  const {store, folderId, noteId, photo} = await startStoreWithPhoto();

  const copyId = await recoverFromZips(
    store,
    await exportAndLock(store, folderId),
    folderId,
  );

  const rows = await store.db.query('SELECT id FROM visible_notes');
  const [copy] = await listNoteRecords(
    store.db,
    rows.map(row => row.id),
  );
  const [{id: attachmentId, fileUri}] = copy.attachments;
  expect(rows).toHaveLength(1);
  expect(copy).toMatchObject({
    title: 'Trip',
    folderId: copyId,
    bodyHtml: `<img data-attachment-id="${attachmentId}">`,
  });
  expect(JSON.stringify(copy)).not.toMatch(
    new RegExp([folderId, noteId, photo.id].join('|')),
  );
  expect(
    await store.services.files.exists(store.library.getFilePath(fileUri)),
  ).toBe(true);
});

test('the locked folder waits in the trash with its passcode', async () => {
  const {store, folderId} = await startStoreWithPhoto();
  await recoverFromZips(store, await exportAndLock(store, folderId), folderId);
  expect(store.folders.trashed).toMatchObject([
    {id: folderId, is_locked: true, neverExpires: true},
  ]);

  await restoreFolder(store.db, folderId);
  await store.locks.unlockScope(folderId, '1234');

  expect(await listVisibleTitles(store)).toEqual(['Later', 'Trip', 'Trip']);
});

test('the same backup recovers a folder a second time', async () => {
  const {store, folderId} = await startStoreWithPhoto();
  const zips = await exportAndLock(store, folderId);
  const copyId = await recoverFromZips(store, zips, folderId, {
    passcode: '5678',
  });
  expect(await listVisibleTitles(store)).toEqual([]);

  await recoverFromZips(store, zips, copyId);

  expect(await listVisibleTitles(store)).toEqual(['Trip']);
});

test('a backup without the folder is refused', async () => {
  const {store} = await startStoreWithPhoto();
  const zips = await exportZips(store);
  const folderId = await addFolder(store, {name: 'Diary'});

  await expect(recoverFromZips(store, zips, folderId)).rejects.toThrow(
    'doesn’t hold “Diary”',
  );
});

test('new memos go to the recovered Quick Memos', async () => {
  const {store, zips} = await startWithLockedQuickMemos();

  await recoverFromZips(store, zips, QUICK_MEMOS_FOLDER.id);
  await store.notes.createNote({
    folderId: QUICK_MEMOS_FOLDER.id,
    title: 'New memo',
  });

  expect(await listVisibleTitles(store)).toEqual(['New memo']);
  expect(store.folders.trashed).toMatchObject([
    {is_locked: true, noteCount: 1},
  ]);
});

test('the locked Quick Memos keeps its wait after wrong passcodes', async () => {
  const {store, zips} = await startWithLockedQuickMemos();
  await failAttempts(store, QUICK_MEMOS_FOLDER.id, 5);

  await recoverFromZips(store, zips, QUICK_MEMOS_FOLDER.id);

  const {failureCount} = await store.locks.getAttempts(
    store.folders.trashed[0].id,
  );
  expect(failureCount).toBe(5);
});
