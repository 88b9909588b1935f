import {runBulkLoad} from '../../../src/db/bulk_load';
import {createNote} from '../../../src/db/note_inserts';
import {openTestDatabase} from '../../support/test_database';

function describeSchema(db) {
  return db.query(
    'SELECT sql, journal_mode FROM sqlite_schema, pragma_journal_mode ORDER BY name',
  );
}

test('a bulk load restores the indexes and the write-ahead log', async () => {
  const {db, folderId} = await openTestDatabase();
  const expected = await describeSchema(db);

  await runBulkLoad(db, () => createNote(db, {folderId, title: 'Milk'}));

  expect(await describeSchema(db)).toEqual(expected);
  expect(await db.query('PRAGMA integrity_check')).toEqual([
    {integrity_check: 'ok'},
  ]);
});
