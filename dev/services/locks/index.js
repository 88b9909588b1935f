import {biometrics} from './biometrics';
import {webCrypto} from './crypto';
import {keychain} from './keychain';

const appVisibility = {
  // A browser has no app switcher, so the state is only recorded.
  setAppSwitcherCovered: async isCovered =>
    document.body.toggleAttribute('data-app-switcher-covered', isCovered),
  isPromptBackground: () => true,
};

export function createLockServices() {
  return {appVisibility, biometrics, crypto: webCrypto, keychain};
}
