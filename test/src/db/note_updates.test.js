import {createNote, duplicateNote} from '../../../src/db/note_inserts';
import {getNote} from '../../../src/db/note_records';
import {updateNote} from '../../../src/db/note_updates';
import {buildChecklistHtml} from '../../../src/rules/html/text_to_html';
import {buildAttachment} from '../../support/records';
import {openTestDatabase} from '../../support/test_database';

let db;
let noteId;

beforeEach(async () => {
  const library = await openTestDatabase();
  db = library.db;
  noteId = await createNote(db, {
    folderId: library.folderId,
    title: 'Packing',
    bodyHtml: buildChecklistHtml(['Hat', 'Socks', 'Map']),
    updatedAt: 1000,
  });
});

test('saving equal values leaves updatedAt alone', async () => {
  const {title, bodyHtml, tags} = await getNote(db, noteId);
  await updateNote(db, noteId, {title, bodyHtml, tags});
  expect((await getNote(db, noteId)).updatedAt).toBe(1000);
});

test('list item rows follow the body', async () => {
  await updateNote(db, noteId, {
    bodyHtml: buildChecklistHtml(['Map', '', 'Hat']),
  });
  expect(await db.query('SELECT text, position FROM list_items')).toEqual([
    {text: 'Map', position: 0},
    {text: 'Hat', position: 1},
  ]);
});

test('concurrent updates of different fields are all kept', async () => {
  await Promise.all([
    updateNote(db, noteId, {title: 'Bag'}),
    updateNote(db, noteId, {tags: ['trip']}),
  ]);
  expect(await getNote(db, noteId)).toMatchObject({
    title: 'Bag',
    tags: ['trip'],
  });
});

test('a body over 1 MB is refused and changes nothing', async () => {
  const noteBefore = await getNote(db, noteId);
  const changes = {title: 'Big', bodyHtml: `<p>${'牛'.repeat(400000)}</p>`};
  await expect(updateNote(db, noteId, changes)).rejects.toThrow('1 MB');
  expect(await getNote(db, noteId)).toEqual(noteBefore);
});

test('a duplicate has its own attachment rows for the same files', async () => {
  await updateNote(db, noteId, {
    bodyHtml: '<img data-attachment-id="photo-1">',
    newAttachments: [buildAttachment('photo-1', {fileUri: 'files/a.jpg'})],
  });
  const {attachments, bodyHtml} = await getNote(
    db,
    await duplicateNote(db, noteId),
  );
  expect(attachments).toMatchObject([
    {id: expect.not.stringMatching('photo-1'), fileUri: 'files/a.jpg'},
  ]);
  expect(bodyHtml).toBe(`<img data-attachment-id="${attachments[0].id}">`);
});
