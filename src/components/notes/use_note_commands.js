import {useMemo} from 'react';
import {NOTE_TYPE_LABELS} from '../../rules/note_types';
import {quoteName} from '../../rules/text_direction';
import {formatCount} from '../../utils/format_count';
import {useStores} from '../hooks/use_stores';
import {ConfirmSheet} from '../sheets/confirm_sheet';
import {FolderPickerSheet} from '../sheets/folder_picker_sheet';
import {RestyleNotesSheet} from '../style/restyle_notes_sheet';

const DETAILS_LOST_BY_TYPE = {
  diary: 'Its diary date, mood and weather will be removed.',
  anniversary: 'Its anniversary date and reminder will be removed.',
};

function createNoteCommands({folders, notes: noteStore, sheets, toasts}) {
  return {
    /** Asks for a folder. Resolves to its id if the notes were moved. */
    async moveNotes(notes) {
      const sourceId = notes[0].folderId;
      // An empty draft can be in Quick Memos before that folder exists.
      const source = folders.getFolder(sourceId);
      const folderId = await sheets.open(FolderPickerSheet, {
        title: 'Move to',
        selectedFolderId: sourceId,
      });
      if (!folderId || folderId === sourceId) {
        return null;
      }
      const isConfirmed =
        !source?.hasPasscode ||
        (await sheets.open(ConfirmSheet, {
          title: 'Move out of a locked folder?',
          message: `The passcode of ${quoteName(source.name)} will no longer protect what you move.`,
          confirmLabel: 'Move',
        }));
      if (!isConfirmed || !(await noteStore.moveNotes(notes, folderId))) {
        return null;
      }
      toasts.show(`${formatCount(notes.length, 'note')} moved`);
      return folderId;
    },

    restyleNotes: notes => sheets.open(RestyleNotesSheet, {notes}),

    async changeType(note, type) {
      if (type === note.type) {
        return;
      }
      const message = DETAILS_LOST_BY_TYPE[note.type];
      const isConfirmed =
        !message ||
        (await sheets.open(ConfirmSheet, {
          title: `Change to ${NOTE_TYPE_LABELS[type]}?`,
          message,
          confirmLabel: 'Change type',
        }));
      if (isConfirmed) {
        await noteStore.changeType(note, type);
      }
    },
  };
}

/** Returns the note commands that ask the user something first. */
export function useNoteCommands() {
  const root = useStores();
  return useMemo(() => createNoteCommands(root), [root]);
}
