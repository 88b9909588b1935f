import {FRIDAY_NOON, setClock} from './support/clock';
import {expect, getButton, getHeading, test} from './support/fixtures';
import {longPress, startTouch} from './support/gestures';
import {
  expectScreenOrder,
  getNoteCell,
  openSeededFolder,
} from './support/lists';

const ROW_HEIGHT = 53;

test.use({hasTouch: true});

function openTodos(page, count) {
  const todos = Array.from({length: count}, (value, index) => ({
    type: 'todo',
    title: `Task ${index}`,
  }));
  return openSeededFolder(page, {view: 'todo'}, todos);
}

function expectTaskOrder(page, indexes) {
  return expectScreenOrder(
    page.getByRole('checkbox'),
    indexes.map(index => `Task ${index}`),
  );
}

test('acceptance 3: checking a weekly to-do creates next Monday’s', async ({
  page,
}) => {
  await setClock(page, FRIDAY_NOON);
  await openSeededFolder(page, {view: 'todo'});
  await page.getByLabel('Add a to-do').fill('Bins every monday');
  await page.keyboard.press('Enter');
  await expect(getNoteCell(page, 'Bins')).toContainText('Mon 11 Jan');
  await page.getByRole('checkbox', {name: 'Bins'}).click();

  await expect(getNoteCell(page, 'Bins Mon 18 Jan')).toBeVisible();
  await expect(
    page.getByRole('checkbox', {name: 'Bins', checked: false}),
  ).toHaveCount(1);
});

test('a long press and a drag reorder to-dos', async ({page}) => {
  await openTodos(page, 4);
  const touch = await startTouch(getNoteCell(page, 'Task 0'));
  await touch.hold();
  await touch.moveBy(0, 2 * ROW_HEIGHT);
  await touch.release();

  await expectTaskOrder(page, [1, 2, 0, 3]);
});

test('a drag to the edge scrolls a long list', async ({page}) => {
  await openTodos(page, 30);
  const touch = await startTouch(getNoteCell(page, 'Task 0'));
  await touch.hold();
  await touch.moveBy(0, 11 * ROW_HEIGHT);

  await expect(getNoteCell(page, 'Task 29')).toBeInViewport();
});

test('the menu reorders without dragging', async ({page}) => {
  await openTodos(page, 3);
  await longPress(getNoteCell(page, 'Task 2'));
  await getButton(page, 'Move up').click();

  await expectTaskOrder(page, [0, 2, 1]);
});

test('a swipe reveals Delete', async ({page}) => {
  await openTodos(page, 3);
  const touch = await startTouch(getNoteCell(page, 'Task 1'));
  await touch.moveBy(-160, 0, 4);
  await touch.release();
  await getButton(page, 'Delete').click();

  await expectTaskOrder(page, [0, 2]);
});

test('a to-do added to a long list scrolls into view', async ({page}) => {
  await openTodos(page, 30);
  await page.getByLabel('Add a to-do').fill('Newest');
  await page.keyboard.press('Enter');

  await expect(getNoteCell(page, 'Newest')).toBeInViewport();
});

test('a long press finds its row after a to-do was added to a short list', async ({
  page,
}) => {
  await openTodos(page, 3);
  await page.getByLabel('Add a to-do').fill('Task 3\n');
  const touch = await startTouch(getNoteCell(page, 'Task 3'));
  await touch.hold();
  await touch.release();

  await expect(getHeading(page, 'Task 3')).toBeVisible();
});

test('selecting hides the checkboxes that complete a to-do', async ({page}) => {
  await openTodos(page, 2);
  await getButton(page, 'More').click();
  await getButton(page, 'Select notes').click();
  await getHeading(page, '0 selected').waitFor();

  await expect(page.getByRole('checkbox')).toHaveCount(2);
});
