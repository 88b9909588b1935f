import {
  chooseMenuItem,
  focusBodyEnd,
  getEditor,
  openSeededNote,
} from '../support/editor';
import {expect, getHeading, openApp, test} from '../support/fixtures';
import {
  enterPasscode,
  expectNoLeak,
  openSecretNote,
  SECRET_WORD,
  seedLockedFolder,
  seedPasscode,
  suspendAndResumeApp,
} from '../support/locks';

test('a folder lock empties the editor and keeps the last words', async ({
  page,
}) => {
  await openApp(page);
  await seedLockedFolder(page);
  await openSecretNote(page);
  await focusBodyEnd(page);
  await page.keyboard.type(' last words');
  await suspendAndResumeApp(page);
  await expectNoLeak(page);
  await enterPasscode(page);
  await expect(getEditor(page)).toContainText(`${SECRET_WORD} last words`);
});

test('a folder lock keeps an edit that the page has yet to report', async ({
  page,
}) => {
  await openApp(page);
  await seedLockedFolder(page);
  await openSecretNote(page);
  await focusBodyEnd(page);
  // One task, so that the lock precedes the page's message.
  await page.evaluate(() => {
    const {editor, locks} = window.tuckleaf.store;
    editor.page.runCommand('paste', {text: ' last words'});
    locks.endSession();
  });
  await expectNoLeak(page);
  await enterPasscode(page);
  await expect(getEditor(page)).toContainText(`${SECRET_WORD} last words`);
});

test('a folder lock removes Read-only and the preview of a version', async ({
  page,
}) => {
  await openApp(page);
  await seedLockedFolder(page);
  await openSecretNote(page);
  await chooseMenuItem(page, 'Read-only');
  await chooseMenuItem(page, 'Earlier versions');
  await page.getByRole('button', {name: /Earlier title/}).click();
  await page.getByRole('button', {name: 'Restore'}).waitFor();
  await suspendAndResumeApp(page);
  await expectNoLeak(page);
});

test('the app lock empties the editor and the find bar', async ({page}) => {
  await openSeededNote(page, {bodyHtml: `<p>${SECRET_WORD}</p>`});
  await seedPasscode(page, 'app');
  await chooseMenuItem(page, 'Find and replace');
  await page.getByRole('textbox', {name: 'Find'}).fill(SECRET_WORD);
  await suspendAndResumeApp(page);
  await expectNoLeak(page);
  await enterPasscode(page);
  await expect(getEditor(page)).toContainText(SECRET_WORD);
});

test('moving the open note into a locked folder closes it', async ({page}) => {
  await openSeededNote(page, {bodyHtml: `<p>${SECRET_WORD}</p>`});
  await seedLockedFolder(page);
  await chooseMenuItem(page, 'Move');
  await page.getByRole('radio', {name: 'Diary'}).click();
  await getHeading(page, 'Work').waitFor();
  await expectNoLeak(page);
});
