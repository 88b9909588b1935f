import {buildAttachment, buildImageHtml} from '../../../support/records';
import {createTestFolder} from '../../../support/test_database';
import {startStore} from '../../../support/test_store';

const COMMAND_NAMES = ['sendNoteByMail', 'sendNoteBySms', 'printNote'];

let store;
let folderId;
let outputs;

beforeEach(async () => {
  store = await startStore();
  folderId = await createTestFolder(store.db);
  outputs = store.services.sharing.outputs;
});

const createNote = fields => store.notes.createNote({folderId, ...fields});

/** Each picture's file holds its id. */
async function createNoteWithPictures(attachmentIds, bodyIds) {
  const attachments = attachmentIds.map(id => buildAttachment(id));
  for (const {id, fileUri} of attachments) {
    const path = store.library.getFilePath(fileUri);
    await store.services.files.writeBytes(path, Buffer.from(id));
  }
  return createNote({
    attachments,
    bodyHtml: bodyIds.map(buildImageHtml).join(''),
  });
}

test('attaches pictures in reading order', async () => {
  await store.media.sendNoteByMail(
    await createNoteWithPictures(['a', 'b'], ['b', 'a']),
  );
  expect(outputs[0].files).toMatchObject([
    {name: 'Photo-1.jpg', path: expect.stringMatching(/b\.jpg$/)},
    {name: 'Photo-2.jpg', path: expect.stringMatching(/a\.jpg$/)},
  ]);
});

test('leaves out a deleted picture that is kept for Undo', async () => {
  await store.media.sendNoteBySms(
    await createNoteWithPictures(['a', 'b'], ['a']),
  );
  expect(outputs[0].files).toHaveLength(1);
});

test('embeds pictures in the printed page', async () => {
  await store.media.printNote(await createNoteWithPictures(['a'], ['a']));
  expect(outputs[0].html).toContain(
    `src="data:image/jpeg;base64,${btoa('a')}"`,
  );
});

test('keeps the subject on one line', async () => {
  await store.media.sendNoteByMail(
    await createNote({title: 'Hi\r\nBcc: me@example.com'}),
  );
  expect(outputs[0].subject).toBe('Hi Bcc: me@example.com');
});

test.each(COMMAND_NAMES)(
  '%s names a picture whose file is missing',
  async commandName => {
    const noteId = await createNoteWithPictures(['a'], ['a']);
    await store.services.files.remove(store.library.getFilePath('files/a.jpg'));
    expect(await store.media[commandName](noteId)).toBe(false);
    expect(store.toasts.current.message).toMatch('Photo 1 is missing');
  },
);

test.each(COMMAND_NAMES)(
  '%s outputs nothing from a locked folder',
  async commandName => {
    const noteId = await createNote({title: 'Secret'});
    await store.locks.setPasscode(folderId, '1234');
    await store.media[commandName](noteId);
    expect(outputs).toEqual([]);
  },
);
