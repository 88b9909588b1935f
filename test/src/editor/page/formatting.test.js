/** @jest-environment ./test/support/page_environment.js */
import {buildListHtml, openInPage} from '../../../support/editor_page';

const FORMATS = [
  ['bold', '<p><strong>word</strong></p>'],
  ['italic', '<p><em>word</em></p>'],
  ['underline', '<p><u>word</u></p>'],
  ['strike', '<p><s>word</s></p>'],
  ['code', '<p><code>word</code></p>'],
  ['heading1', '<h1>word</h1>'],
  ['heading2', '<h2>word</h2>'],
  ['heading3', '<h3>word</h3>'],
  ['bulletList', '<ul><li><p>word</p></li></ul>'],
  ['orderedList', '<ol><li><p>word</p></li></ol>'],
  ['taskList', buildListHtml('word')],
  ['quote', '<blockquote><p>word</p></blockquote>'],
  ['codeBlock', '<pre><code>word</code></pre>'],
];

function runOnWord(bodyHtml, command, argument) {
  const page = openInPage({bodyHtml});
  page.selectText('word');
  page.runCommand(command, argument);
  return page;
}

test.each(FORMATS)('%s is applied and shown as active', (command, html) => {
  const page = runOnWord('<p>word</p>', command);
  expect(page.bodyHtml).toBe(html);
  expect(page.state.activeCommands).toContain(command);
});

test.each(FORMATS)('%s is removed by the same command', (command, html) => {
  expect(runOnWord(html, command).bodyHtml).toBe('<p>word</p>');
});

test.each([
  ['quote', '<blockquote><p>word</p></blockquote>'],
  ['heading1', '<h1>word</h1>'],
  ['taskList', buildListHtml('word')],
])('%s replaces a bullet', (command, expectedHtml) => {
  expect(runOnWord('<ul><li><p>word</p></li></ul>', command).bodyHtml).toBe(
    expectedHtml,
  );
});

test.each([
  ['- ', '<ul><li><p>word</p></li></ul>'],
  ['1. ', '<ol><li><p>word</p></li></ol>'],
  ['[] ', buildListHtml('word')],
  ['# ', '<h1>word</h1>'],
])('typing "%s" starts its block', (prefix, expectedHtml) => {
  const page = openInPage();
  page.typeText(`${prefix}word`);
  expect(page.bodyHtml).toBe(expectedHtml);
});

test('indent and outdent are each other’s inverse', () => {
  const flatHtml = '<ul><li><p>a</p></li><li><p>word</p></li></ul>';
  const nestedHtml = '<ul><li><p>a</p><ul><li><p>word</p></li></ul></li></ul>';
  expect(runOnWord(flatHtml, 'indent').bodyHtml).toBe(nestedHtml);
  expect(runOnWord(nestedHtml, 'outdent').bodyHtml).toBe(flatHtml);
});

test('Clear formatting removes emphasis, headings and alignment', () => {
  const html =
    '<h1 style="text-align: right;"><mark data-color="blue"><em>word</em></mark></h1>';
  expect(runOnWord(html, 'clearFormatting').bodyHtml).toBe('<p>word</p>');
});

test('Clear formatting keeps a checked item', () => {
  const html = buildListHtml('✓<em>word</em>');
  expect(runOnWord(html, 'clearFormatting').bodyHtml).toBe(
    buildListHtml('✓word'),
  );
});

test('formatting a selection that includes the title changes only the body', () => {
  const page = openInPage({title: 'Plan', bodyHtml: '<p>a</p><p>b</p>'});
  page.selectDocument();
  page.runCommand('taskList');
  expect(page.text).toEqual({title: 'Plan', bodyHtml: buildListHtml('a', 'b')});
});

test('text that is typed after a new link is not part of it', () => {
  const page = openInPage();
  page.runCommand('link', {href: 'tel:112', text: 'help'});
  page.typeText('!');
  expect(page.bodyHtml).toBe('<p><a href="tel:112">help</a>!</p>');
});

test.each(['file://example.com/a', 'ftp://example.com/a'])(
  'typing %s makes no link',
  address => {
    const page = openInPage();
    page.typeText(`${address} `);
    expect(page.bodyHtml).toBe(`<p>${address} </p>`);
  },
);

test('nesting past 50 levels changes nothing', () => {
  const bodyHtml = `${'<blockquote>'.repeat(49)}<p>word</p>${'</blockquote>'.repeat(49)}`;
  const page = runOnWord(bodyHtml, 'bulletList');
  expect(page.bodyHtml).toBe(bodyHtml);
  expect(page.notices).toEqual([expect.stringContaining('50 levels')]);
});

test('two Backspaces join a heading to the list above it', () => {
  const page = openInPage({bodyHtml: `${buildListHtml('a')}<h1>word</h1>`});
  page.selectRange(page.findPosition('word'));
  page.pressKey('Backspace');
  page.pressKey('Backspace');
  expect(page.bodyHtml).toBe(buildListHtml('aword'));
});
