import times from 'lodash/times';
import {APP_SCOPE} from '../../../src/db/gate';
import {installFakeClock} from '../../support/clock';
import {
  failAttempts,
  PASSCODE,
  startLockedStore,
  WRONG_PASSCODE,
} from '../../support/locked_store';
import {restartStore} from '../../support/test_store';

const DAY_MS = 86400000;

async function startWaitingStore() {
  const context = await startLockedStore();
  await failAttempts(context.store, context.folderId, 5);
  return context;
}

beforeEach(installFakeClock);

test('four wrong passcodes, a restart, a fifth and a restart refuse the correct one until the wait ends', async () => {
  const {store, folderId} = await startLockedStore();
  await failAttempts(store, folderId, 4);
  const restarted = await restartStore(store);
  await failAttempts(restarted, folderId, 1);
  const {locks} = await restartStore(restarted);
  jest.advanceTimersByTime(29000);
  expect(await locks.unlockScope(folderId, PASSCODE)).toBe(false);
  jest.advanceTimersByTime(1000);
  expect(await locks.unlockScope(folderId, PASSCODE)).toBe(true);
});

test.each([DAY_MS, -DAY_MS])(
  'moving the clock by %i ms does not change a wait',
  async offsetMs => {
    const {store, folderId} = await startWaitingStore();
    jest.setSystemTime(Date.now() + offsetMs);
    expect((await store.locks.getAttempts(folderId)).waitSeconds).toBe(30);
    const {locks} = await restartStore(store);
    expect((await locks.getAttempts(folderId)).waitSeconds).toBe(30);
  },
);

test('a restart resumes a wait from when the user left', async () => {
  const {store, folderId} = await startWaitingStore();
  jest.advanceTimersByTime(20000);
  store.app.setForeground(false);
  await jest.advanceTimersByTimeAsync(0);
  const {locks} = await restartStore(store);
  expect((await locks.getAttempts(folderId)).waitSeconds).toBe(10);
});

test('attempts during a wait are not counted', async () => {
  const {store, locks, folderId} = await startWaitingStore();
  await failAttempts(store, folderId, 5);
  expect(await locks.getAttempts(folderId)).toEqual({
    failureCount: 5,
    waitSeconds: 30,
  });
});

test('concurrent attempts cannot bypass the wait', async () => {
  const {locks, folderId} = await startLockedStore();
  const passcodes = [...times(5, () => WRONG_PASSCODE), PASSCODE];
  const results = await Promise.all(
    passcodes.map(passcode => locks.unlockScope(folderId, passcode)),
  );
  expect(results).not.toContain(true);
});

test('an attempt is stored before it is checked', async () => {
  const {store, folderId} = await startLockedStore();
  await new Promise(resolve => {
    store.services.crypto.deriveKey = () => new Promise(resolve);
    store.locks.unlockScope(folderId, PASSCODE);
  });
  const {locks} = await restartStore(store);
  expect((await locks.getAttempts(folderId)).failureCount).toBe(1);
});

test('a correct fifth passcode clears the failures and starts no wait', async () => {
  const {store, locks, folderId} = await startLockedStore();
  await failAttempts(store, folderId, 4);
  await locks.unlockScope(folderId, PASSCODE);
  expect(await locks.getAttempts(folderId)).toEqual({
    failureCount: 0,
    waitSeconds: 0,
  });
});

test('a wait also refuses a confirmation', async () => {
  const {locks, folderId} = await startWaitingStore();
  expect(await locks.confirmPasscode(folderId, PASSCODE)).toBe(false);
});

test('each scope has its own wait', async () => {
  const {locks, folderId} = await startWaitingStore();
  await locks.setPasscode(APP_SCOPE, PASSCODE);
  expect(await locks.confirmPasscode(APP_SCOPE, PASSCODE)).toBe(true);
  expect((await locks.getAttempts(folderId)).waitSeconds).toBe(30);
});
