import assert from 'node:assert/strict';
import {after, beforeEach, describe, test} from 'node:test';
import {
  buildNote,
  createConnectedUser,
  getOutcome,
  TARGETS,
} from './support/cloud_user.mjs';
import {startTestServer} from './support/test_server.mjs';

const server = await startTestServer();

function defineTests(target) {
  const note = buildNote();
  const editedNote = {...note, html: '<p>second</p>'};
  const otherNote = buildNote({title: 'Other'});
  let user;

  const loseNextReply = (title = note.title) =>
    user.remote.setFault({kind: 'lost_reply', title, requestCount: 1});

  beforeEach(async () => {
    user = await createConnectedUser(server, target);
  });

  for (const [kind, expectedCode] of [
    ['rate_limit', 'rate_limited'],
    ['storage_full', 'storage_full'],
    ['unavailable', 'unavailable'],
  ]) {
    test(`the fault ${kind} fails only its note, until it ends`, async () => {
      await user.remote.setFault({kind, title: note.title});
      const results = await user.syncNotes([note, otherNote]);
      assert.deepEqual(results.map(getOutcome), [expectedCode, 'synced']);

      await user.remote.setFault({kind: 'none'});
      assert.equal((await user.syncNote(note)).state, 'synced');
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

  test('a conflict is still reported if the reply to its update is lost', async () => {
    const {remoteId} = await user.syncNote(note);
    await user.remote.editDocument(remoteId, {title: 'Renamed'});
    await loseNextReply();
    const results = [
      await user.syncNote(editedNote),
      await user.syncNote(editedNote),
    ];
    assert.deepEqual(results.map(getOutcome), ['unavailable', 'conflict']);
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

describe('sync faults', () => {
  after(server.stop);
  for (const target of TARGETS) {
    describe(target, () => defineTests(target));
  }
});
