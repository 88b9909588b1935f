import {useEffect, useRef, useState} from 'react';
import {usePanGesture} from 'react-native-gesture-handler';
import {useSharedValue} from 'react-native-reanimated';
import useLatestCallback from 'use-latest-callback';
import {useStores} from '../hooks/use_stores';
import {createListViewport} from './list_viewport';

const LONG_PRESS_MS = 300;
const MAX_STATIONARY_DISTANCE = 8;

/**
 * Long-press dragging over a FlashList, with one gesture for the whole list so
 * that rows stay virtualised. A long press without movement calls `onLongPress`.
 */
export function useDragReorder({listRef, rowCount, onReorder, onLongPress}) {
  const {haptics} = useStores().services;
  const [viewport] = useState(() => createListViewport(listRef));
  const [drag, setDrag] = useState(null);
  const pointer = useRef({y: 0, grabOffset: 0, hasMoved: false}).current;
  const draggedRowTop = useSharedValue(0);

  function startDrag({y}) {
    const index = viewport.findRowIndex(rowCount, y);
    const {top, height} = viewport.getRowFrame(index);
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
    const toIndex = viewport.findRowIndex(rowCount, pointer.y);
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
    viewport.scrollNearEdge(pointer.y);
    const toIndex = viewport.findRowIndex(rowCount, pointer.y);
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

  return {gesture, drag, draggedRowTop, handleScroll: viewport.handleScroll};
}
