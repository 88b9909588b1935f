import {chooseMenuItem} from './support/editor';
import {
  expect,
  getButton,
  getFolderCard,
  getRow,
  openApp,
  openTab,
  seedFolder,
  setFlag,
  test,
} from './support/fixtures';
import {
  chooseNewPasscode,
  enterPasscode,
  expectNoLeak,
  SECRET_WORD,
  seedLockedFolder,
  seedPasscode,
  suspendAndResumeApp,
} from './support/locks';

const getSecretNote = page => page.getByText(`Title ${SECRET_WORD}`);
const getFolderLock = page => page.getByText('Enter this folder’s passcode');

async function openUnlockedFolder(page) {
  await seedLockedFolder(page);
  await getFolderCard(page, 'Diary').click();
  await enterPasscode(page);
  await getSecretNote(page).waitFor();
}

test.beforeEach(({page}) => openApp(page));

test('acceptance 5: a wrong code is denied and the right one shows the notes', async ({
  page,
}) => {
  await seedLockedFolder(page);
  await getFolderCard(page, 'Diary').click();
  await enterPasscode(page, '1111');
  await expect(
    page.getByText('Wrong passcode. 4 tries before a wait.'),
  ).toBeVisible();
  await expectNoLeak(page);
  await enterPasscode(page, '1234');
  await expect(getSecretNote(page)).toBeVisible();
});

test('acceptance 6: search finds only the matching note outside locked folders', async ({
  page,
}) => {
  await seedFolder(page, {name: 'Home'}, [
    {title: 'Milk list'},
    {title: 'Trip'},
  ]);
  await seedLockedFolder(page, [{title: 'Milk allergy'}]);
  await openTab(page, 'Search');
  await page.getByLabel('Search notes').fill('milk');
  await expect(
    page.getByText('1 locked folder was not searched'),
  ).toBeVisible();
  await expect(page.getByRole('button', {name: /Milk|Trip/})).toHaveText([
    /^Milk list/,
  ]);
});

test('hits from a folder unlocked in Search are gone after leaving the app', async ({
  page,
}) => {
  await seedLockedFolder(page);
  await openTab(page, 'Search');
  await page.getByLabel('Search notes').fill(SECRET_WORD);
  await getButton(page, 'Unlock').click();
  await enterPasscode(page);
  await expect(getSecretNote(page)).toBeVisible();
  await suspendAndResumeApp(page);
  await expectNoLeak(page);
});

test('cancelling the unlock and going back twice leaves the folder locked', async ({
  page,
}) => {
  await seedLockedFolder(page);
  await getFolderCard(page, 'Diary').click();
  await enterPasscode(page, '123');
  await getButton(page, 'Back').click();
  await page.keyboard.press('Escape');
  await getFolderCard(page, 'Diary').click();
  await enterPasscode(page, '4');
  await expect(page.getByLabel('Passcode, 1 of 4 digits')).toBeFocused();
  await expectNoLeak(page);
});

test('leaving the app discards a partly typed passcode', async ({page}) => {
  await seedLockedFolder(page);
  await getFolderCard(page, 'Diary').click();
  await enterPasscode(page, '123');
  await suspendAndResumeApp(page);
  await expect(page.getByLabel('Passcode, 0 of 4 digits')).toBeFocused();
});

test('the Folder Lock screen fits a small window', async ({page}) => {
  await page.setViewportSize({width: 320, height: 568});
  await seedLockedFolder(page);
  await getFolderCard(page, 'Diary').click();
  await expect(getButton(page, 'Forgot passcode?')).toBeInViewport({ratio: 1});
});

test('hardware keys and the keypad edit the same passcode', async ({page}) => {
  await seedLockedFolder(page);
  await getFolderCard(page, 'Diary').click();
  await expect(page.getByLabel('Passcode, 0 of 4 digits')).toBeFocused();
  await page.keyboard.type('1x9');
  await getButton(page, 'Delete digit').click();
  await enterPasscode(page, '28');
  await page.keyboard.press('Backspace');
  await page.keyboard.type('34');
  await expect(getSecretNote(page)).toBeVisible();
});

test('a passcode set inside a folder leaves it open until Lock now', async ({
  page,
}) => {
  await seedFolder(page, {name: 'Diary'}, [{title: `Title ${SECRET_WORD}`}]);
  await getFolderCard(page, 'Diary').click();
  await chooseMenuItem(page, 'Set passcode');
  await chooseNewPasscode(page);
  await getButton(page, 'Not now').click();
  await expect(getSecretNote(page)).toBeVisible();
  await getButton(page, 'Lock now').click();
  await expect(getFolderLock(page)).toBeVisible();
  await expectNoLeak(page);
});

test('Lock now on Home locks the unlocked folders', async ({page}) => {
  await openUnlockedFolder(page);
  await getButton(page, 'Back').click();
  await getButton(page, 'Lock now').click();
  await expect(getFolderCard(page, 'Diary')).toHaveAccessibleName(/locked/);
  await expect(getButton(page, 'Lock now')).toBeHidden();
});

test('a new folder can be given a passcode in its form', async ({page}) => {
  await getButton(page, 'New folder').first().click();
  await page.getByLabel('Name').fill('Diary');
  await getButton(page, 'Passcode, Off').click();
  await chooseNewPasscode(page);
  await expect(getButton(page, 'Passcode, On')).toBeVisible();
  await getButton(page, 'Save').click();
  await getButton(page, 'Not now').click();
  await getFolderCard(page, 'Diary').click();
  await enterPasscode(page);
  await expect(getButton(page, 'Lock now')).toBeVisible();
});

test('editing an unlocked folder asks for its passcode', async ({page}) => {
  await openUnlockedFolder(page);
  await chooseMenuItem(page, 'Edit folder');
  await getButton(page, 'Cancel').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await chooseMenuItem(page, 'Edit folder');
  await enterPasscode(page);
  await expect(page.getByLabel('Name')).toHaveValue('Diary');
});

test('a deleted folder hides its notes in Trash and comes back locked', async ({
  page,
}) => {
  await openUnlockedFolder(page);
  await chooseMenuItem(page, 'Delete folder');
  await enterPasscode(page);
  await openTab(page, 'Settings');
  await getRow(page, 'Trash').click();
  await expect(page.getByText('1 locked folder was left out')).toBeVisible();
  await expectNoLeak(page);
  await getRow(page, 'Restore').click();
  await openTab(page, 'Home');
  await getFolderCard(page, 'Diary').click();
  await expect(getFolderLock(page)).toBeVisible();
});

test('Face ID does not undo Lock now, but its key unlocks', async ({page}) => {
  await openUnlockedFolder(page);
  await chooseMenuItem(page, 'Passcode');
  await page.getByRole('switch', {name: 'Unlock with Face ID'}).click();
  await enterPasscode(page);
  await expect(page.getByRole('switch', {checked: true})).toBeVisible();
  await page.keyboard.press('Escape');
  await getButton(page, 'Lock now').click();
  await expectNoLeak(page);
  await getButton(page, 'Unlock with Face ID').click();
  await expect(getSecretNote(page)).toBeVisible();
});

test('Lite refuses a sixth folder passcode', async ({page}) => {
  await setFlag(page, 'edition', 'lite');
  await openApp(page);
  await seedFolder(page, {name: 'Sixth'});
  for (const name of 'ABCDE') {
    await seedPasscode(page, (await seedFolder(page, {name})).folderId);
  }
  await getFolderCard(page, 'Sixth').click();
  await chooseMenuItem(page, 'Set passcode');
  await expect(page.getByText('That needs Tuckleaf Full')).toBeVisible();
});
