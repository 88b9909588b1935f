import {openDatabase} from '../../src/db/database';
import {createFolder} from '../../src/db/folders';
import {addCleanup, createTemporaryDirectory} from './cleanup';
import {FOLDER_FIELDS} from './records';
import {createNodeDatabase} from './services/node_database';

export function createTestFolder(db, fields) {
  return createFolder(db, {...FOLDER_FIELDS, ...fields});
}

/** Opens an on-disk database that has one folder. */
export async function openTestDatabase() {
  const databaseService = createNodeDatabase(createTemporaryDirectory());
  const db = await openDatabase(databaseService, 'library');
  addCleanup(() => db.close());
  return {db, folderId: await createTestFolder(db)};
}
