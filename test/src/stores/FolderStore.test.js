import {when} from 'mobx';
import {createTestFolder} from '../../support/test_database';
import {restartStore, startStore} from '../../support/test_store';

afterEach(() => jest.useRealTimers());

test('a badge appears at midnight', async () => {
  jest.useFakeTimers({now: new Date(2027, 0, 7, 23, 59), advanceTimers: true});
  const store = await startStore();
  const folderId = await createTestFolder(store.db);
  await store.notes.createNote({folderId, dueAt: '2027-01-08'});
  await store.folders.reload();
  const folder = store.folders.getFolder(folderId);
  expect(folder.dueCount).toBe(0);

  jest.advanceTimersByTime(60000);
  await when(() => !store.folders.is_fetching);
  expect(folder.dueCount).toBe(1);
});

test('the order of folders survives a restart', async () => {
  const store = await startStore();
  for (const name of ['A', 'B', 'C']) {
    await createTestFolder(store.db, {name});
  }
  await store.folders.reload();
  await store.folders.moveFolder(2, 0);
  const {folders} = await restartStore(store);
  expect(folders.active.map(folder => folder.name)).toEqual(['C', 'A', 'B']);
});
