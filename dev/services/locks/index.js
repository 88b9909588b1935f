import {biometrics} from './biometrics';
import {webCrypto} from './crypto';
import {keychain} from './keychain';

const appVisibility = {
  // A browser has no app switcher.
  async setAppSwitcherCovered() {},
  isPromptBackground: () => true,
};

export function createLockServices() {
  return {appVisibility, biometrics, crypto: webCrypto, keychain};
}
