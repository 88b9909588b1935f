import net from 'node:net';

const SHARED_DIRECTORY = 'shared';

export function createEntitlements(edition = 'full') {
  const entitlements = {
    edition,
    getEdition: async () => entitlements.edition,
    async purchaseFull() {
      entitlements.edition = 'full';
    },
    restore: async () => entitlements.edition,
  };
  return entitlements;
}

/** The picker chooses every file of the shared files area. */
function createSharedFiles(files) {
  const getSharedPath = name => `${SHARED_DIRECTORY}/${name}`;

  async function copyFile(sourcePath, targetPath) {
    await files.writeBytes(targetPath, await files.readBytes(sourcePath));
  }

  async function publish(zipFiles) {
    for (const {name, path} of zipFiles) {
      await copyFile(path, getSharedPath(name));
    }
    return true;
  }

  return {
    pick: async () =>
      (await files.list(SHARED_DIRECTORY)).map(name => ({name})),
    copyPicked: ({name}, path) => copyFile(getSharedPath(name), path),
    publish,
    saveAs: publish,
    list: () => files.list(SHARED_DIRECTORY),
    remove: name => files.remove(getSharedPath(name)),
  };
}

function createWakeLock() {
  const tags = new Set();
  return {
    tags,
    acquire: async tag => tags.add(tag),
    release: async tag => tags.delete(tag),
  };
}

export function createBackupServices({files}) {
  return {
    entitlements: createEntitlements(),
    sharedFiles: createSharedFiles(files),
    tcp: {
      createServer: net.createServer,
      getLocalAddress: async () => '127.0.0.1',
    },
    wakeLock: createWakeLock(),
  };
}
