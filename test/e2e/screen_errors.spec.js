import {openCorruptFolder, removeRangeErrors} from './support/failures';
import {
  expect,
  getButton,
  getFolderCard,
  openApp,
  seedFolder,
  test,
} from './support/fixtures';

test('a render error in one screen leaves the rest of the app working', async ({
  page,
  consoleErrors,
}) => {
  await openApp(page);
  await seedFolder(page, {name: 'Work'}, [{type: 'todo', title: 'Invoice'}]);
  await openCorruptFolder(page, 'Work');
  await expect(page.getByText('Something went wrong')).toBeVisible();
  removeRangeErrors(consoleErrors);

  await getButton(page, 'Back').click();
  await getButton(page, 'Quick Memo').click();
  await page.getByLabel('Memo text').fill('Milk');
  await getButton(page, 'Done').click();
  await expect(getFolderCard(page, 'Quick Memos')).toContainText('1 note');
});
