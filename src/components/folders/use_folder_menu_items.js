import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import {useStores} from '../hooks/use_stores';
import {usePasscodePrompts} from '../locks/use_passcode_prompts';
import {FolderFormSheet} from './folder_form_sheet';

/** Returns `getFolderMenuItems(folder, extraItems)`. */
export function useFolderMenuItems() {
  const {sheets} = useStores();
  const {confirmPasscode, managePasscode} = usePasscodePrompts();

  async function editFolder(folder) {
    if (await confirmPasscode(folder.id)) {
      sheets.open(FolderFormSheet, {folder});
    }
  }

  async function deleteFolder(folder) {
    if (await confirmPasscode(folder.id)) {
      folder.moveToTrash();
    }
  }

  return (folder, extraItems) => [
    {label: 'Edit folder', icon: Pencil, onPress: () => editFolder(folder)},
    {
      label: folder.hasPasscode ? 'Passcode' : 'Set passcode',
      icon: Lock,
      onPress: () => managePasscode(folder.id),
    },
    ...extraItems,
    {
      label: 'Delete folder',
      icon: Trash,
      isDestructive: true,
      onPress: () => deleteFolder(folder),
    },
  ];
}
