import {useMemo} from 'react';
import {PixelRatio} from 'react-native';
import {getPatternTile} from '../../theme/background';

/** Text scales `lineHeight` by the system's text size and rounds up to a pixel. */
function getRenderedLineHeight(lineHeight) {
  const density = PixelRatio.get();
  return Math.ceil(lineHeight * PixelRatio.getFontScale() * density) / density;
}

/** Returns the tile for native text of `lineHeight`, or null if there is none. */
export function usePatternTile(background, lineHeight) {
  const renderedLineHeight = lineHeight && getRenderedLineHeight(lineHeight);
  return useMemo(
    () => getPatternTile(background, renderedLineHeight),
    [background, renderedLineHeight],
  );
}
