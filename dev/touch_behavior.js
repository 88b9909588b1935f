// Makes the browser arbitrate between gestures as a phone does: a drag is not
// also a tap, and a long press is neither a scroll nor a context menu.
const TOUCH_SLOP = 10;
const LONG_PRESS_MS = 300;

let press = null;

function listen(type, listener) {
  window.addEventListener(type, listener, {capture: true, passive: false});
}

listen('pointerdown', ({clientX, clientY, timeStamp}) => {
  press = {clientX, clientY, timeStamp, dragDelay: null};
});

listen('pointermove', ({buttons, clientX, clientY, timeStamp}) => {
  const isDrag =
    buttons > 0 &&
    press &&
    Math.hypot(clientX - press.clientX, clientY - press.clientY) > TOUCH_SLOP;
  if (isDrag) {
    press.dragDelay ??= timeStamp - press.timeStamp;
  }
});

listen('touchmove', event => {
  const heldMs = press.dragDelay ?? event.timeStamp - press.timeStamp;
  if (event.cancelable && heldMs > LONG_PRESS_MS) {
    event.preventDefault();
  }
});

listen('click', event => {
  const isPointerClick = event.detail > 0;
  if (isPointerClick && press.dragDelay !== null) {
    event.stopPropagation();
  }
});

listen('contextmenu', event => {
  if (
    event.pointerType === 'touch' &&
    !event.target.matches('input, textarea')
  ) {
    event.preventDefault();
  }
});
