import {
  expect,
  getButton,
  getFolderCard,
  openApp,
  openTab,
  test,
} from './support/fixtures';
import {longPress} from './support/gestures';
import {
  expectScreenOrder,
  getNoteCell,
  openSeededFolder,
} from './support/lists';

const NOTES = [
  {title: 'Alpha', priority: 1},
  {title: 'Bravo', priority: 3},
  {title: 'Charlie', priority: 2},
];

const getAllCells = page => getNoteCell(page, '(Alpha|Bravo|Charlie)');

test('acceptance 9: a folder keeps its view and sort', async ({page}) => {
  await openSeededFolder(page, {}, NOTES);
  await openTab(page, 'Photo view');
  await getButton(page, 'Sort').click();
  await page.getByRole('radio', {name: 'Priority'}).click();
  await expect(getButton(page, 'Sort')).toHaveText('Priority');
  await openApp(page);
  await getFolderCard(page, 'Work').click();

  await expect(
    page.getByRole('tab', {name: 'Photo view', selected: true}),
  ).toBeVisible();
  await expectScreenOrder(getAllCells(page), ['Bravo', 'Charlie', 'Alpha']);
});

test('no view hides a note', async ({page}) => {
  await openSeededFolder(page, {sort: 'name'}, NOTES);
  for (const view of ['Thumbnail', 'To-do', 'Diary', 'Photo', 'List']) {
    await openTab(page, `${view} view`);
    await expect(
      page.getByRole('tab', {name: `${view} view`, selected: true}),
    ).toBeVisible();
    await expectScreenOrder(getAllCells(page), ['Alpha', 'Bravo', 'Charlie']);
  }
});

test('"+" offers the six note types', async ({page}) => {
  await openSeededFolder(page, {});
  await getButton(page, 'New note').click();

  await expect(
    page.getByRole('dialog').getByRole('button').filter({hasText: /./}),
  ).toHaveText([
    'Memo',
    'To-do list',
    'Checklist',
    'Shopping list',
    'Diary',
    'Anniversary',
  ]);
});

test('selected notes move together', async ({page}) => {
  await openSeededFolder(page, {}, NOTES);
  await longPress(getNoteCell(page, 'Alpha'));
  await getButton(page, 'Select').click();
  await page.getByRole('checkbox', {name: 'Charlie'}).click();
  await getButton(page, 'Move').click();
  await page.getByRole('radio', {name: 'Quick Memos'}).click();
  await getButton(page, 'Back').click();

  await expectScreenOrder(getFolderCard(page, '.*'), [
    'Work, 1 note',
    'Quick Memos, 2 notes',
  ]);
});

test('changing a memo to a to-do gives it a checkbox', async ({page}) => {
  await openSeededFolder(page, {}, NOTES);
  await longPress(getNoteCell(page, 'Alpha'));
  await getButton(page, 'Change type').click();
  await page.getByRole('radio', {name: 'To-do list'}).click();

  await expectScreenOrder(page.getByRole('checkbox'), ['Alpha']);
});

test('a note moves to a folder that is made in the picker', async ({page}) => {
  await openSeededFolder(page, {}, NOTES);
  await longPress(getNoteCell(page, 'Alpha'));
  await getButton(page, 'Move').click();
  await getButton(page, 'New folder').click();
  await page.getByLabel('Name', {exact: true}).fill('Archive');
  await getButton(page, 'Save').click();
  await getButton(page, 'Back').click();

  await expect(getButton(page, 'Archive, 1 note')).toBeVisible();
});

test('the first line of a note without a title wraps', async ({page}) => {
  const line =
    'We walked along the river until the rain came, and then ran home';
  await openSeededFolder(page, {view: 'diary'}, [{bodyHtml: `<p>${line}</p>`}]);

  await expect(page.getByText(line)).toHaveCSS('-webkit-line-clamp', '3');
});

test('a to-do without a due date shows no date', async ({page}) => {
  await openSeededFolder(page, {view: 'list'}, [
    {type: 'todo', title: 'Alpha'},
  ]);

  await expect(getNoteCell(page, 'Alpha')).toHaveText('Alpha');
});
