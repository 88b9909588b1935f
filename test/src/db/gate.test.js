import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {
  APP_PASSCODE_KEY,
  APP_SCOPE,
  setUnlockedScopes,
} from '../../../src/db/gate';
import {buildMetadataWrite} from '../../../src/db/metadata';
import {createNote} from '../../../src/db/note_inserts';
import {findUngatedReads} from '../../support/gate_audit';
import {createTestFolder, openTestDatabase} from '../../support/test_database';

const SOURCE_DIRECTORY = path.join(__dirname, '../../../src');
// Every other table, including any that is added later, counts as content.
const PUBLIC_TABLES = [
  'folders',
  'metadata',
  'orphan_candidates',
  'sync_accounts',
  'sync_folders',
  'sync_links',
];

async function listContentTables() {
  const {db} = await openTestDatabase();
  const rows = await db.query(
    "SELECT name FROM sqlite_schema WHERE type IN ('table', 'view')",
  );
  return rows
    .map(row => row.name)
    .filter(name => !PUBLIC_TABLES.includes(name));
}

describe.each(['visible_notes', 'unlocked_notes', 'visible_tags'])(
  '%s',
  view => {
    async function openDatabaseWithNote(folderFields) {
      const {db} = await openTestDatabase();
      const folderId = await createTestFolder(db, folderFields);
      await createNote(db, {folderId, title: 'Secret', tags: ['secret']});
      const countRows = async () =>
        (await db.query(`SELECT * FROM ${view}`)).length;
      return {db, folderId, countRows};
    }

    test('hides a folder with a passcode', async () => {
      const {countRows} = await openDatabaseWithNote({passcodeHash: 'hash'});
      expect(await countRows()).toBe(0);
    });

    test('shows a folder whose scope is unlocked', async () => {
      const {db, folderId, countRows} = await openDatabaseWithNote({
        passcodeHash: 'hash',
      });
      await setUnlockedScopes(db, [folderId]);
      expect(await countRows()).toBe(1);
    });

    test('hides every folder until the app scope is unlocked', async () => {
      const {db, folderId, countRows} = await openDatabaseWithNote();
      await db.batch([buildMetadataWrite(APP_PASSCODE_KEY, 'hash')]);
      await setUnlockedScopes(db, [folderId]);
      expect(await countRows()).toBe(0);
      await setUnlockedScopes(db, [APP_SCOPE]);
      expect(await countRows()).toBe(1);
    });
  },
);

test('no query reads content around the gate unless its comment says "Bypasses the gate"', async () => {
  const contentTables = await listContentTables();
  const violations = readdirSync(SOURCE_DIRECTORY, {recursive: true})
    .filter(file => file.endsWith('.js') && !file.includes('.generated.'))
    .flatMap(file => {
      const source = readFileSync(path.join(SOURCE_DIRECTORY, file), 'utf8');
      return findUngatedReads(source, contentTables).map(
        name => `${file}: ${name}`,
      );
    });
  expect(violations).toEqual([]);
});

test.each([
  'SELECT title FROM notes',
  'SELECT bodyHtml FROM note_versions WHERE noteId = ?',
  'SELECT notes.title FROM visible_notes JOIN notes',
  'SELECT * FROM folders JOIN tags ON folderId = id',
  'SELECT * FROM ${tableName}',
  'notes AS note WHERE note.done = 0',
  'DELETE FROM notes RETURNING title',
])('the audit reports %s', async sql => {
  const source = `export const readRows = db => db.query(\`${sql}\`);`;
  expect(findUngatedReads(source, await listContentTables())).toEqual([
    'readRows',
  ]);
});
