import {expect, getButton, test} from './support/fixtures';
import {getNoteCell, openSeededFolder} from './support/lists';
import {suspendAndResumeApp, seedPasscode} from './support/locks';

const getSuggestions = page => page.getByRole('button', {name: /^#/});

async function startTodoMemo(page, text) {
  await getButton(page, 'Quick Memo').click();
  await page.getByRole('checkbox', {name: 'To-do'}).click();
  await page.keyboard.type(text);
}

test.beforeEach(({page}) =>
  openSeededFolder(page, {view: 'todo'}, [
    {title: 'Swim', tags: ['health', 'heavy lifting', 'sport']},
  ]),
);

test('the add row completes a tag and keeps the caret', async ({page}) => {
  await page.getByLabel('Add a to-do').fill('Gym #he');
  await getButton(page, '#health').click();
  await page.keyboard.press('Enter');

  await expect(getNoteCell(page, 'Gym')).toContainText('#health');
});

test('Quick Memo suggests the tags that can be typed', async ({page}) => {
  await getButton(page, 'Back').click();
  await startTodoMemo(page, 'Gym #he');

  await expect(getSuggestions(page)).toHaveText(['#health']);
});

test('the Lock screen’s Quick Memo suggests no tags', async ({page}) => {
  await seedPasscode(page, 'app');
  await suspendAndResumeApp(page);
  await startTodoMemo(page, 'Gym #he');
  await page.waitForFunction(() => window.tuckleaf.store.capture.stored_note);

  await expect(getSuggestions(page)).toHaveCount(0);
});
