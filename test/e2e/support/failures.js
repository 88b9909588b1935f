import {getFolderCard} from './fixtures';

/** Opens the folder `folderName` with rows that throw a RangeError on render. */
export async function openCorruptFolder(page, folderName) {
  await page.evaluate(() =>
    window.tuckleaf.store.db.query("UPDATE notes SET dueAt = 'invalid'"),
  );
  await getFolderCard(page, folderName).click();
}

/** Restarts the app on a database whose schema version it cannot open. */
export async function restartWithNewerSchema(page) {
  await page.evaluate(() =>
    window.tuckleaf.store.db.query('PRAGMA user_version = 99'),
  );
  await page.reload();
}

/** Removes the render errors that React logged; any other still fails the test. */
export function removeRangeErrors(consoleErrors) {
  const otherErrors = consoleErrors.filter(
    message => !message.startsWith('RangeError'),
  );
  consoleErrors.splice(0, Infinity, ...otherErrors);
}
