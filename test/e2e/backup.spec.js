import {exportArchive, importArchive, openBackupScreen} from './support/backup';
import {openAppAtNoon} from './support/clock';
import {restartWithNewerSchema} from './support/failures';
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
  setFlag,
  setForeground,
  test,
} from './support/fixtures';

test.beforeEach(async ({page}) => {
  await openAppAtNoon(page);
  await seedFolder(page, {name: 'Work'}, [
    {title: 'Minutes', bodyHtml: '<p>Order more chairs</p>'},
    {title: 'Send invoice', type: 'todo'},
  ]);
});

test('acceptance 12: export, delete all data and Replace bring everything back', async ({
  page,
}) => {
  await seedFolder(page, {name: 'Travel'}, [{title: 'Lisbon'}]);
  const zipPath = await exportArchive(page);
  await getButton(page, 'Back').click();
  await expect(getRow(page, 'Backup and Restore')).toContainText('Today');
  await getButton(page, 'Delete all data').click();
  await getButton(page, 'Delete everything').click();
  await expect(page.getByText('All data deleted')).toBeVisible();
  await expect(getFolderCard(page, 'Work')).toBeHidden();

  await openBackupScreen(page);
  await importArchive(page, zipPath);
  await expect(page.getByText('2 folders · 3 notes')).toBeVisible();
  await getRow(page, 'Replace').click();

  await expect(getFolderCard(page, 'Travel')).toContainText('1 note');
  await openApp(page);
  await getFolderCard(page, 'Work').click();
  await expect(page.getByText('Order more chairs')).toBeVisible();
  await expect(page.getByText('Send invoice')).toBeVisible();
});

test('Wi-Fi share’s download merges into another phone', async ({
  page,
  context,
}) => {
  await openBackupScreen(page);
  await getRow(page, 'Wi-Fi share').click();
  const address = await page.getByText(/^http:/).textContent();
  const otherPage = await context.newPage();
  await otherPage.goto(address);
  const [download] = await Promise.all([
    otherPage.waitForEvent('download'),
    otherPage.getByRole('link', {name: 'Download'}).click(),
  ]);
  await expect(page.getByText('Downloaded')).toBeVisible();

  await openApp(otherPage, '/?device=other');
  await seedFolder(otherPage, {name: 'Garden'});
  await openBackupScreen(otherPage);
  await importArchive(otherPage, await download.path());
  await getRow(otherPage, 'Merge').click();

  await expect(
    otherPage.getByText('2 notes added, 0 notes updated.'),
  ).toBeVisible();
  await getButton(otherPage, 'OK').click();
  await openTab(otherPage, 'Home');
  await expect(getFolderCard(otherPage, 'Work')).toContainText('2 notes');
  await expect(getFolderCard(otherPage, 'Garden')).toBeVisible();
});

test('Wi-Fi share stops when the app leaves the foreground', async ({page}) => {
  await openBackupScreen(page);
  await getRow(page, 'Wi-Fi share').click();
  const address = await page.getByText(/^http:/).textContent();

  await setForeground(page, false);

  await expect(getHeading(page, 'Not sharing')).toBeVisible();
  await expect(fetch(address)).rejects.toThrow('fetch failed');
});

test('a file that is not a zip is refused by name', async ({page}) => {
  await openBackupScreen(page);

  await importArchive(page, {
    name: 'list.txt',
    mimeType: 'text/plain',
    buffer: Buffer.from('Milk'),
  });

  await expect(page.getByText('“list.txt” isn’t a zip file.')).toBeVisible();
});

test('a library that does not open can be replaced by a backup', async ({
  page,
}) => {
  const zipPath = await exportArchive(page);
  await restartWithNewerSchema(page);

  await chooseFiles(page, getButton(page, 'Restore a backup'), zipPath);
  await getRow(page, 'Replace').click();

  await expect(getFolderCard(page, 'Work')).toContainText('2 notes');
  await openBackupScreen(page);
  await getRow(page, 'Earlier libraries').click();
  await expect(
    page.getByText('It is kept in case an update can.'),
  ).toBeVisible();
});

test('Get Full lifts Lite’s limits', async ({page}) => {
  await setFlag(page, 'edition', 'lite');
  await openApp(page);
  await openTab(page, 'Settings');
  await getRow(page, 'Edition').click();
  await getButton(page, 'Restore purchase').click();
  await expect(page.getByText('Full is a separate app.')).toBeVisible();

  await getButton(page, 'Get Full').click();

  await expect(getHeading(page, 'Tuckleaf Full')).toBeVisible();
});
