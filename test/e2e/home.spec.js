import {
  expect,
  getButton,
  getFolderCard,
  getRadio,
  openApp,
  openTab,
  seedFolder,
  test,
} from './support/fixtures';
import {longPress} from './support/gestures';
import {expectScreenOrder} from './support/lists';

test.beforeEach(({page}) => openApp(page));

test('acceptance 1: a fresh install shows the hint and no folders', async ({
  page,
}) => {
  await expect(page.getByText('A place for everything')).toBeVisible();
  await expect(getFolderCard(page, '.*')).toHaveCount(0);
});

test('acceptance 2: a to-do due today gives its folder a badge of 1', async ({
  page,
}) => {
  await getButton(page, 'New folder').click();
  await page.getByLabel('Name', {exact: true}).fill('Work');
  await getRadio(page, 'Blue').click();
  await getButton(page, 'Save').click();
  await getFolderCard(page, 'Work').click();
  await openTab(page, 'To-do view');
  await page.getByLabel('Add a to-do').fill('Send the invoice today');
  await page.keyboard.press('Enter');
  await getButton(page, 'Back').click();

  await expect(
    getFolderCard(page, 'Work').getByText('1', {exact: true}),
  ).toBeVisible();
});

test('Today lists overdue to-dos across folders', async ({page}) => {
  await seedFolder(page, {name: 'Work'}, [
    {title: 'Invoice', dueAt: '2020-01-02'},
    {title: 'Retire', dueAt: '2099-01-01'},
  ]);
  await seedFolder(page, {name: 'House'}, [
    {title: 'Bins', dueAt: '2020-01-01'},
  ]);
  await page.getByRole('button', {name: 'Today 2 overdue'}).click();

  await expectScreenOrder(page.getByRole('checkbox'), ['Bins', 'Invoice']);
});

test('Undo brings back a to-do that was checked off in Today', async ({
  page,
}) => {
  await seedFolder(page, {name: 'House'}, [
    {title: 'Bins', dueAt: '2020-01-01'},
  ]);
  await page.getByRole('button', {name: 'Today 1 overdue'}).click();
  await page.getByRole('checkbox', {name: 'Bins'}).click();
  await page.getByText('All done').waitFor();
  await getButton(page, 'Undo').click();

  await expect(page.getByRole('checkbox', {name: 'Bins'})).not.toBeChecked();
});

test('Undo brings back a deleted folder with its notes', async ({page}) => {
  await seedFolder(page, {name: 'Work'}, [{title: 'Plan'}]);
  await longPress(getFolderCard(page, 'Work'));
  await getButton(page, 'Delete folder').click();
  await expect(page.getByText('A place for everything')).toBeVisible();
  await getButton(page, 'Undo').click();

  await expect(getButton(page, 'Work, 1 note')).toBeVisible();
});

test('folders can be reordered', async ({page}) => {
  await seedFolder(page, {name: 'Work'});
  await seedFolder(page, {name: 'House'});
  await longPress(getFolderCard(page, 'House'));
  await getButton(page, 'Reorder folders').click();
  await getButton(page, 'Move House up').click();
  await getButton(page, 'Back').click();

  await expectScreenOrder(getFolderCard(page, '.*'), [
    'House, 0 notes',
    'Work, 0 notes',
  ]);
});
