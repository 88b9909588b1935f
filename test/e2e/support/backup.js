import {expect, getButton, openTab, test} from './fixtures';

export const PASSWORD = 'correct horse';

/** A row's name is its label followed by its description or value. */
export function getRow(page, label) {
  return page.getByRole('button', {name: new RegExp(`^${label}`)});
}

export function getHeading(page, name) {
  return page.getByRole('heading', {name});
}

export async function openBackupScreen(page) {
  await openTab(page, 'Settings');
  await getRow(page, 'Backup and Restore').click();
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

export async function chooseFiles(page, button, files) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button.click(),
  ]);
  await fileChooser.setFiles(files);
}

export function importArchive(page, files) {
  return chooseFiles(page, getRow(page, 'Import'), files);
}
