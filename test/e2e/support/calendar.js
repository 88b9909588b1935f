import {getButton} from './fixtures';

export function getDots(page, dayName) {
  return getButton(page, dayName).getByRole('img');
}

export async function goToMonth(page, monthName, year) {
  await page.getByRole('button', {name: 'choose month and year'}).click();
  await page.getByRole('textbox', {name: 'Year'}).fill(year);
  await getButton(page, monthName).click();
}

export function getNotification(page, title) {
  return getButton(page, `Notification: ${title}`);
}

export function listPendingTitles(page) {
  return page.evaluate(() =>
    [...window.tuckleaf.store.services.notifier.pending.values()]
      .sort((a, b) => a.at - b.at)
      .map(notification => notification.title),
  );
}

/** Opens the sheet of the detail `name` from the editor's Details menu. */
export async function openDetail(page, name) {
  await getButton(page, 'Details').click();
  await page.getByRole('dialog').getByRole('button', {name}).click();
}

export async function closeDetail(page) {
  await getButton(page.getByRole('dialog'), 'Done').click();
  await page.getByRole('dialog').waitFor({state: 'detached'});
}
