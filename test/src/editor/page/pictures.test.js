/** @jest-environment ./test/support/page_environment.js */
import {buildPicture, openInPage} from '../../../support/editor_page';
import {buildImageHtml} from '../../../support/records';

const PICTURE = buildImageHtml('a');
const OTHER_PICTURE = buildImageHtml('b');

function openNoteWithPicture() {
  return openInPage({bodyHtml: `<p>above</p>${PICTURE}<p>below</p><p>end</p>`});
}

test('several pictures are inserted at the caret, in order', () => {
  const page = openInPage({bodyHtml: '<p>onetwo</p>'});
  page.selectRange(page.findPosition('two'));
  page.runCommand('insertPictures', ['a', 'b'].map(buildPicture));
  expect(page.bodyHtml).toBe(`<p>one</p>${PICTURE}${OTHER_PICTURE}<p>two</p>`);
});

test('typing continues below a new picture', () => {
  const page = openInPage({bodyHtml: '<p>one</p>'});
  page.runCommand('insertPictures', [buildPicture('a')]);
  page.typeText('two');
  expect(page.bodyHtml).toBe(`<p>one</p>${PICTURE}<p>two</p>`);
});

test.each([
  ['Backspace', 'below', 0],
  ['Delete', 'above', 5],
])(
  '%s beside a picture only explains how to delete it',
  (key, text, offset) => {
    const page = openNoteWithPicture();
    page.selectRange(page.findPosition(text) + offset);
    page.pressKey(key);
    expect(page.state.disabledCommands).toContain('undo');
    expect(page.notices).toEqual([expect.stringContaining('Delete image')]);
  },
);

test('typing over a selection replaces its text and leaves its picture', () => {
  const page = openNoteWithPicture();
  page.selectText('above', 'end');
  page.typeText('new');
  expect(page.bodyHtml).toBe(`<p>new</p>${PICTURE}`);
});

test('a cut leaves the picture', () => {
  const page = openNoteWithPicture();
  page.selectText('above', 'below');
  page.runCommand('cut');
  expect(page.bodyHtml).toBe(`<p></p>${PICTURE}<p>end</p>`);
});

test('a paste after a cut moves the picture', () => {
  const page = openNoteWithPicture();
  page.selectText('above', 'below');
  page.runCommand('cut');
  page.selectRange(page.findPosition('end') + 3);
  page.runCommand('paste', page.clipboard);
  expect(page.bodyHtml).toBe(`<p></p><p>endabove</p>${PICTURE}<p>below</p>`);
});

test('a paste into another note brings no picture', () => {
  const page = openNoteWithPicture();
  page.selectText('above', 'below');
  page.runCommand('cut');
  page.openNote({});
  page.runCommand('paste', page.clipboard);
  expect(page.bodyHtml).toBe('<p>above</p><p>below</p>');
});

test('Delete image removes the only block of a note', () => {
  const page = openInPage({bodyHtml: PICTURE});
  page.runCommand('deletePicture', 'a');
  expect(page.bodyHtml).toBe('');
});

test('an edited drawing replaces the original in place', () => {
  const page = openInPage({bodyHtml: `${PICTURE}<p>below</p>`});
  page.runCommand('replacePicture', {
    attachmentId: 'a',
    picture: buildPicture('b'),
  });
  expect(page.bodyHtml).toBe(`${OTHER_PICTURE}<p>below</p>`);
});

test('restoring a version keeps the current pictures', () => {
  const page = openNoteWithPicture();
  page.runCommand('restoreVersion', {title: 'Old', bodyHtml: '<p>old</p>'});
  expect(page.text).toEqual({title: 'Old', bodyHtml: `<p>old</p>${PICTURE}`});
});

test('without a caret, a picture goes after the last one', () => {
  const page = openInPage({bodyHtml: `<p>above</p>${PICTURE}`});
  page.runCommand('insertPictures', [buildPicture('b')]);
  expect(page.bodyHtml).toBe(`<p>above</p>${PICTURE}${OTHER_PICTURE}<p></p>`);
});
