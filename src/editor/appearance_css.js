import {buildBackgroundCss} from '../theme/background_css';
import {getFont} from '../theme/fonts';
import {HIGHLIGHT_COLORS, TEXT_COLORS} from '../theme/text_colors';
import {LIGHT_THEME, MARGIN, MAX_COLUMN_WIDTH} from '../theme/tokens';
import {getColorForm, getNoteMetrics} from './note_metrics';

/** Returns the style sheet that sets page/page.css's variables for one note. */
export function buildAppearanceCss(noteStyle, {fontScale, isMotionEnabled}) {
  const {background, font, palette} = noteStyle;
  const metrics = getNoteMetrics(noteStyle, fontScale);
  const buildColorRules = (tagName, property, colors) =>
    colors.map(
      color =>
        `${tagName}[data-color="${color.id}"] {${property}: ${getColorForm(color, background)}}`,
    );
  return [
    `:root {
      --font-family: "${font}", ${getFont(font).fallback};
      --font-size: ${metrics.fontSize}px;
      --line-height: ${metrics.lineHeight}px;
      --title-font-size: ${metrics.titleFontSize}px;
      --title-line-height: ${metrics.titleLineHeight}px;
      --mask-color: ${metrics.maskColor};
      --code-font-size: ${metrics.codeFontSize}px;
      --checkbox-size: ${metrics.checkboxSize}px;
      --list-indent: ${metrics.listIndent}px;
      --item-padding: ${metrics.itemPadding}px;
      --cell-padding: ${metrics.cellPadding}px;
      --margin: ${MARGIN}px;
      --column-width: ${MAX_COLUMN_WIDTH}px;
      --pattern: ${buildBackgroundCss(background, metrics)};
      --base-color: ${background.baseColor};
      --ink: ${background.ink};
      --muted-ink: ${background.mutedInk};
      --link-ink: ${background.linkInk};
      --fill: ${metrics.fillColor};
      --code-block-color: ${metrics.codeBlockColor};
      --border: ${metrics.borderColor};
      --checked-color: ${palette.solid};
      --match-color: ${LIGHT_THEME.highlight};
      --match-ink: ${LIGHT_THEME.ink};
      --transition-duration: ${isMotionEnabled ? 120 : 0}ms;
    }`,
    ...Object.entries(metrics.headingFontSizes).map(
      ([tagName, fontSize]) => `${tagName} {font-size: ${fontSize}px}`,
    ),
    ...buildColorRules('span', 'color', TEXT_COLORS),
    ...buildColorRules('mark', 'background', HIGHLIGHT_COLORS),
  ].join('\n');
}
