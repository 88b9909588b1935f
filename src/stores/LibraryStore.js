import difference from 'lodash/difference';
import {flow, isAlive} from 'mobx-state-tree';
import {openDatabase} from '../db/database';
import {setUnlockedScopes} from '../db/gate';
import {getLibraryDirectory} from '../db/library_paths';
import {
  addOrphanCandidates,
  deleteDetachedAttachments,
  listOrphanFiles,
  removeOrphanCandidate,
} from '../db/orphan_files';
import {listFileUris} from '../rules/record_files';
import {createId} from '../utils/ids';
import {BaseModel} from './models/BaseModel';

const NEW_FILE_GRACE_MS = 5 * 60 * 1000;

const isRecentFile = ({allocatedAt}) =>
  Date.now() - allocatedAt < NEW_FILE_GRACE_MS;

/** The open library: its database connection, its gate and its files. */
export const LibraryStore = BaseModel.named('LibraryStore')
  .volatile(() => ({
    id: null,
    connection: null,
    unlocked_scopes: [],
    // The `{fileUri, allocatedAt}` of new files, whose rows may still be coming.
    recent_files: [],
    // Increases whenever a query's result may have changed.
    revision: 0,
    // Increases whenever content that was readable must be dropped.
    lock_revision: 0,
  }))
  .views(self => ({
    get is_open() {
      return self.connection !== null;
    },
    get directory() {
      return getLibraryDirectory(self.id);
    },
    isScopeUnlocked(scope) {
      return self.unlocked_scopes.includes(scope);
    },
    getFilePath(fileUri) {
      return `${self.directory}/${fileUri}`;
    },
    getFileUrl(fileUri) {
      return self.services.files.getUrl(self.getFilePath(fileUri));
    },
  }))
  .actions(self => ({
    open: flow(function* (libraryId) {
      yield self.close();
      self.connection = yield openDatabase(
        self.services.database,
        getLibraryDirectory(libraryId),
        () => isAlive(self) && self.incrementRevision(),
      );
      self.id = libraryId;
    }),

    close: flow(function* () {
      const {connection} = self;
      self.connection = null;
      self.unlocked_scopes = [];
      self.lock_revision += 1;
      if (connection) {
        yield connection.close();
      }
    }),

    incrementRevision() {
      self.revision += 1;
    },

    /** Replaces the set of lock scopes that the gate lets through. */
    setUnlockedScopes(scopes) {
      if (self.unlocked_scopes.some(scope => !scopes.includes(scope))) {
        self.lock_revision += 1;
      }
      self.unlocked_scopes = scopes;
      return setUnlockedScopes(self.db, scopes);
    },

    /** Returns a new file URI. The file is deleted unless a row references it. */
    async allocateFileUri(extension) {
      const fileUri = `files/${createId()}.${extension}`;
      self.recent_files = [
        ...self.recent_files.filter(isRecentFile),
        {fileUri, allocatedAt: Date.now()},
      ];
      await addOrphanCandidates(self.db, [fileUri]);
      return fileUri;
    },

    /** Keeps the files of an open or unsaved note, whose rows are out of date. */
    async deleteOrphanFiles() {
      const {db, directory, root, services} = self;
      const openNotes = [root.editor.session, ...root.editor.unsaved_sessions]
        .filter(Boolean)
        .map(session => session.note);
      await deleteDetachedAttachments(
        db,
        openNotes.map(note => note.id),
      );
      const fileUris = difference(
        await listOrphanFiles(db),
        openNotes.flatMap(listFileUris),
        root.media.suspended_file_uris,
        self.recent_files.filter(isRecentFile).map(file => file.fileUri),
      );
      for (const fileUri of fileUris) {
        await services.files.remove(`${directory}/${fileUri}`);
        await removeOrphanCandidate(db, fileUri);
      }
    },
  }));
