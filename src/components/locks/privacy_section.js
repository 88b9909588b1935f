import Lock from 'lucide-react-native/icons/lock';
import {observer} from 'mobx-react';
import {APP_SCOPE} from '../../db/gate';
import {ListRow} from '../cells/list_row';
import {useStores} from '../hooks/use_stores';
import {Section} from '../layout/section';
import {BiometricRow} from './biometric_row';
import {usePasscodePrompts} from './use_passcode_prompts';

export const PrivacySection = observer(function PrivacySection() {
  const {locks} = useStores();
  const {managePasscode, setBiometricsEnabled} = usePasscodePrompts();
  return (
    <Section title="Privacy">
      <ListRow
        label="App passcode"
        icon={Lock}
        value={locks.has_app_passcode ? 'On' : 'Off'}
        hasChevron
        onPress={() => managePasscode(APP_SCOPE)}
      />
      <BiometricRow scope={APP_SCOPE} onChange={setBiometricsEnabled} />
    </Section>
  );
});
