import {Platform} from 'react-native';

// An unmounted Modal emits no onDismiss. The app's Modals have no native
// animation, so their dismissal takes a few frames.
const DISMISSAL_DURATION_MS = 200;

/** iOS drops a view controller that is presented on a closing sheet's Modal. */
export async function waitForModalDismissal() {
  if (Platform.OS === 'ios') {
    await new Promise(resolve => setTimeout(resolve, DISMISSAL_DURATION_MS));
  }
}
