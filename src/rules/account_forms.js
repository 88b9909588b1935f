// The server declares what a handle and a password may be, and normalizes them.
import * as v from 'valibot';

const handle = v.pipe(v.string(), v.trim(), v.nonEmpty('Enter a handle.'));
const password = v.pipe(v.string(), v.nonEmpty('Enter a password.'));

export const RECIPIENT_SCHEMA = v.object({handle});
export const PASSWORD_SCHEMA = v.object({password});
export const SIGN_IN_SCHEMA = v.object({handle, password});

export const SIGN_UP_SCHEMA = v.pipe(
  v.object({handle, password, repeatedPassword: v.string()}),
  v.forward(
    v.check(
      values => values.password === values.repeatedPassword,
      'The passwords don’t match.',
    ),
    ['repeatedPassword'],
  ),
);
