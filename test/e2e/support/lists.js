import {expect, getFolderCard, openApp, seedFolder} from './fixtures';

const LONG_PRESS_MS = 700;

export async function openSeededFolder(page, folderFields, notes) {
  await openApp(page);
  const seed = await seedFolder(page, {name: 'Work', ...folderFields}, notes);
  await getFolderCard(page, folderFields.name ?? 'Work').click();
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

export function longPress(locator) {
  return locator.click({delay: LONG_PRESS_MS});
}

async function getCenter(locator) {
  await locator.click({trial: true});
  const {x, y, width, height} = await locator.boundingBox();
  return {x: x + width / 2, y: y + height / 2};
}

/** Puts a finger on `locator`; the result has `hold`, `moveBy` and `release`. */
export async function startTouch(locator) {
  const page = locator.page();
  const session = await page.context().newCDPSession(page);
  const point = await getCenter(locator);
  const dispatchTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', {type, touchPoints});
  await dispatchTouch('touchStart', [point]);
  return {
    hold: () => page.waitForTimeout(LONG_PRESS_MS),
    async moveBy(deltaX, deltaY, stepCount = 8) {
      for (let step = 0; step < stepCount; step++) {
        point.x += deltaX / stepCount;
        point.y += deltaY / stepCount;
        await dispatchTouch('touchMove', [point]);
      }
    },
    release: () => dispatchTouch('touchEnd', []),
  };
}
