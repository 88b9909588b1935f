/** @jest-environment ./test/support/time_zone_environment.js */
import {listFolderNotes} from '../../../src/db/note_lists';
import {getNote} from '../../../src/db/note_records';
import {setTodoDone} from '../../../src/db/todos';
import {buildAttachment} from '../../support/records';
import {listPendingReminders, startStoreAt} from '../../support/reminders';
import {createTestFolder} from '../../support/test_database';
import {setTimeZone, TIME_ZONES} from '../../support/time_zones';

const WEEKLY = {
  repeat: 'weekly',
  dueAt: '2027-01-11',
  alarmAt: '2027-01-11T08:00',
};

async function startWithTodo(fields, now = '2027-01-08T12:00') {
  const {store, folderId, addNote} = await startStoreAt(now);
  await store.settings.update({overdueAlarm: false});
  const todo = await addNote({type: 'todo', title: 'Rent', ...fields});
  async function listOpenDueDates() {
    const rows = await listFolderNotes(store.db, {
      folderId,
      sort: 'due',
      done: false,
    });
    return rows.map(row => row.dueAt);
  }
  return {store, db: store.db, todo, listOpenDueDates};
}

/** Completes `todo` and its successors, and returns the successors. */
async function completeOccurrences(db, todo, occurrenceCount) {
  const notes = [todo];
  while (notes.length <= occurrenceCount) {
    notes.push(await setTodoDone(db, notes.at(-1).id, true));
  }
  return notes.slice(1);
}

describe.each(TIME_ZONES)('in %s', timeZone => {
  beforeEach(() => setTimeZone(timeZone));

  test.each([
    ['monthly', '2027-01-31', ['2027-02-28', '2027-03-31', '2027-04-30']],
    [
      'yearly',
      '2028-02-29',
      ['2029-02-28', '2030-02-28', '2031-02-28', '2032-02-29'],
    ],
    ['daily', '2027-03-13T02:30', ['2027-03-14T02:30', '2027-03-15T02:30']],
    ['daily', '2027-09-04T00:00', ['2027-09-05T00:00', '2027-09-06T00:00']],
  ])('%s from %s gives %j', async (repeat, dueAt, expectedDates) => {
    const {db, todo} = await startWithTodo({repeat, dueAt});
    const notes = await completeOccurrences(db, todo, expectedDates.length);
    expect(notes.map(note => note.dueAt)).toEqual(expectedDates);
  });

  test('a daily to-do and its alarm keep their times over daylight saving', async () => {
    const {store, todo, listOpenDueDates} = await startWithTodo(
      {repeat: 'daily', dueAt: '2027-03-13T09:00', alarmAt: '2027-03-13T08:30'},
      '2027-03-13T08:00',
    );
    await store.notes.setDone(todo, true);
    expect(await listOpenDueDates()).toEqual(['2027-03-14T09:00']);
    expect(await listPendingReminders(store)).toEqual([
      '2027-03-14T08:30 Rent',
    ]);
  });

  test('check, uncheck, check leaves one open copy and one alarm', async () => {
    const {store, todo, listOpenDueDates} = await startWithTodo(WEEKLY);
    for (const done of [true, false, true]) {
      await store.notes.setDone(todo, done);
    }
    expect(await listOpenDueDates()).toEqual(['2027-01-18']);
    expect(await listPendingReminders(store)).toEqual([
      '2027-01-18T08:00 Rent',
    ]);
  });
});

test('checking twice at once makes one next occurrence', async () => {
  const {store, todo, listOpenDueDates} = await startWithTodo(WEEKLY);
  await Promise.all([
    store.notes.setDone(todo, true),
    store.notes.setDone(todo, true),
  ]);
  expect(await listOpenDueDates()).toEqual(['2027-01-18']);
});

test('unchecking deletes an unmodified next occurrence', async () => {
  const {db, todo, listOpenDueDates} = await startWithTodo(WEEKLY);
  await setTodoDone(db, todo.id, true);
  await setTodoDone(db, todo.id, false);
  expect(await listOpenDueDates()).toEqual(['2027-01-11']);
});

test('an edited next occurrence is neither deleted nor doubled', async () => {
  const {store, db, todo, listOpenDueDates} = await startWithTodo(WEEKLY);
  const nextNote = await setTodoDone(db, todo.id, true);
  await store.notes.updateNotes([nextNote], {dueAt: '2027-01-19'});
  await setTodoDone(db, todo.id, false);
  await setTodoDone(db, todo.id, true);
  expect(await listOpenDueDates()).toEqual(['2027-01-19']);
});

test('unchecking keeps a next occurrence that was moved', async () => {
  const {store, db, todo} = await startWithTodo(WEEKLY);
  const nextNote = await setTodoDone(db, todo.id, true);
  await store.notes.moveNotes([nextNote], await createTestFolder(db));
  await setTodoDone(db, todo.id, false);
  expect(await getNote(db, nextNote.id)).not.toBeNull();
});

test('unchecking never deletes a note in another folder', async () => {
  const {store, addNote} = await startStoreAt('2027-01-08T12:00');
  const otherNote = await addNote({folderId: await createTestFolder(store.db)});
  const todo = await addNote({...WEEKLY, done: true, nextNoteId: otherNote.id});
  await setTodoDone(store.db, todo.id, false);
  expect(await getNote(store.db, otherNote.id)).not.toBeNull();
});

test('checking again replaces a next occurrence that was edited and trashed', async () => {
  const {store, db, todo, listOpenDueDates} = await startWithTodo(WEEKLY);
  const nextNote = await setTodoDone(db, todo.id, true);
  await store.notes.updateNotes([nextNote], {title: 'Rates'});
  await store.notes.trashNotes([nextNote]);
  await setTodoDone(db, todo.id, false);
  await setTodoDone(db, todo.id, true);
  expect(await listOpenDueDates()).toEqual(['2027-01-18']);
});

test('a weekly to-do changed to monthly repeats on its current day', async () => {
  const {store, db, todo, listOpenDueDates} = await startWithTodo(WEEKLY);
  const nextNote = await setTodoDone(db, todo.id, true);
  await store.notes.updateNotes([nextNote], {repeat: 'monthly'});
  await setTodoDone(db, nextNote.id, true);
  expect(await listOpenDueDates()).toEqual(['2027-02-18']);
});

test('the next occurrence keeps its content, with sub-items unchecked', async () => {
  const buildBody = (isChecked, attachmentId) =>
    `<ul data-type="taskList"><li data-checked="${isChecked}"><p>Pay</p></li></ul><img data-attachment-id="${attachmentId}">`;
  const {id, ...picture} = buildAttachment('picture');
  const keptFields = {
    title: 'Rent',
    color: '#C93B35',
    tags: ['home'],
    priority: 2,
  };
  const {db, todo} = await startWithTodo({
    ...WEEKLY,
    ...keptFields,
    bodyHtml: buildBody(true, id),
    attachments: [{id, ...picture}],
  });
  const nextNote = await getNote(db, (await setTodoDone(db, todo.id, true)).id);
  expect(nextNote).toMatchObject({
    ...keptFields,
    bodyHtml: buildBody(false, nextNote.attachments[0].id),
    attachments: [picture],
  });
});

test('"Skip to today" moves an overdue occurrence and its alarm', async () => {
  const {store, todo, listOpenDueDates} = await startWithTodo({
    repeat: 'daily',
    dueAt: '2027-01-01T18:00',
    alarmAt: '2027-01-01T17:30',
  });
  await store.notes.setDone(todo, true);
  await store.toasts.current.action.onPress();
  expect(await listOpenDueDates()).toEqual(['2027-01-08T18:00']);
  expect(await listPendingReminders(store)).toEqual(['2027-01-08T17:30 Rent']);
});

test.each([{dueAt: '9999-12-31'}, {alarmAt: '9999-12-31T08:00'}])(
  'a repeat with %j stores no five-digit year, which Import would refuse',
  async fields => {
    const {db, todo} = await startWithTodo({...WEEKLY, ...fields});
    expect(await setTodoDone(db, todo.id, true)).toBeNull();
  },
);
