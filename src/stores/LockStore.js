import difference from 'lodash/difference';
import union from 'lodash/union';
import {flow, types} from 'mobx-state-tree';
import {APP_SCOPE} from '../db/gate';
import {countDownWaits, getAttempts} from '../db/passcode_attempts';
import {hashPasscode} from '../db/passcode_hashes';
import {hasPasscode, setPasscode, verifyPasscode} from '../db/passcodes';
import {addReaction} from './add_reaction';
import {AutoLock} from './models/AutoLock';
import {BaseModel} from './models/BaseModel';
import {BiometricUnlock} from './models/BiometricUnlock';

// Reveals no content. It makes leaving the app a lock, which closes any sheet
// that a confirmed passcode authorized.
const CONFIRMATION_SCOPE = 'confirmation';

/** Opens and closes lock scopes. A scope is APP_SCOPE or a folder id. */
export const LockStore = BaseModel.named('LockStore')
  .props({
    auto_lock: types.optional(AutoLock, {}),
    biometrics: types.optional(BiometricUnlock, {}),
  })
  .volatile(() => ({
    has_app_passcode: false,
    is_advice_pending: false,
    focused_folder_id: null,
    // Increases each time the user leaves the app.
    session_id: 0,
  }))
  .views(self => ({
    get is_app_locked() {
      return self.isLocked(APP_SCOPE);
    },
    get is_folder_lock_shown() {
      return self.isLocked(self.focused_folder_id);
    },
    get protected_folders() {
      return self.root.folders.all.filter(folder => folder.hasPasscode);
    },
    get unlocked_folders() {
      return self.protected_folders.filter(folder => !folder.is_locked);
    },
    get has_any_passcode() {
      return self.has_app_passcode || self.protected_folders.length > 0;
    },
    get is_memo_protected() {
      const {is_open: isOpen, folder_id: folderId} = self.root.capture;
      return isOpen && (self.has_app_passcode || self.hasPasscode(folderId));
    },
    hasPasscode(scope) {
      return scope === APP_SCOPE
        ? self.has_app_passcode
        : Boolean(self.root.folders.getFolder(scope)?.hasPasscode);
    },
    isLocked(scope) {
      return (
        self.hasPasscode(scope) && !self.root.library.isScopeUnlocked(scope)
      );
    },
  }))
  .actions(self => {
    function openScope(scope) {
      const {library} = self.root;
      return library.setUnlockedScopes(union(library.unlocked_scopes, [scope]));
    }

    async function closeScopes(scopes) {
      const {library, toasts} = self.root;
      if (scopes.some(library.isScopeUnlocked)) {
        const remainingScopes = difference(library.unlocked_scopes, scopes);
        await toasts.reportFailure(library.setUnlockedScopes(remainingScopes));
      }
    }

    function lockRemovedFolders(getFolders) {
      addReaction(
        self,
        () => getFolders().map(folder => folder.id),
        (ids, previousIds) => closeScopes(difference(previousIds, ids)),
      );
    }

    /** Removing Quick Memo's sheet stores its text. */
    function dismissOverlays() {
      const {capture, sheets, toasts} = self.root;
      const isMemoOnly = capture.is_open && sheets.stack.length === 1;
      if (!isMemoOnly || self.is_memo_protected) {
        sheets.removeAll();
      }
      toasts.dismiss();
    }

    return {
      afterAttach() {
        const {folders} = self.root;
        lockRemovedFolders(() => folders.active);
        lockRemovedFolders(() => folders.trashed);
      },

      load: flow(function* () {
        [self.has_app_passcode] = yield Promise.all([
          hasPasscode(self.db, APP_SCOPE),
          self.biometrics.load(),
          countDownWaits(self.db).catch(self.root.toasts.showError),
        ]);
        self.auto_lock.updateCover();
      }),

      /** Wraps a picker, camera, share sheet, browser or permission prompt. */
      runSystemPrompt: task => self.auto_lock.runSystemPrompt(task),

      getAttempts: (scope, db = self.db) => getAttempts(db, scope),

      hashPasscode: passcode => hashPasscode(self.services, self.db, passcode),

      /**
       * Opens `scope` and resolves to true if `verify` does. A check that
       * outlasts its session or its library counts as failed.
       */
      async unlockIfVerified(scope, verify) {
        const {db, session_id: sessionId} = self;
        const isVerified =
          (await verify()) && sessionId === self.session_id && db === self.db;
        if (isVerified) {
          await openScope(scope);
        }
        return isVerified;
      },

      /** Checks the passcode of `scope` without unlocking it. */
      confirmPasscode(scope, passcode, db = self.db) {
        return self.unlockIfVerified(CONFIRMATION_SCOPE, () =>
          verifyPasscode(self.services, db, scope, passcode),
        );
      },

      unlockScope(scope, passcode) {
        return self.unlockIfVerified(scope, () =>
          verifyPasscode(self.services, self.db, scope, passcode),
        );
      },

      lockScopes(scopes) {
        dismissOverlays();
        return closeScopes(scopes);
      },

      /** Locks everything. With nothing to lock, it changes nothing on screen. */
      async endSession() {
        const scopes = self.root.library.unlocked_scopes;
        self.session_id += 1;
        if (scopes.length > 0 || self.is_memo_protected) {
          await self.lockScopes(scopes);
        }
      },

      /** A null `passcode` removes it. A folder that is off screen locks. */
      async setPasscode(scope, passcode) {
        // Closing a scope is what drops its content from the other stores.
        if (!self.hasPasscode(scope)) {
          await openScope(scope);
        }
        try {
          await setPasscode(self.services, self.db, scope, passcode);
          await Promise.all([self.load(), self.root.folders.reload()]);
        } finally {
          const isOnScreen = [APP_SCOPE, self.focused_folder_id].includes(
            scope,
          );
          if (!isOnScreen || !self.hasPasscode(scope)) {
            await closeScopes([scope]);
          }
        }
      },

      focusFolder(folderId) {
        self.focused_folder_id = folderId;
      },

      blurFolder(folderId) {
        if (self.focused_folder_id === folderId) {
          self.focused_folder_id = null;
        }
      },

      setAdvicePending(isPending) {
        self.is_advice_pending = isPending;
      },
    };
  });
