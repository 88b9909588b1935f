import {randomUUID} from 'node:crypto';
import {createUser} from './api_client.mjs';
import {openStandInAccount} from './stand_in_account.mjs';

export const TARGETS = ['google', 'evernote'];

export function buildNote(fields) {
  return {
    id: randomUUID(),
    title: 'Trip',
    html: '<p>first</p>',
    tags: [],
    ...fields,
  };
}

/** Returns the error code of a sync result, or else its state. */
export function getOutcome({state, error}) {
  return error?.code ?? state;
}

/** Returns a new user with an account at `target` that is not yet connected. */
export async function createCloudUser(server, target) {
  const user = await createUser(server);
  const remote = openStandInAccount(server.origin, target, user.handle);
  const defaultReplicaId = randomUUID();

  async function requestGrant(decision) {
    const {body} = await user.post(`/sync/${target}/connect`);
    const appUrl = await remote.authorize(body.authorizationUrl, decision);
    return Object.fromEntries(new URL(appUrl).searchParams);
  }

  const redeemGrant = grant => user.post(`/sync/${target}/callback`, grant);

  async function syncNotes(notes, replicaId = defaultReplicaId) {
    const {body} = await user.post(`/sync/${target}/run`, {replicaId, notes});
    return body.results;
  }

  return {
    ...user,
    remote,
    requestGrant,
    redeemGrant,
    connect: async () => redeemGrant(await requestGrant()),
    getAccount: async () =>
      (await user.get(`/sync/${target}/status`)).body.account,
    syncNotes,
    syncNote: async (note, replicaId) =>
      (await syncNotes([note], replicaId))[0],
    /** Resolves to `[title, text]` for each document outside the trash. */
    listRemoteTexts: async () =>
      (await remote.listDocuments())
        .filter(document => !document.isTrashed)
        .map(({title, content}) => [title, content.replace(/<[^>]*>/g, '')]),
  };
}

export async function createConnectedUser(server, target) {
  const user = await createCloudUser(server, target);
  await user.connect();
  return user;
}
