import {readFile} from 'node:fs/promises';
import {
  choosePassword,
  enterPassword,
  exportArchive,
  importArchive,
  openBackupScreen,
  saveExport,
} from '../support/backup';
import {
  chooseFiles,
  expect,
  getButton,
  getFolderCard,
  getHeading,
  getRow,
  openApp,
  openTab,
  seedFolder,
  test,
} from '../support/fixtures';
import {
  chooseNewPasscode,
  enterPasscode,
  expectNoLeak,
  getPasscodeInput,
  SECRET_WORD,
  seedLockedFolder,
  seedPasscode,
  suspendAndResumeApp,
} from '../support/locks';

function exportLockedFolder(page) {
  return exportArchive(page, async () => {
    await enterPasscode(page);
    await choosePassword(page);
  });
}

async function startForgotPasscode(page, zipPath) {
  await getButton(page, 'Forgot passcode?').click();
  await chooseFiles(page, getButton(page, 'Choose a backup'), zipPath);
}

test.beforeEach(({page}) => openApp(page));

test('an export without a folder’s passcode leaves it out and says so', async ({
  page,
}) => {
  await seedLockedFolder(page);

  const zipPath = await exportArchive(page, async () => {
    await getButton(page, 'Leave this folder out').click();
    await expect(
      page.getByText('left out of this backup: “Diary”'),
    ).toBeVisible();
  });

  expect(await readFile(zipPath, 'utf8')).not.toContain(SECRET_WORD);
  await expectNoLeak(page);
});

test('Forgot passcode restores a folder only with the backup’s password', async ({
  page,
}) => {
  await seedLockedFolder(page);
  const zipPath = await exportLockedFolder(page);
  expect(await readFile(zipPath, 'utf8')).not.toContain(SECRET_WORD);
  await openTab(page, 'Home');
  await getFolderCard(page, 'Diary').click();
  await startForgotPasscode(page, zipPath);
  await enterPassword(page, 'wrong horse');
  await expect(
    page.getByText('That isn’t this backup’s password.'),
  ).toBeVisible();
  await expectNoLeak(page);

  await enterPassword(page);
  await getRow(page, 'Restore this folder').click();
  await chooseNewPasscode(page, '5678');

  await expect(page.getByText('“Diary” restored')).toBeVisible();
  await expectNoLeak(page);
  await getFolderCard(page, 'Diary').click();
  await enterPasscode(page, '5678');
  await expect(page.getByText(`Title ${SECRET_WORD}`)).toBeVisible();
});

test('leaving the app abandons an import whose password was typed', async ({
  page,
}) => {
  await seedLockedFolder(page);
  await importArchive(page, await exportLockedFolder(page));
  await enterPassword(page);
  await expect(getRow(page, 'Replace')).toBeVisible();

  await suspendAndResumeApp(page);

  await expect(getRow(page, 'Replace')).toBeHidden();
  await getRow(page, 'Earlier libraries').click();
  await expect(getHeading(page, 'No earlier libraries')).toBeVisible();
});

test('Forgot passcode keeps the app’s library behind its passcode', async ({
  page,
}) => {
  await seedFolder(page, {name: 'Work'});
  const zipPath = await exportArchive(page);
  await seedFolder(page, {name: 'Private'}, [{title: SECRET_WORD}]);
  await seedPasscode(page, 'app');
  await suspendAndResumeApp(page);

  await startForgotPasscode(page, zipPath);
  await getRow(page, 'Replace').click();

  await expect(getFolderCard(page, 'Work')).toBeVisible();
  await openTab(page, 'Settings');
  await getButton(page, 'Delete all data').click();
  await getButton(page, 'Keep that library').click();
  await getButton(page, 'Delete everything').click();
  await expect(page.getByText('All data deleted')).toBeVisible();
  await openBackupScreen(page);
  await getRow(page, 'Earlier libraries').click();
  await getButton(page, 'Delete').click();
  await expect(getPasscodeInput(page)).toBeAttached();
  await expectNoLeak(page);
  await page.keyboard.press('Escape');
  await getButton(page, 'Switch back').click();
  await enterPasscode(page);
  await getButton(page, 'Switch library').click();
  await expect(getFolderCard(page, 'Private')).toContainText('1 note');
});

test('Delete all data needs a locked folder’s passcode', async ({page}) => {
  await seedLockedFolder(page);
  await openTab(page, 'Settings');

  await getButton(page, 'Delete all data').click();
  await enterPasscode(page, '1111');

  await expect(page.getByText('Wrong passcode')).toBeVisible();
  await expect(getButton(page, 'Delete everything')).toBeHidden();
});

test('a first passcode offers to replace readable backups', async ({page}) => {
  await seedFolder(page, {name: 'Work'}, [{title: SECRET_WORD}]);
  await exportArchive(page);
  await getButton(page, 'Back').click();
  await getRow(page, 'App passcode').click();
  await chooseNewPasscode(page);
  await expect(page.getByText('they stay readable')).toBeVisible();

  await getButton(page, 'Delete 1 backup file from this phone').click();
  await expect(page.getByText('Deleted.')).toBeVisible();
  const zipPath = await saveExport(page, async () => {
    await getButton(page, 'Back up now').click();
    await choosePassword(page);
  });

  expect(await readFile(zipPath, 'utf8')).not.toContain(SECRET_WORD);
  expect(
    await page.evaluate(() =>
      window.tuckleaf.store.services.sharedFiles.list(),
    ),
  ).toHaveLength(1);
});
