import {openApp, openTab, seedFolder, test} from './support/fixtures';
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
  await page.getByLabel('Search notes').pressSequentially('mil');
});

test('search runs as the user types, with title matches first', async ({
  page,
}) => {
  await expectScreenOrder(getHits(page), ['Milk list', 'Custard']);
});

test('a tag narrows the results', async ({page}) => {
  await page.getByRole('checkbox', {name: '#baking'}).click();
  await expectScreenOrder(getHits(page), ['Custard']);
});
