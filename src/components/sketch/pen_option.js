import {View} from 'react-native';
import {iconButtonStyles} from '../controls/icon_button';
import {Touchable} from '../controls/touchable';
import {createThemedStyles} from '../hooks/use_theme';

/** A radio drawn as a dot of `color`, `diameter` across. */
export function PenOption({label, color, diameter, isChecked, onPress}) {
  const styles = useStyles();
  const dotStyle = {width: diameter, height: diameter, backgroundColor: color};
  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={isChecked}
      style={iconButtonStyles.target}
      onPress={onPress}>
      <View style={[styles.ring, isChecked && styles.checkedRing]}>
        <View style={[styles.dot, dotStyle]} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(theme => ({
  ring: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: 99,
  },
  checkedRing: {borderColor: theme.accent},
  // The outline keeps the black pen visible in dark mode.
  dot: {
    borderRadius: 99,
    borderWidth: theme.isDark ? 1 : 0,
    borderColor: theme.muted,
  },
}));
