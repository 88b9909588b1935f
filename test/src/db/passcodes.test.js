import {updateFolder} from '../../../src/db/folders';
import {APP_SCOPE} from '../../../src/db/gate';
import {removeKeychainSalt} from '../../../src/db/passcode_hashes';
import {PASSCODE, startLockedStore} from '../../support/locked_store';
import {restartStore} from '../../support/test_store';

const NEW_PASSCODE = '9073';

const rejectCall = () => Promise.reject(new Error('Simulated failure'));

describe('storage', () => {
  test('equal passcodes have different hashes', async () => {
    const {locks} = await startLockedStore();
    expect(await locks.hashPasscode(PASSCODE)).not.toBe(
      await locks.hashPasscode(PASSCODE),
    );
  });

  test('no passcode reaches the database, settings or keychain', async () => {
    const {store, locks, folderId} = await startLockedStore();
    const spies = [
      jest.spyOn(store.db, 'query'),
      jest.spyOn(store.db, 'batch'),
      jest.spyOn(store.services.settings, 'setItem'),
      jest.spyOn(store.services.keychain, 'setSecret'),
    ];
    for (const scope of [APP_SCOPE, folderId]) {
      await locks.setPasscode(scope, NEW_PASSCODE);
      await locks.unlockScope(scope, NEW_PASSCODE);
    }
    // Random identifiers and digests can contain any four digits.
    const writtenText = JSON.stringify(
      spies.map(spy => spy.mock.calls),
    ).replace(/[\da-f-]{13,}/g, '');
    expect(writtenText).toContain('scrypt$');
    expect(writtenText).not.toContain(NEW_PASSCODE);
  });

  test('a changed passcode replaces the old one', async () => {
    const {locks, folderId} = await startLockedStore();
    await locks.setPasscode(folderId, NEW_PASSCODE);
    expect(await locks.unlockScope(folderId, PASSCODE)).toBe(false);
    expect(await locks.unlockScope(folderId, NEW_PASSCODE)).toBe(true);
  });
});

describe('the keychain', () => {
  test('holds one salt per library until it is removed', async () => {
    const {store, locks} = await startLockedStore();
    await locks.setPasscode(APP_SCOPE, PASSCODE);
    expect(store.services.keychain.secrets.size).toBe(1);
    await removeKeychainSalt(store.services, store.db);
    expect(store.services.keychain.secrets.size).toBe(0);
  });

  test('is restored from the fallback salt if it is empty', async () => {
    const {store, folderId} = await startLockedStore();
    const {secrets} = store.services.keychain;
    const expectedSecrets = new Map(secrets);
    secrets.clear();
    const {locks} = await restartStore(store);
    expect(await locks.unlockScope(folderId, PASSCODE)).toBe(true);
    expect(secrets).toEqual(expectedSecrets);
  });

  test('can fail without changing which passcode works', async () => {
    const {store, locks, folderId} = await startLockedStore();
    store.services.keychain.getSecret = rejectCall;
    store.services.keychain.setSecret = rejectCall;
    expect(await locks.unlockScope(folderId, NEW_PASSCODE)).toBe(false);
    expect(await locks.unlockScope(folderId, PASSCODE)).toBe(true);
  });
});

test.each([
  [
    'scrypt fails',
    store =>
      jest
        .spyOn(store.services.crypto, 'deriveKey')
        .mockImplementation(rejectCall),
  ],
  [
    'the hash is corrupt',
    (store, folderId) => updateFolder(store.db, folderId, {passcodeHash: ''}),
  ],
  [
    'the attempt cannot be stored',
    store => store.db.query('PRAGMA query_only = ON'),
  ],
])('the lock stays closed if %s', async (_, injectFault) => {
  const {store, locks, folderId, isNoteReadable} = await startLockedStore();
  await injectFault(store, folderId);
  await expect(locks.unlockScope(folderId, PASSCODE)).rejects.toBeDefined();
  expect(await isNoteReadable()).toBe(false);
});

describe.each([
  ['setting', null, NEW_PASSCODE],
  ['changing', PASSCODE, NEW_PASSCODE],
  ['removing', PASSCODE, null],
])('a kill while %s a passcode', (_, oldPasscode, newPasscode) => {
  /** Resolves to the store that starts after a kill in the first transaction. */
  async function restartDuringWrite({isCommitted}) {
    const {store, locks} = await startLockedStore();
    await locks.setPasscode(APP_SCOPE, oldPasscode);
    const runBatch = store.db.batch.bind(store.db);
    await new Promise(resolve => {
      store.db.batch = async statements => {
        const isGateUpdate = statements[0][0].includes('unlocked_scopes');
        if (isGateUpdate || isCommitted) {
          await runBatch(statements);
        }
        return isGateUpdate || new Promise(resolve);
      };
      locks.setPasscode(APP_SCOPE, newPasscode);
    });
    return restartStore(store);
  }

  async function acceptsPasscode({locks}, passcode) {
    return passcode === null
      ? !locks.has_app_passcode
      : locks.unlockScope(APP_SCOPE, passcode);
  }

  test('before the commit leaves the old state', async () => {
    const store = await restartDuringWrite({isCommitted: false});
    expect(await acceptsPasscode(store, oldPasscode)).toBe(true);
  });

  test('after the commit leaves the new state', async () => {
    const store = await restartDuringWrite({isCommitted: true});
    expect(await acceptsPasscode(store, newPasscode)).toBe(true);
  });
});
