import {buildTypeFields} from '../../rules/note_types';
import {useOpenNote} from '../editor/use_open_note';
import {useStores} from '../hooks/use_stores';
import {FolderPickerSheet} from '../sheets/folder_picker_sheet';
import {ITEM_KINDS} from './item_kinds';

/** Returns the menu items that start a note of each kind on `date`. */
export function useAddToDayItems(date) {
  const {sheets} = useStores();
  const openNote = useOpenNote();

  async function startNote(type) {
    const folderId = await sheets.open(FolderPickerSheet);
    if (folderId) {
      const dueAt = type === 'todo' ? date : null;
      openNote({draft: {folderId, dueAt, ...buildTypeFields(type, date)}});
    }
  }

  return Object.entries(ITEM_KINDS).map(([type, {label, icon}]) => ({
    label,
    icon,
    onPress: () => startNote(type),
  }));
}
