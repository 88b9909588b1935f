import {useState} from 'react';
import {Button} from '../controls/button';
import {useStores} from '../hooks/use_stores';
import {useCloseSheet} from '../sheets/sheet_context';
import {ArchiveParts} from './archive_parts';
import {MessageSheet} from './message_sheet';

export function ExportResultSheet({archive}) {
  const {backup, toasts} = useStores();
  const closeSheet = useCloseSheet();
  const [isSaving, setIsSaving] = useState(false);

  async function saveCopy() {
    setIsSaving(true);
    if (await backup.saveArchiveCopy(archive).catch(toasts.showError)) {
      toasts.show('Copy saved');
    }
    setIsSaving(false);
  }

  return (
    <MessageSheet
      title="Backup saved"
      message="Keep a copy somewhere else too. A backup that stays here can go with the app, or with the phone.">
      <ArchiveParts archive={archive} />
      <Button label="Save a copy" isBusy={isSaving} onPress={saveCopy} />
      <Button label="Done" variant="secondary" onPress={() => closeSheet()} />
    </MessageSheet>
  );
}
