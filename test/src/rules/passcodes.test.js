import {addFailure, formatAttempts} from '../../../src/rules/passcodes';

test.each([
  [4, 0],
  [5, 30],
  [6, 0],
  [10, 60],
  [15, 120],
  [25, 480],
  [30, 900],
  [10000, 900],
])('failure %i starts a wait of %i seconds', (failureCount, waitSeconds) => {
  expect(addFailure({failureCount: failureCount - 1})).toEqual({
    failureCount,
    waitSeconds,
  });
});

test.each([
  [0, 0, ''],
  [2, 0, 'Wrong passcode. 3 tries before a wait.'],
  [9, 0, 'Wrong passcode. 1 try before a wait.'],
  [5, 29.2, 'Too many tries. Try again in 0:30.'],
  [30, 900, 'Too many tries. Try again in 15:00.'],
  [5, 0, ''],
])(
  '%i failures and %d seconds read "%s"',
  (failureCount, waitSeconds, expected) => {
    expect(formatAttempts({failureCount, waitSeconds})).toBe(expected);
  },
);
