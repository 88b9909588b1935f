// docs/archive-format.md describes the format.
import {lightFormat} from 'date-fns/lightFormat';
import {BYTES_PER_MEGABYTE} from '../rules/limits';

export const FORMAT_NAME = 'tuckleaf-archive';
export const FORMAT_VERSION = 1;

export const MANIFEST_PATH = 'manifest.json';
export const LIBRARY_PATH = 'library.json';
export const NOTES_DIRECTORY = 'notes';

export const MAX_ZIP_BYTES = 250 * BYTES_PER_MEGABYTE;
export const MAX_ZIP_ENTRIES = 65000;

// macOS doubles the number of entries when it zips an unpacked part again.
export const PART_LIMITS = {maxSize: 200 * BYTES_PER_MEGABYTE, maxCount: 30000};

export function getChunkPath(chunkIndex) {
  return `${NOTES_DIRECTORY}/${chunkIndex + 1}.json`;
}

export function getPartName({createdAt, partNumber, partCount}) {
  const date = lightFormat(createdAt, 'yyyy-MM-dd-HHmmss');
  const suffix = partCount > 1 ? `-part-${partNumber}-of-${partCount}` : '';
  return `Tuckleaf-${date}${suffix}.zip`;
}

export function encodeJson(value) {
  return new TextEncoder().encode(JSON.stringify(value));
}

/** Returns undefined for malformed JSON, which then fails every schema. */
export function decodeJson(bytes) {
  try {
    return JSON.parse(new TextDecoder().decode(bytes));
  } catch {
    return undefined;
  }
}
