import clamp from 'lodash/clamp';
import {useEffect, useRef, useState} from 'react';
import {usePanGesture} from 'react-native-gesture-handler';
import {useSharedValue} from 'react-native-reanimated';
import useLatestCallback from 'use-latest-callback';
import {useStores} from '../hooks/use_stores';

const LONG_PRESS_MS = 300;
const MAX_STATIONARY_DISTANCE = 8;
const AUTO_SCROLL_ZONE = 64;
const MAX_AUTO_SCROLL_STEP = 16;

/** Binary-searches the first `rowCount` rows for the one at viewport `y`. */
function findRowIndex(list, rowCount, y) {
  let low = 0;
  let high = rowCount - 1;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (getRowFrame(list, middle).top <= y) {
      low = middle;
    } else {
      high = middle - 1;
    }
  }
  return low;
}

function getRowFrame(list, index) {
  const {y, height} = list.getLayout(index);
  const top =
    y + list.getFirstItemOffset() - list.getAbsoluteLastScrollOffset();
  return {top, height};
}

function scrollNearEdge(list, y) {
  const zoneEnd = list.getWindowSize().height - AUTO_SCROLL_ZONE;
  const overshoot = y - clamp(y, AUTO_SCROLL_ZONE, zoneEnd);
  if (overshoot !== 0) {
    const step =
      clamp(overshoot / AUTO_SCROLL_ZONE, -1, 1) * MAX_AUTO_SCROLL_STEP;
    const offset = Math.max(0, list.getAbsoluteLastScrollOffset() + step);
    list.scrollToOffset({offset, animated: false});
  }
}

/**
 * Long-press dragging over a FlashList, with one gesture for the whole list so
 * that rows stay virtualised. A long press without movement calls `onLongPress`.
 */
export function useDragReorder({listRef, rowCount, onReorder, onLongPress}) {
  const {haptics} = useStores().services;
  const [drag, setDrag] = useState(null);
  const pointer = useRef({y: 0, grabOffset: 0, hasMoved: false}).current;
  const draggedRowTop = useSharedValue(0);

  function startDrag({y}) {
    const index = findRowIndex(listRef.current, rowCount, y);
    const {top, height} = getRowFrame(listRef.current, index);
    if (y >= top && y <= top + height) {
      Object.assign(pointer, {y, grabOffset: y - top, hasMoved: false});
      draggedRowTop.set(top);
      haptics.trigger('selection');
      setDrag({fromIndex: index, toIndex: index, height});
    }
  }

  function moveDrag({y, translationY}) {
    pointer.y = y;
    pointer.hasMoved ||= Math.abs(translationY) > MAX_STATIONARY_DISTANCE;
    draggedRowTop.set(y - pointer.grabOffset);
  }

  function endDrag({canceled}) {
    setDrag(null);
    if (!drag || canceled) {
      return;
    }
    const toIndex = findRowIndex(listRef.current, rowCount, pointer.y);
    if (!pointer.hasMoved) {
      onLongPress?.(drag.fromIndex);
    } else if (toIndex !== drag.fromIndex) {
      onReorder(drag.fromIndex, toIndex);
    }
  }

  const updateDropIndex = useLatestCallback(() => {
    if (!pointer.hasMoved) {
      return;
    }
    scrollNearEdge(listRef.current, pointer.y);
    const toIndex = findRowIndex(listRef.current, rowCount, pointer.y);
    setDrag(current =>
      current && current.toIndex !== toIndex ? {...current, toIndex} : current,
    );
  });

  const isDragging = drag !== null;
  useEffect(() => {
    if (!isDragging) {
      return;
    }
    let frameId = requestAnimationFrame(function runFrame() {
      updateDropIndex();
      frameId = requestAnimationFrame(runFrame);
    });
    return () => cancelAnimationFrame(frameId);
  }, [isDragging, updateDropIndex]);

  const gesture = usePanGesture({
    enabled: rowCount > 0,
    activateAfterLongPress: LONG_PRESS_MS,
    disableReanimated: true,
    onActivate: startDrag,
    onUpdate: moveDrag,
    onDeactivate: endDrag,
  });

  return {gesture, drag, draggedRowTop};
}
