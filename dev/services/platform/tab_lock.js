import {DEVICE_NAME} from '../../flags';

// A reloading page holds the lock briefly, which needs no message.
const MESSAGE_DELAY_MS = 1000;

/** Resolves when this is the only tab that has the device's database open. */
export function acquireTabLock() {
  const dialog = document.createElement('dialog');
  dialog.textContent =
    'Tuckleaf is open in another tab. Close that tab to continue here.';
  const timer = setTimeout(
    () => document.body.appendChild(dialog).showModal(),
    MESSAGE_DELAY_MS,
  );
  return new Promise(resolve => {
    navigator.locks.request(`database-${DEVICE_NAME}`, () => {
      clearTimeout(timer);
      dialog.remove();
      resolve();
      // The lock is held until the page unloads.
      return new Promise(() => {});
    });
  });
}
