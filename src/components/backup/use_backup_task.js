import {getUserMessage} from '../../rules/user_error';
import {BackupTask} from '../../stores/models/BackupTask';
import {useStores} from '../hooks/use_stores';
import {usePasscodePrompts} from '../locks/use_passcode_prompts';
import {ConfirmSheet} from '../sheets/confirm_sheet';
import {ProgressOverlay} from './progress_overlay';

/** The steps that the export, import and delete flows share. */
export function useBackupTask() {
  const {backup, locks, services, sheets} = useStores();
  const {unlockFolder} = usePasscodePrompts();

  /** Resolves like `operation(onProgress)`, or to undefined if cancelled. */
  async function runWithProgress(
    title,
    operation,
    {isCancellable = true} = {},
  ) {
    const task = BackupTask.create({}, services);
    const result = task.run(operation);
    const completion = Promise.allSettled([result]);
    await sheets.open(ProgressOverlay, {
      title,
      task,
      completion,
      isCancellable,
    });
    // A lock removes the overlay before the operation has finished.
    task.cancel();
    return result;
  }

  function showNotice(title, message) {
    return sheets.open(ConfirmSheet, {
      title,
      message,
      confirmLabel: 'OK',
      cancelLabel: null,
    });
  }

  /** Ignores `flow` while another runs, and shows its failure in a sheet. */
  async function runFlow(failureTitle, flow) {
    try {
      await backup.runExclusively(flow);
    } catch (error) {
      await showNotice(failureTitle, getUserMessage(error));
    }
  }

  /** Prompts to unlock each of `folderIds` for the duration of `operation`. */
  async function withUnlockedFolders(folderIds, promptOptions, operation) {
    const lockedIds = folderIds.filter(locks.isLocked);
    try {
      for (const folderId of lockedIds) {
        if ((await unlockFolder(folderId, promptOptions)) === undefined) {
          return undefined;
        }
      }
      return await operation();
    } finally {
      await locks.lockScopes(lockedIds);
    }
  }

  return {runFlow, runWithProgress, showNotice, withUnlockedFolders};
}
