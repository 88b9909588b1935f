import {
  chooseMenuItem,
  expectBodyHtml,
  focusBodyEnd,
  getEditor,
  getTitle,
  openSeededNote,
} from '../support/editor';
import {expect, getButton, test} from '../support/fixtures';

test('the toolbar formats a selection without taking it or the focus', async ({
  page,
}) => {
  await openSeededNote(page, {bodyHtml: '<p>word</p>'});
  await focusBodyEnd(page);
  await page.keyboard.press('ControlOrMeta+a');
  await getButton(page, 'Bold').click();
  await getButton(page, 'Text colour').click();
  await page.getByRole('radio', {name: 'Red'}).click();
  await getButton(page, 'Format').click();
  await getButton(page, 'Align centre').click();
  await page.keyboard.type('new');
  await expectBodyHtml(
    page,
    '<p style="text-align: center;"><strong><span data-color="red">new</span></strong></p>',
  );
});

test('the toolbar shows what is active at the caret', async ({page}) => {
  await openSeededNote(page, {
    bodyHtml: '<p><strong>heavy</strong></p><p>light</p>',
  });
  const boldButton = getButton(page, 'Bold');
  await getEditor(page).getByText('heavy').click();
  await expect(boldButton).toHaveAttribute('aria-pressed', 'true');
  await getEditor(page).getByText('light').click();
  await expect(boldButton).toHaveAttribute('aria-pressed', 'false');
  await getTitle(page).click();
  await expect(boldButton).toBeDisabled();
});

test('hardware shortcuts and typed prefixes format text', async ({page}) => {
  await openSeededNote(page);
  await focusBodyEnd(page);
  await page.keyboard.type('# Head\n- one\n');
  for (const key of ['Tab', 'ControlOrMeta+b', 'ControlOrMeta+u']) {
    await page.keyboard.press(key);
  }
  await page.keyboard.type('two');
  await expectBodyHtml(
    page,
    '<h1>Head</h1><ul><li><p>one</p><ul><li><p><strong><u>two</u></strong></p></li></ul></li></ul>',
  );
});

test('the caret’s line stays in view when the keyboard and a panel open', async ({
  page,
}) => {
  await openSeededNote(page, {
    bodyHtml: `${'<p>line</p>'.repeat(40)}<p>last</p>`,
  });
  await focusBodyEnd(page);
  await page.setViewportSize({width: 390, height: 500});
  await getButton(page, 'Format').click();
  await expect(getEditor(page).getByText('last')).toBeInViewport({ratio: 1});
});

test('a link is validated, added and removed', async ({page}) => {
  await openSeededNote(page);
  await focusBodyEnd(page);
  await page.keyboard.press('ControlOrMeta+k');
  await page.getByLabel('Address').fill('not an address');
  await getButton(page, 'Save link').click();
  await expect(page.getByRole('alert')).toContainText('Enter a web address');
  await page.getByLabel('Address').fill('example.com');
  await page.getByLabel('Text to show').fill('the site');
  await getButton(page, 'Save link').click();
  await expectBodyHtml(
    page,
    '<p><a href="https://example.com">the site</a></p>',
  );

  await getEditor(page).getByText('the site').click();
  await getButton(page, 'Remove link').click();
  await expectBodyHtml(page, '<p>the site</p>');
});

test('a table is inserted, filled and resized', async ({page}) => {
  await openSeededNote(page);
  await getButton(page, 'Format').click();
  await getButton(page, 'Table').click();
  await getButton(page, 'Delete column').click();
  await getButton(page, 'Add row').click();
  await expect(getEditor(page).getByRole('row')).toHaveCount(4);
  await page.keyboard.type('Day');
  await page.keyboard.press('Tab');
  await page.keyboard.type('Cost');
  await expect(getEditor(page).locator('th')).toHaveText(['Day', 'Cost']);
});

test('Find scrolls to a match, and Replace all changes every one', async ({
  page,
}) => {
  const filler = '<p>line</p>'.repeat(60);
  await openSeededNote(page, {
    bodyHtml: `<p>Tea first</p>${filler}<p>tea last</p>`,
  });
  await chooseMenuItem(page, 'Find and replace');
  await expect(page.getByRole('textbox', {name: 'Find'})).toBeFocused();
  await page.keyboard.type('tea\n');
  await expect(page.getByText('2 of 2')).toBeVisible();
  await expect(getEditor(page).getByText('last')).toBeInViewport();

  await page.getByLabel('Replace with').fill('jam');
  await getButton(page, 'Replace all').click();
  await expectBodyHtml(page, `<p>jam first</p>${filler}<p>jam last</p>`);
});
