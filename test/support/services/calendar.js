function createNotifier() {
  const notifications = new Map();
  const notifier = {
    status: 'granted',
    promptCount: 0,

    schedule: async (id, at, title) => notifications.set(id, {id, at, title}),
    cancel: async id => notifications.delete(id),
    permission: async () => notifier.status,
    async requestPermission() {
      notifier.promptCount += 1;
      notifier.status = 'granted';
      return notifier.status;
    },
    subscribe: () => () => {},

    /** Lists both pending and delivered notifications, soonest first. */
    listAll: () => [...notifications.values()].sort((a, b) => a.at - b.at),
    listPending: () => notifier.listAll().filter(({at}) => at > Date.now()),
  };
  return notifier;
}

export function createCalendarServices() {
  return {
    notifier: createNotifier(),
    locale: {getFirstWeekday: () => 1},
    orientation: {async setLocked() {}},
  };
}
