import fc from 'fast-check';
import {buildImageHtml} from '../../support/records';
import {
  chooseMenuItem,
  expectBodyHtml,
  focusBodyEnd,
  getEditor,
  getNoteText,
  goBack,
  openNote,
  openSeededNote,
  startNote,
} from '../support/editor';
import {expect, getButton, test} from '../support/fixtures';
import {openSeededFolder} from '../support/lists';

const UNDO_KEY = 'ControlOrMeta+z';
const REDO_KEY = 'ControlOrMeta+Shift+z';

async function pressKeys(page, keys) {
  for (const key of keys) {
    await page.keyboard.press(key);
  }
}

test('Undo in one note cannot reach another', async ({page}) => {
  await openSeededFolder(page, {}, [
    {title: 'First'},
    {title: 'Second', bodyHtml: '<p>kept</p>'},
  ]);
  await openNote(page, 'First');
  await focusBodyEnd(page);
  await page.keyboard.type('edit');
  await goBack(page);

  await openNote(page, 'Second');
  await focusBodyEnd(page);
  await page.keyboard.press(UNDO_KEY);
  await expect(getButton(page, 'Undo')).toBeDisabled();
  await expect(getEditor(page)).toHaveText('Secondkept');
});

test('the history survives a visit to Read-only', async ({page}) => {
  await openSeededNote(page, {bodyHtml: '<p>one</p>'});
  await focusBodyEnd(page);
  await page.keyboard.type(' two');
  await chooseMenuItem(page, 'Read-only');
  await expect(page.getByRole('article')).toContainText('one two');
  await getButton(page, 'Edit').click();

  await getButton(page, 'Undo').click();
  await expectBodyHtml(page, '<p>one</p>');
  await getButton(page, 'Redo').click();
  await expectBodyHtml(page, '<p>one two</p>');
});

test('20 undos and 20 redos return two list items', async ({page}) => {
  await openSeededFolder(page, {});
  await startNote(page, 'Checklist');
  await page.keyboard.type('milk\neggs');
  const items = getEditor(page).getByRole('listitem');
  await pressKeys(page, Array(20).fill(UNDO_KEY));
  await expect(items).toHaveText(['']);
  await pressKeys(page, Array(20).fill(REDO_KEY));
  await expect(items).toHaveText(['milk', 'eggs']);
});

// The Jest property tests cannot cover the browser's own editing of the DOM.
test('random keys keep the pictures, and are undone and redone exactly', async ({
  page,
}) => {
  const bodyHtml = `<p>one</p>${buildImageHtml('a')}<ul><li><p>two</p></li></ul>${buildImageHtml('b')}<p>end</p>`;
  const key = fc.constantFrom(
    'a',
    'Space',
    'Enter',
    'Backspace',
    'Delete',
    'ArrowUp',
    'ArrowDown',
    'Shift+ArrowUp',
    'Shift+ArrowDown',
    'ControlOrMeta+Backspace',
    'ControlOrMeta+b',
    'ControlOrMeta+x',
    'ControlOrMeta+v',
  );
  const keys = fc.sample(key, {seed: 7, numRuns: 80});
  await openSeededNote(page, {bodyHtml});
  await focusBodyEnd(page);

  await pressKeys(page, keys);
  const endText = await getNoteText(page);
  expect(endText.bodyHtml.match(/<img .*?>/g).sort()).toEqual([
    buildImageHtml('a'),
    buildImageHtml('b'),
  ]);
  await pressKeys(
    page,
    keys.map(() => UNDO_KEY),
  );
  expect(await getNoteText(page)).toEqual({title: 'Plan', bodyHtml});
  await pressKeys(
    page,
    keys.map(() => REDO_KEY),
  );
  expect(await getNoteText(page)).toEqual(endText);
});
