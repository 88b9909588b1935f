// The only declaration of these rules: the app's forms show the messages.
import * as v from 'valibot';

const HANDLE_PATTERN = /^[a-z0-9][a-z0-9._-]{2,29}$/;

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
  v.transform(normalizeHandle),
  v.regex(
    HANDLE_PATTERN,
    'A handle has 3 to 30 letters (a to z) or digits. After the first, it can also have . _ or -',
  ),
);

export const signUpSchema = v.object({
  handle: handleSchema,
  password: v.pipe(
    v.string(),
    v.minGraphemes(8, 'Use at least 8 characters.'),
    v.maxGraphemes(200, 'Use at most 200 characters.'),
  ),
});

export const signInSchema = v.object({
  handle: handleSchema,
  password: v.string(),
});

export const userQuerySchema = v.pick(signInSchema, ['handle']);
export const deletionSchema = v.pick(signInSchema, ['password']);
