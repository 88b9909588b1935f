import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import {observer} from 'mobx-react';
import {RADIUS} from '../../theme/tokens';
import {Icon} from '../controls/icon';
import {Text} from '../controls/text';
import {Touchable} from '../controls/touchable';
import {useStores} from '../hooks/use_stores';
import {createThemedStyles} from '../hooks/use_theme';
import {usePasscodePrompts} from './use_passcode_prompts';

/**
 * The folder form's Passcode field. With `folderId`, changes are stored at
 * once. Without it, `draft` holds the form's values, and `onChange` receives the
 * passcodeHash (or null) to create the folder with.
 */
export const PasscodeField = observer(function PasscodeField({
  folderId,
  draft,
  onChange,
}) {
  const {locks} = useStores();
  const styles = useStyles();
  const {manageDraftPasscode, managePasscode} = usePasscodePrompts();
  const isOn = folderId ? locks.hasPasscode(folderId) : draft.passcodeHash;
  const status = isOn ? 'On' : 'Off';

  async function editPasscode() {
    if (folderId) {
      await managePasscode(folderId);
    } else {
      onChange(await manageDraftPasscode(draft));
    }
  }

  return (
    <Touchable
      label={`Passcode, ${status}`}
      style={styles.field}
      onPress={editPasscode}>
      <Icon icon={isOn ? Lock : LockOpen} size={18} />
      <Text variant="detail" numberOfLines={1} style={styles.label}>
        Passcode
      </Text>
      <Text variant="caption" tone="muted">
        {status}
      </Text>
    </Touchable>
  );
});

const useStyles = createThemedStyles(theme => ({
  field: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 10,
    borderWidth: 1,
    borderColor: theme.line,
    borderRadius: RADIUS.control,
  },
  label: {flex: 1},
}));
