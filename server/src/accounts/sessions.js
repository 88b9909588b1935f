import {queryFirst} from '../db/pool.js';
import {HttpError} from '../http/errors.js';
import {computeSha256, createToken} from '../security/tokens.js';

const SESSION_LIFETIME = '90 days';

/** Returns the bearer token. Only its hash is stored. */
export async function createSession(db, userId) {
  const token = createToken();
  await db.query(
    `INSERT INTO sessions (token_hash, user_id, expires_at)
     VALUES ($1, $2, now() + $3)`,
    [computeSha256(token), userId, SESSION_LIFETIME],
  );
  return token;
}

export async function deleteSession(db, token) {
  await db.query('DELETE FROM sessions WHERE token_hash = $1', [
    computeSha256(token),
  ]);
}

export function getBearerToken(request) {
  return request.get('Authorization')?.match(/^Bearer (\S+)$/i)?.[1] ?? '';
}

/** Returns middleware that sets `request.user` or responds with a 401. */
export function requireSession(db) {
  return async (request, response, next) => {
    request.user = await queryFirst(
      db,
      `SELECT users.id, handle FROM sessions JOIN users ON users.id = user_id
       WHERE token_hash = $1 AND expires_at > now()`,
      [computeSha256(getBearerToken(request))],
    );
    if (!request.user) {
      response.set('WWW-Authenticate', 'Bearer');
      const message = 'You have been signed out. Sign in again.';
      throw new HttpError(401, 'invalid_session', message);
    }
    next();
  };
}
