import {createNodeDatabase} from './node_database';
import {createNodeFiles} from './node_files';

function createFileSettings(files) {
  const getPath = key => `settings/${encodeURIComponent(key)}`;
  return {
    async getItem(key) {
      const path = getPath(key);
      return (await files.exists(path))
        ? String(await files.readBytes(path))
        : null;
    },
    async setItem(key, value) {
      const temporaryPath = getPath(crypto.randomUUID());
      await files.writeBytes(temporaryPath, Buffer.from(value));
      await files.move(temporaryPath, getPath(key));
    },
    removeItem: key => files.remove(getPath(key)),
  };
}

function createLinks() {
  const openedUrls = [];
  return {
    openedUrls,
    openUrl: async url => openedUrls.push(url),
    openSystemSettings: async () => openedUrls.push('app-settings:'),
    subscribe: () => () => {},
  };
}

export function createPlatformServices(rootDirectory) {
  const files = createNodeFiles(rootDirectory);
  return {
    database: createNodeDatabase(rootDirectory),
    files,
    settings: createFileSettings(files),
    haptics: {trigger() {}},
    links: createLinks(),
  };
}
