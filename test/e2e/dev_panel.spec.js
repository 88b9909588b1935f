import {
  expect,
  getFolderCard,
  openApp,
  seedFolder,
  test,
} from './support/fixtures';

test('the panel adds sample notes once', async ({page}) => {
  await page.goto('/?dev');
  await page.getByRole('link', {name: 'Add 60 notes'}).click();
  await expect(getFolderCard(page, 'Tasks')).toHaveAccessibleName(/30 notes/);
  await expect(page).toHaveURL('/');
});

test('a switch keeps its value after a reload', async ({page}) => {
  await page.goto('/?dev');
  await page.getByLabel('Notification permission').selectOption('denied');
  await page.reload();
  await expect(page.getByLabel('Notification permission')).toHaveValue(
    'denied',
  );
});

test('the second device has its own library', async ({page}) => {
  await openApp(page);
  await seedFolder(page, {name: 'Work'});

  await openApp(page, '/?device=second');
  await seedFolder(page, {name: 'Garden'});

  await expect(getFolderCard(page, 'Garden')).toBeVisible();
  await expect(getFolderCard(page, 'Work')).toBeHidden();
});
