import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Lock from 'lucide-react-native/icons/lock';
import {observer} from 'mobx-react';
import {QUICK_MEMOS_FOLDER} from '../../rules/folders';
import {ListRow} from '../cells/list_row';
import {Icon} from '../controls/icon';
import {IconButton} from '../controls/icon_button';
import {FolderFormSheet} from '../folders/folder_form_sheet';
import {useStores} from '../hooks/use_stores';
import {IconBadge} from '../style/icon_badge';
import {Sheet} from './sheet';
import {useCloseSheet} from './sheet_context';

/**
 * Resolves to a folder id. Quick Memos is always offered, so pass the id to
 * `folders.ensureFolder` before writing to it.
 */
export const FolderPickerSheet = observer(function FolderPickerSheet({
  title = 'Choose a folder',
  selectedFolderId,
}) {
  const {folders: folderStore, sheets} = useStores();
  const {active} = folderStore;
  const closeSheet = useCloseSheet();
  const hasQuickMemos = active.some(({id}) => id === QUICK_MEMOS_FOLDER.id);
  const folders = hasQuickMemos ? active : [...active, QUICK_MEMOS_FOLDER];

  async function chooseNewFolder() {
    const folderId = await sheets.open(FolderFormSheet);
    if (folderId) {
      closeSheet(folderId);
    }
  }

  return (
    <Sheet
      title={title}
      trailing={
        <IconButton
          icon={FolderPlus}
          label="New folder"
          tone="accent"
          onPress={chooseNewFolder}
        />
      }>
      {folders.map(folder => (
        <ListRow
          key={folder.id}
          label={folder.name}
          leading={
            <IconBadge icon={folder.icon} color={folder.color} size={32} />
          }
          trailing={
            folder.is_locked && <Icon icon={Lock} size={18} tone="muted" />
          }
          isChecked={folder.id === selectedFolderId}
          onPress={() => closeSheet(folder.id)}
        />
      ))}
    </Sheet>
  );
});
