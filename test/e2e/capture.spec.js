import {openAppAtNoon} from './support/clock';
import {
  expect,
  getButton,
  getFolderCard,
  killDevice,
  openApp,
  setFlag,
  setForeground,
  test,
} from './support/fixtures';
import {
  expectScreenOrder,
  getNoteCell,
  openSeededFolder,
} from './support/lists';
import {enterAirplaneMode} from './support/offline';

async function typeMemo(page, text) {
  await getButton(page, 'Quick Memo').click();
  await page.keyboard.type(text);
}

async function expectOnlyMemo(page, text) {
  await getButton(page, 'Quick Memos, 1 note').click();
  await expect(getNoteCell(page, text)).toBeVisible();
}

const DISMISSALS = {
  Done: page => getButton(page, 'Done').click(),
  back: page => page.keyboard.press('Escape'),
  'a tap outside': page => page.mouse.click(5, 5),
};

for (const [name, dismiss] of Object.entries(DISMISSALS)) {
  test(`${name} right after the last letter keeps a memo`, async ({page}) => {
    await openApp(page);
    await typeMemo(page, 'Pay rent');
    await dismiss(page);
    await expectOnlyMemo(page, 'Pay rent');
  });
}

test('a memo left open offline survives the background and a kill', async ({
  launchDevice,
}) => {
  const page = await launchDevice();
  await enterAirplaneMode(page);
  await typeMemo(page, 'Gate code 4471');
  await setForeground(page, false);
  await page.waitForFunction(() => window.tuckleaf.store.capture.stored_note);
  await page.evaluate(() => window.tuckleaf.store.db.withWriteLock(() => {}));
  await killDevice(page);

  await expectOnlyMemo(await launchDevice(), 'Gate code 4471');
});

test('a dated to-do takes three taps', async ({page}) => {
  await openAppAtNoon(page);
  await getButton(page, 'Quick Memo').click();
  await page.getByRole('checkbox', {name: 'To-do'}).click();
  await page.keyboard.type('Dentist tomorrow 3pm #health');
  await getButton(page, 'Done').click();

  await getFolderCard(page, 'Quick Memos').click();
  await expect(getNoteCell(page, 'Dentist')).toContainText(
    'Tomorrow, 15:00 · #health',
  );
});

test('removing a chip keeps its words', async ({page}) => {
  await openSeededFolder(page, {view: 'todo'});
  await page.getByLabel('Add a to-do').fill('Watch Tomorrow Never Dies');
  await getButton(page, 'Remove Tomorrow').click();
  await getButton(page, 'Add').click();

  await expectScreenOrder(page.getByRole('checkbox'), [
    'Watch Tomorrow Never Dies',
  ]);
});

test('a link opens capture with its text', async ({page}) => {
  await openApp(
    page,
    `/?link=${encodeURIComponent('tuckleaf://todo?text=Buy%20milk')}`,
  );

  await expect(page.getByLabel('Memo text')).toHaveValue('Buy milk');
  await expect(page.getByRole('checkbox', {name: 'To-do'})).toBeChecked();
});

test('typing continues after the text of a link', async ({page}) => {
  await openApp(
    page,
    `/?link=${encodeURIComponent('tuckleaf://memo?text=Buy')}`,
  );
  await expect(page.getByLabel('Memo text')).toBeFocused();
  await page.keyboard.type(' milk');

  await expect(page.getByLabel('Memo text')).toHaveValue('Buy milk');
});

test('a typed time warns that notifications are off', async ({page}) => {
  await openApp(page);
  await setFlag(page, 'notifications', 'denied');
  await typeMemo(page, 'Oven 6pm');
  await page.getByRole('checkbox', {name: 'To-do'}).click();

  await expect(page.getByText('18:00 · Notifications off')).toBeVisible();
});

test('ten to-dos typed fast arrive whole and in order', async ({page}) => {
  const titles = Array.from(
    {length: 10},
    (value, index) => `Errand number ${index}`,
  );
  await openSeededFolder(page, {view: 'todo'});
  await page.getByLabel('Add a to-do').click();
  await page.keyboard.type(`${titles.join('\n')}\n`);

  await expectScreenOrder(page.getByRole('checkbox'), titles);
});
