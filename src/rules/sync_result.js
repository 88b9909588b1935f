import {formatCount} from '../utils/format_count';

/** Returns, for example, "3 notes synced · 1 conflict". */
export function formatSyncResult({counts, isComplete}) {
  // A note with a conflict is synced too, after the remote text is copied.
  const syncedCount = counts.synced + counts.conflict;
  const summary = [
    syncedCount > 0 && `${formatCount(syncedCount, 'note')} synced`,
    counts.conflict > 0 && formatCount(counts.conflict, 'conflict'),
    counts.error > 0 && `${formatCount(counts.error, 'note')} not synced`,
  ]
    .filter(Boolean)
    .join(' · ');
  return summary || (isComplete ? 'No changes to sync' : 'Sync did not finish');
}
