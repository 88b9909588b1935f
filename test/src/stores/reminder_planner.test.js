/** @jest-environment ./test/support/time_zone_environment.js */
import range from 'lodash/range';
import {createNotes} from '../../../src/db/note_inserts';
import {restoreFolder, trashFolder} from '../../../src/db/trash';
import {planReminders} from '../../../src/stores/reminder_planner';
import {setClock} from '../../support/clock';
import {
  explainQueries,
  UNBOUNDED_STEP_PATTERN,
} from '../../support/query_plans';
import {buildAnniversary} from '../../support/records';
import {listPendingReminders, startStoreAt} from '../../support/reminders';
import {openTestDatabase} from '../../support/test_database';
import {setTimeZone, TIME_ZONES} from '../../support/time_zones';

const NOW = '2027-01-08T12:00';
const FESTIVAL = {
  title: 'Festival',
  anniversary: buildAnniversary({
    isLunar: true,
    month: 8,
    day: 15,
    remindDaysBefore: 3,
  }),
};

describe.each(TIME_ZONES)('in %s', timeZone => {
  beforeEach(() => setTimeZone(timeZone));

  test('the overdue to-dos of a day share one reminder at 9:00 the next', async () => {
    const {store, addNote} = await startStoreAt(NOW);
    await addNote({title: 'Rent', dueAt: '2027-01-08T08:00'});
    await addNote({dueAt: '2027-03-13T00:00'});
    await addNote({dueAt: '2027-03-13'});
    await addNote({dueAt: '2027-03-13', done: true});
    expect(await listPendingReminders(store)).toEqual([
      '2027-01-09T09:00 Overdue: Rent',
      '2027-03-14T09:00 2 to-dos from yesterday are overdue',
    ]);
  });

  test('an anniversary reminds at 9:00, its days of notice ahead', async () => {
    const {store, addNote} = await startStoreAt(NOW);
    await addNote(FESTIVAL);
    expect(await listPendingReminders(store)).toEqual([
      '2027-09-12T09:00 In 3 days: Festival',
    ]);
  });

  test('a trashed folder has no alarm or badge, and no old alarm once restored', async () => {
    const {store, folderId, addNote, notifier} = await startStoreAt(NOW);
    await addNote({dueAt: '2027-01-08T18:00', alarmAt: '2027-01-08T18:00'});
    expect(await listPendingReminders(store)).toHaveLength(2);

    await trashFolder(store.db, folderId);
    await store.folders.reload();
    expect(await listPendingReminders(store)).toEqual([]);
    expect(store.folders.today_counts).toEqual({dueCount: 0, overdueCount: 0});

    setClock('2027-01-09T12:00');
    await restoreFolder(store.db, folderId);
    await store.reminders.refresh();
    expect(notifier.listAll()).toEqual([]);
  });
});

test.each([
  ['2027-01-09T08:59', 1],
  ['2027-01-09T09:00', 0],
])(
  'at %s, a to-do due the day before has %i reminders',
  async (now, reminderCount) => {
    const {store, addNote} = await startStoreAt(now);
    await addNote({dueAt: '2027-01-08'});
    expect(await listPendingReminders(store)).toHaveLength(reminderCount);
  },
);

test('the overdue count stops at nine', async () => {
  const {store, folderId} = await startStoreAt(NOW);
  await createNotes(
    store.db,
    folderId,
    range(30).map(() => ({dueAt: '2027-01-08'})),
  );
  expect(await listPendingReminders(store)).toEqual([
    '2027-01-09T09:00 More than 9 to-dos from yesterday are overdue',
  ]);
});

test('switching off overdueAlarm cancels only the overdue reminder', async () => {
  const {store, addNote} = await startStoreAt(NOW);
  await addNote({
    title: 'Rent',
    dueAt: '2027-01-10',
    alarmAt: '2027-01-10T10:00',
  });
  await store.settings.update({overdueAlarm: false});
  expect(await listPendingReminders(store)).toEqual(['2027-01-10T10:00 Rent']);
});

test('an anniversary is planned for the next year once it has rung', async () => {
  const {store, addNote} = await startStoreAt(NOW);
  await addNote(FESTIVAL);
  await store.reminders.refresh();
  setClock('2027-09-12T09:00');
  expect(await listPendingReminders(store)).toEqual([
    '2028-09-30T09:00 In 3 days: Festival',
  ]);
});

test('an anniversary is planned again after the clock is set back', async () => {
  const {store, addNote} = await startStoreAt('2030-01-01T12:00');
  await addNote(FESTIVAL);
  await store.reminders.refresh();
  setClock(NOW);
  expect(await listPendingReminders(store)).toEqual([
    '2027-09-12T09:00 In 3 days: Festival',
  ]);
});

test('editing an anniversary replaces its reminder', async () => {
  const {store, addNote} = await startStoreAt(NOW);
  const note = await addNote(FESTIVAL);
  await store.reminders.refresh();
  await store.notes.updateNotes([note], {
    anniversary: buildAnniversary({month: 1, day: 1, remindDaysBefore: 1}),
  });
  expect(await listPendingReminders(store)).toEqual([
    '2027-12-31T09:00 Tomorrow: Festival',
  ]);
});

test('the planner seeks by date, and neither scans nor sorts a table', async () => {
  const {db} = await openTestDatabase();
  const plan = await explainQueries(db, () =>
    planReminders(db, {timestamp: Date.now(), overdueAlarm: true}),
  );
  expect(plan).toMatch('notes_by_alarm_at');
  expect(plan).not.toMatch(UNBOUNDED_STEP_PATTERN);
  expect(plan).not.toMatch('TEMP B-TREE');
});
