import {queryFirst} from '../db/pool.js';
import {createAccountDeletedError, HttpError} from '../http/errors.js';

/** Returns `{id, handle}`, or null if `handle` is or was in use. */
export function insertUser(db, handle, passwordHash) {
  return queryFirst(
    db,
    `WITH reservation AS (
       INSERT INTO reserved_handles VALUES (sha256(convert_to($1, 'UTF8')))
       ON CONFLICT DO NOTHING RETURNING handle_hash
     )
     INSERT INTO users (handle, password_hash) SELECT $1, $2 FROM reservation
     RETURNING id, handle`,
    [handle, passwordHash],
  );
}

/** Returns `{id, handle}` or throws a 404. Handles are public addresses. */
export async function getUserByHandle(db, handle) {
  const user = await queryFirst(
    db,
    'SELECT id, handle FROM users WHERE handle = $1',
    [handle],
  );
  if (!user) {
    const message = `No one has the handle “${handle}”.`;
    throw new HttpError(404, 'unknown_handle', message, {field: 'handle'});
  }
  return user;
}

export async function getPasswordHash(db, userId) {
  const row = await queryFirst(
    db,
    'SELECT password_hash FROM users WHERE id = $1',
    [userId],
  );
  if (!row) {
    throw createAccountDeletedError();
  }
  return row.password_hash;
}

/** Cascades to the user's sessions, transfers, connections and sync links. */
export async function deleteUser(db, userId) {
  await db.query('DELETE FROM users WHERE id = $1', [userId]);
}
