import {StyleSheet} from 'react-native';
import {GAP, MARGIN} from '../../theme/tokens';
import {Button} from '../controls/button';
import {Text} from '../controls/text';
import {Sheet} from './sheet';
import {useCloseSheet} from './sheet_context';

/** Resolves to true if confirmed. A null `cancelLabel` leaves one button. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
}) {
  const closeSheet = useCloseSheet();
  return (
    <Sheet title={title} contentStyle={styles.content}>
      <Text tone="muted">{message}</Text>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'primary'}
        onPress={() => closeSheet(true)}
      />
      {cancelLabel !== null && (
        <Button
          label={cancelLabel}
          variant="secondary"
          onPress={() => closeSheet(false)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: {gap: GAP, paddingHorizontal: MARGIN},
});
