import mapValues from 'lodash/mapValues';
import {getBackground} from './background';
import {resolveColor} from './colors';
import {DEFAULT_FONT_SIZE, getFont} from './fonts';
import {resolveIcon} from './icons/icon_ids';
import {getPalette} from './palette';

/** The style fields of a note that follows its folder in everything. */
export const INHERITED_STYLE = {
  themeId: null,
  font: null,
  fontSize: null,
  color: null,
  icon: null,
};

export const STYLE_FIELDS = Object.keys(INHERITED_STYLE);

export function hasOwnStyle(item) {
  return STYLE_FIELDS.some(field => Boolean(item[field]));
}

/** Returns the style fields in which `items` differ from one another. */
export function listMixedFields(items) {
  return STYLE_FIELDS.filter(field =>
    items.some(item => item[field] !== items[0][field]),
  );
}

/** Takes each style field from the first of `sources` that sets it. */
export function cascadeStyle(sources) {
  return mapValues(
    INHERITED_STYLE,
    (_, field) => sources.find(source => source?.[field])?.[field],
  );
}

/** A missing value, or an id that this version lacks, gives the default. */
export function resolveStyle(fields, isDarkMode) {
  const color = resolveColor(fields.color);
  const background = getBackground(fields.themeId, isDarkMode, color);
  return {
    color,
    icon: resolveIcon(fields.icon),
    font: getFont(fields.font).id,
    fontSize: fields.fontSize ?? DEFAULT_FONT_SIZE,
    themeId: background.id,
    palette: getPalette(color, isDarkMode),
    background,
  };
}
