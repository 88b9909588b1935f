import fc from 'fast-check';
import {createNote, createNotes} from '../../../src/db/note_inserts';
import {updateNote} from '../../../src/db/note_updates';
import {searchNotes} from '../../../src/db/search';
import {listTags} from '../../../src/db/tags';
import {trashFolder, trashNotes} from '../../../src/db/trash';
import {
  buildChecklistHtml,
  convertTextToHtml,
} from '../../../src/rules/html/text_to_html';
import {collectPages} from '../../support/paging';
import {openTestDatabase} from '../../support/test_database';

let db;
let folderId;

beforeEach(async () => {
  ({db, folderId} = await openTestDatabase());
});

function addNote(title, text = '', fields = {}) {
  return createNote(db, {
    folderId,
    title,
    bodyHtml: convertTextToHtml(text),
    ...fields,
  });
}

async function findTitles(text, tags) {
  return (await searchNotes(db, {text, tags})).map(note => note.title);
}

test.each([
  ['牛奶', '明天去超市买牛奶'],
  ['奶', '明天去超市买牛奶'],
  ['超市买', '明天去超市买牛奶'],
  ['우유', '내일 우유를 사기'],
  ['นม', 'พรุ่งนี้ซื้อนมสด'],
  ['ซื้อนม', 'ซื้อ\u200bนม'],
  ['anna', '周五和Anna开会'],
  ['cafe', 'Café'],
  ['café', 'CAFE\u0301'],
  ['strasse', 'Straße'],
  ['istanbul', 'İstanbul'],
  ['молок', 'Купить Молоко'],
  ["don't", 'Don’t forget'],
  ['c++', 'Learn C++ today'],
  ['bob.k@exa', 'bob.k@example.com'],
  ['"', 'a 5" nail'],
  ['🎂', 'cake🎂'],
  ['cats AND', 'cats and dogs'],
  ['eggs mil', 'milk and eggs'],
])('%j finds %j', async (query, text) => {
  await addNote('Hit', text);
  await addNote('Other', 'cats, cream');
  expect(await findTitles(query)).toEqual(['Hit']);
});

test.each([
  ['the middle of a word', 'ilk', 'milk'],
  ['only some of the words', 'milk eggs', 'milk'],
  ['OR as an operator', 'milk OR eggs', 'milk'],
  ['characters that are not adjacent', '牛奶茶', '牛奶和奶茶'],
  ['an entity name', 'amp', 'a & b'],
])('does not match %s', async (description, query, text) => {
  await addNote('Note', text);
  expect(await findTitles(query)).toEqual([]);
});

test('does not match markup', async () => {
  await addNote('Note', '', {bodyHtml: '<p><strong>hello</strong></p>'});
  expect(await findTitles('strong')).toEqual([]);
});

test('matches list items and tags', async () => {
  await addNote('Item', '', {bodyHtml: buildChecklistHtml(['oats'])});
  await addNote('Tag', '', {tags: ['oats']});
  expect(await findTitles('oat')).toEqual(['Tag', 'Item']);
});

test('any text finds the note that contains it', async () => {
  const visibleText = fc
    .string({unit: 'grapheme', minLength: 1})
    .filter(text => /[\p{L}\p{N}\p{P}]/u.test(text));
  await fc.assert(
    fc.asyncProperty(
      fc.oneof(visibleText, fc.stringMatching(/^[!-~][ -~]*$/)),
      async text => {
        const noteId = await addNote('', text);
        const hits = await searchNotes(db, {text}, {limit: 500});
        expect(hits.map(hit => hit.id)).toContain(noteId);
      },
    ),
    {seed: 11, numRuns: 150},
  );
});

test('lists title matches first, then the newest', async () => {
  await addNote('Milk list');
  await addNote('Older', 'milk');
  await addNote('Newer', 'milk');
  expect(await findTitles('milk')).toEqual(['Milk list', 'Newer', 'Older']);
});

test('pages cover each match once', async () => {
  const notes = Array.from({length: 20}, (value, index) => ({
    title: index % 3 === 0 ? 'milk' : 'other',
    bodyHtml: '<p>milk</p>',
  }));
  await createNotes(db, folderId, notes);
  expect(
    await collectPages(page => searchNotes(db, {text: 'milk'}, page), 3),
  ).toEqual(await searchNotes(db, {text: 'milk'}));
});

test('the tag filter matches whole tags and no text', async () => {
  await addNote('Tagged', '', {tags: ['home']});
  await addNote('Prefix', 'home', {tags: ['homework']});
  expect(await findTitles('', ['home'])).toEqual(['Tagged']);
});

test.each([
  ['a short note', ''],
  ['a note whose indexing is deferred', 'padding '.repeat(10000)],
])('an edit replaces the indexed words of %s', async (description, padding) => {
  const noteId = await addNote('Note', 'before');
  await updateNote(db, noteId, {bodyHtml: `<p>${padding}after</p>`});
  expect([await findTitles('before'), await findTitles('after')]).toEqual([
    [],
    ['Note'],
  ]);
});

test('leaves out a trashed note', async () => {
  await trashNotes(db, [await addNote('Milk')]);
  expect(await findTitles('milk')).toEqual([]);
});

test('leaves out the notes of a trashed folder', async () => {
  await addNote('Milk');
  await trashFolder(db, folderId);
  expect(await findTitles('milk')).toEqual([]);
});

test('a tag disappears with its last note', async () => {
  const noteId = await addNote('One', '', {tags: ['home', 'diy']});
  await addNote('Two', '', {tags: ['#Home']});
  await trashNotes(db, [noteId]);
  expect(await listTags(db)).toEqual(['home']);
});
