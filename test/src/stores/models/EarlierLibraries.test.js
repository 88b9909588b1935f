import {APP_SCOPE} from '../../../../src/db/gate';
import {
  exportZips,
  listVisibleTitles,
  replaceFromZips,
  startStoreWithPhoto,
} from '../../../support/backup';
import {addFolder} from '../../../support/seeding';
import {restartStore, startStore} from '../../../support/test_store';

async function listEarlierLibraries(store) {
  await store.backup.earlier_libraries.reload();
  return store.backup.earlier_libraries.rows;
}

/** Sets aside a library that has an app passcode and the note "Trip". */
async function startAfterReplace() {
  const {store} = await startStoreWithPhoto();
  await store.locks.setPasscode(APP_SCOPE, '1234');
  const source = await startStore();
  await addFolder(source);
  await replaceFromZips(store, await exportZips(source));
  return store;
}

test('Replace sets the library aside with its app passcode', async () => {
  const store = await startAfterReplace();

  expect(store.locks.has_app_passcode).toBe(false);
  expect(await listEarlierLibraries(store)).toMatchObject([
    {
      id: 'initial',
      replacedAt: expect.any(Number),
      summary: {noteCount: 1, pictureCount: 1, hasAppPasscode: true},
    },
  ]);
});

test('Replace does not keep an empty library', async () => {
  const store = await startStore();

  await replaceFromZips(
    store,
    await exportZips((await startStoreWithPhoto()).store),
  );

  expect(await store.services.files.list('libraries')).toEqual([
    store.library.id,
  ]);
});

test('switching back sets the restored library aside', async () => {
  const store = await startAfterReplace();
  const restoredId = store.library.id;

  await store.backup.earlier_libraries.activateLibrary('initial');

  expect(await listVisibleTitles(store)).toEqual(['Trip']);
  expect(await listEarlierLibraries(store)).toMatchObject([{id: restoredId}]);
});

test('deleting a library removes its files and its keychain salt', async () => {
  const store = await startAfterReplace();

  await store.backup.earlier_libraries.deleteLibrary('initial');

  expect(await store.services.files.list('libraries')).toEqual([
    store.library.id,
  ]);
  expect(store.services.keychain.secrets.size).toBe(0);
});

test('Delete all data leaves an empty library and the exported archives', async () => {
  const store = await startAfterReplace();
  await store.settings.update({appearance: 'dark'});
  await store.backup.publishArchive(await store.backup.createArchive());

  await store.backup.earlier_libraries.deleteAllData(['initial']);

  expect(store.folders.all).toHaveLength(0);
  expect(store.settings.appearance).toBe('system');
  expect(await store.services.files.list('libraries')).toEqual([
    store.library.id,
  ]);
  expect(await store.services.sharedFiles.list()).toHaveLength(1);
});

test('a library that does not open is kept when a backup replaces it', async () => {
  const {store: healthyStore} = await startStoreWithPhoto();
  const {files} = healthyStore.services;
  const zips = await exportZips(healthyStore);
  const databasePath = 'libraries/initial/library.sqlite';
  const damagedBytes = Buffer.alloc(4096, 'damaged');
  await healthyStore.library.close();
  await files.writeBytes(databasePath, damagedBytes);
  const store = await restartStore(healthyStore);
  expect(store.is_ready).toBe(false);

  await replaceFromZips(store, zips);

  expect(await listVisibleTitles(store)).toEqual(['Trip']);
  expect(await listEarlierLibraries(store)).toMatchObject([
    {id: 'initial', summary: null},
  ]);
  expect(await files.readBytes(databasePath)).toEqual(damagedBytes);
});
