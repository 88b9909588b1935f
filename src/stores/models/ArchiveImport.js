import union from 'lodash/union';
import without from 'lodash/without';
import {deleteDisposableLibraries, withLibrary} from '../../backup/libraries';
import {loadBackupModule} from '../../backup/load_backup_module';
import {APP_SCOPE} from '../../db/gate';
import {setPasscode} from '../../db/passcodes';
import {indexPendingNotes} from '../../db/search_index';
import {createId} from '../../utils/ids';
import {BaseModel} from './BaseModel';

const PICKED_FILES_DIRECTORY = 'backup/import';

/**
 * The steps of an import, in order. `staged` is the result of stageArchive, and
 * `passcodes` is a Map of the new passcodes by lock scope.
 */
export const ArchiveImport = BaseModel.named('ArchiveImport').actions(self => {
  async function addToCurrentLibrary(staged, addRecords, options) {
    const {folders, library, locks} = self.root;
    const target = {db: self.db, directory: library.directory};
    const result = await withLibrary(self.services, staged.libraryId, source =>
      addRecords(self.services, {...options, source, target}),
    );
    await Promise.all([locks.load(), folders.reload()]);
    return result;
  }

  return {
    pickDocuments() {
      return self.root.locks.runSystemPrompt(self.services.sharedFiles.pick);
    },

    /** Resolves to the `{name, path}` of each document's private copy. */
    async copyDocuments(documents, onProgress) {
      const zipFiles = [];
      for (const document of documents) {
        const path = `${PICKED_FILES_DIRECTORY}/${createId()}.zip`;
        await self.services.sharedFiles.copyPicked(document, path);
        zipFiles.push({name: document.name, path});
        onProgress(zipFiles.length / documents.length);
      }
      return zipFiles;
    },

    async openArchive(zipFiles, onProgress) {
      const {openArchive} = await loadBackupModule();
      return openArchive(self.services.files, zipFiles, onProgress);
    },

    async openCipher(archive, password) {
      const {openCipher} = await loadBackupModule();
      return openCipher(self.services.crypto, archive.manifest, password);
    },

    async stageArchive(options) {
      const {stageArchive} = await loadBackupModule();
      return stageArchive(self.services, options);
    },

    async replaceLibrary(staged, {passcodes = new Map()} = {}) {
      const {backup, settings} = self.root;
      await withLibrary(self.services, staged.libraryId, async ({db}) => {
        for (const [scope, passcode] of passcodes) {
          await setPasscode(self.services, db, scope, passcode);
        }
      });
      await backup.earlier_libraries.activateLibrary(staged.libraryId);
      await settings.update(staged.settings);
    },

    async mergeLibrary(staged, {passcodes = new Map(), onProgress} = {}) {
      const {mergeLibrary} = await loadBackupModule();
      const {library, locks, toasts} = self.root;
      const newScopes = [...passcodes.keys()].filter(
        scope => !locks.hasPasscode(scope),
      );
      // Closing a scope is what drops its content from the other stores.
      await library.setUnlockedScopes(
        union(library.unlocked_scopes, newScopes),
      );
      try {
        const counts = await addToCurrentLibrary(staged, mergeLibrary, {
          passcodes,
          onProgress,
        });
        await toasts.reportFailure(indexPendingNotes(self.db));
        return counts;
      } finally {
        const folderIds = without(newScopes, APP_SCOPE);
        await library.setUnlockedScopes(
          without(library.unlocked_scopes, ...folderIds),
        );
      }
    },

    async findFolderCopy(staged, lockedFolder) {
      const {findFolderCopy} = await loadBackupModule();
      return findFolderCopy(staged.folders, lockedFolder);
    },

    async recoverFolder(staged, options) {
      const {recoverFolder} = await loadBackupModule();
      return addToCurrentLibrary(staged, recoverFolder, options);
    },

    /** Deletes whatever a finished, cancelled or interrupted import has left. */
    async deleteTemporaryFiles() {
      const {root, services} = self;
      await services.files.remove(PICKED_FILES_DIRECTORY);
      await deleteDisposableLibraries(services, await root.readLibraryId());
    },
  };
});
