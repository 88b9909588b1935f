import {ACCOUNT_PASSWORD} from '../server/support/credentials.mjs';
import {expectAccessible, openSeededApp} from './support/accessibility';
import {
  choosePassword,
  enterPassword,
  importArchive,
  openBackupScreen,
  saveExport,
} from './support/backup';
import {focusBodyEnd, goBack, openNote} from './support/editor';
import {
  openCorruptFolder,
  removeRangeErrors,
  restartWithNewerSchema,
} from './support/failures';
import {
  expect,
  getButton,
  getFolderCard,
  getHeading,
  getRow,
  openTab,
  setFlag,
  test,
} from './support/fixtures';
import {longPress} from './support/gestures';
import {getNoteCell} from './support/lists';
import {
  chooseNewPasscode,
  enterPasscode,
  seedLockedFolder,
  suspendAndResumeApp,
} from './support/locks';
import {attachPhotos, drawRow, getPictures, saveSketch} from './support/media';
import {createPhoto} from './support/photos';
import {getFolderSwitch} from './support/transfer';

/** Checks the page once it shows `text`. */
async function checkScreen(page, text) {
  await page.getByText(text).filter({visible: true}).last().waitFor();
  await expectAccessible(page, text);
}

/** Presses the topmost button whose name starts with `label`, and checks the result. */
async function openAndCheck(page, label, heading = label) {
  await getRow(page, label).last().click();
  await getHeading(page, heading).last().waitFor();
  await expectAccessible(page, heading);
}

async function closeSheet(page) {
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

async function checkSheet(page, label, heading) {
  await openAndCheck(page, label, heading);
  await closeSheet(page);
}

async function checkPushedScreen(page, label) {
  await openAndCheck(page, label);
  await getButton(page, 'Back').click();
}

async function checkTabs(page, names) {
  for (const name of names) {
    await openTab(page, name);
    await page.getByRole('tab', {name, selected: true}).waitFor();
    await expectAccessible(page, name);
  }
}

/** `headingsByLabel` maps the items of a menu to the sheets that they open. */
async function checkMenuSheets(page, menuLabel, headingsByLabel) {
  for (const [label, heading] of Object.entries(headingsByLabel)) {
    await getButton(page, menuLabel).click();
    await page.getByRole('dialog').waitFor();
    await checkSheet(page, label, heading);
  }
}

async function openWorkNote(page, title) {
  await getFolderCard(page, 'Work').click();
  await openNote(page, title);
}

test.describe('axe finds nothing serious in', () => {
  test.beforeEach(({page}) => openSeededApp(page));

  test('Home and what it opens', async ({page}) => {
    await checkScreen(page, 'overdue');
    await checkPushedScreen(page, 'Today');
    await longPress(getFolderCard(page, 'Work'));
    await checkScreen(page, 'Edit folder');
    await checkPushedScreen(page, 'Reorder folders');
    await openAndCheck(page, 'New folder');
    await checkTabs(page, ['Icon', 'Font', 'Background']);
    await closeSheet(page);
    await getButton(page, 'Quick Memo').click();
    await page.getByRole('checkbox', {name: 'To-do'}).click();
    await page.getByLabel('Memo text').fill('Call the dentist tomorrow 3pm');
    await checkScreen(page, '15:00');
    await openAndCheck(page, 'Folder:', 'Choose a folder');
  });

  test('a folder', async ({page}) => {
    await getFolderCard(page, 'Empty').click();
    await checkScreen(page, 'No notes yet');
    await getButton(page, 'Back').click();
    await getFolderCard(page, 'Work').click();
    await checkTabs(page, [
      'Thumbnail view',
      'To-do view',
      'Diary view',
      'Photo view',
      'List view',
    ]);
    await checkSheet(page, 'Sort');
    await checkSheet(page, 'New note');
    await longPress(getNoteCell(page, 'Birthday'));
    await openAndCheck(page, 'Select', '1 selected');
    await checkSheet(page, 'Note style');
    await getButton(page, 'Delete').click();
    await checkScreen(page, 'Undo');
  });

  test('the editor', async ({page}) => {
    await openWorkNote(page, 'Plan');
    await focusBodyEnd(page);
    await expectAccessible(page, 'Note', {includesFrames: true});
    for (const label of ['Text colour', 'Format']) {
      await page.getByLabel(label, {exact: true}).click();
      await expectAccessible(page, label);
    }
    await checkSheet(page, 'Link', 'Add a link');
    await checkSheet(page, 'Note style');
    await checkMenuSheets(page, 'More', {
      'Word count': 'words',
      Share: 'Share',
    });
    await openAndCheck(page, 'More');
    await getButton(page, 'Find and replace').click();
    await page.getByLabel('Find', {exact: true}).fill('pens');
    await checkScreen(page, 'Replace');
  });

  test('Read-only and earlier versions', async ({page}) => {
    await openWorkNote(page, 'Plan');
    await getButton(page, 'More').click();
    await openAndCheck(page, 'Read-only', 'Plan');
    await getButton(page, 'More').click();
    await openAndCheck(page, 'Earlier versions');
    await page.getByRole('button', {name: 'Draft'}).click();
    await checkScreen(page, 'Restore');
  });

  test('a note’s details', async ({page}) => {
    await openWorkNote(page, 'First frost');
    await checkSheet(page, 'Details');
    await checkMenuSheets(page, 'Details', {
      'Date, mood and weather': 'Diary',
      'Due date': 'Due date',
      Repeat: 'Repeat',
      Alarm: 'Alarm',
      Priority: 'Priority',
      Tags: 'Tags',
    });
    await goBack(page);
    await openNote(page, 'Birthday');
    await openAndCheck(page, 'Anniversary');
  });

  test('pictures, drawing and the map', async ({page}) => {
    await openWorkNote(page, 'Plan');
    await attachPhotos(page, await createPhoto(page));
    await getPictures(page, 'Photo').click();
    await checkScreen(page, 'Photo');
    await closeSheet(page);
    await openAndCheck(page, 'Attach');
    await openAndCheck(page, 'Drawing');
    await drawRow(page, 0.5);
    await saveSketch(page);
    await checkMenuSheets(page, 'More', {
      'Delete image': 'Delete which image?',
    });
    await getButton(page, 'Attach').click();
    await openAndCheck(page, 'Map');
    await page.getByLabel('World map').click();
    await openAndCheck(page, 'Add label', 'Pin');
    await getButton(page, 'Done').click();
    await page.getByLabel('Search saved pins').fill('café');
    await checkScreen(page, 'No pins found');
  });

  test('Calendar and Search', async ({page}) => {
    await seedLockedFolder(page);
    await checkTabs(page, ['Calendar']);
    await checkSheet(page, 'January 2027', 'Go to month');
    await checkTabs(page, ['Search']);
    await page.getByLabel('Search notes').fill('pens');
    await checkScreen(page, 'not searched');
  });

  test('Settings and its pages', async ({page}) => {
    await checkTabs(page, ['Settings']);
    await checkPushedScreen(page, 'Edition');
    await checkPushedScreen(page, 'Credits');
    await checkPushedScreen(page, 'Trash');
    await openAndCheck(page, 'Appearance');
    await checkSheet(page, 'Background, font and size', 'Default style');
    await getButton(page, 'Back').click();
    await openAndCheck(page, 'Delete all data');
    await openAndCheck(page, 'Delete everything', 'A place for everything');
  });

  test('Trash', async ({page}) => {
    await longPress(getFolderCard(page, 'Work'));
    await getButton(page, 'Delete folder').click();
    await openTab(page, 'Settings');
    await openAndCheck(page, 'Trash');
    await checkSheet(page, 'Delete forever');
    await openAndCheck(page, 'Work');
  });

  test('the locks', async ({page}) => {
    await openTab(page, 'Settings');
    await getRow(page, 'App passcode').click();
    await checkScreen(page, 'Choose a four-digit passcode');
    await chooseNewPasscode(page);
    await checkScreen(page, 'Passcode set');
    await closeSheet(page);
    await checkSheet(page, 'App passcode');
    await seedLockedFolder(page);
    await openTab(page, 'Home');
    await openAndCheck(page, 'Diary');
    await checkSheet(page, 'Forgot passcode');
    await suspendAndResumeApp(page);
    await checkScreen(page, 'Enter your passcode');
  });

  test('Backup and Restore', async ({page}) => {
    await seedLockedFolder(page);
    await openBackupScreen(page);
    await checkScreen(page, 'Export archive');
    const zipPath = await saveExport(page, async () => {
      await openAndCheck(page, 'Export archive', 'Diary');
      await enterPasscode(page);
      await checkScreen(page, 'Protect this backup');
      await choosePassword(page);
      await checkScreen(page, 'Backup saved');
    });
    await importArchive(page, zipPath);
    await checkScreen(page, 'This backup has a password');
    await enterPassword(page);
    await checkScreen(page, 'Backup of');
    await getRow(page, 'Replace').click();
    await getButton(page, 'No passcode').click();
    await page.getByText('Backup restored').waitFor();
    await openBackupScreen(page);
    await checkPushedScreen(page, 'Earlier libraries');
    await openAndCheck(page, 'Wi-Fi share', 'Ready to download');
  });

  test('Transfer, Inbox and Cloud Sync', async ({page}) => {
    await setFlag(page, 'backend', 'in-memory');
    await checkPushedScreen(page, 'Inbox');
    await openWorkNote(page, 'Plan');
    await getButton(page, 'More').click();
    await getButton(page, 'Share').click();
    await openAndCheck(page, 'Transfer to user');
    await page.getByLabel('Handle').fill('robin');
    await page.getByLabel('Password').fill(ACCOUNT_PASSWORD);
    await getButton(page, 'Sign in').click();
    await page.getByLabel('Recipient’s handle').fill('robin');
    await checkScreen(page, 'Send');
    await getButton(page, 'Send').click();
    await goBack(page);
    await openTab(page, 'Settings');
    await openAndCheck(page, 'Transfer');
    await checkSheet(page, 'Delete account', 'Delete your account?');
    await getRow(page, 'Inbox').click();
    await checkScreen(page, 'From robin');
    await getButton(page, 'Back').click();
    await getButton(page, 'Back').click();
    await openAndCheck(page, 'Cloud Sync', 'Keep a copy in the cloud');
    await getRow(page, 'Connect Google').click();
    await getFolderSwitch(page, 'Work').click();
    await checkScreen(page, 'Sync now');
  });

  test('the tabs in dark mode', async ({page}) => {
    await page.emulateMedia({colorScheme: 'dark'});
    await checkTabs(page, ['Calendar', 'Search', 'Settings', 'Home']);
    await openAndCheck(page, 'Work');
  });

  test('the error screens', async ({page, consoleErrors}) => {
    await openCorruptFolder(page, 'Work');
    await checkScreen(page, 'Something went wrong');
    removeRangeErrors(consoleErrors);
    await restartWithNewerSchema(page);
    await checkScreen(page, 'Restore a backup');
  });
});
