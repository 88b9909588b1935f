import {readFileSync} from 'node:fs';
import path from 'node:path';
import {openDatabase} from '../../../src/db/database';
import {buildMetadataWrite, getMetadata} from '../../../src/db/metadata';
import {createTemporaryDirectory} from '../../support/cleanup';
import {createNodeDatabase} from '../../support/services/node_database';
import {openTestDatabase} from '../../support/test_database';

test('a connection is durable and enforces foreign keys', async () => {
  const {db} = await openTestDatabase();
  expect(
    await db.queryFirst(
      'SELECT * FROM pragma_journal_mode, pragma_synchronous, pragma_foreign_keys',
    ),
  ).toEqual({journal_mode: 'wal', synchronous: 2, foreign_keys: 1});
});

test('a batch that fails changes nothing', async () => {
  const {db} = await openTestDatabase();
  const batch = db.batch([
    buildMetadataWrite('key', 1),
    ['DELETE FROM missing'],
  ]);
  await expect(batch).rejects.toMatchObject({
    message: 'no such table: missing',
  });
  expect(await getMetadata(db, 'key')).toBeNull();
});

test('a database from a newer app is refused and left unmodified', async () => {
  const rootDirectory = createTemporaryDirectory();
  const databaseService = createNodeDatabase(rootDirectory);
  const connection = await databaseService.open('library');
  await connection.query('PRAGMA user_version = 999', []);
  await connection.close();
  const readBytes = () =>
    readFileSync(path.join(rootDirectory, 'library/library.sqlite'));
  const bytesBefore = readBytes();

  await expect(openDatabase(databaseService, 'library')).rejects.toThrow(
    'newer Tuckleaf',
  );
  expect(readBytes().equals(bytesBefore)).toBe(true);
});
