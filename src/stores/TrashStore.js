import sumBy from 'lodash/sumBy';
import {types} from 'mobx-state-tree';
import {
  countTrashedNotes,
  emptyTrash,
  listTrashedFolderNotes,
  listTrashedNotes,
  purgeExpiredTrash,
  purgeFolder,
  purgeNote,
  restoreFolder,
  restoreNotes,
} from '../db/trash';
import {addReaction} from './add_reaction';
import {BaseModel} from './models/BaseModel';
import {LiveQuery} from './models/LiveQuery';
import {PagedQuery} from './models/PagedQuery';

const TrashCounts = LiveQuery.named('TrashCounts').actions(self => ({
  fetchResult() {
    return countTrashedNotes(self.db);
  },
}));

const TrashedNotes = PagedQuery.named('TrashedNotes').actions(self => ({
  fetchPage(page) {
    return listTrashedNotes(self.db, page);
  },
}));

const TrashedFolderNotes = PagedQuery.named('TrashedFolderNotes')
  .volatile(() => ({parameters: null}))
  .actions(self => ({
    openFolder(folderId) {
      self.parameters = folderId;
      self.clearResult();
    },
    fetchPage(page) {
      return listTrashedFolderNotes(self.db, self.parameters, page);
    },
  }));

export const TrashStore = BaseModel.named('TrashStore')
  .props({
    counts: types.optional(TrashCounts, {}),
    notes: types.optional(TrashedNotes, {}),
    folder_notes: types.optional(TrashedFolderNotes, {}),
  })
  .views(self => ({
    get note_count() {
      return sumBy(self.counts.result, 'noteCount');
    },
    /** The locked folders that have notes in the trash. */
    get locked_folders() {
      return (self.counts.result ?? [])
        .map(({folderId}) => self.root.folders.getFolder(folderId))
        .filter(folder => folder?.is_locked);
    },
  }))
  .actions(self => {
    const reportFailure = promise => self.root.toasts.reportFailure(promise);
    const finishPurge = purge =>
      reportFailure(purge.then(self.root.library.deleteOrphanFiles));

    return {
      afterAttach() {
        addReaction(
          self,
          () => self.root.app.today,
          () => self.db && reportFailure(purgeExpiredTrash(self.db)),
        );
      },
      async load() {
        await purgeExpiredTrash(self.db);
        await self.root.library.deleteOrphanFiles();
      },
      restoreNote: note => reportFailure(restoreNotes(self.db, [note])),
      restoreFolder: folder => reportFailure(restoreFolder(self.db, folder.id)),
      purgeNote: note => finishPurge(purgeNote(self.db, note.id)),
      purgeFolder: folder => finishPurge(purgeFolder(self.db, folder.id)),
      emptyTrash: () => finishPurge(emptyTrash(self.db)),
    };
  });
