import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, beforeEach, describe, test} from 'node:test';
import {
  buildNote,
  createConnectedUser,
  TARGETS,
} from './support/cloud_user.mjs';
import {startTestServer} from './support/test_server.mjs';

const server = await startTestServer();

function defineTests(target) {
  const note = buildNote({
    html: '<p><a href="https://example.com/?a=1&amp;b=2">first</a></p>',
  });
  const editedNote = {...note, html: '<p>second</p>'};
  let user;
  let firstResult;

  async function editRemoteText() {
    const [{id, content}] = await user.remote.listDocuments();
    await user.remote.editDocument(id, {
      content: content.replace('first', 'remote'),
    });
  }

  beforeEach(async () => {
    user = await createConnectedUser(server, target);
    firstResult = await user.syncNote(note);
  });

  test('a new note becomes a remote document', async () => {
    const [{id, updatedAt}] = await user.remote.listDocuments();
    assert.deepEqual(firstResult, {
      noteId: note.id,
      state: 'synced',
      remoteId: id,
      remoteUpdatedAt: updatedAt,
    });
  });

  test('an edit updates the same document', async () => {
    const {state, remoteId} = await user.syncNote({
      ...editedNote,
      title: 'Holiday',
    });
    assert.deepEqual([state, remoteId], ['synced', firstResult.remoteId]);
    assert.deepEqual(await user.listRemoteTexts(), [['Holiday', 'second']]);
  });

  test('a second sync with no change writes nothing', async () => {
    const stateBefore = await user.remote.getState();
    assert.deepEqual(await user.syncNote(note), firstResult);
    assert.deepEqual(await user.remote.getState(), stateBefore);
  });

  test('a remote edit stays while the note is unchanged', async () => {
    await editRemoteText();
    await user.syncNote(note);
    assert.deepEqual(await user.listRemoteTexts(), [['Trip', 'remote']]);
  });

  test('if both sides changed, the remote text survives in a copy', async () => {
    await editRemoteText();
    assert.equal((await user.syncNote(editedNote)).state, 'conflict');
    assert.deepEqual(await user.listRemoteTexts(), [
      ['Trip', 'second'],
      ['Trip (conflict)', 'remote'],
    ]);
  });

  test('the edit after a conflict is not a conflict', async () => {
    await editRemoteText();
    await user.syncNote(editedNote);
    assert.equal(
      (await user.syncNote({...note, html: '<p>third</p>'})).state,
      'synced',
    );
  });

  test('a remote rename counts as an edit', async () => {
    await user.remote.editDocument(firstResult.remoteId, {title: 'Renamed'});
    await user.syncNote(editedNote);
    assert.deepEqual((await user.listRemoteTexts())[1], [
      'Renamed (conflict)',
      'first',
    ]);
  });

  test('a new remote version with the same content is not a conflict', async () => {
    await user.remote.editDocument(firstResult.remoteId, {});
    assert.equal((await user.syncNote(editedNote)).state, 'synced');
  });

  test('text that another phone synced survives in a copy', async () => {
    await user.syncNote(editedNote, randomUUID());
    assert.deepEqual((await user.listRemoteTexts())[1], [
      'Trip (conflict)',
      'first',
    ]);
  });

  test('another phone with the same text takes over the document', async () => {
    const replicaId = randomUUID();
    await user.syncNote(note, replicaId);
    await user.syncNote(editedNote, replicaId);
    assert.deepEqual(await user.listRemoteTexts(), [['Trip', 'second']]);
  });

  for (const method of ['trashDocument', 'purgeDocument']) {
    test(`the document is made again after ${method}`, async () => {
      await user.remote[method](firstResult.remoteId);
      await user.syncNote(note);
      assert.deepEqual(await user.listRemoteTexts(), [['Trip', 'first']]);
    });
  }

  test('a conflict copy is never taken for the deleted original', async () => {
    await editRemoteText();
    await user.syncNote(editedNote);
    await user.remote.purgeDocument(firstResult.remoteId);
    await user.syncNote(editedNote);
    assert.deepEqual(await user.listRemoteTexts(), [
      ['Trip (conflict)', 'remote'],
      ['Trip', 'second'],
    ]);
  });

  test('connecting again continues with the same document', async () => {
    await user.post(`/sync/${target}/disconnect`);
    await user.connect();
    await user.syncNote(editedNote);
    assert.deepEqual(await user.listRemoteTexts(), [['Trip', 'second']]);
  });

  test('another user’s note with the same id changes nothing', async () => {
    await (await createConnectedUser(server, target)).syncNote(editedNote);
    assert.deepEqual(await user.listRemoteTexts(), [['Trip', 'first']]);
  });

  test('parallel runs create one document', async () => {
    const newNote = buildNote({title: 'New'});
    await Promise.all(Array.from({length: 4}, () => user.syncNote(newNote)));
    assert.deepEqual(await user.listRemoteTexts(), [
      ['Trip', 'first'],
      ['New', 'first'],
    ]);
  });

  test('any title is accepted', async () => {
    for (const title of ['', ' Tom\'s\n"<b>" \\ & 🥛\0 ', '\ud800']) {
      await user.syncNote(buildNote({title}));
    }
    const titles = (await user.listRemoteTexts()).map(([title]) => title);
    assert.deepEqual(titles, [
      'Trip',
      'Untitled',
      'Tom\'s "<b>" \\ & 🥛',
      '\ufffd',
    ]);
  });

  test('the document list is paged and omits the trash', async () => {
    await user.remote.trashDocument(firstResult.remoteId);
    const results = [];
    for (const length of [10, 10, 1]) {
      results.push(
        ...(await user.syncNotes(Array.from({length}, () => buildNote()))),
      );
    }
    const firstPage = (await user.get(`/sync/${target}/documents`)).body;
    const lastPage = (
      await user.get(`/sync/${target}/documents?cursor=${firstPage.nextCursor}`)
    ).body;
    assert.deepEqual(
      [...firstPage.remoteIds, ...lastPage.remoteIds].sort(),
      results.map(({remoteId}) => remoteId).sort(),
    );
    assert.equal(lastPage.nextCursor, null);
  });

  test('a note id that could alter a search is refused', async () => {
    const notes = [buildNote({id: "x' } or name contains '"})];
    const {status} = await user.post(`/sync/${target}/run`, {
      replicaId: randomUUID(),
      notes,
    });
    assert.equal(status, 400);
  });
}

describe('sync', () => {
  after(server.stop);
  for (const target of TARGETS) {
    describe(target, () => defineTests(target));
  }
});
