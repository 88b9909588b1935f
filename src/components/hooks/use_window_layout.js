import {useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

const MIN_WIDE_WIDTH = 600;
const MIN_TALL_HEIGHT = 660;
const MIN_GRID_COLUMN_WIDTH = 190;

export function useWindowLayout() {
  const {width, height} = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const contentWidth = width - insets.left - insets.right;
  return {
    contentWidth,
    isWide: contentWidth >= MIN_WIDE_WIDTH,
    isShort: height < MIN_TALL_HEIGHT,
    isLandscape: width > height,
    gridColumnCount: Math.max(
      2,
      Math.floor(contentWidth / MIN_GRID_COLUMN_WIDTH),
    ),
  };
}
