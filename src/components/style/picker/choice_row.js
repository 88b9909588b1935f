import times from 'lodash/times';
import {StyleSheet, View} from 'react-native';
import {MARGIN} from '../../../theme/tokens';
import {Text} from '../../controls/text';

const CHOICE_GAP = 8;

/** Returns how many choices of `minChoiceWidth` fit a panel of `panelWidth`. */
export function getColumnCount(panelWidth, minChoiceWidth) {
  const availableWidth = panelWidth - 2 * MARGIN + CHOICE_GAP;
  return Math.max(
    1,
    Math.floor(availableWidth / (minChoiceWidth + CHOICE_GAP)),
  );
}

/** One row of equal columns, under an optional section `title`. */
export function ChoiceRow({title, choices, columnCount, renderChoice}) {
  return (
    <View>
      {title && (
        <Text variant="label" tone="muted" role="heading" style={styles.title}>
          {title}
        </Text>
      )}
      <View style={styles.row}>
        {times(columnCount, index => (
          <View key={index} style={styles.cell}>
            {choices[index] && renderChoice(choices[index])}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  title: {paddingTop: 10, paddingBottom: 3},
  row: {flexDirection: 'row', gap: CHOICE_GAP, paddingVertical: CHOICE_GAP / 2},
  cell: {flex: 1},
});
