import {getEditorFrame} from './editor';
import {chooseFiles, expect, getButton} from './fixtures';
import {dragAcross} from './gestures';

export function getPictures(page, name) {
  return getEditorFrame(page).getByRole('img', {name});
}

export async function chooseAttachSource(page, label) {
  await getButton(page, 'Attach').click();
  await getButton(page, label).click();
}

export async function attachPhotos(page, files, label = 'Photo library') {
  await getButton(page, 'Attach').click();
  await chooseFiles(page, getButton(page, label), files);
}

/** The topmost sheet or full-screen overlay. */
export function getOverlay(page) {
  return page.getByRole('dialog').last();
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
