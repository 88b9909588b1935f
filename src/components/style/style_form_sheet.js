import {Keyboard} from 'react-native';
import {Button} from '../controls/button';
import {useStores} from '../hooks/use_stores';
import {useWindowLayout} from '../hooks/use_window_layout';
import {ConfirmSheet} from '../sheets/confirm_sheet';
import {Sheet} from '../sheets/sheet';
import {useCloseSheet} from '../sheets/sheet_context';

/** A tall sheet with Cancel and Save that asks before it discards changes. */
export function StyleFormSheet({
  title,
  isDirty,
  isSaving,
  onSave,
  onDiscard,
  children,
}) {
  const {sheets} = useStores();
  const {isShort} = useWindowLayout();
  const closeSheet = useCloseSheet();

  async function confirmDiscard() {
    const isConfirmed = await sheets.open(ConfirmSheet, {
      title: 'Discard your changes?',
      message: 'They have not been saved yet.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    if (isConfirmed) {
      onDiscard?.();
      closeSheet(false);
    }
  }

  function handleRequestClose() {
    if (isDirty) {
      confirmDiscard();
    }
    return !isDirty;
  }

  function handleSave() {
    // The keyboard may be hiding the field that a validation error is about.
    Keyboard.dismiss();
    onSave();
  }

  return (
    <Sheet
      title={title}
      height={isShort ? '100%' : '92%'}
      isScrollable={false}
      leading={
        <Button
          label="Cancel"
          variant="text"
          tone="muted"
          onPress={isDirty ? confirmDiscard : () => closeSheet()}
        />
      }
      trailing={
        <Button
          label="Save"
          variant="text"
          disabled={isSaving}
          onPress={handleSave}
        />
      }
      onRequestClose={handleRequestClose}>
      {children}
    </Sheet>
  );
}
