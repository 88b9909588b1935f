import {memo} from 'react';
import {BackdropFill} from './backdrop_fill';
import {TiledPattern} from './tiled_pattern';
import {usePatternTile} from './use_pattern_tile';

/**
 * Fills its parent with `background`. Rules are drawn only with a `lineHeight`,
 * for text whose first line starts at `lineOffset`.
 */
export const Backdrop = memo(function Backdrop({
  background,
  lineHeight,
  lineOffset,
  patternOpacity,
}) {
  const tile = usePatternTile(background, lineHeight);
  return (
    <BackdropFill background={background}>
      {tile && (
        <TiledPattern
          tile={tile}
          offset={lineOffset}
          opacity={patternOpacity}
        />
      )}
    </BackdropFill>
  );
});
