import {expect, openApp, openTab, seedFolder, test} from './support/fixtures';
import {expectScreenOrder, getNoteCell} from './support/lists';

const getHits = page => getNoteCell(page, '(Milk list|Trip|Custard)');

test.beforeEach(async ({page}) => {
  await openApp(page);
  await seedFolder(page, {name: 'House'}, [
    {title: 'Milk list'},
    {title: 'Trip', tags: ['baking']},
    {title: 'Custard', bodyHtml: '<p>Warm the milk</p>', tags: ['baking']},
  ]);
  await openTab(page, 'Search');
});

test('Search opens with the caret in its field', async ({page}) => {
  await expect(page.getByLabel('Search notes')).toBeFocused();
});

test('search runs as the user types, with title matches first', async ({
  page,
}) => {
  await page.getByLabel('Search notes').pressSequentially('mil');
  await expectScreenOrder(getHits(page), ['Milk list', 'Custard']);
});

test('a tag narrows the results', async ({page}) => {
  await page.getByLabel('Search notes').fill('mil');
  await page.getByRole('checkbox', {name: '#baking'}).click();
  await expectScreenOrder(getHits(page), ['Custard']);
});
