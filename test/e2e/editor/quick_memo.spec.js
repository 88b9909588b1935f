import {chooseMenuItem, expectBodyHtml} from '../support/editor';
import {
  expect,
  getButton,
  getHeading,
  openApp,
  test,
} from '../support/fixtures';

test.beforeEach(async ({page}) => {
  await openApp(page);
  await getButton(page, 'Quick Memo').click();
});

test('Open in editor continues the memo', async ({page}) => {
  await page.keyboard.type('Pay rent');
  await getButton(page, 'Open in editor').click();
  await expectBodyHtml(page, '<p>Pay rent</p>');
});

test('an empty memo offers Move before Quick Memos exists', async ({page}) => {
  await getButton(page, 'Open in editor').click();
  await chooseMenuItem(page, 'Move');
  await expect(getHeading(page, 'Move to')).toBeVisible();
});
