import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import {APP_SCOPE} from '../../db/gate';
import {ListRow} from '../cells/list_row';
import {Sheet} from '../sheets/sheet';
import {useCloseSheet} from '../sheets/sheet_context';
import {BiometricRow} from './biometric_row';

/** Resolves to 'lock', 'change' or 'remove'. */
export function PasscodeOptionsSheet({
  scope,
  name = 'App',
  onBiometricsChange,
}) {
  const closeSheet = useCloseSheet();
  return (
    <Sheet title={`${name} passcode`}>
      {scope === APP_SCOPE ? (
        <ListRow
          label="Lock now"
          icon={Lock}
          onPress={() => closeSheet('lock')}
        />
      ) : (
        <BiometricRow scope={scope} onChange={onBiometricsChange} />
      )}
      <ListRow
        label="Change passcode"
        icon={KeyRound}
        onPress={() => closeSheet('change')}
      />
      <ListRow
        label="Remove passcode"
        icon={LockOpen}
        isDestructive
        onPress={() => closeSheet('remove')}
      />
    </Sheet>
  );
}
