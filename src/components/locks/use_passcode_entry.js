import {useEffect, useRef, useState} from 'react';
import {Keyboard} from 'react-native';
import {PASSCODE_LENGTH} from '../../rules/passcodes';
import {useStores} from '../hooks/use_stores';

/**
 * Collects digits and passes each complete passcode to `onSubmit`, which
 * resolves to whether it was accepted. Typing can continue in the meantime.
 * The calling component must be an observer.
 */
export function usePasscodeEntry({hasFocus, onSubmit}) {
  const {locks, services, toasts} = useStores();
  const inputRef = useRef(null);
  const [digits, setPartialDigits] = useState('');
  const [isChecking, setIsChecking] = useState(false);
  const [rejectionCount, setRejectionCount] = useState(0);

  useEffect(() => {
    if (hasFocus) {
      Keyboard.dismiss();
      inputRef.current.focus();
    }
  }, [hasFocus]);

  // A partial passcode must not persist into the next lock session.
  useEffect(() => setPartialDigits(''), [locks.session_id]);

  async function submitPasscode(passcode) {
    setIsChecking(true);
    const isAccepted = await onSubmit(passcode).catch(toasts.showError);
    setIsChecking(false);
    services.haptics.trigger(isAccepted ? 'success' : 'error');
    if (!isAccepted) {
      setRejectionCount(count => count + 1);
    }
  }

  function setDigits(text) {
    const nextDigits = text.replace(/\D/g, '').slice(0, PASSCODE_LENGTH);
    const isComplete = nextDigits.length === PASSCODE_LENGTH;
    setPartialDigits(isComplete ? '' : nextDigits);
    if (isComplete) {
      submitPasscode(nextDigits);
    }
  }

  function handleKeyPress(nextDigits) {
    services.haptics.trigger('selection');
    inputRef.current.focus();
    setDigits(nextDigits);
  }

  return {
    inputRef,
    digits,
    filledCount: isChecking && !digits ? PASSCODE_LENGTH : digits.length,
    rejectionCount,
    setDigits,
    appendDigit: digit => handleKeyPress(digits + digit),
    deleteDigit: () => handleKeyPress(digits.slice(0, -1)),
  };
}
