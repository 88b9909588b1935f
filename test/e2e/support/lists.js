import {FOLDER_FIELDS} from '../../support/records';
import {expect, getFolderCard, openApp, seedFolder} from './fixtures';

export async function openSeededFolder(page, folderFields, notes) {
  await openApp(page);
  const seed = await seedFolder(page, folderFields, notes);
  await getFolderCard(page, folderFields.name ?? FOLDER_FIELDS.name).click();
  return seed;
}

export function getNoteCell(page, title) {
  return page.getByRole('button', {name: new RegExp(`^${title}\\b`)});
}

/** Recycled cells are not in document order, so this compares their positions. */
export function expectScreenOrder(locator, expectedNames) {
  const readNames = () =>
    locator.evaluateAll(elements =>
      elements
        .map(element => ({
          name: element.ariaLabel ?? element.innerText.split('\n')[0],
          box: element.getBoundingClientRect(),
        }))
        .sort((a, b) => a.box.y - b.box.y || a.box.x - b.box.x)
        .map(({name}) => name),
    );
  return expect.poll(readNames).toEqual(expectedNames);
}
