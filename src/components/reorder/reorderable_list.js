import {FlashList} from '@shopify/flash-list';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {
  CENTERED_COLUMN,
  MARGIN,
  RADIUS,
  RAISED_SHADOW,
} from '../../theme/tokens';
import {LIST_DEFAULTS} from '../layout/list_defaults';
import {useDragReorder} from './use_drag_reorder';

const SHIFT_TRANSITION = {
  transitionProperty: 'transform',
  transitionDuration: 140,
};

/** Rows between the drag's origin and its target make room for the dragged row. */
function getShiftStyle({fromIndex, toIndex, height}, index) {
  if (index === fromIndex) {
    return styles.hiddenRow;
  }
  const isShiftedUp = index > fromIndex && index <= toIndex;
  const isShiftedDown = index < fromIndex && index >= toIndex;
  const translateY = (Number(isShiftedDown) - Number(isShiftedUp)) * height;
  return {...SHIFT_TRANSITION, transform: [{translateY}]};
}

/**
 * A one-column FlashList whose first `reorderableCount` rows can be dragged.
 * `renderItem` also receives `isDragged` for the copy that follows the finger.
 */
export function ReorderableList({
  listRef,
  data,
  renderItem,
  reorderableCount = data.length,
  onReorder,
  onLongPress,
  ...listProps
}) {
  const {gesture, drag, draggedRowTop, handleScroll} = useDragReorder({
    listRef,
    rowCount: reorderableCount,
    onReorder,
    onLongPress,
  });
  const draggedRowStyle = useAnimatedStyle(() => ({
    transform: [{translateY: draggedRowTop.get()}],
  }));
  const draggedItem = drag && data[drag.fromIndex];

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={styles.container}>
        <FlashList
          {...LIST_DEFAULTS}
          ref={listRef}
          data={data}
          onScroll={handleScroll}
          renderItem={info => (
            <Animated.View style={drag && getShiftStyle(drag, info.index)}>
              {renderItem(info)}
            </Animated.View>
          )}
          {...listProps}
        />
        {draggedItem && (
          <Animated.View
            aria-hidden
            style={[styles.draggedRow, draggedRowStyle]}>
            {renderItem({
              item: draggedItem,
              index: drag.fromIndex,
              isDragged: true,
            })}
          </Animated.View>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  container: {...CENTERED_COLUMN, flex: 1, overflow: 'hidden'},
  hiddenRow: {opacity: 0},
  draggedRow: {
    position: 'absolute',
    top: 0,
    left: MARGIN,
    right: MARGIN,
    borderRadius: RADIUS.card,
    boxShadow: RAISED_SHADOW,
  },
});
