import {
  chooseMenuItem,
  goBack,
  openNote,
  openSeededNote,
} from '../support/editor';
import {expect, getButton, test} from '../support/fixtures';

const getReader = page => page.getByRole('article');

/** Returns a function that reads the URLs that the app has asked to open. */
async function interceptLinks(page) {
  await page.evaluate(() => {
    window.open = () => null;
  });
  return () =>
    page.evaluate(() => window.tuckleaf.store.services.links.openedUrls);
}

test('acceptance 8: a phone number in a read-only note opens the dialer', async ({
  page,
}) => {
  await openSeededNote(page, {bodyHtml: '<p>Call +1 202 555 0143 today</p>'});
  const getOpenedUrls = await interceptLinks(page);
  await chooseMenuItem(page, 'Read-only');
  await page.getByRole('link', {name: '+1 202 555 0143'}).click();
  expect(await getOpenedUrls()).toEqual(['tel:+12025550143']);
});

test('addresses and phone numbers are links, and dates and punctuation are not', async ({
  page,
}) => {
  await openSeededNote(page, {
    readOnly: true,
    bodyHtml:
      '<p>(202) 555-0143, 555-123-4567; then 14.03.2027, 2027-03-14, 1234.5678</p>' +
      '<p>See https://example.com/a, then https://example.com/B_(c). Mail me+x@example.com.</p>',
  });
  const getOpenedUrls = await interceptLinks(page);
  const links = getReader(page).getByRole('link');
  await expect(links).toHaveCount(5);
  for (const link of await links.all()) {
    await link.click();
  }
  expect(await getOpenedUrls()).toEqual([
    'tel:2025550143',
    'tel:5551234567',
    'https://example.com/a',
    'https://example.com/B_(c)',
    'mailto:me+x@example.com',
  ]);
});

test('Read-only and a tick made there are remembered', async ({page}) => {
  await openSeededNote(page, {
    bodyHtml:
      '<ul data-type="taskList"><li data-checked="false"><p>milk</p></li><li data-checked="false"><p>eggs</p></li></ul>',
  });
  await chooseMenuItem(page, 'Read-only');
  const checkbox = getReader(page).getByRole('checkbox', {name: 'eggs'});
  await checkbox.click();
  await expect(checkbox).toBeChecked();
  await goBack(page);

  await openNote(page, 'Plan');
  await expect(getButton(page, 'Edit')).toBeVisible();
  await expect(checkbox).toBeChecked();
});

test('a table is drawn as a grid', async ({page}) => {
  const buildRow = (...texts) =>
    `<tr>${texts.map(text => `<td><p>${text}</p></td>`).join('')}</tr>`;
  await openSeededNote(page, {
    readOnly: true,
    bodyHtml: `<table><tbody>${buildRow('Item', 'Cost')}${buildRow('A long tram ride', '40')}</tbody></table>`,
  });
  await getReader(page).waitFor();
  const [item, cost, amount] = await Promise.all(
    ['Item', 'Cost', '40'].map(text =>
      getReader(page).getByText(text).boundingBox(),
    ),
  );
  expect(cost.y).toBe(item.y);
  expect(amount.x).toBe(cost.x);
});

test('Copy all copies the title and the text', async ({page, context}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openSeededNote(page, {
    readOnly: true,
    bodyHtml: '<p>a &lt;b&gt;</p><p>c</p>',
  });
  await chooseMenuItem(page, 'Copy all');
  await expect(page.getByRole('status')).toHaveText('Copied');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    'Plan\na <b>\nc',
  );
});
