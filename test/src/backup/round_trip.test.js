import fc from 'fast-check';
import JSZip from 'jszip';
import {APP_SCOPE} from '../../../src/db/gate';
import {createNotes} from '../../../src/db/note_inserts';
import {arbitraryLibrary, storeLibrary} from '../../support/arbitrary_library';
import {
  dumpLibrary,
  exportZips,
  listVisibleTitles,
  PASSWORD,
  replaceFromZips,
  startStoreWithPhoto,
  unlockEverything,
} from '../../support/backup';
import {restartStore, startStore, stopStore} from '../../support/test_store';

async function repackZip(bytes, getPaths) {
  const zip = new JSZip();
  for (const entry of Object.values((await JSZip.loadAsync(bytes)).files)) {
    const [path, ...metadataPaths] = getPaths(entry.name);
    metadataPaths.forEach(metadataPath => zip.file(metadataPath, 'metadata'));
    zip.file(path, await entry.async('nodebuffer'));
  }
  return zip.generateAsync({
    type: 'nodebuffer',
    compression: 'DEFLATE',
    streamFiles: true,
  });
}

test('Replace restores any library, field for field and file for file', async () => {
  const partSize = fc.constantFrom(3000, 1e6);
  const property = fc.asyncProperty(
    arbitraryLibrary,
    partSize,
    async (folders, maxSize) => {
      const [source, target] = [await startStore(), await startStore()];
      await storeLibrary(source, folders);
      const zips = await exportZips(source, {
        partLimits: {maxSize, maxCount: 100},
      });

      await replaceFromZips(target, zips.reverse());

      expect(await dumpLibrary(target)).toEqual(await dumpLibrary(source));
      await Promise.all([source, target].map(stopStore));
    },
  );
  await fc.assert(property, {seed: 8, numRuns: 25, endOnFailure: true});
}, 120000);

test('notes that span several chunks all return, and are searchable', async () => {
  const {store, folderId} = await startStoreWithPhoto();
  const notes = Array.from({length: 1200}, (_, index) => ({
    title: `Minutes ${index}`,
  }));
  await createNotes(store.db, folderId, notes);
  const expected = await dumpLibrary(store);

  await replaceFromZips(store, await exportZips(store));

  expect(await dumpLibrary(store)).toEqual(expected);
  expect(
    await store.db.query("SELECT rowid FROM text_index('minutes')"),
  ).toHaveLength(1200);
});

test('Replace restores the settings', async () => {
  const [source, target] = [await startStore(), await startStore()];
  const settings = {
    appearance: 'dark',
    overdueAlarm: false,
    defaultStyle: {font: 'lora', fontSize: 20},
    recentColors: ['#123456'],
  };
  await source.settings.update(settings);

  await replaceFromZips(target, await exportZips(source));

  expect(target.settings.toJSON()).toEqual(source.settings.toJSON());
});

test.each([
  [
    'macOS',
    name => [
      `Backup 2/${name}`,
      `__MACOSX/Backup 2/._${name}`,
      'Backup 2/.DS_Store',
    ],
  ],
  [
    'Windows',
    name => [
      `Sauvegardé\\${name.replace('/', '\\')}`,
      'Sauvegardé\\files\\Thumbs.db',
    ],
  ],
  ['Linux', name => [`./${name}`]],
])('an archive zipped again on %s imports the same', async (_, getPaths) => {
  const {store} = await startStoreWithPhoto();
  const target = await startStore();
  const [bytes] = await exportZips(store);

  await replaceFromZips(target, [await repackZip(bytes, getPaths)]);

  expect(await dumpLibrary(target)).toEqual(await dumpLibrary(store));
});

test('a password matches in any Unicode form and with outer spaces', async () => {
  const {store} = await startStoreWithPhoto();
  const target = await startStore();
  const zips = await exportZips(store, {password: 'caf\u00e9 1234'});

  await replaceFromZips(target, zips, {password: ' cafe\u0301 １２３４\n'});

  expect(await dumpLibrary(target)).toEqual(await dumpLibrary(store));
});

test('Replace locks the app and folders with their new passcodes', async () => {
  const {store: source, folderId} = await startStoreWithPhoto();
  await source.locks.setPasscode(folderId, '1234');
  await unlockEverything(source);
  const zips = await exportZips(source, {password: PASSWORD});
  const passcodes = new Map([
    [APP_SCOPE, '1111'],
    [folderId, '2222'],
  ]);

  await replaceFromZips(source, zips, {password: PASSWORD, passcodes});
  const store = await restartStore(source);

  expect(await store.locks.unlockScope(APP_SCOPE, '1111')).toBe(true);
  expect(await store.locks.unlockScope(folderId, '1234')).toBe(false);
  expect(await listVisibleTitles(store)).toEqual([]);
  expect(await store.locks.unlockScope(folderId, '2222')).toBe(true);
  expect(await listVisibleTitles(store)).toEqual(['Trip']);
});
