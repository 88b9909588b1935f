import {reaction} from 'mobx';
import {createMemoryBackend} from '../../../../dev/services/transfer/memory_backend';
import {updateNote} from '../../../../src/db/note_updates';
import {BYTES_PER_MEGABYTE} from '../../../../src/rules/limits';
import {formatSyncResult} from '../../../../src/rules/sync_result';
import {
  addPickedFolder,
  createObservedBackend,
  listLinkStates,
  startSignedInStore,
  waitUntilIdle,
} from '../../../support/online';
import {addFolderWithNotes, writePicture} from '../../../support/seeding';
import {createEntitlements} from '../../../support/services/backup';
import {restartStore} from '../../../support/test_store';

let store;
let sync;
let batches;
let onBatch;

/** A note titled "conflict" or "error" gets that state. */
async function connectStore(edition = 'full') {
  const memoryBackend = createMemoryBackend(({title}) =>
    ['conflict', 'error'].includes(title) ? title : 'synced',
  );
  batches = [];
  onBatch = () => {};
  const backend = createObservedBackend(async (path, init) => {
    if (path.endsWith('/run')) {
      batches.push(JSON.parse(init.body).notes.map(({title}) => title));
      await onBatch(batches.at(-1));
    }
    return memoryBackend.fetch(path, init);
  });
  store = await startSignedInStore({
    backend,
    entitlements: createEntitlements(edition),
  });
  sync = store.online.sync;
  await sync.connectTarget('google');
}

const toNotes = titles => titles.map(title => ({title}));
const createTitles = length =>
  Array.from({length}, (_, index) => `Note ${index}`);

async function createPictureNote(title, byteCount) {
  const {attachment, html} = await writePicture(store, byteCount);
  return {title, bodyHtml: html, attachments: [attachment]};
}

describe('in Full', () => {
  beforeEach(() => connectStore());

  test('only the live notes of picked folders are sent', async () => {
    await addFolderWithNotes(store, toNotes(['Not picked']));
    const {noteIds} = await addPickedFolder(
      store,
      toNotes(['Trashed', 'Live']),
    );
    await store.notes.trashNotes([{id: noteIds[0]}]);
    await sync.syncNow();
    expect(batches).toEqual([['Live']]);
  });

  test('each note gets its own state', async () => {
    await addPickedFolder(store, toNotes(['synced', 'conflict', 'error']));
    await sync.syncNow();
    expect(await listLinkStates(store)).toEqual([
      'synced',
      'conflict',
      'error',
    ]);
    expect(formatSyncResult(sync.account.lastResult)).toBe(
      '2 notes synced · 1 conflict · 1 note not synced',
    );
  });

  test('progress advances with each batch', async () => {
    const fractions = [];
    await addPickedFolder(store, toNotes(createTitles(10)));
    const dispose = reaction(
      () => sync.progress,
      fraction => fractions.push(fraction),
    );
    await sync.syncNow();
    dispose();
    expect(fractions).toEqual([0.5, 1]);
  });

  test('a large note is sent in a batch of its own', async () => {
    await addPickedFolder(store, [
      {title: 'A'},
      await createPictureNote('Large', BYTES_PER_MEGABYTE),
      {title: 'B'},
    ]);
    await sync.syncNow();
    expect(batches).toEqual([['A'], ['Large'], ['B']]);
  });

  test('a note over the size limit fails alone', async () => {
    await addPickedFolder(store, [
      await createPictureNote('Huge', 19 * BYTES_PER_MEGABYTE),
      {title: 'A'},
    ]);
    await sync.syncNow();
    expect(await listLinkStates(store)).toEqual(['error', 'synced']);
  });

  test('a note whose upload always fails does not block the others', async () => {
    await addPickedFolder(store, [
      await createPictureNote('Large', BYTES_PER_MEGABYTE),
      {title: 'A'},
    ]);
    onBatch = titles =>
      titles.includes('Large') && Promise.reject(new Error('Timed out'));
    await sync.syncNow();
    await sync.syncNow();
    expect(await listLinkStates(store)).toEqual(['error', 'synced']);
  });

  test('a run stops once every note is failing', async () => {
    await addPickedFolder(store, toNotes(Array(30).fill('error')));
    await sync.syncNow();
    expect(batches.flat()).toHaveLength(15);
  });

  test('an edit made during a run stays due', async () => {
    const {noteIds} = await addPickedFolder(store, toNotes(['Before']));
    onBatch = () => updateNote(store.db, noteIds[0], {title: 'During'});
    await sync.syncNow();
    await sync.syncNow();
    expect(batches).toEqual([['Before'], ['During']]);
  });

  test('an offline run sets the error state and resumes at launch', async () => {
    await addPickedFolder(store, toNotes(['A']));
    store.services.backend.setFault('network-error');
    await sync.syncNow();
    expect(await listLinkStates(store)).toEqual(['error']);
    store.services.backend.setFault('succeed');
    expect(await listLinkStates(await restartStore(store))).toEqual(['synced']);
  });

  test('a queued run waits until the app is unlocked', async () => {
    await addPickedFolder(store, toNotes(['A']));
    await store.locks.setPasscode('app', '1234');
    store.services.backend.setFault('network-error');
    await sync.syncNow();
    store.services.backend.setFault('succeed');
    store = await restartStore(store);
    await store.locks.unlockScope('app', '1234');
    await waitUntilIdle(store);
    expect(batches).toEqual([['A']]);
  });

  test('changed notes are sent even if the document list fails', async () => {
    await addPickedFolder(store, toNotes(['A']));
    store.services.backend.setFault('refusal', /documents/);
    await sync.syncNow();
    expect(sync.account.lastResult).toMatchObject({
      counts: {synced: 1},
      isComplete: false,
    });
  });

  test('a locked folder syncs only while it is unlocked', async () => {
    const {folderId} = await addPickedFolder(store, toNotes(['Secret']));
    await store.locks.setPasscode(folderId, '1234');
    await sync.syncNow();
    expect(batches).toEqual([]);
    await store.locks.unlockScope(folderId, '1234');
    await sync.syncNow();
    expect(batches).toEqual([['Secret']]);
  });

  test.each([
    ['locking', folderId => store.locks.setPasscode(folderId, '1234')],
    ['unpicking', folderId => sync.setFolderPicked(folderId, false)],
  ])(
    '%s a folder during a run stops its later batches',
    async (name, excludeFolder) => {
      const {folderId} = await addPickedFolder(
        store,
        toNotes(createTitles(10)),
      );
      onBatch = () => excludeFolder(folderId);
      await sync.syncNow();
      expect(batches).toEqual([createTitles(5)]);
    },
  );

  test('more than 50 notes are sent', async () => {
    await addPickedFolder(store, toNotes(createTitles(52)));
    await sync.syncNow();
    expect(batches.flat()).toHaveLength(52);
  });
});

describe('in Lite', () => {
  let noteIds;

  beforeEach(async () => {
    await connectStore('lite');
    ({noteIds} = await addPickedFolder(store, toNotes(createTitles(52))));
  });

  test('the notes past the limit are counted before the run', async () => {
    expect(await sync.overview.fetchResult()).toMatchObject({
      dueCount: 50,
      excludedCount: 2,
    });
  });

  test('only the first 50 notes linked keep syncing', async () => {
    await sync.syncNow();
    await updateNote(store.db, noteIds[0], {title: 'Linked'});
    await updateNote(store.db, noteIds[51], {title: 'Past the limit'});
    await sync.syncNow();
    expect(batches.flat()).toEqual([...createTitles(50), 'Linked']);
  });
});
