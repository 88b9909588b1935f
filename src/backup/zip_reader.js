import {Buffer} from 'buffer';
import minBy from 'lodash/minBy';
import {BYTES_PER_MEGABYTE} from '../rules/limits';
import {UserError} from '../rules/user_error';
import {MANIFEST_PATH, MAX_ZIP_ENTRIES} from './archive_format';
import {ARCHIVE_MESSAGES} from './archive_messages';
import {loadJsZip} from './load_jszip';

const READ_BYTES = 4 * BYTES_PER_MEGABYTE;
const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const UNSAFE_PATH_PATTERN = /^[/\\]|^[a-z]:|(^|[/\\])\.\.([/\\]|$)/i;

async function readIntoBuffer(files, {path, size}, buffer, onProgress) {
  for (let offset = 0; offset < size; offset += READ_BYTES) {
    const length = Math.min(READ_BYTES, size - offset);
    buffer.set(await files.readRange(path, offset, length), offset);
    onProgress((offset + length) / size);
  }
  return buffer.subarray(0, size);
}

async function listZipEntries(bytes, zipName) {
  if (!ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte)) {
    throw new UserError(ARCHIVE_MESSAGES.notZip(zipName));
  }
  const JSZip = await loadJsZip();
  const zip = await JSZip.loadAsync(bytes).catch(cause => {
    throw new UserError(ARCHIVE_MESSAGES.truncated(zipName), {cause});
  });
  const entries = Object.values(zip.files).filter(entry => !entry.dir);
  if (entries.length > MAX_ZIP_ENTRIES) {
    throw new UserError(ARCHIVE_MESSAGES.tooManyEntries(zipName));
  }
  if (
    entries.some(entry => UNSAFE_PATH_PATTERN.test(entry.unsafeOriginalName))
  ) {
    throw new UserError(ARCHIVE_MESSAGES.unsafePath(zipName));
  }
  return entries;
}

/** Stops decompressing as soon as the output exceeds `maxSize`. */
function decompressEntry(entry, maxSize, zipName) {
  return new Promise((resolve, reject) => {
    const chunks = [];
    let size = 0;
    const stream = entry.internalStream('uint8array');
    stream
      .on('data', chunk => {
        size += chunk.length;
        if (size > maxSize) {
          stream.pause();
          reject(new UserError(ARCHIVE_MESSAGES.oversizedEntry(zipName)));
        } else {
          chunks.push(chunk);
        }
      })
      .on('error', cause =>
        reject(new UserError(ARCHIVE_MESSAGES.badChecksum(zipName), {cause})),
      )
      .on('end', () => resolve(Buffer.concat(chunks)))
      .resume();
  });
}

/**
 * Loads the `{name, path, size}` zip into `buffer`, and returns
 * `readEntry(path, maxSize)` for paths relative to the zip's manifest.
 */
export async function openZip(files, zipFile, buffer, onProgress) {
  const bytes = await readIntoBuffer(files, zipFile, buffer, onProgress);
  const entries = await listZipEntries(bytes, zipFile.name);

  // Zipping again on a computer can add a wrapper directory and backslashes.
  const entriesByPath = new Map(
    entries.map(entry => [`/${entry.name.replaceAll('\\', '/')}`, entry]),
  );
  const manifestPath = minBy(
    [...entriesByPath.keys()].filter(path =>
      path.endsWith(`/${MANIFEST_PATH}`),
    ),
    'length',
  );
  if (!manifestPath) {
    throw new UserError(ARCHIVE_MESSAGES.foreignZip(zipFile.name));
  }
  const prefix = manifestPath.slice(0, -MANIFEST_PATH.length);

  return async function readEntry(path, maxSize) {
    const entry = entriesByPath.get(prefix + path);
    if (!entry) {
      throw new UserError(ARCHIVE_MESSAGES.missingEntry(zipFile.name));
    }
    return decompressEntry(entry, maxSize, zipFile.name);
  };
}
