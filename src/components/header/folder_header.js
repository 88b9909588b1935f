import CircleCheck from 'lucide-react-native/icons/circle-check';
import Plus from 'lucide-react-native/icons/plus';
import {observer} from 'mobx-react';
import {StyleSheet} from 'react-native';
import {GAP, MARGIN, MAX_FIXED_BOX_FONT_SCALE} from '../../theme/tokens';
import {MenuButton} from '../controls/menu_button';
import {Text} from '../controls/text';
import {useFolderMenuItems} from '../folders/use_folder_menu_items';
import {useNewNoteItems} from '../folders/use_new_note_items';
import {ViewControls} from '../folders/view_controls';
import {useStores} from '../hooks/use_stores';
import {useWindowLayout} from '../hooks/use_window_layout';
import {LockNowButton} from '../locks/lock_now_button';
import {IconBadge} from '../style/icon_badge';
import {useFolderStyle} from '../style/use_item_style';
import {BackButton} from './back_button';
import {HeaderBar} from './header_bar';

export const FolderHeader = observer(function FolderHeader({folder}) {
  const {folder_notes: folderNotes} = useStores();
  const {isWide} = useWindowLayout();
  const {color, font, icon, palette} = useFolderStyle(folder);
  const getFolderMenuItems = useFolderMenuItems();
  const newNoteItems = useNewNoteItems(folder.id);
  const menuItems = getFolderMenuItems(folder, [
    folder.noteCount > 0 && {
      label: 'Select notes',
      icon: CircleCheck,
      onPress: () => folderNotes.startSelection(),
    },
  ]);
  return (
    <HeaderBar
      backgroundColor={palette.tint}
      footer={
        !isWide && <ViewControls folder={folder} style={styles.secondRow} />
      }>
      <BackButton color={palette.shade} />
      <IconBadge icon={icon} color={color} size={32} />
      <Text
        variant="title"
        role="heading"
        maxFontSizeMultiplier={MAX_FIXED_BOX_FONT_SCALE}
        numberOfLines={1}
        font={font}
        isBold
        style={styles.name}>
        {folder.name}
      </Text>
      {isWide && <ViewControls folder={folder} />}
      <LockNowButton folder={folder} color={palette.shade} />
      <MenuButton items={menuItems} color={palette.shade} />
      <MenuButton
        label="New note"
        icon={Plus}
        items={newNoteItems}
        color={palette.shade}
      />
    </HeaderBar>
  );
});

const styles = StyleSheet.create({
  name: {flex: 1, paddingHorizontal: 10},
  secondRow: {paddingHorizontal: MARGIN, paddingBottom: GAP},
});
