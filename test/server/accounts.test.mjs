import assert from 'node:assert/strict';
import {after, describe, test} from 'node:test';
import pRetry from 'p-retry';
import {deleteExpiredRows} from '../../server/src/db/expired_rows.js';
import {runTransaction} from '../../server/src/db/pool.js';
import {
  buildTransfer,
  createClient,
  createUser,
} from './support/api_client.mjs';
import {createHandle} from './support/credentials.mjs';
import {startTestServer} from './support/test_server.mjs';

const PASSWORD = 'café au lait';

const server = await startTestServer();
const anonymous = createClient(server);

async function signUp() {
  const credentials = {handle: createHandle(), password: PASSWORD};
  const {user, token} = (await anonymous.post('/users', credentials)).body;
  return {...user, token, ...createClient(server, token)};
}

function signIn(handle, password = PASSWORD) {
  return anonymous.post('/session', {handle, password});
}

function setAttempts(key, attemptCount, remainingTime) {
  return server.pool.query(
    `INSERT INTO rate_limits VALUES ($1, $2, now() + $3)
     ON CONFLICT (key) DO UPDATE SET attempt_count = $2, expires_at = now() + $3`,
    [key, attemptCount, remainingTime],
  );
}

function expireSessions(user) {
  return server.pool.query(
    'UPDATE sessions SET expires_at = now() WHERE user_id = $1',
    [user.id],
  );
}

async function assertQueryIsBlocked() {
  const {rowCount} = await server.pool.query(
    `SELECT FROM pg_stat_activity
     WHERE datname = current_database() AND wait_event_type = 'Lock'`,
  );
  assert.ok(rowCount > 0);
}

/** Commits the deletion of `user` while the request waits for its row locks. */
async function sendDuringDeletion(user, sendRequest) {
  let response;
  await runTransaction(server.pool, async db => {
    await db.query('DELETE FROM users WHERE id = $1', [user.id]);
    await db.query('INSERT INTO rate_limits VALUES ($1, 0, now())', [
      `user:${user.id}`,
    ]);
    response = sendRequest();
    await pRetry(assertQueryIsBlocked, {minTimeout: 20});
  });
  return response;
}

describe('accounts', () => {
  after(server.stop);

  test('signing in returns a token that authorizes requests', async () => {
    const {body} = await signIn((await signUp()).handle);
    const {status} = await createClient(server, body.token).get(
      '/transfers/inbox',
    );
    assert.equal(status, 200);
  });

  test('a handle matches however it is typed', async () => {
    await anonymous.post('/users', {handle: ' @Maya.K ', password: PASSWORD});
    const user = await createUser(server);
    for (const handle of [
      'maya.k',
      'MAYA.K',
      '@ maya.k\n',
      '＠ｍａｙａ.ｋ',
      '\u200bmaya.k\u00a0',
    ]) {
      const {body} = await user.get(
        `/users/lookup?${new URLSearchParams({handle})}`,
      );
      assert.deepEqual(body, {handle: 'maya.k'});
    }
  });

  test('a password matches with its accents decomposed', async () => {
    const {handle} = await signUp();
    assert.equal((await signIn(handle, PASSWORD.normalize('NFD'))).status, 201);
  });

  test('a handle that differs only in case is taken', async () => {
    const handle = (await signUp()).handle.toUpperCase();
    const {body} = await anonymous.post('/users', {handle, password: PASSWORD});
    assert.equal(body.error.code, 'handle_taken');
  });

  for (const [field, value] of [
    ['handle', 'ab'],
    ['handle', 'two words'],
    ['handle', "x'; DROP TABLE users; --"],
    ['handle', 'nul\0byte'],
    ['handle', ['array']],
    ['password', 'short'],
    ['password', null],
  ]) {
    test(`sign-up refuses the ${field} ${JSON.stringify(value)}`, async () => {
      const {status, body} = await anonymous.post('/users', {
        handle: createHandle(),
        password: PASSWORD,
        [field]: value,
      });
      assert.deepEqual([status, body.error.field], [400, field]);
    });
  }

  test('the database holds neither a password nor a token', async () => {
    const {id, token} = await signUp();
    const {rows} = await server.pool.query(
      'SELECT * FROM users JOIN sessions ON user_id = id WHERE id = $1',
      [id],
    );
    assert.match(rows[0].password_hash, /^scrypt\$/);
    assert.doesNotMatch(
      JSON.stringify(rows),
      new RegExp(`${PASSWORD}|${token}`),
    );
  });

  test('signing out invalidates the token', async () => {
    const user = await createUser(server);
    await user.delete('/session');
    assert.equal((await user.get('/transfers/inbox')).status, 401);
  });

  test('an expired token is refused', async () => {
    const user = await createUser(server);
    await expireSessions(user);
    assert.equal((await user.get('/transfers/inbox')).status, 401);
  });

  test('clean-up deletes only expired sessions', async () => {
    const [expiredUser, activeUser] = [
      await createUser(server),
      await createUser(server),
    ];
    await expireSessions(expiredUser);
    await deleteExpiredRows(server.pool);
    const {rows} = await server.pool.query(
      'SELECT user_id FROM sessions WHERE user_id = ANY($1)',
      [[expiredUser.id, activeUser.id]],
    );
    assert.deepEqual(rows, [{user_id: activeUser.id}]);
  });

  test('only ten of twelve parallel guesses are checked', async () => {
    const {handle} = await signUp();
    const responses = await Promise.all(
      Array.from({length: 12}, () => signIn(handle, 'a guess')),
    );
    assert.deepEqual(responses.map(({status}) => status).sort(), [
      ...Array(10).fill(403),
      429,
      429,
    ]);
  });

  test('a throttled account refuses the right password', async () => {
    const {id, handle} = await signUp();
    await setAttempts(`user:${id}`, 10, '5 minutes');
    const {headers, body} = await signIn(handle);
    assert.equal(body.error.message, 'Too many tries. Try again in 5 minutes.');
    assert.equal(Math.ceil(headers.get('Retry-After') / 60), 5);
  });

  test('the throttle ends with its window', async () => {
    const {id, handle} = await signUp();
    await setAttempts(`user:${id}`, 10, '0');
    assert.equal((await signIn(handle)).status, 201);
  });

  test('one address is throttled across handles', async t => {
    t.after(() => setAttempts('ip:127.0.0.1', 0, '0'));
    await setAttempts('ip:127.0.0.1', 200, '5 minutes');
    assert.equal((await signIn(createHandle())).status, 429);
  });

  test('a wrong password does not delete the account', async () => {
    const user = await signUp();
    await user.post('/users/me/delete', {password: 'a guess'});
    assert.equal((await signIn(user.handle)).status, 201);
  });

  test('deleting an account deletes its session and transfers', async () => {
    const [user, recipient] = [await signUp(), await createUser(server)];
    await user.post('/transfers', buildTransfer(recipient));
    await user.post('/users/me/delete', {password: PASSWORD});
    assert.equal((await user.get('/transfers/inbox')).status, 401);
    assert.equal((await recipient.get('/transfers/inbox')).body.totalCount, 0);
  });

  test('a deleted account’s handle cannot be registered again', async () => {
    const user = await signUp();
    await user.post('/users/me/delete', {password: PASSWORD});
    const credentials = {handle: user.handle, password: PASSWORD};
    assert.equal((await user.post('/users', credentials)).status, 409);
  });

  test('signing in to an account that is being deleted is refused', async () => {
    const user = await signUp();
    const {body} = await sendDuringDeletion(user, () => signIn(user.handle));
    assert.equal(body.error.code, 'account_deleted');
  });

  test('sending to an account that is being deleted is refused', async () => {
    const sender = await createUser(server);
    const recipient = await createUser(server);
    const {body} = await sendDuringDeletion(recipient, () =>
      sender.post('/transfers', buildTransfer(recipient)),
    );
    assert.equal(body.error.code, 'account_deleted');
  });

  test('malformed JSON is refused without being logged', async () => {
    const {status} = await anonymous.post('/session', '{"password": hunter22');
    assert.equal(status, 400);
    assert.doesNotMatch(server.logLines.join(''), /hunter22/);
  });
});
