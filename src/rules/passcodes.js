import {formatCount} from '../utils/format_count';

export const PASSCODE_LENGTH = 4;
export const NO_ATTEMPTS = {failureCount: 0, waitSeconds: 0};

const ATTEMPTS_PER_WAIT = 5;
const FIRST_WAIT_SECONDS = 30;
const MAX_WAIT_SECONDS = 15 * 60;

/** Each fifth failure starts a wait that is twice the previous one. */
export function addFailure(attempts) {
  const failureCount = attempts.failureCount + 1;
  const waitCount = failureCount / ATTEMPTS_PER_WAIT;
  const waitSeconds = Number.isInteger(waitCount)
    ? Math.min(FIRST_WAIT_SECONDS * 2 ** (waitCount - 1), MAX_WAIT_SECONDS)
    : 0;
  return {failureCount, waitSeconds};
}

export function subtractElapsed({failureCount, waitSeconds}, elapsedSeconds) {
  return {failureCount, waitSeconds: Math.max(0, waitSeconds - elapsedSeconds)};
}

function formatCountdown(waitSeconds) {
  const seconds = Math.ceil(waitSeconds);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** Returns the keypad's status line, or '' if there is nothing to report. */
export function formatAttempts({failureCount, waitSeconds}) {
  if (waitSeconds > 0) {
    return `Too many tries. Try again in ${formatCountdown(waitSeconds)}.`;
  }
  const usedCount = failureCount % ATTEMPTS_PER_WAIT;
  const tries = formatCount(ATTEMPTS_PER_WAIT - usedCount, 'try', 'tries');
  return usedCount === 0 ? '' : `Wrong passcode. ${tries} before a wait.`;
}
