import {APP_SCOPE} from '../../../src/db/gate';
import {BackupTask} from '../../../src/stores/models/BackupTask';
import {
  exportZips,
  listVisibleTitles,
  PASSWORD,
  replaceFromZips,
  startStoreWithPhoto,
  unlockEverything,
} from '../../support/backup';
import {addFolder, addPhotoNote} from '../../support/seeding';

async function startStoreWithLockedDiary() {
  const {store} = await startStoreWithPhoto();
  const folderId = await addFolder(store, {name: 'Diary'});
  await addPhotoNote(
    store,
    {folderId, title: 'Secret title'},
    Buffer.from('Secret photo'),
  );
  await store.locks.setPasscode(folderId, '1234');
  return store;
}

test('a large archive is written as dated, numbered parts', async () => {
  const {store} = await startStoreWithPhoto();

  const {parts} = await store.backup.createArchive({
    partLimits: {maxSize: 1e6, maxCount: 2},
  });

  expect(parts.map(part => part.name)).toEqual([
    expect.stringMatching(/^Tuckleaf-\d{4}-\d\d-\d\d-\d{6}-part-1-of-2\.zip$/),
    expect.stringMatching(/-part-2-of-2\.zip$/),
  ]);
});

test('a missing file names its note and leaves a valid archive', async () => {
  const {store, photo} = await startStoreWithPhoto();
  await store.services.files.remove(store.library.getFilePath(photo.fileUri));

  const archive = await store.backup.createArchive();
  await replaceFromZips(store, await exportZips(store));

  expect(archive.incompleteRecordNames).toEqual(['Trip']);
  expect(await listVisibleTitles(store)).toEqual(['Trip']);
});

test('a locked folder is left out and named', async () => {
  const store = await startStoreWithLockedDiary();

  const archive = await store.backup.createArchive();
  const bytes = await store.services.files.readBytes(archive.parts[0].path);

  expect(archive.skippedFolderNames).toEqual(['Diary']);
  expect(String(bytes)).toContain('Trip');
  expect(String(bytes)).not.toMatch(/Secret|Diary/);
});

test('an unlocked folder is never exported without a password', async () => {
  const store = await startStoreWithLockedDiary();
  await unlockEverything(store);

  await expect(exportZips(store)).rejects.toThrow('password is required');
});

test('an app passcode requires a password', async () => {
  const {store} = await startStoreWithPhoto();
  await store.locks.setPasscode(APP_SCOPE, '1234');

  await expect(exportZips(store)).rejects.toThrow('password is required');
});

test('a password hides names, text and pictures', async () => {
  const store = await startStoreWithLockedDiary();
  await unlockEverything(store);

  const [bytes] = await exportZips(store, {password: PASSWORD});

  expect(String(bytes)).not.toMatch(/Secret|Diary|Trip|scrypt/);
});

test.each([0.1, 0.5])(
  'cancelling at %d leaves no files',
  async cancelFraction => {
    const {store} = await startStoreWithPhoto();
    const task = BackupTask.create({}, store.services);

    const archive = await task.run(reportProgress =>
      store.backup.createArchive({
        onProgress(fraction) {
          if (fraction >= cancelFraction) {
            task.cancel();
          }
          reportProgress(fraction);
        },
      }),
    );

    expect(archive).toBeUndefined();
    expect(await store.services.files.list('backup/export')).toEqual([]);
    expect(store.services.wakeLock.tags.size).toBe(0);
  },
);

test.each([
  [null, 1],
  [PASSWORD, 0],
])(
  'an archive with password %p counts as %d readable zips',
  async (password, expectedCount) => {
    const {store} = await startStoreWithPhoto();

    await store.backup.publishArchive(
      await store.backup.createArchive({password}),
    );

    const {deletableNames} = await store.backup.findUnencryptedZips();
    expect(deletableNames).toHaveLength(expectedCount);
  },
);
