import {flow, getParent} from 'mobx-state-tree';
import {
  getBiometricKeyNames,
  setBiometricKeyName,
} from '../../db/biometric_keys';
import {clearAttempts, getAttempts} from '../../db/passcode_attempts';
import {UserError} from '../../rules/user_error';
import {createId} from '../../utils/ids';
import {addReaction} from '../add_reaction';
import {BaseModel} from './BaseModel';

const SENSOR_NAMES = {
  faceId: 'Face ID',
  touchId: 'Touch ID',
  face: 'your face',
  fingerprint: 'fingerprint',
};

/** Face or fingerprint unlock, which each lock scope opts into separately. */
export const BiometricUnlock = BaseModel.named('BiometricUnlock')
  .volatile(() => ({type: null, key_names: {}}))
  .views(self => ({
    get is_available() {
      return self.type !== null;
    },
    get label() {
      return `Unlock with ${SENSOR_NAMES[self.type]}`;
    },
    isEnabled(scope) {
      return self.is_available && scope in self.key_names;
    },
  }))
  .actions(self => {
    function getPromptTitle(scope) {
      return `Unlock ${self.root.folders.getFolder(scope)?.name ?? 'Tuckleaf'}`;
    }

    async function authenticate(scope) {
      const {db, services} = self;
      if ((await getAttempts(db, scope)).waitSeconds > 0) {
        return false;
      }
      const result = await getParent(self).runSystemPrompt(() =>
        services.biometrics.authenticate(
          self.key_names[scope],
          getPromptTitle(scope),
        ),
      );
      if (result === 'invalidated') {
        await self.disableScope(scope);
        throw new UserError(
          `“${self.label}” is now off, because this phone’s faces or fingerprints changed.`,
        );
      }
      if (result === 'accepted') {
        await clearAttempts(db, scope);
      }
      return result === 'accepted';
    }

    return {
      afterAttach() {
        // The user can enroll or remove a face or finger in system settings.
        addReaction(
          self,
          () => self.root.app.is_foreground,
          isForeground => isForeground && self.loadType(),
        );
      },

      load: flow(function* () {
        [self.key_names] = yield Promise.all([
          getBiometricKeyNames(self.db),
          self.loadType(),
        ]);
      }),

      /** A sensor that fails counts as absent, which leaves the keypad. */
      loadType: flow(function* () {
        self.type = yield self.services.biometrics.getType().catch(() => null);
      }),

      async enableScope(scope) {
        const {db, services} = self;
        const keyName = `biometricKey.${createId()}`;
        const isCreated = await getParent(self).runSystemPrompt(() =>
          services.biometrics.createKey(keyName, getPromptTitle(scope)),
        );
        if (isCreated) {
          await setBiometricKeyName(db, scope, keyName);
          await self.load();
        }
      },

      async disableScope(scope) {
        const keyName = self.key_names[scope];
        await setBiometricKeyName(self.db, scope, null);
        await self.load();
        await self.services.biometrics.removeKey(keyName);
      },

      /** Shows the system's prompt if `scope` is locked and has opted in. */
      async unlockScope(scope) {
        const locks = getParent(self);
        if (locks.isLocked(scope) && self.isEnabled(scope)) {
          await self.root.toasts.reportFailure(
            locks.unlockIfVerified(scope, () => authenticate(scope)),
          );
        }
      },
    };
  });
