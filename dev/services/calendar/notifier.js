import {getFlag, setFlag} from '../../flags';
import {showBanner} from './notification_banner';

// Polling, because setTimeout overflows for a delay of more than 24 days.
const POLL_INTERVAL_MS = 1000;

/** Keeps notifications in memory, and shows each as a banner at its time. */
export function createNotifier() {
  const pending = new Map();
  const banners = new Map();
  const listeners = new Set();

  function cancel(id) {
    pending.delete(id);
    banners.get(id)?.remove();
    banners.delete(id);
  }

  function handleTap(id) {
    cancel(id);
    listeners.forEach(listener => listener(id));
  }

  setInterval(() => {
    for (const {id, at, title} of pending.values()) {
      if (at <= Date.now()) {
        cancel(id);
        banners.set(
          id,
          showBanner(title, () => handleTap(id)),
        );
      }
    }
  }, POLL_INTERVAL_MS);

  return {
    /** For the browser's console and tests. */
    pending,
    schedule: async (id, at, title) => pending.set(id, {id, at, title}),
    cancel: async id => cancel(id),
    permission: async () => getFlag('notifications', 'granted'),

    async requestPermission() {
      // eslint-disable-next-line no-alert -- simulates the system's dialog
      const isAllowed = confirm('Allow Tuckleaf to send notifications?');
      const permission = isAllowed ? 'granted' : 'denied';
      setFlag('notifications', permission);
      return permission;
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
