import {isOverdue} from '../../../src/rules/due_dates';

test.each([
  ['2027-01-07', '2027-01-07T23:59', false],
  ['2027-01-07', '2027-01-08T00:00', true],
  ['2027-01-07T14:00', '2027-01-07T13:59', false],
  ['2027-01-07T14:00', '2027-01-07T14:00', true],
  [null, '2027-01-07T14:00', false],
])('isOverdue with dueAt %s at %s is %s', (dueAt, now, expected) => {
  expect(isOverdue({dueAt, done: false}, now)).toBe(expected);
});

test('a completed to-do is not overdue', () => {
  expect(isOverdue({dueAt: '2020-01-01', done: true}, '2027-01-07T14:00')).toBe(
    false,
  );
});
