export const BACKUP_SERVICES = {
  // getEdition() resolves to 'lite' or 'full', and is read again after the
  // other two.
  entitlements: ['getEdition', 'purchaseFull', 'restore'],

  // pick() resolves to the documents, each with a `name`, that the user chose,
  // and copyPicked(document, path) copies one into the app's private storage.
  // Each of `files` is `{name, path}`, with a path in private storage.
  // publish(files) copies to the shared files area, and saveAs(files) opens the
  // system's Save sheet; both resolve to false if cancelled.
  // list() and remove(name) reach the published files that the app still can.
  sharedFiles: ['pick', 'copyPicked', 'publish', 'saveAs', 'list', 'remove'],

  // createServer is that of Node's net module. getLocalAddress() resolves to
  // the device's IPv4 address on its Wi-Fi network, or to null.
  tcp: ['createServer', 'getLocalAddress'],

  // Keeps the screen on from acquire(tag) until release(tag).
  wakeLock: ['acquire', 'release'],
};
