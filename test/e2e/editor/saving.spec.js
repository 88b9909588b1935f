import {
  chooseMenuItem,
  expectBodyHtml,
  focusBodyEnd,
  getEditor,
  getTitle,
  goBack,
  openNote,
  openSeededNote,
  startNote,
} from '../support/editor';
import {
  expect,
  getButton,
  getFolderCard,
  getRow,
  killDevice,
  seedFolder,
  setForeground,
  test,
} from '../support/fixtures';
import {openSeededFolder} from '../support/lists';

const getNoteCards = page => getRow(page, 'Pay rent');

function setDiskFull(page, isFull) {
  return page.evaluate(shouldFail => {
    const {db} = window.tuckleaf.store;
    if (shouldFail) {
      db.batch = () => Promise.reject(new Error('database or disk is full'));
    } else {
      delete db.batch;
    }
  }, isFull);
}

async function typeOnFullDisk(page) {
  await openSeededFolder(page, {});
  await startNote(page);
  await setDiskFull(page, true);
  await page.keyboard.type('Pay rent');
}

for (const [fieldName, getField] of [
  ['title', getTitle],
  ['body', getEditor],
]) {
  test(`going back at the last letter keeps the whole ${fieldName}`, async ({
    page,
  }) => {
    await openSeededFolder(page, {});
    await startNote(page);
    await getField(page).click();
    await getButton(page, 'Back').hover();
    await page.keyboard.type('Pay ren');
    await Promise.all([
      page.keyboard.insertText('t'),
      page.mouse.down(),
      page.mouse.up(),
    ]);
    await expect(getNoteCards(page)).toHaveCount(1);
  });
}

test('a note survives going to the background and being killed', async ({
  launchDevice,
}) => {
  const page = await launchDevice();
  await seedFolder(page, {name: 'Work'});
  await getFolderCard(page, 'Work').click();
  await startNote(page);
  await page.keyboard.type('Pay rent');
  await setForeground(page, false);
  await page.getByText('Saved', {exact: true}).waitFor();
  await killDevice(page);

  const relaunchedPage = await launchDevice();
  await getFolderCard(relaunchedPage, 'Work').click();
  await expect(getNoteCards(relaunchedPage)).toHaveCount(1);
});

test('rotation and dark mode keep one whole note and its history', async ({
  page,
}) => {
  await openSeededFolder(page, {});
  await startNote(page);
  for (const [word, width, height] of [
    ['Pay', 844, 390],
    [' rent', 390, 844],
    [' today', 844, 390],
  ]) {
    await page.keyboard.type(word);
    await page.setViewportSize({width, height});
  }
  await page.emulateMedia({colorScheme: 'dark'});
  await expectBodyHtml(page, '<p>Pay rent today</p>');
  await getButton(page, 'Undo').click();
  await expectBodyHtml(page, '<p>Pay rent</p>');
  await goBack(page);
  await expect(getNoteCards(page)).toHaveCount(1);
});

test('a full disk is reported, and the text is stored once there is space', async ({
  page,
}) => {
  await typeOnFullDisk(page);
  await expect(page.getByRole('alert')).toContainText('storage is full');
  await getButton(page, 'Back').click();
  await getButton(page, 'Stay here').click();
  await expect(getEditor(page)).toHaveText('Pay rent');

  await setDiskFull(page, false);
  await expect(page.getByRole('alert')).toBeHidden();
  await goBack(page);
  await expect(getNoteCards(page)).toHaveCount(1);
});

test('an earlier version is previewed and restored after the note closed', async ({
  page,
}) => {
  await openSeededNote(page, {bodyHtml: '<p>The whole <em>speech</em></p>'});
  await focusBodyEnd(page);
  await page.keyboard.press('ControlOrMeta+a');
  await page.keyboard.type('x');
  await goBack(page);

  await openNote(page, 'Plan');
  await chooseMenuItem(page, 'Earlier versions');
  await page.getByRole('button', {name: /The whole speech/}).click();
  await expect(page.getByRole('article')).toContainText('The whole speech');
  await getButton(page, 'Restore').click();
  await expectBodyHtml(page, '<p>The whole <em>speech</em></p>');
});

test('a note that is left unsaved is stored once there is space', async ({
  page,
}) => {
  await typeOnFullDisk(page);
  await getButton(page, 'Back').click();
  await getButton(page, 'Leave anyway').click();
  await expect(page.getByRole('status')).toContainText('will keep trying');
  await setDiskFull(page, false);
  await expect(getNoteCards(page)).toHaveCount(1);
});
