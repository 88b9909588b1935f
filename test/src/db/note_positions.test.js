import fc from 'fast-check';
import {listFolders} from '../../../src/db/folders';
import {createNotes} from '../../../src/db/note_inserts';
import {listFolderNotes} from '../../../src/db/note_lists';
import {reorderNote} from '../../../src/db/note_positions';
import {moveItem} from '../../../src/utils/move_item';
import {openTestDatabase} from '../../support/test_database';

let db;
let listing;
let noteIds;

beforeEach(async () => {
  const library = await openTestDatabase();
  db = library.db;
  listing = {folderId: library.folderId, sort: 'manual'};
  noteIds = await createNotes(
    db,
    listing.folderId,
    [...'edcba'].map(title => ({title})),
  );
});

async function applyMoves(moves) {
  for (const [fromIndex, toIndex] of moves) {
    noteIds = moveItem(noteIds, fromIndex, toIndex);
    await reorderNote(
      db,
      listing,
      noteIds[toIndex],
      noteIds[toIndex - 1] ?? null,
    );
  }
  return (await listFolderNotes(db, listing)).map(note => note.id);
}

test('random drags give the same order as moving array elements', async () => {
  const moves = fc.sample(fc.tuple(fc.nat(4), fc.nat(4)), {
    seed: 5,
    numRuns: 60,
  });
  expect(await applyMoves(moves)).toEqual(noteIds);
});

test('repeated drags into one gap keep the order', async () => {
  expect(await applyMoves(Array(45).fill([4, 1]))).toEqual(noteIds);
});

test('a drag under another sort starts from the displayed order', async () => {
  await reorderNote(db, {...listing, sort: 'name'}, noteIds[0], null);
  const notes = await listFolderNotes(db, listing);
  expect(notes.map(note => note.title).join('')).toBe('eabcd');
});

test('a drag under another sort selects the manual sort', async () => {
  await reorderNote(db, {...listing, sort: 'name'}, noteIds[0], null);
  expect(await listFolders(db, '2027-01-07T12:00')).toMatchObject([
    {sort: 'manual'},
  ]);
});
