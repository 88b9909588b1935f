import QuickCrypto from 'react-native-quick-crypto';
import {appVisibility} from './app_visibility';
import {biometrics} from './biometrics';
import {createCrypto} from './crypto';
import {keychain} from './keychain';

export function createLockServices() {
  return {
    appVisibility,
    biometrics,
    crypto: createCrypto(QuickCrypto),
    keychain,
  };
}
