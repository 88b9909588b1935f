import Lock from 'lucide-react-native/icons/lock';
import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {formatCount} from '../../utils/format_count';
import {Button} from '../controls/button';
import {Icon} from '../controls/icon';
import {Text} from '../controls/text';
import {useMenu} from '../sheets/menu_sheet';
import {IconBadge} from '../style/icon_badge';
import {usePasscodePrompts} from './use_passcode_prompts';

/** Says that `folders` were, for example, "not searched", and unlocks one. */
export const LockedFoldersNotice = observer(function LockedFoldersNotice({
  folders,
  outcome,
}) {
  const openMenu = useMenu();
  const {unlockFolder} = usePasscodePrompts();
  if (folders.length === 0) {
    return null;
  }

  function chooseFolder() {
    const items = folders.map(({id, name, icon, color}) => ({
      label: name,
      leading: <IconBadge icon={icon} color={color} size={32} />,
      onPress: () => unlockFolder(id),
    }));
    return items.length === 1
      ? items[0].onPress()
      : openMenu('Unlock a folder', items);
  }

  return (
    <View style={styles.notice}>
      <Icon icon={Lock} size={15} tone="muted" />
      <Text variant="caption" tone="muted" style={styles.message}>
        {formatCount(
          folders.length,
          'locked folder was',
          'locked folders were',
        )}{' '}
        {outcome}
      </Text>
      <Button label="Unlock" variant="text" onPress={chooseFolder} />
    </View>
  );
});

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: 4,
  },
  message: {flexShrink: 1, paddingLeft: 6},
});
