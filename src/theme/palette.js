import {
  clampChroma,
  formatHex,
  modeLrgb,
  modeOklch,
  modeRgb,
  useMode as registerMode,
  wcagContrast,
} from 'culori/fn';
import memoize from 'lodash/memoize';

registerMode(modeRgb);
registerMode(modeLrgb);
const convertToOklch = registerMode(modeOklch);

const WHITE = '#FFFFFF';
const BLACK = '#000000';
const MAX_SOLID_LIGHTNESS = 0.52;

const MIN_TEXT_CONTRAST = 4.5;

export {wcagContrast as getContrast};

/** Returns the sRGB colour with the hue of `color` at an OKLCH `lightness`. */
export function setLightness(color, lightness, chromaFactor = 1) {
  const {c: chroma, h: hue} = convertToOklch(color);
  const tone = {mode: 'oklch', l: lightness, c: chroma * chromaFactor, h: hue};
  return formatHex(clampChroma(tone, 'oklch')).toUpperCase();
}

export function isDarkColor(color) {
  return wcagContrast(color, WHITE) >= MIN_TEXT_CONTRAST;
}

function getInkOn(color) {
  // Black has 4.5:1 on every colour on which white does not.
  return [WHITE, setLightness(color, 0.22, 1 / 3), BLACK].find(
    ink => wcagContrast(color, ink) >= MIN_TEXT_CONTRAST,
  );
}

/**
 * Derives a palette from any #RRGGBB `color`: `onBase` is readable on `base`,
 * `shade` on `tint` and the app's surfaces, and white on `solid`.
 */
export const getPalette = memoize(
  (color, isDark) => ({
    base: color,
    onBase: getInkOn(color),
    tint: setLightness(color, isDark ? 0.3 : 0.945, 1 / 3),
    shade: setLightness(color, isDark ? 0.82 : 0.44),
    solid: isDarkColor(color)
      ? color
      : setLightness(color, MAX_SOLID_LIGHTNESS),
  }),
  (color, isDark) => `${color} ${isDark}`,
);
