import sumBy from 'lodash/sumBy';
import {groupBySize} from '../utils/group_by_size';
import {createId} from '../utils/ids';
import {computeChecksum, createCipher} from './archive_cipher';
import {
  encodeJson,
  FORMAT_NAME,
  FORMAT_VERSION,
  getPartName,
  MANIFEST_PATH,
  PART_LIMITS,
} from './archive_format';
import {scaleProgress} from './progress';
import {snapshotLibrary} from './snapshot_library';
import {writeZip} from './zip_writer';

const SNAPSHOT_FRACTION = 0.3;

function writePart(
  {files, crypto},
  {zipPath, header, entries, cipher, onEntry},
) {
  const manifest = {...header, entries: []};

  async function readEntry({path, sourcePath, size}) {
    const bytes = await cipher.encrypt(path, await files.readBytes(sourcePath));
    const sha256 = await computeChecksum(crypto, bytes);
    manifest.entries.push({path, size: bytes.length, sha256});
    onEntry(size);
    return bytes;
  }

  // The manifest is last, because it holds the other entries' checksums.
  return writeZip(files, zipPath, [
    ...entries.map(entry => ({
      path: entry.path,
      readBytes: () => readEntry(entry),
    })),
    {path: MANIFEST_PATH, readBytes: () => encodeJson(manifest)},
  ]);
}

async function writeParts(
  services,
  entries,
  {outputDirectory, password, partLimits = PART_LIMITS, onProgress},
) {
  const cipher = await createCipher(services.crypto, password);
  const entryGroups = groupBySize(entries, partLimits);
  const archiveHeader = {
    format: FORMAT_NAME,
    version: FORMAT_VERSION,
    archiveId: createId(),
    createdAt: Date.now(),
    partCount: entryGroups.length,
    encryption: cipher.encryption,
  };
  const totalSize = sumBy(entries, 'size');
  let writtenSize = 0;
  const parts = [];
  for (const [index, entryGroup] of entryGroups.entries()) {
    const header = {...archiveHeader, partNumber: index + 1};
    const name = getPartName(header);
    const path = `${outputDirectory}/${name}`;
    await writePart(services, {
      zipPath: path,
      header,
      entries: entryGroup,
      cipher,
      onEntry(size) {
        writtenSize += size;
        onProgress(writtenSize / totalSize);
      },
    });
    parts.push({name, path, size: await services.files.getSize(path)});
  }
  return parts;
}

/**
 * Writes the unlocked contents of the library `{db, directory}` as zips in
 * `outputDirectory`, which is deleted again if the export fails.
 */
export async function exportArchive(services, options) {
  const {files} = services;
  const {outputDirectory, password, onProgress = () => {}} = options;
  const recordsDirectory = `${outputDirectory}/records`;
  try {
    const {entries, needsPassword, ...omissions} = await snapshotLibrary(
      files,
      {
        ...options,
        outputDirectory: recordsDirectory,
        onProgress: scaleProgress(onProgress, 0, SNAPSHOT_FRACTION),
      },
    );
    if (needsPassword && !password) {
      throw new Error(
        'password is required to export passcode-protected notes',
      );
    }
    const parts = await writeParts(services, entries, {
      ...options,
      onProgress: scaleProgress(onProgress, SNAPSHOT_FRACTION, 1),
    });
    await files.remove(recordsDirectory);
    return {
      directory: outputDirectory,
      parts,
      isEncrypted: Boolean(password),
      ...omissions,
    };
  } catch (error) {
    await files.remove(outputDirectory);
    throw error;
  }
}
