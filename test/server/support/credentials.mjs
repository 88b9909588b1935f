import {randomUUID} from 'node:crypto';

export const ACCOUNT_PASSWORD = 'long enough';

export function createHandle() {
  return `user-${randomUUID().slice(0, 13)}`;
}

export function createCredentials() {
  return {handle: createHandle(), password: ACCOUNT_PASSWORD};
}
