import {UserError} from '../rules/user_error';
import {computeChecksum} from './archive_cipher';
import {ARCHIVE_MESSAGES} from './archive_messages';
import {scaleProgress} from './progress';

const LOAD_FRACTION = 0.2;

async function unpackPart(
  {files, crypto},
  part,
  {cipher, directory, onProgress},
) {
  const {entries} = part.manifest;
  for (const [index, {path, size, sha256}] of entries.entries()) {
    const storedBytes = await part.readEntry(path, size);
    const isIntact = (await computeChecksum(crypto, storedBytes)) === sha256;
    const bytes = isIntact && (await cipher.decrypt(path, storedBytes));
    if (!bytes) {
      throw new UserError(ARCHIVE_MESSAGES.badChecksum(part.name));
    }
    await files.writeBytes(`${directory}/${path}`, bytes);
    onProgress((index + 1) / entries.length);
  }
}

/** Verifies, decrypts and writes each entry of `archive` under `directory`. */
export async function unpackArchive(
  services,
  {archive, cipher, directory, onProgress},
) {
  const {manifest, zipCount} = archive;
  const partNumbers = new Set();
  for (let index = 0; index < zipCount; index += 1) {
    const onPartProgress = scaleProgress(
      onProgress,
      index / zipCount,
      (index + 1) / zipCount,
    );
    const part = await archive.openPart(
      index,
      scaleProgress(onPartProgress, 0, LOAD_FRACTION),
    );
    if (part.manifest.archiveId !== manifest.archiveId) {
      throw new UserError(ARCHIVE_MESSAGES.mixedArchives);
    }
    await unpackPart(services, part, {
      cipher,
      directory,
      onProgress: scaleProgress(onPartProgress, LOAD_FRACTION, 1),
    });
    partNumbers.add(part.manifest.partNumber);
  }
  if (partNumbers.size < manifest.partCount) {
    throw new UserError(ARCHIVE_MESSAGES.missingPart(manifest.partCount));
  }
}
