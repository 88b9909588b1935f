import {expect, openApp, openTab, test} from './support/fixtures';

test('"Fix screen transitions" holds the orientation until it is switched off', async ({
  page,
}) => {
  const isLocked = () =>
    page.evaluate(() => window.tuckleaf.store.services.orientation.isLocked);
  const toggle = page.getByRole('switch', {name: 'Fix screen transitions'});
  await openApp(page);
  await openTab(page, 'Settings');

  await toggle.click();
  await expect.poll(isLocked).toBe(true);
  await toggle.click();
  await expect.poll(isLocked).toBe(false);
});
