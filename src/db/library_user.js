// The user who last signed in from this library.
import {buildMetadataWrite, getMetadata} from './metadata';

const USER_ID_KEY = 'user';

export function getLibraryUserId(db) {
  return getMetadata(db, USER_ID_KEY);
}

/** Another user's queued transfers stay, for when that user signs in again. */
export function setLibraryUserId(db, userId) {
  return db.batch([
    buildMetadataWrite(USER_ID_KEY, userId),
    ['DELETE FROM sync_accounts WHERE userId <> ?', [userId]],
    ["DELETE FROM outbox WHERE userId <> ? AND kind = 'sync'", [userId]],
  ]);
}

export function deleteLibraryUser(db, userId) {
  return db.batch([
    buildMetadataWrite(USER_ID_KEY, null),
    ['DELETE FROM sync_accounts WHERE userId = ?', [userId]],
    ['DELETE FROM outbox WHERE userId = ?', [userId]],
  ]);
}
