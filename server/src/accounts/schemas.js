// The only declaration of these rules: the app's forms show the messages.
import * as v from 'valibot';

const HANDLE_PATTERN = /^[a-z0-9][a-z0-9._-]{2,29}$/;
const HANDLE_MESSAGE =
  'A handle has 3 to 30 letters (a to z) or digits. After the first, it can also have . _ or -';
const LONG_PASSWORD_MESSAGE = 'Use at most 200 characters.';

// Checked first: normalizing and counting graphemes can take quadratic time.
const MAX_INPUT_CODE_UNITS = 3000;

/** Accepts a handle as typed or pasted, such as " @Alice" or full-width. */
function normalizeHandle(text) {
  return text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim()
    .replace(/^@\s*/, '')
    .toLowerCase();
}

export const handleSchema = v.pipe(
  v.string(),
  v.maxLength(MAX_INPUT_CODE_UNITS, HANDLE_MESSAGE),
  v.transform(normalizeHandle),
  v.regex(HANDLE_PATTERN, HANDLE_MESSAGE),
);

const passwordSchema = v.pipe(
  v.string(),
  v.maxLength(MAX_INPUT_CODE_UNITS, LONG_PASSWORD_MESSAGE),
);

export const signUpSchema = v.object({
  handle: handleSchema,
  password: v.pipe(
    passwordSchema,
    v.minGraphemes(8, 'Use at least 8 characters.'),
    v.maxGraphemes(200, LONG_PASSWORD_MESSAGE),
  ),
});

export const signInSchema = v.object({
  handle: handleSchema,
  password: passwordSchema,
});

export const userQuerySchema = v.pick(signInSchema, ['handle']);
export const deletionSchema = v.pick(signInSchema, ['password']);
