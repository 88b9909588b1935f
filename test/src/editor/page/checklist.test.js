/** @jest-environment ./test/support/page_environment.js */
import {buildListHtml, openInPage} from '../../../support/editor_page';

function openList(noteType, ...lines) {
  return openInPage({noteType, bodyHtml: buildListHtml(...lines)});
}

test.each(['todo', 'checklist', 'shopping'])(
  'a new %s starts on its first item',
  noteType => {
    const page = openInPage({noteType});
    page.typeText('milk\neggs');
    expect(page.bodyHtml).toBe(buildListHtml('milk', 'eggs'));
  },
);

test('an untouched first item is not stored', () => {
  const page = openInPage({noteType: 'todo'});
  page.selectRange(1);
  page.typeText('Call Ana');
  expect(page.text).toEqual({title: 'Call Ana', bodyHtml: ''});
});

test('the item after a checked one starts unchecked', () => {
  const page = openList('checklist', '✓milk');
  page.typeText('\neggs');
  expect(page.bodyHtml).toBe(buildListHtml('✓milk', 'eggs'));
});

test('Enter before the text of a checked item leaves that text checked', () => {
  const page = openList('checklist', '✓milk');
  page.selectRange(page.findPosition('milk'));
  page.typeText('\n');
  expect(page.bodyHtml).toBe(buildListHtml('', '✓milk'));
});

test('a checked item keeps its position on a checklist', () => {
  const page = openList('checklist', 'a', 'b');
  page.runCommand('toggleItem', 0);
  expect(page.bodyHtml).toBe(buildListHtml('✓a', 'b'));
});

test('a checked item moves below the unchecked ones on a shopping list', () => {
  const page = openList('shopping', 'a', 'b', '✓c');
  page.runCommand('toggleItem', 0);
  expect(page.bodyHtml).toBe(buildListHtml('b', '✓a', '✓c'));
});

test('an unchecked item moves above the checked ones on a shopping list', () => {
  const page = openList('shopping', 'a', '✓b', '✓c');
  page.runCommand('toggleItem', 2);
  expect(page.bodyHtml).toBe(buildListHtml('a', 'c', '✓b'));
});

test('the caret moves with its item', () => {
  const page = openList('checklist', 'a', 'b');
  page.pressKey('ArrowUp', {altKey: true});
  page.typeText('!');
  expect(page.bodyHtml).toBe(buildListHtml('b!', 'a'));
});

test('Uncheck all keeps the items', () => {
  const page = openList('checklist', '✓a', 'b', '✓c');
  page.runCommand('uncheckAll');
  expect(page.bodyHtml).toBe(buildListHtml('a', 'b', 'c'));
});

describe('Clear checked', () => {
  test('deletes the checked items', () => {
    const page = openList('checklist', '✓a', 'b', '✓c');
    page.runCommand('clearChecked');
    expect(page.bodyHtml).toBe(buildListHtml('b'));
  });

  test('keeps an item that has an unchecked sub-item', () => {
    const bodyHtml = buildListHtml('✓a').replace(
      '</li>',
      `${buildListHtml('b')}</li>`,
    );
    const page = openInPage({bodyHtml});
    page.runCommand('clearChecked');
    expect(page.bodyHtml).toBe(bodyHtml);
  });

  test('leaves a finished list ready for its next item', () => {
    const page = openList('shopping', '✓a', '✓b');
    page.runCommand('clearChecked');
    page.typeText('milk');
    expect(page.bodyHtml).toBe(buildListHtml('milk'));
  });
});

test('pasted lines become one item each', () => {
  const page = openList('shopping', 'milk', '');
  page.runCommand('paste', {text: 'eggs\r\n\r\nbread\r\n'});
  expect(page.bodyHtml).toBe(buildListHtml('milk', 'eggs', 'bread'));
});

test('pasted items keep their ticks', () => {
  const page = openList('checklist', 'milk', '');
  page.runCommand('paste', {html: buildListHtml('✓eggs', 'bread')});
  expect(page.bodyHtml).toBe(buildListHtml('milk', '✓eggs', 'bread'));
});

test('a formatted word that is pasted into a checked item leaves it checked', () => {
  const page = openList('checklist', '✓milk');
  page.selectText('milk');
  page.runCommand('paste', {html: '<b>eggs</b>'});
  expect(page.bodyHtml).toBe(buildListHtml('✓<strong>eggs</strong>'));
});
