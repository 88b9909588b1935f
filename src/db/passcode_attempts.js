// A wait is stored as the seconds left, and only time that the monotonic clock
// measured on this connection is subtracted. A restart or a change of the
// phone's clock therefore cannot shorten it.
import isEqual from 'lodash/isEqual';
import mapValues from 'lodash/mapValues';
import pickBy from 'lodash/pickBy';
import pLimit from 'p-limit';
import {addFailure, NO_ATTEMPTS, subtractElapsed} from '../rules/passcodes';
import {buildMetadataWrite, getMetadata} from './metadata';

const ATTEMPTS_KEY = 'passcodeAttempts';

const countdownsByDatabase = new WeakMap();

function getCountdown(db) {
  if (!countdownsByDatabase.has(db)) {
    countdownsByDatabase.set(db, {
      enqueue: pLimit(1),
      storedAt: performance.now(),
    });
  }
  return countdownsByDatabase.get(db);
}

/**
 * Counts every wait down and merges in `getChanges(attemptsByScope)`. Resolves
 * to the attempts by scope as they were before those changes.
 */
function updateAttempts(db, getChanges) {
  const countdown = getCountdown(db);
  return countdown.enqueue(async () => {
    const stored = (await getMetadata(db, ATTEMPTS_KEY)) ?? {};
    const now = performance.now();
    const current = mapValues(stored, attempts =>
      subtractElapsed(attempts, (now - countdown.storedAt) / 1000),
    );
    const next = pickBy({...current, ...getChanges(current)}, 'failureCount');
    if (!isEqual(next, stored)) {
      // A batch would reload every live query on each tick of a countdown.
      await db.query(...buildMetadataWrite(ATTEMPTS_KEY, next));
    }
    countdown.storedAt = now;
    return current;
  });
}

/** Stores the time left of every wait. The first call starts the countdown. */
export function countDownWaits(db) {
  return updateAttempts(db, () => ({}));
}

/** Resolves to the `{failureCount, waitSeconds}` of `scope`. */
export async function getAttempts(db, scope) {
  return (await countDownWaits(db))[scope] ?? NO_ATTEMPTS;
}

/** Stores an attempt as failed. Resolves to false if a wait refuses it. */
export async function recordAttempt(db, scope) {
  const isWaiting = attemptsByScope => attemptsByScope[scope]?.waitSeconds > 0;
  const previous = await updateAttempts(db, current =>
    isWaiting(current)
      ? {}
      : {[scope]: addFailure(current[scope] ?? NO_ATTEMPTS)},
  );
  return !isWaiting(previous);
}

export async function clearAttempts(db, scope) {
  await updateAttempts(db, () => ({[scope]: NO_ATTEMPTS}));
}
