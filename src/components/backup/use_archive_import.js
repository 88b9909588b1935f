import {reaction} from 'mobx';
import {scaleProgress} from '../../backup/progress';
import {useStores} from '../hooks/use_stores';
import {ImportModeSheet} from './import_mode_sheet';
import {PasswordSheet} from './password_sheet';
import {useBackupTask} from './use_backup_task';
import {useImportModes} from './use_import_modes';

const COPY_FRACTION = 0.7;

/**
 * Returns `importArchive({modes, lockedFolder})`. `modes` are those to offer,
 * and `lockedFolder` is the `{id, name}` that 'recoverFolder' applies to.
 */
export function useArchiveImport() {
  const {backup, locks, sheets, toasts} = useStores();
  const {archive_import: archiveImport} = backup;
  const {runFlow, runWithProgress} = useBackupTask();
  const importModes = useImportModes();

  async function pickDocuments() {
    const wasAppLocked = locks.is_app_locked;
    const documents = await archiveImport.pickDocuments();
    // A picker that stays open for long enough locks the app.
    return locks.is_app_locked === wasAppLocked ? documents : [];
  }

  function openDocuments(documents) {
    return runWithProgress('Opening the backup', async onProgress => {
      const zipFiles = await archiveImport.copyDocuments(
        documents,
        scaleProgress(onProgress, 0, COPY_FRACTION),
      );
      return archiveImport.openArchive(
        zipFiles,
        scaleProgress(onProgress, COPY_FRACTION, 1),
      );
    });
  }

  function requestCipher(archive) {
    const openCipher = password => archiveImport.openCipher(archive, password);
    return archive.manifest.encryption
      ? sheets.open(PasswordSheet, {onSubmit: openCipher})
      : openCipher();
  }

  async function applyArchive(staged, {modes, lockedFolder}) {
    const folderCopy =
      lockedFolder &&
      (await archiveImport.findFolderCopy(staged, lockedFolder));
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

  async function importDocuments(documents, options) {
    try {
      const archive = await openDocuments(documents);
      const cipher = archive && (await requestCipher(archive));
      if (cipher) {
        await checkAndApply(archive, cipher, options);
      }
    } finally {
      await toasts.reportFailure(archiveImport.deleteTemporaryFiles());
    }
  }

  return async function importArchive(options) {
    const documents = await pickDocuments().catch(toasts.showError);
    if (documents?.length > 0) {
      await runFlow('Nothing was imported', () =>
        importDocuments(documents, options),
      );
    }
  };
}
