import Ellipsis from 'lucide-react-native/icons/ellipsis';
import {View} from 'react-native';
import {useStores} from '../hooks/use_stores';
import {Icon} from './icon';
import {iconButtonStyles} from './icon_button';

/**
 * Opens the system's pull-down menu. Each of `items` is `{label, icon,
 * isChecked, isDestructive, onPress}`; falsy entries are skipped. Screen readers
 * get `label` and `value` instead of the children.
 */
export function MenuButton({
  label = 'More',
  value,
  icon = Ellipsis,
  color,
  items,
  children,
}) {
  const {Menu} = useStores().services;
  return (
    <Menu label={label} value={value} items={items.filter(Boolean)}>
      {children ?? (
        <View style={iconButtonStyles.target}>
          <Icon icon={icon} color={color} />
        </View>
      )}
    </Menu>
  );
}
