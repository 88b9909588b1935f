import {StyleSheet} from 'react-native';
import {GAP, MARGIN} from '../../theme/tokens';
import {Text} from '../controls/text';
import {Sheet} from '../sheets/sheet';

/** A sheet with a paragraph above a column of fields and buttons. */
export function MessageSheet({title, message, children}) {
  return (
    <Sheet title={title} contentStyle={styles.content}>
      <Text tone="muted">{message}</Text>
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: {gap: GAP, paddingHorizontal: MARGIN},
});
