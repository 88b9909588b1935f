export const PLATFORM_SERVICES = {
  // open(directory) creates the directory and resolves to a connection:
  // query(sql, parameters) resolves to rows, batch([[sql, parameters]]) runs
  // one transaction, and close() releases the file.
  database: ['open'],

  // Paths are relative to the app's private storage, and bytes are Uint8Arrays.
  // Writes create parent directories; remove is recursive and idempotent.
  // readRange(path, offset, length) reads a non-empty range within the file.
  // list(directory) resolves to entry names, and to [] for a missing directory.
  // getUrl(path) synchronously returns a URL that an Image or WebView can load.
  files: [
    'readBytes',
    'readRange',
    'writeBytes',
    'appendBytes',
    'move',
    'remove',
    'exists',
    'getSize',
    'list',
    'getUrl',
  ],

  // The async-storage methods, with string values.
  settings: ['getItem', 'setItem', 'removeItem'],

  // trigger('selection' | 'success' | 'error')
  haptics: ['trigger'],

  // subscribe(listener) reports each tuckleaf:// URL, including the one that
  // launched the app and those of the app icon's menu. It returns a disposer.
  links: ['openUrl', 'openSystemSettings', 'subscribe'],
};

export const PLATFORM_VIEWS = [
  // Props: label, items ([{label, isChecked, isDestructive, onPress}]), children.
  'Menu',
];
