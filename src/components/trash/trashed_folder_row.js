import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {formatCount} from '../../utils/format_count';
import {TrashRow} from '../cells/trash_row';
import {useStores} from '../hooks/use_stores';
import {usePasscodePrompts} from '../locks/use_passcode_prompts';

export const TrashedFolderRow = observer(function TrashedFolderRow({
  folderId,
  ...rowProps
}) {
  const {folders, trash} = useStores();
  const navigation = useNavigation();
  const {unlockFolder} = usePasscodePrompts();
  const folder = folders.getFolder(folderId);
  if (!folder) {
    return null;
  }

  async function purgeFolder() {
    if (await unlockFolder(folderId)) {
      trash.purgeFolder(folder);
    }
  }

  return (
    <TrashRow
      name={folder.name}
      detail={`Folder with ${formatCount(folder.noteCount, 'note')}`}
      icon={folder.icon}
      color={folder.color}
      deletedAt={folder.deletedAt}
      neverExpires={folder.neverExpires}
      onOpen={() => navigation.navigate('TrashedFolder', {folderId})}
      onRestore={() => trash.restoreFolder(folder)}
      onPurge={purgeFolder}
      {...rowProps}
    />
  );
});
