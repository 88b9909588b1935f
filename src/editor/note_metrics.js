// The sizes and colours that the editor page and Read-only share.
import {blend, formatHex} from 'culori/fn';
import {getLineHeight, getOpticalSize} from '../theme/fonts';
import {TOUCH_TARGET} from '../theme/tokens';

export const MIN_CELL_WIDTH = 96;

const FILL_ALPHA_HEX = '14';
const BORDER_ALPHA_HEX = '40';

/** `fontScale` is the system's text size, which native text applies by itself. */
export function getNoteMetrics(noteStyle, fontScale = 1) {
  const {background, font} = noteStyle;
  const size = noteStyle.fontSize * fontScale;
  const lineHeight = getLineHeight(size);
  const fillColor = background.ink + FILL_ALPHA_HEX;
  const isRuled = Boolean(background.buildTile);
  const scaleFont = ratio => getOpticalSize(font, size * ratio);
  return {
    fontSize: scaleFont(1),
    lineHeight,
    titleFontSize: scaleFont(1.55),
    titleLineHeight: Math.round(lineHeight * 1.25),
    headingFontSizes: {
      h1: scaleFont(1.35),
      h2: scaleFont(1.18),
      h3: scaleFont(1.04),
    },
    codeFontSize: Math.round(size * 0.88),
    checkboxSize: Math.round(size * 1.15),
    listIndent: Math.round(size * 1.8),
    // Padding would push text off ruled lines.
    itemPadding: isRuled ? 0 : Math.max(0, (TOUCH_TARGET - lineHeight) / 2),
    cellPadding: isRuled ? 0 : 4,
    // Ruled lines would cross the title, tables and code, so these cover them.
    maskColor: isRuled ? background.baseColor : 'transparent',
    codeBlockColor: isRuled
      ? formatHex(blend([background.baseColor, fillColor]))
      : fillColor,
    fillColor,
    borderColor: background.ink + BORDER_ALPHA_HEX,
  };
}

/** Returns the form of a text or highlight colour that suits `background`. */
export function getColorForm(color, background) {
  return background.isDark ? color.dark : color.light;
}
