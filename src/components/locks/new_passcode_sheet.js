import identity from 'lodash/identity';
import {useState} from 'react';
import {AccessibilityInfo} from 'react-native';
import {useCloseSheet} from '../sheets/sheet_context';
import {PasscodeOverlay} from './passcode_overlay';
import {PasscodePad} from './passcode_pad';

const REPEAT_MESSAGE = 'Enter it once more';

/**
 * Asks for a passcode twice and resolves to the result of `onChoose(passcode)`,
 * by default the passcode. It stays open until that succeeds.
 */
export function NewPasscodeSheet({
  message = 'Choose a four-digit passcode',
  onChoose = identity,
  ...overlayProps
}) {
  const closeSheet = useCloseSheet();
  const [firstEntry, setFirstEntry] = useState(null);
  const [isMismatch, setIsMismatch] = useState(false);

  async function submitFirstEntry(passcode) {
    setFirstEntry(passcode);
    setIsMismatch(false);
    AccessibilityInfo.announceForAccessibility(REPEAT_MESSAGE);
    return true;
  }

  async function submitSecondEntry(passcode) {
    if (passcode === firstEntry) {
      closeSheet(await onChoose(passcode));
      return true;
    }
    setFirstEntry(null);
    setIsMismatch(true);
    return false;
  }

  return (
    <PasscodeOverlay
      pad={PasscodePad}
      message={firstEntry ? REPEAT_MESSAGE : message}
      error={isMismatch ? 'Those didn’t match. Start again.' : ''}
      onSubmit={firstEntry ? submitSecondEntry : submitFirstEntry}
      {...overlayProps}
    />
  );
}
