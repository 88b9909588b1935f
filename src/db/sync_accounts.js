import {createId} from '../utils/ids';

/**
 * Returns the connected account with its picked `folderIds`, or null.
 * Bypasses the gate: `lastResult` holds only counts.
 */
export async function getSyncAccount(db, userId, target) {
  const row = await db.queryFirst(
    `SELECT *,
       (SELECT json_group_array(folderId) FROM sync_folders
        WHERE target = sync_accounts.target) AS folderIds
     FROM sync_accounts WHERE userId = ? AND target = ?`,
    [userId, target],
  );
  return (
    row && {
      ...row,
      folderIds: JSON.parse(row.folderIds),
      lastResult: JSON.parse(row.lastResult),
    }
  );
}

/** A different account starts with no picked folders and no links. */
export function saveSyncAccount(db, userId, target, account) {
  return db.batch([
    [
      'DELETE FROM sync_accounts WHERE (userId, target, accountId) <> (?, ?, ?)',
      [userId, target, account.id],
    ],
    [
      `INSERT INTO sync_accounts
         (userId, target, accountId, accountName, replicaId)
       VALUES (?, ?, ?, ?, ?)
       ON CONFLICT DO UPDATE SET accountName = excluded.accountName`,
      [userId, target, account.id, account.name, createId()],
    ],
  ]);
}

export function deleteSyncAccount(db, target) {
  return db.batch([
    ['DELETE FROM sync_accounts WHERE target = ?', [target]],
    ["DELETE FROM outbox WHERE kind = 'sync' AND argument = ?", [target]],
  ]);
}

export function setFolderPicked(db, target, folderId, isPicked) {
  const sql = isPicked
    ? 'INSERT OR IGNORE INTO sync_folders VALUES (?, ?)'
    : 'DELETE FROM sync_folders WHERE target = ? AND folderId = ?';
  return db.batch([[sql, [target, folderId]]]);
}

export function setLastSyncResult(db, target, result) {
  return db.batch([
    [
      'UPDATE sync_accounts SET lastResult = ? WHERE target = ?',
      [JSON.stringify(result), target],
    ],
  ]);
}
