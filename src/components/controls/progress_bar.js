import {View} from 'react-native';
import {createThemedStyles} from '../hooks/use_theme';

/** `fraction` is from 0 to 1. */
export function ProgressBar({label, fraction}) {
  const styles = useStyles();
  const percentage = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}>
      <View style={[styles.fill, {width: `${percentage}%`}]} />
    </View>
  );
}

const useStyles = createThemedStyles(theme => ({
  track: {overflow: 'hidden', borderRadius: 3, backgroundColor: theme.line},
  fill: {height: 6, backgroundColor: theme.accent},
}));
