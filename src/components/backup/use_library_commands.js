import {formatDeleteAllWarning} from '../../rules/backup_labels';
import {useStores} from '../hooks/use_stores';
import {ConfirmSheet} from '../sheets/confirm_sheet';
import {useBackupTask} from './use_backup_task';
import {useLibraryPasscodes} from './use_library_passcodes';

/** The commands that switch or delete whole libraries. */
export function useLibraryCommands() {
  const {backup, locks, sheets, toasts} = useStores();
  const {earlier_libraries: libraries} = backup;
  const {runFlow, runWithProgress} = useBackupTask();
  const {confirmAppPasscodeOf, confirmCurrentPasscodes, confirmPasscodesOf} =
    useLibraryPasscodes();

  /** `getConfirmation` and `operation` receive a truthy `authorize` result. */
  function runCommand({
    authorize,
    getConfirmation,
    progressTitle,
    operation,
    successMessage,
  }) {
    return runFlow('That didn’t finish', async () => {
      const sessionId = locks.session_id;
      const authorization = await authorize();
      const isConfirmed =
        authorization &&
        locks.session_id === sessionId &&
        (await sheets.open(ConfirmSheet, getConfirmation(authorization)));
      if (isConfirmed) {
        await runWithProgress(progressTitle, () => operation(authorization), {
          isCancellable: false,
        });
        toasts.show(successMessage);
      }
    });
  }

  /** Resolves to the ids of the earlier libraries whose passcodes were given. */
  async function authorizeEarlierLibraries() {
    await libraries.reload();
    const libraryIds = [];
    for (const library of libraries.rows.filter(row => row.summary)) {
      const promptResult = await confirmPasscodesOf(
        library,
        'Keep that library',
      );
      if (promptResult === undefined) {
        return undefined;
      }
      if (promptResult) {
        libraryIds.push(library.id);
      }
    }
    return libraryIds;
  }

  return {
    switchLibrary: library =>
      runCommand({
        authorize: async () =>
          (await confirmCurrentPasscodes()) && confirmAppPasscodeOf(library),
        getConfirmation: () => ({
          title: 'Switch back to this library?',
          message: 'What is here now takes its place under Earlier libraries.',
          confirmLabel: 'Switch library',
        }),
        progressTitle: 'Switching',
        operation: () => libraries.activateLibrary(library.id),
        successMessage: 'Switched to the earlier library',
      }),

    deleteLibrary: library =>
      runCommand({
        authorize: () => confirmPasscodesOf(library),
        getConfirmation: () => ({
          title: 'Delete this library?',
          message: 'Its folders, notes and pictures will be gone for good.',
          confirmLabel: 'Delete library',
          isDestructive: true,
        }),
        progressTitle: 'Deleting',
        operation: () => libraries.deleteLibrary(library.id),
        successMessage: 'Library deleted',
      }),

    deleteAllData: () =>
      runCommand({
        authorize: async () =>
          (await confirmCurrentPasscodes()) && authorizeEarlierLibraries(),
        getConfirmation: libraryIds => ({
          title: 'Delete all data?',
          message: formatDeleteAllWarning(
            libraryIds.length,
            libraries.rows.length - libraryIds.length,
          ),
          confirmLabel: 'Delete everything',
          isDestructive: true,
        }),
        progressTitle: 'Deleting',
        operation: libraries.deleteAllData,
        successMessage: 'All data deleted',
      }),
  };
}
