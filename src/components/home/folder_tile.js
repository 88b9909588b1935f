import {useNavigation} from '@react-navigation/native';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import {observer} from 'mobx-react';
import {View} from 'react-native';
import {formatCount} from '../../utils/format_count';
import {FolderCard} from '../cells/folder_card';
import {Touchable} from '../controls/touchable';
import {useFolderMenuItems} from '../folders/use_folder_menu_items';
import {useStores} from '../hooks/use_stores';
import {GRID_CELL_STYLE} from '../layout/list_defaults';
import {useMenu} from '../sheets/menu_sheet';

function getFolderLabel(folder) {
  return [
    folder.name,
    formatCount(folder.noteCount, 'note'),
    folder.dueCount > 0 && `${folder.dueCount} due`,
    folder.is_locked && 'locked',
  ]
    .filter(Boolean)
    .join(', ');
}

/** A folder's card on Home: a tap opens the folder, a long press its menu. */
export const FolderTile = observer(function FolderTile({folder}) {
  const {folders} = useStores();
  const navigation = useNavigation();
  const openMenu = useMenu();
  const getFolderMenuItems = useFolderMenuItems();

  function openFolderMenu() {
    const reorderItem = folders.active.length > 1 && {
      label: 'Reorder folders',
      icon: ArrowUpDown,
      onPress: () => navigation.navigate('ReorderFolders'),
    };
    openMenu(folder.name, getFolderMenuItems(folder, [reorderItem]));
  }

  return (
    <View style={GRID_CELL_STYLE}>
      <Touchable
        label={getFolderLabel(folder)}
        onPress={() => navigation.navigate('Folder', {folderId: folder.id})}
        onOpenMenu={openFolderMenu}>
        <FolderCard folder={folder} />
      </Touchable>
    </View>
  );
});
