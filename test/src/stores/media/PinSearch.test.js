import {buildPinnedNote} from '../../../support/records';
import {createTestFolder} from '../../../support/test_database';
import {startStore} from '../../../support/test_store';

let store;
let note;

beforeEach(async () => {
  store = await startStore();
  const folderId = await createTestFolder(store.db);
  const fields = {folderId, ...buildPinnedNote('Lisbon trip', 'Café 100%')};
  note = {folderId, id: await store.notes.createNote(fields)};
});

async function findLabels(query) {
  await store.media.pin_search.reload();
  return store.media.pin_search.findPins(query).map(({label}) => label);
}

test.each(['cafe', 'TRIP', ' lisbon café ', '100%'])(
  'finds a pin by %j',
  async query => {
    expect(await findLabels(query)).toEqual(['Café 100%']);
  },
);

test.each(['porto', 'cafe porto', '_', '"'])(
  'finds nothing for %j',
  async query => {
    expect(await findLabels(query)).toEqual([]);
  },
);

test('hides the pins of a folder until it is unlocked', async () => {
  await store.locks.setPasscode(note.folderId, '1234');
  expect(await findLabels('cafe')).toEqual([]);
  await store.locks.unlockScope(note.folderId, '1234');
  expect(await findLabels('cafe')).toHaveLength(1);
});

test('hides the pins of trashed notes', async () => {
  await store.notes.trashNotes([note]);
  expect(await findLabels('cafe')).toEqual([]);
});

test('hides the pin of a deleted map', async () => {
  await store.notes.updateNotes([note], {bodyHtml: ''});
  expect(await findLabels('cafe')).toEqual([]);
});
