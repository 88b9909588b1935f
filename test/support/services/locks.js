import nodeCrypto from 'node:crypto';
import {createCrypto} from '../../../phone/locks/crypto';

function createKeychain() {
  const secrets = new Map();
  return {
    secrets,
    getSecret: async name => secrets.get(name) ?? null,
    setSecret: async (name, value) => secrets.set(name, value),
    removeSecret: async name => secrets.delete(name),
  };
}

/** Clearing `keyNames` simulates the enrollment of another face or finger. */
function createBiometrics() {
  const keyNames = new Set();
  return {
    keyNames,
    getType: async () => 'faceId',
    async createKey(name) {
      keyNames.add(name);
      return true;
    },
    authenticate: async name =>
      keyNames.has(name) ? 'accepted' : 'invalidated',
    removeKey: async name => keyNames.delete(name),
  };
}

function createAppVisibility() {
  return {
    isAppSwitcherCovered: false,
    async setAppSwitcherCovered(isCovered) {
      this.isAppSwitcherCovered = isCovered;
    },
    isPromptBackground: () => true,
  };
}

export function createLockServices() {
  return {
    appVisibility: createAppVisibility(),
    biometrics: createBiometrics(),
    crypto: createCrypto(() => nodeCrypto),
    keychain: createKeychain(),
  };
}
