/** @jest-environment ./test/support/time_zone_environment.js */
import range from 'lodash/range';
import {listDayMarks, listDayNotes} from '../../../src/db/calendar';
import {updateFolder} from '../../../src/db/folders';
import {setUnlockedScopes} from '../../../src/db/gate';
import {createNotes} from '../../../src/db/note_inserts';
import {listFolderNotes} from '../../../src/db/note_lists';
import {trashFolder, trashNotes} from '../../../src/db/trash';
import {getNextAnniversaryDate} from '../../../src/rules/anniversaries';
import {listMonthDates} from '../../../src/rules/months';
import {buildTypeFields} from '../../../src/rules/note_types';
import {addWallDays} from '../../../src/rules/wall_clock';
import {
  explainQueries,
  UNBOUNDED_STEP_PATTERN,
} from '../../support/query_plans';
import {buildAnniversary} from '../../support/records';
import {startStoreAt} from '../../support/reminders';
import {openTestDatabase} from '../../support/test_database';
import {restartStore} from '../../support/test_store';
import {setTimeZone, TIME_ZONES} from '../../support/time_zones';

const DATE = '2027-01-15';
const DAY_NOTES = [
  {title: 'Diary', ...buildTypeFields('diary', DATE)},
  {title: 'All day', dueAt: DATE, done: true},
  {title: 'Late', dueAt: `${DATE}T23:59`, alarmAt: `${DATE}T23:00`},
  {title: 'Alarm', alarmAt: `${DATE}T00:00`},
  {title: 'Birthday', ...buildTypeFields('anniversary', DATE)},
];

async function openWithNotes(notes) {
  const {db, folderId} = await openTestDatabase();
  return {db, folderId, noteIds: await createNotes(db, folderId, notes)};
}

async function listMarkedDays(db) {
  const marks = await listDayMarks(db, listMonthDates('2027-01'));
  return marks.filter(mark => mark.todo || mark.diary || mark.anniversary);
}

async function listTitles(db, date) {
  const rows = await listDayNotes(db, date, {limit: 100});
  return rows.map(row => row.title);
}

test('each kind marks only its own day', async () => {
  const {db} = await openWithNotes([
    {dueAt: '2027-01-01'},
    {alarmAt: '2027-01-02T23:59'},
    buildTypeFields('diary', '2027-01-03'),
    buildTypeFields('anniversary', '1990-01-31'),
    {dueAt: '2027-02-01T00:00'},
  ]);
  expect(await listMarkedDays(db)).toEqual([
    {date: '2027-01-01', todo: 1, diary: 0, anniversary: 0},
    {date: '2027-01-02', todo: 1, diary: 0, anniversary: 0},
    {date: '2027-01-03', todo: 0, diary: 1, anniversary: 0},
    {date: '2027-01-31', todo: 0, diary: 0, anniversary: 1},
  ]);
});

test('a day lists anniversaries, to-dos by time and diary entries, each once', async () => {
  const {db} = await openWithNotes(DAY_NOTES);
  expect(await listTitles(db, DATE)).toEqual([
    'Birthday',
    'Alarm',
    'Late',
    'All day',
    'Diary',
  ]);
});

test('the next page continues after the last row', async () => {
  const {db} = await openWithNotes(DAY_NOTES);
  const firstPage = await listDayNotes(db, DATE, {limit: 3});
  const rows = await listDayNotes(db, DATE, {
    after: firstPage.at(-1),
    limit: 3,
  });
  expect(rows.map(row => row.title)).toEqual(['All day', 'Diary']);
});

test.each([
  ['trashed notes', ({db, noteIds}) => trashNotes(db, noteIds)],
  ['a trashed folder', ({db, folderId}) => trashFolder(db, folderId)],
  [
    'a locked folder',
    ({db, folderId}) => updateFolder(db, folderId, {passcodeHash: 'hash'}),
  ],
])('the Calendar omits %s', async (title, hideNotes) => {
  const library = await openWithNotes(DAY_NOTES);
  await hideNotes(library);
  expect(await listMarkedDays(library.db)).toEqual([]);
  expect(await listTitles(library.db, DATE)).toEqual([]);
});

test('the Calendar includes an unlocked folder', async () => {
  const {db, folderId} = await openWithNotes(DAY_NOTES);
  await updateFolder(db, folderId, {passcodeHash: 'hash'});
  await setUnlockedScopes(db, [folderId]);
  expect(await listTitles(db, DATE)).toHaveLength(DAY_NOTES.length);
});

test('the Calendar and the countdown agree on every day of two years', async () => {
  const calendars = [{}, {isLunar: true}, {isLunar: true, isLeapMonth: true}];
  const notes = calendars
    .flatMap(fields => [2, 6, 12].map(month => ({...fields, month})))
    .flatMap(fields =>
      [1, 29, 30].map(day => buildAnniversary({...fields, day})),
    )
    .map(anniversary => ({title: JSON.stringify(anniversary), anniversary}));
  const {db} = await openWithNotes(notes);
  for (const date of range(730).map(index =>
    addWallDays('2025-01-01', index),
  )) {
    const expectedTitles = notes
      .filter(note => getNextAnniversaryDate(note.anniversary, date) === date)
      .map(note => note.title);
    expect([date, await listTitles(db, date)]).toEqual([date, expectedTitles]);
  }
});

test.each(TIME_ZONES)(
  'a diary entry from 00:30 on 1 January in Auckland keeps its date in %s',
  async timeZone => {
    setTimeZone('Pacific/Auckland');
    const {store, folderId, addNote} = await startStoreAt('2027-01-01T00:30');
    await addNote({
      title: 'New Year',
      ...buildTypeFields('diary', store.app.today),
    });
    setTimeZone(timeZone);
    const {db} = await restartStore(store);
    expect(await listTitles(db, '2027-01-01')).toEqual(['New Year']);
    expect(
      await listFolderNotes(db, {folderId, view: 'diary', sort: 'created'}),
    ).toMatchObject([{diaryDate: '2027-01-01'}]);
  },
);

test.each([
  ['listDayMarks', db => listDayMarks(db, [DATE])],
  ['listDayNotes', db => listDayNotes(db, DATE, {limit: 50})],
])('%s seeks by date instead of scanning a table', async (title, runQuery) => {
  const {db} = await openTestDatabase();
  const plan = await explainQueries(db, runQuery);
  expect(plan).toMatch('notes_by_due_at');
  expect(plan).not.toMatch(UNBOUNDED_STEP_PATTERN);
});
