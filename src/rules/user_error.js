/** An expected failure whose message is written for the app's users. */
export class UserError extends Error {
  name = 'UserError';
}

const DISK_FULL_PATTERN =
  /disk is full|SQLITE_FULL|ENOSPC|no space left|out of space|enough space|quota/i;

function isDiskFullError(error) {
  return DISK_FULL_PATTERN.test(`${error.name} ${error.message}`);
}

export function getUserMessage(error) {
  if (error instanceof UserError) {
    return error.message;
  }
  if (isDiskFullError(error)) {
    return 'Your phone’s storage is full. Free some space and try again.';
  }
  return 'That didn’t work. Please try again.';
}
