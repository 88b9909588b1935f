import {formatMissingPictures} from '../../rules/backup_labels';
import {useStores} from '../hooks/use_stores';
import {ExportResultSheet} from './export_result_sheet';
import {NewPasswordSheet} from './new_password_sheet';
import {useBackupTask} from './use_backup_task';

const UNLOCK_PROMPT = {
  message: 'Enter its passcode to back it up',
  skipLabel: 'Leave this folder out',
};

export function useArchiveExport() {
  const {backup, folders, library, locks, sheets} = useStores();
  const {runFlow, runWithProgress, showNotice, withUnlockedFolders} =
    useBackupTask();

  async function writeArchive() {
    const lockRevision = library.lock_revision;
    const password = backup.needs_password
      ? await sheets.open(NewPasswordSheet)
      : null;
    if (password === undefined) {
      return undefined;
    }
    const result = await runWithProgress('Making your backup', onProgress =>
      backup.createArchive({password, onProgress}),
    );
    if (!result) {
      return undefined;
    }
    // The names are note titles, so they must not outlive the unlock.
    const {incompleteRecordNames: names, ...archive} = result;
    if (names.length > 0 && library.lock_revision === lockRevision) {
      await showNotice('A picture is missing', formatMissingPictures(names));
    }
    return archive;
  }

  /** Asks for passcodes and a password. Resolves to undefined if cancelled. */
  function createArchive() {
    const folderIds = folders.all.map(folder => folder.id);
    return withUnlockedFolders(folderIds, UNLOCK_PROMPT, writeArchive);
  }

  async function publishArchive(archive) {
    try {
      if ((await backup.publishArchive(archive)) && !locks.is_app_locked) {
        await sheets.open(ExportResultSheet, {archive});
      }
    } finally {
      await backup.discardArchive(archive);
    }
  }

  function exportArchive() {
    return runFlow('The backup wasn’t saved', async () => {
      const archive = await createArchive();
      if (archive) {
        await publishArchive(archive);
      }
    });
  }

  function shareArchive() {
    return runFlow('Wi-Fi share didn’t start', async () => {
      await backup.wifi_share.assertOnWifi();
      const archive = await createArchive();
      if (archive) {
        await backup.wifi_share.start(archive);
      }
    });
  }

  return {exportArchive, shareArchive};
}
