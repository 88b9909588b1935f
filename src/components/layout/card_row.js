import {StyleSheet} from 'react-native';
import {Card} from './card';

/** One row of a virtualised list whose rows together look like one Card. */
export function CardRow({isFirst, isLast, style, ...props}) {
  return (
    <Card
      style={[
        !isFirst && styles.joinedTop,
        !isLast && styles.joinedBottom,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  joinedTop: {
    borderTopWidth: 0,
    borderTopLeftRadius: 0,
    borderTopRightRadius: 0,
  },
  joinedBottom: {borderBottomLeftRadius: 0, borderBottomRightRadius: 0},
});
