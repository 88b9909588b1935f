// Statements for adding an archive's records to a library that has its own.
import {buildFolderRecordInsert} from './archive_records';
import {APP_PASSCODE_KEY, APP_SCOPE} from './gate';
import {buildInsert, buildUpdate} from './statements';

export function buildCandidateDelete(fileUris) {
  return [
    `DELETE FROM orphan_candidates
     WHERE fileUri IN (SELECT value FROM json_each(?))`,
    [fileUris],
  ];
}

/** Inserts the folder record after the existing folders. */
export function buildFolderAppend(folder) {
  return [
    buildFolderRecordInsert({...folder, position: -1}),
    [
      `UPDATE folders SET position = (SELECT max(position) + 1 FROM folders)
       WHERE id = ?`,
      [folder.id],
    ],
  ];
}

/** Applies the record's name and style, but not its position or trash state. */
export function buildFolderOverwrite(folder) {
  const {id, position, deletedAt, neverExpires, hasPasscode, ...changes} =
    folder;
  return buildUpdate('folders', id, changes);
}

/** Stores `hash` only if `scope` has no passcode, so no lock is ever replaced. */
export function buildPasscodeAddition([scope, hash]) {
  if (scope === APP_SCOPE) {
    return [
      'INSERT OR IGNORE INTO metadata VALUES (?, json_quote(?))',
      [APP_PASSCODE_KEY, hash],
    ];
  }
  return [
    'UPDATE folders SET passcodeHash = ? WHERE id = ? AND passcodeHash IS NULL',
    [hash, scope],
  ];
}

/** Moves a folder to the trash, where it stays until it is deleted by hand. */
export function buildFolderRetention(folderId) {
  return buildUpdate('folders', folderId, {
    deletedAt: Date.now(),
    neverExpires: true,
  });
}

/** Gives a folder a new id, along with its passcode attempts and biometric key. */
export async function buildFolderIdChange(db, folderId, newId) {
  const row = await db.queryFirst('SELECT * FROM folders WHERE id = ?', [
    folderId,
  ]);
  return [
    buildInsert('folders', {...row, id: newId, noteCount: 0}),
    ['UPDATE notes SET folderId = ? WHERE folderId = ?', [newId, folderId]],
    [
      'UPDATE metadata SET key = replace(key, ?1, ?2), value = replace(value, ?1, ?2)',
      [folderId, newId],
    ],
    ['DELETE FROM folders WHERE id = ?', [folderId]],
  ];
}
