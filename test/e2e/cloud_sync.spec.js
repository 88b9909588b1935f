import {openStandInAccount} from '../server/support/stand_in_account.mjs';
import {focusBodyEnd, openNote} from './support/editor';
import {
  expect,
  getButton,
  getFolderCard,
  getHeading,
  openSettingsRow,
  openTab,
  seedFolder,
  setFlag,
  test,
} from './support/fixtures';
import {connectTarget, getFolderSwitch, openSignedIn} from './support/transfer';

async function syncNow(page, expectedResult) {
  await getButton(page, 'Sync now').click();
  await expect(page.getByText(/notes? waiting/)).toBeHidden();
  await expect(page.getByText(expectedResult, {exact: true})).toBeVisible();
}

/** Connects `target` and picks a folder of one note; returns the stand-in. */
async function setUpSync(page, target, label) {
  const handle = await openSignedIn(page);
  await seedFolder(page, {name: 'Work'}, [
    {title: 'Trip', bodyHtml: '<p>Pack the tent</p>'},
  ]);
  await openSettingsRow(page, 'Cloud Sync');
  await connectTarget(page, label, handle);
  await getFolderSwitch(page, 'Work').click();
  return openStandInAccount(new URL(page.url()).origin, target, handle);
}

async function appendToNote(page, text) {
  await openTab(page, 'Home');
  await getFolderCard(page, 'Work').click();
  await openNote(page, 'Trip');
  await focusBodyEnd(page);
  await page.keyboard.type(text);
  await getButton(page, 'Back').click();
  await openTab(page, 'Settings');
  await expect(page.getByText('1 note waiting')).toBeVisible();
}

function listSyncLinks(page) {
  return page.evaluate(() =>
    window.tuckleaf.store.db.query(
      'SELECT target, state, remoteId FROM sync_links',
    ),
  );
}

for (const [target, label] of [
  ['google', 'Google Docs'],
  ['evernote', 'Evernote'],
]) {
  test(`acceptance 10: Sync now shows an edit in ${label}`, async ({page}) => {
    const remote = await setUpSync(page, target, label);
    await syncNow(page, '1 note synced');
    await appendToNote(page, ' and stove');
    await syncNow(page, '1 note synced');

    const [{id: remoteId}] = await remote.listDocuments();
    expect(await listSyncLinks(page)).toEqual([
      {target, state: 'synced', remoteId},
    ]);
    await page.goto(remote.accountUrl);
    await expect(
      page.frameLocator('iframe').getByText('Pack the tent and stove'),
    ).toBeVisible();
  });
}

test('a conflict is explained, and both texts survive', async ({page}) => {
  const remote = await setUpSync(page, 'google', 'Google Docs');
  await syncNow(page, '1 note synced');
  const remotePage = await page.context().newPage();
  await remotePage.goto(remote.accountUrl);
  await remotePage.getByLabel('Source').fill('<p>Book a hotel</p>');
  await getButton(remotePage, 'Save').click();

  await appendToNote(page, ' and stove');
  await syncNow(page, '1 note synced · 1 conflict');
  await expect(page.getByText('Also changed in Google Docs')).toBeVisible();
  expect(await remote.listDocuments()).toMatchObject([
    {title: 'Trip', content: expect.stringContaining('tent and stove')},
    {title: 'Trip (conflict)', content: '<p>Book a hotel</p>'},
  ]);
});

test('an offline sync says "No connection" and can be cancelled', async ({
  page,
}) => {
  await setUpSync(page, 'evernote', 'Evernote');
  await setFlag(page, 'backendFault', 'network-error');
  await getButton(page, 'Sync now').click();
  await expect(page.getByRole('alert')).toHaveText('No connection');
  await getButton(page, 'Back').click();
  await getButton(page, /^Transfer.*1 queued/).click();
  await getButton(page, 'Cancel: Sync with Evernote').click();
  await expect(getHeading(page, 'Queued')).toBeHidden();
});
