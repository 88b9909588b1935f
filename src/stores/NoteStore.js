import {createNote, duplicateNote} from '../db/note_inserts';
import {moveNotes} from '../db/note_positions';
import {changeNoteType} from '../db/note_types';
import {updateNotes} from '../db/note_updates';
import {listTags} from '../db/tags';
import {setTodoDone} from '../db/todos';
import {restoreNotes, trashNotes} from '../db/trash';
import {formatWallClock} from '../rules/date_labels';
import {getCurrentOccurrence} from '../rules/repeats';
import {getDatePart} from '../rules/wall_clock';
import {formatCount} from '../utils/format_count';
import {BaseModel} from './models/BaseModel';

/** Commands on stored notes, shared by every screen that lists them. */
export const NoteStore = BaseModel.named('NoteStore').actions(self => {
  function announceNextOccurrence(nextNote, undoAction) {
    const {app, toasts} = self.root;
    const skipAction = {
      label: 'Skip to today',
      onPress: () =>
        self.updateNotes([nextNote], getCurrentOccurrence(nextNote, app.today)),
    };
    toasts.show(
      `Next due: ${formatWallClock(nextNote.dueAt, app.now)}`,
      getDatePart(nextNote.dueAt) < app.today ? skipAction : undoAction,
    );
  }

  async function storeDone(noteId, done, offersUndo) {
    const nextNote = await setTodoDone(self.db, noteId, done);
    const undoAction = offersUndo
      ? {label: 'Undo', onPress: () => self.setDone({id: noteId}, false)}
      : undefined;
    if (nextNote) {
      announceNextOccurrence(nextNote, undoAction);
    } else if (done && offersUndo) {
      self.root.toasts.show('To-do done', undoAction);
    }
  }

  const getIds = notes => notes.map(note => note.id);
  const reportFailure = promise => self.root.toasts.reportFailure(promise);

  return {
    /** Resolves to the new note's id. Unlike the other commands, it can reject. */
    async createNote(fields) {
      await self.root.folders.ensureFolder(fields.folderId);
      return createNote(self.db, fields);
    },

    listTags(prefix) {
      return listTags(self.db, prefix);
    },

    updateNotes(notes, changes) {
      return reportFailure(updateNotes(self.db, getIds(notes), changes));
    },

    changeType(note, type) {
      return reportFailure(changeNoteType(self.db, note.id, type));
    },

    duplicateNote(note) {
      return reportFailure(duplicateNote(self.db, note.id));
    },

    /** `offersUndo` is for lists that drop a to-do once it is done. */
    setDone(note, done, {offersUndo = false} = {}) {
      self.services.haptics.trigger('selection');
      return reportFailure(storeDone(note.id, done, offersUndo));
    },

    moveNotes(notes, folderId) {
      return reportFailure(
        self.root.folders
          .ensureFolder(folderId)
          .then(() => moveNotes(self.db, getIds(notes), folderId)),
      );
    },

    async trashNotes(notes) {
      const {db, root} = self;
      // The toast can outlive a lock, so it must not retain the notes' content.
      const references = notes.map(({id, folderId}) => ({id, folderId}));
      const didTrash = await reportFailure(trashNotes(db, getIds(notes)));
      if (didTrash) {
        root.toasts.showUndo(
          `${formatCount(references.length, 'note')} moved to Trash`,
          () => restoreNotes(db, references),
        );
      }
      return didTrash;
    },
  };
});
