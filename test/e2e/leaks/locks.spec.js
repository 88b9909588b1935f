import {openAppAtNoon} from '../support/clock';
import {
  chooseMenuItem,
  getEditor,
  openNote,
  startNote,
} from '../support/editor';
import {
  expect,
  getButton,
  getFolderCard,
  openTab,
  seedFolder,
  setForeground,
  test,
} from '../support/fixtures';
import {longPress} from '../support/gestures';
import {
  enterPasscode,
  expectNoLeak,
  findLeaks,
  openSecretNote,
  PASSCODE,
  SECRET_WORD,
  seedLockedFolder,
  seedPasscode,
  suspendAndResumeApp,
} from '../support/locks';
import {chooseAttachSource, getPictures} from '../support/media';
import {createPhoto} from '../support/photos';

/** Presses each button in turn and checks what it opened. */
async function checkButtons(page, names) {
  for (const name of names) {
    await getButton(page, name).last().click();
    await expectNoLeak(page);
  }
}

async function dismissSheet(page, title) {
  await page
    .getByRole('dialog')
    .getByRole('heading', {name: title, exact: true})
    .waitFor();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

test.beforeEach(({page}) => openAppAtNoon(page));

test('the leak check finds the word while the folder is unlocked', async ({
  page,
}) => {
  await seedLockedFolder(page);
  await openSecretNote(page);
  await page.evaluate(word => console.info(word), SECRET_WORD);
  expect(await findLeaks(page)).toEqual(
    expect.arrayContaining([
      'page',
      'frame',
      'console',
      expect.stringMatching(/^store\.editor\./),
      expect.stringMatching(/^store\.folder_notes\./),
    ]),
  );
});

test('no screen or sheet keeps the content that it showed before a lock', async ({
  page,
}) => {
  const dueAt = await page.evaluate(() => window.tuckleaf.store.app.today);
  const deletedAt = await page.evaluate(() => Date.now());
  await seedFolder(page, {name: 'Work'}, [
    {type: 'todo', title: 'Call', dueAt},
  ]);
  await seedLockedFolder(page, [
    {title: `Deleted ${SECRET_WORD}`, deleted: true, deletedAt},
  ]);
  const secretText = page.getByRole('button', {name: SECRET_WORD}).first();

  await test.step('load the content into every tab', async () => {
    await openSecretNote(page);
    await getButton(page, 'Back').click();
    await getButton(page, 'Lock now').waitFor();
    await getButton(page, 'Back').click();
    await getButton(page, /^Today/).click();
    await expect(secretText).toBeVisible();
    await openTab(page, 'Calendar');
    await expect(secretText).toBeVisible();
    await openTab(page, 'Search');
    await page.getByLabel('Search notes').fill(SECRET_WORD);
    await expect(secretText).toBeVisible();
    await openTab(page, 'Settings');
    await getButton(page, /^Trash/).click();
    await expect(secretText).toBeVisible();
  });

  await suspendAndResumeApp(page);
  await expectNoLeak(page);

  await test.step('Trash and Settings', async () => {
    await checkButtons(page, ['Unlock', 'Cancel', 'Back']);
    for (const name of [/^Appearance/, /^Credits/]) {
      await checkButtons(page, [name, 'Back']);
    }
  });

  await test.step('Search and Calendar', async () => {
    await openTab(page, 'Search');
    await page.getByLabel('Search notes').fill(SECRET_WORD.slice(0, 4));
    await checkButtons(page, ['Unlock', 'Cancel']);
    await openTab(page, 'Calendar');
    await checkButtons(page, ['Unlock', 'Cancel']);
  });

  await test.step('Today, Home and its sheets', async () => {
    await openTab(page, 'Home');
    await checkButtons(page, ['Unlock', 'Cancel', 'Back', /^Diary, /, 'Back']);
    await longPress(getFolderCard(page, 'Diary'));
    await checkButtons(page, ['Edit folder', ...PASSCODE]);
    await page.getByLabel('Name').waitFor();
    await checkButtons(page, ['Cancel', 'Quick Memo', /^Folder:/]);
    await page.getByRole('radio', {name: 'Diary'}).click();
    await checkButtons(page, ['Done']);
  });

  await test.step('a note of another folder and its sheets', async () => {
    await getFolderCard(page, 'Work').click();
    await openNote(page, 'Call');
    await checkButtons(page, ['More', 'Earlier versions']);
    await dismissSheet(page, 'Earlier versions');
    await checkButtons(page, ['Details', /^Tags/]);
  });
});

test('a lock removes an open sheet of earlier versions', async ({page}) => {
  await seedLockedFolder(page);
  await openSecretNote(page);
  await chooseMenuItem(page, 'Earlier versions');
  await page.getByText(`Earlier title ${SECRET_WORD}`).waitFor();
  await suspendAndResumeApp(page);
  await expectNoLeak(page);
});

test('both locks empty a new note, and unlocking returns to its last words', async ({
  page,
}) => {
  await seedLockedFolder(page);
  await seedPasscode(page, 'app', '9073');
  await getFolderCard(page, 'Diary').click();
  await enterPasscode(page);
  await startNote(page);
  await page.keyboard.type(`Last ${SECRET_WORD}`);
  await suspendAndResumeApp(page);
  await expectNoLeak(page);
  await enterPasscode(page, '9073');
  await page.getByText('Enter this folder’s passcode').waitFor();
  await expectNoLeak(page);
  await enterPasscode(page);
  await expect(getEditor(page)).toContainText(`Last ${SECRET_WORD}`);
});

test('a photo picker that Android reports as the background does not lock, but leaving afterwards does', async ({
  page,
}) => {
  await seedLockedFolder(page);
  await openSecretNote(page);
  const fileChooserEvent = page.waitForEvent('filechooser');
  await chooseAttachSource(page, 'Photo library');
  const fileChooser = await fileChooserEvent;
  await setForeground(page, false);
  await fileChooser.setFiles(await createPhoto(page));
  await setForeground(page, true);
  await expect(getPictures(page, 'Photo')).toBeVisible();
  await suspendAndResumeApp(page);
  await expectNoLeak(page);
});
