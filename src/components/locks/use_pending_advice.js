import {useEffect} from 'react';
import useLatestCallback from 'use-latest-callback';
import {useFirstPasscodeAdvice} from '../backup/use_first_passcode_advice';
import {useStores} from '../hooks/use_stores';

/**
 * Explains a first passcode once the sheets that set it have closed. The
 * calling component must be an observer.
 */
export function usePendingAdvice() {
  const {locks, sheets} = useStores();
  const showAdvice = useLatestCallback(useFirstPasscodeAdvice());
  const isDue =
    locks.is_advice_pending &&
    locks.has_any_passcode &&
    !locks.is_app_locked &&
    sheets.stack.length === 0;

  useEffect(() => {
    if (isDue) {
      locks.setAdvicePending(false);
      showAdvice();
    }
  }, [isDue, locks, showAdvice]);
}
