import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {resolveColor} from '../../theme/colors';
import {getPalette} from '../../theme/palette';
import {ItemIcon} from './item_icon';

const CORNER_RATIO = 0.28;
const ICON_RATIO = 0.55;

export const IconBadge = memo(function IconBadge({icon, color, size}) {
  const {base, onBase} = getPalette(resolveColor(color), false);
  return (
    <View
      style={[
        styles.badge,
        {
          width: size,
          height: size,
          borderRadius: size * CORNER_RATIO,
          backgroundColor: base,
        },
      ]}>
      <ItemIcon
        icon={icon}
        size={Math.round(size * ICON_RATIO)}
        color={onBase}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  badge: {alignItems: 'center', justifyContent: 'center'},
});
