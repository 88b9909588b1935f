import {APP_SCOPE} from '../../../../src/db/gate';
import {installFakeClock} from '../../../support/clock';
import {
  PASSCODE,
  startLockedStore,
  startUnlockedStore,
  suspendAndResumeApp,
} from '../../../support/locked_store';
import {restartStore} from '../../../support/test_store';

/** Opens a system prompt and returns the function that closes it. */
function openPrompt(locks) {
  let resolvePrompt;
  const result = locks.runSystemPrompt(
    () => new Promise(resolve => (resolvePrompt = resolve)),
  );
  return () => {
    resolvePrompt();
    return result;
  };
}

const isCovered = store => store.services.appVisibility.isAppSwitcherCovered;

beforeEach(installFakeClock);

test('going to the background locks at once', async () => {
  const {store, isNoteReadable} = await startUnlockedStore();
  store.app.setForeground(false);
  expect(await isNoteReadable()).toBe(false);
});

describe('a system prompt', () => {
  test('does not count as leaving for two minutes', async () => {
    const {store, locks, isNoteReadable} = await startUnlockedStore();
    const closePrompt = openPrompt(locks);
    store.app.setForeground(false);
    jest.advanceTimersByTime(119000);
    await closePrompt();
    store.app.setForeground(true);
    jest.advanceTimersByTime(5000);
    expect(await isNoteReadable()).toBe(true);
  });

  test('does not suspend locking after it resolved', async () => {
    const {store, locks, isNoteReadable} = await startUnlockedStore();
    await locks.runSystemPrompt(async () => suspendAndResumeApp(store));
    suspendAndResumeApp(store);
    expect(await isNoteReadable()).toBe(false);
  });

  test('does not suspend locking after it rejected', async () => {
    const {store, locks, isNoteReadable} = await startUnlockedStore();
    await expect(
      locks.runSystemPrompt(() => Promise.reject(new Error('Denied'))),
    ).rejects.toThrow('Denied');
    suspendAndResumeApp(store);
    expect(await isNoteReadable()).toBe(false);
  });

  test('locks after two minutes', async () => {
    const {store, locks, isNoteReadable} = await startUnlockedStore();
    openPrompt(locks);
    store.app.setForeground(false);
    jest.advanceTimersByTime(121000);
    expect(await isNoteReadable()).toBe(false);
  });

  test('locks on return if timers and the monotonic clock were paused', async () => {
    const {store, locks, isNoteReadable} = await startUnlockedStore();
    const closePrompt = openPrompt(locks);
    store.app.setForeground(false);
    await closePrompt();
    jest.setSystemTime(Date.now() + 121000);
    store.app.setForeground(true);
    expect(await isNoteReadable()).toBe(false);
  });

  test('that never settles does not disable locking', async () => {
    const {store, locks, folderId, isNoteReadable} = await startUnlockedStore();
    openPrompt(locks);
    jest.advanceTimersByTime(121000);
    await locks.unlockScope(folderId, PASSCODE);
    suspendAndResumeApp(store);
    expect(await isNoteReadable()).toBe(false);
  });

  test('does not suspend locking where prompts keep the app in the foreground', async () => {
    const {store, locks, isNoteReadable} = await startUnlockedStore();
    store.services.appVisibility.isPromptBackground = () => false;
    openPrompt(locks);
    store.app.setForeground(false);
    expect(await isNoteReadable()).toBe(false);
  });
});

describe('the app switcher', () => {
  test('is not covered while every protected folder is locked', async () => {
    const {store} = await startLockedStore();
    expect(isCovered(store)).toBe(false);
  });

  test('is covered while a protected folder is unlocked', async () => {
    const {store} = await startUnlockedStore();
    expect(isCovered(store)).toBe(true);
  });

  test('is covered from launch if the app has a passcode', async () => {
    const {store, locks} = await startLockedStore();
    await locks.setPasscode(APP_SCOPE, PASSCODE);
    store.services.appVisibility.isAppSwitcherCovered = false;
    expect(isCovered(await restartStore(store))).toBe(true);
  });

  test('stays covered until the app returns', async () => {
    const {store} = await startUnlockedStore();
    store.app.setForeground(false);
    expect(isCovered(store)).toBe(true);
    store.app.setForeground(true);
    expect(isCovered(store)).toBe(false);
  });
});
