import ExpoCheckbox from 'expo-checkbox';
import {StyleSheet, View} from 'react-native';
import {LIGHT_THEME} from '../../theme/tokens';
import {useTheme} from '../hooks/use_theme';
import {iconButtonStyles} from './icon_button';
import {Touchable} from './touchable';

/** Adds a name and a full-size touch target to expo-checkbox, whose tick is white. */
export function Checkbox({
  label,
  isChecked,
  checkedColor = LIGHT_THEME.accent,
  uncheckedColor,
  onChange,
  style,
}) {
  const theme = useTheme();
  const boxColors = isChecked
    ? {borderColor: checkedColor, backgroundColor: checkedColor}
    : {borderColor: uncheckedColor ?? theme.muted};
  return (
    <Touchable
      role="checkbox"
      label={label}
      aria-checked={isChecked}
      style={[iconButtonStyles.target, style]}
      onPress={() => onChange(!isChecked)}>
      <View aria-hidden inert style={[styles.box, boxColors]}>
        {isChecked && (
          <ExpoCheckbox value color="transparent" style={styles.tick} />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  box: {
    width: 24,
    height: 24,
    padding: 2,
    borderWidth: 2,
    borderRadius: 7,
    pointerEvents: 'none',
  },
  tick: {width: 16, height: 16, borderWidth: 0},
});
