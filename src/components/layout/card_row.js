import {StyleSheet} from 'react-native';
import {Card} from './card';

/** One row of a virtualised list whose rows together look like one Card. */
export function CardRow({isFirst, isLast, style, ...props}) {
  return (
    <Card
      style={[
        isFirst ? styles.first : styles.joinedTop,
        !isLast && styles.joinedBottom,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // Offsets the top border. FlashList ignores a height change of one pixel, so a
  // row that became the first would otherwise be overlapped by the second.
  first: {marginTop: -1},
  joinedTop: {
    borderTopWidth: 0,
    borderTopLeftRadius: 0,
    borderTopRightRadius: 0,
  },
  joinedBottom: {borderBottomLeftRadius: 0, borderBottomRightRadius: 0},
});
