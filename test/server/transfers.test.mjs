import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, beforeEach, describe, test} from 'node:test';
import {
  MAX_TRANSFER_BYTES,
  MAX_WAITING_BYTES,
  MAX_WAITING_PER_RECIPIENT,
  MAX_WAITING_TRANSFERS,
} from '../../server/src/limits.js';
import {
  buildTransfer,
  createClient,
  createUser,
} from './support/api_client.mjs';
import {startTestServer} from './support/test_server.mjs';

const server = await startTestServer();
let sender;
let recipient;

const sendTransfer = fields =>
  sender.post('/transfers', buildTransfer(recipient, fields));
const getInbox = async (user, query = '') =>
  (await user.get(`/transfers/inbox${query}`)).body;
const setStatus = (user, id, status) =>
  user.post(`/transfers/${id}/status`, {status});

/** Inserts transfers from `sender` whose titles are 1 to `transferCount`. */
function insertTransfers(toUser, transferCount, byteCount = 2) {
  return server.pool.query(
    `INSERT INTO transfers
       (sender_id, recipient_id, idempotency_key, byte_count, title, payload_json)
     SELECT $1, $2, gen_random_uuid(), $3, number, '{}'
     FROM generate_series(1, $4) AS number`,
    [sender.id, toUser.id, byteCount, transferCount],
  );
}

describe('transfers', () => {
  after(server.stop);
  beforeEach(async () => {
    sender = await createUser(server);
    recipient = await createUser(server);
  });

  test('the inbox lists a transfer without its payload', async () => {
    const {body} = await sendTransfer({payloadJson: '"é"'});
    const [{createdAt, ...summary}] = (await getInbox(recipient)).transfers;
    assert.ok(Number.isInteger(createdAt));
    assert.deepEqual(summary, {
      id: body.id,
      title: 'Trip',
      status: 'sent',
      fromUser: sender.handle,
      byteCount: 4,
    });
  });

  test('the recipient reads the payload unchanged', async () => {
    const payloadJson = JSON.stringify({text: '牛奶 🥛 \\ " \0 \ud800'});
    const {body} = await sendTransfer({payloadJson});
    assert.equal(
      (await recipient.get(`/transfers/${body.id}`)).body.payloadJson,
      payloadJson,
    );
  });

  test('a title is stored as one line without splitting an emoji', async () => {
    await sendTransfer({title: `a\0\nb${'x'.repeat(235)}👩‍🌾`});
    assert.equal(
      (await getInbox(recipient)).transfers[0].title,
      `a b${'x'.repeat(235)}`,
    );
  });

  test('parallel retries store one transfer', async () => {
    const idempotencyKey = randomUUID();
    const responses = await Promise.all(
      Array.from({length: 4}, () => sendTransfer({idempotencyKey})),
    );
    assert.deepEqual(
      responses.map(({status}) => status).sort(),
      [200, 200, 200, 201],
    );
    assert.equal((await getInbox(recipient)).totalCount, 1);
  });

  test('a retry after the import does not deliver again', async () => {
    const idempotencyKey = randomUUID();
    const {body} = await sendTransfer({idempotencyKey});
    await setStatus(recipient, body.id, 'imported');
    await sendTransfer({idempotencyKey});
    assert.equal((await getInbox(recipient)).totalCount, 0);
  });

  test('two senders can use the same idempotency key', async () => {
    const transfer = buildTransfer(recipient);
    await sender.post('/transfers', transfer);
    await (await createUser(server)).post('/transfers', transfer);
    assert.equal((await getInbox(recipient)).totalCount, 2);
  });

  for (const status of ['imported', 'discarded']) {
    test(`the content is dropped once ${status}`, async () => {
      const {body} = await sendTransfer();
      await setStatus(recipient, body.id, status);
      const {rows} = await server.pool.query(
        'SELECT status, title, payload_json FROM transfers WHERE id = $1',
        [body.id],
      );
      assert.deepEqual(rows, [{status, title: null, payload_json: null}]);
    });
  }

  test('the first status is final', async () => {
    const {id} = (await sendTransfer()).body;
    await setStatus(recipient, id, 'imported');
    assert.deepEqual((await setStatus(recipient, id, 'discarded')).body, {
      id,
      status: 'imported',
    });
  });

  test('only the recipient can list, read or resolve a transfer', async () => {
    const {id} = (await sendTransfer()).body;
    for (const user of [sender, await createUser(server)]) {
      assert.deepEqual((await getInbox(user)).transfers, []);
      assert.equal((await user.get(`/transfers/${id}`)).status, 404);
      assert.equal((await setStatus(user, id, 'discarded')).status, 404);
    }
    assert.equal((await getInbox(recipient)).totalCount, 1);
  });

  test('sending needs a session', async () => {
    for (const token of [undefined, 'unknown']) {
      const {status} = await createClient(server, token).post(
        '/transfers',
        buildTransfer(recipient),
      );
      assert.equal(status, 401);
    }
  });

  test('an unknown recipient is named in the refusal', async () => {
    const {body} = await sendTransfer({toUser: '@Nobody'});
    assert.equal(body.error.message, 'No one has the handle “nobody”.');
  });

  test('a payload of exactly 10 MB is accepted, even if all of it is escaped', async () => {
    const {status} = await sendTransfer({
      payloadJson: '"'.repeat(MAX_TRANSFER_BYTES),
    });
    assert.equal(status, 201);
  });

  test('the 10 MB limit counts bytes, not characters', async () => {
    const {status, body} = await sendTransfer({
      payloadJson: `${'é'.repeat(MAX_TRANSFER_BYTES / 2)}x`,
    });
    assert.deepEqual(
      [status, body.error.message],
      [413, 'A transfer holds up to 10 MB.'],
    );
  });

  test('paging skips nothing when a listed transfer is resolved', async () => {
    await insertTransfers(recipient, 53);
    const {transfers, nextCursor} = await getInbox(recipient);
    await setStatus(recipient, transfers.at(-1).id, 'discarded');
    const lastPage = await getInbox(recipient, `?cursor=${nextCursor}`);
    assert.deepEqual(
      lastPage.transfers.map(({title}) => title),
      ['3', '2', '1'],
    );
    assert.equal(lastPage.nextCursor, null);
  });

  test('parallel sends cannot exceed the cap for one recipient', async () => {
    await insertTransfers(recipient, MAX_WAITING_PER_RECIPIENT - 1);
    const responses = await Promise.all([
      sendTransfer(),
      sendTransfer(),
      sendTransfer(),
    ]);
    assert.deepEqual(
      responses.map(({status}) => status).sort(),
      [201, 429, 429],
    );
  });

  test('resolving a transfer frees its share of the cap', async () => {
    await insertTransfers(recipient, MAX_WAITING_PER_RECIPIENT);
    await setStatus(
      recipient,
      (await getInbox(recipient)).transfers[0].id,
      'discarded',
    );
    assert.equal((await sendTransfer()).status, 201);
  });

  test('the number of waiting transfers is capped across recipients', async () => {
    await insertTransfers(await createUser(server), MAX_WAITING_TRANSFERS);
    assert.equal((await sendTransfer()).body.error.code, 'quota_exceeded');
  });

  test('the size of waiting transfers is capped across recipients', async () => {
    await insertTransfers(await createUser(server), 1, MAX_WAITING_BYTES);
    assert.equal((await sendTransfer()).body.error.code, 'quota_exceeded');
  });
});
