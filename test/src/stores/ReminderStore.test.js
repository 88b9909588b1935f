/** @jest-environment ./test/support/time_zone_environment.js */
import range from 'lodash/range';
import {when} from 'mobx';
import {updateFolder} from '../../../src/db/folders';
import {APP_PASSCODE_KEY} from '../../../src/db/gate';
import {buildMetadataWrite} from '../../../src/db/metadata';
import {createNotes} from '../../../src/db/note_inserts';
import {addWallDays} from '../../../src/rules/wall_clock';
import {setClock} from '../../support/clock';
import {buildAnniversary} from '../../support/records';
import {listPendingReminders, startStoreAt} from '../../support/reminders';
import {restartStore} from '../../support/test_store';
import {setTimeZone} from '../../support/time_zones';

const NOW = '2027-01-08T12:00';
const ALARM_AT = '2027-01-08T18:00';
const REMINDER = `${ALARM_AT} Dentist`;

async function startWithAlarm(now = NOW, alarmAt = ALARM_AT) {
  const context = await startStoreAt(now);
  const note = await context.addNote({type: 'todo', title: 'Dentist', alarmAt});
  expect(await listPendingReminders(context.store)).toHaveLength(1);
  return {...context, note};
}

function setFolderPasscode({store, folderId}) {
  return updateFolder(store.db, folderId, {passcodeHash: 'hash'});
}

const CANCELLING_CHANGES = [
  ['completing the note', ({store, note}) => store.notes.setDone(note, true)],
  ['trashing the note', ({store, note}) => store.notes.trashNotes([note])],
  [
    'clearing alarmAt',
    ({store, note}) => store.notes.updateNotes([note], {alarmAt: null}),
  ],
  ['switching library', ({store}) => store.switchLibrary('other')],
];

test.each(CANCELLING_CHANGES)(
  '%s cancels the alarm',
  async (title, applyChange) => {
    const context = await startWithAlarm();
    await applyChange(context);
    expect(await listPendingReminders(context.store)).toEqual([]);
  },
);

test.each([...CANCELLING_CHANGES, ['setting a passcode', setFolderPasscode]])(
  '%s removes a delivered notification',
  async (title, applyChange) => {
    const context = await startWithAlarm();
    setClock('2027-01-08T18:05');
    await applyChange(context);
    await context.store.reminders.refresh();
    expect(context.notifier.listAll()).toEqual([]);
  },
);

test('a late or delivered alarm is not cancelled by a launch', async () => {
  const {store, notifier} = await startWithAlarm();
  setClock('2027-01-08T18:05');
  await restartStore(store);
  expect(notifier.listAll()).toMatchObject([{title: 'Dentist'}]);
});

test('of 500 alarms the soonest 50 are scheduled, and the rest follow', async () => {
  const {store, folderId} = await startStoreAt(NOW);
  const times = range(500).map(index => addWallDays(ALARM_AT, index));
  const notes = times.map(alarmAt => ({title: 'Pill', alarmAt}));
  await createNotes(store.db, folderId, notes.reverse());
  for (const startIndex of range(0, 500, 50)) {
    const batch = times.slice(startIndex, startIndex + 50);
    expect(await listPendingReminders(store)).toEqual(
      batch.map(time => `${time} Pill`),
    );
    setClock(batch.at(-1));
  }
});

test('the passing of an alarm starts a new plan without a write', async () => {
  const {store, notifier} = await startWithAlarm(NOW, '2027-01-08T12:01');
  const permissionSpy = jest.spyOn(notifier, 'permission');
  jest.advanceTimersByTime(60000);
  await when(() => !store.reminders.has_reminders);
  expect(permissionSpy).toHaveBeenCalled();
});

test('an unrelated change schedules nothing again', async () => {
  const {store, addNote, notifier} = await startWithAlarm();
  const scheduleSpy = jest.spyOn(notifier, 'schedule');
  await addNote({title: 'Milk'});
  await store.reminders.refresh();
  expect(scheduleSpy).not.toHaveBeenCalled();
});

test('a launch restores alarms that the system has dropped', async () => {
  const {store, notifier} = await startWithAlarm();
  await notifier.cancel(notifier.listAll()[0].id);
  await restartStore(store);
  expect(notifier.listPending()).toMatchObject([{title: 'Dentist'}]);
});

test('a failure to schedule is reported and retried', async () => {
  const {store, addNote, notifier} = await startStoreAt(NOW);
  jest.spyOn(notifier, 'schedule').mockRejectedValueOnce(new Error('busy'));
  await addNote({title: 'Dentist', alarmAt: ALARM_AT});
  await when(() => store.reminders.has_failed);
  expect(store.toasts.current.message).toMatch('Alarms could not be updated');
  expect(await listPendingReminders(store)).toEqual([REMINDER]);
});

test.each([
  ['a folder', setFolderPasscode],
  [
    'the app',
    ({store}) => store.db.batch([buildMetadataWrite(APP_PASSCODE_KEY, 'hash')]),
  ],
])(
  'a passcode on %s makes existing reminders neutral, even while unlocked',
  async (title, setPasscode) => {
    const context = await startWithAlarm();
    const {store, folderId, addNote} = context;
    await addNote({title: 'Secret', dueAt: '2027-01-09'});
    await addNote({
      bodyHtml: '<p>Secret</p>',
      anniversary: buildAnniversary({month: 2, day: 1}),
    });
    await store.library.setUnlockedScopes(['app', folderId]);
    await setPasscode(context);
    expect(await listPendingReminders(store)).toEqual([
      `${ALARM_AT} You have a reminder`,
      '2027-01-10T09:00 A to-do from yesterday is overdue',
      '2027-02-01T09:00 You have a reminder',
    ]);
  },
);

describe('time zones', () => {
  beforeEach(() => setTimeZone('America/New_York'));

  test('an alarm keeps its wall-clock time after travel', async () => {
    const {store} = await startWithAlarm();
    setTimeZone('America/Los_Angeles');
    expect(await listPendingReminders(store)).toEqual([REMINDER]);
  });

  test('an alarm whose time was skipped by travel still rings', async () => {
    const {store} = await startWithAlarm('2027-01-08T14:00');
    setTimeZone('Europe/London');
    expect(await listPendingReminders(store)).toEqual([
      '2027-01-08T23:00 Dentist',
    ]);
  });

  test('an alarm in the hour that daylight saving skips rings an hour later', async () => {
    const {store} = await startWithAlarm(NOW, '2027-03-14T02:30');
    setClock('2027-03-14T03:10');
    expect(await listPendingReminders(store)).toEqual([
      '2027-03-14T03:30 Dentist',
    ]);
  });

  test('an alarm in the repeated hour is not scheduled a second time', async () => {
    const {store, notifier} = await startWithAlarm(NOW, '2027-11-07T01:30');
    const scheduleSpy = jest.spyOn(notifier, 'schedule');
    setClock('2027-11-07T01:15-05:00');
    await restartStore(store);
    expect(scheduleSpy).not.toHaveBeenCalled();
  });
});

describe('permission', () => {
  async function startUndetermined() {
    const context = await startStoreAt(NOW);
    context.notifier.status = 'undetermined';
    await context.store.reminders.refresh();
    return context;
  }

  test('is requested for the first reminder, and not before', async () => {
    const {store, addNote, notifier} = await startUndetermined();
    expect(notifier.promptCount).toBe(0);
    await addNote({title: 'Dentist', alarmAt: ALARM_AT});
    await when(() => store.reminders.permission === 'granted');
    expect(notifier.promptCount).toBe(1);
    expect(notifier.listPending()).toHaveLength(1);
  });

  test('is not requested while a sheet is open', async () => {
    const {store, addNote, notifier} = await startUndetermined();
    store.sheets.open(() => null);
    await addNote({alarmAt: ALARM_AT});
    await store.reminders.refresh();
    expect(notifier.promptCount).toBe(0);
  });

  test('granted in system settings applies on return to the app', async () => {
    const {store, notifier} = await startWithAlarm();
    notifier.status = 'denied';
    store.app.setForeground(false);
    expect(await listPendingReminders(store)).toEqual([]);
    notifier.status = 'granted';
    store.app.setForeground(true);
    await when(() => !store.reminders.is_permission_denied);
    expect(notifier.listPending()).toHaveLength(1);
  });
});
