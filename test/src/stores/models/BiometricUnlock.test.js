import {APP_SCOPE} from '../../../../src/db/gate';
import {
  failAttempts,
  PASSCODE,
  startLockedStore,
} from '../../../support/locked_store';
import {restartStore} from '../../../support/test_store';

async function startOptedInStore() {
  const context = await startLockedStore();
  const {biometrics} = context.locks;
  await biometrics.enableScope(context.folderId);
  return {...context, biometrics, sensor: context.store.services.biometrics};
}

test('unlocks a scope that opted in, also after a restart', async () => {
  const {store, folderId} = await startOptedInStore();
  const {locks} = await restartStore(store);
  await locks.biometrics.unlockScope(folderId);
  expect(locks.isLocked(folderId)).toBe(false);
});

test('opting in for the app does not opt a folder in', async () => {
  const {locks, folderId, isNoteReadable} = await startLockedStore();
  await locks.setPasscode(APP_SCOPE, PASSCODE);
  await locks.biometrics.enableScope(APP_SCOPE);
  await locks.biometrics.unlockScope(folderId);
  expect(await isNoteReadable()).toBe(false);
});

test.each([
  ['rejects the user', async () => 'rejected'],
  ['fails', () => Promise.reject(new Error('Sensor failure'))],
])('the lock stays closed if the sensor %s', async (_, authenticate) => {
  const {biometrics, sensor, folderId, isNoteReadable} =
    await startOptedInStore();
  sensor.authenticate = authenticate;
  await biometrics.unlockScope(folderId);
  expect(await isNoteReadable()).toBe(false);
});

test('a new enrollment turns it off, with a message', async () => {
  const {store, biometrics, sensor, folderId} = await startOptedInStore();
  sensor.keyNames.clear();
  await biometrics.unlockScope(folderId);
  expect(store.locks.isLocked(folderId)).toBe(true);
  expect(biometrics.isEnabled(folderId)).toBe(false);
  expect(store.toasts.current.message).toContain('is now off');
});

test('is refused during a wait', async () => {
  const {store, biometrics, folderId, isNoteReadable} =
    await startOptedInStore();
  await failAttempts(store, folderId, 5);
  await biometrics.unlockScope(folderId);
  expect(await isNoteReadable()).toBe(false);
});

test('stays on when the passcode changes', async () => {
  const {locks, biometrics, folderId} = await startOptedInStore();
  await locks.setPasscode(folderId, '9073');
  expect(biometrics.isEnabled(folderId)).toBe(true);
});

test('is off after the passcode is removed and set again', async () => {
  const {locks, biometrics, folderId} = await startOptedInStore();
  await locks.setPasscode(folderId, null);
  await locks.setPasscode(folderId, PASSCODE);
  expect(biometrics.isEnabled(folderId)).toBe(false);
});

test('stays off if the user cancels the system prompt', async () => {
  const {store, locks, folderId} = await startLockedStore();
  store.services.biometrics.createKey = async () => false;
  await locks.biometrics.enableScope(folderId);
  expect(locks.biometrics.isEnabled(folderId)).toBe(false);
});
