import intersection from 'lodash/intersection';
import union from 'lodash/union';
import {flow, getSnapshot, types} from 'mobx-state-tree';
import {loadBackupModule} from '../backup/load_backup_module';
import {createId} from '../utils/ids';
import {ArchiveImport} from './models/ArchiveImport';
import {BaseModel} from './models/BaseModel';
import {EarlierLibraries} from './models/EarlierLibraries';
import {WifiShare} from './models/WifiShare';

const EXPORTS_DIRECTORY = 'backup/export';
const UNENCRYPTED_NAMES_KEY = 'unencryptedArchiveNames';

export const BackupStore = BaseModel.named('BackupStore')
  .props({
    archive_import: types.optional(ArchiveImport, {}),
    earlier_libraries: types.optional(EarlierLibraries, {}),
    wifi_share: types.optional(WifiShare, {}),
  })
  .volatile(() => ({is_busy: false}))
  .views(self => ({
    get needs_password() {
      const {locks} = self.root;
      return locks.has_app_passcode || locks.unlocked_folders.length > 0;
    },
  }))
  .actions(self => {
    async function readUnencryptedNames() {
      const json = await self.services.settings.getItem(UNENCRYPTED_NAMES_KEY);
      return JSON.parse(json) ?? [];
    }

    return {
      async load() {
        self.earlier_libraries.clearRows();
        await self.services.files.remove(EXPORTS_DIRECTORY);
        await self.archive_import.deleteTemporaryFiles();
      },

      /** One flow's clean-up would delete the staged files of a second. */
      runExclusively: flow(function* (task) {
        if (self.is_busy) {
          return;
        }
        self.is_busy = true;
        try {
          yield task();
        } finally {
          self.is_busy = false;
        }
      }),

      /** Writes an archive to private storage; end with discardArchive. */
      async createArchive(options) {
        const {exportArchive} = await loadBackupModule();
        return exportArchive(self.services, {
          ...options,
          db: self.db,
          directory: self.root.library.directory,
          settings: getSnapshot(self.root.settings),
          outputDirectory: `${EXPORTS_DIRECTORY}/${createId()}`,
        });
      },

      discardArchive: archive => self.services.files.remove(archive.directory),

      /** Resolves to false if the user cancels the system's Save sheet. */
      async publishArchive(archive) {
        const isPublished = await self.root.locks.runSystemPrompt(() =>
          self.services.sharedFiles.publish(archive.parts),
        );
        if (isPublished) {
          await self.recordBackup(archive);
        }
        return isPublished;
      },

      saveArchiveCopy(archive) {
        return self.root.locks.runSystemPrompt(() =>
          self.services.sharedFiles.saveAs(archive.parts),
        );
      },

      async recordBackup({parts, isEncrypted}) {
        if (!isEncrypted) {
          const names = union(
            await readUnencryptedNames(),
            parts.map(part => part.name),
          );
          await self.services.settings.setItem(
            UNENCRYPTED_NAMES_KEY,
            JSON.stringify(names),
          );
        }
        await self.root.settings.update({lastBackupAt: Date.now()});
      },

      /** Finds the zips that were made without a password. */
      async findUnencryptedZips() {
        const names = await readUnencryptedNames();
        const sharedNames = await self.services.sharedFiles.list();
        return {names, deletableNames: intersection(names, sharedNames)};
      },

      deleteSharedZips(names) {
        return Promise.all(
          names.map(name => self.services.sharedFiles.remove(name)),
        );
      },
    };
  });
