// The gate: every read of note content selects from one of these views. The
// set of unlocked scopes is a temporary table, so a new connection is locked.

/** The lock scope of the app passcode. Every other scope is a folder id. */
export const APP_SCOPE = 'app';
export const APP_PASSCODE_KEY = 'appPasscodeHash';

export const GATE_STATEMENTS = [
  'CREATE TEMP TABLE unlocked_scopes (scope TEXT PRIMARY KEY) WITHOUT ROWID',

  `CREATE TEMP VIEW locked_folders AS
   SELECT id FROM folders
   WHERE (passcodeHash IS NOT NULL AND id NOT IN unlocked_scopes)
      OR EXISTS (
        SELECT 1 FROM metadata
        WHERE key = '${APP_PASSCODE_KEY}'
          AND '${APP_SCOPE}' NOT IN unlocked_scopes
      )`,

  `CREATE TEMP VIEW hidden_folders AS
   SELECT id FROM folders WHERE deletedAt IS NOT NULL OR id IN locked_folders`,

  // Notes of unlocked folders, including those in the trash.
  `CREATE TEMP VIEW unlocked_notes AS
   SELECT * FROM notes WHERE folderId NOT IN locked_folders`,

  // Notes of unlocked folders, excluding those in the trash.
  `CREATE TEMP VIEW visible_notes AS
   SELECT * FROM notes WHERE deleted = 0 AND folderId NOT IN hidden_folders`,

  `CREATE TEMP VIEW visible_tags AS
   SELECT * FROM tags WHERE folderId NOT IN hidden_folders`,
].map(sql => [sql]);

export function setUnlockedScopes(db, scopes) {
  return db.batch([
    ['DELETE FROM unlocked_scopes'],
    [
      'INSERT INTO unlocked_scopes SELECT DISTINCT value FROM json_each(?)',
      [scopes],
    ],
  ]);
}
