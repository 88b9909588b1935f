import {useNavigation} from '@react-navigation/native';
import Inbox from 'lucide-react-native/icons/inbox';
import {observer} from 'mobx-react';
import {StyleSheet} from 'react-native';
import {formatCount} from '../../utils/format_count';
import {Badge} from '../controls/badge';
import {Icon} from '../controls/icon';
import {iconButtonStyles} from '../controls/icon_button';
import {Touchable} from '../controls/touchable';
import {useStores} from '../hooks/use_stores';

export const InboxButton = observer(function InboxButton() {
  const {count} = useStores().online.inbox;
  const navigation = useNavigation();
  return (
    <Touchable
      label={count > 0 ? `Inbox, ${formatCount(count, 'note')}` : 'Inbox'}
      style={iconButtonStyles.target}
      onPress={() => navigation.navigate('Inbox')}>
      <Icon icon={Inbox} />
      {count > 0 && <Badge count={count} style={styles.badge} />}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: 1,
    right: 0,
    minWidth: 18,
    minHeight: 18,
    paddingHorizontal: 4,
  },
});
