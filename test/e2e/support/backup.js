import {
  chooseFiles,
  expect,
  getButton,
  getHeading,
  getRow,
  openSettingsRow,
  test,
} from './fixtures';

export const PASSWORD = 'correct horse';

export async function openBackupScreen(page) {
  await openSettingsRow(page, 'Backup and Restore');
}

export async function enterPassword(page, password = PASSWORD) {
  await page.getByLabel('Backup password').fill(password);
  await getButton(page, 'Continue').click();
}

export async function choosePassword(page) {
  await expect(page.getByLabel('Backup password')).toBeFocused();
  await page.getByLabel('Repeat password').fill(PASSWORD);
  await enterPassword(page);
}

/** Runs `startExport`, closes the result sheet and returns the zip's path. */
export async function saveExport(page, startExport) {
  const [download] = await Promise.all([
    page.waitForEvent('download', {timeout: 60000}),
    startExport(),
  ]);
  const zipPath = test.info().outputPath(download.suggestedFilename());
  await download.saveAs(zipPath);
  await getButton(page, 'Done').click();
  await expect(getHeading(page, 'Backup saved')).toBeHidden();
  return zipPath;
}

/** `answerPrompts` gives the passcodes and the password, if any are asked. */
export async function exportArchive(page, answerPrompts) {
  await openBackupScreen(page);
  return saveExport(page, async () => {
    await getRow(page, 'Export archive').click();
    await answerPrompts?.();
  });
}

export function importArchive(page, files) {
  return chooseFiles(page, getRow(page, 'Import'), files);
}
