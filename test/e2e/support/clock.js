import {openApp} from './fixtures';

export const FRIDAY_NOON = '2027-01-08T12:00';

/** Sets the running clock to `wallClock` in the page's time zone. */
export async function setClock(page, wallClock) {
  const timestamp = await page.evaluate(value => Date.parse(value), wallClock);
  await page.clock.setSystemTime(timestamp);
}

/** For tests that depend on the date, or would fail across midnight. */
export async function openAppAtNoon(page) {
  await setClock(page, FRIDAY_NOON);
  await openApp(page);
}
