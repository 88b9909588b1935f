import uuid from 'react-native-uuid';

/** Returns a record id. It uses Math.random, so it must never be a secret. */
export function createId() {
  return uuid.v4();
}
