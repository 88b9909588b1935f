import {
  chooseFiles,
  expect,
  getButton,
  getFolderCard,
  getRadio,
  openApp,
  openTab,
  setFlag,
  test,
} from './support/fixtures';
import {longPress} from './support/gestures';
import {
  enterPasscode,
  seedPasscode,
  suspendAndResumeApp,
} from './support/locks';
import {chooseStyle, expectCheckedStyle, expectFill} from './support/style';

const getNameField = page => page.getByLabel('Name', {exact: true});
const getPreview = page => page.getByRole('img', {name: 'Preview'});

async function startNewFolder(page, name) {
  await getButton(page, 'New folder').click();
  await getNameField(page).fill(name);
}

async function saveAndRestart(page) {
  await getButton(page, 'Save').click();
  await getFolderCard(page, 'Travel').waitFor();
  await openApp(page);
}

test.beforeEach(async ({page}) => {
  await openApp(page);
  await startNewFolder(page, 'Travel');
});

test('the preview shows each choice before Save', async ({page}) => {
  await chooseStyle(page, {
    Colour: 'Teal',
    Icon: 'Star',
    Font: 'Lora',
    Background: 'Blueprint',
  });

  const preview = getPreview(page);
  await expectFill(preview, '#177F7C');
  await expect(preview.locator('.lucide-star')).toBeVisible();
  await expect(preview.getByText('Travel')).toHaveCSS(
    'font-family',
    'Lora-Bold',
  );
  await expectFill(preview, '#1B4072');
});

test('a folder’s style survives a restart', async ({page}) => {
  const choices = {
    Colour: 'Teal',
    Icon: 'Plane',
    Font: 'Caveat',
    Background: 'Graph',
  };
  await chooseStyle(page, choices);

  await saveAndRestart(page);

  await longPress(getFolderCard(page, 'Travel'));
  await getButton(page, 'Edit folder').click();
  await expectCheckedStyle(page, choices);
});

test('a name that is too long is refused and stays in the field', async ({
  page,
}) => {
  await getNameField(page).fill('a'.repeat(41));
  await getButton(page, 'Save').click();

  await expect(page.getByRole('alert')).toHaveText(
    'A name can have up to 40 characters.',
  );
  await expect(getNameField(page)).toHaveValue('a'.repeat(41));
});

test('every way of closing asks before it discards a typed name', async ({
  page,
}) => {
  const closeActions = [
    () => getButton(page, 'Cancel').click(),
    () => page.mouse.click(200, 10),
    () => page.keyboard.press('Escape'),
  ];
  for (const close of closeActions) {
    await close();
    await getButton(page, 'Keep editing').click();
    await expect(getNameField(page)).toHaveValue('Travel');
  }
});

test('Discard forgets the typed name', async ({page}) => {
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Discard').click();

  await getButton(page, 'Create a folder').click();
  await expect(getNameField(page)).toHaveValue('');
});

test('a typed name is restored after the app has locked', async ({page}) => {
  await seedPasscode(page, 'app');
  await suspendAndResumeApp(page);
  await enterPasscode(page);

  await getButton(page, 'New folder').click();
  await expect(getNameField(page)).toHaveValue('Travel');
});

test('a typed hex colour is offered as a recent one', async ({page}) => {
  await page.getByLabel('Hex code').fill(' 12ab9f');
  await saveAndRestart(page);

  await startNewFolder(page, 'Work');
  await getRadio(page, '#12AB9F').click();
  await expectFill(getPreview(page), '#12AB9F');
});

test('a mistyped hex code is explained and keeps the colour', async ({
  page,
}) => {
  await getRadio(page, 'Teal').click();
  await page.getByLabel('Hex code').focus();
  // react-native-web selects the text in a timer, which typing can overtake.
  await page.waitForFunction(() => String(getSelection()) === '#177F7C');
  await page.keyboard.type('#12345\n');

  await expect(page.getByRole('alert')).toHaveText(
    'Type a code such as #177F7C.',
  );
  await expect(getRadio(page, 'Teal')).toBeChecked();
});

test('dragging to a corner of the spectrum picks that colour', async ({
  page,
}) => {
  const spectrum = page.getByRole('slider', {name: 'Shade'});
  await spectrum.hover();
  const {x, y} = await spectrum.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x, y, {steps: 4});
  await page.mouse.up();

  await expect(page.getByLabel('Hex code')).toHaveValue('#FFFFFF');
});

test('searching for money finds the wallet', async ({page}) => {
  await openTab(page, 'Icon');
  await page.getByLabel('Search icons').fill('money');
  await getRadio(page, 'Wallet').click();

  await expect(getPreview(page).locator('.lucide-wallet')).toBeVisible();
});

test('a typed emoji becomes the icon', async ({page}) => {
  await openTab(page, 'Icon');
  await page.getByLabel('Search icons').fill('👩🏽‍🚀');
  await getRadio(page, '👩🏽‍🚀').click();
  await getButton(page, 'Save').click();

  await expect(getFolderCard(page, 'Travel')).toContainText('👩🏽‍🚀');
});

test('a photo background survives a restart', async ({page}) => {
  const photo = {
    name: 'photo.png',
    mimeType: 'image/png',
    buffer: await page.screenshot(),
  };
  await openTab(page, 'Background');
  await chooseFiles(page, getButton(page, 'Photo'), photo);
  await expect(getRadio(page, 'Photo')).toBeChecked();

  await saveAndRestart(page);

  await expect(getFolderCard(page, 'Travel').locator('img')).toHaveJSProperty(
    'naturalWidth',
    page.viewportSize().width,
  );
});

test('Lite explains a Full background and keeps the chosen one', async ({
  page,
}) => {
  await setFlag(page, 'edition', 'lite');
  await openApp(page);
  await startNewFolder(page, 'Travel');
  await chooseStyle(page, {Background: 'Picnic'});

  await getRadio(page, 'Dotted, Full only').click();
  await expect(page.getByText('Lite has 10 backgrounds.')).toBeVisible();
  await getButton(page, 'Not now').click();

  await expect(getRadio(page, 'Picnic')).toBeChecked();
});

test('a folder can follow the default font and background again', async ({
  page,
}) => {
  await chooseStyle(page, {Font: 'Lora', Background: 'Blueprint'});
  await getButton(page, 'Save').click();
  await longPress(getFolderCard(page, 'Travel'));
  await getButton(page, 'Edit folder').click();
  await openTab(page, 'Font');
  await getButton(page, 'Use the default font').click();
  await openTab(page, 'Background');
  await getButton(page, 'Use the default background').click();
  await getButton(page, 'Save').click();

  await expect
    .poll(() =>
      page.evaluate(() => window.tuckleaf.store.folders.active[0].toJSON()),
    )
    .toMatchObject({font: null, themeId: null});
});
