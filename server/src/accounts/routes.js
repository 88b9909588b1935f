import express from 'express';
import {HttpError} from '../http/errors.js';
import {parseJsonBody} from '../http/json_body.js';
import {parseInput} from '../http/validation.js';
import {hashPassword, verifyPassword} from '../security/passwords.js';
import {recordAttempt, resetAttempts} from './rate_limits.js';
import {
  deletionSchema,
  signInSchema,
  signUpSchema,
  userQuerySchema,
} from './schemas.js';
import {
  createSession,
  deleteSession,
  getBearerToken,
  requireSession,
} from './sessions.js';
import {
  deleteUser,
  getPasswordHash,
  getUserByHandle,
  insertUser,
} from './users.js';

const MAX_ATTEMPTS_PER_USER = 10;
const MAX_ATTEMPTS_PER_ADDRESS = 200;

async function assertPassword(db, user, password) {
  const rateLimitKey = `user:${user.id}`;
  await recordAttempt(db, rateLimitKey, MAX_ATTEMPTS_PER_USER);
  if (!(await verifyPassword(password, await getPasswordHash(db, user.id)))) {
    throw new HttpError(403, 'wrong_password', 'That password is wrong.', {
      field: 'password',
    });
  }
  await resetAttempts(db, rateLimitKey);
}

export function createAccountRouter(pool) {
  const router = express.Router();
  const authenticated = [requireSession(pool), parseJsonBody()];
  const throttled = [
    async (request, response, next) => {
      await recordAttempt(pool, `ip:${request.ip}`, MAX_ATTEMPTS_PER_ADDRESS);
      next();
    },
    parseJsonBody(),
  ];

  router.post('/users', throttled, async (request, response) => {
    const {handle, password} = parseInput(signUpSchema, request.body);
    const user = await insertUser(pool, handle, await hashPassword(password));
    if (!user) {
      throw new HttpError(409, 'handle_taken', 'That handle is taken.', {
        field: 'handle',
      });
    }
    const token = await createSession(pool, user.id);
    response.status(201).json({user, token});
  });

  router.get('/users/lookup', authenticated, async (request, response) => {
    const {handle} = parseInput(userQuerySchema, request.query);
    const user = await getUserByHandle(pool, handle);
    response.json({handle: user.handle});
  });

  router.post('/users/me/delete', authenticated, async (request, response) => {
    const {password} = parseInput(deletionSchema, request.body);
    await assertPassword(pool, request.user, password);
    await deleteUser(pool, request.user.id);
    response.sendStatus(204);
  });

  router.post('/session', throttled, async (request, response) => {
    const {handle, password} = parseInput(signInSchema, request.body);
    const user = await getUserByHandle(pool, handle);
    await assertPassword(pool, user, password);
    const token = await createSession(pool, user.id);
    response.status(201).json({user, token});
  });

  router.delete('/session', authenticated, async (request, response) => {
    await deleteSession(pool, getBearerToken(request));
    response.sendStatus(204);
  });

  return router;
}
