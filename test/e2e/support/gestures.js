const LONG_PRESS_MS = 700;

/** A timer in the page fires after the app's own, however slow the machine. */
function waitForLongPress(page) {
  return page.evaluate(
    delayMs => new Promise(resolve => setTimeout(resolve, delayMs)),
    LONG_PRESS_MS,
  );
}

async function getCenter(locator) {
  await locator.click({trial: true});
  const {x, y, width, height} = await locator.boundingBox();
  return {x: x + width / 2, y: y + height / 2};
}

export async function longPress(locator) {
  const page = locator.page();
  const {x, y} = await getCenter(locator);
  await page.mouse.move(x, y);
  await page.mouse.down();
  await waitForLongPress(page);
  await page.mouse.up();
}

/** Resolves to `dispatchTouch(type, touchPoints)`. */
export async function createTouchDispatcher(page) {
  const session = await page.context().newCDPSession(page);
  return (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', {type, touchPoints});
}

/** Starts a touch on `locator`; the result has `hold`, `moveBy` and `release`. */
export async function startTouch(locator) {
  const page = locator.page();
  const dispatchTouch = await createTouchDispatcher(page);
  const point = await getCenter(locator);
  await dispatchTouch('touchStart', [point]);
  return {
    hold: () => waitForLongPress(page),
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
