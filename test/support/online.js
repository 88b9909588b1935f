import {fork} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {when} from 'mobx';
import {injectFaults} from '../../dev/services/transfer/backend_faults';
import {createCredentials} from '../server/support/credentials.mjs';
import {openStandInAccount} from '../server/support/stand_in_account.mjs';
import {addFolderWithNotes} from './seeding';
import {startStore} from './test_store';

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
  await store.online.account.signUp(createCredentials());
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
  const folder = await addFolderWithNotes(store, notes);
  await store.online.sync.setFolderPicked(folder.folderId, true);
  return folder;
}

export async function listLinkStates(store) {
  const links = await store.db.query(
    'SELECT state FROM sync_links ORDER BY serial',
  );
  return links.map(link => link.state);
}
