// Answers one HTTP request on a socket that has the interface of Node's.
import {Buffer} from 'buffer';

const MAX_HEAD_LENGTH = 32 * 1024;
const WRITE_BYTES = 256 * 1024;
const REQUEST_PATTERN = /^(GET|HEAD) (\/\S*) HTTP\/1\.[01]\r\n/;

const COMMON_HEADERS = [
  'Connection: close',
  'Cache-Control: no-store',
  'Referrer-Policy: no-referrer',
  'X-Content-Type-Options: nosniff',
  "Content-Security-Policy: default-src 'none'; img-src data:; style-src 'unsafe-inline'",
];

function readRequestHead(socket) {
  return new Promise((resolve, reject) => {
    let head = '';
    socket.on('data', function appendChunk(chunk) {
      head += Buffer.from(chunk).toString('latin1');
      if (head.length > MAX_HEAD_LENGTH) {
        reject(new Error(`Request head exceeds ${MAX_HEAD_LENGTH} bytes`));
      } else if (head.includes('\r\n\r\n')) {
        socket.off('data', appendChunk);
        resolve(head);
      }
    });
  });
}

function writeBytes(socket, bytes) {
  return new Promise((resolve, reject) =>
    socket.write(bytes, undefined, error =>
      error ? reject(error) : resolve(),
    ),
  );
}

function writeHead(socket, status, headers) {
  const lines = [`HTTP/1.1 ${status}`, ...COMMON_HEADERS, ...headers, '\r\n'];
  return writeBytes(socket, Buffer.from(lines.join('\r\n')));
}

async function sendPage(socket, {status, html}, hasBody) {
  const body = Buffer.from(html);
  await writeHead(socket, status, [
    'Content-Type: text/html; charset=utf-8',
    `Content-Length: ${body.length}`,
  ]);
  if (hasBody) {
    await writeBytes(socket, body);
  }
}

async function sendPart(socket, {status, part}, hasBody, files) {
  await writeHead(socket, status, [
    'Content-Type: application/zip',
    `Content-Length: ${part.size}`,
    `Content-Disposition: attachment; filename="${encodeURIComponent(part.name)}"`,
  ]);
  for (let offset = 0; hasBody && offset < part.size; offset += WRITE_BYTES) {
    const length = Math.min(WRITE_BYTES, part.size - offset);
    await writeBytes(socket, await files.readRange(part.path, offset, length));
  }
}

/** Resolves to the archive part that was sent in full, if any. */
export async function serveConnection(socket, {files, respond}) {
  const request = REQUEST_PATTERN.exec(await readRequestHead(socket));
  if (!request) {
    await writeHead(socket, '400 Bad Request', ['Content-Length: 0']);
    return null;
  }
  const [, method, target] = request;
  const hasBody = method === 'GET';
  const response = respond(target);
  const send = response.part ? sendPart : sendPage;
  await send(socket, response, hasBody, files);
  return hasBody ? response.part : null;
}
