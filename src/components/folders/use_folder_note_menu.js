import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {useCallback} from 'react';
import {useStores} from '../hooks/use_stores';
import {useNoteMenu} from '../notes/use_note_menu';

/** The note menu, with Select and with the alternatives to dragging. */
export function useFolderNoteMenu() {
  const {folder_notes: folderNotes} = useStores();
  const openNoteMenu = useNoteMenu();
  return useCallback(
    note => {
      const {rows} = folderNotes.list;
      const index = rows.findIndex(({id}) => id === note.id);
      const isReorderable = row =>
        folderNotes.folder.view === 'todo' && row?.done === false;
      const buildMoveItem = (label, icon, toIndex) =>
        isReorderable(note) &&
        isReorderable(rows[toIndex]) && {
          label,
          icon,
          onPress: () => folderNotes.reorderNote(index, toIndex),
        };
      return openNoteMenu(note, [
        {
          label: 'Select',
          icon: CircleCheck,
          onPress: () => folderNotes.startSelection([note.id]),
        },
        buildMoveItem('Move up', ArrowUp, index - 1),
        buildMoveItem('Move down', ArrowDown, index + 1),
      ]);
    },
    [folderNotes, openNoteMenu],
  );
}
