import {
  closeDetail,
  getNotification,
  listPendingTitles,
  openDetail,
} from './support/calendar';
import {openAppAtNoon, setClock} from './support/clock';
import {getTitle, openNote} from './support/editor';
import {
  expect,
  getButton,
  getFolderCard,
  getHeading,
  seedFolder,
  setFlag,
  test,
} from './support/fixtures';

const TITLE = 'Call <b>Ann</b> & Bo';

test.use({timezoneId: 'America/New_York'});

test.beforeEach(async ({page}) => {
  await openAppAtNoon(page);
  await seedFolder(page, {name: 'Work'}, [
    {title: TITLE},
    {title: 'Rent', dueAt: '2027-01-20'},
    {title: 'Rates', dueAt: '2027-01-20'},
  ]);
  await getFolderCard(page, 'Work').click();
  await openNote(page, 'Call');
});

test('an alarm fires, and a tap opens its note in place of another', async ({
  page,
}) => {
  await openDetail(page, 'Alarm');
  await page.getByLabel('Time', {exact: true}).fill('18:30');
  await closeDetail(page);
  await getButton(page, 'Back').click();
  await openNote(page, 'Rent');

  await setClock(page, '2027-01-08T18:30');
  await getNotification(page, TITLE).click();
  await expect(getTitle(page)).toHaveText(TITLE);
});

test('removing an alarm cancels its notification', async ({page}) => {
  await openDetail(page, 'Alarm');
  await expect.poll(() => listPendingTitles(page)).toContain(TITLE);
  await getButton(page, 'Remove').click();
  await expect.poll(() => listPendingTitles(page)).not.toContain(TITLE);
});

test('a tap on the reminder of several overdue to-dos opens Today', async ({
  page,
}) => {
  await setClock(page, '2027-01-21T09:00');
  await getNotification(page, '2 to-dos from yesterday are overdue').click();
  await expect(getHeading(page, 'Today')).toBeVisible();
});

test('refusing the permission shows "Notifications off", which links to system settings', async ({
  page,
}) => {
  await setFlag(page, 'notifications', 'undetermined');
  const refusal = page.waitForEvent('dialog').then(dialog => dialog.dismiss());
  await openDetail(page, 'Alarm');
  await refusal;

  const settingsPage = page.waitForEvent('popup');
  await page.getByRole('link', {name: 'Notifications off'}).click();
  await expect(await settingsPage).toHaveURL(/\?dev/);
});
