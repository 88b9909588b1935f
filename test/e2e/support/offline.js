import {openApp} from './fixtures';

/** Restarts the app with the browser offline, from the service worker's copy. */
export async function enterAirplaneMode(page) {
  await page.evaluate(() => fetch('/cache-app'));
  await page.context().setOffline(true);
  await openApp(page);
}
