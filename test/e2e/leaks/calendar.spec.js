import {buildTypeFields} from '../../../src/rules/note_types';
import {
  getDots,
  getNotification,
  listPendingTitles,
  openDetail,
} from '../support/calendar';
import {openAppAtNoon, setClock} from '../support/clock';
import {getTitle, openNote} from '../support/editor';
import {
  expect,
  getFolderCard,
  openTab,
  seedFolder,
  test,
} from '../support/fixtures';
import {
  enterPasscode,
  expectNoLeak,
  SECRET_WORD,
  seedLockedFolder,
  seedPasscode,
  suspendAndResumeApp,
} from '../support/locks';

const NEUTRAL_TITLE = 'You have a reminder';

test.beforeEach(({page}) => openAppAtNoon(page));

test('the Calendar shows a folder’s notes and dots only while it is unlocked', async ({
  page,
}) => {
  const dots = getDots(page, '8 January 2027');
  await seedLockedFolder(
    page,
    ['diary', 'anniversary'].map(type => ({
      title: SECRET_WORD,
      dueAt: '2027-01-08',
      ...buildTypeFields(type, '2027-01-08'),
    })),
  );
  await openTab(page, 'Calendar');
  await page.getByRole('button', {name: 'Unlock'}).click();
  await enterPasscode(page);
  await expect(dots).toHaveCount(3);

  await suspendAndResumeApp(page);
  await expect(page.getByText('Nothing on this day')).toBeVisible();
  await expect(dots).toHaveCount(0);
  await expectNoLeak(page);
});

for (const lockedPart of ['folder', 'app']) {
  test(`an alarm set before the ${lockedPart} was locked is neutral, and asks for the code`, async ({
    page,
  }) => {
    const {folderId} = await seedFolder(page, {name: 'Diary'}, [
      {title: SECRET_WORD, alarmAt: '2027-01-08T18:00'},
    ]);
    await expect.poll(() => listPendingTitles(page)).toEqual([SECRET_WORD]);
    await seedPasscode(page, lockedPart === 'app' ? 'app' : folderId);
    await suspendAndResumeApp(page);
    await expect.poll(() => listPendingTitles(page)).toEqual([NEUTRAL_TITLE]);

    await setClock(page, '2027-01-08T18:00');
    await getNotification(page, NEUTRAL_TITLE).click();
    await expectNoLeak(page);
    await enterPasscode(page);
    await expect(getTitle(page)).toHaveText(SECRET_WORD);
  });
}

test('tag suggestions omit a locked folder’s tags', async ({page}) => {
  await seedLockedFolder(page);
  await seedFolder(page, {name: 'Work'}, [
    {title: 'Plan'},
    {title: 'Trip', tags: ['summer']},
  ]);
  await getFolderCard(page, 'Work').click();
  await openNote(page, 'Plan');
  await openDetail(page, 'Tags');

  await expect(
    page.getByRole('group', {name: 'Suggestions'}).getByRole('button'),
  ).toHaveText(['summer']);
  await expectNoLeak(page);
});
