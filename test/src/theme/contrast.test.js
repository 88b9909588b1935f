import {formatHex, interpolate, wcagContrast} from 'culori';
import fc from 'fast-check';
import range from 'lodash/range';
import {
  getBackground,
  getCardBackground,
  getPatternTile,
} from '../../../src/theme/background';
import {BACKGROUNDS} from '../../../src/theme/backgrounds/catalog';
import {NAMED_COLORS} from '../../../src/theme/colors';
import {getPalette} from '../../../src/theme/palette';
import {STICKY_COLORS} from '../../../src/theme/sticky_notes';
import {HIGHLIGHT_COLORS, TEXT_COLORS} from '../../../src/theme/text_colors';
import {DARK_THEME, LIGHT_THEME} from '../../../src/theme/tokens';

const MIN_CONTRAST = 4.5;
const THEME_IDS = [...BACKGROUNDS.map(({id}) => id), 'photo:files/a.jpg'];
const GAMUT_CORNERS = [
  '#000000',
  '#FF0000',
  '#00FF00',
  '#0000FF',
  '#FFFF00',
  '#FF00FF',
  '#00FFFF',
  '#FFFFFF',
];

function listLowContrastPairs(inks, surfaces) {
  return inks.flatMap(ink =>
    surfaces
      .map(surface => ({ink, surface, contrast: wcagContrast(ink, surface)}))
      .filter(({contrast}) => !(contrast >= MIN_CONTRAST)),
  );
}

/** Lists what text can land on: gradient steps, drawn shapes, photo extremes. */
function listSurfaces(background) {
  const {baseColor, fill, photoOpacity, photoUri} = background;
  const getFillColor = interpolate([baseColor, ...fill]);
  const paths = getPatternTile(background, 28)?.paths ?? [];
  const photoColors = photoUri ? GAMUT_CORNERS : [];
  const surfaces = [
    ...range(25).map(step => getFillColor(step / 24)),
    ...paths.map(path => path.stroke ?? path.fill),
    ...photoColors.map(color => interpolate([baseColor, color])(photoOpacity)),
  ];
  return [...new Set(surfaces.map(color => formatHex(color)))];
}

function listForms(colors, {isDark}) {
  return colors.map(color => (isDark ? color.dark : color.light));
}

function listInks(background) {
  const {ink, mutedInk, dangerInk, linkInk} = background;
  return [
    ink,
    mutedInk,
    dangerInk,
    linkInk,
    ...listForms(TEXT_COLORS, background),
  ];
}

function assertForAnyColor(listFailures, randomColorCount = 1000) {
  const colors = fc
    .integer({min: 0, max: 0xffffff})
    .map(value => `#${value.toString(16).padStart(6, '0')}`);
  const examples = [...GAMUT_CORNERS, ...NAMED_COLORS.map(({hex}) => hex)];
  fc.assert(
    fc.property(fc.noBias(colors), color => {
      expect(listFailures(color)).toEqual([]);
    }),
    {
      seed: 1,
      examples: examples.map(color => [color]),
      numRuns: examples.length + randomColorCount,
    },
  );
}

describe.each([
  ['light', LIGHT_THEME],
  ['dark', DARK_THEME],
])('4.5:1 contrast in %s mode', (_, theme) => {
  test.each(THEME_IDS)('every ink on %s and its highlights', themeId => {
    const background = getBackground(themeId, theme.isDark);
    const surfaces = [
      ...listSurfaces(background),
      ...listForms(HIGHLIGHT_COLORS, background),
    ];

    expect(listLowContrastPairs(listInks(background), surfaces)).toEqual([]);
  });

  test('the ink on every Quick Memo colour', () => {
    const surfaces = listForms(STICKY_COLORS, theme);

    expect(listLowContrastPairs([theme.onSticky], surfaces)).toEqual([]);
  });

  test('every ink on Tinted paper of any colour', () => {
    assertForAnyColor(color => {
      const background = getBackground('tinted', theme.isDark, color);
      return listLowContrastPairs(listInks(background), background.fill);
    });
  });

  test('the name and count on a folder card of any colour and background', () => {
    assertForAnyColor(
      color =>
        THEME_IDS.flatMap(themeId => {
          const card = getCardBackground(themeId, theme.isDark, color);
          return listLowContrastPairs(
            [card.ink, card.mutedInk],
            listSurfaces(card),
          );
        }),
      40,
    );
  });

  test('the shade of any colour on its tint and on the app’s surfaces', () => {
    assertForAnyColor(color => {
      const {shade, tint} = getPalette(color, theme.isDark);
      return listLowContrastPairs(
        [shade, theme.ink],
        [tint, theme.canvas, theme.surface],
      );
    });
  });

  test('the icon on a badge of any colour', () => {
    assertForAnyColor(color =>
      listLowContrastPairs([getPalette(color, theme.isDark).onBase], [color]),
    );
  });

  test('the white tick on a checkbox of any colour', () => {
    assertForAnyColor(color =>
      listLowContrastPairs(
        ['#FFFFFF'],
        [getPalette(color, theme.isDark).solid],
      ),
    );
  });
});
