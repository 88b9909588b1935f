import assert from 'node:assert/strict';
import {after, describe, test} from 'node:test';
import pRetry from 'p-retry';
import {
  buildNote,
  createConnectedUser,
  getOutcome,
  TARGETS,
} from './support/cloud_user.mjs';
import {startTestServer} from './support/test_server.mjs';

const TIMEOUTS = {responseMs: 4000, remoteMs: 6500};

const server = await startTestServer({timeouts: TIMEOUTS});
const note = buildNote();

/** Retries while an earlier run still holds the note's lease. */
function retrySync(user) {
  return pRetry(
    async () => assert.equal((await user.syncNote(note)).state, 'synced'),
    {retries: 50, factor: 1, minTimeout: 200},
  );
}

// Concurrent, because each test has its own user and is mostly idle.
describe('sync timeouts', {concurrency: true}, () => {
  after(server.stop);

  for (const target of TARGETS) {
    test(`no reply from ${target} fails only its note, until it ends`, async () => {
      const user = await createConnectedUser(server, target);
      await user.remote.setFault({kind: 'no_reply', title: note.title});
      const results = await user.syncNotes([note, buildNote({title: 'Other'})]);
      assert.deepEqual(results.map(getOutcome), ['timeout', 'synced']);

      await user.remote.setFault({kind: 'none'});
      await retrySync(user);
      assert.deepEqual(await user.listRemoteTexts(), [
        ['Other', 'first'],
        ['Trip', 'first'],
      ]);
    });

    test(`an upload to ${target} completes after the response timed out`, async () => {
      const user = await createConnectedUser(server, target);
      await user.remote.setFault({
        kind: 'slow_write',
        title: note.title,
        delayMs: TIMEOUTS.responseMs,
      });
      assert.equal(getOutcome(await user.syncNote(note)), 'timeout');
      await retrySync(user);
      assert.deepEqual(await user.listRemoteTexts(), [['Trip', 'first']]);
    });
  }
});
