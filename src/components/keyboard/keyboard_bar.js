import {useReanimatedKeyboardAnimation} from 'react-native-keyboard-controller';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createThemedStyles} from '../hooks/use_theme';

/** A bar that sits on the keyboard, or above the home indicator without one. */
export function KeyboardBar({children}) {
  const styles = useStyles();
  const {bottom, left, right} = useSafeAreaInsets();
  const {progress} = useReanimatedKeyboardAnimation();
  const insetStyle = useAnimatedStyle(() => ({
    paddingBottom: bottom * (1 - progress.get()),
  }));
  return (
    <Animated.View
      style={[
        styles.bar,
        {paddingLeft: left, paddingRight: right},
        insetStyle,
      ]}>
      {children}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(theme => ({
  bar: {
    borderTopWidth: 1,
    borderColor: theme.line,
    backgroundColor: theme.surface,
  },
}));
