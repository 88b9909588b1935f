import {DOMParser} from '@xmldom/xmldom';
import range from 'lodash/range';
import uniqBy from 'lodash/uniqBy';
import {LITE_BACKGROUND_IDS} from '../../../src/rules/edition_limits';
import {MAX_FONT_SIZE, MIN_FONT_SIZE} from '../../../src/rules/limits';
import {
  getBackground,
  getCardBackground,
  getPatternTile,
} from '../../../src/theme/background';
import {buildBackgroundCss} from '../../../src/theme/background_css';
import {
  BACKGROUNDS,
  FEATURED_BACKGROUND_IDS,
} from '../../../src/theme/backgrounds/catalog';
import {getLineHeight} from '../../../src/theme/fonts';
import {getPalette} from '../../../src/theme/palette';
import {STICKY_COLORS} from '../../../src/theme/sticky_notes';

const THEME_IDS = BACKGROUNDS.map(({id}) => id);

describe('the catalogue', () => {
  test('has at least 40 backgrounds', () => {
    expect(BACKGROUNDS.length).toBeGreaterThanOrEqual(40);
  });

  test.each(['id', 'name'])('repeats no %s', property => {
    expect(uniqBy(BACKGROUNDS, property)).toHaveLength(BACKGROUNDS.length);
  });

  test('has every Lite and featured background', () => {
    expect(THEME_IDS).toEqual(
      expect.arrayContaining([
        ...LITE_BACKGROUND_IDS,
        ...FEATURED_BACKGROUND_IDS,
      ]),
    );
  });

  test.each(STICKY_COLORS)(
    'has the paper of a $name memo',
    ({themeId, light}) => {
      expect(getBackground(themeId, false).baseColor).toBe(light);
    },
  );

  test('has no light background in dark mode', () => {
    expect(THEME_IDS.filter(id => !getBackground(id, true).isDark)).toEqual([]);
  });
});

describe('getPatternTile', () => {
  test.each(['journal', 'letter', 'dotted', 'crosses', 'graph', 'engineer'])(
    'repeats %s once per line at every font size',
    themeId => {
      const background = getBackground(themeId, false);
      const lineHeights = range(MIN_FONT_SIZE, MAX_FONT_SIZE + 1).map(
        getLineHeight,
      );

      const tileHeights = lineHeights.map(
        lineHeight => getPatternTile(background, lineHeight).height,
      );

      expect(tileHeights).toEqual(lineHeights);
    },
  );

  test('omits rules when there is no line height', () => {
    expect(getPatternTile(getBackground('journal', false))).toBeNull();
  });
});

describe('getCardBackground', () => {
  test('draws the pattern on the tint of the folder’s colour', () => {
    const card = getCardBackground('picnic', false, '#177F7C');

    expect(card).toMatchObject({
      fill: [getPalette('#177F7C', false).tint],
      tile: getBackground('picnic', false).tile,
    });
  });

  test.each(['starry', 'photo:files/a.jpg'])('keeps %s unchanged', themeId => {
    expect(getCardBackground(themeId, true, '#177F7C')).toEqual(
      getBackground(themeId, true),
    );
  });
});

describe('buildBackgroundCss', () => {
  const buildCss = themeId =>
    buildBackgroundCss(getBackground(themeId, false), {
      lineHeight: 28,
      lineOffset: 12,
    });

  test('embeds the paths that the native cards draw', () => {
    const [, encodedSvg] = buildCss('waves').match(/svg\+xml,(.+)"/);
    const svg = new DOMParser().parseFromString(
      decodeURIComponent(encodedSvg),
      'image/svg+xml',
    );

    const paths = Array.from(svg.getElementsByTagName('path'), path => ({
      d: path.getAttribute('d'),
      stroke: path.getAttribute('stroke'),
      strokeWidth: Number(path.getAttribute('stroke-width')),
    }));

    expect(getPatternTile(getBackground('waves', false)).paths).toMatchObject(
      paths,
    );
  });

  test('starts the rules at lineOffset', () => {
    expect(buildCss('journal')).toMatch(/ 0 12px$/);
  });

  test('returns none for a background without a pattern', () => {
    expect(buildCss('dawn')).toBe('none');
  });
});
