import {StyleSheet, View} from 'react-native';
import {STICKY_COLORS} from '../../theme/sticky_notes';
import {LIGHT_THEME} from '../../theme/tokens';
import {iconButtonStyles} from '../controls/icon_button';
import {Touchable} from '../controls/touchable';

export function StickyColorPicker({value, onChange}) {
  return (
    <View role="radiogroup" aria-label="Colour" style={styles.row}>
      {STICKY_COLORS.map(color => (
        <Touchable
          key={color.themeId}
          role="radio"
          label={color.name}
          aria-checked={color === value}
          style={iconButtonStyles.target}
          onPress={() => onChange(color)}>
          <View
            style={[
              styles.swatch,
              color === value && styles.selected,
              {backgroundColor: color.light},
            ]}
          />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flex: 1, flexDirection: 'row'},
  swatch: {
    width: 26,
    height: 26,
    borderRadius: 13,
    borderWidth: 1,
    borderColor: 'rgba(0, 0, 0, 0.2)',
  },
  selected: {borderWidth: 2, borderColor: LIGHT_THEME.onSticky},
});
