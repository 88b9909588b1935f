import {when} from 'mobx';
import {createNotes} from '../../../src/db/note_inserts';
import {failAllWrites, failNextWrite} from '../../support/faults';
import {addFolder} from '../../support/seeding';
import {createTestFolder} from '../../support/test_database';
import {startStore} from '../../support/test_store';

let store;
let folderId;
let entry;
let list;

beforeEach(async () => {
  store = await startStore();
  folderId = await addFolder(store, {view: 'todo'});
  store.folder_notes.openFolder(folderId);
  ({entry, list} = store.folder_notes);
  list.subscribe();
});

async function waitForTitles(count) {
  await when(() => list.rows.length >= count);
  return list.rows.map(note => note.title);
}

async function addNumberedTodos(count) {
  const todos = Array.from({length: count}, (value, index) => ({
    type: 'todo',
    title: String(index),
  }));
  await createNotes(store.db, folderId, todos);
  await list.reload();
}

test('pasted lines become one to-do each', async () => {
  entry.setText('- Milk\r\n\r\n• Eggs\n[ ] Bread');
  expect(await waitForTitles(3)).toEqual(['Milk', 'Eggs', 'Bread']);
});

test('text that the native field reports again is not stored twice', async () => {
  ['one\n', 'one\nt', 'one\ntwo\n', 'one\ntwo\nx'].forEach(text =>
    entry.setText(text),
  );
  expect(await waitForTitles(2)).toEqual(['one', 'two']);
  expect(entry.text).toBe('x');
});

test('Enter in the middle of the text stores one to-do', async () => {
  ['Buy oat milk', 'Buy oat\n milk'].forEach(text => entry.setText(text));
  expect(await waitForTitles(1)).toEqual(['Buy oat milk']);
});

test('the same to-do can be entered twice', async () => {
  ['Milk\n', 'Milk\n'].forEach(text => entry.setText(text));
  expect(await waitForTitles(2)).toEqual(['Milk', 'Milk']);
});

test('leaving the folder stores the text in the add row', async () => {
  entry.setText('Milk');
  store.folder_notes.closeFolder();
  expect(await waitForTitles(1)).toEqual(['Milk']);
});

test('a to-do that cannot be stored returns to the add row', async () => {
  entry.setText('Milk');
  failNextWrite(store.db);
  await entry.submit();
  expect(entry.text).toBe('Milk');
  expect(store.toasts.current.message).toContain('storage is full');
});

test('a paste that starts with the last to-do of another folder is whole', async () => {
  entry.setText('Milk\n');
  await waitForTitles(1);
  store.folder_notes.openFolder(
    await createTestFolder(store.db, {view: 'todo'}),
  );
  entry.setText('Milk\nEggs');
  expect(await waitForTitles(1)).toEqual(['Milk', 'Eggs']);
});

describe('a to-do that could not be stored', () => {
  let otherFolderId;

  beforeEach(async () => {
    otherFolderId = await createTestFolder(store.db);
    entry.setText('Secret');
    failAllWrites(store.db);
  });

  test('is not shown in another folder', async () => {
    await entry.submit();
    store.folder_notes.openFolder(otherFolderId);
    expect(entry.text).toBe('');
  });

  test('is not shown in a folder that opened during the write', async () => {
    const submission = entry.submit();
    store.folder_notes.openFolder(otherFolderId);
    await submission;
    expect(entry.text).toBe('');
  });

  test('is shown again in its own folder', async () => {
    await entry.submit();
    store.folder_notes.openFolder(otherFolderId);
    store.folder_notes.openFolder(folderId);
    expect(entry.text).toBe('Secret');
  });

  test('is not shown in another library', async () => {
    await entry.submit();
    await store.switchLibrary('other');
    store.folder_notes.openFolder(folderId);
    expect(entry.text).toBe('');
  });
});

test('the list loads one page at a time', async () => {
  await addNumberedTodos(120);
  expect(list.rows).toHaveLength(50);
  await list.loadNextPage();
  expect(list.rows).toHaveLength(100);
});

test('a write keeps the loaded pages', async () => {
  await addNumberedTodos(120);
  await list.loadNextPage();
  await store.notes.updateNotes([list.rows[70]], {title: 'Edited'});
  await when(() => list.rows[70].title === 'Edited');
  expect(list.rows).toHaveLength(100);
});

test('a completed to-do moves below the open ones', async () => {
  await addNumberedTodos(3);
  await store.notes.setDone(list.rows[0], true);
  await when(() => list.rows.some(note => note.done));
  expect(await waitForTitles(3)).toEqual(['1', '2', '0']);
});

test('Undo restores a deleted note to its position', async () => {
  await addNumberedTodos(3);
  await store.notes.trashNotes([list.rows[1]]);
  await when(() => list.rows.length === 2);
  await store.toasts.current.action.onPress();
  expect(await waitForTitles(3)).toEqual(['0', '1', '2']);
});
