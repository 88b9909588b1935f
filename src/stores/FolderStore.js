import sumBy from 'lodash/sumBy';
import {types} from 'mobx-state-tree';
import {
  createFolder,
  ensureQuickMemosFolder,
  listFolders,
  reorderFolders,
} from '../db/folders';
import {QUICK_MEMOS_FOLDER} from '../rules/folders';
import {moveItem} from '../utils/move_item';
import {Folder} from './models/Folder';
import {LiveQuery} from './models/LiveQuery';

/** All folders. They hold no note content, so a lock does not clear them. */
export const FolderStore = LiveQuery.named('FolderStore')
  .props({all: types.array(Folder)})
  // The `{folderId, name}` typed in the folder form, which a lock closes.
  .volatile(() => ({name_draft: null}))
  .views(self => ({
    get parameters() {
      return self.root.app.now;
    },
    /** The folders that are not in the trash, in the user's order. */
    get active() {
      return self.all.filter(folder => folder.deletedAt === null);
    },
    get trashed() {
      return self.all.filter(folder => folder.deletedAt !== null);
    },
    get locked() {
      return self.active.filter(folder => folder.is_locked);
    },
    get today_counts() {
      const folders = self.active.filter(folder => !folder.is_locked);
      const overdueCount = sumBy(folders, 'overdueCount');
      return {
        dueCount: sumBy(folders, 'dueCount') - overdueCount,
        overdueCount,
      };
    },
    get folders_by_id() {
      return new Map(self.all.map(folder => [folder.id, folder]));
    },
    getFolder(folderId) {
      return self.folders_by_id.get(folderId);
    },
  }))
  .actions(self => ({
    fetchResult() {
      return listFolders(self.db, self.parameters);
    },
    setResult(rows) {
      self.all = rows;
    },
    setNameDraft(draft) {
      self.name_draft = draft;
    },
    async createFolder(fields) {
      const folderId = await createFolder(self.db, fields);
      await self.reload();
      return folderId;
    },
    /** Quick Memos is created when the first note is put into it. */
    async ensureFolder(folderId) {
      if (folderId === QUICK_MEMOS_FOLDER.id) {
        await ensureQuickMemosFolder(self.db);
      }
    },
    /** The indexes are those of `active`. */
    moveFolder(fromIndex, toIndex) {
      self.all.replace([
        ...moveItem(self.active, fromIndex, toIndex),
        ...self.trashed,
      ]);
      const folderIds = self.all.map(folder => folder.id);
      return self.root.toasts.reportFailure(reorderFolders(self.db, folderIds));
    },
  }));
