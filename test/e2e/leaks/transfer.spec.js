import {openStandInAccount} from '../../server/support/stand_in_account.mjs';
import {
  expect,
  getButton,
  openSettingsRow,
  setFlag,
  test,
} from '../support/fixtures';
import {
  enterPasscode,
  expectNoLeak,
  openSecretNote,
  SECRET_WORD,
  seedLockedFolder,
  suspendAndResumeApp,
} from '../support/locks';
import {
  connectTarget,
  getFolderSwitch,
  openSignedIn,
  transferOpenNote,
} from '../support/transfer';

test('the queue stops naming a note when its folder locks', async ({page}) => {
  await openSignedIn(page);
  await seedLockedFolder(page);
  await openSecretNote(page);
  await setFlag(page, 'backendFault', 'network-error');
  await transferOpenNote(page, 'someone');
  await getButton(page, 'Back').click();
  await openSettingsRow(page, 'Transfer');
  await expect(page.getByText(`${SECRET_WORD}” to someone`)).toBeVisible();

  await suspendAndResumeApp(page);
  await expect(page.getByText('A note to someone')).toBeVisible();
  await expectNoLeak(page);
});

test('sync results stop naming a note when its folder locks', async ({
  page,
  baseURL,
}) => {
  const handle = await openSignedIn(page);
  await seedLockedFolder(page);
  await openSettingsRow(page, 'Cloud Sync');
  await connectTarget(page, 'Evernote', handle);
  await getFolderSwitch(page, 'Diary').click();
  await enterPasscode(page);
  await openStandInAccount(baseURL, 'evernote', handle).setFault({
    kind: 'storage_full',
  });
  await getButton(page, 'Sync now').click();
  await expect(page.getByText(`Title ${SECRET_WORD}`)).toBeVisible();

  await suspendAndResumeApp(page);
  await expect(page.getByText('1 locked folder was left out')).toBeVisible();
  await expectNoLeak(page);
});
