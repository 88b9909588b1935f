import Folder from 'lucide-react-native/icons/folder';
import SquareCheck from 'lucide-react-native/icons/square-check';
import {observer} from 'mobx-react';
import {ScrollView, View} from 'react-native';
import {MARGIN} from '../../theme/tokens';
import {Button} from '../controls/button';
import {Chip} from '../controls/chip';
import {useStores} from '../hooks/use_stores';
import {createThemedStyles, useTheme} from '../hooks/use_theme';
import {useWindowLayout} from '../hooks/use_window_layout';
import {FolderPickerSheet} from '../sheets/folder_picker_sheet';
import {CaptureChips} from './capture_chips';
import {TagSuggestions} from './tag_suggestions';

export const MemoFooter = observer(function MemoFooter({
  paperColor,
  onOptionChange,
  onDone,
}) {
  const {capture, locks, sheets} = useStores();
  const {onSticky} = useTheme();
  const {isWide} = useWindowLayout();
  const styles = useStyles();

  function toggleTodo() {
    capture.toggleTodo();
    onOptionChange();
  }

  function completeTag(tag) {
    capture.completeTag(tag);
    onOptionChange();
  }

  async function chooseFolder() {
    const folderId = await sheets.open(FolderPickerSheet, {
      selectedFolderId: capture.folder_id,
    });
    if (folderId) {
      capture.setFolder(folderId);
    }
    onOptionChange();
  }

  return (
    <View style={isWide ? styles.wideFooter : styles.footer}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}>
        <Chip
          label="To-do"
          icon={SquareCheck}
          isSelected={capture.is_todo}
          inkColor={onSticky}
          baseColor={paperColor}
          onPress={toggleTodo}
        />
        {capture.tag_prefix !== null && !locks.is_app_locked && (
          <TagSuggestions
            prefix={capture.tag_prefix}
            chips={capture.chips}
            inkColor={onSticky}
            onChoose={completeTag}
          />
        )}
        <CaptureChips
          chips={capture.chips}
          inkColor={onSticky}
          onRemove={capture.removeChip}
        />
      </ScrollView>
      <View style={styles.actions}>
        <View style={styles.folder}>
          {!locks.is_app_locked && (
            <Chip
              label={capture.folder_name}
              aria-label={`Folder: ${capture.folder_name}`}
              icon={Folder}
              inkColor={onSticky}
              onPress={chooseFolder}
            />
          )}
        </View>
        <Button
          label="Done"
          tone="sticky"
          style={styles.done}
          onPress={onDone}
        />
      </View>
    </View>
  );
});

const useStyles = createThemedStyles(theme => ({
  footer: {paddingBottom: MARGIN},
  wideFooter: {flexDirection: 'row', paddingBottom: 8},
  chips: {gap: 8, paddingHorizontal: MARGIN},
  actions: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: 8,
    paddingHorizontal: MARGIN,
  },
  folder: {flexShrink: 1, maxWidth: 220},
  done: {backgroundColor: theme.onSticky},
}));
