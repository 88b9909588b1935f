// Makes the browser arbitrate between gestures as a phone does: a drag is not
// also a tap, and a long press is not a scroll, a context menu or a tap on the
// sheet that it opened.
const TOUCH_SLOP = 10;
const LONG_PRESS_MS = 300;

let press = null;

function addCaptureListener(type, listener) {
  window.addEventListener(type, listener, {capture: true, passive: false});
}

addCaptureListener('pointerdown', ({clientX, clientY, target, timeStamp}) => {
  press = {clientX, clientY, target, timeStamp, dragDelay: null};
});

addCaptureListener('pointermove', ({buttons, clientX, clientY, timeStamp}) => {
  const isDrag =
    buttons > 0 &&
    press &&
    Math.hypot(clientX - press.clientX, clientY - press.clientY) > TOUCH_SLOP;
  if (isDrag) {
    press.dragDelay ??= timeStamp - press.timeStamp;
  }
});

addCaptureListener('touchmove', event => {
  const heldMs = press.dragDelay ?? event.timeStamp - press.timeStamp;
  if (event.cancelable && heldMs > LONG_PRESS_MS) {
    event.preventDefault();
  }
});

/** A touch's click goes to whatever is under the finger when it lifts. */
function isRetargeted({target, timeStamp}) {
  return (
    timeStamp - press.timeStamp > LONG_PRESS_MS &&
    !target.contains(press.target)
  );
}

addCaptureListener('click', event => {
  const isPointerClick = event.detail > 0;
  if (isPointerClick && (press.dragDelay !== null || isRetargeted(event))) {
    event.stopPropagation();
  }
});

addCaptureListener('contextmenu', event => {
  if (
    event.pointerType === 'touch' &&
    !event.target.matches('input, textarea')
  ) {
    event.preventDefault();
  }
});
