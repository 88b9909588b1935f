export const CALENDAR_SERVICES = {
  // schedule(id, at, title) takes epoch milliseconds and plain text, and
  // replaces a pending notification with the same id. cancel(id) also removes
  // a delivered one. permission() and requestPermission() resolve to 'granted',
  // 'denied' or 'undetermined'. subscribe(listener) reports the id of each
  // tapped notification, including one that launched the app, and returns a
  // disposer.
  notifier: [
    'schedule',
    'cancel',
    'permission',
    'requestPermission',
    'subscribe',
  ],

  // getFirstWeekday() synchronously returns 0 for Sunday to 6 for Saturday.
  locale: ['getFirstWeekday'],

  // setLocked(true) holds the current orientation.
  orientation: ['setLocked'],
};

export const CALENDAR_VIEWS = [
  // Props: label, mode ('date' or 'time'), value ('YYYY-MM-DD' or 'HH:mm'),
  // onChange(value).
  'DateTimePicker',
];
