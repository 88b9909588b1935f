import {Keyboard} from 'react-native';
import {GAP, MARGIN} from '../../theme/tokens';

/** The FlashList props that every list in the app starts from. */
export const LIST_DEFAULTS = {
  keyExtractor: item => item.id,
  keyboardShouldPersistTaps: 'handled',
  onScrollBeginDrag: () => Keyboard.dismiss(),
  // A row that is inserted at the top must scroll into view, not stay above it.
  maintainVisibleContentPosition: {disabled: true},
  onEndReachedThreshold: 1.5,
  contentContainerStyle: {paddingHorizontal: MARGIN, paddingVertical: GAP},
};

/** Grid cells have half a gap of padding, which the grid's own padding offsets. */
export const GRID_CELL_STYLE = {flex: 1, padding: GAP / 2};
export const GRID_CONTENT_STYLE = {
  paddingHorizontal: MARGIN - GAP / 2,
  paddingVertical: GAP / 2,
};
