import assert from 'node:assert/strict';
import {once} from 'node:events';
import http from 'node:http';
import {after, describe, test} from 'node:test';
import {dropDatabase} from '../../dev/server/databases.mjs';
import {buildTransfer, createClient} from './support/api_client.mjs';
import {createCredentials} from './support/credentials.mjs';
import {spawnServer} from './support/server_process.mjs';
import {createTestDatabase} from './support/test_server.mjs';

const databaseUrl = await createTestDatabase();
// Both instances start on an empty database, so both try to migrate it.
const servers = await Promise.all([
  spawnServer(databaseUrl),
  spawnServer(databaseUrl),
]);

/** Returns a new user with one client for each instance. */
async function signUp() {
  const {body} = await createClient(servers[0]).post(
    '/users',
    createCredentials(),
  );
  return {
    ...body.user,
    clients: servers.map(server => createClient(server, body.token)),
  };
}

describe('the production entry point', () => {
  after(async () => {
    await Promise.all(servers.map(server => server.stop()));
    await dropDatabase(databaseUrl);
  });

  test('the health route answers', async () => {
    assert.deepEqual((await createClient(servers[1]).get('/health')).body, {
      status: 'ok',
    });
  });

  test('a transfer that reaches two instances is stored once', async () => {
    const user = await signUp();
    const transfer = buildTransfer(user);
    const responses = await Promise.all(
      user.clients.map(client => client.post('/transfers', transfer)),
    );
    assert.deepEqual(responses.map(({status}) => status).sort(), [200, 201]);
  });

  test('a target without keys says so', async () => {
    const [client] = (await signUp()).clients;
    assert.deepEqual((await client.get('/sync/evernote/status')).body, {
      isConfigured: false,
      account: null,
    });
    assert.equal(
      (await client.post('/sync/evernote/connect')).body.error.message,
      'Evernote is not set up on this server.',
    );
  });

  test('SIGTERM lets a request in progress finish', async () => {
    const server = await spawnServer(databaseUrl);
    const request = http.request(`${server.apiUrl}/users`, {
      method: 'POST',
      agent: false,
      headers: {'Content-Type': 'application/json', Expect: '100-continue'},
    });
    await once(request, 'continue');
    const exitCode = server.stop();
    const [response] = await once(
      request.end(JSON.stringify(createCredentials())),
      'response',
    );
    assert.deepEqual([response.resume().statusCode, await exitCode], [201, 0]);
  });

  test('losing the database fails the health route, not the process', async () => {
    const lostDatabaseUrl = await createTestDatabase();
    const server = await spawnServer(lostDatabaseUrl);
    await createClient(server).get('/health');
    await dropDatabase(lostDatabaseUrl);
    const {status} = await createClient(server).get('/health');
    assert.deepEqual([status, await server.stop()], [500, 0]);
  });
});
