import {buildPinnedNote} from '../../support/records';
import {openSeededNote} from '../support/editor';
import {expect, test} from '../support/fixtures';
import {
  enterPasscode,
  expectNoLeak,
  suspendAndResumeApp,
  SECRET_WORD,
  seedLockedFolder,
} from '../support/locks';
import {chooseAttachSource} from '../support/media';

test.beforeEach(async ({page}) => {
  await openSeededNote(page);
  await seedLockedFolder(page, [
    buildPinnedNote('Trip', `Hotel ${SECRET_WORD}`),
  ]);
  await chooseAttachSource(page, 'Map');
  await page.getByLabel('Search saved pins').fill('hotel');
});

test('pin search does not see into a locked folder', async ({page}) => {
  await expect(page.getByText('No pins found')).toBeVisible();
  await expectNoLeak(page);
});

test('the pins of an unlocked folder are gone once it locks again', async ({
  page,
}) => {
  await page.getByRole('button', {name: 'Unlock'}).click();
  await enterPasscode(page);
  await expect(page.getByRole('button', {name: SECRET_WORD})).toBeVisible();
  await suspendAndResumeApp(page);
  await expectNoLeak(page);
});
