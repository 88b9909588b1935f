/** The space that is kept between the caret's line and the page's edges. */
export const SCROLL_MARGIN = 24;

/** Unlike ProseMirror's scrollIntoView, this also works without the focus. */
export function revealSelection(view) {
  const {top, bottom} = view.coordsAtPos(view.state.selection.head);
  const maxBottom = window.innerHeight - SCROLL_MARGIN;
  if (bottom > maxBottom) {
    document.documentElement.scrollTop += bottom - maxBottom;
  } else if (top < SCROLL_MARGIN) {
    document.documentElement.scrollTop += top - SCROLL_MARGIN;
  }
}
