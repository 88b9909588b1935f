import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

export const keychain = {
  async getSecret(name) {
    const credentials = await getGenericPassword({service: name});
    return credentials ? credentials.password : null;
  },
  async setSecret(name, value) {
    await setGenericPassword(name, value, {
      service: name,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },
  async removeSecret(name) {
    await resetGenericPassword({service: name});
  },
};
