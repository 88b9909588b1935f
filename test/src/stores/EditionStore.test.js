import {
  LITE_BACKGROUND_IDS,
  LITE_MAX_LOCKED_FOLDERS,
} from '../../../src/rules/edition_limits';
import {exportZips, replaceFromZips} from '../../support/backup';
import {addFolder} from '../../support/seeding';
import {createEntitlements} from '../../support/services/backup';
import {startStore} from '../../support/test_store';

const startLiteStore = () =>
  startStore({entitlements: createEntitlements('lite')});

async function addFolders(store, folderCount, fields) {
  for (let index = 0; index < folderCount; index++) {
    await addFolder(store, fields);
  }
}

test.each([
  [4, true],
  [5, false],
])(
  'Lite with %d locked folders can lock another: %p',
  async (folderCount, expected) => {
    const store = await startLiteStore();

    await addFolders(store, folderCount, {passcodeHash: 'hash'});

    expect(store.edition.can_lock_another_folder).toBe(expected);
  },
);

test('Lite has ten backgrounds', async () => {
  const {edition} = await startLiteStore();
  const themeIds = [...LITE_BACKGROUND_IDS, 'photo:files/a.jpg'];

  expect(themeIds.filter(edition.isBackgroundAvailable)).toHaveLength(10);
});

test('Lite syncs 50 notes', async () => {
  const {edition} = await startLiteStore();
  expect(edition.max_synced_notes).toBe(50);
});

test('buying Full removes the limits', async () => {
  const store = await startLiteStore();
  await addFolders(store, LITE_MAX_LOCKED_FOLDERS, {passcodeHash: 'hash'});

  await store.edition.purchaseFull();

  expect(store.edition).toMatchObject({
    can_lock_another_folder: true,
    max_synced_notes: Infinity,
  });
  expect(store.edition.isBackgroundAvailable('photo:files/a.jpg')).toBe(true);
});

test('a restore into Lite keeps every background and lock', async () => {
  const [full, lite] = [await startStore(), await startLiteStore()];
  await addFolders(full, 6, {themeId: 'full-only'});
  const passcodes = new Map(full.folders.all.map(({id}) => [id, '1234']));

  await replaceFromZips(lite, await exportZips(full), {passcodes});

  expect(lite.edition.is_full).toBe(false);
  expect(lite.folders.locked.map(folder => folder.themeId)).toEqual(
    Array(6).fill('full-only'),
  );
});
