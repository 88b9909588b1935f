import Folder from 'lucide-react-native/icons/folder';
import {View} from 'react-native';
import {Icon} from '../controls/icon';

export function IconBadge({color, size}) {
  return (
    <View
      style={{
        padding: size / 4,
        borderRadius: size / 4,
        backgroundColor: color,
      }}>
      <Icon icon={Folder} size={size / 2} color="white" />
    </View>
  );
}
