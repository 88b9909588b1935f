import {
  chooseMenuItem,
  expectBodyHtml,
  focusBodyEnd,
  getEditor,
  goBack,
  openNote,
  openSeededNote,
} from '../support/editor';
import {
  expect,
  getButton,
  getFolderCard,
  getHeading,
  seedFolder,
  test,
} from '../support/fixtures';
import {attachPhotos, getPictures} from '../support/media';
import {createPhoto} from '../support/photos';

test.beforeEach(async ({page}) => {
  await openSeededNote(page, {bodyHtml: '<p>one</p>'});
  await focusBodyEnd(page);
  await page.keyboard.type(' two');
});

test('Word count includes the latest words', async ({page}) => {
  await chooseMenuItem(page, 'Word count');
  await expect(getHeading(page, '3 words')).toBeVisible();
});

test('Move puts the open note in another folder', async ({page}) => {
  await seedFolder(page, {name: 'Archive'});
  await chooseMenuItem(page, 'Move');
  await page.getByRole('radio', {name: 'Archive'}).click();
  await expect(page.getByRole('status')).toHaveText('1 note moved');
  await goBack(page);
  await goBack(page);
  await getFolderCard(page, 'Archive').click();
  await openNote(page, 'Plan');
  await expectBodyHtml(page, '<p>one two</p>');
});

test('Delete closes the note, and Undo brings it back whole', async ({
  page,
}) => {
  await chooseMenuItem(page, 'Delete');
  await getButton(page.getByRole('status'), 'Undo').click();
  await openNote(page, 'Plan');
  await expect(getEditor(page)).toContainText('one two');
});

test('Delete image removes the chosen picture, and Undo shows it again', async ({
  page,
}) => {
  const photo = await createPhoto(page);
  await attachPhotos(page, [photo, photo]);
  const pictures = getPictures(page);
  await expect(pictures).toHaveCount(2);
  const secondUrl = await pictures.last().getAttribute('src');

  await chooseMenuItem(page, 'Delete image');
  await page.getByRole('button', {name: /1 of 2/}).click();
  await expect(pictures.first()).toHaveAttribute('src', secondUrl);
  await getButton(page, 'Undo').click();
  await expect(pictures).toHaveCount(2);
});
