import {
  createCipheriv,
  createDecipheriv,
  createHash,
  randomBytes,
  scrypt,
  timingSafeEqual,
} from 'react-native-quick-crypto';
import {appVisibility} from './app_visibility';
import {biometrics} from './biometrics';
import {createCrypto} from './crypto';
import {keychain} from './keychain';

// Metro evaluates a named import on first use, so launch does not pay for it.
const getQuickCrypto = () => ({
  createCipheriv,
  createDecipheriv,
  createHash,
  randomBytes,
  scrypt,
  timingSafeEqual,
});

export function createLockServices() {
  return {
    appVisibility,
    biometrics,
    crypto: createCrypto(getQuickCrypto),
    keychain,
  };
}
