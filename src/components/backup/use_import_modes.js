import {APP_SCOPE} from '../../db/gate';
import {formatMergeResult} from '../../rules/backup_labels';
import {quoteName} from '../../rules/text_direction';
import {useStores} from '../hooks/use_stores';
import {usePasscodePrompts} from '../locks/use_passcode_prompts';
import {useBackupTask} from './use_backup_task';

const UNLOCK_PROMPT = {
  message: 'Enter its passcode to merge into it',
  skipLabel: 'Leave this folder out',
};

function listProtectedScopes({hasAppPasscode, folders}) {
  const folderIds = folders
    .filter(folder => folder.hasPasscode)
    .map(folder => folder.id);
  return hasAppPasscode ? [APP_SCOPE, ...folderIds] : folderIds;
}

/** Returns the ways to apply a staged archive, by ImportModeSheet's names. */
export function useImportModes() {
  const {backup, locks, toasts} = useStores();
  const {archive_import: archiveImport} = backup;
  const {chooseNewPasscode} = usePasscodePrompts();
  const {runWithProgress, showNotice, withUnlockedFolders} = useBackupTask();

  /** Resolves to a Map of passcodes by scope, or to undefined if cancelled. */
  async function choosePasscodes(staged, scopes) {
    const passcodes = new Map();
    for (const scope of scopes) {
      const folder = staged.folders.find(({id}) => id === scope);
      const passcode = await chooseNewPasscode({
        folder,
        message: `Choose a new passcode for ${folder ? 'this folder' : 'the app'}`,
        skipLabel: 'No passcode',
      });
      if (passcode === undefined) {
        return undefined;
      }
      if (passcode !== null) {
        passcodes.set(scope, passcode);
      }
    }
    return passcodes;
  }

  async function mergeUnlockedFolders(staged) {
    const scopes = listProtectedScopes(staged).filter(
      scope => !locks.hasPasscode(scope),
    );
    const passcodes = await choosePasscodes(staged, scopes);
    return (
      passcodes &&
      runWithProgress('Merging', onProgress =>
        archiveImport.mergeLibrary(staged, {passcodes, onProgress}),
      )
    );
  }

  return {
    async merge(staged) {
      const folderIds = staged.folders.map(folder => folder.id);
      const counts = await withUnlockedFolders(folderIds, UNLOCK_PROMPT, () =>
        mergeUnlockedFolders(staged),
      );
      if (counts) {
        await showNotice('Backup merged', formatMergeResult(counts));
      }
    },

    async replace(staged) {
      const passcodes = await choosePasscodes(
        staged,
        listProtectedScopes(staged),
      );
      if (passcodes) {
        await runWithProgress(
          'Restoring',
          () => archiveImport.replaceLibrary(staged, {passcodes}),
          {isCancellable: false},
        );
        toasts.show('Backup restored');
      }
    },

    async recoverFolder(staged, {lockedFolderId, folderCopy}) {
      const passcodes = await choosePasscodes(staged, [folderCopy.id]);
      const folderId =
        passcodes &&
        (await runWithProgress('Restoring', onProgress =>
          archiveImport.recoverFolder(staged, {
            lockedFolderId,
            folderCopy,
            passcode: passcodes.get(folderCopy.id),
            onProgress,
          }),
        ));
      if (folderId) {
        toasts.show(`${quoteName(folderCopy.name)} restored from the backup`);
      }
    },
  };
}
