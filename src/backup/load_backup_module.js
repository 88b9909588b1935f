/** Keeps the archive code and its schemas out of the app's start-up. */
export function loadBackupModule() {
  return import('./index');
}
