import {FONTS, getFontStyle} from '../../src/theme/fonts';
import {
  chooseMenuItem,
  expectBodyHtml,
  getEditor,
  getEditorFrame,
  openNote,
  openSeededNote,
} from './support/editor';
import {
  expect,
  getButton,
  getFolderCard,
  openApp,
  test,
} from './support/fixtures';
import {getNoteCell} from './support/lists';
import {
  chooseStyle,
  expectCheckedStyle,
  listLoadedFonts,
  toCssColor,
} from './support/style';

const FACES_HTML =
  '<p>upright</p><p><strong>heavy</strong> <em>slanted</em> <strong><em>both</em></strong></p>';
const FACES_BY_WORD = {
  upright: {},
  heavy: {isBold: true},
  slanted: {isItalic: true},
  both: {isBold: true, isItalic: true},
};

function setNoteFont(page, fontId) {
  return page.evaluate(
    font => window.tuckleaf.store.editor.session.changeFields({font}),
    fontId,
  );
}

test('all four faces of every font load in the editor', async ({page}) => {
  await openSeededNote(page, {bodyHtml: FACES_HTML});
  const editor = getEditor(page);

  for (const {id} of FONTS) {
    await setNoteFont(page, id);

    await expect(editor).toHaveCSS('font-family', new RegExp(`^"?${id}"?,`));
    await expect
      .poll(async () =>
        (await listLoadedFonts(editor)).filter(name => name === id),
      )
      .toHaveLength(4);
  }
});

test('all four faces of every font load in Read-only', async ({page}) => {
  await openSeededNote(page, {bodyHtml: FACES_HTML, readOnly: true});
  const expectedFamilies = [];

  for (const {id} of FONTS) {
    await setNoteFont(page, id);
    for (const [word, face] of Object.entries(FACES_BY_WORD)) {
      const {fontFamily} = getFontStyle(id, face);
      const text = page.getByRole('article').getByText(word, {exact: true});
      await expect(text).toHaveCSS('font-family', fontFamily);
      expectedFamilies.push(fontFamily);
    }
  }

  await expect
    .poll(() => listLoadedFonts(page))
    .toEqual(expect.arrayContaining(expectedFamilies));
});

test('a note’s style survives a restart', async ({page}) => {
  const choices = {
    Background: 'Dawn',
    Font: 'Nunito',
    Colour: 'Rose',
    Icon: 'Star',
  };
  await openSeededNote(page);
  await getButton(page, 'Note style').click();
  await chooseStyle(page, choices);
  await page.keyboard.press('Escape');
  await getButton(page, 'Back').click();
  await getNoteCell(page, 'Plan').locator('.lucide-star').waitFor();

  await openApp(page);
  await getFolderCard(page, 'Work').click();
  await openNote(page, 'Plan');
  await getButton(page, 'Note style').click();

  await expectCheckedStyle(page, choices);
});

test('ruled lines follow the text at the smallest and largest size', async ({
  page,
}) => {
  await openSeededNote(page, {themeId: 'journal'});
  await getButton(page, 'Note style').click();
  const slider = page.getByRole('slider', {name: 'Text size'});
  const body = getEditorFrame(page).locator('body');
  await slider.hover();
  const {width, height} = await slider.boundingBox();
  const cases = [
    {x: 2, fontSize: 10, lineHeight: 17},
    {x: width - 2, fontSize: 36, lineHeight: 59},
  ];

  for (const {x, fontSize, lineHeight} of cases) {
    await slider.click({position: {x, y: height / 2}});

    await expect(body).toHaveCSS('font-size', `${fontSize}px`);
    await expect(body).toHaveCSS('line-height', `${lineHeight}px`);
    await expect(body).toHaveCSS(
      'background-image',
      new RegExp(encodeURIComponent(`height="${lineHeight}"`)),
    );
  }
});

test.describe('blue text on a yellow highlight', () => {
  const bodyHtml =
    '<p><mark data-color="yellow"><span data-color="blue">tiles</span></mark></p>';
  const COLORS_BY_SCHEME = {
    light: {text: '#154CB8', highlight: '#FFD84D'},
    dark: {text: '#A6CBFF', highlight: '#614F00'},
  };

  /** Runs in the page. Returns the text's colour and the nearest fill behind it. */
  function readColors(element) {
    let filled = element;
    while (getComputedStyle(filled).backgroundColor.startsWith('rgba')) {
      filled = filled.parentElement;
    }
    return [
      getComputedStyle(element).color,
      getComputedStyle(filled).backgroundColor,
    ];
  }

  async function expectColorsToFollowScheme(page, container) {
    for (const colorScheme of ['light', 'dark', 'light']) {
      const {text, highlight} = COLORS_BY_SCHEME[colorScheme];
      await page.emulateMedia({colorScheme});
      await expect
        .poll(() => container.getByText('tiles').evaluate(readColors))
        .toEqual([text, highlight].map(toCssColor));
    }
  }

  test.beforeEach(({page}) => openSeededNote(page, {bodyHtml}));

  test('follows the mode in the editor without changing the note', async ({
    page,
  }) => {
    await expectColorsToFollowScheme(page, getEditor(page));

    await expectBodyHtml(page, bodyHtml);
  });

  test('follows the mode in Read-only', async ({page}) => {
    await chooseMenuItem(page, 'Read-only');

    await expectColorsToFollowScheme(page, page.getByRole('article'));
  });
});
