import {Buffer} from 'buffer';
import {BYTES_PER_MEGABYTE} from '../rules/limits';
import {loadJsZip} from './load_jszip';

const FLUSH_BYTES = 8 * BYTES_PER_MEGABYTE;

/** The subset of a Node stream that JSZip uses. It reads on first resume. */
function createLazyStream(readBytes, onError) {
  const listeners = {};
  let isStarted = false;
  return {
    on(eventName, listener) {
      listeners[eventName] = listener;
      return this;
    },
    pause() {},
    resume() {
      if (!isStarted) {
        isStarted = true;
        readBytes().then(listeners.data).then(listeners.end).catch(onError);
      }
    },
  };
}

/**
 * Writes `{path, readBytes}` entries, uncompressed, to a zip at `zipPath`.
 * Entries are read one at a time, in order, so memory use stays bounded.
 */
export async function writeZip(files, zipPath, entries) {
  const JSZip = await loadJsZip();
  let pendingChunks = [];
  let pendingByteCount = 0;

  function flushOutput() {
    const bytes = Buffer.concat(pendingChunks);
    pendingChunks = [];
    pendingByteCount = 0;
    return files.appendBytes(zipPath, bytes);
  }

  async function readEntry(entry) {
    if (pendingByteCount >= FLUSH_BYTES) {
      await flushOutput();
    }
    return entry.readBytes();
  }

  await new Promise((resolve, reject) => {
    const zip = new JSZip();
    for (const entry of entries) {
      const stream = createLazyStream(() => readEntry(entry), reject);
      zip.file(entry.path, stream, {binary: true, createFolders: false});
    }
    zip
      .generateInternalStream({type: 'uint8array', compression: 'STORE'})
      .on('data', chunk => {
        pendingChunks.push(chunk);
        pendingByteCount += chunk.length;
      })
      .on('error', reject)
      .on('end', resolve)
      .resume();
  });
  await flushOutput();
}
