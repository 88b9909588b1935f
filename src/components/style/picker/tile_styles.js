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
  emptyFrame: {borderStyle: 'dashed', borderColor: theme.muted},
  cornerIcon: {position: 'absolute', top: 5, right: 5},
  caption: {
    marginHorizontal: -4,
    paddingTop: 4,
    fontSize: 12,
    textAlign: 'center',
  },
}));
