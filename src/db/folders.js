import {QUICK_MEMOS_FOLDER} from '../rules/folders';
import {getEndOfDay} from '../rules/wall_clock';
import {createId} from '../utils/ids';
import {buildInsert, buildUpdate, pickColumns} from './statements';
import {buildEmptyFolderRestore} from './trash';

const EDITABLE_COLUMNS = [
  'name',
  'color',
  'icon',
  'font',
  'themeId',
  'view',
  'sort',
  'sortReversed',
  'passcodeHash',
];

// Bypasses the gate: a locked folder still shows its badge.
const COUNT_OPEN_TODOS_DUE_BY = `
  SELECT count(*) FROM notes
  WHERE folderId = folders.id AND deleted = 0 AND done = 0
    AND coalesce(deadline, '~') <= ?`;

/** Replaces the passcode hash with `hasPasscode`. */
export function parseFolderRow({passcodeHash, ...row}) {
  return {
    ...row,
    sortReversed: Boolean(row.sortReversed),
    neverExpires: Boolean(row.neverExpires),
    hasPasscode: passcodeHash !== null,
  };
}

/** Lists all folders, trashed ones too, with their to-do counts as of `now`. */
export async function listFolders(db, now) {
  const rows = await db.query(
    `SELECT *,
       (${COUNT_OPEN_TODOS_DUE_BY}) AS dueCount,
       (${COUNT_OPEN_TODOS_DUE_BY} AND coalesce(deadline, '~') > ?)
         AS upcomingCount
     FROM folders ORDER BY position, createdAt`,
    [getEndOfDay(now), getEndOfDay(now), now],
  );
  return rows.map(({upcomingCount, ...row}) => ({
    ...parseFolderRow(row),
    overdueCount: row.dueCount - upcomingCount,
  }));
}

async function insertFolder(db, {id = createId(), ...fields}) {
  const {position} = await db.queryFirst(
    'SELECT coalesce(max(position), -1) + 1 AS position FROM folders',
  );
  const createdAt = Date.now();
  await db.batch([
    buildInsert('folders', {
      ...pickColumns(fields, EDITABLE_COLUMNS),
      id,
      position,
      createdAt,
      updatedAt: createdAt,
    }),
  ]);
  return id;
}

/** Returns the id of the new folder. */
export function createFolder(db, fields) {
  return db.withWriteLock(() => insertFolder(db, fields));
}

export function buildFolderUpdate(folderId, changes) {
  return buildUpdate('folders', folderId, {
    ...pickColumns(changes, EDITABLE_COLUMNS),
    updatedAt: Date.now(),
  });
}

export function updateFolder(db, folderId, changes) {
  return db.batch([buildFolderUpdate(folderId, changes)]);
}

export function reorderFolders(db, folderIds) {
  return db.batch(
    folderIds.map((id, position) => buildUpdate('folders', id, {position})),
  );
}

/** Creates Quick Memos, or restores it without the memos deleted with it. */
export function ensureQuickMemosFolder(db) {
  return db.withWriteLock(async () => {
    const folder = await db.queryFirst(
      'SELECT deletedAt FROM folders WHERE id = ?',
      [QUICK_MEMOS_FOLDER.id],
    );
    if (!folder) {
      await insertFolder(db, QUICK_MEMOS_FOLDER);
    } else if (folder.deletedAt !== null) {
      await db.batch(buildEmptyFolderRestore(QUICK_MEMOS_FOLDER.id));
    }
  });
}
