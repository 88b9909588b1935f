import debounce from 'lodash/debounce';
import pLimit from 'p-limit';

const DEBOUNCE_MS = 300;
const MAX_WAIT_MS = 1500;
const RETRY_DELAY_MS = 2000;

/**
 * Calls `save` after a pause in changes, one call at a time, and retries it
 * after a failure. `onSettled` receives the error, or null on success.
 */
export function createAutosave(save, onSettled) {
  const enqueue = pLimit(1);
  let retryTimer = null;

  async function runSave() {
    try {
      await save();
      onSettled(null);
      return true;
    } catch (error) {
      clearTimeout(retryTimer);
      retryTimer = setTimeout(flush, RETRY_DELAY_MS);
      onSettled(error);
      return false;
    }
  }

  function cancel() {
    schedule.cancel();
    clearTimeout(retryTimer);
  }

  /** Saves now. Resolves to true on success. */
  function flush() {
    cancel();
    return enqueue(runSave);
  }

  const schedule = debounce(flush, DEBOUNCE_MS, {maxWait: MAX_WAIT_MS});
  return {schedule, flush, cancel};
}
