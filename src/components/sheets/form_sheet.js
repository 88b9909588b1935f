import {StyleSheet} from 'react-native';
import {GAP, MARGIN} from '../../theme/tokens';
import {Text} from '../controls/text';
import {Sheet} from './sheet';

/** A sheet with a column of fields and buttons, below an optional `message`. */
export function FormSheet({title, message, children}) {
  return (
    <Sheet title={title} contentStyle={styles.content}>
      {Boolean(message) && <Text tone="muted">{message}</Text>}
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: {gap: GAP, paddingHorizontal: MARGIN},
});
