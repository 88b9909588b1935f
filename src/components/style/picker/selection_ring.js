import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../hooks/use_theme';

const RING_OUTSET = 4;

/** Surrounds a parent whose corners have `radius`. */
export function SelectionRing({radius, color}) {
  const theme = useTheme();
  const borderColor = color ?? theme.accent;
  return (
    <View
      style={[styles.ring, {borderColor, borderRadius: radius + RING_OUTSET}]}
    />
  );
}

const styles = StyleSheet.create({
  ring: {position: 'absolute', inset: -RING_OUTSET, borderWidth: 2},
});
