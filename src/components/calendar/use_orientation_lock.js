import {useEffect} from 'react';
import {useStores} from '../hooks/use_stores';

/** Applies "Fix screen transitions". The calling component must be an observer. */
export function useOrientationLock() {
  const {services, settings, toasts} = useStores();
  const {transitionFix} = settings;
  useEffect(() => {
    if (transitionFix) {
      toasts.reportFailure(services.orientation.setLocked(true));
      return () => toasts.reportFailure(services.orientation.setLocked(false));
    }
  }, [services, toasts, transitionFix]);
}
