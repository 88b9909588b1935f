import xor from 'lodash/xor';
import {flow, getParent, types} from 'mobx-state-tree';
import {countDoneNotes, listFolderNotes} from '../db/note_lists';
import {reorderNote} from '../db/note_positions';
import {moveItem} from '../utils/move_item';
import {BaseModel} from './models/BaseModel';
import {LiveQuery} from './models/LiveQuery';
import {PagedQuery} from './models/PagedQuery';
import {TodoEntry} from './models/TodoEntry';

/** Lists the open notes, and after them the completed ones if those are shown. */
async function listTodoViewPage(db, listing, {after, limit}) {
  const done = after?.done ?? false;
  const rows = await listFolderNotes(db, {...listing, done}, {after, limit});
  if (done || rows.length === limit || !listing.showsDone) {
    return rows;
  }
  const doneRows = await listFolderNotes(
    db,
    {...listing, done: true},
    {limit: limit - rows.length},
  );
  return [...rows, ...doneRows];
}

const FolderNoteList = PagedQuery.named('FolderNoteList')
  .views(self => ({
    get parameters() {
      const {folder, shows_done: showsDone} = getParent(self);
      return {...folder?.listing, showsDone};
    },
  }))
  .actions(self => ({
    fetchPage(page) {
      const listPage =
        self.parameters.view === 'todo' ? listTodoViewPage : listFolderNotes;
      return listPage(self.db, self.parameters, page);
    },
  }));

const DoneCount = LiveQuery.named('DoneCount').actions(self => ({
  fetchResult() {
    return countDoneNotes(self.db, getParent(self).folder_id);
  },
}));

/** The notes of the folder that is on screen. */
export const FolderNotesStore = BaseModel.named('FolderNotesStore')
  .props({
    list: types.optional(FolderNoteList, {}),
    done_count: types.optional(DoneCount, {}),
    entry: types.optional(TodoEntry, {}),
  })
  .volatile(() => ({
    folder_id: null,
    shows_done: true,
    revealed_note_id: null,
    is_selecting: false,
    selected_ids: [],
  }))
  .views(self => ({
    get folder() {
      return self.root.folders.getFolder(self.folder_id);
    },
    get selected_notes() {
      return self.list.rows.filter(({id}) => self.selected_ids.includes(id));
    },
  }))
  .actions(self => ({
    openFolder(folderId) {
      self.entry.switchFolder(self.folder_id, folderId);
      self.folder_id = folderId;
      self.revealed_note_id = null;
      self.list.clearResult();
      self.done_count.clearResult();
    },

    closeFolder() {
      self.entry.submit();
      self.endSelection();
    },

    toggleShowsDone() {
      self.shows_done = !self.shows_done;
    },

    /** Scrolls to a new note, or says that it was added beyond the loaded rows. */
    revealNote: flow(function* (noteId) {
      self.revealed_note_id = noteId;
      if (self.list.has_more) {
        yield self.list.reload();
        if (!self.list.rows.some(({id}) => id === noteId)) {
          self.root.toasts.show('To-do added further down');
        }
      }
    }),

    async reorderNote(fromIndex, toIndex) {
      const {list} = self;
      const rows = moveItem(list.rows, fromIndex, toIndex);
      const previousNoteId = rows[toIndex - 1]?.id ?? null;
      // The new parameters make the reload keep all loaded rows.
      const parameters = {
        ...list.parameters,
        sort: 'manual',
        sortReversed: false,
      };
      list.setResult({...list.result, parameters, rows});
      const didSave = await self.root.toasts.reportFailure(
        reorderNote(
          self.db,
          self.folder.listing,
          rows[toIndex].id,
          previousNoteId,
        ),
      );
      if (!didSave) {
        await list.reload();
      }
    },

    startSelection(noteIds = []) {
      self.is_selecting = true;
      self.selected_ids = noteIds;
    },

    toggleSelected(noteId) {
      self.selected_ids = xor(self.selected_ids, [noteId]);
    },

    endSelection() {
      self.is_selecting = false;
      self.selected_ids = [];
    },
  }));
