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
  return (
    <Touchable
      role="checkbox"
      label={label}
      aria-checked={isChecked}
      style={[iconButtonStyles.target, style]}
      onPress={() => onChange(!isChecked)}>
      <View aria-hidden inert style={styles.decoration}>
        <ExpoCheckbox
          value={isChecked}
          color={isChecked ? checkedColor : (uncheckedColor ?? theme.muted)}
          style={styles.box}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  decoration: {pointerEvents: 'none'},
  box: {width: 24, height: 24, borderRadius: 7, overflow: 'hidden'},
});
