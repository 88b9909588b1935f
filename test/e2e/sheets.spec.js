import {expect, getButton, test} from './support/fixtures';
import {openSeededFolder} from './support/lists';

test('an open sheet stays on screen when the phone rotates', async ({page}) => {
  await openSeededFolder(page, {});
  await getButton(page, 'More').click();
  await expect(getButton(page, 'Delete folder')).toBeInViewport();
  await page.setViewportSize({width: 844, height: 390});

  await expect(getButton(page, 'Delete folder')).toBeInViewport({ratio: 1});
});
