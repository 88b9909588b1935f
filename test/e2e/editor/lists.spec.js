import {chooseMenuItem, getEditor, goBack, startNote} from '../support/editor';
import {expect, getButton, test} from '../support/fixtures';
import {createTouchDispatcher} from '../support/gestures';
import {openSeededFolder} from '../support/lists';

const getItems = page => getEditor(page).getByRole('listitem');
const getCheckbox = (page, name) =>
  getEditor(page).getByRole('checkbox', {name});

test.use({hasTouch: true});

test.beforeEach(async ({page}) => {
  await openSeededFolder(page, {});
  await startNote(page, 'Shopping list');
  await page.keyboard.type('milk\neggs\nbread');
});

test('a finger on the handle reorders an item', async ({page}) => {
  const {x, y, height} = await getButton(
    getEditor(page),
    'Reorder milk',
  ).boundingBox();
  const dispatchTouch = await createTouchDispatcher(page);
  await dispatchTouch('touchStart', [{x: x + 20, y: y + 20}]);
  await dispatchTouch('touchMove', [{x: x + 20, y: y + 20 + 2 * height}]);
  await expect
    .poll(async () => (await getCheckbox(page, 'eggs').boundingBox()).y)
    .toBe(y);
  await dispatchTouch('touchEnd', []);
  await expect(getItems(page)).toHaveText(['eggs', 'bread', 'milk']);
});

test('a checked item moves down, and the card shows the progress', async ({
  page,
}) => {
  await getCheckbox(page, 'milk').tap();
  await expect(getItems(page)).toHaveText(['eggs', 'bread', 'milk']);
  await goBack(page);
  await expect(page.getByText('1 of 3')).toBeVisible();
});

test('Uncheck all unchecks the checked items', async ({page}) => {
  await getCheckbox(page, 'bread').tap();
  await chooseMenuItem(page, 'Uncheck all');
  await expect(getCheckbox(page, 'bread')).not.toBeChecked();
});

test('Clear checked deletes the checked items', async ({page}) => {
  await getCheckbox(page, 'eggs').tap();
  await chooseMenuItem(page, 'Clear checked');
  await expect(getItems(page)).toHaveText(['milk', 'bread']);
});
