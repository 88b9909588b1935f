import {getDots, goToMonth, openAppAtNoon} from './support/calendar';
import {expect, getButton, openTab, seedFolder, test} from './support/fixtures';

test.beforeEach(async ({page}) => {
  await openAppAtNoon(page);
  await openTab(page, 'Calendar');
});

test('Today returns from another month', async ({page}) => {
  await getButton(page, 'Previous month').click();
  await expect(getButton(page, '31 December 2026')).toBeVisible();
  await getButton(page, 'Today').click();
  await expect(
    page.getByRole('heading', {name: 'Friday 8 January'}),
  ).toBeVisible();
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
