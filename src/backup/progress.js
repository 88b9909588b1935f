// Long tasks call `onProgress(fraction)` between steps. It can throw to cancel.

/** Maps a step's progress onto the range `start` to `end` of its task's. */
export function scaleProgress(onProgress, start, end) {
  return fraction => onProgress(start + fraction * (end - start));
}
