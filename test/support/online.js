import {fork} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {when} from 'mobx';
import {injectFaults} from '../../dev/services/transfer/backend_faults';
import {openStandInAccount} from '../server/support/stand_in_account.mjs';
import {startStore} from './test_store';

export const PASSWORD = 'long enough';

const server = {};

/** Runs the real server, on PostgreSQL, for the calling test file. */
export function setUpServer() {
  beforeAll(async () => {
    server.process = fork('test/server/support/serve.mjs');
    [server.origin] = await once(server.process, 'message');
  });
  afterAll(() => {
    server.process.disconnect();
    return once(server.process, 'exit');
  });
}

/** Returns a backend service that also has `requestedPaths` and `setFault`. */
export function createObservedBackend(
  fetchPath = (path, init) => fetch(`${server.origin}/api${path}`, init),
) {
  const requestedPaths = [];
  let getFault = () => 'succeed';
  return {
    ...injectFaults({fetch: fetchPath}, path => {
      requestedPaths.push(path);
      return getFault(path);
    }),
    requestedPaths,
    setFault(fault, pathPattern = /./) {
      getFault = path => (pathPattern.test(path) ? fault : 'succeed');
    },
  };
}

export function waitUntilIdle({online: {inbox, outbox}}) {
  return when(() => outbox.sending_ids.length === 0 && !inbox.is_fetching);
}

export async function signUp(store) {
  await store.online.account.signUp({
    handle: randomUUID().slice(0, 13),
    password: PASSWORD,
  });
  await waitUntilIdle(store);
}

/** Starts a store, on the real server by default, with a new account. */
export async function startSignedInStore(serviceOverrides) {
  const store = await startStore({
    backend: createObservedBackend(),
    ...serviceOverrides,
  });
  await signUp(store);
  return store;
}

/** Creates a folder of notes, and returns `{folderId, noteIds}`. */
export async function addFolder(store, notes = []) {
  const folderId = await store.folders.createFolder({
    name: 'Work',
    color: '#2F6BD0',
    icon: 'folder',
  });
  const noteIds = [];
  for (const fields of notes) {
    noteIds.push(await store.notes.createNote({folderId, ...fields}));
  }
  return {folderId, noteIds};
}

export async function sendNote(store, noteId, handle) {
  await store.online.transfers.sendNote(noteId, handle);
  await waitUntilIdle(store);
}

export async function listInbox(store) {
  await store.online.inbox.reload();
  return store.online.inbox.rows;
}

/** Connects an account of a stand-in, and returns its controls. */
export async function connectStandIn(
  store,
  target,
  accountName = randomUUID(),
) {
  const remote = openStandInAccount(server.origin, target, accountName);
  store.services.authBrowser.authorize = remote.authorize;
  await store.online.sync.connectTarget(target);
  return remote;
}

export async function addPickedFolder(store, notes) {
  const folder = await addFolder(store, notes);
  await store.online.sync.setFolderPicked(folder.folderId, true);
  return folder;
}

export async function listLinkStates(store) {
  const links = await store.db.query(
    'SELECT state FROM sync_links ORDER BY serial',
  );
  return links.map(link => link.state);
}

/** Returns an attachment whose two files are PNGs of `byteCount` bytes each. */
export async function writePicture(store, byteCount = 100) {
  const bytes = Buffer.alloc(byteCount, randomUUID());
  bytes.write('89504e470d0a1a0a00', 'hex');
  const fileUri = await store.library.allocateFileUri('png');
  const thumbnailUri = await store.library.allocateFileUri('png');
  for (const uri of [fileUri, thumbnailUri]) {
    await store.services.files.writeBytes(
      store.library.getFilePath(uri),
      bytes,
    );
  }
  const id = randomUUID();
  const attachment = {
    id,
    kind: 'photo',
    fileUri,
    thumbnailUri,
    width: 4,
    height: 3,
  };
  return {attachment, bytes, html: `<img data-attachment-id="${id}">`};
}
