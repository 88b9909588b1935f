/** @jest-environment ./test/support/page_environment.js */
import {buildListHtml, openInPage} from '../../../support/editor_page';

const buildRow = (...texts) =>
  `<table><tbody><tr>${texts.map(text => `<td><p>${text}</p></td>`).join('')}</tr></tbody></table>`;

test.each([
  ['a word', {html: '<b>x</b>'}, '<p>[<strong>x</strong>]</p>'],
  ['lines', {text: 'x\n\n  y'}, '<p>[x</p><p></p><p>  y]</p>'],
  ['markup as text', {text: '**x** <b>'}, '<p>[**x** &lt;b&gt;]</p>'],
  [
    'a list',
    {html: '<ul><li>x</ul>'},
    '<p>[</p><ul><li><p>x</p></li></ul><p>]</p>',
  ],
  [
    'a table',
    {html: buildRow('x', 'y')},
    `<p>[</p>${buildRow('x', 'y')}<p>]</p>`,
  ],
  [
    'text whose HTML is only a picture',
    {html: '<img src="a.png">', text: 'x'},
    '<p>[x]</p>',
  ],
])('pastes %s into a line', (name, content, expectedHtml) => {
  const page = openInPage({bodyHtml: '<p>[]</p>'});
  page.selectRange(page.findPosition(']'));
  page.runCommand('paste', content);
  expect(page.bodyHtml).toBe(expectedHtml);
});

test.each([
  '<h2>Plan</h2><p>text</p>',
  '<p style="text-align: center;">first</p><p>second</p>',
  '<pre><code>run()</code></pre>',
  '<blockquote><p>quote</p></blockquote><ol start="4"><li><p>item</p></li></ol>',
])('an empty note takes the pasted blocks as they are: %s', html => {
  const page = openInPage();
  page.runCommand('paste', {html});
  expect(page.bodyHtml).toBe(html);
});

test('a copy keeps the spaces at its ends', () => {
  const page = openInPage({bodyHtml: '<p>a <em>b</em> c</p>'});
  page.selectRange(page.findPosition('b') - 1, page.findPosition('c'));
  page.runCommand('cut');
  page.runCommand('paste', page.clipboard);
  expect(page.bodyHtml).toBe('<p>a <em>b</em> c</p>');
});

test('a code block takes only the text', () => {
  const page = openInPage({bodyHtml: '<pre><code></code></pre>'});
  page.runCommand('paste', {html: '<h1>a</h1><p>b</p>', text: 'a\n  b'});
  expect(page.bodyHtml).toBe('<pre><code>a\n  b</code></pre>');
});

test('pasted cells fill the cells of a table', () => {
  const page = openInPage({bodyHtml: buildRow('a', 'b')});
  page.selectText('b');
  page.runCommand('paste', {html: buildRow('x', 'y')});
  expect(page.bodyHtml).toBe(buildRow('a', 'x', 'y'));
});

test('pasted lines stay inside a cell', () => {
  const page = openInPage({bodyHtml: buildRow('a', 'b')});
  page.selectText('a');
  page.runCommand('paste', {html: '<h1>x</h1><h2>y</h2>'});
  expect(page.bodyHtml).toBe(buildRow('x</p><p>y', 'b'));
});

test('the title takes the first line, and the body the others', () => {
  const page = openInPage();
  page.selectRange(1);
  page.runCommand('paste', {html: '<h1>Soup</h1><p><b>Boil</b></p>'});
  expect(page.text).toEqual({
    title: 'Soup',
    bodyHtml: '<p><strong>Boil</strong></p>',
  });
});

test('a paste that would take the note past 1 MB changes nothing', () => {
  const text = 'a'.repeat(600000);
  const page = openInPage({bodyHtml: `<p>${text}</p>`});
  page.runCommand('paste', {text});
  expect(page.state.disabledCommands).toContain('undo');
  expect(page.notices).toEqual([expect.stringContaining('up to 1 MB')]);
});

test('lines pasted into a list lose their text bullets', () => {
  const page = openInPage({noteType: 'shopping'});
  page.runCommand('paste', {text: '- Milk\n• Eggs'});
  expect(page.bodyHtml).toBe(buildListHtml('Milk', 'Eggs'));
});
