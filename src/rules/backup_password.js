import * as v from 'valibot';

const MIN_PASSWORD_LENGTH = 8;

/** Keyboards and clipboards differ in composition, width and outer spaces. */
export function normalizePassword(password) {
  return password.normalize('NFKC').trim();
}

const PASSWORD_SCHEMA = v.pipe(v.string(), v.transform(normalizePassword));

export const PASSWORD_FORM_SCHEMA = v.object({
  password: v.pipe(PASSWORD_SCHEMA, v.nonEmpty('Enter the password.')),
});

export const NEW_PASSWORD_FORM_SCHEMA = v.pipe(
  v.object({
    password: v.pipe(
      PASSWORD_SCHEMA,
      v.minLength(
        MIN_PASSWORD_LENGTH,
        `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
      ),
    ),
    confirmation: PASSWORD_SCHEMA,
  }),
  v.forward(
    v.check(
      ({password, confirmation}) => password === confirmation,
      'The two passwords don’t match.',
    ),
    ['confirmation'],
  ),
);
