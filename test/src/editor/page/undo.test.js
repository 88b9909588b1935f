/** @jest-environment ./test/support/page_environment.js */
import {
  buildListHtml,
  buildPicture,
  openInPage,
} from '../../../support/editor_page';
import {buildImageHtml} from '../../../support/records';

const getBodies = texts => texts.map(text => text.bodyHtml);

test('typing is undone a word at a time', () => {
  const page = openInPage();
  page.typeText('one two  three');
  expect(getBodies(page.repeatCommand('undo'))).toEqual([
    '<p>one two</p>',
    '<p>one</p>',
    '',
  ]);
});

test('one history covers the title, formatting, items and pictures', () => {
  const page = openInPage({bodyHtml: buildListHtml('milk')});
  page.selectRange(1);
  page.typeText('Shop');
  page.selectText('milk');
  page.runCommand('bold');
  page.runCommand('toggleItem', 0);
  page.runCommand('insertPictures', [buildPicture('a')]);
  expect(page.bodyHtml).toContain(buildImageHtml('a'));

  expect(page.repeatCommand('undo')).toEqual([
    {title: 'Shop', bodyHtml: buildListHtml('✓<strong>milk</strong>')},
    {title: 'Shop', bodyHtml: buildListHtml('<strong>milk</strong>')},
    {title: 'Shop', bodyHtml: buildListHtml('milk')},
    {title: '', bodyHtml: buildListHtml('milk')},
  ]);
});

test('a paste between two keys is a step of its own', () => {
  const page = openInPage();
  page.typeText('a');
  page.runCommand('paste', {text: 'b'});
  page.typeText('c');
  expect(getBodies(page.repeatCommand('undo'))).toEqual([
    '<p>ab</p>',
    '<p>a</p>',
    '',
  ]);
});

test('the history holds more than 200 steps', () => {
  const page = openInPage();
  page.typeText(' a'.repeat(250));
  expect(page.repeatCommand('undo')).toHaveLength(250);
  expect(page.bodyHtml).toBe('');
});

test('20 undos and 20 redos of two items return to the same list', () => {
  const page = openInPage({noteType: 'checklist'});
  page.typeText('milk\neggs');
  for (const command of [
    ...Array(20).fill('undo'),
    ...Array(20).fill('redo'),
  ]) {
    page.runCommand(command);
  }
  expect(page.bodyHtml).toBe(buildListHtml('milk', 'eggs'));
});

test('a command that changes nothing adds no step', () => {
  const page = openInPage({bodyHtml: '<p>same</p>'});
  page.runCommand('find', 'same');
  page.runCommand('replaceAll', 'same');
  expect(page.state.disabledCommands).toContain('undo');
});

test('another note starts with an empty history', () => {
  const page = openInPage();
  page.typeText('first');
  page.openNote({bodyHtml: '<p>second</p>'});
  expect(page.repeatCommand('undo')).toEqual([]);
});
