import {
  ensureQuickMemosFolder,
  listFolders,
  updateFolder,
} from '../../../src/db/folders';
import {createNotes} from '../../../src/db/note_inserts';
import {moveNotes} from '../../../src/db/note_positions';
import {listTrashedNotes, trashFolder, trashNotes} from '../../../src/db/trash';
import {QUICK_MEMOS_FOLDER} from '../../../src/rules/folders';
import {createTestFolder, openTestDatabase} from '../../support/test_database';

const NOW = '2027-01-07T12:00';

let db;
let folderId;

beforeEach(async () => {
  ({db, folderId} = await openTestDatabase());
});

test('the badge counts open to-dos that are due by the end of today', async () => {
  const [trashedId] = await createNotes(db, folderId, [
    {dueAt: '2027-01-07'},
    {dueAt: '2027-01-06'},
    {dueAt: '2027-01-07T09:00'},
    {dueAt: '2027-01-07T23:59'},
    {dueAt: '2027-01-07'},
    {dueAt: '2027-01-08T00:00'},
    {dueAt: '2027-01-07', done: true},
    {type: 'todo'},
  ]);
  await trashNotes(db, [trashedId]);
  expect(await listFolders(db, NOW)).toMatchObject([
    {dueCount: 4, overdueCount: 2},
  ]);
});

test('note counts follow a move', async () => {
  const [noteId] = await createNotes(db, folderId, [{}, {}, {}]);
  await moveNotes(db, [noteId], await createTestFolder(db));
  expect(await listFolders(db, NOW)).toMatchObject([
    {noteCount: 2},
    {noteCount: 1},
  ]);
});

test('a renamed Quick Memos is not created again', async () => {
  await ensureQuickMemosFolder(db);
  await updateFolder(db, QUICK_MEMOS_FOLDER.id, {name: 'Inbox'});
  await ensureQuickMemosFolder(db);
  expect(await listFolders(db, NOW)).toMatchObject([
    {name: 'Work'},
    {name: 'Inbox'},
  ]);
});

test('a deleted Quick Memos comes back and leaves its old memos in the trash', async () => {
  await ensureQuickMemosFolder(db);
  await createNotes(db, QUICK_MEMOS_FOLDER.id, [{title: 'Old'}]);
  await trashFolder(db, QUICK_MEMOS_FOLDER.id);
  await ensureQuickMemosFolder(db);
  expect((await listFolders(db, NOW))[1]).toMatchObject({
    deletedAt: null,
    noteCount: 0,
  });
  expect(await listTrashedNotes(db)).toMatchObject([{title: 'Old'}]);
});
