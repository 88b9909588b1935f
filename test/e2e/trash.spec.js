import {FRIDAY_NOON, setClock} from './support/clock';
import {expect, getButton, openTab, test} from './support/fixtures';
import {openSeededFolder} from './support/lists';

test.beforeEach(async ({page}) => {
  await setClock(page, FRIDAY_NOON);
  await openSeededFolder(page, {}, [{title: 'Plan'}, {title: 'Budget'}]);
  await getButton(page, 'More').click();
  await getButton(page, 'Delete folder').click();
  await expect(page.getByText('A place for everything')).toBeVisible();
  await openTab(page, 'Settings');
  await getButton(page, 'Trash 2').click();
});

test('one note can be restored from a deleted folder', async ({page}) => {
  await page.getByText('30 days left · Folder with 2 notes').click();
  await getButton(page, 'Restore Plan').click();
  await expect(getButton(page, 'Restore Budget')).toBeVisible();
  await openTab(page, 'Home');

  await expect(getButton(page, 'Work, 1 note')).toBeVisible();
});

test('Empty deletes everything after a confirmation', async ({page}) => {
  await getButton(page, 'Empty').click();
  await getButton(page, 'Empty Trash').click();

  await expect(page.getByText('Trash is empty')).toBeVisible();
});
