import {getNote} from '../../../../src/db/note_records';
import {updateNote} from '../../../../src/db/note_updates';
import {ACCOUNT_PASSWORD} from '../../../server/support/credentials.mjs';
import {
  addPickedFolder,
  connectStandIn,
  listLinkStates,
  setUpServer,
  signUp,
  startSignedInStore,
  waitUntilIdle,
} from '../../../support/online';
import {writePicture} from '../../../support/seeding';
import {startStore} from '../../../support/test_store';

setUpServer();

let store;
let sync;
let remote;
let noteId;

async function syncFirstNote(target) {
  store = await startSignedInStore();
  sync = store.online.sync;
  remote = await connectStandIn(store, target);
  [noteId] = (
    await addPickedFolder(store, [{title: 'Trip', bodyHtml: '<p>first</p>'}])
  ).noteIds;
  await sync.syncNow();
}

async function editAndSync(changes = {bodyHtml: '<p>second</p>'}) {
  await updateNote(store.db, noteId, changes);
  await sync.syncNow();
}

async function listPickedFolders() {
  await sync.connection.reload();
  return sync.picked_folders;
}

const matchDocument = (title, text) => ({
  title,
  content: expect.stringContaining(text),
});

describe.each([
  [
    'google',
    {tick: '☑\ufe0e Tent', picture: 'src="data:image/png;base64,iVBOR'},
  ],
  [
    'evernote',
    {
      tick: '<en-todo checked="true"/>Tent',
      picture: '<en-media type="image/png"',
    },
  ],
])('%s', (target, markup) => {
  beforeEach(() => syncFirstNote(target));

  test('a run records the remote document in the SyncLink', async () => {
    await editAndSync();
    const [{id, updatedAt}] = await remote.listDocuments();
    expect(await store.db.query('SELECT * FROM sync_links')).toMatchObject([
      {
        noteId,
        target,
        state: 'synced',
        remoteId: id,
        remoteUpdatedAt: updatedAt,
      },
    ]);
  });

  test('ticks, dates and pictures reach the document', async () => {
    const {attachment, html} = await writePicture(store);
    await editAndSync({
      dueAt: '2031-05-01',
      bodyHtml: `<ul data-type="taskList"><li data-checked="true"><p>Tent</p></li></ul>${html}`,
      newAttachments: [attachment],
    });
    const [{content}] = await remote.listDocuments();
    expect(content).toContain(markup.tick);
    expect(content).toContain(markup.picture);
    expect(content).toContain('1 May 2031');
  });

  test('a second run sends no note', async () => {
    await sync.syncNow();
    expect(
      store.services.backend.requestedPaths.filter(path =>
        path.endsWith('/run'),
      ),
    ).toHaveLength(1);
  });

  test('a conflict keeps the local note and copies the remote text', async () => {
    const [{id, content}] = await remote.listDocuments();
    await remote.editDocument(id, {
      content: content.replace('first', 'remote'),
    });
    await editAndSync();
    expect((await getNote(store.db, noteId)).bodyHtml).toBe('<p>second</p>');
    expect(await listLinkStates(store)).toEqual(['conflict']);
    expect(await remote.listDocuments()).toMatchObject([
      matchDocument('Trip', 'second'),
      matchDocument('Trip (conflict)', 'remote'),
    ]);
  });

  test('a deleted document is made again although the note is unchanged', async () => {
    await remote.purgeDocument((await remote.listDocuments())[0].id);
    await sync.syncNow();
    expect(await remote.listDocuments()).toMatchObject([
      matchDocument('Trip', 'first'),
    ]);
  });

  test('a note that failed is sent by the next run', async () => {
    await remote.setFault({kind: 'storage_full', requestCount: 1});
    await editAndSync();
    expect(await listLinkStates(store)).toEqual(['error']);
    await sync.syncNow();
    expect(await remote.listDocuments()).toMatchObject([
      matchDocument('Trip', 'second'),
    ]);
  });

  test('a run whose reply was lost makes no conflict', async () => {
    store.services.backend.setFault('lost-reply', /run$/);
    await editAndSync();
    store.services.backend.setFault('succeed');
    await editAndSync({bodyHtml: '<p>third</p>'});
    expect(await remote.listDocuments()).toMatchObject([
      matchDocument('Trip', 'third'),
    ]);
  });

  test('connecting the same account again resumes after a revocation', async () => {
    await remote.revokeAccess();
    await editAndSync();
    expect((await sync.overview.fetchResult()).problems[0].failure).toMatch(
      'Connect again.',
    );
    await connectStandIn(store, target, remote.name);
    await sync.syncNow();
    expect(await remote.listDocuments()).toMatchObject([
      matchDocument('Trip', 'second'),
    ]);
  });
});

describe('changing account', () => {
  beforeEach(() => syncFirstNote('google'));

  test('another cloud account clears the picked folders', async () => {
    await connectStandIn(store, 'google');
    expect(await listPickedFolders()).toEqual([]);
  });

  test('another Tuckleaf account clears the picked folders', async () => {
    await store.online.account.signOut();
    await signUp(store);
    await connectStandIn(store, 'google', remote.name);
    expect(await listPickedFolders()).toEqual([]);
  });

  test('closing the consent page changes nothing', async () => {
    store.services.authBrowser.authorize = async () => null;
    await sync.connectTarget('evernote');
    expect(await listPickedFolders()).toHaveLength(1);
  });

  test('disconnecting turns Cloud Sync off and keeps the documents', async () => {
    await sync.disconnectTarget();
    expect([store.settings.syncTarget, await listLinkStates(store)]).toEqual([
      'none',
      [],
    ]);
    expect(await remote.listDocuments()).toHaveLength(1);
  });

  test('nothing is sent to an account that another phone connected', async () => {
    const otherPhone = await startStore({backend: store.services.backend});
    await otherPhone.online.account.signIn({
      handle: store.online.account.handle,
      password: ACCOUNT_PASSWORD,
    });
    await waitUntilIdle(otherPhone);
    const otherRemote = await connectStandIn(otherPhone, 'google');
    await editAndSync();
    expect(await otherRemote.listDocuments()).toEqual([]);
    expect(store.toasts.current.message).toBe(
      'Google Docs was disconnected. Connect it again.',
    );
  });
});
