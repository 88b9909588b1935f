import {FONTS} from './font_families';

export {FONTS};

const LINE_HEIGHT_RATIO = 1.65;
const FACE_STYLES = [
  {isBold: false, isItalic: false},
  {isBold: true, isItalic: false},
  {isBold: false, isItalic: true},
  {isBold: true, isItalic: true},
];

const DEFAULT_FONT_ID = 'inter';
export const DEFAULT_FONT_SIZE = 17;

/** `fallback` is the CSS generic family for scripts that a font lacks. */
export const FONT_GROUPS = {
  sans: {name: 'Sans serif', fallback: 'system-ui'},
  serif: {name: 'Serif', fallback: 'serif'},
  handwriting: {name: 'Handwriting', fallback: 'system-ui'},
  typewriter: {name: 'Typewriter', fallback: 'monospace'},
};

/** The system's font and the bundled families. */
export const SELECTABLE_FONTS = [
  {id: 'system', name: 'System', group: 'sans', scale: 1},
  ...FONTS,
].map(font => ({...font, fallback: FONT_GROUPS[font.group].fallback}));

const fontsById = new Map(SELECTABLE_FONTS.map(font => [font.id, font]));

/** Returns the default font if `fontId` is unknown. */
export function getFont(fontId) {
  return fontsById.get(fontId) ?? fontsById.get(DEFAULT_FONT_ID);
}

function getPostScriptName({filePrefix, boldWeight}, {isBold, isItalic}) {
  const styleName = (isBold ? boldWeight : '') + (isItalic ? 'Italic' : '');
  return `${filePrefix}-${styleName || 'Regular'}`;
}

/** Returns the size at which the font looks as large as Inter at `fontSize`. */
export function getOpticalSize(fontId, fontSize) {
  return Math.round(fontSize * getFont(fontId).scale * 2) / 2;
}

/** An integer, so that ruled lines do not drift against the text. */
export function getLineHeight(fontSize) {
  return Math.round(fontSize * LINE_HEIGHT_RATIO);
}

/**
 * Returns a Text style. Do not combine it with fontWeight or fontStyle: Android
 * then looks for another file and falls back to the system font.
 */
export function getFontStyle(fontId, {isBold, isItalic, fontSize} = {}) {
  const font = getFont(fontId);
  const sizeStyle = fontSize && {fontSize: getOpticalSize(fontId, fontSize)};
  if (font.filePrefix) {
    const fontFamily = getPostScriptName(font, {isBold, isItalic});
    return {fontFamily, ...sizeStyle};
  }
  return {
    fontFamily: 'System',
    fontWeight: isBold ? 'bold' : 'normal',
    fontStyle: isItalic ? 'italic' : 'normal',
    ...sizeStyle,
  };
}

/** Returns `{fileName, isBold, isItalic}` for each of the font's files. */
export function getFontFaces(fontId) {
  const font = getFont(fontId);
  if (!font.filePrefix) {
    return [];
  }
  return FACE_STYLES.map(faceStyle => ({
    fileName: `${getPostScriptName(font, faceStyle)}.ttf`,
    ...faceStyle,
  }));
}
