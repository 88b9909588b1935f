import {observer} from 'mobx-react';
import {SwitchRow} from '../cells/switch_row';
import {useStores} from '../hooks/use_stores';
import {BIOMETRIC_ICONS} from './biometric_icons';

export const BiometricRow = observer(function BiometricRow({scope, onChange}) {
  const {locks} = useStores();
  const {biometrics} = locks;
  if (!biometrics.is_available || !locks.hasPasscode(scope)) {
    return null;
  }
  return (
    <SwitchRow
      label={biometrics.label}
      icon={BIOMETRIC_ICONS[biometrics.type]}
      isOn={biometrics.isEnabled(scope)}
      onChange={isEnabled => onChange(scope, isEnabled)}
    />
  );
});
