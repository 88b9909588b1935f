import {observer} from 'mobx-react';
import {ForgotPasscodeButton} from '../backup/forgot_passcode_button';
import {useStores} from '../hooks/use_stores';
import {BIOMETRIC_ICONS} from './biometric_icons';
import {PasscodeChallenge} from './passcode_challenge';
import {usePadStyle} from './use_pad_style';

/** The Lock screen of `scope`, which is APP_SCOPE or a folder id. */
export const UnlockPad = observer(function UnlockPad({
  scope,
  leading,
  children,
}) {
  const {folders, locks, sheets} = useStores();
  const {biometrics} = locks;
  const folder = folders.getFolder(scope);
  const {palette} = usePadStyle(folder);
  const biometricKey = biometrics.isEnabled(scope) && {
    label: biometrics.label,
    icon: BIOMETRIC_ICONS[biometrics.type],
    onPress: () => biometrics.unlockScope(scope),
  };
  return (
    <PasscodeChallenge
      scope={scope}
      folder={folder}
      leading={leading}
      extraKey={biometricKey}
      hasFocus={sheets.stack.length === 0}
      onSubmit={passcode => locks.unlockScope(scope, passcode)}>
      <ForgotPasscodeButton scope={scope} color={palette.shade} />
      {children}
    </PasscodeChallenge>
  );
});
