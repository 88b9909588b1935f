import {useEffect, useState} from 'react';
import {Platform} from 'react-native';

// A Modal without animation still takes a few frames to appear or disappear.
const MODAL_TRANSITION_MS = 80;

/** Returns `presented` with one sheet added or removed, or null if it is `stack`. */
function getNextSheets(presented, stack) {
  if (presented.some(sheet => !stack.includes(sheet))) {
    return presented.slice(0, -1);
  }
  return presented.length < stack.length
    ? stack.slice(0, presented.length + 1)
    : null;
}

/**
 * Returns the sheets whose Modals are mounted. On iOS they follow `stack` one at
 * a time, because UIKit ignores a transition while another is running, and an
 * ignored dismissal leaves an empty Modal that blocks all touches.
 */
export function usePresentedSheets(stack) {
  const [presented, setPresented] = useState([]);
  const [isInTransition, setIsInTransition] = useState(false);

  useEffect(() => {
    if (isInTransition) {
      const timer = setTimeout(
        () => setIsInTransition(false),
        MODAL_TRANSITION_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [isInTransition, presented]);

  if (Platform.OS !== 'ios') {
    return stack;
  }
  const nextSheets = getNextSheets(presented, stack);
  if (nextSheets && !isInTransition) {
    setPresented(nextSheets);
    setIsInTransition(true);
  }
  return presented;
}
