import {parseBody} from '../../../../src/rules/html/parse_body';
import {
  addTextLinks,
  splitIntoRows,
} from '../../../../src/rules/html/reading_rows';

const getAttributeValues = (html, name) =>
  Array.from(
    html.matchAll(new RegExp(` ${name}="([^"]*)"`, 'g')),
    match => match[1],
  );

test('each item of a numbered list is a row that keeps its number', () => {
  const rows = splitIntoRows(
    '<ol start="9"><li><p>a</p></li><li><p>b</p></li></ol>',
  );
  expect(rows.map(row => getAttributeValues(row, 'start'))).toEqual([
    ['9'],
    ['10'],
  ]);
});

test('checkable items are numbered across nested lists', () => {
  const buildList = content =>
    `<ul data-type="taskList"><li data-checked="false"><p></p>${content}</li></ul>`;
  const rows = splitIntoRows(`${buildList(buildList(''))}<hr>${buildList('')}`);
  expect(getAttributeValues(rows.join(''), 'data-index')).toEqual([
    '0',
    '1',
    '2',
  ]);
});

test('an existing link keeps its own address', () => {
  const html = addTextLinks(
    '<p><a href="tel:112">example.com</a> example.org</p>',
    'GB',
  );
  expect(getAttributeValues(html, 'href')).toEqual([
    'tel:112',
    'https://example.org',
  ]);
});

test('adding links leaves the text as it was', () => {
  const html =
    '<p>&lt;b&gt;  example.com/?a=1&amp;b=2&nbsp;&amp;amp;<br>me@example.com</p>';
  expect(parseBody(addTextLinks(html, 'GB')).plainText).toBe(
    parseBody(html).plainText,
  );
});
