import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

/** A row of header controls below the status bar; `footer` is a second row. */
export function HeaderBar({backgroundColor, footer, children}) {
  const {top, left, right} = useSafeAreaInsets();
  return (
    <View
      style={{
        backgroundColor,
        paddingTop: top,
        paddingLeft: left,
        paddingRight: right,
      }}>
      <View style={styles.row}>{children}</View>
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 6,
  },
});
