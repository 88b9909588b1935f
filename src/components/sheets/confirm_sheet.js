import {Button} from '../controls/button';
import {FormSheet} from './form_sheet';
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
    <FormSheet title={title} message={message}>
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
    </FormSheet>
  );
}
