import {Pressable, StyleSheet} from 'react-native';

const MENU_ACTIONS = [{name: 'menu', label: 'More'}];

/**
 * A Pressable with the app's pressed and disabled appearance. `onOpenMenu` runs
 * on a long press and is also offered to screen readers as an action.
 */
export function Touchable({
  role = 'button',
  label,
  style,
  disabled,
  onOpenMenu,
  ...props
}) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({pressed}) => [
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...(onOpenMenu && {
        accessibilityActions: MENU_ACTIONS,
        onAccessibilityAction: onOpenMenu,
        onLongPress: onOpenMenu,
      })}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: {opacity: 0.6},
  disabled: {opacity: 0.35},
});
