import net from 'node:net';
import {text} from 'node:stream/consumers';
import {
  createShareResponder,
  MAX_INVALID_TOKENS,
} from '../../../src/backup/share_responder';
import {startShareServer} from '../../../src/backup/share_server';
import {startStoreWithPhoto} from '../../support/backup';
import {addCleanup} from '../../support/cleanup';
import {addPhotoNote} from '../../support/seeding';

async function startServer() {
  const {store, folderId} = await startStoreWithPhoto();
  await addPhotoNote(store, {folderId}, Buffer.alloc(1e6, 'photo'));
  const {parts} = await store.backup.createArchive();
  const onDownloaded = jest.fn();
  const {url, stop} = await startShareServer(store.services, {
    parts,
    onDownloaded,
  });
  addCleanup(stop);
  return {store, part: parts[0], onDownloaded, url};
}

async function startSharing() {
  const {store} = await startStoreWithPhoto();
  const share = store.backup.wifi_share;
  share.setScreenOpen(true);
  await share.start(await store.backup.createArchive());
  addCleanup(share.stop);
  return {store, share, url: new URL(share.server.url)};
}

async function fetchStatus(path, baseUrl) {
  return (await fetch(new URL(path, baseUrl))).status;
}

test('the page links to the archive’s exact bytes', async () => {
  const {store, part, url} = await startServer();
  const [, href] = /<a href="([^"]+)"/.exec(await (await fetch(url)).text());

  const response = await fetch(new URL(href, url));

  const expected = await store.services.files.readBytes(part.path);
  expect(expected.equals(Buffer.from(await response.arrayBuffer()))).toBe(true);
  expect(response.headers.get('content-disposition')).toContain(part.name);
});

test('a HEAD request does not count as a download', async () => {
  const {onDownloaded, url} = await startServer();

  await fetch(`${url}/1`, {method: 'HEAD'});

  expect(onDownloaded).not.toHaveBeenCalled();
});

test('nothing but the archive is served', async () => {
  const {url} = await startSharing();

  for (const path of [
    '2',
    'length',
    '..%2f..%2flibraries%2finitial%2flibrary.sqlite',
  ]) {
    expect(await fetchStatus(`${url}/${path}`)).toBe(404);
  }
});

test('a malformed request is refused, and sharing continues', async () => {
  const {url} = await startSharing();
  const socket = net.connect(Number(url.port), url.hostname);

  socket.write('hello\r\n\r\n');

  expect(await text(socket)).toContain('400 Bad Request');
  expect(await fetchStatus(url)).toBe(200);
});

test('sharing stops after too many wrong addresses', async () => {
  const {share, url} = await startSharing();

  for (let index = 0; index < MAX_INVALID_TOKENS; index++) {
    await Promise.allSettled([fetchStatus(`/wrong${index}`, url)]);
  }

  expect(share.is_attempt_limit_reached).toBe(true);
  await expect(fetch(url)).rejects.toThrow('fetch failed');
});

test('a browser’s own requests are not guesses', async () => {
  const {url} = await startSharing();

  for (let index = 0; index < MAX_INVALID_TOKENS; index++) {
    await fetchStatus(`/apple-touch-icon-${index}.png`, url);
  }

  expect(await fetchStatus(url)).toBe(200);
});

test.each([
  ['the screen closes', ({share}) => share.setScreenOpen(false)],
  [
    'the app leaves the foreground',
    ({store}) => store.app.setForeground(false),
  ],
])('sharing stops when %s', async (_, triggerStop) => {
  const context = await startSharing();

  triggerStop(context);

  await expect(fetch(context.url)).rejects.toThrow('fetch failed');
});

test('an archive that is ready after the screen has closed is not served', async () => {
  const {store} = await startStoreWithPhoto();

  await store.backup.wifi_share.start(await store.backup.createArchive());

  expect(store.backup.wifi_share.server).toBeNull();
  expect(await store.services.files.list('backup/export')).toEqual([]);
});

test.each(['/AB01CD23', '/abolcd23/', '/abOIcd23?from=history'])(
  'the address typed as %s is accepted',
  target => {
    const respond = createShareResponder({token: 'ab01cd23', parts: []});

    expect(respond(target).status).toBe('200 OK');
  },
);
