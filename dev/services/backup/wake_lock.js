const requestsByTag = new Map();

export const wakeLock = {
  async acquire(tag) {
    // A hidden or headless page is refused the lock.
    requestsByTag.set(
      tag,
      navigator.wakeLock.request().catch(() => null),
    );
  },

  async release(tag) {
    const sentinel = await requestsByTag.get(tag);
    requestsByTag.delete(tag);
    await sentinel?.release();
  },
};
