import {ACCOUNT_PASSWORD} from '../../../server/support/credentials.mjs';
import {
  createObservedBackend,
  listInbox,
  setUpServer,
  startSignedInStore,
} from '../../../support/online';
import {restartStore, startStore} from '../../../support/test_store';

setUpServer();

test('no request is made while signed out', async () => {
  const store = await startStore({backend: createObservedBackend()});
  await store.online.refresh();
  expect(store.services.backend.requestedPaths).toEqual([]);
});

test('a session survives a restart', async () => {
  const store = await startSignedInStore();
  const {handle} = store.online.account;
  expect((await restartStore(store)).online.account.handle).toBe(handle);
});

test('a session survives an unreachable server', async () => {
  const store = await startSignedInStore();
  store.services.backend.setFault('network-error');
  expect((await restartStore(store)).online.account.is_signed_in).toBe(true);
});

test('the token is in the keychain and not in the library', async () => {
  const {db, online, services} = await startSignedInStore();
  const {token} = online.account.session;
  expect(await services.keychain.getSecret('session')).toContain(token);
  expect(
    JSON.stringify(await db.query('SELECT * FROM metadata')),
  ).not.toContain(token);
});

test('a new library does not inherit the session', async () => {
  const store = await startSignedInStore();
  await store.switchLibrary('replacement');
  expect(store.online.account.is_signed_in).toBe(false);
  expect(await store.services.keychain.getSecret('session')).toBeNull();
});

test('signing out ends the session on the server', async () => {
  const {account} = (await startSignedInStore()).online;
  const {api} = account;
  await account.signOut();
  await expect(api.listInbox()).rejects.toMatchObject({
    code: 'invalid_session',
  });
});

test('signing out works offline', async () => {
  const store = await startSignedInStore();
  store.services.backend.setFault('network-error');
  await store.online.account.signOut();
  expect((await restartStore(store)).online.account.is_signed_in).toBe(false);
});

test('a token that the server refuses signs the user out', async () => {
  const store = await startSignedInStore();
  await store.online.account.api.signOut();
  await listInbox(store);
  expect(store.online.account.is_signed_in).toBe(false);
});

test('a deleted account cannot sign in', async () => {
  const {account} = (await startSignedInStore()).online;
  const {handle} = account;
  await account.deleteAccount(ACCOUNT_PASSWORD);
  await expect(
    account.signIn({handle, password: ACCOUNT_PASSWORD}),
  ).rejects.toMatchObject({field: 'handle'});
});

test('a wrong password for deletion leaves the user signed in', async () => {
  const {account} = (await startSignedInStore()).online;
  await expect(account.deleteAccount('a guess')).rejects.toThrow(
    'That password is wrong.',
  );
  expect(account.is_signed_in).toBe(true);
});
