import {UserError} from '../rules/user_error';
import {serveConnection} from './share_connection';
import {createShareResponder, createShareToken} from './share_responder';

export async function getShareHost(tcp) {
  const host = await tcp.getLocalAddress();
  if (!host) {
    throw new UserError(
      'This phone isn’t on Wi-Fi. Join the same network as your computer and try again.',
    );
  }
  return host;
}

/** Serves the archive's `parts` on the local network. Returns `{url, stop}`. */
export async function startShareServer(
  {tcp, files, crypto},
  {parts, onDownloaded, onAttemptLimit},
) {
  const host = await getShareHost(tcp);
  const token = createShareToken(crypto.getRandomBytes);
  const respond = createShareResponder({token, parts, onAttemptLimit});
  const sockets = new Set();

  const server = tcp.createServer(async socket => {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
    socket.on('error', () => socket.destroy());
    try {
      const sentPart = await serveConnection(socket, {files, respond});
      socket.end();
      if (sentPart) {
        onDownloaded(sentPart);
      }
    } catch {
      // The browser reports the failed download, and can request it again.
      socket.destroy();
    }
  });
  await new Promise((resolve, reject) => {
    server.on('error', reject);
    server.listen({host, port: 0}, resolve);
  });

  return {
    url: `http://${host}:${server.address().port}/${token}`,
    stop() {
      server.close();
      sockets.forEach(socket => socket.destroy());
    },
  };
}
