import countBy from 'lodash/countBy';
import minBy from 'lodash/minBy';

export const NAMED_COLORS = [
  {name: 'Red', hex: '#C93B35'},
  {name: 'Coral', hex: '#E8705A'},
  {name: 'Orange', hex: '#E8892B'},
  {name: 'Amber', hex: '#E9AE2B'},
  {name: 'Yellow', hex: '#F0D23C'},
  {name: 'Lime', hex: '#A3C23C'},
  {name: 'Olive', hex: '#6B7530'},
  {name: 'Green', hex: '#33824D'},
  {name: 'Mint', hex: '#6CCBA5'},
  {name: 'Teal', hex: '#177F7C'},
  {name: 'Cyan', hex: '#3DB4CE'},
  {name: 'Sky', hex: '#6CAEEB'},
  {name: 'Blue', hex: '#2F6BD0'},
  {name: 'Navy', hex: '#2A4277'},
  {name: 'Indigo', hex: '#5652C4'},
  {name: 'Lavender', hex: '#A898E6'},
  {name: 'Purple', hex: '#8747B8'},
  {name: 'Plum', hex: '#7C3663'},
  {name: 'Pink', hex: '#EC8DB5'},
  {name: 'Rose', hex: '#C73A6C'},
  {name: 'Sand', hex: '#CDB48A'},
  {name: 'Brown', hex: '#845A3C'},
  {name: 'Slate', hex: '#5F6F7E'},
  {name: 'Charcoal', hex: '#33383B'},
];

export const DEFAULT_COLOR = '#33824D';

const MAX_RECENT_COLORS = 6;
// Coprime with the number of named colours, so it visits each of them once
// and consecutive folders get distant hues.
const SUGGESTION_STRIDE = 7;
const FIRST_SUGGESTION_INDEX = 12;

/** Returns `text` as #RRGGBB, or null if it is not 3 or 6 hex digits. */
export function parseHexColor(text) {
  const digits = text
    .normalize('NFKC')
    .replace(/[\s#;]/g, '')
    .toUpperCase();
  if (!/^([0-9A-F]{3}){1,2}$/.test(digits)) {
    return null;
  }
  return `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`;
}

/** Returns #RRGGBB: the default colour if `color` is missing or malformed. */
export function resolveColor(color) {
  return parseHexColor(color ?? '') ?? DEFAULT_COLOR;
}

/** Returns `recentColors` with `color` first. Named colours are not recorded. */
export function addRecentColor(recentColors, color) {
  if (NAMED_COLORS.some(({hex}) => hex === color)) {
    return recentColors;
  }
  return [...new Set([color, ...recentColors])].slice(0, MAX_RECENT_COLORS);
}

/** Returns a named colour that occurs least often in `usedColors`. */
export function suggestColor(usedColors) {
  const useCounts = countBy(usedColors);
  const candidates = NAMED_COLORS.map((_, step) => {
    const index = FIRST_SUGGESTION_INDEX + step * SUGGESTION_STRIDE;
    return NAMED_COLORS[index % NAMED_COLORS.length].hex;
  });
  return minBy(candidates, color => useCounts[color] ?? 0);
}
