import Lock from 'lucide-react-native/icons/lock';
import {observer} from 'mobx-react';
import {Chip} from '../controls/chip';
import {IconButton} from '../controls/icon_button';
import {useStores} from '../hooks/use_stores';
import {useWindowLayout} from '../hooks/use_window_layout';

const MIN_WIDTH_FOR_LABEL = 375;

/** Locks `folder`, or without one every unlocked folder. */
export const LockNowButton = observer(function LockNowButton({folder, color}) {
  const {locks, services} = useStores();
  const {contentWidth} = useWindowLayout();
  const folderIds = locks.unlocked_folders
    .map(({id}) => id)
    .filter(id => !folder || id === folder.id);
  if (folderIds.length === 0) {
    return null;
  }

  function lockFolders() {
    services.haptics.trigger('selection');
    locks.lockScopes(folderIds);
  }

  const props = {label: 'Lock now', icon: Lock, onPress: lockFolders};
  return folder || contentWidth < MIN_WIDTH_FOR_LABEL ? (
    <IconButton color={color} {...props} />
  ) : (
    <Chip {...props} />
  );
});
