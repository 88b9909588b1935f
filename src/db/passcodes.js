import {buildBiometricKeyWrite} from './biometric_keys';
import {buildFolderUpdate} from './folders';
import {APP_PASSCODE_KEY, APP_SCOPE} from './gate';
import {buildMetadataWrite, getMetadata} from './metadata';
import {clearAttempts, recordAttempt} from './passcode_attempts';
import {hashPasscode, matchesHash} from './passcode_hashes';

async function getPasscodeHash(db, scope) {
  if (scope === APP_SCOPE) {
    return getMetadata(db, APP_PASSCODE_KEY);
  }
  const row = await db.queryFirst(
    'SELECT passcodeHash FROM folders WHERE id = ?',
    [scope],
  );
  return row?.passcodeHash ?? null;
}

export async function hasPasscode(db, scope) {
  return (await getPasscodeHash(db, scope)) !== null;
}

/** Lists the name and style of each folder with a passcode, trashed or not. */
export function listProtectedFolders(db) {
  return db.query(
    `SELECT id, name, color, icon, font FROM folders
     WHERE passcodeHash IS NOT NULL ORDER BY position`,
  );
}

/** Sets, changes or (with null) removes a passcode in one transaction. */
export async function setPasscode(services, db, scope, passcode) {
  const hash =
    passcode === null ? null : await hashPasscode(services, db, passcode);
  const isChange = hash !== null && (await hasPasscode(db, scope));
  await db.batch([
    scope === APP_SCOPE
      ? buildMetadataWrite(APP_PASSCODE_KEY, hash)
      : buildFolderUpdate(scope, {passcodeHash: hash}),
    ...(isChange ? [] : [buildBiometricKeyWrite(scope, null)]),
  ]);
}

/**
 * Resolves to true if `passcode` is correct and no wait is running. The attempt
 * is stored as a failure first, so that killing the app cannot discard it.
 */
export async function verifyPasscode(services, db, scope, passcode) {
  const hash = await getPasscodeHash(db, scope);
  const isCorrect =
    (await recordAttempt(db, scope)) &&
    (await matchesHash(services, db, passcode, hash));
  if (isCorrect) {
    await clearAttempts(db, scope);
  }
  return isCorrect;
}
