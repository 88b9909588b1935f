import {getEditorFrame} from './editor';
import {expect, getButton} from './fixtures';

export function getPictures(page, name) {
  return getEditorFrame(page).getByRole('img', {name});
}

export async function chooseAttachSource(page, label) {
  await getButton(page, 'Attach').click();
  await getButton(page, label).click();
}

export async function attachPhotos(page, files, label = 'Photo library') {
  const fileChooser = page.waitForEvent('filechooser');
  await chooseAttachSource(page, label);
  await (await fileChooser).setFiles(files);
}

/** The topmost sheet or full-screen overlay. */
export function getOverlay(page) {
  return page.getByRole('dialog').last();
}

/** Drags across `locator`; both points are `[x, y]` fractions of its size. */
export async function dragAcross(locator, start, end) {
  const {mouse} = locator.page();
  await locator.hover();
  const box = await locator.boundingBox();
  const toPagePoint = ([x, y]) => [
    box.x + x * box.width,
    box.y + y * box.height,
  ];
  await mouse.move(...toPagePoint(start));
  await mouse.down();
  await mouse.move(...toPagePoint(end), {steps: 6});
  await mouse.up();
}

/** Draws a horizontal stroke at the fraction `y` of the canvas's height. */
export function drawRow(page, y) {
  return dragAcross(page.getByLabel('Drawing area'), [0.2, y], [0.7, y]);
}

export function getStrokes(page, color = '#1F2622') {
  return getOverlay(page).locator(`path[fill="${color}"]`);
}

export async function saveSketch(page) {
  await getButton(page, 'Save').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}
