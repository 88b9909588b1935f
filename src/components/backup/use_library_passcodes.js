import {APP_SCOPE} from '../../db/gate';
import {listProtectedFolders} from '../../db/passcodes';
import {formatLibraryName} from '../../rules/backup_labels';
import {useStores} from '../hooks/use_stores';
import {usePasscodePrompts} from '../locks/use_passcode_prompts';

// Each function resolves to true, to null if a prompt was skipped, or to
// undefined if one was cancelled. `library` is a row of EarlierLibraries.
export function useLibraryPasscodes() {
  const {backup} = useStores();
  const {confirmPasscode} = usePasscodePrompts();

  async function confirmEveryPasscode(options) {
    const folders = await listProtectedFolders(options.db);
    for (const scope of [APP_SCOPE, ...folders.map(folder => folder.id)]) {
      const promptResult = await confirmPasscode(scope, options);
      if (!promptResult) {
        return promptResult;
      }
    }
    return true;
  }

  function withPromptOptions(library, confirm) {
    const message = `Enter the passcode for “${formatLibraryName(library)}”`;
    return backup.earlier_libraries.withDatabase(library.id, db =>
      confirm({db, message}),
    );
  }

  return {
    confirmCurrentPasscodes: () => confirmEveryPasscode({db: backup.db}),

    confirmAppPasscodeOf: library =>
      withPromptOptions(library, options =>
        confirmPasscode(APP_SCOPE, options),
      ),

    confirmPasscodesOf: (library, skipLabel) =>
      withPromptOptions(library, options =>
        confirmEveryPasscode({...options, skipLabel}),
      ),
  };
}
