import {expect, getButton, getHeading, openApp, test} from './support/fixtures';
import {startTouch} from './support/gestures';
import {openSeededFolder} from './support/lists';

test('an open sheet stays on screen when the phone rotates', async ({page}) => {
  await openSeededFolder(page, {});
  await getButton(page, 'More').click();
  await expect(getButton(page, 'Delete folder')).toBeInViewport();
  await page.setViewportSize({width: 844, height: 390});

  await expect(getButton(page, 'Delete folder')).toBeInViewport({ratio: 1});
});

async function swipeTitleDown(page, name) {
  const touch = await startTouch(getHeading(page, name));
  await touch.moveBy(0, 80);
  await touch.release();
}

test('swiping the title down closes a sheet', async ({page}) => {
  await openApp(page);
  await getButton(page, 'New folder').click();
  await swipeTitleDown(page, 'New folder');

  await expect(page.getByRole('dialog')).toBeHidden();
});

test('swiping down asks before it discards typed text', async ({page}) => {
  await openApp(page);
  await getButton(page, 'New folder').click();
  await page.getByRole('textbox', {name: 'Name'}).fill('Garden');
  await swipeTitleDown(page, 'New folder');

  await expect(getButton(page, 'Keep editing')).toBeVisible();
});
