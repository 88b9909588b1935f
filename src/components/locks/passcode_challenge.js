import {useCallback, useEffect, useState} from 'react';
import {formatAttempts, NO_ATTEMPTS} from '../../rules/passcodes';
import {useStores} from '../hooks/use_stores';
import {PasscodePad} from './passcode_pad';

const COUNTDOWN_INTERVAL_MS = 1000;

/** A PasscodePad for an existing passcode, with the tries left and the wait. */
export function PasscodeChallenge({
  scope,
  db,
  folder,
  message = folder ? 'Enter this folder’s passcode' : 'Enter your passcode',
  onSubmit,
  ...padProps
}) {
  const {locks, toasts} = useStores();
  const [attempts, setAttempts] = useState(NO_ATTEMPTS);
  const isWaiting = attempts.waitSeconds > 0;

  const loadAttempts = useCallback(
    () => locks.getAttempts(scope, db).then(setAttempts, toasts.showError),
    [db, locks, scope, toasts],
  );

  useEffect(() => {
    loadAttempts();
  }, [loadAttempts]);

  useEffect(() => {
    if (isWaiting) {
      const timer = setInterval(loadAttempts, COUNTDOWN_INTERVAL_MS);
      return () => clearInterval(timer);
    }
  }, [isWaiting, loadAttempts]);

  async function submitPasscode(passcode) {
    const isAccepted = await onSubmit(passcode);
    if (!isAccepted) {
      await loadAttempts();
    }
    return isAccepted;
  }

  return (
    <PasscodePad
      folder={folder}
      message={message}
      error={formatAttempts(attempts)}
      disabled={isWaiting}
      onSubmit={submitPasscode}
      {...padProps}
    />
  );
}
