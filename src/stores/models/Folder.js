import {types} from 'mobx-state-tree';
import {updateFolder} from '../../db/folders';
import {restoreFolder, trashFolder} from '../../db/trash';
import {getEffectiveSort} from '../../rules/folders';
import {quoteName} from '../../rules/text_direction';
import {BaseModel} from './BaseModel';

export const Folder = BaseModel.named('Folder')
  .props({
    id: types.identifier,
    name: types.string,
    color: types.string,
    icon: types.string,
    font: types.maybeNull(types.string),
    themeId: types.maybeNull(types.string),
    view: types.string,
    sort: types.maybeNull(types.string),
    sortReversed: types.boolean,
    hasPasscode: types.boolean,
    noteCount: types.integer,
    dueCount: types.integer,
    overdueCount: types.integer,
    deletedAt: types.maybeNull(types.number),
    neverExpires: types.boolean,
  })
  .views(self => ({
    get is_locked() {
      return self.hasPasscode && !self.root.library.isScopeUnlocked(self.id);
    },
    get listing() {
      return {
        folderId: self.id,
        view: self.view,
        sort: getEffectiveSort(self),
        sortReversed: self.sortReversed,
      };
    },
  }))
  .actions(self => ({
    update(changes) {
      return self.root.toasts.reportFailure(
        updateFolder(self.db, self.id, changes),
      );
    },

    async moveToTrash() {
      const {db, id, name, root} = self;
      if (await root.toasts.reportFailure(trashFolder(db, id))) {
        root.toasts.showUndo(`${quoteName(name)} moved to Trash`, () =>
          restoreFolder(db, id),
        );
      }
    },
  }));
