import AxeBuilder from '@axe-core/playwright';
import {
  expect,
  getButton,
  getFolderCard,
  getRow,
  killDevice,
  openApp,
  openSettingsRow,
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
  seedPasscode,
  suspendAndResumeApp,
} from './support/locks';

const getAppLock = page => page.getByText('Enter your passcode');
const getPasscodeRow = page => getRow(page, 'App passcode');

async function openProtectedApp(page) {
  await openApp(page);
  await seedFolder(page, {name: 'Work'}, [{title: SECRET_WORD}]);
  await seedPasscode(page, 'app');
}

async function choosePasscodeOption(page, name) {
  await openSettingsRow(page, 'App passcode');
  await getButton(page, name).click();
}

test('a passcode set in Settings locks the next launch', async ({page}) => {
  await openApp(page);
  await openSettingsRow(page, 'App passcode');
  await chooseNewPasscode(page);
  await expect(page.getByText(/forgotten passcode/)).toBeVisible();
  await openApp(page);
  await expect(getAppLock(page)).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
  await enterPasscode(page);
  await expect(page.getByRole('tab', {name: 'Home'})).toBeVisible();
});

test('two different entries set no passcode', async ({page}) => {
  await openApp(page);
  await openSettingsRow(page, 'App passcode');
  await enterPasscode(page, '12344321');
  await expect(
    page.getByText('Those didn’t match. Start again.'),
  ).toBeVisible();
  await getButton(page, 'Cancel').click();
  await expect(getPasscodeRow(page)).toContainText('Off');
});

test('changing the passcode asks for the current one', async ({page}) => {
  await openProtectedApp(page);
  await choosePasscodeOption(page, 'Change passcode');
  await enterPasscode(page);
  await chooseNewPasscode(page, '9073');
  await expect(page.getByText('Passcode changed')).toBeVisible();
  await choosePasscodeOption(page, 'Lock now');
  await enterPasscode(page, '9073');
  await expect(getPasscodeRow(page)).toBeVisible();
});

test('leaving the app abandons a change that was authorized', async ({
  page,
}) => {
  await openProtectedApp(page);
  await choosePasscodeOption(page, 'Change passcode');
  await enterPasscode(page);
  await page.getByText('Choose a new passcode').waitFor();
  await suspendAndResumeApp(page);
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('removing the passcode needs the correct one', async ({page}) => {
  await openProtectedApp(page);
  await choosePasscodeOption(page, 'Remove passcode');
  await enterPasscode(page, '1111');
  await expect(page.getByText(/^Wrong passcode/)).toBeVisible();
  await enterPasscode(page);
  await expect(getPasscodeRow(page)).toContainText('Off');
});

test('the wait survives kills and a change of clock', async ({
  launchDevice,
}) => {
  let page = await launchDevice();
  await seedPasscode(page, 'app');
  await suspendAndResumeApp(page);
  await enterPasscode(page, '1111'.repeat(4));
  await page.getByText('Wrong passcode. 1 try before a wait.').waitFor();
  await killDevice(page);

  page = await launchDevice();
  await enterPasscode(page, '1111');
  await page.getByText(/^Too many tries/).waitFor();
  await killDevice(page);

  page = await launchDevice();
  await page.clock.install({time: Date.now() + 86400000});
  await openApp(page);
  await expect(page.getByText(/Try again in 0:\d\d/)).toBeVisible();
  await expect(getButton(page, '1')).toBeDisabled();
  await page.clock.fastForward(30000);
  await enterPasscode(page);
  await expect(getAppLock(page)).toBeHidden();
});

test('the Lock screen takes a Quick Memo and shows nothing else', async ({
  page,
}) => {
  await openProtectedApp(page);
  await suspendAndResumeApp(page);
  await getButton(page, 'Quick Memo').click();
  await page.getByLabel('Memo text').fill('Buy stamps');
  await expect(page.getByRole('button', {name: /^Folder:|editor/})).toHaveCount(
    0,
  );
  await getButton(page, 'Done').click();
  await expectNoLeak(page, 'buy stamps');
  await enterPasscode(page);
  await getFolderCard(page, 'Quick Memos').click();
  await expect(page.getByText('Buy stamps')).toBeVisible();
});

test('a lock closes an open Quick Memo and keeps its text', async ({page}) => {
  await openProtectedApp(page);
  await getButton(page, 'Quick Memo').click();
  await page.getByLabel('Memo text').fill('Pay rent');
  await suspendAndResumeApp(page);
  await expectNoLeak(page, 'pay rent');
  await enterPasscode(page);
  await getFolderCard(page, 'Quick Memos').click();
  await expect(page.getByText('Pay rent')).toBeVisible();
});

test('a capture link shows no existing note and leaves the app locked', async ({
  page,
}) => {
  await openProtectedApp(page);
  await openApp(page, '/?link=tuckleaf://todo?text=Call');
  await expect(page.getByLabel('Memo text')).toHaveValue('Call');
  await expectNoLeak(page);
  await getButton(page, 'Done').click();
  await expect(page.getByLabel('Passcode, 0 of 4 digits')).toBeFocused();
});

test('Face ID unlocks on return until a face is added', async ({page}) => {
  const faceIdSwitch = page.getByRole('switch', {name: 'Unlock with Face ID'});
  await openProtectedApp(page);
  await openTab(page, 'Settings');
  await faceIdSwitch.click();
  await enterPasscode(page);
  await expect(faceIdSwitch).toBeChecked();
  await suspendAndResumeApp(page);
  await expect(faceIdSwitch).toBeChecked();

  await setFlag(page, 'biometricEnrollment', '2');
  await suspendAndResumeApp(page);
  await expect(page.getByText(/is now off/)).toBeVisible();
  await enterPasscode(page);
  await expect(faceIdSwitch).not.toBeChecked();
});

test('the Lock screen fits small and landscape windows', async ({page}) => {
  await openProtectedApp(page);
  await suspendAndResumeApp(page);
  for (const size of [
    {width: 320, height: 568},
    {width: 844, height: 390},
  ]) {
    await page.setViewportSize(size);
    for (const name of [
      '1',
      'Delete digit',
      'Forgot passcode?',
      'Quick Memo',
    ]) {
      await expect(getButton(page, name)).toBeInViewport({ratio: 1});
    }
  }
});

test('the Lock screen has no accessibility violations', async ({page}) => {
  await openProtectedApp(page);
  await suspendAndResumeApp(page);
  await enterPasscode(page, '1111');
  await page.getByText(/^Wrong passcode/).waitFor();
  const {violations} = await new AxeBuilder({page})
    .withTags(['wcag2a', 'wcag2aa'])
    .analyze();
  expect(violations).toEqual([]);
});
