import {BYTES_PER_MEGABYTE} from '../rules/limits';
import {UserError} from '../rules/user_error';
import {MANIFEST_PATH, MAX_ZIP_BYTES} from './archive_format';
import {ARCHIVE_MESSAGES} from './archive_messages';
import {parseManifest} from './manifest';
import {openZip} from './zip_reader';

const MAX_MANIFEST_BYTES = 16 * BYTES_PER_MEGABYTE;

async function measureZip(files, {name, path}) {
  const size = await files.getSize(path);
  if (size > MAX_ZIP_BYTES) {
    throw new UserError(ARCHIVE_MESSAGES.tooLarge(name));
  }
  return {name, path, size};
}

/**
 * Opens the `{name, path}` zips of one archive, given in any order. Returns the
 * first zip's `manifest`, and `openPart(index)`, which invalidates the last part.
 */
export async function openArchive(files, zipFiles, onProgress = () => {}) {
  const zips = await Promise.all(zipFiles.map(zip => measureZip(files, zip)));
  // JSZip reads a zip whole. One shared buffer bounds memory to a single part.
  const buffer = new Uint8Array(Math.max(...zips.map(zip => zip.size)));
  let currentPart = null;

  async function openPart(index, onPartProgress) {
    if (currentPart?.index !== index) {
      const zip = zips[index];
      currentPart = null;
      const readEntry = await openZip(files, zip, buffer, onPartProgress);
      const bytes = await readEntry(MANIFEST_PATH, MAX_MANIFEST_BYTES);
      const manifest = parseManifest(bytes, zip.name);
      currentPart = {index, name: zip.name, manifest, readEntry};
    }
    return currentPart;
  }

  const {manifest} = await openPart(0, onProgress);
  if (zips.length < manifest.partCount) {
    throw new UserError(ARCHIVE_MESSAGES.missingPart(manifest.partCount));
  }
  return {manifest, zipCount: zips.length, openPart};
}
