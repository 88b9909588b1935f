import {closeDetail, getDots, goToMonth} from './support/calendar';
import {openAppAtNoon} from './support/clock';
import {getEditor, getTitle, openNote} from './support/editor';
import {
  expect,
  getButton,
  getFolderCard,
  getHeading,
  getRadio,
  openTab,
  seedFolder,
  test,
} from './support/fixtures';

test.beforeEach(async ({page}) => {
  await openAppAtNoon(page);
  await openTab(page, 'Calendar');
});

async function startOnDay(page, kindLabel) {
  await getButton(page, 'Add to this day').click();
  await getButton(page, kindLabel).click();
  await page.getByRole('radio', {name: 'Quick Memos'}).click();
}

async function addToDay(page, kindLabel, title) {
  await startOnDay(page, kindLabel);
  await getTitle(page).click();
  await page.keyboard.type(title);
}

async function selectOption(page, label, option) {
  await getButton(page, label).click();
  await getRadio(page, option).click();
}

test('acceptance 7: a lunar anniversary has a dot on this year’s solar date', async ({
  page,
}) => {
  await addToDay(page, 'Anniversary', 'Mid-Autumn');
  await getButton(page, 'Anniversary: 8 January · Today').click();
  await page.getByRole('tab', {name: 'Lunar'}).click();
  await selectOption(page, 'Month', '8');
  await selectOption(page, 'Day', '15');
  await expect(page.getByText('Wednesday 15 September 2027')).toBeVisible();
  await closeDetail(page);
  await getButton(page, 'Back').click();

  await goToMonth(page, 'September', '2027');
  await expect(getDots(page, '15 September 2027')).toHaveAccessibleName(
    'Anniversary',
  );
  await expect(page.getByRole('img', {name: 'Anniversary'})).toHaveCount(1);
});

test('a to-do added to a day is listed there, and opens', async ({page}) => {
  await getButton(page, '20 January 2027').click();
  await addToDay(page, 'To-do', 'Dentist');
  await getButton(page, 'Back').click();
  await openNote(page, 'Dentist');
  await expect(getButton(page, 'Due date: Wed 20 Jan')).toBeVisible();
});

test('a to-do added to a day starts in its title', async ({page}) => {
  await startOnDay(page, 'To-do');
  await expect(getEditor(page)).toBeFocused();
  await page.keyboard.type('Dentist');

  await expect(getTitle(page)).toHaveText('Dentist');
});

test('a diary entry’s date, mood and weather show in the Calendar and the Diary view', async ({
  page,
}) => {
  const entry = page.getByRole('button', {
    name: /^Frost.*Mood: Good.*Weather: Snowy/,
  });
  await addToDay(page, 'Diary', 'Frost');
  await getButton(page, 'Date, mood and weather: Today').click();
  await page.getByLabel('Date', {exact: true}).fill('2026-12-01');
  await page.getByRole('checkbox', {name: 'Good'}).click();
  await page.getByRole('checkbox', {name: 'Snowy'}).click();
  await closeDetail(page);
  await getButton(page, 'Back').click();

  await getButton(page, 'Previous month').click();
  await expect(entry).toBeVisible();
  await openTab(page, 'Home');
  await getFolderCard(page, 'Quick Memos').click();
  await page.getByRole('tab', {name: 'Diary view'}).click();
  await expect(getHeading(page, 'December 2026')).toBeVisible();
  await expect(entry).toBeVisible();
});

test('Today returns from another month', async ({page}) => {
  await getButton(page, 'Previous month').click();
  await expect(getButton(page, '31 December 2026')).toBeVisible();
  await getButton(page, 'Today').click();
  await expect(getHeading(page, 'Friday 8 January')).toBeVisible();
  await expect(page.getByText('Lunar 12/1')).toBeVisible();
});

test('a day outside the lunar table says so', async ({page}) => {
  await goToMonth(page, 'March', '2101');
  await expect(
    page.getByText('Lunar dates are available from 1900 to 2100.'),
  ).toBeVisible();
});

test('a year without four digits is refused beside its field', async ({
  page,
}) => {
  await goToMonth(page, 'March', '27');
  await expect(page.getByText('Enter a year with four digits.')).toBeVisible();
});

test('checking off a weekly to-do puts a dot on its next day', async ({
  page,
}) => {
  await seedFolder(page, {name: 'Home'}, [
    {title: 'Bins', dueAt: '2027-01-11', repeat: 'weekly'},
  ]);
  await getButton(page, '11 January 2027').click();
  await page.getByRole('checkbox', {name: 'Bins'}).click();
  await expect(page.getByRole('checkbox', {name: 'Bins'})).toBeChecked();
  await expect(getDots(page, '18 January 2027')).toHaveAccessibleName('To-do');
});

for (const [locale, firstDay] of [
  ['en-GB', 4],
  ['en-US', 3],
]) {
  test.describe(locale, () => {
    test.use({locale});

    test(`a week starts on ${firstDay} January 2027`, async ({page}) => {
      const box = await getButton(
        page,
        `${firstDay} January 2027`,
      ).boundingBox();
      expect(box.x).toBeLessThan(box.width);
    });
  });
}
