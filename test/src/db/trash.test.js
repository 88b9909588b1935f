import {updateFolder} from '../../../src/db/folders';
import {createNotes} from '../../../src/db/note_inserts';
import {listFolderNotes} from '../../../src/db/note_lists';
import {
  emptyTrash,
  listTrashedFolderNotes,
  listTrashedNotes,
  purgeExpiredTrash,
  purgeFolder,
  purgeNote,
  restoreFolder,
  restoreNotes,
  trashFolder,
  trashNotes,
} from '../../../src/db/trash';
import {addWallDays} from '../../../src/rules/wall_clock';
import {setClock} from '../../support/clock';
import {openTestDatabase} from '../../support/test_database';

const NOW = '2027-01-08T12:00';

let db;
let folderId;
let firstId;

beforeEach(async () => {
  setClock(NOW);
  ({db, folderId} = await openTestDatabase());
  [firstId] = await createNotes(db, folderId, [
    {title: 'First'},
    {title: 'Second'},
  ]);
});

const getTitles = notes => notes.map(note => note.title);
const listLiveTitles = async () =>
  getTitles(await listFolderNotes(db, {folderId, sort: 'name'}));
const listStoredTitles = async () =>
  getTitles(await db.query('SELECT title FROM notes ORDER BY title'));

function purgeAfterDays(dayCount) {
  setClock(addWallDays(NOW, dayCount));
  return purgeExpiredTrash(db);
}

test('deleting a folder puts its notes in the trash', async () => {
  await trashFolder(db, folderId);
  expect(await listLiveTitles()).toEqual([]);
  expect(getTitles(await listTrashedFolderNotes(db, folderId))).toEqual([
    'Second',
    'First',
  ]);
});

test('restoring a folder leaves a note that was deleted earlier in the trash', async () => {
  await trashNotes(db, [firstId]);
  await trashFolder(db, folderId);
  await restoreFolder(db, folderId);
  expect(await listLiveTitles()).toEqual(['Second']);
});

test('restoring one note of a trashed folder leaves the others in the trash', async () => {
  await trashFolder(db, folderId);
  await restoreNotes(db, [{id: firstId, folderId}]);
  expect(await listLiveTitles()).toEqual(['First']);
  expect(getTitles(await listTrashedNotes(db))).toEqual(['Second']);
});

test.each([
  [29, ['First', 'Second']],
  [30, ['Second']],
])(
  '%i days after trashing a note, %j are stored',
  async (dayCount, expected) => {
    await trashNotes(db, [firstId]);
    await purgeAfterDays(dayCount);
    expect(await listStoredTitles()).toEqual(expected);
  },
);

test('a trashed folder expires with its notes', async () => {
  await trashFolder(db, folderId);
  await purgeAfterDays(30);
  expect(await listStoredTitles()).toEqual([]);
});

test('emptying the trash keeps the other notes', async () => {
  await trashNotes(db, [firstId]);
  await emptyTrash(db);
  expect(await listStoredTitles()).toEqual(['Second']);
});

test('purgeNote ignores a note that is not in the trash', async () => {
  await purgeNote(db, firstId);
  expect(await listStoredTitles()).toEqual(['First', 'Second']);
});

test.each([
  ['emptyTrash', () => emptyTrash(db)],
  ['purgeFolder', () => purgeFolder(db, folderId)],
  ['purgeNote', () => purgeNote(db, firstId)],
])('%s keeps the notes of a locked folder', async (name, purge) => {
  await updateFolder(db, folderId, {passcodeHash: 'hash'});
  await trashFolder(db, folderId);
  await purge();
  expect(await listStoredTitles()).toEqual(['First', 'Second']);
});
