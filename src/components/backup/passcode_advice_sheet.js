import {useState} from 'react';
import {formatCount} from '../../utils/format_count';
import {Button} from '../controls/button';
import {Text} from '../controls/text';
import {useStores} from '../hooks/use_stores';
import {FormSheet} from '../sheets/form_sheet';
import {useCloseSheet} from '../sheets/sheet_context';

/** Resolves to true for a backup. The props are from findUnencryptedZips. */
export function PasscodeAdviceSheet({names, deletableNames}) {
  const {backup, toasts} = useStores();
  const closeSheet = useCloseSheet();
  const [isDeleted, setIsDeleted] = useState(false);

  async function deleteZips() {
    setIsDeleted(
      await toasts.reportFailure(backup.deleteSharedZips(deletableNames)),
    );
  }

  return (
    <FormSheet
      title="Passcode set"
      message="A forgotten passcode can’t be reset. The only way back in is to restore a backup, which brings back only what it holds.">
      {names.length > 0 && (
        <Text aria-live="polite">
          {isDeleted
            ? 'Deleted. Copies that you saved elsewhere stay readable.'
            : 'Your earlier backups have no password, so they stay readable to anyone who has them.'}
        </Text>
      )}
      {deletableNames.length > 0 && !isDeleted && (
        <Button
          label={`Delete ${formatCount(deletableNames.length, 'backup file')} from this phone`}
          variant="secondary"
          tone="danger"
          onPress={deleteZips}
        />
      )}
      <Button label="Back up now" onPress={() => closeSheet(true)} />
      <Button
        label="Not now"
        variant="secondary"
        onPress={() => closeSheet()}
      />
    </FormSheet>
  );
}
