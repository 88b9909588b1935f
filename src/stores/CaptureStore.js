import {addDisposer, flow} from 'mobx-state-tree';
import {getNextPosition} from '../db/note_positions';
import {updateNote} from '../db/note_updates';
import {discardNote} from '../db/trash';
import {QUICK_MEMOS_FOLDER} from '../rules/folders';
import {getUserMessage} from '../rules/user_error';
import {STICKY_COLORS, STICKY_FONT} from '../theme/sticky_notes';
import {createAutosave} from '../utils/autosave';
import {addReaction} from './add_reaction';
import {CaptureDraft} from './models/CaptureDraft';

/** Quick Memo. It only writes, so it also works while everything is locked. */
export const CaptureStore = CaptureDraft.named('CaptureStore')
  .volatile(() => ({
    is_open: false,
    folder_id: QUICK_MEMOS_FOLDER.id,
    chosen_color: null,
    stored_note: null,
    save_error: null,
  }))
  .views(self => ({
    get sticky_color() {
      return self.chosen_color ?? STICKY_COLORS[0];
    },
    get folder_name() {
      return (self.root.folders.getFolder(self.folder_id) ?? QUICK_MEMOS_FOLDER)
        .name;
    },
    /** A to-do follows its folder's style unless a colour was chosen for it. */
    get note_fields() {
      const color = self.is_todo ? self.chosen_color : self.sticky_color;
      return {
        ...self.buildFields(self.text),
        folderId: self.folder_id,
        themeId: color?.themeId ?? null,
        font: self.is_todo ? null : STICKY_FONT,
      };
    },
  }))
  .actions(self => ({
    storeNote: flow(function* () {
      const {db, root, stored_note: storedNote, note_fields: fields} = self;
      const {folderId} = fields;
      if (!self.text.trim()) {
        if (storedNote) {
          yield discardNote(db, storedNote.id);
        }
        self.stored_note = null;
      } else if (storedNote) {
        if (folderId !== storedNote.folderId) {
          yield root.folders.ensureFolder(folderId);
          fields.position = yield getNextPosition(db, folderId);
        }
        yield updateNote(db, storedNote.id, fields);
        self.stored_note = {id: storedNote.id, folderId};
      } else {
        self.stored_note = {id: yield root.notes.createNote(fields), folderId};
      }
    }),
    setSaveError(error) {
      self.save_error = error;
    },
  }))
  .actions(self => {
    const autosave = createAutosave(self.storeNote, self.setSaveError);

    /** The Lock screen has no folder count that would show the new memo. */
    function confirmHiddenMemo() {
      const {locks, toasts} = self.root;
      if (self.stored_note && locks.is_app_locked) {
        toasts.show(self.is_todo ? 'To-do saved' : 'Memo saved');
      }
    }

    function reopenUnsavedMemo() {
      const {locks, toasts} = self.root;
      self.is_open = !locks.is_app_locked && !locks.isLocked(self.folder_id);
      if (!self.is_open) {
        toasts.show(
          `Your last memo is not saved yet. ${getUserMessage(self.save_error)}`,
        );
      }
    }

    return {
      afterAttach() {
        addDisposer(self, autosave.cancel);
        addReaction(
          self,
          () => self.root.app.is_foreground,
          autosave.schedule.flush,
        );
        addReaction(self, () => self.root.library.id, self.discardDraft);
      },

      discardDraft() {
        autosave.cancel();
        self.clearText();
        self.stored_note = null;
        self.save_error = null;
      },

      /**
       * Starts a memo, or shows again the text that failed to save. While that
       * text is locked, it reports the failure and leaves `is_open` false.
       */
      open({text = '', isTodo = false} = {}) {
        if (self.save_error) {
          reopenUnsavedMemo();
          return;
        }
        self.is_open = true;
        self.clearText();
        self.text = self.checkSize(text, isTodo) ? text : '';
        self.is_todo = isTodo;
        self.folder_id = QUICK_MEMOS_FOLDER.id;
        self.chosen_color = null;
        self.stored_note = null;
      },

      /** Resolves to false, keeping the text, if the memo was not stored. */
      save() {
        return autosave.flush();
      },

      close: flow(function* () {
        if (yield self.save()) {
          confirmHiddenMemo();
          self.discardDraft();
        }
        self.is_open = false;
      }),

      setText(text) {
        if (self.checkSize(text)) {
          self.text = text;
          autosave.schedule();
        }
      },
      toggleTodo() {
        if (self.checkSize(self.text, !self.is_todo)) {
          self.is_todo = !self.is_todo;
          autosave.schedule();
        }
      },
      removeChip(chip) {
        self.ignoreChip(chip);
        autosave.schedule();
      },
      setColor(color) {
        self.chosen_color = color;
        autosave.schedule();
      },
      setFolder(folderId) {
        self.folder_id = folderId;
        autosave.schedule();
      },
    };
  });
