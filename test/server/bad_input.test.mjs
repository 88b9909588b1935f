import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, describe, test} from 'node:test';
import {buildTransfer} from './support/api_client.mjs';
import {buildNote, createConnectedUser} from './support/cloud_user.mjs';
import {createHandle} from './support/credentials.mjs';
import {startTestServer} from './support/test_server.mjs';

const server = await startTestServer();
const user = await createConnectedUser(server, 'evernote');

const sendTransfer = fields =>
  user.post('/transfers', buildTransfer(user, fields));

const syncNote = fields =>
  user.post('/sync/evernote/run', {
    replicaId: randomUUID(),
    notes: [buildNote(fields)],
  });

const INVALID_REQUESTS = {
  'a missing body': () => user.post('/transfers'),
  'malformed JSON': () => user.post('/transfers', '{"title":'),
  'an idempotency key that is not a UUID': () =>
    sendTransfer({idempotencyKey: '1'}),
  'a payload that is not a string': () => sendTransfer({payloadJson: {}}),
  'a NUL in a payload': () => sendTransfer({payloadJson: '\0'}),
  'a lone surrogate in a payload': () => sendTransfer({payloadJson: '\ud800'}),
  'a handle that is too long to normalize': () =>
    sendTransfer({toUser: user.handle.padEnd(1e6)}),
  'a password of few graphemes and many code units': () =>
    user.post('/users', {
      handle: createHandle(),
      password: 'password'.padEnd(4000, '\u0301'),
    }),
  'a transfer id that is not a UUID': () => user.get('/transfers/not-an-id'),
  'a broken escape in a path': () => user.get('/transfers/%E0%A4%A'),
  'an unknown status': () =>
    user.post(`/transfers/${randomUUID()}/status`, {status: 'sent'}),
  'an inbox cursor that overflows bigint': () =>
    user.get(`/transfers/inbox?cursor=${'9'.repeat(30)}`),
  'a negative Evernote cursor': () =>
    user.get('/sync/evernote/documents?cursor=-1'),
  'a NUL in a Google cursor': () =>
    user.get('/sync/google/documents?cursor=%00'),
  'a lone surrogate in an OAuth code': async () =>
    user.redeemGrant({...(await user.requestGrant()), code: '\ud800'}),
};

const OVERSIZED_REQUESTS = {
  'a megabyte in a status': () =>
    user.post(`/transfers/${randomUUID()}/status`, {status: 'a'.repeat(1e6)}),
  'a megabyte in an OAuth grant': () =>
    user.redeemGrant({state: 'a', code: 'a'.repeat(1e6)}),
  '100,000 objects in a transfer': () =>
    sendTransfer({unknownField: Array(1e5).fill({})}),
  '100,000 tags': () => syncNote({tags: Array(1e5).fill('a')}),
};

describe('bad input', () => {
  after(server.stop);

  for (const [expectedStatus, requests] of [
    [400, INVALID_REQUESTS],
    [413, OVERSIZED_REQUESTS],
  ]) {
    for (const [description, sendRequest] of Object.entries(requests)) {
      test(`${description} is a ${expectedStatus}`, async () => {
        assert.equal((await sendRequest()).status, expectedStatus);
      });
    }
  }

  test('a title of 20 MB is truncated', async () => {
    const {id} = (await sendTransfer({title: '牛'.padEnd(2e7)})).body;
    assert.equal((await user.get(`/transfers/${id}`)).body.title, '牛');
  });

  test('JSON syntax inside a payload does not count as values', async () => {
    const payloadJson = JSON.stringify(Array(1e5).fill({text: '\\"'}));
    assert.equal((await sendTransfer({payloadJson})).status, 201);
  });
});
