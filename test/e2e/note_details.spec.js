import {closeDetail, openDetail} from './support/calendar';
import {openAppAtNoon} from './support/clock';
import {openNote} from './support/editor';
import {
  expect,
  getButton,
  getFolderCard,
  getRow,
  seedFolder,
  test,
} from './support/fixtures';

const getNoteRow = page => getRow(page, 'Plan');

test.beforeEach(async ({page}) => {
  await openAppAtNoon(page);
  await seedFolder(page, {name: 'Work'}, [
    {title: 'Plan'},
    {title: 'Trip', tags: ['portugal', 'summer']},
  ]);
  await getFolderCard(page, 'Work').click();
  await openNote(page, 'Plan');
});

test('a memo becomes a repeating to-do that can be checked off', async ({
  page,
}) => {
  await openDetail(page, 'Due date');
  await page.getByRole('radio', {name: 'Tomorrow'}).click();
  await page.getByRole('switch', {name: 'All day'}).click();
  await page.getByLabel('Time', {exact: true}).fill('14:30');
  await closeDetail(page);
  await openDetail(page, 'Repeat');
  await page.getByRole('radio', {name: 'Weekly'}).click();
  await openDetail(page, 'Priority');
  await page.getByRole('radio', {name: 'High'}).click();
  await page.getByRole('checkbox', {name: 'Done'}).click();
  await expect(page.getByRole('checkbox', {name: 'Done'})).toBeChecked();
  await getButton(page, 'Back').click();

  await expect(
    getButton(page, 'Plan High priority Sat 16 Jan, 14:30 · Weekly'),
  ).toBeVisible();
});

test('tags come from a suggestion, from Enter and from unfinished typing', async ({
  page,
}) => {
  const field = page.getByRole('textbox', {name: 'Add a tag'});
  const suggestions = page
    .getByRole('group', {name: 'Suggestions'})
    .getByRole('button');
  await openDetail(page, 'Tags');
  await field.fill('#Po');
  await expect(suggestions).toHaveText(['portugal']);
  await suggestions.click();
  await field.pressSequentially('Food\nwine');
  await closeDetail(page);
  await getButton(page, 'Back').click();

  await expect(getNoteRow(page)).toContainText('#portugal #food #wine');
});

test('a tag over the limit is explained and stays in its field', async ({
  page,
}) => {
  const field = page.getByRole('textbox', {name: 'Add a tag'});
  await openDetail(page, 'Tags');
  await field.fill('x'.repeat(31));
  await field.press('Enter');

  await expect(
    page.getByText('A tag can have up to 30 characters.'),
  ).toBeVisible();
  await expect(field).toHaveValue('x'.repeat(31));
});
