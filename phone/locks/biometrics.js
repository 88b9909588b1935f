// react-native-keychain's Android keys are time-bound, so they survive a new
// enrollment. expo-secure-store's keys are invalidated by one on both systems.
import {
  canUseBiometricAuthentication,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
} from 'expo-secure-store';
import {BIOMETRY_TYPE, getSupportedBiometryType} from 'react-native-keychain';

const SENSOR_TYPES = {
  [BIOMETRY_TYPE.FACE_ID]: 'faceId',
  [BIOMETRY_TYPE.TOUCH_ID]: 'touchId',
  [BIOMETRY_TYPE.FACE]: 'face',
  [BIOMETRY_TYPE.FINGERPRINT]: 'fingerprint',
};

// A cancellation has no error code of its own on either system.
const CANCELLATION_PATTERN = /User canceled/;

function getOptions(name, promptTitle) {
  return {
    keychainService: name,
    keychainAccessible: WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
    requireAuthentication: true,
    ...(promptTitle && {authenticationPrompt: promptTitle}),
  };
}

export const biometrics = {
  async getType() {
    const type = SENSOR_TYPES[await getSupportedBiometryType()];
    return type && canUseBiometricAuthentication() ? type : null;
  },

  async createKey(name, promptTitle) {
    try {
      await setItemAsync(name, name, getOptions(name, promptTitle));
      return true;
    } catch (error) {
      if (CANCELLATION_PATTERN.test(error.message)) {
        return false;
      }
      throw error;
    }
  },

  // A cancellation, a mismatch and a lockout all leave the user at the keypad.
  authenticate: (name, promptTitle) =>
    getItemAsync(name, getOptions(name, promptTitle)).then(
      value => (value === name ? 'accepted' : 'invalidated'),
      () => 'rejected',
    ),

  removeKey: name => deleteItemAsync(name, getOptions(name)),
};
