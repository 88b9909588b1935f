import {useCloseSheet} from '../sheets/sheet_context';
import {PasscodeChallenge} from './passcode_challenge';
import {PasscodeOverlay} from './passcode_overlay';

/** Resolves to true once `onSubmit` accepts a passcode. */
export function PasscodeSheet({onSubmit, ...overlayProps}) {
  const closeSheet = useCloseSheet();

  async function submitPasscode(passcode) {
    const isAccepted = await onSubmit(passcode);
    if (isAccepted) {
      closeSheet(true);
    }
    return isAccepted;
  }

  return (
    <PasscodeOverlay
      pad={PasscodeChallenge}
      onSubmit={submitPasscode}
      {...overlayProps}
    />
  );
}
