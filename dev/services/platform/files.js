import {DEVICE_NAME} from '../../flags';

const BASE_URL = `${location.origin}/private-files/${DEVICE_NAME}/`;

const openCache = () => caches.open(`files-${DEVICE_NAME}`);
const getUrl = path =>
  BASE_URL + path.split('/').map(encodeURIComponent).join('/');

export async function readBlob(path) {
  const response = await caches.match(getUrl(path));
  if (!response) {
    throw new Error(`ENOENT: no such file: ${path}`);
  }
  return response.blob();
}

export async function writeBlob(path, blob) {
  const cache = await openCache();
  await cache.put(getUrl(path), new Response(blob));
}

async function listDescendantUrls(directory) {
  const requests = await (await openCache()).keys();
  return requests
    .map(request => request.url)
    .filter(url => url.startsWith(`${getUrl(directory)}/`));
}

export const files = {
  getUrl,
  readBytes: async path =>
    new Uint8Array(await (await readBlob(path)).arrayBuffer()),
  writeBytes: (path, bytes) => writeBlob(path, new Blob([bytes])),
  getSize: async path => (await readBlob(path)).size,
  exists: async path => Boolean(await caches.match(getUrl(path))),

  async readRange(path, offset, length) {
    const blob = (await readBlob(path)).slice(offset, offset + length);
    return new Uint8Array(await blob.arrayBuffer());
  },

  async appendBytes(path, bytes) {
    const head = (await files.exists(path)) ? await readBlob(path) : '';
    await writeBlob(path, new Blob([head, bytes]));
  },

  async move(sourcePath, targetPath) {
    await writeBlob(targetPath, await readBlob(sourcePath));
    await files.remove(sourcePath);
  },

  async remove(path) {
    const cache = await openCache();
    if (!(await cache.delete(getUrl(path)))) {
      const urls = await listDescendantUrls(path);
      await Promise.all(urls.map(url => cache.delete(url)));
    }
  },

  async list(directory) {
    const prefixLength = getUrl(directory).length + 1;
    const names = (await listDescendantUrls(directory)).map(url =>
      decodeURIComponent(url.slice(prefixLength).split('/')[0]),
    );
    return [...new Set(names)];
  },
};

/** Resolves once the service worker answers this page's file URLs. */
export async function startFileServer() {
  const {serviceWorker} = navigator;
  if (serviceWorker.controller) {
    return;
  }
  const controllerChange = new Promise(resolve =>
    serviceWorker.addEventListener('controllerchange', resolve),
  );
  await serviceWorker.register('/file_server.js');
  (await serviceWorker.ready).active.postMessage('claim');
  await controllerChange;
}
