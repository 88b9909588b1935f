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
  // On ruled paper, padding would push text off the lines, and the lines would
  // cross the title.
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
    itemPadding: isRuled ? 0 : Math.max(0, (TOUCH_TARGET - lineHeight) / 2),
    cellPadding: isRuled ? 0 : 4,
    titleBackground: isRuled ? background.baseColor : 'transparent',
    fillColor: background.ink + FILL_ALPHA_HEX,
    // Opaque, so that it hides ruled lines.
    codeBlockColor: formatHex(
      blend([background.baseColor, background.ink + FILL_ALPHA_HEX]),
    ),
    borderColor: background.ink + BORDER_ALPHA_HEX,
  };
}

/** Returns the form of a text or highlight colour that suits `background`. */
export function getColorForm(color, background) {
  return background.isDark ? color.dark : color.light;
}
