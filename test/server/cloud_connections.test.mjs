import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, describe, test} from 'node:test';
import {
  buildNote,
  createCloudUser,
  createConnectedUser,
  TARGETS,
} from './support/cloud_user.mjs';
import {startTestServer} from './support/test_server.mjs';

const server = await startTestServer();

function defineTests(target) {
  test('authorizing connects the chosen account', async () => {
    const user = await createConnectedUser(server, target);
    assert.equal((await user.getAccount()).name, user.remote.name);
  });

  test('denying consent returns to the app without a code', async () => {
    const user = await createCloudUser(server, target);
    assert.equal((await user.requestGrant('deny')).code, '');
  });

  test('the browser alone connects nothing', async () => {
    const user = await createCloudUser(server, target);
    await user.requestGrant();
    assert.equal(await user.getAccount(), null);
  });

  test('a state is single-use', async () => {
    const user = await createCloudUser(server, target);
    const grant = await user.requestGrant();
    const responses = await Promise.all([
      user.redeemGrant(grant),
      user.redeemGrant(grant),
    ]);
    assert.deepEqual(responses.map(({status}) => status).sort(), [200, 400]);
  });

  test('a state is bound to its user', async () => {
    const [user, otherUser] = [
      await createCloudUser(server, target),
      await createCloudUser(server, target),
    ];
    await otherUser.requestGrant();
    const grant = await user.requestGrant();
    assert.equal(
      (await otherUser.redeemGrant(grant)).body.error.code,
      'invalid_state',
    );
    assert.equal((await user.redeemGrant(grant)).status, 200);
  });

  test('a state expires', async () => {
    const user = await createCloudUser(server, target);
    const grant = await user.requestGrant();
    await server.pool.query('UPDATE oauth_states SET expires_at = now()');
    assert.equal(
      (await user.redeemGrant(grant)).body.error.code,
      'invalid_state',
    );
  });

  test('a wrong code connects nothing', async () => {
    const user = await createCloudUser(server, target);
    const {status} = await user.redeemGrant({
      ...(await user.requestGrant()),
      code: 'wrong',
    });
    assert.deepEqual([status, await user.getAccount()], [502, null]);
  });

  test('tokens are encrypted at rest', async () => {
    const user = await createConnectedUser(server, target);
    const {rows} = await server.pool.query(
      'SELECT encrypted_credentials FROM cloud_connections WHERE user_id = $1',
      [user.id],
    );
    // Each of the stand-ins' tokens ends with the account's name.
    assert.equal(
      rows[0].encrypted_credentials.includes(user.remote.name),
      false,
    );
  });

  test('tokens copied to another user’s row are unusable', async () => {
    const user = await createConnectedUser(server, target);
    const otherUser = await createCloudUser(server, target);
    await server.pool.query(
      'UPDATE cloud_connections SET user_id = $2 WHERE user_id = $1',
      [user.id, otherUser.id],
    );
    assert.equal(await otherUser.getAccount(), null);
  });

  test('another user can neither use nor remove a connection', async () => {
    const user = await createConnectedUser(server, target);
    const otherUser = await createCloudUser(server, target);
    const {body} = await otherUser.post(`/sync/${target}/run`, {
      replicaId: randomUUID(),
      notes: [buildNote()],
    });
    await otherUser.post(`/sync/${target}/disconnect`);
    assert.equal(body.error.code, 'not_connected');
    assert.equal((await user.getAccount()).name, user.remote.name);
  });

  test('disconnecting deletes and revokes the tokens', async () => {
    const user = await createConnectedUser(server, target);
    await user.post(`/sync/${target}/disconnect`);
    assert.equal(await user.getAccount(), null);
    assert.equal((await user.remote.getState()).tokenVersion, 1);
  });

  test('disconnecting succeeds if the tokens are already revoked', async () => {
    const user = await createConnectedUser(server, target);
    await user.remote.revokeAccess();
    assert.equal((await user.post(`/sync/${target}/disconnect`)).status, 204);
  });

  test('the log holds no token, grant or note text', async () => {
    const user = await createCloudUser(server, target);
    const grant = await user.requestGrant();
    await user.redeemGrant(grant);
    await user.remote.revokeAccess();
    await user.syncNote(
      buildNote({title: 'Zanzibar', html: '<p>Zanzibar</p>'}),
    );
    const log = server.logLines.join('');
    const secrets = [
      user.token,
      user.remote.name,
      grant.state,
      grant.code,
      'Zanzibar',
    ];
    assert.match(log, /CloudError: revoked/);
    assert.deepEqual(
      secrets.filter(secret => log.includes(secret)),
      [],
    );
  });
}

describe('cloud connections', () => {
  after(server.stop);
  for (const target of TARGETS) {
    describe(target, () => defineTests(target));
  }
});
