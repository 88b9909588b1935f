import {formatCount} from '../utils/format_count';
import {formatSize} from '../utils/format_size';
import {MAX_ZIP_BYTES, MAX_ZIP_ENTRIES} from './archive_format';

/** Why an import was refused, in the user's words. */
export const ARCHIVE_MESSAGES = {
  notZip: name =>
    `“${name}” isn’t a zip file. Choose the zip that Export archive made.`,
  truncated: name =>
    `“${name}” is cut short, perhaps by a copy that didn’t finish. Copy it again.`,
  foreignZip: name => `“${name}” is a zip, but not a Tuckleaf backup.`,
  newerFormat: name =>
    `“${name}” was made by a newer Tuckleaf. Update the app to import it.`,
  tooLarge: name =>
    `“${name}” holds more than ${formatSize(MAX_ZIP_BYTES)}, the limit for one zip of a backup.`,
  tooManyEntries: name =>
    `“${name}” holds more than ${formatCount(MAX_ZIP_ENTRIES, 'file')}, the limit for one zip of a backup.`,
  unsafePath: name =>
    `“${name}” names a file outside the backup, so it isn’t safe to import.`,
  oversizedEntry: name =>
    `“${name}” unpacks to more than its stated size, so it isn’t safe to import.`,
  badChecksum: name =>
    `“${name}” is damaged: a file in it has changed since the backup was made. Try another copy.`,
  missingEntry: name =>
    `“${name}” is damaged: a file is missing from it. Try another copy.`,
  invalidManifest: name =>
    `“${name}” is damaged: its list of contents can’t be read. Try another copy.`,
  missingPart: partCount =>
    `A part is missing. This backup is ${partCount} numbered zips: choose them all together.`,
  mixedArchives:
    'These zips belong to different backups. Choose one backup at a time.',
  wrongPassword: 'That isn’t this backup’s password.',
  invalidRecords: 'This backup is damaged: some of its notes can’t be read.',
};
