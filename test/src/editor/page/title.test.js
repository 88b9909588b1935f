/** @jest-environment ./test/support/page_environment.js */
import {buildListHtml, openInPage} from '../../../support/editor_page';

function openAtTitle(note) {
  const page = openInPage(note);
  page.selectRange(1);
  return page;
}

test('Enter moves to the first item of a list', () => {
  const page = openAtTitle({noteType: 'shopping'});
  page.typeText('Shop\nmilk');
  expect(page.text).toEqual({title: 'Shop', bodyHtml: buildListHtml('milk')});
});

test('Enter starts a line above existing text', () => {
  const page = openAtTitle({bodyHtml: '<p>old</p>'});
  page.typeText('Plan\nnew');
  expect(page.bodyHtml).toBe('<p>new</p><p>old</p>');
});

test('Backspace at the start of the body returns to the title without joining', () => {
  const page = openInPage({title: 'Plan', bodyHtml: '<p>text</p>'});
  page.selectRange(page.findPosition('text'));
  page.pressKey('Backspace');
  page.typeText('s');
  expect(page.text).toEqual({title: 'Plans', bodyHtml: '<p>text</p>'});
});

test.each(['- a', '# a', '1. a', '---', '*a* `b`'])(
  '"%s" stays text',
  title => {
    const page = openAtTitle();
    page.typeText(title);
    expect(page.text).toEqual({title, bodyHtml: ''});
  },
);

test('typing past the limit continues in the body', () => {
  const title = Array(24).fill('word').join(' ');
  const page = openAtTitle();
  page.typeText(`${title} and more`);
  expect(page.text).toEqual({title, bodyHtml: '<p>and more</p>'});
  expect(page.notices).toEqual([expect.stringContaining('120 characters')]);
});

test('the limit does not cut an emoji', () => {
  const family = '👨‍👩‍👧';
  const page = openAtTitle();
  page.runCommand('paste', {text: family.repeat(121)});
  expect(page.text).toEqual({
    title: family.repeat(120),
    bodyHtml: `<p>${family}</p>`,
  });
});

test('Select All in the body leaves the title', () => {
  const page = openInPage({title: 'Plan', bodyHtml: '<p>a</p><p>b</p>'});
  page.pressKey('a', {ctrlKey: true});
  page.typeText('c');
  expect(page.text).toEqual({title: 'Plan', bodyHtml: '<p>c</p>'});
});
