import assert from 'node:assert/strict';
import {after, beforeEach, describe, test} from 'node:test';
import pRetry from 'p-retry';
import {
  buildNote,
  createConnectedUser,
  TARGETS,
} from './support/cloud_user.mjs';
import {startTestServer} from './support/test_server.mjs';

const TIMEOUTS = {responseMs: 4000, remoteMs: 6500};

const server = await startTestServer({timeouts: TIMEOUTS});

const getOutcome = ({state, error}) => error?.code ?? state;

function defineTests(target) {
  const note = buildNote();
  const editedNote = {...note, html: '<p>second</p>'};
  const otherNote = buildNote({title: 'Other'});
  let user;

  /** Retries while an earlier run still holds the note's lease. */
  function syncUntilSuccess() {
    return pRetry(
      async () => assert.equal((await user.syncNote(note)).state, 'synced'),
      {
        retries: 50,
        factor: 1,
        minTimeout: 200,
      },
    );
  }

  const loseNextReply = (title = note.title) =>
    user.remote.setFault({kind: 'lost_reply', title, requestCount: 1});

  beforeEach(async () => {
    user = await createConnectedUser(server, target);
  });

  for (const [kind, expectedCode] of [
    ['rate_limit', 'rate_limited'],
    ['storage_full', 'storage_full'],
    ['unavailable', 'unavailable'],
    ['silent', 'timeout'],
  ]) {
    test(`the fault ${kind} fails only its note, until it ends`, async () => {
      await user.remote.setFault({kind, title: note.title});
      const results = await user.syncNotes([note, otherNote]);
      assert.deepEqual(results.map(getOutcome), [expectedCode, 'synced']);

      await user.remote.setFault({kind: 'none'});
      await syncUntilSuccess();
      assert.deepEqual(await user.listRemoteTexts(), [
        ['Other', 'first'],
        ['Trip', 'first'],
      ]);
    });
  }

  test('a revoked token fails only its user’s notes', async () => {
    const otherUser = await createConnectedUser(server, target);
    await user.remote.revokeAccess();
    const results = [await user.syncNote(note), await otherUser.syncNote(note)];
    assert.deepEqual(results.map(getOutcome), ['revoked', 'synced']);
  });

  test('a 503 page is not taken for a deleted document', async () => {
    await user.syncNote(note);
    await user.remote.setFault({kind: 'unavailable', requestCount: 1});
    await user.syncNote(editedNote);
    assert.deepEqual(await user.listRemoteTexts(), [['Trip', 'first']]);
  });

  test('an upload that outlasts the response still completes', async () => {
    await user.remote.setFault({
      kind: 'slow_write',
      title: note.title,
      delayMs: TIMEOUTS.responseMs,
    });
    assert.equal(getOutcome(await user.syncNote(note)), 'timeout');
    await syncUntilSuccess();
    assert.deepEqual(await user.listRemoteTexts(), [['Trip', 'first']]);
  });

  test('a create whose reply is lost leaves no duplicate', async () => {
    await loseNextReply();
    const results = [await user.syncNote(note), await user.syncNote(note)];
    assert.deepEqual(results.map(getOutcome), ['unavailable', 'synced']);
    assert.deepEqual(await user.listRemoteTexts(), [['Trip', 'first']]);
  });

  test('an update whose reply is lost is not a conflict', async () => {
    await user.syncNote(note);
    await loseNextReply();
    const results = [
      await user.syncNote(editedNote),
      await user.syncNote(editedNote),
    ];
    assert.deepEqual(results.map(getOutcome), ['unavailable', 'synced']);
    assert.deepEqual(await user.listRemoteTexts(), [['Trip', 'second']]);
  });

  test('an edit that is undone after a lost reply is written again', async () => {
    await user.syncNote(note);
    await loseNextReply();
    await user.syncNote(editedNote);
    await user.syncNote(note);
    assert.deepEqual((await user.listRemoteTexts())[0], ['Trip', 'first']);
  });

  test('a remote edit is not overwritten if its copy fails', async () => {
    const {remoteId} = await user.syncNote(note);
    await user.remote.editDocument(remoteId, {title: 'Renamed'});
    await user.remote.setFault({
      kind: 'storage_full',
      title: 'Renamed (conflict)',
    });
    await user.syncNote(editedNote);
    assert.deepEqual(await user.listRemoteTexts(), [['Renamed', 'first']]);
  });
}

// The targets run side by side, because these tests mostly wait for timeouts.
describe('sync faults', {concurrency: true}, () => {
  after(server.stop);
  for (const target of TARGETS) {
    describe(target, {concurrency: false}, () => defineTests(target));
  }
});
