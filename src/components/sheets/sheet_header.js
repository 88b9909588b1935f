import {useEffect} from 'react';
import {View} from 'react-native';
import {useScrollHandlers} from 'react-native-actions-sheet';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import {Text} from '../controls/text';
import {createThemedStyles} from '../hooks/use_theme';

const SWIPE_DISTANCE = 24;

/**
 * ActionSheet attaches a pan gesture to the whole sheet even without
 * `gestureEnabled`. It activates before a native scroll view does, and cancels it.
 */
function useDisabledSheetPan() {
  const [panGestureRef] = useScrollHandlers().simultaneousHandlers;
  useEffect(() => {
    panGestureRef.current?.enabled(false);
  }, [panGestureRef]);
}

/** The grabber and title row, which is the only part of a sheet that swipes. */
export function SheetHeader({title, leading, trailing, style, onSwipeDown}) {
  const styles = useStyles();
  useDisabledSheetPan();
  const swipeDown = usePanGesture({
    activeOffsetY: SWIPE_DISTANCE,
    disableReanimated: true,
    onActivate: onSwipeDown,
  });

  return (
    <GestureDetector gesture={swipeDown}>
      <View collapsable={false} style={style}>
        <View style={styles.grabber} />
        <View style={styles.row}>
          {leading}
          <Text
            variant="title"
            role="heading"
            numberOfLines={2}
            style={[styles.title, leading && styles.centeredTitle]}>
            {title}
          </Text>
          {trailing}
        </View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(theme => ({
  grabber: {
    width: 38,
    height: 5,
    alignSelf: 'center',
    marginTop: 8,
    marginBottom: 6,
    borderRadius: 3,
    backgroundColor: theme.line,
  },
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 8,
  },
  title: {flex: 1, paddingHorizontal: 8, paddingVertical: 4},
  centeredTitle: {textAlign: 'center'},
}));
