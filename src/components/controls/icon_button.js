import {StyleSheet} from 'react-native';
import {RADIUS, TOUCH_TARGET} from '../../theme/tokens';
import {Icon} from './icon';
import {Touchable} from './touchable';

export function IconButton({icon, size, tone, color, style, ...props}) {
  return (
    <Touchable style={[iconButtonStyles.target, style]} {...props}>
      <Icon icon={icon} size={size} tone={tone} color={color} />
    </Touchable>
  );
}

export const iconButtonStyles = StyleSheet.create({
  target: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
});
