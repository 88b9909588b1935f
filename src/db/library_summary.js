import {APP_PASSCODE_KEY} from './gate';

/** Bypasses the gate, and returns only counts. */
export async function getLibrarySummary(db) {
  const {totalNoteCount, hasAppPasscode, ...counts} = await db.queryFirst(
    `SELECT count(*) AS folderCount,
       coalesce(sum(noteCount), 0) AS noteCount,
       (SELECT count(*) FROM notes) AS totalNoteCount,
       (SELECT count(*) FROM attachments WHERE isInBody) AS pictureCount,
       EXISTS (SELECT 1 FROM metadata WHERE key = ?) AS hasAppPasscode
     FROM folders WHERE deletedAt IS NULL`,
    [APP_PASSCODE_KEY],
  );
  return {
    ...counts,
    trashedNoteCount: totalNoteCount - counts.noteCount,
    hasAppPasscode: Boolean(hasAppPasscode),
  };
}
