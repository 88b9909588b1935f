import {
  buildDueChanges,
  suggestDateTime,
} from '../../../src/rules/note_schedule';

const DUE_AT = '2027-01-11T15:00';

test('an alarm at the due time moves with the due date', () => {
  const note = {dueAt: DUE_AT, alarmAt: DUE_AT};
  expect(buildDueChanges(note, '2027-01-12T16:00').alarmAt).toBe(
    '2027-01-12T16:00',
  );
});

test('an alarm keeps its time when the due date loses its own', () => {
  const note = {dueAt: DUE_AT, alarmAt: DUE_AT};
  expect(buildDueChanges(note, '2027-01-11').alarmAt).toBe(DUE_AT);
});

test('an alarm at another time does not move with the due date', () => {
  const note = {dueAt: DUE_AT, alarmAt: '2027-01-10T08:00'};
  expect(buildDueChanges(note, '2027-01-12')).toEqual({dueAt: '2027-01-12'});
});

test('removing the due date ends the repetition and keeps the alarm', () => {
  const note = {dueAt: DUE_AT, alarmAt: DUE_AT, repeat: 'daily'};
  expect(buildDueChanges(note, null)).toEqual({dueAt: null, repeat: 'none'});
});

test.each([
  [DUE_AT, '2027-01-08T12:30', DUE_AT],
  ['2027-01-11', '2027-01-08T12:30', '2027-01-11T09:00'],
  ['2027-01-08', '2027-01-08T12:30', '2027-01-08T13:00'],
  ['2027-01-01', '2027-01-08T23:30', '2027-01-09T00:00'],
])('the suggestion for %s at %s is %s', (wallClock, now, expected) => {
  expect(suggestDateTime(wallClock, now)).toBe(expected);
});
