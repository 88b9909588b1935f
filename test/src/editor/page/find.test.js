/** @jest-environment ./test/support/page_environment.js */
import {openInPage} from '../../../support/editor_page';

function findInNote(note, text) {
  const page = openInPage(note);
  page.runCommand('find', text);
  return page;
}

test('matches ignore case and span formatting', () => {
  const page = findInNote(
    {title: 'Tea', bodyHtml: '<p>t<em>ea</em> TEA</p>'},
    'tea',
  );
  expect(page.state).toMatchObject({matchCount: 3, matchIndex: 0});
});

test('the match before the first is the last', () => {
  const page = findInNote({bodyHtml: '<p>a a a</p>'}, 'a');
  page.runCommand('findPrevious');
  expect(page.state.matchIndex).toBe(2);
});

test('Replace moves on, even if the replacement matches too', () => {
  const page = findInNote({bodyHtml: '<p>a b a</p>'}, 'a');
  page.runCommand('replace', 'aa');
  page.runCommand('replace', 'aa');
  expect(page.bodyHtml).toBe('<p>aa b aa</p>');
});

test.each([
  ['keeps formatting', '<p><em>a</em> a</p>', 'a', 'b', '<p><em>b</em> b</p>'],
  ['deletes', '<p>a-b-c</p>', '-', '', '<p>abc</p>'],
  [
    'treats punctuation as text',
    '<p>a.* ab</p>',
    'a.*',
    '$1 \\n',
    '<p>$1 \\n ab</p>',
  ],
  [
    'is exact after a letter that lengthens in lower case',
    '<p>İİ tea!</p>',
    'TEA',
    'çay',
    '<p>İİ çay!</p>',
  ],
  [
    'is exact after a line break',
    '<p>a<br>tea</p>',
    'tea',
    'b',
    '<p>a<br>b</p>',
  ],
])('Replace all %s', (name, bodyHtml, text, replacement, expectedHtml) => {
  const page = findInNote({bodyHtml}, text);
  page.runCommand('replaceAll', replacement);
  expect(page.bodyHtml).toBe(expectedHtml);
});

test('Replace all is one undo step', () => {
  const note = {title: 'a', bodyHtml: '<p>a</p><p>a</p>'};
  const page = findInNote(note, 'a');
  page.runCommand('replaceAll', 'b');
  expect(page.repeatCommand('undo')).toEqual([note]);
});
