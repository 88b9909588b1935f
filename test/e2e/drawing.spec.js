import {getTitle, openNote, openSeededNote} from './support/editor';
import {expect, getButton, seedFolder, test} from './support/fixtures';
import {dragAcross} from './support/gestures';
import {
  enterPasscode,
  seedPasscode,
  suspendAndResumeApp,
} from './support/locks';
import {
  chooseAttachSource,
  drawRow,
  getOverlay,
  getPictures,
  getStrokes,
  saveSketch,
} from './support/media';
import {getPixelColor} from './support/photos';

test.beforeEach(async ({page}) => {
  await openSeededNote(page);
  await chooseAttachSource(page, 'Drawing');
  await drawRow(page, 0.2);
});

test('the eraser removes a stroke, and Undo and Redo reverse it', async ({
  page,
}) => {
  await page.getByRole('tab', {name: 'Eraser'}).click();
  await dragAcross(page.getByLabel('Drawing area'), [0.5, 0.1], [0.5, 0.3]);
  await expect(getStrokes(page)).toHaveCount(0);
  await getButton(getOverlay(page), 'Undo').click();
  await expect(getStrokes(page)).toHaveCount(1);
  await getButton(getOverlay(page), 'Redo').click();
  await expect(getStrokes(page)).toHaveCount(0);
});

test('a reopened drawing takes more strokes and replaces its picture', async ({
  page,
}) => {
  await saveSketch(page);
  const firstSource = await getPictures(page).getAttribute('src');
  await getPictures(page).click();
  await getButton(page, 'Edit drawing').click();
  await page.getByRole('radio', {name: 'Red'}).click();
  await page.getByRole('radio', {name: 'Thick'}).click();
  await drawRow(page, 0.6);
  await saveSketch(page);
  const picture = getPictures(page);
  await expect(picture).not.toHaveAttribute('src', firstSource);
  expect(await getPixelColor(picture, [0.5, 0.2])).toBe('#1F2622');
  // Four pixels from the centerline, only the thick pen leaves ink.
  expect(await getPixelColor(picture, [0.5, 0.206])).toBe('#FFFFFF');
  expect(await getPixelColor(picture, [0.5, 0.606])).toBe('#C93B35');
});

test('going back offers to save the drawing', async ({page}) => {
  await getButton(getOverlay(page), 'Back').click();
  await getButton(page, 'Save drawing').click();
  await expect(getPictures(page, 'Drawing')).toBeVisible();
});

test('the system back action discards a drawing only after a question', async ({
  page,
}) => {
  await page.keyboard.press('Escape');
  await getButton(page, 'Discard changes').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(getPictures(page)).toHaveCount(0);
});

test('a drawing that a lock interrupts returns after the passcode', async ({
  page,
}) => {
  await seedPasscode(page, 'app');
  await suspendAndResumeApp(page);
  await expect(page.getByLabel('Drawing area')).toHaveCount(0);
  await enterPasscode(page);
  await saveSketch(page);
  expect(await getPixelColor(getPictures(page), [0.5, 0.2])).toBe('#1F2622');
});

test('a drawing that a notification interrupts returns with its own note', async ({
  page,
}) => {
  const {noteIds} = await seedFolder(page, {name: 'Health'}, [
    {title: 'Dentist'},
  ]);
  await page.evaluate(
    id => window.tuckleaf.store.reminders.setTappedId(id),
    `alarm/2027-01-11T09:00/${noteIds[0]}`,
  );
  await expect(getTitle(page)).toHaveText('Dentist');
  await getButton(page, 'Back').click();
  await openNote(page, 'Plan');
  await expect(getStrokes(page)).toHaveCount(1);
});
