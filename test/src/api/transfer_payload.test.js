import {openPictureFiles} from '../../../src/api/picture_files';
import {
  buildPayload,
  measurePayload,
  parsePayload,
} from '../../../src/api/transfer_payload';
import {getNote} from '../../../src/db/note_records';
import {addFolderWithNotes, writePicture} from '../../support/seeding';
import {startStore} from '../../support/test_store';

let store;
let pictureFiles;
let picture;
let note;

beforeEach(async () => {
  store = await startStore();
  pictureFiles = openPictureFiles(
    store.services.files,
    store.library.directory,
  );
  picture = await writePicture(store);
  const {noteIds} = await addFolderWithNotes(store, [
    {
      title: '旅行 🧳',
      bodyHtml: `<p>"Tent"</p>${picture.html}`,
      attachments: [picture.attachment],
    },
  ]);
  note = await getNote(store.db, noteIds[0]);
});

async function buildAlteredPayload({note: noteChanges, ...changes}) {
  const payload = JSON.parse(await buildPayload(note, pictureFiles));
  return JSON.stringify({
    ...payload,
    ...changes,
    note: {...payload.note, ...noteChanges},
  });
}

test('the measured size is the exact size of the payload', async () => {
  expect(await measurePayload(note, pictureFiles)).toBe(
    Buffer.byteLength(await buildPayload(note, pictureFiles)),
  );
});

test('a deleted picture that Undo keeps is not sent', async () => {
  const payloadJson = await buildPayload(
    {...note, bodyHtml: '<p>Tent</p>'},
    pictureFiles,
  );
  expect(payloadJson).not.toContain(picture.attachment.fileUri);
});

test('a missing picture file is reported', async () => {
  await store.services.files.remove(
    store.library.getFilePath(picture.attachment.fileUri),
  );
  await expect(buildPayload(note, pictureFiles)).rejects.toThrow(
    'A picture in this note is missing.',
  );
});

test('received HTML is cleaned', async () => {
  const bodyHtml =
    '<p onclick="x()">Hi<script>x()</script></p><img src="https://example.com/a.png">';
  const payloadJson = await buildAlteredPayload({note: {bodyHtml}});
  expect(parsePayload(payloadJson)).toMatchObject({
    note: {bodyHtml: '<p>Hi</p>'},
    images: [],
  });
});

test('a received note cannot choose its folder, state or a local file', async () => {
  const payloadJson = await buildAlteredPayload({
    note: {
      folderId: 'chosen',
      deleted: true,
      themeId: 'photo:files/chosen.jpg',
    },
  });
  expect(JSON.stringify(parsePayload(payloadJson).note)).not.toMatch(
    /chosen|deleted/,
  );
});

test.each([
  ['an unknown type', () => ({note: {type: 'script'}})],
  ['an impossible date', () => ({note: {dueAt: '2027-02-30'}})],
  ['too many tags', () => ({note: {tags: Array(1001).fill('a')}})],
  ['a missing file', () => ({files: {}})],
  [
    'a path outside the library',
    () => ({
      note: {attachments: [{...picture.attachment, fileUri: '../notes.db'}]},
    }),
  ],
  [
    'files that are not pictures',
    () => ({
      files: {
        [picture.attachment.fileUri]: btoa('<svg/>'),
        [picture.attachment.thumbnailUri]: btoa('<svg/>'),
      },
    }),
  ],
])('a payload with %s is refused', async (description, getChanges) => {
  const payloadJson = await buildAlteredPayload(getChanges());
  expect(() => parsePayload(payloadJson)).toThrow('This note is damaged');
});

test.each(['', '{"version":1', 'null', '[]'])(
  'the payload %j is refused',
  payloadJson => {
    expect(() => parsePayload(payloadJson)).toThrow('This note is damaged');
  },
);

test('a payload from a newer app asks for an update', () => {
  expect(() => parsePayload('{"version":2}')).toThrow('Update the app');
});
