import Copy from 'lucide-react-native/icons/copy';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Palette from 'lucide-react-native/icons/palette';
import Shapes from 'lucide-react-native/icons/shapes';
import Trash from 'lucide-react-native/icons/trash';
import {useCallback} from 'react';
import {getDisplayTitle} from '../../rules/note_preview';
import {useStores} from '../hooks/use_stores';
import {useMenu} from '../sheets/menu_sheet';
import {buildNoteTypeItems} from './note_type_items';
import {useNoteCommands} from './use_note_commands';

/** Returns `openNoteMenu(note, extraItems)`. */
export function useNoteMenu() {
  const {notes} = useStores();
  const commands = useNoteCommands();
  const openMenu = useMenu();
  return useCallback(
    (note, extraItems = []) => {
      const typeItems = buildNoteTypeItems(
        type => commands.changeType(note, type),
        note.type === 'quick' ? 'memo' : note.type,
      );
      return openMenu(getDisplayTitle(note), [
        ...extraItems,
        {
          label: 'Move',
          icon: FolderInput,
          onPress: () => commands.moveNotes([note]),
        },
        {
          label: 'Duplicate',
          icon: Copy,
          onPress: () => notes.duplicateNote(note),
        },
        {
          label: 'Note style',
          icon: Palette,
          onPress: () => commands.restyleNotes([note]),
        },
        {
          label: 'Change type',
          icon: Shapes,
          onPress: () => openMenu('Change type', typeItems),
        },
        {
          label: 'Delete',
          icon: Trash,
          isDestructive: true,
          onPress: () => notes.trashNotes([note]),
        },
      ]);
    },
    [commands, notes, openMenu],
  );
}
