import {queryFirst} from '../db/pool.js';
import {formatRetryAdvice, HttpError} from '../http/errors.js';

const WINDOW_DURATION = '15 minutes';

/**
 * Counts an attempt, and throws a 429 after `maxAttempts` in one window. Call
 * it before the attempt, so that parallel requests cannot exceed the limit.
 */
export async function recordAttempt(db, key, maxAttempts) {
  const {attemptCount, retryAfterSeconds} = await queryFirst(
    db,
    `INSERT INTO rate_limits AS stored (key, attempt_count, expires_at)
     VALUES ($1, 1, now() + $2)
     ON CONFLICT (key) DO UPDATE SET
       attempt_count = CASE WHEN stored.expires_at > now()
         THEN stored.attempt_count + 1 ELSE 1 END,
       expires_at = CASE WHEN stored.expires_at > now()
         THEN stored.expires_at ELSE excluded.expires_at END
     RETURNING attempt_count AS "attemptCount",
       extract(epoch FROM expires_at - now())::int AS "retryAfterSeconds"`,
    [key, WINDOW_DURATION],
  );
  if (attemptCount > maxAttempts) {
    const message = `Too many tries. ${formatRetryAdvice(retryAfterSeconds)}`;
    throw new HttpError(429, 'too_many_attempts', message, {retryAfterSeconds});
  }
}

export async function resetAttempts(db, key) {
  await db.query('DELETE FROM rate_limits WHERE key = $1', [key]);
}
