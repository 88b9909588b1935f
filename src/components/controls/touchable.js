import {Pressable, StyleSheet} from 'react-native';

/** A Pressable with the app's pressed and disabled appearance. */
export function Touchable({role = 'button', label, style, disabled, ...props}) {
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
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: {opacity: 0.6},
  disabled: {opacity: 0.35},
});
