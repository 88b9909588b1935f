import {flow, getSnapshot} from 'mobx-state-tree';
import pLimit from 'p-limit';
import {
  deleteDisposableLibrary,
  listEarlierLibraries,
  markDisposable,
  recordReplacement,
  removeLibrarySecrets,
  unmarkDisposable,
  withLibrary,
} from '../../backup/libraries';
import {listFolderRecords} from '../../db/archive_records';
import {APP_SCOPE} from '../../db/gate';
import {getLibrarySummary} from '../../db/library_summary';
import {createId} from '../../utils/ids';
import {SettingsStore} from '../SettingsStore';
import {BaseModel} from './BaseModel';

/** The libraries that Replace set aside. Callers ask for the passcodes. */
export const EarlierLibraries = BaseModel.named('EarlierLibraries')
  .volatile(() => ({rows: null}))
  .actions(self => {
    const enqueue = pLimit(1);

    async function isCurrentLibraryEmpty() {
      const {is_ready: isReady, locks} = self.root;
      return (
        isReady &&
        !locks.has_app_passcode &&
        (await listFolderRecords(self.db)).length === 0
      );
    }

    /** The summary of a library that does not open is null. */
    async function addSummary(library) {
      const summary = await self
        .withDatabase(library.id, getLibrarySummary)
        .catch(() => null);
      return {...library, summary};
    }

    return {
      withDatabase(libraryId, task) {
        return enqueue(() =>
          withLibrary(self.services, libraryId, ({db}) => task(db)),
        );
      },

      reload: flow(function* () {
        const libraries = yield listEarlierLibraries(
          self.services.files,
          self.root.library.id,
        );
        self.rows = yield Promise.all(libraries.map(addSummary));
      }),

      clearRows() {
        self.rows = null;
      },

      /** Sets the current library aside, unless it is empty, and opens another. */
      async activateLibrary(libraryId) {
        const {root, services} = self;
        const sessionId = root.locks.session_id;
        const currentId = await root.readLibraryId();
        const updateMarker = (await isCurrentLibraryEmpty())
          ? markDisposable
          : unmarkDisposable;
        await updateMarker(services.files, currentId);
        await recordReplacement(services.files, currentId);
        await root.switchLibrary(libraryId);
        // The caller has just asked for this library's app passcode.
        if (
          root.is_ready &&
          root.locks.is_app_locked &&
          root.locks.session_id === sessionId
        ) {
          await root.library.setUnlockedScopes([APP_SCOPE]);
        }
      },

      async deleteLibrary(libraryId) {
        await self.withDatabase(libraryId, db =>
          removeLibrarySecrets(self.services, db),
        );
        await markDisposable(self.services.files, libraryId);
        await deleteDisposableLibrary(self.services, libraryId);
        await self.reload();
      },

      /** Deletes the current library, the settings and `earlierLibraryIds`. */
      async deleteAllData(earlierLibraryIds) {
        const {root, services} = self;
        for (const libraryId of earlierLibraryIds) {
          await self.deleteLibrary(libraryId);
        }
        await removeLibrarySecrets(services, self.db);
        await markDisposable(services.files, root.library.id);
        await root.switchLibrary(createId());
        await root.settings.update(getSnapshot(SettingsStore.create()));
      },
    };
  });
