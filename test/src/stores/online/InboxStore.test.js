import {randomUUID} from 'node:crypto';
import {createMemoryBackend} from '../../../../dev/services/transfer/memory_backend';
import {getNote} from '../../../../src/db/note_records';
import {ACCOUNT_PASSWORD} from '../../../server/support/credentials.mjs';
import {failFileWrites} from '../../../support/faults';
import {
  createObservedBackend,
  listInbox,
  sendNote,
  setUpServer,
  startSignedInStore,
  waitUntilIdle,
} from '../../../support/online';
import {
  addFolder,
  addFolderWithNotes,
  readLibraryFile,
  writePicture,
} from '../../../support/seeding';
import {restartStore} from '../../../support/test_store';

const CHECKLIST_HTML =
  '<ul data-type="taskList"><li data-checked="true"><p>Tent</p></li></ul>';
const NOTE_FIELDS = {
  type: 'diary',
  title: 'Trip',
  tags: ['travel'],
  dueAt: '2031-05-01T09:00',
  diary: {date: '2027-01-01', mood: null, weather: null},
};

setUpServer();

let sender;
let recipient;
let picture;
let sentNoteId;
let folderId;
let transferId;

async function receiveNote(fetchPath) {
  const startDevice = () =>
    startSignedInStore({backend: createObservedBackend(fetchPath)});
  [sender, recipient] = await Promise.all([startDevice(), startDevice()]);
  picture = await writePicture(sender);
  const {noteIds} = await addFolderWithNotes(sender, [
    {
      ...NOTE_FIELDS,
      bodyHtml: CHECKLIST_HTML + picture.html,
      attachments: [picture.attachment],
    },
  ]);
  [sentNoteId] = noteIds;
  await sendNote(sender, sentNoteId, recipient.online.account.handle);
  folderId = await addFolder(recipient);
  transferId = (await listInbox(recipient))[0].id;
}

async function importTransfer(id = transferId) {
  const isImported = await recipient.online.inbox.importTransfer(id, folderId);
  await waitUntilIdle(recipient);
  return isImported;
}

async function listImportedNotes() {
  const rows = await recipient.db.query('SELECT id FROM notes');
  return Promise.all(rows.map(({id}) => getNote(recipient.db, id)));
}

function sendPayload(store, payloadJson) {
  return store.online.account.api.sendTransfer({
    idempotencyKey: randomUUID(),
    toUser: recipient.online.account.handle,
    title: 'Raw',
    payloadJson,
  });
}

describe.each([
  ['the server', () => undefined],
  ['the in-memory backend', () => createMemoryBackend().fetch],
])('with %s', (name, createFetch) => {
  beforeEach(() => receiveNote(createFetch()));

  test('the Inbox is counted at launch', async () => {
    expect((await restartStore(recipient)).online.inbox.count).toBe(1);
  });

  test('Import keeps the fields and ticks', async () => {
    await importTransfer();
    expect(await listImportedNotes()).toMatchObject([
      {...NOTE_FIELDS, folderId, checkedCount: 1},
    ]);
    expect(await listInbox(recipient)).toEqual([]);
  });

  test('Discard empties the Inbox and stores nothing', async () => {
    await recipient.online.inbox.discardTransfer(transferId);
    await waitUntilIdle(recipient);
    expect([await listInbox(recipient), await listImportedNotes()]).toEqual([
      [],
      [],
    ]);
  });
});

describe('importing', () => {
  beforeEach(() => receiveNote());

  test('the note and its pictures get new ids and files', async () => {
    await importTransfer();
    const {id, fileUri} = picture.attachment;
    const [note] = await listImportedNotes();
    expect(JSON.stringify(note)).not.toMatch(
      new RegExp(`${sentNoteId}|${id}|${fileUri}`),
    );
  });

  test('a picture keeps its bytes after a restart', async () => {
    await importTransfer();
    recipient = await restartStore(recipient);
    const [{attachments}] = await listImportedNotes();
    expect(await readLibraryFile(recipient, attachments[0].fileUri)).toEqual(
      picture.bytes,
    );
  });

  test('a double tap imports once', async () => {
    await Promise.all([importTransfer(), importTransfer()]);
    expect(await listImportedNotes()).toHaveLength(1);
  });

  test('a note whose status is still queued is not offered again', async () => {
    recipient.services.backend.setFault('network-error', /status$/);
    await importTransfer();
    const {inbox} = (await restartStore(recipient)).online;
    expect([inbox.is_loaded, inbox.rows, inbox.count]).toEqual([true, [], 0]);
  });

  test('a queued status is dropped if the sender’s account is deleted', async () => {
    recipient.services.backend.setFault('network-error', /status$/);
    await importTransfer();
    await sender.online.account.deleteAccount(ACCOUNT_PASSWORD);
    recipient.services.backend.setFault('succeed');
    await recipient.online.outbox.deliverAll();
    expect(await recipient.online.outbox.fetchResult()).toEqual([]);
  });

  test('a full disk leaves the note in the Inbox', async () => {
    failFileWrites(recipient.services.files);
    await importTransfer();
    expect(recipient.toasts.current.message).toMatch('storage is full');
    expect(await listInbox(recipient)).toHaveLength(1);
  });

  test('a damaged note is reported and stores nothing', async () => {
    await importTransfer((await sendPayload(sender, '{"version":1}')).id);
    expect(recipient.toasts.current.message).toMatch('This note is damaged');
    expect(await listImportedNotes()).toEqual([]);
  });

  test('a long Inbox loads page by page', async () => {
    await Promise.all(
      Array.from({length: 50}, () => sendPayload(recipient, '{}')),
    );
    const {inbox} = recipient.online;
    expect([(await listInbox(recipient)).length, inbox.count]).toEqual([
      50, 51,
    ]);
    await inbox.loadNextPage();
    expect(inbox.rows[50].title).toBe('Trip');
  });
});
