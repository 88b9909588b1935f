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

  /** Resolves to the result of `work(onProgress)`, or undefined if cancelled. */
  async function runWithProgress(title, work, {isCancellable = true} = {}) {
    const task = BackupTask.create({}, services);
    const result = task.run(work);
    const completion = Promise.allSettled([result]);
    await sheets.open(ProgressOverlay, {
      title,
      task,
      completion,
      isCancellable,
    });
    // A lock removes the overlay before the work has finished.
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

  /** Offers to unlock each locked folder of `folderIds`, only while `work` runs. */
  async function withUnlockedFolders(folderIds, promptOptions, work) {
    const lockedIds = folderIds.filter(locks.isLocked);
    try {
      for (const folderId of lockedIds) {
        if ((await unlockFolder(folderId, promptOptions)) === undefined) {
          return undefined;
        }
      }
      return await work();
    } finally {
      await locks.lockScopes(lockedIds);
    }
  }

  return {runFlow, runWithProgress, showNotice, withUnlockedFolders};
}
