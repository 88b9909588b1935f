import {createNote} from '../../../src/db/note_inserts';
import {getNote} from '../../../src/db/note_records';
import {changeNoteType} from '../../../src/db/note_types';
import {getVersion, listVersions} from '../../../src/db/note_versions';
import {buildChecklistHtml} from '../../../src/rules/html/text_to_html';
import {openTestDatabase} from '../../support/test_database';

async function changeMemoType(bodyHtml, type) {
  const {db, folderId} = await openTestDatabase();
  const noteId = await createNote(db, {folderId, bodyHtml});
  await changeNoteType(db, noteId, type);
  return {db, note: await getNote(db, noteId)};
}

test.each(['checklist', 'shopping'])(
  'changing a memo to type %s makes an item of each line that has text',
  async type => {
    const {note} = await changeMemoType(
      '<p>M&amp;Ms</p><p></p><p>Eggs</p>',
      type,
    );
    expect(note).toMatchObject({
      type,
      bodyHtml: buildChecklistHtml(['M&Ms', 'Eggs']),
    });
  },
);

test('blocks other than paragraphs stay between the items', async () => {
  const blocksHtml =
    '<hr><h2>Fruit</h2><ul><li><p>Ripe</p></li></ul><img data-attachment-id="photo-1">';
  const {note} = await changeMemoType(
    `<p>Milk</p>${blocksHtml}<p>Figs</p>`,
    'shopping',
  );
  expect(note.bodyHtml).toBe(
    buildChecklistHtml(['Milk']) + blocksHtml + buildChecklistHtml(['Figs']),
  );
});

test('a note that already has items keeps its paragraphs', async () => {
  const bodyHtml = `<p>For Sunday</p>${buildChecklistHtml(['Milk'])}`;
  const {note} = await changeMemoType(bodyHtml, 'shopping');
  expect(note.bodyHtml).toBe(bodyHtml);
});

test('a to-do keeps its paragraphs', async () => {
  const {note} = await changeMemoType('<p>Ring the bank</p>', 'todo');
  expect(note.bodyHtml).toBe('<p>Ring the bank</p>');
});

test('the text from before the items is an earlier version', async () => {
  const {db, note} = await changeMemoType('<p>Milk</p>', 'checklist');
  const [version] = await listVersions(db, note.id);
  expect((await getVersion(db, version.id)).bodyHtml).toBe('<p>Milk</p>');
});
