import {DEVICE_NAME, getFlag} from '../../flags';

const getStorageKey = name => `keychain:${DEVICE_NAME}:${name}`;

export const keychain = {
  getSecret: async name =>
    getFlag('keychain') === 'empty'
      ? null
      : localStorage.getItem(getStorageKey(name)),
  setSecret: async (name, value) =>
    localStorage.setItem(getStorageKey(name), value),
  removeSecret: async name => localStorage.removeItem(getStorageKey(name)),
};
