// Every library directory but the current one is an earlier library, unless it
// is marked as disposable: a staged import, or one that is being deleted.
import {getBiometricKeyNames} from '../db/biometric_keys';
import {openDatabase} from '../db/database';
import {getLibraryDirectory, LIBRARIES_DIRECTORY} from '../db/library_paths';
import {removeKeychainSalt} from '../db/passcode_hashes';
import {decodeJson, encodeJson} from './archive_format';

const MARKERS_DIRECTORY = 'disposable_libraries';

const getMarkerPath = libraryId => `${MARKERS_DIRECTORY}/${libraryId}`;
const getTimestampPath = libraryId =>
  `${getLibraryDirectory(libraryId)}/replaced_at.json`;

export function markDisposable(files, libraryId) {
  return files.writeBytes(getMarkerPath(libraryId), new Uint8Array());
}

export function unmarkDisposable(files, libraryId) {
  return files.remove(getMarkerPath(libraryId));
}

/** The library must be marked, so that a half-deleted one is never listed. */
export async function deleteDisposableLibrary({files}, libraryId) {
  await files.remove(getLibraryDirectory(libraryId));
  await unmarkDisposable(files, libraryId);
}

/** Deletes every disposable library, except that the current one is unmarked. */
export async function deleteDisposableLibraries(services, currentLibraryId) {
  for (const libraryId of await services.files.list(MARKERS_DIRECTORY)) {
    if (libraryId === currentLibraryId) {
      await unmarkDisposable(services.files, libraryId);
    } else {
      await deleteDisposableLibrary(services, libraryId);
    }
  }
}

export function recordReplacement(files, libraryId) {
  return files.writeBytes(getTimestampPath(libraryId), encodeJson(Date.now()));
}

async function readReplacementTime(files, libraryId) {
  const path = getTimestampPath(libraryId);
  return (await files.exists(path))
    ? (decodeJson(await files.readBytes(path)) ?? null)
    : null;
}

/** Lists `{id, replacedAt}`, most recently replaced first. */
export async function listEarlierLibraries(files, currentLibraryId) {
  const libraryIds = await files.list(LIBRARIES_DIRECTORY);
  const excludedIds = [
    currentLibraryId,
    ...(await files.list(MARKERS_DIRECTORY)),
  ];
  const libraries = await Promise.all(
    libraryIds
      .filter(id => !excludedIds.includes(id))
      .map(async id => ({
        id,
        replacedAt: await readReplacementTime(files, id),
      })),
  );
  return libraries.sort((a, b) => b.replacedAt - a.replacedAt);
}

/** Runs `task({db, directory})` on a library other than the current one. */
export async function withLibrary({database}, libraryId, task) {
  const directory = getLibraryDirectory(libraryId);
  const db = await openDatabase(database, directory);
  try {
    return await task({db, directory});
  } finally {
    await db.close();
  }
}

/** Keychain items would outlive the library's directory. */
export async function removeLibrarySecrets(services, db) {
  await removeKeychainSalt(services, db);
  for (const keyName of Object.values(await getBiometricKeyNames(db))) {
    await services.biometrics.removeKey(keyName);
  }
}
