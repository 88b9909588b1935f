import {RADIUS} from '../../../theme/tokens';
import {createThemedStyles} from '../../hooks/use_theme';

/** A framed sample above its caption. */
export const useTileStyles = createThemedStyles(theme => ({
  frame: {
    height: 66,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: theme.line,
    borderRadius: RADIUS.control,
  },
  sample: {position: 'absolute', inset: 0},
  // At full size, a tile would show only one motif of a pattern.
  zoomedOutSample: {
    position: 'absolute',
    inset: '-34%',
    transform: [{scale: 0.6}],
  },
  emptyFrame: {borderStyle: 'dashed', borderColor: theme.muted},
  cornerIcon: {position: 'absolute', top: 5, right: 5},
  caption: {
    paddingTop: 4,
    fontSize: 12,
    textAlign: 'center',
  },
}));
