import clamp from 'lodash/clamp';

const SCROLL_ZONE_HEIGHT = 48;
const SCROLL_PIXELS_PER_FRAME = 8;

function getScrollDirection(pointerY) {
  if (pointerY < SCROLL_ZONE_HEIGHT) {
    return -1;
  }
  return pointerY > window.innerHeight - SCROLL_ZONE_HEIGHT ? 1 : 0;
}

/** Returns -1 or 1 if the dragged row has passed the middle of `rect`, else 0. */
function getShiftDirection(rect, draggedRect, offset) {
  const middle = rect.top + rect.height / 2;
  if (rect.top > draggedRect.top) {
    return draggedRect.bottom + offset > middle ? -1 : 0;
  }
  return draggedRect.top + offset < middle ? 1 : 0;
}

/** Drags `item` among its siblings, then calls `onDrop(targetIndex)`. */
export function startItemDrag(startEvent, item, onDrop) {
  const handle = startEvent.currentTarget;
  const rows = [...item.parentElement.children];
  const rects = rows.map(row => row.getBoundingClientRect());
  const sourceIndex = rows.indexOf(item);
  const draggedRect = rects[sourceIndex];
  const startY = startEvent.clientY + window.scrollY;
  let pointerY = startEvent.clientY;
  let frameId;

  /** Offsets the rows for the pointer's position, and returns the drop index. */
  function layOutRows() {
    const offset = clamp(
      pointerY + window.scrollY - startY,
      rects[0].top - draggedRect.top,
      rects.at(-1).bottom - draggedRect.bottom,
    );
    let targetIndex = sourceIndex;
    rows.forEach((row, index) => {
      const direction =
        row === item ? 0 : getShiftDirection(rects[index], draggedRect, offset);
      const shift = row === item ? offset : direction * draggedRect.height;
      row.style.transform = shift === 0 ? '' : `translateY(${shift}px)`;
      targetIndex -= direction;
    });
    return targetIndex;
  }

  function renderFrame() {
    window.scrollBy(0, getScrollDirection(pointerY) * SCROLL_PIXELS_PER_FRAME);
    layOutRows();
    frameId = requestAnimationFrame(renderFrame);
  }

  function endDrag(event) {
    const targetIndex = layOutRows();
    cancelAnimationFrame(frameId);
    Object.assign(handle, {
      onpointermove: null,
      onpointerup: null,
      onpointercancel: null,
    });
    item.classList.remove('dragging');
    rows.forEach(row => row.style.removeProperty('transform'));
    if (event.type === 'pointerup') {
      onDrop(targetIndex);
    }
  }

  handle.setPointerCapture(startEvent.pointerId);
  Object.assign(handle, {
    onpointermove: event => {
      pointerY = event.clientY;
    },
    onpointerup: endDrag,
    onpointercancel: endDrag,
  });
  item.classList.add('dragging');
  renderFrame();
}
