import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createThemedStyles} from '../hooks/use_theme';

/** `header` and `backdrop` extend under the safe-area insets; children do not. */
export function Screen({header, backdrop, children}) {
  const styles = useStyles();
  const {left, right} = useSafeAreaInsets();
  return (
    <View style={styles.screen}>
      {backdrop}
      {header}
      <View style={[styles.content, {marginLeft: left, marginRight: right}]}>
        {children}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(theme => ({
  screen: {flex: 1, backgroundColor: theme.canvas},
  content: {flex: 1},
}));
