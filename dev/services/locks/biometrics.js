import {getFlag} from '../../flags';
import {keychain} from './keychain';

const getEnrolledCount = () => getFlag('biometricEnrollment', '1');

export const biometrics = {
  async getType() {
    const type = getFlag('biometricType', 'faceId');
    return type === 'none' ? null : type;
  },
  async createKey(name) {
    await keychain.setSecret(name, getEnrolledCount());
    return true;
  },
  async authenticate(name) {
    return (await keychain.getSecret(name)) === getEnrolledCount()
      ? getFlag('biometricResult', 'accepted')
      : 'invalidated';
  },
  removeKey: keychain.removeSecret,
};
