import {reaction} from 'mobx';
import {findFolderCopy} from '../../backup/recover_folder';
import {useStores} from '../hooks/use_stores';
import {ImportModeSheet} from './import_mode_sheet';
import {PasswordSheet} from './password_sheet';
import {useBackupTask} from './use_backup_task';
import {useImportModes} from './use_import_modes';

/**
 * Returns `importArchive({modes, lockedFolder})`. `modes` are those to offer,
 * and `lockedFolder` is the `{id, name}` that 'recoverFolder' applies to.
 */
export function useArchiveImport() {
  const {backup, locks, sheets, toasts} = useStores();
  const {archive_import: archiveImport} = backup;
  const {runFlow, runWithProgress} = useBackupTask();
  const importModes = useImportModes();

  async function pickArchive() {
    const wasAppLocked = locks.is_app_locked;
    const zipFiles = await archiveImport.pickZipFiles();
    // A picker that stays open for long enough locks the app.
    if (zipFiles.length === 0 || locks.is_app_locked !== wasAppLocked) {
      return undefined;
    }
    return runWithProgress('Opening the backup', onProgress =>
      archiveImport.openArchive(zipFiles, onProgress),
    );
  }

  function requestCipher(archive) {
    const openCipher = password => archiveImport.openCipher(archive, password);
    return archive.manifest.encryption
      ? sheets.open(PasswordSheet, {onSubmit: openCipher})
      : openCipher();
  }

  async function applyArchive(staged, {modes, lockedFolder}) {
    const folderCopy =
      lockedFolder && findFolderCopy(staged.folders, lockedFolder);
    const {createdAt, summary} = staged;
    const mode = await sheets.open(ImportModeSheet, {
      createdAt,
      summary,
      modes,
    });
    if (mode) {
      await importModes[mode](staged, {
        lockedFolderId: lockedFolder?.id,
        folderCopy,
      });
    }
  }

  async function checkAndApply(archive, cipher, options) {
    // Whoever returns to the app may not be the person who typed the password.
    const getSessionId = () => archive.manifest.encryption && locks.session_id;
    const sessionId = getSessionId();
    const disposeReaction = reaction(getSessionId, () => sheets.removeAll());
    try {
      const staged = await runWithProgress('Checking the backup', onProgress =>
        archiveImport.stageArchive({archive, cipher, onProgress}),
      );
      if (staged && getSessionId() === sessionId) {
        await applyArchive(staged, options);
      }
    } finally {
      disposeReaction();
    }
  }

  return function importArchive(options) {
    return runFlow('Nothing was imported', async () => {
      try {
        const archive = await pickArchive();
        const cipher = archive && (await requestCipher(archive));
        if (cipher) {
          await checkAndApply(archive, cipher, options);
        }
      } finally {
        await toasts.reportFailure(archiveImport.deleteTemporaryFiles());
      }
    });
  };
}
