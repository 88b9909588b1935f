import {Children} from 'react';
import {View} from 'react-native';
import {Text} from '../controls/text';
import {createThemedStyles} from '../hooks/use_theme';
import {Card} from './card';

/** A titled card with a separator between its rows. */
export function Section({title, footer, children}) {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      {Boolean(title) && (
        <Text variant="label" tone="muted" role="heading">
          {title}
        </Text>
      )}
      <Card>
        {Children.toArray(children).map((row, index) => (
          <View key={row.key}>
            {row}
            {index > 0 && <View style={styles.separator} />}
          </View>
        ))}
      </Card>
      {Boolean(footer) && (
        <Text variant="caption" tone="muted">
          {footer}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(theme => ({
  section: {gap: 6},
  // Absolute, so that a row that renders nothing adds no second line.
  separator: {
    position: 'absolute',
    width: '100%',
    height: 1,
    backgroundColor: theme.line,
  },
}));
