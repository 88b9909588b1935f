// The name of the biometric key of each lock scope that has opted in.
import {buildMetadataWrite} from './metadata';

const KEY_PREFIX = 'biometricKey:';

export async function getBiometricKeyNames(db) {
  const rows = await db.query('SELECT * FROM metadata WHERE key GLOB ?', [
    `${KEY_PREFIX}*`,
  ]);
  return Object.fromEntries(
    rows.map(row => [row.key.slice(KEY_PREFIX.length), JSON.parse(row.value)]),
  );
}

/** A null `keyName` turns biometric unlock off for `scope`. */
export function buildBiometricKeyWrite(scope, keyName) {
  return buildMetadataWrite(KEY_PREFIX + scope, keyName);
}

export function setBiometricKeyName(db, scope, keyName) {
  return db.batch([buildBiometricKeyWrite(scope, keyName)]);
}
