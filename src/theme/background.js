import memoize from 'lodash/memoize';
import {BACKGROUNDS, DEFAULT_BACKGROUND_ID} from './backgrounds/catalog';
import {getPhotoFileUri, PHOTO_BACKGROUND} from './backgrounds/photo';
import {DEFAULT_COLOR} from './colors';
import {getPalette, isDarkColor, setLightness} from './palette';
import {TEXT_COLORS} from './text_colors';

const DANGER_COLOR = TEXT_COLORS.find(({id}) => id === 'red');
const LINK_COLOR = TEXT_COLORS.find(({id}) => id === 'blue');

// OKLCH lightness values of a form that is derived from one colour.
const TINTED_LIGHTNESS = {
  light: {marks: [0.885, 0.915], ink: 0.25},
  dark: {marks: [0.37, 0.335], ink: 0.95},
};

const descriptionsById = new Map(
  BACKGROUNDS.map(description => [description.id, description]),
);

const getModeName = isDark => (isDark ? 'dark' : 'light');
const joinArguments = (...values) => values.join(' ');

function getDescription(themeId) {
  const photoUri = getPhotoFileUri(themeId);
  if (photoUri) {
    return {...PHOTO_BACKGROUND, id: themeId, photoUri};
  }
  return (
    descriptionsById.get(themeId) ?? descriptionsById.get(DEFAULT_BACKGROUND_ID)
  );
}

function buildTintedForm(color, isDark) {
  const {marks, ink} = TINTED_LIGHTNESS[getModeName(isDark)];
  return {
    fill: [getPalette(color, isDark).tint],
    marks: marks.map(lightness => setLightness(color, lightness, 0.45)),
    ink: setLightness(color, ink, 0.15),
  };
}

function buildBackground({id, name, tile, buildTile, photoUri}, form) {
  const [baseColor] = form.fill;
  const isDark = isDarkColor(baseColor);
  return {
    id,
    name,
    tile,
    buildTile,
    photoUri,
    marks: [],
    ...form,
    baseColor,
    isDark,
    mutedInk: setLightness(form.ink, isDark ? 0.84 : 0.44),
    dangerInk: DANGER_COLOR[getModeName(isDark)],
    linkInk: LINK_COLOR[getModeName(isDark)],
  };
}

/**
 * Returns the form of a background for the app's mode, or of the default
 * background if `themeId` is unknown. Only "Tinted" depends on `color`.
 */
export const getBackground = memoize(
  (themeId, isDarkMode, color = DEFAULT_COLOR) => {
    const description = getDescription(themeId);
    const form = description.isTinted
      ? buildTintedForm(color, isDarkMode)
      : description[getModeName(isDarkMode)];
    return buildBackground(description, form);
  },
  joinArguments,
);

/**
 * Returns the background of a folder's card, which shows `color` too: a pattern
 * is redrawn in that colour, and a bare fill is blended from its tint. Photos
 * and the dark backgrounds are shown unchanged.
 */
export const getCardBackground = memoize((themeId, isDarkMode, color) => {
  const background = getBackground(themeId, isDarkMode, color);
  const isAlwaysDark = getBackground(themeId, false, color).isDark;
  if (isAlwaysDark || background.photoUri) {
    return background;
  }
  const form = buildTintedForm(color, isDarkMode);
  const isBlended =
    background.marks.length === 0 && background.id !== DEFAULT_BACKGROUND_ID;
  const fill = isBlended ? [...form.fill, ...background.fill] : form.fill;
  return buildBackground(background, {...form, fill});
}, joinArguments);

function getPathAttributes({mark, strokeWidth, ...geometry}, marks) {
  const color = marks[mark % marks.length];
  if (!strokeWidth) {
    return {...geometry, fill: color};
  }
  return {
    ...geometry,
    fill: 'none',
    stroke: color,
    strokeWidth,
    strokeLinecap: 'round',
  };
}

/**
 * Returns the repeating tile as `{width, height, paths}`, or null if there is
 * none. Each path is a set of SVG attributes with camelCase names.
 */
export function getPatternTile(background, lineHeight) {
  const tile = background.tile ?? background.buildTile?.(lineHeight);
  if (!tile) {
    return null;
  }
  return {
    width: tile.width,
    height: tile.height,
    paths: tile.shapes.map(shape => getPathAttributes(shape, background.marks)),
  };
}
