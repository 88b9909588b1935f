// Maps a foreign CSS colour to the note colour with the nearest hue.
import {modeHsl, modeOklch, modeRgb, useMode as registerMode} from 'culori/fn';
import attempt from 'lodash/attempt';
import minBy from 'lodash/minBy';
import {HIGHLIGHT_COLORS, TEXT_COLORS} from '../../../theme/text_colors';

// Below these, a colour is black, white or grey, and follows the note instead.
const MIN_TEXT_CHROMA = 0.06;
const MIN_HIGHLIGHT_CHROMA = 0.025;

registerMode(modeRgb);
registerMode(modeHsl);
const toOklch = registerMode(modeOklch);

function getHueDistance(firstHue, secondHue) {
  const difference = Math.abs(firstHue - secondHue);
  return Math.min(difference, 360 - difference);
}

function findNearestColorId(cssColor, noteColors, minChroma) {
  // culori throws for some malformed colours, and returns undefined for others.
  const color = attempt(toOklch, cssColor);
  if ((color?.c ?? 0) < minChroma) {
    return null;
  }
  const candidates = noteColors
    .map(({id, light}) => ({id, ...toOklch(light)}))
    .filter(candidate => candidate.c >= minChroma);
  return minBy(candidates, ({h}) => getHueDistance(h, color.h)).id;
}

export function findTextColorId(cssColor) {
  return findNearestColorId(cssColor, TEXT_COLORS, MIN_TEXT_CHROMA);
}

export function findHighlightId(cssColor) {
  return findNearestColorId(cssColor, HIGHLIGHT_COLORS, MIN_HIGHLIGHT_CHROMA);
}
