import {useEffect, useRef} from 'react';
import {useStores} from '../hooks/use_stores';

/**
 * Starts biometric unlock once on arrival and once per return to the app, so
 * that it does not undo "Lock now". The calling component must be an observer.
 */
export function useBiometricPrompt(scope, hasFocus = true) {
  const {app, locks, sheets} = useStores();
  const lastPromptKeyRef = useRef(null);
  const promptKey = `${scope}:${locks.session_id}`;
  const isVisible = hasFocus && app.is_foreground && sheets.stack.length === 0;

  useEffect(() => {
    if (isVisible && lastPromptKeyRef.current !== promptKey) {
      lastPromptKeyRef.current = promptKey;
      locks.biometrics.unlockScope(scope);
    }
  }, [isVisible, locks, scope, promptKey]);
}
