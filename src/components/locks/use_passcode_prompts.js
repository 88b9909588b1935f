import {hasPasscode, listProtectedFolders} from '../../db/passcodes';
import {useEditionLimit} from '../backup/use_edition_limit';
import {useStores} from '../hooks/use_stores';
import {NewPasscodeSheet} from './new_passcode_sheet';
import {PasscodeOptionsSheet} from './passcode_options_sheet';
import {PasscodeSheet} from './passcode_sheet';

// A prompt takes the options `title`, `message` and `skipLabel`. It resolves to
// undefined if it is cancelled, and to null if its skip button is pressed.
export function usePasscodePrompts() {
  const {edition, folders, library, locks, sheets, toasts} = useStores();
  const explainLimit = useEditionLimit();

  /** Resolves to true without unlocking. `db` selects another library. */
  async function confirmPasscode(scope, {db = locks.db, ...options} = {}) {
    if (!(await hasPasscode(db, scope))) {
      return true;
    }
    return sheets.open(PasscodeSheet, {
      scope,
      db,
      folder: (await listProtectedFolders(db)).find(({id}) => id === scope),
      onSubmit: passcode => locks.confirmPasscode(scope, passcode, db),
      ...options,
    });
  }

  async function unlockFolder(folderId, options) {
    if (!locks.isLocked(folderId)) {
      return true;
    }
    await locks.biometrics.unlockScope(folderId);
    return (
      !locks.isLocked(folderId) ||
      sheets.open(PasscodeSheet, {
        scope: folderId,
        folder: folders.getFolder(folderId),
        onSubmit: passcode => locks.unlockScope(folderId, passcode),
        ...options,
      })
    );
  }

  /** Resolves to the passcode. The option `folder` gives the name and style. */
  function chooseNewPasscode(options) {
    return sheets.open(NewPasscodeSheet, options);
  }

  /** Adds a passcode to `folder`, or to the app if there is none. */
  function addPasscode(folder, onChoose) {
    if (folder && !edition.can_lock_another_folder) {
      return explainLimit('lockedFolders');
    }
    locks.setAdvicePending(!locks.has_any_passcode);
    return chooseNewPasscode({folder, onChoose});
  }

  async function storePasscode(scope, passcode, successMessage) {
    await locks.setPasscode(scope, passcode);
    toasts.show(successMessage);
  }

  async function changePasscode(scope) {
    if (await confirmPasscode(scope, {message: 'Enter the current passcode'})) {
      await chooseNewPasscode({
        folder: folders.getFolder(scope),
        message: 'Choose a new passcode',
        onChoose: passcode =>
          storePasscode(scope, passcode, 'Passcode changed'),
      });
    }
  }

  async function removePasscode(scope) {
    const message = 'Enter the passcode to remove it';
    if (await confirmPasscode(scope, {message})) {
      await toasts.reportFailure(
        storePasscode(scope, null, 'Passcode removed'),
      );
    }
  }

  /** Enabling requires the passcode, since any enrolled face passes the prompt. */
  async function setBiometricsEnabled(scope, isEnabled) {
    if (!isEnabled) {
      await toasts.reportFailure(locks.biometrics.disableScope(scope));
    } else if (await confirmPasscode(scope)) {
      await toasts.reportFailure(locks.biometrics.enableScope(scope));
    }
  }

  async function managePasscode(scope) {
    const folder = folders.getFolder(scope);
    if (!locks.hasPasscode(scope)) {
      await addPasscode(folder, passcode => locks.setPasscode(scope, passcode));
      return;
    }
    const choice = await sheets.open(PasscodeOptionsSheet, {
      scope,
      name: folder?.name,
      onBiometricsChange: setBiometricsEnabled,
    });
    if (choice === 'lock') {
      await locks.lockScopes(library.unlocked_scopes);
    } else if (choice === 'change') {
      await changePasscode(scope);
    } else if (choice === 'remove') {
      await removePasscode(scope);
    }
  }

  /** Resolves to the passcodeHash, or null, of a folder that is not stored. */
  async function manageDraftPasscode({passcodeHash = null, ...draft}) {
    const folder = {...draft, name: draft.name.trim() || 'New folder'};
    const choice = passcodeHash
      ? await sheets.open(PasscodeOptionsSheet, {name: folder.name})
      : 'change';
    if (choice === 'change') {
      return (await addPasscode(folder, locks.hashPasscode)) ?? passcodeHash;
    }
    return choice === 'remove' ? null : passcodeHash;
  }

  return {
    chooseNewPasscode,
    confirmPasscode,
    manageDraftPasscode,
    managePasscode,
    setBiometricsEnabled,
    unlockFolder,
  };
}
