import {format} from 'date-fns/format';
import {formatCount} from '../utils/format_count';
import {quoteName} from './text_direction';
import {countDaysBetween, toWallDate} from './wall_clock';

const MAX_LISTED_NAMES = 10;

function formatNames(names) {
  const quotedNames = names.slice(0, MAX_LISTED_NAMES).map(quoteName);
  const unlistedCount = names.length - quotedNames.length;
  return (
    quotedNames.join(', ') +
    (unlistedCount > 0 ? ` and ${unlistedCount} more` : '')
  );
}

export function formatDateTime(timestamp) {
  return format(timestamp, 'd MMM yyyy, H:mm');
}

export function formatBackupAge(lastBackupAt, today) {
  if (lastBackupAt === null) {
    return 'Never';
  }
  const ageInDays = Math.max(
    0,
    countDaysBetween(toWallDate(lastBackupAt), today),
  );
  return (
    ['Today', 'Yesterday'][ageInDays] ?? `${formatCount(ageInDays, 'day')} ago`
  );
}

/** `summary` is the result of getLibrarySummary. */
export function formatLibrarySummary(summary) {
  const {folderCount, noteCount, pictureCount, trashedNoteCount} = summary;
  return [
    formatCount(folderCount, 'folder'),
    formatCount(noteCount, 'note'),
    pictureCount > 0 && formatCount(pictureCount, 'picture'),
    trashedNoteCount > 0 && `${formatCount(trashedNoteCount, 'note')} in Trash`,
  ]
    .filter(Boolean)
    .join(' · ');
}

export function formatSkippedFolders(names) {
  return `Locked and left out of this backup: ${formatNames(names)}.`;
}

export function formatMissingPictures(names) {
  return `A picture could not be found for ${formatNames(names)}. Everything else is in the backup.`;
}

export function formatMergeResult({added, updated, skipped}) {
  const result = `${formatCount(added, 'note')} added, ${formatCount(updated, 'note')} updated.`;
  return skipped > 0
    ? `${result} ${formatCount(skipped, 'note')} in locked folders left out.`
    : result;
}

export function formatLibraryName({replacedAt}) {
  return replacedAt
    ? `Library until ${formatDateTime(replacedAt)}`
    : 'Earlier library';
}

/** The counts are of the earlier libraries that will be deleted and kept. */
export function formatDeleteAllWarning(deletedCount, keptCount) {
  const formatLibraryCount = count =>
    formatCount(count, 'earlier library', 'earlier libraries');
  return [
    'Every note, folder, picture and setting will be gone for good.',
    deletedCount > 0 && `So will ${formatLibraryCount(deletedCount)}.`,
    keptCount > 0 &&
      `${formatLibraryCount(keptCount)} could not be unlocked and will stay.`,
    'Backups that you exported are not touched.',
  ]
    .filter(Boolean)
    .join(' ');
}
