import {
  formatBackupAge,
  formatMissingPictures,
} from '../../../src/rules/backup_labels';

test.each([
  [null, 'Never'],
  [new Date(2027, 0, 9).getTime(), 'Today'],
  [new Date(2027, 0, 7, 23, 59).getTime(), 'Yesterday'],
  [new Date(2027, 0, 6).getTime(), '2 days ago'],
])(
  'a backup at %p reads as "%s" on 8 January 2027',
  (lastBackupAt, expected) => {
    expect(formatBackupAge(lastBackupAt, '2027-01-08')).toBe(expected);
  },
);

test('a long list of notes with missing pictures is shortened', () => {
  const names = Array.from({length: 12}, (_, index) => `Note ${index + 1}`);

  expect(formatMissingPictures(names)).toContain('“Note 10” and 2 more.');
});
