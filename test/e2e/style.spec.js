import {
  expect,
  getButton,
  getFolderCard,
  getHeading,
  getRadio,
  openApp,
  openSettingsRow,
  openTab,
  seedFolder,
  test,
} from './support/fixtures';
import {longPress} from './support/gestures';
import {getNoteCell, openSeededFolder} from './support/lists';
import {
  chooseStyle,
  expectFill,
  listLoadedFonts,
  toCssColor,
} from './support/style';

const BLUEPRINT_FILL = '#1B4072';
const JOURNAL_FILL = '#FBF3DF';
const UNKNOWN_STYLE = {
  font: 'future-font',
  icon: 'future-icon',
  themeId: 'future-paper',
};

async function expectNoteStyle(page, title, fontName, fill) {
  const cell = getNoteCell(page, title);
  await expect(cell.getByText(title)).toHaveCSS(
    'font-family',
    new RegExp(`^${fontName}-`),
  );
  // In a row, the backdrop is a sibling of the button.
  await expectFill(cell.locator('..'), fill);
}

test('a note’s style shows in all five views and in Search', async ({page}) => {
  await openSeededFolder(page, {}, [
    {title: 'Lisbon', font: 'lora', themeId: 'blueprint'},
  ]);

  for (const view of ['Thumbnail', 'List', 'To-do', 'Diary', 'Photo']) {
    await openTab(page, `${view} view`);
    await page.getByRole('tab', {name: view, selected: true}).waitFor();
    await expectNoteStyle(page, 'Lisbon', 'Lora', BLUEPRINT_FILL);
  }
  await openTab(page, 'Search');
  await page.getByLabel('Search notes').fill('Lisbon');
  await expectNoteStyle(page, 'Lisbon', 'Lora', BLUEPRINT_FILL);
});

test('restyling selected notes changes only the chosen field of those notes', async ({
  page,
}) => {
  await openSeededFolder(page, {font: 'lora', themeId: 'journal'}, [
    {title: 'Lisbon', font: 'caveat'},
    {title: 'Porto'},
    {title: 'Faro'},
  ]);
  await getButton(page, 'More').click();
  await getButton(page, 'Select notes').click();
  await page.getByRole('checkbox', {name: 'Lisbon'}).click();
  await page.getByRole('checkbox', {name: 'Porto'}).click();

  await getButton(page, 'Note style').click();
  await getRadio(page, 'Blueprint').click();
  await getButton(page, 'Save').click();

  await expectNoteStyle(page, 'Lisbon', 'Caveat', BLUEPRINT_FILL);
  await expectNoteStyle(page, 'Porto', 'Lora', BLUEPRINT_FILL);
  await expectNoteStyle(page, 'Faro', 'Lora', JOURNAL_FILL);
});

test('Use folder’s style makes a note follow its folder again', async ({
  page,
}) => {
  await openSeededFolder(page, {font: 'lora', themeId: 'journal'}, [
    {title: 'Lisbon', font: 'caveat', themeId: 'blueprint'},
  ]);

  await longPress(getNoteCell(page, 'Lisbon'));
  await getButton(page, 'Note style').click();
  await getButton(page, 'Use folder’s style').click();
  await getButton(page, 'Save').click();

  await expectNoteStyle(page, 'Lisbon', 'Lora', JOURNAL_FILL);
});

test.describe('unknown font, icon and background ids', () => {
  const readStoredRows = (page, table) =>
    page.evaluate(
      sql => window.tuckleaf.store.db.query(sql),
      `SELECT * FROM ${table}`,
    );

  test.beforeEach(({page}) =>
    openSeededFolder(page, UNKNOWN_STYLE, [
      {title: 'Lisbon', ...UNKNOWN_STYLE},
    ]),
  );

  test('show the defaults', async ({page}) => {
    await expectNoteStyle(page, 'Lisbon', 'Inter', '#FFFFFF');
    await expect(
      getNoteCell(page, 'Lisbon').locator('.lucide-folder'),
    ).toBeVisible();
  });

  test('stay stored when a note’s colour changes', async ({page}) => {
    await longPress(getNoteCell(page, 'Lisbon'));
    await getButton(page, 'Note style').click();
    await chooseStyle(page, {Colour: 'Teal'});
    await getButton(page, 'Save').click();

    await expect
      .poll(() => readStoredRows(page, 'notes'))
      .toMatchObject([{...UNKNOWN_STYLE, color: '#177F7C'}]);
  });

  test('stay stored when a folder is renamed', async ({page}) => {
    await getButton(page, 'More').click();
    await getButton(page, 'Edit folder').click();
    await page.getByLabel('Name').fill('Office');
    await getButton(page, 'Save').click();

    await expect
      .poll(() => readStoredRows(page, 'folders'))
      .toMatchObject([{...UNKNOWN_STYLE, name: 'Office'}]);
  });
});

test('the default style applies where note and folder set none', async ({
  page,
}) => {
  await openSeededFolder(page, {font: 'caveat'}, [{title: 'Lisbon'}]);
  await openSettingsRow(page, 'Appearance');
  await getButton(page, /^Background, font and size/).click();
  await chooseStyle(page, {Background: 'Journal', Font: 'Lora'});
  await getButton(page, 'Save').click();

  await openApp(page);
  await getFolderCard(page, 'Work').click();

  await expectNoteStyle(page, 'Lisbon', 'Caveat', JOURNAL_FILL);
});

test('Light and Dark override the system’s mode, and System follows it', async ({
  page,
}) => {
  const cases = [
    {choice: 'Dark', colorScheme: 'light', expectedInk: '#ECEFEC'},
    {choice: 'Light', colorScheme: 'dark', expectedInk: '#1F2622'},
    {choice: 'System', colorScheme: 'dark', expectedInk: '#ECEFEC'},
    {choice: 'System', colorScheme: 'light', expectedInk: '#1F2622'},
  ];
  const heading = getHeading(page, 'Appearance');
  await openApp(page);
  await openSettingsRow(page, 'Appearance');

  for (const {choice, colorScheme, expectedInk} of cases) {
    await page.emulateMedia({colorScheme});
    await getRadio(page, choice).click();
    await expect(heading).toHaveCSS('color', toCssColor(expectedInk));
  }
});

test('Home loads only the fonts and icons that it shows', async ({page}) => {
  await openApp(page);
  await seedFolder(page, {name: 'Travel', font: 'caveat', icon: 'plane'}, [
    {title: 'Lisbon', font: 'lora', icon: 'tram-front'},
  ]);

  await openApp(page);
  await page.locator('.lucide-plane').waitFor();

  await expect
    .poll(() => listLoadedFonts(page))
    .toEqual([
      'Caveat-Bold',
      'Fraunces-SemiBold',
      'Inter-Regular',
      'Inter-SemiBold',
    ]);
  const resourceUrls = await page.evaluate(() =>
    performance
      .getEntriesByType('resource')
      .map(({name}) => name)
      .join(),
  );
  expect(resourceUrls).toContain('/plane-');
  expect(resourceUrls).not.toContain('/tram-front-');
});
