import {useReducedMotion} from 'react-native-reanimated';
import {useStores} from './use_stores';

/** The calling component must be an observer. */
export function useIsMotionEnabled() {
  const {settings} = useStores();
  return !useReducedMotion() && !settings.transitionFix;
}
