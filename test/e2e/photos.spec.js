import {writeFile} from 'node:fs/promises';
import {MAX_PHOTO_BYTES} from '../../src/rules/limits';
import {
  expectBodyHtml,
  getEditor,
  openNote,
  openSeededNote,
  startNote,
} from './support/editor';
import {
  expect,
  getButton,
  getFolderCard,
  killDevice,
  seedFolder,
  setFlag,
  test,
} from './support/fixtures';
import {suspendAndResumeApp} from './support/locks';
import {
  attachPhotos,
  chooseAttachSource,
  drawRow,
  getOverlay,
  getPictures,
  saveSketch,
} from './support/media';
import {enterAirplaneMode} from './support/offline';
import {
  addCameraExif,
  createPhoto,
  getImageSize,
  getPixelColor,
  readImageBytes,
} from './support/photos';

// JPEG shifts each channel slightly.
const RED_PATTERN = /^#F.0.0.$/;
const BLUE_PATTERN = /^#0.0.F.$/;

test('acceptance 4: a photo and a drawing made offline survive a restart', async ({
  launchDevice,
}) => {
  const page = await launchDevice();
  await enterAirplaneMode(page);
  await seedFolder(page, {name: 'Work'});
  await getFolderCard(page, 'Work').click();
  await startNote(page);
  await page.keyboard.type('Trip');
  await attachPhotos(page, await createPhoto(page), 'Take a photo');
  await chooseAttachSource(page, 'Drawing');
  await drawRow(page, 0.5);
  await saveSketch(page);
  await expect(getPictures(page)).toHaveCount(2);
  await expect(page.getByText('Saved', {exact: true})).toBeVisible();
  await killDevice(page);

  const restartedPage = await launchDevice();
  await enterAirplaneMode(restartedPage);
  await getFolderCard(restartedPage, 'Work').click();
  await openNote(restartedPage, 'Trip');
  await expect(getEditor(restartedPage)).toContainText('Trip');
  const photo = getPictures(restartedPage, 'Photo');
  const drawing = getPictures(restartedPage, 'Drawing');
  expect(await getPixelColor(photo, [0.25, 0.5])).toMatch(RED_PATTERN);
  expect(await getPixelColor(drawing, [0.5, 0.5])).toBe('#1F2622');
});

test.describe('in an open note', () => {
  test.beforeEach(({page}) => openSeededNote(page, {bodyHtml: '<p>Text</p>'}));

  test('a sideways photo is stored upright, resized and without EXIF', async ({
    page,
  }) => {
    const photo = await createPhoto(page, {width: 3000, height: 1500});
    await attachPhotos(page, addCameraExif(photo));
    const picture = getPictures(page);
    expect(await getImageSize(picture)).toEqual([1024, 2048]);
    expect(await getPixelColor(picture, [0.5, 0.25])).toMatch(RED_PATTERN);
    expect(await getPixelColor(picture, [0.5, 0.75])).toMatch(BLUE_PATTERN);
    expect((await readImageBytes(picture)).includes('Exif')).toBe(false);
  });

  test('several photos attach at once, and the card shows a small copy', async ({
    page,
  }) => {
    const largePhoto = await createPhoto(page, {width: 2000, height: 1000});
    await attachPhotos(page, [largePhoto, await createPhoto(page)]);
    await expect(getPictures(page)).toHaveCount(2);
    await getButton(page, 'Back').click();
    const cover = page.locator('img[src$=".jpg"]');
    expect(await getImageSize(cover)).toEqual([640, 320]);
  });

  test('a broken or oversized image is explained and leaves the note alone', async ({
    page,
  }, testInfo) => {
    const paths = ['broken.jpg', 'large.jpg'].map(name =>
      testInfo.outputPath(name),
    );
    const {buffer} = await createPhoto(page);
    await writeFile(paths[0], 'not a picture');
    await writeFile(paths[1], Buffer.concat([buffer], MAX_PHOTO_BYTES + 1));
    await attachPhotos(page, paths);
    await expect(
      page.getByText(
        'Couldn’t add 2 of 2 photos. The file is damaged, or is not a picture. A photo can be up to 50 MB.',
      ),
    ).toBeVisible();
    await expectBodyHtml(page, '<p>Text</p>');
  });

  test('a tapped picture opens full screen, where it can be deleted', async ({
    page,
  }) => {
    await attachPhotos(page, await createPhoto(page));
    await getPictures(page).click();
    const picture = getOverlay(page).getByRole('img', {name: 'Photo'});
    expect((await picture.boundingBox()).width).toBe(page.viewportSize().width);
    await getButton(page, 'Delete image').click();
    await expect(getPictures(page)).toHaveCount(0);
  });

  test('a denied permission disables its source until Settings allows it', async ({
    page,
  }) => {
    const sources = {
      camera: 'Take a photo',
      photos: 'Photo library',
      location: 'Map',
    };
    await getButton(page, 'Attach').click();
    for (const [permission, label] of Object.entries(sources)) {
      const row = page.getByRole('button', {name: label});
      await setFlag(page, `${permission}Permission`, 'denied');
      await row.click();
      await expect(row).toContainText('access is off');
      await expect(row).toBeDisabled();
      await expect(getButton(page, 'Open Settings')).toBeVisible();
      await setFlag(page, `${permission}Permission`, 'granted');
      await suspendAndResumeApp(page);
      await expect(row).toBeEnabled();
    }
  });
});
