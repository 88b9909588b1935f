import {updateNote} from '../../../../src/db/note_updates';
import {BYTES_PER_MEGABYTE} from '../../../../src/rules/limits';
import {ACCOUNT_PASSWORD} from '../../../server/support/credentials.mjs';
import {
  listInbox,
  sendNote,
  setUpServer,
  signUp,
  startSignedInStore,
  waitUntilIdle,
} from '../../../support/online';
import {addFolderWithNotes, writePicture} from '../../../support/seeding';
import {restartStore} from '../../../support/test_store';

setUpServer();

let sender;
let recipient;
let backend;
let folderId;
let noteId;

beforeEach(async () => {
  [sender, recipient] = await Promise.all([
    startSignedInStore(),
    startSignedInStore(),
  ]);
  backend = sender.services.backend;
  const folder = await addFolderWithNotes(sender, [{title: 'Trip'}]);
  folderId = folder.folderId;
  noteId = folder.noteIds[0];
});

const listQueue = () => sender.online.outbox.fetchResult();
const listReceivedTitles = async () =>
  (await listInbox(recipient)).map(({title}) => title);

async function sendUnderFault(
  fault,
  pathPattern,
  handle = recipient.online.account.handle,
) {
  backend.setFault(fault, pathPattern);
  await sendNote(sender, noteId, handle);
  backend.setFault('succeed');
}

test('a delivered transfer leaves the queue', async () => {
  await sendNote(sender, noteId, recipient.online.account.handle);
  expect([await listReceivedTitles(), await listQueue()]).toEqual([
    ['Trip'],
    [],
  ]);
});

test.each(['nobody-here', 'a&b=../?#'])(
  'the handle %j is refused before queueing',
  async handle => {
    await expect(sendNote(sender, noteId, handle)).rejects.toMatchObject({
      field: 'handle',
    });
    expect(await listQueue()).toEqual([]);
  },
);

test('a note over 10 MB is refused before queueing', async () => {
  const {attachment, html} = await writePicture(sender, 4 * BYTES_PER_MEGABYTE);
  await updateNote(sender.db, noteId, {
    bodyHtml: html,
    newAttachments: [attachment],
  });
  await expect(sendUnderFault('network-error')).rejects.toThrow(
    'A transfer holds up to 10 MB.',
  );
  expect(await listQueue()).toEqual([]);
});

test('a refused transfer is queued with the reason', async () => {
  await sendUnderFault('refusal', /^\/transfers$/);
  expect(await listQueue()).toMatchObject([
    {
      note: {title: 'Trip'},
      failure: 'No connection\nThe server is not taking requests.',
    },
  ]);
});

test('a queued transfer is delivered at the next launch', async () => {
  await sendUnderFault('network-error');
  sender = await restartStore(sender);
  expect([await listReceivedTitles(), await listQueue()]).toEqual([
    ['Trip'],
    [],
  ]);
});

test('a handle that was typed loosely while offline is delivered', async () => {
  await sendUnderFault(
    'network-error',
    /./,
    ` @${recipient.online.account.handle.toUpperCase()} `,
  );
  await sender.online.outbox.deliverAll();
  expect(await listReceivedTitles()).toEqual(['Trip']);
});

test('a transfer whose reply was lost arrives exactly once', async () => {
  await sendUnderFault('lost-reply', /^\/transfers$/);
  expect(await listQueue()).toHaveLength(1);
  sender = await restartStore(sender);
  expect([await listReceivedTitles(), await listQueue()]).toEqual([
    ['Trip'],
    [],
  ]);
});

test('a queued note is sent as it was when it was queued', async () => {
  await sendUnderFault('network-error');
  await updateNote(sender.db, noteId, {title: 'Changed'});
  await sender.online.outbox.deliverAll();
  const [{id}] = await listInbox(recipient);
  const {payloadJson} = await recipient.online.account.api.getTransfer(id);
  expect(JSON.parse(payloadJson).note.title).toBe('Trip');
});

test('a cancelled transfer is never sent', async () => {
  await sendUnderFault('network-error');
  await sender.online.outbox.cancelEntry((await listQueue())[0].id);
  await restartStore(sender);
  expect(await listReceivedTitles()).toEqual([]);
});

test('an entry that keeps failing does not block later ones', async () => {
  await sendUnderFault('network-error', /./, 'nobody-here');
  await sendUnderFault('network-error');
  await sender.online.outbox.deliverAll();
  expect(await listReceivedTitles()).toEqual(['Trip']);
});

test('another account neither sees nor sends the queue', async () => {
  await sendUnderFault('network-error');
  await sender.online.account.signOut();
  await signUp(sender);
  expect([await listReceivedTitles(), await listQueue()]).toEqual([[], []]);
});

test('the queue resumes when its user signs in again', async () => {
  const {account} = sender.online;
  const {handle} = account;
  await sendUnderFault('network-error');
  await account.signOut();
  await account.signIn({handle, password: ACCOUNT_PASSWORD});
  await waitUntilIdle(sender);
  expect(await listReceivedTitles()).toEqual(['Trip']);
});

test('the queue does not name a note in a locked folder', async () => {
  await sendUnderFault('network-error');
  await sender.locks.setPasscode(folderId, '1234');
  expect(await listQueue()).toMatchObject([{note: null}]);
});
