import {createHash} from 'node:crypto';
import JSZip from 'jszip';
import omit from 'lodash/omit';
import {findFolderCopy} from '../../src/backup/recover_folder';
import {APP_SCOPE} from '../../src/db/gate';
import {addFolder, addPhotoNote} from './seeding';
import {startStore} from './test_store';

export const PASSWORD = 'correct horse';

const LIBRARY_TABLES = [
  'folders',
  'notes',
  'note_bodies',
  'note_versions',
  'list_items',
  'diary_meta',
  'anniversaries',
  'attachments',
  'tags',
];

/** Starts a store with the folder "Work", which has a photo note "Trip". */
export async function startStoreWithPhoto(serviceOverrides) {
  const store = await startStore(serviceOverrides);
  const folderId = await addFolder(store);
  return {
    store,
    folderId,
    ...(await addPhotoNote(store, {folderId, title: 'Trip'})),
  };
}

/** Exports the library, and returns the bytes of each zip. */
export async function exportZips(store, options) {
  const archive = await store.backup.createArchive(options);
  const zips = await Promise.all(
    archive.parts.map(part => store.services.files.readBytes(part.path)),
  );
  await store.backup.discardArchive(archive);
  return zips;
}

/** Stages `zips`, calls `apply(archiveImport, staged)` and cleans up. */
export async function importZips(store, zips, {password}, apply) {
  const {archive_import: archiveImport} = store.backup;
  const zipFiles = zips.map((bytes, index) => ({
    name: 'backup.zip',
    path: `backup/import/${index}.zip`,
    bytes,
  }));
  try {
    for (const {path, bytes} of zipFiles) {
      await store.services.files.writeBytes(path, bytes);
    }
    const archive = await archiveImport.openArchive(zipFiles);
    const cipher = await archiveImport.openCipher(archive, password);
    return await apply(
      archiveImport,
      await archiveImport.stageArchive({archive, cipher}),
    );
  } finally {
    await archiveImport.deleteTemporaryFiles();
  }
}

export function replaceFromZips(store, zips, options = {}) {
  return importZips(store, zips, options, (archiveImport, staged) =>
    archiveImport.replaceLibrary(staged, options),
  );
}

export function mergeFromZips(store, zips, options = {}) {
  return importZips(store, zips, options, (archiveImport, staged) =>
    archiveImport.mergeLibrary(staged, options),
  );
}

export function recoverFromZips(store, zips, lockedFolderId, options = {}) {
  return importZips(store, zips, options, (archiveImport, staged) =>
    archiveImport.recoverFolder(staged, {
      lockedFolderId,
      folderCopy: findFolderCopy(
        staged.folders,
        store.folders.getFolder(lockedFolderId),
      ),
      ...options,
    }),
  );
}

/** Returns a copy of a zip after `edit(zip, manifest)` has modified both. */
export async function editZip(bytes, edit) {
  const zip = await JSZip.loadAsync(bytes);
  const manifest = JSON.parse(await zip.file('manifest.json').async('string'));
  await edit(zip, manifest);
  zip.file('manifest.json', JSON.stringify(manifest));
  return zip.generateAsync({type: 'nodebuffer', compression: 'DEFLATE'});
}

/** Modifies a JSON entry with `edit(value)`, and corrects its checksum. */
export function editRecords(bytes, path, edit) {
  return editZip(bytes, async (zip, manifest) => {
    const value = JSON.parse(await zip.file(path).async('string'));
    edit(value);
    const json = Buffer.from(JSON.stringify(value));
    zip.file(path, json);
    Object.assign(
      manifest.entries.find(entry => entry.path === path),
      {
        size: json.length,
        sha256: createHash('sha256').update(json).digest('hex'),
      },
    );
  });
}

export function unlockEverything(store) {
  return store.library.setUnlockedScopes([
    APP_SCOPE,
    ...store.folders.all.map(({id}) => id),
  ]);
}

export async function listVisibleTitles(store) {
  const rows = await store.db.query(
    'SELECT title FROM visible_notes ORDER BY title',
  );
  return rows.map(row => row.title);
}

/** Returns every row and file, without one database's own ids and caches. */
export async function dumpLibrary({db, library, services}) {
  const dump = {files: {}};
  for (const tableName of LIBRARY_TABLES) {
    const localColumns =
      tableName === 'list_items'
        ? ['id']
        : ['serial', 'searchId', 'passcodeHash', 'plannedAt', 'remindAt'];
    const rows = await db.query(`SELECT * FROM ${tableName}`);
    dump[tableName] = rows
      .map(row => JSON.stringify(omit(row, localColumns)))
      .sort();
  }
  for (const name of await services.files.list(library.getFilePath('files'))) {
    const bytes = await services.files.readBytes(
      library.getFilePath(`files/${name}`),
    );
    dump.files[name] = bytes.toString('hex');
  }
  return dump;
}
