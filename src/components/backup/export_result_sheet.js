import {Button} from '../controls/button';
import {useBusyTask} from '../hooks/use_busy_task';
import {useStores} from '../hooks/use_stores';
import {FormSheet} from '../sheets/form_sheet';
import {useCloseSheet} from '../sheets/sheet_context';
import {ArchiveParts} from './archive_parts';

export function ExportResultSheet({archive}) {
  const {backup, toasts} = useStores();
  const closeSheet = useCloseSheet();
  const [isSaving, saveCopy] = useBusyTask(async () => {
    if (await backup.saveArchiveCopy(archive)) {
      toasts.show('Copy saved');
    }
  });

  return (
    <FormSheet
      title="Backup saved"
      message="Keep a copy somewhere else too. A backup that stays here can go with the app, or with the phone.">
      <ArchiveParts archive={archive} />
      <Button label="Save a copy" isBusy={isSaving} onPress={saveCopy} />
      <Button label="Done" variant="secondary" onPress={() => closeSheet()} />
    </FormSheet>
  );
}
