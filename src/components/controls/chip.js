import X from 'lucide-react-native/icons/x';
import {StyleSheet, View} from 'react-native';
import {TOUCH_TARGET} from '../../theme/tokens';
import {useTheme} from '../hooks/use_theme';
import {Icon} from './icon';
import {Text} from './text';
import {Touchable} from './touchable';

const FILL_ALPHA_HEX = '17';

/** `inkColor` and `baseColor` are #RRGGBB colours of the surface behind it. */
export function Chip({
  label,
  icon,
  isSelected,
  inkColor,
  baseColor,
  maxWidth = '100%',
  onPress,
  onRemove,
  ...props
}) {
  const theme = useTheme();
  const ink = inkColor ?? theme.ink;
  const color = isSelected ? (baseColor ?? theme.canvas) : ink;
  const backgroundColor = isSelected ? ink : ink + FILL_ALPHA_HEX;
  const Content = onPress ? Touchable : View;
  return (
    <View style={[styles.chip, {maxWidth}]}>
      <View style={[styles.pill, {backgroundColor}]} />
      <Content
        style={[styles.content, onRemove && styles.removableContent]}
        onPress={onPress}
        {...(isSelected !== undefined && {
          role: 'checkbox',
          'aria-checked': isSelected,
        })}
        {...props}>
        {icon && <Icon icon={icon} size={15} color={color} />}
        <Text
          variant="caption"
          numberOfLines={1}
          style={[styles.label, {color}]}>
          {label}
        </Text>
      </Content>
      {onRemove && (
        <Touchable
          label={`Remove ${label}`}
          hitSlop={{left: 6, right: 6}}
          style={styles.removeButton}
          onPress={onRemove}>
          <Icon icon={X} size={15} color={color} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {minHeight: TOUCH_TARGET, flexDirection: 'row'},
  // The pill is drawn shorter than the touch target.
  pill: {
    position: 'absolute',
    top: 5,
    bottom: 5,
    left: 0,
    right: 0,
    borderRadius: 99,
  },
  content: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 12,
    paddingVertical: 8,
  },
  removableContent: {paddingRight: 0},
  label: {flexShrink: 1},
  removeButton: {width: 32, alignItems: 'center', justifyContent: 'center'},
});
