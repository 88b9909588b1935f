import assert from 'node:assert/strict';
import {after, beforeEach, describe, test} from 'node:test';
import {buildNote, createConnectedUser} from './support/cloud_user.mjs';
import {startTestServer} from './support/test_server.mjs';

const server = await startTestServer();

describe('Evernote', () => {
  let user;
  after(server.stop);
  beforeEach(async () => {
    user = await createConnectedUser(server, 'evernote');
  });

  test('tags lose their commas', async () => {
    await user.syncNote(buildNote({tags: ['a,b', 'a b', ',', '旅行']}));
    assert.deepEqual((await user.remote.listDocuments())[0].tagNames, [
      'a b',
      '旅行',
    ]);
  });

  test('a rate limit reports its duration', async () => {
    await user.remote.setFault({kind: 'rate_limit'});
    const {error} = await user.syncNote(buildNote());
    assert.equal(
      error.message,
      'Evernote is limiting requests. Try again in 15 minutes.',
    );
  });

  test('an edit between the read and the write survives in a copy', async () => {
    const note = buildNote();
    await user.syncNote(note);
    await user.remote.setFault({kind: 'concurrent_edit', requestCount: 1});
    await user.syncNote({...note, html: '<p>second</p>'});
    assert.deepEqual(await user.listRemoteTexts(), [
      ['Trip', 'second'],
      ['Trip (conflict)', 'first (edited)'],
    ]);
  });

  test('a conflict copy keeps its pictures', async () => {
    const note = buildNote({html: '<img src="data:image/png;base64,AQID">'});
    const {remoteId} = await user.syncNote(note);
    await user.remote.editDocument(remoteId, {title: 'Renamed'});
    await user.syncNote({...note, html: '<p>second</p>'});
    const [, copy] = await user.remote.listDocuments();
    assert.equal(
      Buffer.from(copy.resources[0].data.body).toString('base64'),
      'AQID',
    );
  });
});
