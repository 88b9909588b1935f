import {readFileSync} from 'node:fs';
import path from 'node:path';
import {
  listFolderRecords,
  listNoteRecords,
} from '../../../src/db/archive_records';
import {FILES, FOLDER, NOTE, PASSWORD} from '../../fixtures/library_v1';
import {replaceFromZips} from '../../support/backup';
import {readLibraryFile} from '../../support/seeding';
import {startStore} from '../../support/test_store';

describe('Replace from an archive of format version 1', () => {
  let store;

  beforeEach(async () => {
    const zip = readFileSync(
      path.join(__dirname, '../../fixtures/archive_v1.zip'),
    );
    store = await startStore();
    await replaceFromZips(store, [zip], {password: PASSWORD});
  });

  test('restores every field of a folder', async () => {
    expect(await listFolderRecords(store.db)).toMatchObject([FOLDER]);
  });

  test('restores every field of a note', async () => {
    expect(await listNoteRecords(store.db, [NOTE.id])).toMatchObject([NOTE]);
  });

  test('restores every file', async () => {
    for (const [fileUri, expected] of Object.entries(FILES)) {
      expect(String(await readLibraryFile(store, fileUri))).toBe(expected);
    }
  });
});
