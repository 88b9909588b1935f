import clamp from 'lodash/clamp';

const AUTO_SCROLL_ZONE = 64;
const MAX_AUTO_SCROLL_STEP = 16;

/**
 * Locates a FlashList's rows in its viewport. The offset comes from scroll
 * events, because after `scrollToIndex` FlashList reports the requested offset
 * even if the list is too short to scroll that far.
 */
export function createListViewport(listRef) {
  let scrollOffset = 0;

  function handleScroll({nativeEvent}) {
    scrollOffset = nativeEvent.contentOffset.y;
  }

  function getRowFrame(index) {
    const list = listRef.current;
    const {y, height} = list.getLayout(index);
    return {top: y + list.getFirstItemOffset() - scrollOffset, height};
  }

  /** Binary-searches the first `rowCount` rows for the one at viewport `y`. */
  function findRowIndex(rowCount, y) {
    let low = 0;
    let high = rowCount - 1;
    while (low < high) {
      const middle = Math.ceil((low + high) / 2);
      if (getRowFrame(middle).top <= y) {
        low = middle;
      } else {
        high = middle - 1;
      }
    }
    return low;
  }

  function scrollNearEdge(y) {
    const list = listRef.current;
    const zoneEnd = list.getWindowSize().height - AUTO_SCROLL_ZONE;
    const overshoot = y - clamp(y, AUTO_SCROLL_ZONE, zoneEnd);
    if (overshoot !== 0) {
      const step =
        clamp(overshoot / AUTO_SCROLL_ZONE, -1, 1) * MAX_AUTO_SCROLL_STEP;
      const offset = Math.max(0, scrollOffset + step);
      list.scrollToOffset({offset, animated: false});
    }
  }

  return {handleScroll, getRowFrame, findRowIndex, scrollNearEdge};
}
