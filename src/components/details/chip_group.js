import {StyleSheet, View} from 'react-native';
import {MARGIN} from '../../theme/tokens';
import {Text} from '../controls/text';

/** A wrapping row of chips in a sheet, under an optional `title`. */
export function ChipGroup({title, children}) {
  return (
    <View role="group" aria-label={title} style={styles.group}>
      {Boolean(title) && (
        <Text variant="label" tone="muted" style={styles.title}>
          {title}
        </Text>
      )}
      <View style={styles.chips}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: {paddingHorizontal: MARGIN},
  title: {paddingTop: 8},
  chips: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 8},
});
